import type { Grammar, WordPart } from "@/domain/wire/content";
import type { DictionaryEntry } from "../dictionary/entry";

/** One way to read a word of a text. */
export interface Candidate {
  entry: DictionaryEntry;
  /** The whole word, prefixes included, with complete nikud. */
  nikud: string;
  /** The whole word in standard full spelling. */
  plain: string;
  translit: string;
  grammar: Grammar;
  /** Each prefix with its English. */
  prefixes: WordPart[];
  /** The word without its prefixes, with nikud. */
  stem: string;
}

export interface AnalyzedWord {
  surface: string;
  /** Each word's before + surface + after, joined, is the cleaned sentence. */
  before: string;
  after: string;
  script: "hebrew" | "latin" | "digits";
  /** The best candidate's or, where none fits the nikud, what the nikud alone gives. */
  plain: string;
  translit?: string;
  /**
   * Best first, one for each entry and each way of saying it. Where forms of one entry sound alike, as "you will
   * write" and "she will write" do, the candidate has only the grammar that they share.
   */
  candidates: Candidate[];
  /** Whether publishing takes the first candidate, with its sound, without asking. */
  sure: boolean;
  expression?: DictionaryEntry;
}
