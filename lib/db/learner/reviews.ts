import { localDay } from "@/domain/calendar";
import { inReviewOrder } from "@/domain/replay";
import type { Card, ReviewLog } from "@/domain/wire/learner";
import { allParsed } from "../database";
import { edit } from "./edit";
import type { LearnerDb } from "./learner-db";

/** The id is made when the card is shown, so that answering it twice stores one log. */
export type Answer = Pick<ReviewLog, "id" | "savedWordId" | "grade" | "promptType">;

/** Returns the card as it now stands, unless the answer was stored before or the word is no longer saved. */
export async function recordAnswer(db: LearnerDb, answer: Answer): Promise<Card | undefined> {
  const now = db.now();
  const row = { ...answer, reviewedAt: now.toISOString(), localDay: localDay(now) };
  const cards = await edit(db, () => [{ table: "ReviewLog", rowId: answer.id, op: "upsert", row }]);
  return cards.get(answer.savedWordId);
}

export async function undoAnswer(db: LearnerDb, answer: Answer): Promise<Card | undefined> {
  const cards = await edit(db, () => [{ table: "ReviewLog", rowId: answer.id, op: "delete" }]);
  return cards.get(answer.savedWordId);
}

export interface WordHistory {
  card: Card;
  /** Newest first. */
  reviews: ReviewLog[];
}

/** Null when the word is not saved. */
export async function readWordHistory(db: LearnerDb, lexemeId: string): Promise<WordHistory | null> {
  const [history] = await allParsed<WordHistory>(
    db.database,
    `SELECT json_object('card', json(cards.json), 'reviews',
       (SELECT json_group_array(json(log.json)) FROM synced_rows log WHERE reviewed_word_id = saved_word_id)) AS json
     FROM cards WHERE lexeme_id = ?`,
    [lexemeId],
  );
  return history === undefined ? null : { ...history, reviews: history.reviews.sort(inReviewOrder).reverse() };
}
