import { cleanHebrew, stripNikud } from "@/domain/nikud";
import type { AnalyzedWord } from "../analysis";
import { GERESH, GERSHAYIM } from "../letters";

export type Word = Pick<AnalyzedWord, "surface" | "before" | "after" | "script">;

const MARK = "[\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C4\\u05C5\\u05C7\\u034F]";
const APOSTROPHE = "['’‘`´׳]";
const QUOTE = `(?:["“”״]|${APOSTROPHE}{2})`;
const LETTERS = `(?:[א-ת]${MARK}*)+`;
const FOREIGN_LETTER = "[^\\P{L}\\p{Script=Hebrew}]";
const FOREIGN = `${FOREIGN_LETTER}(?:${FOREIGN_LETTER}|[\\u0300-\\u036F\\d]|['’.&](?=${FOREIGN_LETTER}))*`;

const WORD_START = new RegExp(`(?<hebrew>${LETTERS})|(?<digits>\\d+(?:[.,:/]\\d+)*)|${FOREIGN}`, "gu");
const AFTER_QUOTE = new RegExp(`${QUOTE}(${LETTERS})(${QUOTE})?`, "uy");
const AFTER_APOSTROPHE = new RegExp(`${APOSTROPHE}(?!${APOSTROPHE})${MARK}*(${LETTERS})?`, "uy");
const ENDS_IN_APOSTROPHE = new RegExp(`(?<!${APOSTROPHE})${APOSTROPHE}$`, "u");
const ANY_APOSTROPHE = new RegExp(APOSTROPHE, "gu");
const ANY_QUOTE = new RegExp(QUOTE, "gu");
const PREFIXES = /^ו?(?:כ?ש)?(?:[בלמ]?כ|[בל]|מ?ה|מ)?$/;
const INFLECTED_ABBREVIATION_END = /^.(?:ים|ות|ית|יות|י)$/;
/** No word is cut short, or changes its last sound, after these letters. */
const WHOLE_WORD = /^.{3,}[ךםןףהי]$/;

function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** Reads on through the geresh of צ׳יפס and the gershayim of צה״ל, but not into the quotation of ב"הארץ". */
function endOfHebrewWord(text: string, start: number, firstEnd: number, inSingleQuotes: boolean): number {
  let end = firstEnd;
  for (;;) {
    const mayBePrefix = end === firstEnd && PREFIXES.test(stripNikud(text.slice(start, end)));
    const quoted = matchAt(AFTER_QUOTE, text, end);
    if (quoted) {
      const [whole, letters = "", closing = ""] = quoted;
      const rest = stripNikud(letters);
      const isAbbreviation = rest.length === 1 || (INFLECTED_ABBREVIATION_END.test(rest) && closing === "");
      if (mayBePrefix && !isAbbreviation) return end;
      end += whole.length - closing.length;
      continue;
    }
    const apostrophe = matchAt(AFTER_APOSTROPHE, text, end);
    if (!apostrophe) return end;
    if (apostrophe[1] !== undefined) {
      if (mayBePrefix) return end;
      end += apostrophe[0].length;
    } else {
      const closesQuote = inSingleQuotes || WHOLE_WORD.test(stripNikud(text.slice(start, end)));
      return closesQuote ? end : end + apostrophe[0].length;
    }
  }
}

/** Punctuation that touches the next word opens it; the rest closes the word before. */
function openingOf(gap: string, isFirst: boolean): string {
  if (isFirst) return gap;
  let start = gap.length;
  while (start > 0 && !/\s/.test(gap.charAt(start - 1))) start--;
  return start > 0 ? gap.slice(start) : (/["“״'‘׳([]$/.exec(gap)?.[0] ?? "");
}

/** Splits a sentence into words, whose before + surface + after, joined, are the cleaned sentence. */
export function tokenize(sentence: string): Word[] {
  const text = cleanHebrew(sentence);
  const words: Word[] = [];
  let position = 0;
  let inSingleQuotes = false;
  for (let found = matchAt(WORD_START, text, 0); found; found = matchAt(WORD_START, text, position)) {
    const gap = text.slice(position, found.index);
    const previous = words.at(-1);
    const before = openingOf(gap, previous === undefined);
    if (previous) previous.after = gap.slice(0, gap.length - before.length);
    if (gap.search(ANY_APOSTROPHE) >= 0) inSingleQuotes = ENDS_IN_APOSTROPHE.test(before);

    const { hebrew, digits } = found.groups ?? {};
    const script = hebrew !== undefined ? "hebrew" : digits !== undefined ? "digits" : "latin";
    position = found.index + found[0].length;
    if (script === "hebrew") position = endOfHebrewWord(text, found.index, position, inSingleQuotes);
    words.push({ surface: text.slice(found.index, position), before, after: "", script });
  }
  const last = words.at(-1);
  if (last) last.after = text.slice(position);
  return words;
}

/** A word with the Hebrew geresh and gershayim in place of whatever stood in for them. */
export function withHebrewPunctuation(word: string): string {
  return word.replace(ANY_QUOTE, GERSHAYIM).replace(ANY_APOSTROPHE, GERESH).replaceAll("\u034F", "");
}

/** Where an expression or a reading divides into words. */
export const WORD_BREAK = /[\s־-]+/;

/** What stands between the words of a compound, when nothing else does. */
export const HYPHEN = /^[־‐‑-]$/;
