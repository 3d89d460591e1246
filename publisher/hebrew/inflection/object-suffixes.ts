import type { InflectedForm } from "../inflected-form";
import { HATAF_SEGOL, KAMATZ, PATAH, SEGOL, SHVA, TSERE } from "../letters";
import { type PronounKey, PRONOUNS } from "./cells";
import { hasOpenPrefix, type Verb } from "./principal-parts";
import {
  at,
  attach,
  change,
  type Ending,
  lastVowel,
  readStem,
  reduceFirstVowel,
  type Stem,
  withLastVowel,
} from "./stem";
import { beforeShva } from "./suffixes";
import { beforeVowel, kindOf, OO } from "./verb-endings";

type Suffix = [pronoun: PronounKey, ending: Ending, vowelsAfterStress: number];

const AFTER_VOWEL: Suffix[] = [
  ["1s", ["", "נִי"], 1],
  ["2ms", ["", "ךָ"], 1],
  ["2fs", ["", "ךְ"], 0],
  ["3ms", ["", "הוּ"], 1],
  ["3fs", ["", "הָ"], 1],
  ["1p", ["", "נוּ"], 1],
  ["3mp", ["", "ם"], 0],
];
const AFTER_CONSONANT: Suffix[] = [
  ["1s", [TSERE, "נִי"], 1],
  ["2ms", [SHVA, "ךָ"], 0],
  ["2fs", [TSERE, "ךְ"], 0],
  ["3ms", [TSERE, "הוּ"], 1],
  ["3ms", [SEGOL, "נּוּ"], 1],
  ["3fs", [SEGOL, "הָ"], 1],
  ["1p", [TSERE, "נוּ"], 1],
  ["3mp", [TSERE, "ם"], 0],
];
const AFTER_HE_DID: Suffix[] = [
  ["1s", [PATAH, "נִי"], 1],
  ["2ms", [SHVA, "ךָ"], 0],
  ["2fs", [TSERE, "ךְ"], 0],
  ["3ms", ["", "וֹ"], 0],
  ["3ms", [KAMATZ, "הוּ"], 1],
  ["3fs", [KAMATZ, "הּ"], 0],
  ["1p", [KAMATZ, "נוּ"], 1],
  ["3mp", [KAMATZ, "ם"], 0],
];
const AFTER_SHE_DID: Suffix[] = [
  ["1s", [PATAH, "תְנִי"], 1],
  ["2ms", [PATAH, "תְךָ"], 1],
  ["2fs", [KAMATZ, "תֶךְ"], 1],
  ["3ms", [PATAH, "תּוּ"], 1],
  ["3ms", [PATAH, "תְהוּ"], 1],
  ["3fs", [PATAH, "תָּה"], 1],
  ["1p", [PATAH, "תְנוּ"], 1],
  ["3mp", [KAMATZ, "תַם"], 1],
];

/** A suffix draws the stress on, so a first open syllable shortens: אֲהַבְתִּיךְ, הֲבִיאוּנִי, הֱבִיאַנִי. */
function shortened(stem: Stem, { binyan }: Verb): Stem {
  if (binyan === "hifil" && at(stem, 0).vowel === TSERE) return change(stem, 0, { vowel: HATAF_SEGOL });
  const isOpen = at(stem, 0).vowel === KAMATZ || (binyan === "hifil" && hasOpenPrefix(stem));
  return isOpen && binyan !== "piel" ? reduceFirstVowel(stem) : stem;
}

/** What he, she and they share before an object: שְׁמָר־, לִמְּד־, עָשׂ־. */
function pastBeforeObject(verb: Verb): Stem {
  const { binyan, past } = verb;
  const kind = kindOf(verb, past);
  if (binyan !== "paal") return beforeVowel(shortened(past, verb), kind);
  if (kind !== "reducesVowel") return beforeVowel(past, kind);
  return reduceFirstVowel(lastVowel(past) === PATAH ? withLastVowel(past, KAMATZ) : past);
}

function baseAndSuffixes(verb: Verb, { nikud, grammar }: InflectedForm): [Stem, Suffix[]] | undefined {
  if (grammar.tense === "past" && grammar.person === "3") {
    const base = pastBeforeObject(verb);
    if (grammar.number === "pl") return [readStem(attach(base, OO)), AFTER_VOWEL];
    return [base, grammar.gender === "f" ? AFTER_SHE_DID : AFTER_HE_DID];
  }
  const stem = shortened(readStem(nikud), verb);
  if (/(?:י|ו\u05BC)$/.test(nikud)) return [stem, AFTER_VOWEL];
  return grammar.tense === "future" ? [beforeVowel(stem, kindOf(verb, stem)), AFTER_CONSONANT] : undefined;
}

/** A finite form with each object: הַכְנִיסִינִי, נְכַבְּדֵךְ, שְׁלָחַנִי. */
export function withObjects(verb: Verb, form: InflectedForm): InflectedForm[] {
  const { nikud, grammar } = form;
  const [base = [], suffixes = []] = baseAndSuffixes(verb, form) ?? [];
  const hasLostTsere = lastVowel(readStem(nikud)) === TSERE;
  return suffixes
    .filter(([key]) => grammar.person === "3" || PRONOUNS[key].person !== grammar.person)
    .map(([key, ending, vowelsAfterStress]) => ({
      nikud: attach(ending[0] === SHVA ? beforeShva(base, hasLostTsere) : base, ending),
      vowelsAfterStress,
      grammar: { ...grammar, suffix: PRONOUNS[key] },
    }));
}
