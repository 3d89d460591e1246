import type { InflectedForm } from "../inflected-form";
import { KAMATZ, SEGOL, SHVA, TSERE } from "../letters";
import { type PronounKey, PRONOUNS } from "./cells";
import { hasOpenPrefix, type Verb } from "./principal-parts";
import { at, attach, type Ending, lastVowel, readStem, reduceFirstVowel, type Stem } from "./stem";
import { beforeShva } from "./suffixes";
import { beforeVowel, kindOf } from "./verb-endings";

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

/** A suffix draws the stress on, so a first open syllable shortens: אֲהַבְתִּיךְ, הֲבִיאוּנִי. */
function shortened(stem: Stem, { binyan }: Verb): Stem {
  const isOpen = at(stem, 0).vowel === KAMATZ || (binyan === "hifil" && hasOpenPrefix(stem));
  return isOpen && binyan !== "piel" ? reduceFirstVowel(stem) : stem;
}

/** A finite form with each object: הַכְנִיסִינִי, נְכַבְּדֵךְ. Forms whose vowels change beyond that get none. */
export function withObjects(verb: Verb, { nikud, grammar }: InflectedForm): InflectedForm[] {
  const endsInVowel = /(?:י|ו\u05BC)$/.test(nikud);
  const regainsVowel = verb.binyan === "paal" && grammar.tense === "past" && grammar.person === "3";
  if (endsInVowel ? regainsVowel : grammar.tense !== "future") return [];
  const stem = shortened(readStem(nikud), verb);
  const base = endsInVowel ? stem : beforeVowel(stem, kindOf(verb, stem));
  return (endsInVowel ? AFTER_VOWEL : AFTER_CONSONANT)
    .filter(([key]) => grammar.person === "3" || PRONOUNS[key].person !== grammar.person)
    .map(([key, ending, vowelsAfterStress]) => ({
      nikud: attach(ending[0] === SHVA ? beforeShva(base, lastVowel(stem) === TSERE) : base, ending),
      vowelsAfterStress,
      grammar: { ...grammar, suffix: PRONOUNS[key] },
    }));
}
