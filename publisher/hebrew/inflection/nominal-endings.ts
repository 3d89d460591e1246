import { HIRIK, HOLAM, KAMATZ, PATAH, SEGOL, TSERE } from "../letters";
import { at, change, endsInSilentHe, lastVowel, readStem, type Stem } from "./stem";

const bare = (stem: Stem, dropped: number): Stem => change(stem.slice(0, -dropped), -1, { vowel: "" });

/** The stem of a word that ends in this vowel and letter, such as ־ִי or ־ָה. */
export function stemBefore(word: string | undefined, vowel: string, char: string): Stem | undefined {
  if (word === undefined || !word.endsWith(char)) return undefined;
  const stem = readStem(word);
  return lastVowel(stem) === vowel ? bare(stem, 1) : undefined;
}

/** The stem of a plural in ־ִים or ־ַיִם. */
export function stemBeforeIm(word: string | undefined): Stem | undefined {
  if (word?.endsWith("ם") !== true) return undefined;
  const stem = readStem(word);
  const isPlural = at(stem, -2).char === "י" && (at(stem, -3).vowel === HIRIK || lastVowel(stem) === HIRIK);
  return isPlural ? bare(stem, 2) : undefined;
}

export function stemBeforeOt(word: string | undefined): Stem | undefined {
  return word?.endsWith(`ו${HOLAM}ת`) ? readStem(word).slice(0, -2) : undefined;
}

export const stemBeforeAh = (word: string | undefined) => stemBefore(word, KAMATZ, "ה");
export const stemBeforeEh = (word: string | undefined) => stemBefore(word, SEGOL, "ה");
export const stemBeforeEe = (word: string | undefined) => stemBefore(word, HIRIK, "י");
export const stemBeforeEi = (word: string | undefined) => stemBefore(word, TSERE, "י");
export const stemBeforeAy = (word: string | undefined) => stemBefore(word, PATAH, "י");

/** Whether the vowel before an ending is one that a construct may shorten, so that only the dictionary can tell. */
export const mayShorten = (stem: Stem): boolean =>
  !endsInSilentHe(stem) && (lastVowel(stem) === KAMATZ || lastVowel(stem) === TSERE);
