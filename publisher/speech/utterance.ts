import type { Phrase, Utterance } from "./voice";

export interface SpokenWord {
  translit: string;
  /** The punctuation around the word. */
  before?: string;
  after?: string;
}

function pauseIn(punctuation: string): Phrase["end"] | undefined {
  if (punctuation.includes("?")) return "?";
  if (punctuation.includes("!")) return "!";
  if (/[.…]/.test(punctuation)) return ".";
  return /[,;:()–—]|\s-|-\s/.test(punctuation) ? "," : undefined;
}

export function utteranceOf(text: string, spoken: readonly SpokenWord[]): Utterance {
  const phrases: Phrase[] = [];
  let words: string[] = [];
  spoken.forEach(({ translit, after = "" }, index) => {
    words.push(...translit.split(/[\s-]+/).filter((word) => word !== ""));
    const next = spoken[index + 1];
    const end = pauseIn(after + (next?.before ?? "")) ?? (next === undefined ? "." : undefined);
    if (end === undefined) return;
    phrases.push({ words, end });
    words = [];
  });
  return { text, phrases };
}
