import type { DictionaryEntry } from "../dictionary/entry";
import type { AnalyzedWord, Candidate } from "../hebrew/analysis";
import type { SourceSentence, WordNote } from "../source/source-text";

/** How a word is read, once nothing about it is a guess. */
export interface Link {
  entry?: DictionaryEntry;
  /** The entry's forms that the word may be, the likeliest first: שָׁרָה is "she sang" or "sings". */
  forms: Candidate[];
  translit: string;
  meaning?: string;
}

export interface SettledWord {
  analysis: AnalyzedWord;
  /** Absent while the word waits for the publisher. */
  link?: Link;
  expression?: DictionaryEntry;
}

export interface SettledSentence {
  source: SourceSentence;
  words: SettledWord[];
}

/** A word that only the publisher can settle. */
export interface Question {
  sentence: SourceSentence;
  word: AnalyzedWord;
  scope?: WordNote["scope"];
  /** What could follow a ticked box, the proposal first. */
  options: string[];
  /** Where the file already has boxes for the word. */
  noteLine?: number;
}
