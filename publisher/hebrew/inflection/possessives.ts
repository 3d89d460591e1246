import type { Grammar } from "@/domain/wire/content";
import type { InflectedForm } from "../inflected-form";
import { KAMATZ, PATAH, SEGOL, SHVA, TSERE } from "../letters";
import { NONE } from "./cells";
import type { Headword } from "./headword";
import {
  stemBefore,
  stemBeforeAh,
  stemBeforeAy,
  stemBeforeEe,
  stemBeforeEh,
  stemBeforeEi,
  stemBeforeIm,
  stemBeforeOt,
} from "./nominal-endings";
import { at, attach, change, consonants, endsInAlef, lastVowel, readStem, type Stem, withLastVowel } from "./stem";
import { endsInHelpingVowel } from "./stress";
import { pluralSeries, type Series, singularSeries, suffixedForms, vowelSeries, withExceptions } from "./suffixes";

/** A noun in ־ָה follows its construct: אַדְמַת gives אַדְמָתִי, and מִשְׁטֶרֶת gives מִשְׁטַרְתִּי. */
export function feminineSeries(construct: string): Series {
  const stem = readStem(construct);
  if (endsInHelpingVowel(construct)) {
    return singularSeries(change(change(withLastVowel(stem, SHVA), -3, { vowel: PATAH }), -1, { dagesh: true }));
  }
  return stemBefore(construct, PATAH, "ת") ? singularSeries(withLastVowel(stem, KAMATZ), { heavyStem: stem }) : {};
}

const ENDS_IN_VOWEL = /(ה|ו[\u05B9\u05BC]|(?<!ו\u05BC)י)$/;

/** Where the dictionary gives no form with "my", the stem is the plural's, or else the construct's. */
function unlistedStem(word: Headword, construct: string): Stem | undefined {
  if (word.stress > 0 || ENDS_IN_VOWEL.test(word.nikud)) return undefined;
  const lemma = readStem(word.nikud);
  if (at(lemma, -2).char === "א" && lastVowel(lemma) === "") return lemma;
  const plural = word.given(word.entry.plural);
  const pluralStem = stemBeforeIm(plural) ?? stemBeforeOt(plural);
  if (pluralStem && consonants(pluralStem) === consonants(lemma) && lastVowel(lemma) !== "") return pluralStem;
  const stem = readStem(construct);
  return lastVowel(lemma) === KAMATZ && stem.length === lemma.length ? withLastVowel(stem, KAMATZ) : stem;
}

function seriesFromStem(word: Headword, stem: Stem, construct: string): Series {
  const shortened = readStem(construct);
  const isShortened = lastVowel(stem) === KAMATZ && consonants(shortened) === consonants(stem);
  const lemma = readStem(word.nikud);
  const hasLostDagesh = endsInAlef(stem) && at(lemma, -2).dagesh && !at(stem, -2).dagesh;
  return singularSeries(stem, {
    heavyStem: isShortened ? withLastVowel(stem, lastVowel(shortened)) : stem,
    hasLostTsere: word.stress === 0 && lastVowel(lemma) === TSERE && !hasLostDagesh,
  });
}

/** מַעֲשֵׂהוּ and שָׂדֶהָ, beside the מַעֲשׂוֹ of everyday Hebrew. */
function seriesAfterEh(stem: Stem): Series {
  const series = singularSeries(stem);
  return {
    ...series,
    "3ms": [attach(stem, [TSERE, "הוּ"]), ...(series["3ms"] ?? [])],
    "3fs": [attach(stem, [SEGOL, "הָ"]), ...(series["3fs"] ?? [])],
  };
}

function singularPossessives(word: Headword, construct: string): Series {
  if (word.entry.my === NONE) return {};
  const my = word.given(word.entry.my);
  const listed = stemBeforeEe(my);
  if (my !== undefined && stemBeforeEe(construct) && !stemBeforeEe(word.nikud)) return vowelSeries(my, construct);
  const beforeEh = word.stress === 0 ? stemBeforeEh(word.nikud) : undefined;
  if (beforeEh) return seriesAfterEh(listed ?? beforeEh);
  if (listed) return seriesFromStem(word, listed, construct);
  if (word.keepsStress) return {};
  if (stemBeforeAh(word.nikud)) return feminineSeries(construct);
  const stem = unlistedStem(word, construct);
  return stem ? seriesFromStem(word, stem, construct) : {};
}

export function withSingularSuffixes(word: Headword, construct: string, grammar: Grammar): InflectedForm[] {
  return suffixedForms(withExceptions(singularPossessives(word, construct), word.entry), grammar);
}

export function pluralPossessives(plural: string, construct: string, my: string | undefined): Series {
  if (stemBeforeOt(construct)) {
    const stem = readStem(construct);
    const series = pluralSeries(stem);
    return {
      ...series,
      "3mp": [...(series["3mp"] ?? []), attach(stem, [KAMATZ, "ם"])],
      "3fp": [...(series["3fp"] ?? []), attach(stem, [KAMATZ, "ן"])],
    };
  }
  const stem = stemBeforeAy(my) ?? stemBeforeIm(plural);
  const heavyStem = stemBeforeEi(construct);
  if (stem === undefined || stem.length < 2) return {};
  return heavyStem ? pluralSeries(stem, heavyStem.length === stem.length ? heavyStem : stem) : {};
}

/** The suffixes of a preposition, a particle or a number, which follow its form with "me". */
export function withPronouns(word: Headword): InflectedForm[] {
  const my = word.given(word.entry.my);
  const singular = stemBeforeEe(my);
  const plural = stemBeforeAy(my);
  const series = plural ? pluralSeries(plural, stemBeforeEi(word.nikud)) : singular ? singularSeries(singular) : {};
  const forms = suffixedForms(withExceptions(series, word.entry), {});
  const isReplaced = my !== undefined && !forms.some(({ nikud }) => nikud === my);
  const replaced = isReplaced ? suffixedForms({ "1s": [my] }, {}) : [];
  return [...forms, ...replaced.map((form) => ({ ...form, secondary: true }))];
}
