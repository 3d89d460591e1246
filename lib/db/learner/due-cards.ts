import type { LearnerDb } from "./learner-db";

export interface DueSummary {
  dueCount: number;
  /** When the first card that is not yet due will be. */
  nextDueAt: string | null;
}

export async function readDueSummary(db: LearnerDb): Promise<DueSummary> {
  const [summary] = await db.database.all<DueSummary>(
    `SELECT
       (SELECT count(*) FROM cards WHERE due_at <= ?1) +
       (SELECT count(*) FROM cards WHERE state = 'new' AND due_at > ?1) AS dueCount,
       (SELECT due_at FROM cards WHERE due_at > ?1 AND state <> 'new' ORDER BY due_at LIMIT 1) AS nextDueAt`,
    [db.now().toISOString()],
  );
  return summary ?? { dueCount: 0, nextDueAt: null };
}
