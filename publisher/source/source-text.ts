import type { ContentItem } from "@/domain/wire/content";
import type { TimeSpan } from "../speech/recording";

/** A publisher's file as it was typed, as docs/publishing.md describes it. Lines count from 1. */
export interface SourceText {
  /** Absent while a header field is missing or wrong. */
  header?: SourceHeader;
  title?: SourceSentence;
  /** The sentences after the title. */
  body: SourceSentence[];
  pictures: SourcePicture[];
  /** The names of the header fields that the file has, filled in or not. */
  fieldNames: ReadonlySet<string>;
}

export interface SourceHeader extends Pick<ContentItem, "kind" | "level" | "publishDate" | "artist"> {
  id?: string;
  thumbnail?: Located;
  /** The sound file that timings refer to. */
  recording?: Located;
}

export interface Located {
  line: number;
  value: string;
}

export interface SourceSentence {
  line: number;
  /** Where its translation, audio and word notes end. */
  lastLine: number;
  text: string;
  /** Empty where only its label has been written. */
  translation?: string;
  startsParagraph: boolean;
  audio?: SourceAudio;
  notes: WordNote[];
}

export interface SourceAudio {
  line: number;
  file?: string;
  span?: TimeSpan;
}

export interface SourcePicture {
  line: number;
  /** An icon's name, or a file's. */
  name: string;
  caption?: string;
  afterSentenceOrder: number;
}

/** A starred word or expression under a sentence, with the box that the publisher ticked. */
export interface WordNote {
  line: number;
  words: string;
  /** Which occurrence in the sentence, counted from 1, or every one in the file. */
  scope?: number | "everywhere";
  choice?: Choice;
}

export interface Choice {
  line: number;
  /** Absent for "no entry". */
  entryId?: string;
  sense?: string;
  /** Vowelled Hebrew, or a transliteration. */
  reading?: string;
}

export function sentencesOf({ title, body }: SourceText): SourceSentence[] {
  return title === undefined ? body : [title, ...body];
}
