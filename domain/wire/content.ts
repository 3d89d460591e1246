import { z } from "zod";
import { daySchema, instantSchema } from "./time";

export const TENSES = ["past", "present", "future", "imperative"] as const;
export const BINYANIM = ["paal", "nifal", "piel", "pual", "hifil", "hufal", "hitpael"] as const;
export const WORD_CLASSES = [
  "noun",
  "verb",
  "adjective",
  "adverb",
  "preposition",
  "pronoun",
  "conjunction",
  "number",
  "particle",
  "interjection",
  "name",
] as const;

const personSchema = z.enum(["1", "2", "3", "-"]);
const genderSchema = z.enum(["m", "f", "-"]);
const numberSchema = z.enum(["sg", "pl"]);

export const contentItemSchema = z.object({
  id: z.string(),
  kind: z.enum(["article", "song"]),
  publishDate: daySchema,
  title: z.string(),
  titlePlain: z.string().optional(),
  titleTranslation: z.string(),
  level: z.int().min(1).max(3),
  preview: z.string().optional().describe("The first sentence, with nikud"),
  thumbnailUrl: z.string().optional(),
  artist: z.string().optional(),
  updatedAt: instantSchema,
});

export const sentenceSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  order: z.int(),
  textNikud: z.string(),
  textPlain: z.string().optional(),
  translation: z.string(),
  audioUrl: z.string().optional(),
  isTitle: z.boolean().optional().describe("The item's title, as a sentence that can be tapped"),
  startsParagraph: z.boolean().optional(),
});

export const grammarSchema = z.object({
  tense: z.enum([...TENSES, "infinitive"]).optional(),
  person: personSchema.optional(),
  gender: genderSchema.optional(),
  number: z.enum([...numberSchema.options, "dual"]).optional(),
  construct: z.boolean().optional(),
  suffix: z
    .object({ person: personSchema, gender: genderSchema, number: numberSchema })
    .optional()
    .describe("An attached pronoun"),
});

export const wordPartSchema = z.object({ text: z.string(), gloss: z.string() });

export const tokenSchema = z.object({
  id: z.string(),
  sentenceId: z.string(),
  order: z.int(),
  surfaceNikud: z.string(),
  surfacePlain: z.string(),
  before: z.string().optional().describe("Punctuation that opens the word"),
  after: z
    .string()
    .optional()
    .describe("Punctuation and space after the word. Each before + surface + after, joined, is the sentence"),
  lexemeId: z.string().optional(),
  expressionId: z.string().optional().describe("The lexeme of the expression that the word is part of"),
  audioUrl: z.string().optional().describe("The word as it is written"),
  translit: z.string().optional(),
  meaning: z.string().optional().describe("The lexeme's definition that applies here, when that is known"),
  parts: z.array(wordPartSchema).optional().describe("Each prefix, then the inflected word, with its English"),
  grammar: grammarSchema.optional(),
});

export const imageSchema = z.object({
  id: z.string(),
  itemId: z.string().optional(),
  lexemeId: z.string().optional(),
  url: z.string(),
  caption: z.string(),
  afterSentenceOrder: z.int().optional(),
});

export const lexemeSchema = z.object({
  id: z.string(),
  lemmaNikud: z.string(),
  lemmaPlain: z.string(),
  translit: z.string(),
  pos: z.enum(["noun", "verb", "adj", "other"]),
  wordClass: z.enum(WORD_CLASSES).optional().describe("The part of speech, in more detail than pos"),
  definitions: z.array(z.string()),
  audioUrl: z.string().optional(),
  imageId: z.string().optional(),
  root: z.string().optional(),
  binyan: z.enum(BINYANIM).optional(),
  infinitiveNikud: z.string().optional(),
  gender: z.enum(["m", "f", "mf"]).optional(),
  pluralNikud: z.string().optional(),
});

export const conjugationSchema = z.object({
  lexemeId: z.string(),
  tense: z.enum(TENSES),
  person: personSchema,
  gender: genderSchema,
  number: numberSchema,
  formNikud: z.string(),
  formPlain: z.string().optional(),
  translit: z.string().optional(),
  audioUrl: z.string().optional(),
});

export const noticeSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  targetItemId: z.string().optional(),
  publishedAt: instantSchema,
});

/**
 * An item travels with all of its sentences, tokens and images, or as a header with none of them.
 * A lexeme always travels with its conjugations and image. Each replaces any earlier copy whole.
 */
export const contentBundleSchema = z.object({
  items: z.array(contentItemSchema),
  sentences: z.array(sentenceSchema),
  tokens: z.array(tokenSchema),
  images: z.array(imageSchema),
  lexemes: z.array(lexemeSchema),
  conjugations: z.array(conjugationSchema),
});

export const feedPageSchema = contentBundleSchema.extend({
  notices: z.array(noticeSchema),
  withdrawn: z.array(z.string()).describe("Ids of items that are no longer published"),
  cursor: z.string().describe("Send this as since next time"),
  hasMore: z.boolean(),
});

/** How long an item travels in full in the feed, and stays in a phone's cache. */
export const RECENT_DAYS = 30;
export const MAX_LEXEME_IDS_PER_CALL = 100;

export type Tense = (typeof TENSES)[number];
export type Binyan = (typeof BINYANIM)[number];
export type WordClass = (typeof WORD_CLASSES)[number];
export type ContentItem = z.infer<typeof contentItemSchema>;
export type Sentence = z.infer<typeof sentenceSchema>;
export type Grammar = z.infer<typeof grammarSchema>;
export type WordPart = z.infer<typeof wordPartSchema>;
export type Token = z.infer<typeof tokenSchema>;
export type ContentImage = z.infer<typeof imageSchema>;
export type Lexeme = z.infer<typeof lexemeSchema>;
export type Conjugation = z.infer<typeof conjugationSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type ContentBundle = z.infer<typeof contentBundleSchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
