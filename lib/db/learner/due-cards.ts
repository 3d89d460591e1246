import type { Card, SourceSentence } from "@/domain/wire/learner";
import { allParsed } from "../database";
import type { LearnerDb } from "./learner-db";

export interface DueSummary {
  dueCount: number;
  /** When the first card that is not yet due will be. */
  nextDueAt: string | null;
  /** Whether some words still wait for the rest of a download, and so have no card. */
  partlyDownloaded: 0 | 1;
}

export async function readDueSummary(db: LearnerDb): Promise<DueSummary> {
  const [summary] = await db.database.all<DueSummary>(
    `SELECT
       (SELECT count(*) FROM cards WHERE due_at <= ?1) +
       (SELECT count(*) FROM cards WHERE state = 'new' AND due_at > ?1) AS dueCount,
       (SELECT due_at FROM cards WHERE due_at > ?1 AND state <> 'new' ORDER BY due_at LIMIT 1) AS nextDueAt,
       EXISTS (SELECT 1 FROM cards_to_build) AS partlyDownloaded`,
    [db.now().toISOString()],
  );
  return summary ?? { dueCount: 0, nextDueAt: null, partlyDownloaded: 0 };
}

export interface DueCard {
  card: Card;
  lexemeId: string;
  source: SourceSentence | null;
}

/** A new card is due whatever its date. Each half is a range of an index, so the cards that are not due cost nothing. */
const DUE_CARDS = `
  SELECT saved_word_id, lexeme_id, due_at, json FROM cards WHERE due_at <= ?1
  UNION ALL
  SELECT saved_word_id, lexeme_id, due_at, json FROM cards WHERE state = 'new' AND due_at > ?1`;

/** The longest overdue first, and ties by id. */
export async function readDueCards(db: LearnerDb, limit: number, except: readonly string[] = []): Promise<DueCard[]> {
  const allowed = "lexeme_id NOT IN (SELECT value FROM json_each(?3))";
  return allParsed<DueCard>(
    db.database,
    `SELECT json_object('card', json(due.json), 'lexemeId', lexeme_id, 'source', word.json -> 'sourceSentence') AS json
     FROM (SELECT * FROM (${DUE_CARDS}) WHERE ${allowed} ORDER BY due_at, saved_word_id LIMIT ?2) due
     CROSS JOIN synced_rows word ON table_name = 'SavedWord' AND row_id = saved_word_id
     ORDER BY due_at, saved_word_id`,
    [db.now().toISOString(), limit, JSON.stringify(except)],
  );
}

export async function readDueLexemeIds(db: LearnerDb): Promise<string[]> {
  const [ids = []] = await allParsed<string[]>(
    db.database,
    `SELECT json_group_array(lexeme_id) AS json FROM (${DUE_CARDS})`,
    [db.now().toISOString()],
  );
  return ids;
}

/** By word id. A word that is no longer saved is left out. */
export async function readCards(db: LearnerDb, savedWordIds: readonly string[]): Promise<Map<string, Card>> {
  const [cards = []] = await allParsed<Card[]>(
    db.database,
    `SELECT '[' || coalesce(group_concat(json), '') || ']' AS json FROM cards
     WHERE saved_word_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(savedWordIds)],
  );
  return new Map(cards.map((card) => [card.savedWordId, card]));
}
