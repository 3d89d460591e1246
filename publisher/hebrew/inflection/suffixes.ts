import type { Grammar } from "@/domain/wire/content";
import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { HIRIK, isHataf, KAMATZ, PATAH, SEGOL, SHVA, TSERE } from "../letters";
import { exceptionalForms, PRONOUN_KEYS, type PronounKey, PRONOUNS, type Spellings } from "./cells";
import { at, attacher, lastVowel, shvaFor, type Stem, withLastVowel, withoutHatafAt } from "./stem";

export type Series = Partial<Record<PronounKey, Spellings>>;

/** Before ־ְךָ a hataf or a lost vowel comes back in full: נַעַרְךָ, שׁוֹמֶרְךָ, שִׁמְךָ. */
export function beforeShva(stem: Stem, hasLostTsere: boolean): Stem {
  const isReduced = lastVowel(stem) === SHVA || isHataf(lastVowel(stem));
  if (isReduced && stem.length === 2) return withLastVowel(stem, HIRIK);
  if (isReduced && hasLostTsere) return withLastVowel(stem, shvaFor(at(stem, -1)) === SHVA ? SEGOL : PATAH);
  return withoutHatafAt(stem, -2);
}

/** The endings of סוּסִי and אֶצְלִי. The stem before the stressed ־כֶם is shorter in words such as דְּבַרְכֶם. */
export function singularSeries(stem: Stem, { heavyStem = stem, hasLostTsere = false } = {}): Series {
  const light = attacher(stem);
  const heavy = attacher(beforeShva(heavyStem, hasLostTsere));
  const shva = shvaFor(at(stem, -1));
  return {
    "1s": [light([HIRIK, "י"])],
    "2ms": [attacher(beforeShva(stem, hasLostTsere))([shva, "ךָ"])],
    "2fs": [light([TSERE, "ךְ"])],
    "3ms": [light(["", "וֹ"])],
    "3fs": [light([KAMATZ, "הּ"])],
    "1p": [light([TSERE, "נוּ"])],
    "2mp": [heavy([shva, "כֶם"])],
    "2fp": [heavy([shva, "כֶן"])],
    "3mp": [light([KAMATZ, "ם"])],
    "3fp": [light([KAMATZ, "ן"])],
  };
}

/** The endings of סוּסַי and עָלַי. */
export function pluralSeries(stem: Stem, heavyStem = stem): Series {
  const light = attacher(stem);
  const heavy = attacher(heavyStem)([TSERE, "י"]);
  return {
    "1s": [light([PATAH, "י"])],
    "2ms": [light([SEGOL, "יךָ"])],
    "2fs": [light([PATAH, "יִךְ"])],
    "3ms": [light([KAMATZ, "יו"])],
    "3fs": [light([SEGOL, "יהָ"])],
    "1p": [light([TSERE, "ינוּ"])],
    ...heavySuffixes(heavy),
  };
}

/** The endings of אָבִי and פִּי, whose stem ends in a vowel. */
export function vowelSeries(my: string, construct: string): Series {
  return {
    "1s": [my],
    "2ms": [`${my}ךָ`],
    "2fs": [`${my}ךְ`],
    "3ms": [`${my}ו`],
    "3fs": [`${my}הָ`],
    "1p": [`${my}נוּ`],
    ...heavySuffixes(construct),
  };
}

function heavySuffixes(construct: string): Series {
  return {
    "2mp": [`${construct}כֶם`],
    "2fp": [`${construct}כֶן`],
    "3mp": [`${construct}הֶם`],
    "3fp": [`${construct}הֶן`],
  };
}

/** The shapes in which each suffix leaves the stress on the syllable before it. */
const UNSTRESSED_SUFFIX: Partial<Record<PronounKey, RegExp>> = {
  "1s": /(\u05B6\u05BC?נ\u05B4\u05BC|כ\u05B8\u05BCמו\u05B9נ\u05B4)י$/,
  "2ms": /(?<![\u05B0-\u05B3][\u05BC\u05C1\u05C2]{0,2}׳?)ך\u05B8\u05BC?$/,
  "2fs": /י\u05B4ך\u05B0$/,
  "3ms": /[הנ]\u05BC?ו\u05BC$/,
  "3fs": /(ה\u05B8|\u05B6\u05BC?נ\u05B8\u05BCה)$/,
  "1p": /$/,
};

export function withExceptions(series: Series, { exceptions }: DictionaryEntry): Series {
  if (exceptions.size === 0) return series;
  return Object.fromEntries(PRONOUN_KEYS.map((key) => [key, exceptionalForms(exceptions, key) ?? series[key]]));
}

export function suffixedForms(series: Series, grammar: Grammar): InflectedForm[] {
  const forms: InflectedForm[] = [];
  for (const key of PRONOUN_KEYS) {
    series[key]?.forEach((nikud, index) => {
      const form: InflectedForm = {
        nikud,
        vowelsAfterStress: UNSTRESSED_SUFFIX[key]?.test(nikud) ? 1 : 0,
        grammar: { ...grammar, suffix: PRONOUNS[key] },
      };
      forms.push(index === 0 ? form : { ...form, secondary: true });
    });
  }
  return forms;
}
