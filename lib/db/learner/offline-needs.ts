import type { SavedWord } from "@/domain/wire/learner";
import { allParsed } from "../database";
import { writeMeta } from "../meta";
import type { LearnerDb } from "./learner-db";

export interface QueuedWord extends Pick<SavedWord, "lexemeId" | "sourceSentence"> {
  ticket: number;
  onlyConjugationsLeft: 0 | 1;
}

const WORDS_PER_BATCH = 20;

async function readQueued(db: LearnerDb, tickets: string, params: string[] = []): Promise<QueuedWord[]> {
  return allParsed<QueuedWord>(
    db.database,
    `SELECT json_set(word.json, '$.ticket', ticket, '$.onlyConjugationsLeft', only_conjugations_left) AS json
     FROM (${tickets} LIMIT ${WORDS_PER_BATCH}) CROSS JOIN synced_rows word
       ON table_name = 'SavedWord' AND row_id = saved_word_id`,
    params,
  );
}

/** The next few. Conjugations wait for every word's own sounds and picture, and due cards come first. */
export function readWordsToDownload(db: LearnerDb, skippedTickets: readonly number[]): Promise<QueuedWord[]> {
  return readQueued(
    db,
    `SELECT words_to_download.* FROM words_to_download CROSS JOIN cards USING (saved_word_id)
     WHERE ticket NOT IN (SELECT value FROM json_each(?)) ORDER BY only_conjugations_left, due_at`,
    [JSON.stringify(skippedTickets)],
  );
}

/** The next few whose files eviction does not yet know to spare. */
export function readWordsWithoutKeptMedia(db: LearnerDb): Promise<QueuedWord[]> {
  return readQueued(db, "SELECT * FROM words_to_download WHERE NOT media_kept");
}

export function keepMedia(db: LearnerDb, needs: readonly { ticket: number; urls: string[] }[]): Promise<void> {
  const queued = "json_each(?) need CROSS JOIN words_to_download ON ticket = need.value ->> 0";
  const params = [JSON.stringify(needs.map(({ ticket, urls }) => [ticket, urls]))];
  return db.database.transaction(async (sql) => {
    await sql.run(`DELETE FROM kept_media WHERE saved_word_id IN (SELECT saved_word_id FROM ${queued})`, params);
    await sql.run(
      `REPLACE INTO kept_media SELECT saved_word_id, url.value FROM ${queued} CROSS JOIN json_each(need.value, '$[1]') url`,
      params,
    );
    await sql.run(`UPDATE words_to_download SET media_kept = 1 WHERE ticket IN (SELECT ticket FROM ${queued})`, params);
  });
}

export function advanceWords(db: LearnerDb, tickets: { finished: number[]; conjugationsLeft: number[] }) {
  const listed = "ticket IN (SELECT value FROM json_each(?))";
  return db.database.transaction(async (sql) => {
    await sql.run(`DELETE FROM words_to_download WHERE ${listed}`, [JSON.stringify(tickets.finished)]);
    await sql.run(`UPDATE words_to_download SET only_conjugations_left = 1 WHERE ${listed}`, [
      JSON.stringify(tickets.conjugationsLeft),
    ]);
  });
}

/** Queues the saved words among these lexemes, whose entries are new or corrected. */
export function queueWordsOf(db: LearnerDb, lexemeIds: readonly string[], lastEntrySeen: number): Promise<void> {
  return db.database.transaction(async (sql) => {
    await sql.run(
      `REPLACE INTO words_to_download (saved_word_id)
       SELECT saved_word_id FROM cards WHERE lexeme_id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(lexemeIds)],
    );
    await writeMeta(sql, "lastEntrySeen", String(lastEntrySeen));
  });
}

export function queueAllWords(db: LearnerDb, cacheClaim: string): Promise<void> {
  return db.database.transaction(async (sql) => {
    await sql.run("REPLACE INTO words_to_download (saved_word_id) SELECT saved_word_id FROM cards");
    await writeMeta(sql, "lastEntrySeen", "0");
    await writeMeta(sql, "cacheClaim", cacheClaim);
  });
}

/** Those of these files that a saved word needs. */
export async function readKeptMedia(db: LearnerDb, urls: readonly string[]): Promise<Set<string>> {
  const [kept] = await allParsed<string[]>(
    db.database,
    "SELECT json_group_array(DISTINCT url) AS json FROM kept_media WHERE url IN (SELECT value FROM json_each(?))",
    [JSON.stringify(urls)],
  );
  return new Set(kept);
}

export function noteItemOpened(db: LearnerDb, itemId: string, day: string, forgetBefore: string): Promise<void> {
  return db.database.transaction(async (sql) => {
    await sql.run("DELETE FROM opened_items WHERE opened_on < ?", [forgetBefore]);
    await sql.run("REPLACE INTO opened_items VALUES (?, ?)", [itemId, day]);
  });
}

export async function readItemsOpenedSince(db: LearnerDb, day: string): Promise<string[]> {
  const rows = await db.database.all<{ id: string }>("SELECT item_id AS id FROM opened_items WHERE opened_on >= ?", [
    day,
  ]);
  return rows.map((row) => row.id);
}
