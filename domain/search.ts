import { cleanHebrew, stripNikud } from "./nikud";
import type { Lexeme } from "./wire/content";

const FINAL_LETTERS: Record<string, string> = { ך: "כ", ם: "מ", ן: "נ", ף: "פ", ץ: "צ" };

/** Drops what people type in more than one way: nikud, accents, case, final forms, quotes and hyphens. */
export function searchKey(text: string): string {
  return stripNikud(cleanHebrew(text))
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036F'"’‘“”׳״]/g, "")
    .replace(/[ךםןףץ]/g, (letter) => FINAL_LETTERS[letter] ?? letter)
    .replace(/[\s־-]+/g, " ")
    .trim();
}

/** A lexeme matches a query when this holds the query's `searchKey`. */
export function searchTextOf(lexeme: Lexeme): string {
  return [lexeme.lemmaNikud, lexeme.lemmaPlain, lexeme.translit, ...lexeme.definitions].map(searchKey).join("\n");
}
