import type { ContentItem } from "@/domain/wire/content";
import { edit } from "./edit";
import type { LearnerDb } from "./learner-db";
import { readRow } from "./synced-rows";

export async function markRead(db: LearnerDb, item: Pick<ContentItem, "id" | "kind">): Promise<void> {
  await edit(db, async (sql) => {
    if ((await readRow(sql, "ReadMark", item.id)) !== undefined) return [];
    const row = { itemId: item.id, itemKind: item.kind, userId: db.userId, readAt: db.now().toISOString() };
    return [{ table: "ReadMark", rowId: item.id, op: "upsert", row }];
  });
}

export async function markNoticeSeen(db: LearnerDb, noticeId: string): Promise<void> {
  const row = { noticeId, seenAt: db.now().toISOString() };
  await edit(db, () => [{ table: "NoticeSeen", rowId: noticeId, op: "upsert", row }]);
}

/** Those of these items or notices that are marked. */
export async function readMarked(db: LearnerDb, table: "ReadMark" | "NoticeSeen", ids: string[]): Promise<string[]> {
  const rows = await db.database.all<{ id: string }>(
    `SELECT row_id AS id FROM synced_rows
     WHERE table_name = ? AND row_id IN (SELECT value FROM json_each(?)) AND json IS NOT NULL`,
    [table, JSON.stringify(ids)],
  );
  return rows.map((row) => row.id);
}
