import {
  GERESH,
  HATAF_KAMATZ,
  HATAF_PATAH,
  HATAF_SEGOL,
  HIRIK,
  HOLAM,
  HOLAM_ON_VAV,
  KAMATZ,
  KAMATZ_KATAN,
  KUBUTZ,
  PATAH,
  SEGOL,
  SHVA,
  TSERE,
  isGuttural,
  isHataf,
  medialForm,
  type Letter,
} from "../letters";
import { pointedLetters } from "../spelling/rules";
import { isBare, isFullVowel, parseUnits, vowelOfVav, type Unit } from "../words/units";
import type { Shape } from "./shape";

/**
 * Costs are natural logarithms of how much less likely something is. Nikud that contradicts a form costs more than
 * anything else can add up to, so that a fit of SLIP or more is a contradiction.
 */
export const SLIP = 100;
const WRONG_SOUND = 2 * SLIP;
/** One wrong sound, or two marks that sound right, may still be a typing error. */
export const WORST_FIT = 3 * SLIP;

export interface Typed {
  letters: readonly Letter[];
  fullyPointed: boolean;
  hasPrefix: boolean;
}

const SAME_SOUND = [
  [PATAH, KAMATZ, HATAF_PATAH],
  [SEGOL, TSERE, HATAF_SEGOL],
];
const O_SOUND = [HOLAM, KAMATZ_KATAN, HATAF_KAMATZ];

/** Writers and dictionaries disagree on kamatz or patah, and on tsere or segol, in a longer loan word or name. */
const isFreelyPointed = ({ entry }: Shape): boolean =>
  (entry.fixedStress || entry.pos === "name") && parseUnits(entry.lemma).length > 3;

function vowelCost(typed: string, unit: Unit, isO: boolean, shape: Shape): number {
  if (typed === unit.vowel) return 0;
  if (isO && (O_SOUND.includes(typed) || (typed === KAMATZ && unit.vowel !== HOLAM))) return 0.3;
  if (typed === SHVA && unit.vowel === "") return 0.5;
  const swapsHataf = (isHataf(typed) && unit.vowel === SHVA) || (typed === SHVA && isHataf(unit.vowel));
  // No word opens with a shva for its hataf: הַחְזָקָה is not הַחֲזָקָה.
  if (swapsHataf) return typed === SHVA && unit === shape.units[0] ? SLIP : 1.5;
  if (isO || !SAME_SOUND.some((group) => group.includes(typed) && group.includes(unit.vowel))) return WRONG_SOUND;
  if (isFreelyPointed(shape)) return 2;
  return isGuttural(unit) && (isHataf(typed) || isHataf(unit.vowel)) ? 3 : SLIP;
}

function missingVowelCost(unit: Unit, isLast: boolean, { fullyPointed }: Typed): number {
  if (!fullyPointed || !isFullVowel(unit.vowel)) return 0;
  return isLast && "ךת".includes(unit.char) ? 4 : WRONG_SOUND;
}

function dageshCost(typed: boolean, unit: Unit, at: number, isPointed: boolean): number {
  if (typed === unit.dagesh || at === 0) return 0;
  if (!typed) return isPointed || unit.char === "ה" ? 3 : 0;
  return "גדת".includes(unit.char) ? 4 : SLIP;
}

/** What it costs that a unit is spelled with more or fewer vowel letters than the standard has. */
function spellingCost(letters: string, standard: string, unit: Unit, shape: Shape, hasVowel: boolean): number {
  const isLast = unit === shape.units.at(-1);
  if (letters.length > standard.length) {
    const isRarelySpelled = unit.vowel === SEGOL || unit === shape.units[shape.stress];
    return isRarelySpelled ? 8 : unit.vowel === HIRIK ? 5.5 : 3;
  }
  if (hasVowel) return 2;
  if (letters.length < pointedLetters(unit).length) return Infinity;
  if (unit.vowel === HOLAM || unit.vowel === KUBUTZ) return 6;
  if (unit.vowel === HIRIK) return 4;
  return isLast || unit.vowel === TSERE ? 1.5 : 3;
}

/** The letters that may follow a unit's consonant. */
function possibleTails(unit: Unit, standard: string, isO: boolean, mayDouble: boolean): Set<string> {
  const vowelLetter = isO || unit.vowel === KUBUTZ ? "ו" : [HIRIK, TSERE, SEGOL].includes(unit.vowel) ? "י" : "";
  const tails = ["", unit.mater, vowelLetter, standard.slice(unit.geresh ? 2 : 1)];
  if (mayDouble && "וי".includes(unit.char)) tails.push(unit.char, unit.char + vowelLetter);
  return new Set(tails);
}

/** The vowel that was typed on a consonant or on the letters after it; undefined if those can't be its tail. */
function typedVowel(consonant: Letter, tail: readonly Letter[]): string | undefined {
  let vowel = consonant.vowel === HOLAM_ON_VAV ? HOLAM : consonant.vowel;
  for (const letter of tail) {
    if (isBare(letter)) continue;
    const own = vowelOfVav(letter) || (letter.char === consonant.char ? letter.vowel : undefined);
    if (own === undefined || (vowel !== "" && own !== "" && own !== vowel)) return undefined;
    vowel ||= own;
  }
  return vowel;
}

/** How unlikely it is that someone who meant this shape typed these letters. Infinity if the letters differ. */
export function fitCost(typed: Typed, shape: Shape): number {
  const { letters } = typed;

  function costFrom(at: number, position: number): number {
    const [unit, consonant] = [shape.units[at], letters[position]];
    if (!unit || !consonant) return unit || consonant ? Infinity : 0;
    if (medialForm(unit.char) !== medialForm(consonant.char) || unit.geresh !== consonant.geresh) return Infinity;
    const standard = shape.spelling[at] ?? "";
    const isO = shape.sounds[at]?.vowel === "o";
    const dotCost = consonant.dot !== "" && unit.dot !== "" && consonant.dot !== unit.dot ? WRONG_SOUND : 0;
    let best = Infinity;
    for (const ending of possibleTails(unit, standard, isO, at > 0 || typed.hasPrefix || unit.char === "ו")) {
      const end = position + 1 + ending.length;
      const tail = letters.slice(position + 1, end);
      if (tail.length < ending.length || tail.some(({ char }, index) => char !== ending[index])) continue;
      const vowel = typedVowel(consonant, tail);
      if (vowel === undefined) continue;
      const written = unit.char + (unit.geresh ? GERESH : "") + ending;
      const isPointedSpelling = ending === unit.mater && (vowel !== "" || typed.fullyPointed);
      // A first vav is doubled or not according to the prefix before it.
      const isSpelledRight = written === standard || isPointedSpelling || (at === 0 && unit.char === "ו");
      const cost =
        dotCost +
        dageshCost(consonant.dagesh, unit, at, vowel !== "" && typed.fullyPointed) +
        (vowel === ""
          ? missingVowelCost(unit, at === shape.units.length - 1, typed)
          : vowelCost(vowel, unit, isO, shape)) +
        (isSpelledRight ? 0 : spellingCost(written, standard, unit, shape, vowel !== ""));
      best = Math.min(best, cost + costFrom(at + 1, end));
    }
    return best;
  }
  return costFrom(0, 0);
}
