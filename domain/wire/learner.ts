import { z } from "zod";
import { daySchema, instantSchema } from "./time";

export const MAX_ID_LENGTH = 200;
/** Publishing refuses a longer sentence or translation, so that a saved word's copy always fits. */
export const MAX_SENTENCE_LENGTH = 2000;

export const CARD_STATES = ["new", "learning", "review", "mastered"] as const;
export const PROMPT_TYPES = ["meaning", "image", "audio"] as const;
export const AUDIO_RATES = [0.75, 1, 1.25] as const;
export const DAILY_LIMIT = { min: 10, max: 200 } as const;

export const recordIdSchema = z
  .string()
  .min(1)
  .max(MAX_ID_LENGTH)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, "An id cannot hold control characters");

const sentenceTextSchema = z.string().max(MAX_SENTENCE_LENGTH);
const markedTextSchema = z.object({
  before: sentenceTextSchema,
  word: sentenceTextSchema,
  after: sentenceTextSchema,
});

/** A copy, because the item may be withdrawn or leave the cache while the word is still studied. */
export const sourceSentenceSchema = z.object({
  id: recordIdSchema,
  nikud: markedTextSchema,
  plain: markedTextSchema,
  translation: sentenceTextSchema,
  audioUrl: sentenceTextSchema.optional(),
  wordAudioUrl: sentenceTextSchema.optional(),
});

const learnerRowSchema = z.object({ updatedAt: instantSchema.optional() });

export const savedWordSchema = learnerRowSchema.extend({
  id: z.guid(),
  userId: recordIdSchema,
  lexemeId: recordIdSchema,
  sourceItemId: recordIdSchema.nullish(),
  sourceSentence: sourceSentenceSchema.nullish(),
  createdAt: instantSchema,
});

export const cardSchema = learnerRowSchema.extend({
  savedWordId: z.guid(),
  state: z.enum(CARD_STATES),
  ease: z.number().positive(),
  intervalDays: z.number().nonnegative(),
  dueAt: instantSchema,
  reps: z.int().nonnegative(),
  lapses: z.int().nonnegative(),
});

export const reviewLogSchema = learnerRowSchema.extend({
  id: z.guid(),
  savedWordId: z.guid(),
  grade: z.literal([0, 1, 2, 3]),
  reviewedAt: instantSchema,
  promptType: z.enum(PROMPT_TYPES),
  localDay: daySchema.nullish().describe("The learner's own date at the time, for the streak"),
});

export const readMarkSchema = learnerRowSchema.extend({
  itemId: recordIdSchema,
  userId: recordIdSchema,
  readAt: instantSchema,
  itemKind: z.enum(["article", "song"]).nullish().describe("Keeps the count right after the item is withdrawn"),
});

export const noticeSeenSchema = learnerRowSchema.extend({
  noticeId: recordIdSchema,
  seenAt: instantSchema,
});

export const settingsSchema = learnerRowSchema.extend({
  userId: recordIdSchema,
  nikudOn: z.boolean(),
  audioRate: z.literal(AUDIO_RATES),
  dailyLimit: z.int().min(DAILY_LIMIT.min).max(DAILY_LIMIT.max),
  lastSyncAt: instantSchema.nullish(),
});

export type SourceSentence = z.infer<typeof sourceSentenceSchema>;
export type SavedWord = z.infer<typeof savedWordSchema>;
export type Card = z.infer<typeof cardSchema>;
export type CardState = Card["state"];
export type ReviewLog = z.infer<typeof reviewLogSchema>;
export type Grade = ReviewLog["grade"];
export type PromptType = ReviewLog["promptType"];
export type Settings = z.infer<typeof settingsSchema>;
