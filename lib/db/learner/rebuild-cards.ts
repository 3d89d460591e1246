import { replayCard, type Review } from "@/domain/replay";
import type { Card, SavedWord } from "@/domain/wire/learner";
import { allParsed, type Sql } from "../database";

/** Bounds the logs held in memory, and lets the screen draw in between. */
const WORDS_PER_REPLAY = 200;

export interface RebuiltCard {
  wordId: string;
  /** Undefined when the word is not saved. */
  card: Card | undefined;
  /** Of the Card row that syncs. It is read here to spare each grade another query. */
  updatedAt: string | undefined;
}

/** Replays the logs of these words. A word that is not saved loses its card. */
export async function rebuildCards(sql: Sql, wordIds: readonly string[]): Promise<RebuiltCard[]> {
  if (wordIds.length === 0) return [];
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
  const saved = words.filter((word) => word.lexemeId !== null);
  const cards = new Map(saved.map((word) => [word.id, replayCard(word, JSON.parse(word.reviews) as Review[])]));

  await sql.run(
    `REPLACE INTO cards
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> '$[3].state', value ->> '$[3].dueAt', value -> 3
     FROM json_each(?)`,
    [JSON.stringify(saved.map((word) => [word.id, word.lexemeId, word.createdAt, cards.get(word.id)]))],
  );
  const unsaved = wordIds.filter((id) => !cards.has(id));
  if (unsaved.length > 0) {
    await sql.run("DELETE FROM cards WHERE saved_word_id IN (SELECT value FROM json_each(?))", [
      JSON.stringify(unsaved),
    ]);
  }
  return words.map(({ id, updatedAt }) => ({ wordId: id, card: cards.get(id), updatedAt: updatedAt ?? undefined }));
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
    await rebuildCards(sql, ids.slice(start, start + WORDS_PER_REPLAY));
  }
  if (ids.length > 0)
    await sql.run("DELETE FROM cards_to_build WHERE saved_word_id IN (SELECT value FROM json_each(?))", [
      JSON.stringify(ids),
    ]);
}
