import type { Settings } from "@/domain/wire/learner";
import type { Reader } from "../database";
import { edit } from "./edit";
import type { LearnerDb } from "./learner-db";
import { readRow } from "./synced-rows";

export type Preferences = Pick<Settings, "nikudOn" | "audioRate" | "dailyLimit">;

/** Never stored until the learner changes one, so that a new phone cannot overwrite their choices. */
export const DEFAULT_PREFERENCES: Preferences = { nikudOn: true, audioRate: 1, dailyLimit: 50 };

export async function readPreferences(db: LearnerDb, sql: Reader = db.database): Promise<Preferences> {
  const { nikudOn, audioRate, dailyLimit } = (await readRow(sql, "Settings", db.userId)) ?? DEFAULT_PREFERENCES;
  return { nikudOn, audioRate, dailyLimit };
}

export async function storePreferences(db: LearnerDb, changes: Partial<Preferences>): Promise<void> {
  await edit(db, async (sql) => {
    const row = { ...(await readPreferences(db, sql)), ...changes, userId: db.userId };
    return [{ table: "Settings", rowId: db.userId, op: "upsert", row }];
  });
}
