import { replayCard, type Review } from "@/domain/replay";
import type { SavedWord } from "@/domain/wire/learner";
import type { SyncOp } from "@/domain/wire/sync";
import { allParsed, type Reader, type Sql } from "../database";
import { storeChanges, type CardChange } from "./store-changes";

/** Bounds the logs held in memory, and lets the screen draw in between. */
const WORDS_PER_REPLAY = 200;

export interface RebuiltCard extends CardChange {
  /** Of the Card row that syncs. It is read here to spare each grade another query. */
  updatedAt: string | undefined;
}

interface StoredWord {
  id: string;
  word: Pick<SavedWord, "lexemeId" | "createdAt"> | undefined;
  reviews: Review[];
  updatedAt: string | undefined;
}

async function readWords(sql: Reader, wordIds: readonly string[]): Promise<StoredWord[]> {
  const words = await sql.all<
    Pick<SavedWord, "id" | "createdAt"> & { lexemeId: string | null; reviews: string; updatedAt: string | null }
  >(
    `SELECT value AS id, word.json ->> 'lexemeId' AS lexemeId, word.json ->> 'createdAt' AS createdAt,
       (SELECT '[' || coalesce(group_concat(log.json), '') || ']' FROM synced_rows log
        WHERE log.reviewed_word_id = value) AS reviews,
       (SELECT updated_at FROM synced_rows WHERE table_name = 'Card' AND row_id = value) AS updatedAt
     FROM json_each(?) LEFT JOIN synced_rows word ON word.table_name = 'SavedWord' AND word.row_id = value`,
    [JSON.stringify(wordIds)],
  );
  return words.map(({ id, lexemeId, createdAt, reviews, updatedAt }) => ({
    id,
    word: lexemeId === null ? undefined : { lexemeId, createdAt },
    reviews: JSON.parse(reviews) as Review[],
    updatedAt: updatedAt ?? undefined,
  }));
}

function afterOps(stored: StoredWord, ops: readonly SyncOp[]): StoredWord {
  let { word } = stored;
  const reviews = new Map(stored.reviews.map((review) => [review.id, review]));
  for (const op of ops) {
    if (op.table === "SavedWord" && op.rowId === stored.id) word = op.op === "upsert" ? op.row : undefined;
    if (op.table !== "ReviewLog") continue;
    if (op.op === "delete") reviews.delete(op.rowId);
    else if (op.row.savedWordId === stored.id) reviews.set(op.rowId, op.row);
  }
  return { ...stored, word, reviews: [...reviews.values()] };
}

/** Replays the logs of these words, as they will stand once the `unstored` ops are stored. */
export async function rebuildCards(
  sql: Reader,
  wordIds: readonly string[],
  unstored: readonly SyncOp[] = [],
): Promise<RebuiltCard[]> {
  if (wordIds.length === 0) return [];
  return (await readWords(sql, wordIds)).map((stored) => {
    const { id, word, reviews, updatedAt } = afterOps(stored, unstored);
    return { wordId: id, saved: word && { ...word, card: replayCard({ ...word, id }, reviews) }, updatedAt };
  });
}

/**
 * For a page of a download. A card that exists is never out of date, but a word that has none waits for the last page.
 * So a restore replays each log once, and a word whose history is half here does not look new.
 */
export async function rebuildDownloadedCards(sql: Sql, wordIds: readonly string[], hasMore: boolean): Promise<void> {
  await sql.run("INSERT OR IGNORE INTO cards_to_build SELECT value FROM json_each(?)", [JSON.stringify(wordIds)]);
  const ready = hasMore ? "saved_word_id IN (SELECT saved_word_id FROM cards)" : "true";
  const [ids = []] = await allParsed<string[]>(
    sql,
    `SELECT json_group_array(saved_word_id) AS json FROM cards_to_build WHERE ${ready}`,
  );
  for (let start = 0; start < ids.length; start += WORDS_PER_REPLAY) {
    await storeChanges(sql, { cards: await rebuildCards(sql, ids.slice(start, start + WORDS_PER_REPLAY)) });
  }
  if (ids.length > 0)
    await sql.run("DELETE FROM cards_to_build WHERE saved_word_id IN (SELECT value FROM json_each(?))", [
      JSON.stringify(ids),
    ]);
}
