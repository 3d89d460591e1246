import {
  FULL_VOWEL_OF_HATAF,
  HATAF_PATAH,
  HIRIK,
  HOLAM,
  KAMATZ,
  PATAH,
  SHVA,
  TSERE,
  finalForm,
  isGuttural,
  isOneOf,
  medialForm,
  parseLetters,
  writeLetters,
  type Letter,
} from "../letters";

/** A word ready for an ending: no final letter form, furtive patah or shva in a final kaf. */
export type Stem = readonly Letter[];

/** The vowel that a stem's last letter takes, and what is written after it. */
export type Ending = readonly [vowel: string, text: string];

export const letter = (char: string, vowel = "", dagesh = false): Letter => ({
  char,
  vowel,
  dagesh,
  dot: "",
  geresh: false,
});

const NO_LETTER = letter("");

export const takesSoftSound = isOneOf("בגדכפת");

/** A negative index counts from the end. */
export const at = (stem: Stem, index: number): Letter => stem.at(index) ?? NO_LETTER;

export function change(stem: Stem, index: number, marks: Partial<Letter>): Stem {
  const changed = [...stem];
  changed[index < 0 ? stem.length + index : index] = { ...at(stem, index), ...marks };
  return changed;
}

export const endsInSilentHe = (stem: Stem): boolean => at(stem, -1).char === "ה" && !at(stem, -1).dagesh;
export const endsInAlef = (stem: Stem): boolean => at(stem, -1).char === "א";

/** ח, ע or a sounded ה, which want an "a" before them. */
export const endsInGuttural = (stem: Stem): boolean =>
  isGuttural(at(stem, -1)) && !endsInAlef(stem) && !endsInSilentHe(stem);

/** Whether the last syllable's vowel is written with a yod or vav, as in הִכְתִּיב and יָקוּם. */
export function hasVowelLetter(stem: Stem): boolean {
  if (stem.length < 3) return false;
  const { char, vowel, dagesh } = at(stem, -2);
  const before = at(stem, -3).vowel;
  if (char === "י") return vowel === "" && (before === HIRIK || before === TSERE);
  return char === "ו" && before === "" && (vowel === HOLAM || (vowel === "" && dagesh));
}

export const lastVowel = (stem: Stem): string => at(stem, -2).vowel;

/** Replaces the last syllable's vowel, along with its vowel letter. */
export function withLastVowel(stem: Stem, vowel: string): Stem {
  return change(hasVowelLetter(stem) ? [...stem.slice(0, -2), at(stem, -1)] : stem, -2, { vowel });
}

/** A guttural takes a hataf for a sounded shva. */
export const shvaFor = (bearer: Letter): string => (isGuttural(bearer) ? HATAF_PATAH : SHVA);

/** No hataf stands before a shva: it becomes its full vowel, as in יַעַמְדוּ. */
export function withoutHatafAt(stem: Stem, index: number): Stem {
  const vowel = FULL_VOWEL_OF_HATAF[at(stem, index).vowel];
  return vowel === undefined ? stem : change(stem, index, { vowel });
}

export const reduceFirstVowel = (stem: Stem): Stem => change(stem, 0, { vowel: shvaFor(at(stem, 0)) });

export const consonants = (stem: Stem): string => stem.map(({ char }) => char).join("");

export function readStem(word: string): Stem {
  const letters = parseLetters(word);
  const last = at(letters, -1);
  const isSilentMark = (last.char === "ך" && last.vowel === SHVA) || (last.vowel === PATAH && endsInGuttural(letters));
  return change(letters, -1, { char: medialForm(last.char), vowel: isSilentMark ? "" : last.vowel });
}

/** The stem as a word of its own. */
export function close(stem: Stem): string {
  const last = at(stem, -1);
  const needsFurtivePatah = endsInGuttural(stem) && lastVowel(stem) !== PATAH && lastVowel(stem) !== KAMATZ;
  const vowel = needsFurtivePatah ? PATAH : last.char === "כ" ? SHVA : last.vowel;
  return writeLetters(change(stem, -1, { char: finalForm(last.char), vowel }));
}

/** Writes the stem once, for a whole series of endings. */
export function attacher(stem: Stem): (ending: Ending) => string {
  const head = writeLetters(stem.slice(0, -1));
  const { char, dagesh, dot, geresh } = at(stem, -1);
  return ([vowel, text]) => head + writeLetters([{ char, vowel, dagesh: dagesh && char !== "ה", dot, geresh }]) + text;
}

export const attach = (stem: Stem, ending: Ending): string => attacher(stem)(ending);
