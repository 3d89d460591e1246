export const SHVA = "\u05B0";
export const HATAF_SEGOL = "\u05B1";
export const HATAF_PATAH = "\u05B2";
export const HATAF_KAMATZ = "\u05B3";
export const HIRIK = "\u05B4";
export const TSERE = "\u05B5";
export const SEGOL = "\u05B6";
export const PATAH = "\u05B7";
export const KAMATZ = "\u05B8";
export const HOLAM = "\u05B9";
/** A holam on a vav that is a consonant, as in מִצְוֺת. */
export const HOLAM_ON_VAV = "\u05BA";
export const KUBUTZ = "\u05BB";
export const KAMATZ_KATAN = "\u05C7";
/** Also the mapik in ה and the dot of a shuruk. */
export const DAGESH = "\u05BC";
export const SHIN_DOT = "\u05C1";
export const SIN_DOT = "\u05C2";
export const MAQAF = "\u05BE";
export const GERESH = "\u05F3";
export const GERSHAYIM = "\u05F4";

/** A character of a word with the marks on it. A shuruk is a vav with a dagesh and no vowel. */
export interface Letter {
  readonly char: string;
  /** One of the vowel marks above, or "" for none. */
  readonly vowel: string;
  readonly dagesh: boolean;
  /** SHIN_DOT, SIN_DOT or "". */
  readonly dot: string;
  /** Whether a geresh follows, as in ג׳. */
  readonly geresh: boolean;
}

const FINAL_OF: Record<string, string> = { כ: "ך", מ: "ם", נ: "ן", פ: "ף", צ: "ץ" };
const MEDIAL_OF: Record<string, string> = { ך: "כ", ם: "מ", ן: "נ", ף: "פ", ץ: "צ" };

export const finalForm = (char: string): string => FINAL_OF[char] ?? char;
export const medialForm = (char: string): string => MEDIAL_OF[char] ?? char;
export const isHebrewLetter = (char: string): boolean => char >= "א" && char <= "ת";
export const isHataf = (vowel: string): boolean => vowel >= HATAF_SEGOL && vowel <= HATAF_KAMATZ;
export const isVowelMark = (char: string): boolean => (char >= SHVA && char <= KUBUTZ) || char === KAMATZ_KATAN;

export const isOneOf =
  (chars: string) =>
  ({ char }: Pick<Letter, "char">): boolean =>
    char !== "" && chars.includes(char);
export const isGuttural = isOneOf("אהחע");
export const refusesDagesh = isOneOf("אהחער");
export const isShuruk = ({ char, vowel, dagesh }: Letter): boolean => char === "ו" && dagesh && vowel === "";

/** The vowel that a hataf is short for, which is also the one that a prefix takes before it. */
export const FULL_VOWEL_OF_HATAF: Partial<Record<string, string>> = {
  [HATAF_PATAH]: PATAH,
  [HATAF_SEGOL]: SEGOL,
  [HATAF_KAMATZ]: KAMATZ_KATAN,
};

/** Cantillation, meteg, rafe and the scribes' dots. */
const isIgnoredMark = (char: string): boolean =>
  (char >= "\u0591" && char <= "\u05AF") || "\u05BD\u05BF\u05C4\u05C5".includes(char);

/**
 * Reads marks in any order, and keeps the first of two vowels on one letter. Any other character, such as a space
 * or gershayim, becomes a Letter with no marks. Pass text in NFC, which has no precomposed letters.
 */
export function parseLetters(word: string): Letter[] {
  const letters: { -readonly [Key in keyof Letter]: Letter[Key] }[] = [];
  for (const char of word) {
    const last = letters[letters.length - 1];
    if (isVowelMark(char)) {
      if (last?.vowel === "") last.vowel = char;
    } else if (char === DAGESH) {
      if (last) last.dagesh = true;
    } else if (char === SHIN_DOT || char === SIN_DOT) {
      if (last) last.dot = char;
    } else if (char === GERESH && last) {
      last.geresh = true;
    } else if (isHebrewLetter(char) || !isIgnoredMark(char)) {
      letters.push({ char, vowel: "", dagesh: false, dot: "", geresh: false });
    }
  }
  return letters;
}

/** Writes the marks in NFC order. */
export function writeLetters(letters: readonly Letter[]): string {
  let word = "";
  for (const { char, vowel, dagesh, dot, geresh } of letters) {
    word += char + vowel + (dagesh ? DAGESH : "") + dot + (geresh ? GERESH : "");
  }
  return word;
}
