import type { ContentImage, ContentItem, Lexeme, Sentence, Token } from "@/domain/wire/content";

/** A lexeme with its picture. */
export type Entry = Lexeme & { image?: ContentImage };

/** A sentence with its tokens, in order. */
export type Line = Sentence & { tokens: Token[] };

export interface ItemText {
  lines: Line[];
  images: ContentImage[];
}

/** All that the Reader needs, so that a tap reads nothing more. */
export interface Reading extends ItemText {
  item: ContentItem;
  entries: ReadonlyMap<string, Entry>;
}
