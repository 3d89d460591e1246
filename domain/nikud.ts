/** U+0591–U+05C7, except the maqaf. */
const HEBREW_MARKS = /[\u0591-\u05BD\u05BF-\u05C7]/g;
const DIRECTION_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** NFC splits the precomposed letters, such as U+FB4B, and puts marks in one order. */
export function cleanHebrew(text: string): string {
  return text.replace(DIRECTION_MARKS, "").normalize("NFC");
}

export function stripNikud(text: string): string {
  return text.normalize("NFC").replace(HEBREW_MARKS, "");
}

/** The published full spelling where there is one: stripping alone would turn שֻׁלְחָן into שלחן. */
export function spelled(nikudOn: boolean, withNikud: string, plain: string | undefined): string {
  if (nikudOn) return withNikud;
  return plain === undefined || plain === "" ? stripNikud(withNikud) : plain;
}
