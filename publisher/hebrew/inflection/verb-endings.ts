import { HIRIK, KAMATZ, PATAH, SHVA, TSERE, isGuttural, parseLetters, refusesDagesh, writeLetters } from "../letters";
import type { Verb } from "./principal-parts";
import {
  at,
  attach,
  change,
  endsInSilentHe,
  hasVowelLetter,
  lastVowel,
  shvaFor,
  withLastVowel,
  withoutHatafAt,
  type Ending,
  type Stem,
} from "./stem";

export const AH: Ending = [KAMATZ, "ה"];
export const EE: Ending = [HIRIK, "י"];
export const OO: Ending = ["", "וּ"];
export const IM: Ending = [HIRIK, "ים"];
export const OT: Ending = ["", "וֹת"];

/** What becomes of a stem's last syllable before an ending that starts with a vowel. */
export type StemKind =
  /** קָנָה, קָנוּ */
  | "dropsHe"
  /** קָם, קָמוּ */
  | "keepsVowel"
  /** הֵגֵן, הֵגֵנּוּ */
  | "doublesLast"
  /** כָּתַב, כָּתְבוּ */
  | "reducesVowel";

export function kindOf({ binyan, root }: Verb, stem: Stem): StemKind {
  if (endsInSilentHe(stem)) return "dropsHe";
  if (hasVowelLetter(stem)) return "keepsVowel";
  const isContracted = root.length === 3 && root[1] === root[2] && at(stem, -2).char !== at(stem, -1).char;
  if (isContracted && binyan !== "hufal") return "doublesLast";
  const hasLostMiddle = (root[1] === "ו" || root[1] === "י") && at(stem, -2).char !== root[1];
  return binyan === "paal" && hasLostMiddle ? "keepsVowel" : "reducesVowel";
}

export function reduceLastVowel(stem: Stem): Stem {
  const reduced = withLastVowel(stem, shvaFor(at(stem, -2)));
  return stem.length < 3 ? reduced : withoutHatafAt(reduced, -3);
}

export function doubleLast(stem: Stem): Stem {
  if (!refusesDagesh(at(stem, -1))) return change(stem, -1, { dagesh: true });
  if (lastVowel(stem) !== PATAH) return stem;
  return withLastVowel(stem, isGuttural(at(stem, -1)) && stem.length > 2 ? TSERE : KAMATZ);
}

export function beforeVowel(stem: Stem, kind: StemKind): Stem {
  switch (kind) {
    case "dropsHe":
      return stem.slice(0, -1);
    case "keepsVowel":
      return stem;
    case "doublesLast":
      return doubleLast(stem);
    case "reducesVowel":
      return reduceLastVowel(stem);
  }
}

/** Adds an ending that starts with a consonant. A last letter that is the same merges with it: כָּרַתִּי, יָשַׁנּוּ. */
export function attachConsonant(stem: Stem, text: string): string {
  if (!text.startsWith(at(stem, -1).char)) return attach(stem, [SHVA, text]);
  return writeLetters([...stem.slice(0, -1), ...change(parseLetters(text), 0, { dagesh: true })]);
}
