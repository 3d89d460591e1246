import {
  HIRIK,
  HOLAM,
  KAMATZ,
  PATAH,
  SEGOL,
  SHVA,
  TSERE,
  isGuttural,
  isHataf,
  isShuruk,
  parseLetters,
} from "../letters";
import { at, endsInGuttural, readStem } from "./stem";

/** For each vowel that is always sounded, whether it is a full one. */
function soundedVowels(word: string): boolean[] {
  const letters = parseLetters(word);
  const vowels: boolean[] = [];
  letters.forEach((current, index) => {
    const isFurtive = index === letters.length - 1 && current.vowel === PATAH && endsInGuttural(letters);
    if (isShuruk(current) && (letters[index - 1]?.vowel ?? "") === "") vowels.push(true);
    else if (current.vowel !== "" && current.vowel !== SHVA) vowels.push(!isHataf(current.vowel) && !isFurtive);
  });
  return vowels;
}

export const countFullVowels = (word: string): number => soundedVowels(word).filter(Boolean).length;

/** The stress that a transliteration gives to its word, or to the last word of several. */
export function stressFromTranslit(word: string, translit: string): number {
  const afterAcute = /[áéíóú][^ -]*$/.exec(translit)?.[0] ?? "";
  const spoken = afterAcute.match(/[aáeé]i|[aeiouáéíóú]/g)?.length ?? 0;
  if (spoken < 2) return 0;
  const vowels = soundedVowels(word).slice(1);
  return vowels.slice(1 - spoken).filter(Boolean).length;
}

/** Keeps the stress on the same syllable, counted from the start, in another form of the word. */
export function stressKeptFrom(word: string, vowelsAfterStress: number, form: string): number {
  return Math.max(0, vowelsAfterStress + countFullVowels(form) - countFullVowels(word));
}

/** Whether a word ends in a helping vowel, which is never stressed: סֵפֶר, כּוֹתֶבֶת, יוֹדַעַת, יָדַיִם. */
export function endsInHelpingVowel(word: string): boolean {
  const stem = readStem(word);
  const [before, bearer, last] = [at(stem, -3), at(stem, -2), at(stem, -1)];
  if (stem.length < 3 || last.vowel !== "" || (last.char === "ה" && !last.dagesh) || bearer.dagesh) return false;
  if (bearer.vowel === HIRIK) return bearer.char === "י" && (before.vowel === PATAH || before.vowel === KAMATZ);
  if (bearer.vowel === SEGOL) return [SEGOL, TSERE, HOLAM, KAMATZ].includes(before.vowel);
  if (bearer.vowel !== PATAH) return false;
  if (isGuttural(bearer)) return before.vowel === PATAH || (before.vowel === HOLAM && last.char !== "ת");
  return endsInGuttural(stem) && [SEGOL, TSERE, HOLAM].includes(before.vowel);
}
