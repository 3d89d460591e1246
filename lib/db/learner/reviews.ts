import { localDay } from "@/domain/calendar";
import type { Card, ReviewLog } from "@/domain/wire/learner";
import { edit } from "./edit";
import type { LearnerDb } from "./learner-db";
import { readVersions } from "./synced-rows";

/** The id is made when the card is shown, so that answering it twice stores one log. */
export type Answer = Pick<ReviewLog, "id" | "savedWordId" | "grade" | "promptType">;

/** Returns the card as it now stands, unless the answer was stored before or the word is no longer saved. */
export async function recordAnswer(db: LearnerDb, answer: Answer): Promise<Card | undefined> {
  const address = { table: "ReviewLog", rowId: answer.id } as const;
  const cards = await edit(db, async (sql) => {
    if ((await readVersions(sql, [address])).size > 0) return [];
    const now = db.now();
    return [{ ...address, op: "upsert", row: { ...answer, reviewedAt: now.toISOString(), localDay: localDay(now) } }];
  });
  return cards.get(answer.savedWordId);
}

export async function undoAnswer(db: LearnerDb, answer: Answer): Promise<Card | undefined> {
  const cards = await edit(db, () => [{ table: "ReviewLog", rowId: answer.id, op: "delete" }]);
  return cards.get(answer.savedWordId);
}
