import { z } from "zod";
import {
  cardSchema,
  noticeSeenSchema,
  readMarkSchema,
  recordIdSchema,
  reviewLogSchema,
  savedWordSchema,
  settingsSchema,
} from "./learner";
import { instantSchema } from "./time";

export const MAX_OPS_PER_CALL = 500;

/** The field of each table's row that its `rowId` repeats. */
export const ROW_KEYS = {
  SavedWord: "id",
  Card: "savedWordId",
  ReviewLog: "id",
  ReadMark: "itemId",
  NoticeSeen: "noticeId",
  Settings: "userId",
} as const;

export type SyncTable = keyof typeof ROW_KEYS;

function upsertOf<Table extends SyncTable, Row extends z.ZodObject>(table: Table, row: Row) {
  return z.object({ table: z.literal(table), rowId: recordIdSchema, op: z.literal("upsert"), row });
}

const rowEditSchema = z.discriminatedUnion("op", [
  z.discriminatedUnion("table", [
    upsertOf("SavedWord", savedWordSchema),
    upsertOf("Card", cardSchema),
    upsertOf("ReviewLog", reviewLogSchema),
    upsertOf("ReadMark", readMarkSchema),
    upsertOf("NoticeSeen", noticeSeenSchema),
    upsertOf("Settings", settingsSchema),
  ]),
  z.object({
    table: z.enum(["SavedWord", "Card", "ReviewLog", "ReadMark", "NoticeSeen", "Settings"]),
    rowId: recordIdSchema,
    op: z.literal("delete"),
  }),
]);

/** A row's new version. A download's `changes` are the ops that won, so both ends merge by one rule. */
export const syncOpSchema = rowEditSchema.and(
  z.object({ id: recordIdSchema, createdAt: instantSchema.describe("The row's new updatedAt") }),
);

export const syncReplySchema = z.object({
  accepted: z.array(z.string()),
  rejected: z.array(z.object({ id: z.string().nullable(), code: z.string(), message: z.string() })),
  changes: z.array(syncOpSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  restarted: z
    .boolean()
    .optional()
    .describe("The server has lost the cursor's history, as after a restore: send every row held again"),
  progress: z.number().min(0).max(1).optional().describe("The share of the learner's history reached so far"),
});

export type RowEdit = z.infer<typeof rowEditSchema>;
export type SyncOp = z.infer<typeof syncOpSchema>;
export type SyncReply = z.infer<typeof syncReplySchema>;
