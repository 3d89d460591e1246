import {
  HATAF_KAMATZ,
  HIRIK,
  HOLAM,
  HOLAM_ON_VAV,
  KAMATZ,
  KAMATZ_KATAN,
  KUBUTZ,
  SEGOL,
  SHVA,
  TSERE,
  isHataf,
  isHebrewLetter,
  isShuruk,
  parseLetters,
  writeLetters,
  type Letter,
} from "../letters";

/** A consonant with its vowel, however that is written: שׁוּ is ש with a kubutz and the vowel letter ו. */
export interface Unit extends Letter {
  /** The ו or י that follows and is no consonant of its own. */
  readonly mater: string;
}

export const isFullVowel = (vowel: string): boolean => vowel !== "" && vowel !== SHVA && !isHataf(vowel);
export const isBare = ({ vowel, dagesh }: Letter): boolean => vowel === "" && !dagesh;
export const hasNikud = (letters: readonly Letter[]): boolean =>
  letters.some((letter) => letter.vowel !== "" || isShuruk(letter));

/** The vowel that a vav stands for when it follows a letter with none. */
export function vowelOfVav(letter: Letter | undefined): string {
  if (letter?.char !== "ו") return "";
  if (isShuruk(letter)) return KUBUTZ;
  return letter.vowel === HOLAM || letter.vowel === HOLAM_ON_VAV ? HOLAM : "";
}

/** Whether only vowel letters and the last letter go without a vowel mark. */
export function isFullyPointed(letters: readonly Letter[]): boolean {
  const units = toUnits(letters);
  const isPointed = (unit: Unit, at: number) =>
    unit.vowel !== "" || at === units.length - 1 || (at === 0 ? isShuruk(unit) : "אהי".includes(unit.char));
  return hasNikud(letters) && units.every(isPointed);
}

/** The unit with this letter folded into it, if the letter is a vowel letter or the double of a ו or י. */
function absorb(unit: Unit, letter: Letter, next: Letter | undefined, isFirst: boolean): Unit | undefined {
  const { char } = letter;
  if ((char !== "ו" && char !== "י") || letter.geresh || (isFirst && isShuruk(unit))) return undefined;
  const folded = { ...unit, mater: unit.mater + char };
  const vavVowel = vowelOfVav(letter);
  if (vavVowel !== "" && (unit.vowel === "" || (unit.vowel === vavVowel && unit.mater === ""))) {
    return { ...folded, vowel: vavVowel };
  }
  if (unit.char === char && unit.vowel === "" && unit.mater === "" && vavVowel === "") {
    return { ...folded, vowel: letter.vowel, dagesh: unit.dagesh || letter.dagesh };
  }
  if (!isBare(letter) || vowelOfVav(next) !== "") return undefined;
  if (char === "י") {
    const isSilentBeforeVav = unit.vowel === KAMATZ && next?.char === "ו" && isBare(next);
    if ([HIRIK, TSERE, SEGOL].includes(unit.vowel) || isSilentBeforeVav) return folded;
  } else if (unit.mater === "") {
    if ([HOLAM, KUBUTZ, KAMATZ_KATAN, HATAF_KAMATZ].includes(unit.vowel)) return folded;
    const closesSyllable = next !== undefined && next.char !== "ו" && unit.char !== "ו";
    if (unit.vowel === KAMATZ && closesSyllable) return { ...folded, vowel: KAMATZ_KATAN };
  }
  return unit.char === char && next !== undefined ? folded : undefined;
}

export function toUnits(letters: readonly Letter[]): Unit[] {
  const units: Unit[] = [];
  const hebrew = letters.filter(({ char }) => isHebrewLetter(char));
  hebrew.forEach((letter, at) => {
    const last = units.at(-1);
    const absorbed = last && absorb(last, letter, hebrew[at + 1], units.length === 1);
    if (absorbed) units[units.length - 1] = absorbed;
    else units.push({ ...letter, vowel: letter.vowel === HOLAM_ON_VAV ? HOLAM : letter.vowel, mater: "" });
  });
  return units;
}

export const parseUnits = (nikud: string): Unit[] => toUnits(parseLetters(nikud));

/** Writes a kamatz katan as the ordinary kamatz that readers know. */
export function writeUnits(units: readonly Unit[]): string {
  const letters = units.flatMap((unit): Letter[] => {
    const vowel = unit.vowel === KAMATZ_KATAN ? KAMATZ : unit.vowel;
    const maters = parseLetters(unit.mater);
    const vav = maters.at(-1);
    if (vav?.char !== "ו" || (vowel !== HOLAM && vowel !== KUBUTZ)) return [{ ...unit, vowel }, ...maters];
    const pointedVav = vowel === HOLAM ? { ...vav, vowel } : { ...vav, dagesh: true };
    return [{ ...unit, vowel: "" }, ...maters.slice(0, -1), pointedVav];
  });
  return writeLetters(letters);
}
