import { v5 as uuidV5 } from "uuid";
import type { CardState, SavedWord } from "@/domain/wire/learner";
import type { RowEdit } from "@/domain/wire/sync";
import { edit } from "./edit";
import type { LearnerDb } from "./learner-db";
import { readRow } from "./synced-rows";

export type WordToSave = Pick<SavedWord, "lexemeId" | "sourceItemId" | "sourceSentence">;

/** The same on every device, so that a word saved on two of them is one word. */
export function savedWordId(userId: string, lexemeId: string): string {
  return uuidV5(lexemeId, userId);
}

export async function saveWord(db: LearnerDb, word: WordToSave): Promise<void> {
  const id = savedWordId(db.userId, word.lexemeId);
  await edit(db, async (sql) => {
    if ((await readRow(sql, "SavedWord", id)) !== undefined) return [];
    const row = { ...word, id, userId: db.userId, createdAt: db.now().toISOString() };
    return [{ table: "SavedWord", rowId: id, op: "upsert", row }];
  });
}

/** Deletes only the logs that this device holds: the server never cascades, so an unseen review is not lost. */
export async function unsaveWord(db: LearnerDb, lexemeId: string): Promise<void> {
  const id = savedWordId(db.userId, lexemeId);
  await edit(db, async (sql) => {
    if ((await readRow(sql, "SavedWord", id)) === undefined) return [];
    const logs = await sql.all<{ rowId: string }>(
      "SELECT row_id AS rowId FROM synced_rows WHERE reviewed_word_id = ?",
      [id],
    );
    return [
      { table: "SavedWord", rowId: id, op: "delete" },
      ...logs.map(({ rowId }): RowEdit => ({ table: "ReviewLog", rowId, op: "delete" })),
    ];
  });
}

export function readSavedWord(db: LearnerDb, lexemeId: string): Promise<SavedWord | undefined> {
  return readRow(db.database, "SavedWord", savedWordId(db.userId, lexemeId));
}

/** The state of each of these lexemes that is saved. */
export async function readWordStates(db: LearnerDb, lexemeIds: readonly string[]): Promise<Record<string, CardState>> {
  const rows = await db.database.all<{ lexemeId: string; state: CardState }>(
    "SELECT lexeme_id AS lexemeId, state FROM cards WHERE lexeme_id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(lexemeIds)],
  );
  return Object.fromEntries(rows.map((row) => [row.lexemeId, row.state]));
}
