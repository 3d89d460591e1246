import { MAX_OPS_PER_CALL, type SyncOp, type SyncReply } from "@/domain/wire/sync";
import type { Sql } from "../database";
import { readMeta, writeMeta } from "../meta";
import type { LearnerDb } from "./learner-db";
import { rebuildDownloadedCards } from "./rebuild-cards";
import { storeChanges } from "./store-changes";
import { mergeOps, readVersions } from "./synced-rows";

/** Small enough to go up a poor connection within the time-out. */
const MAX_BATCH_CHARACTERS = 200_000;

export interface QueueStatus {
  waiting: number;
  setAside: number;
  lastSyncAt: string | undefined;
}

export async function readNextBatch(db: LearnerDb): Promise<{ ops: SyncOp[]; cursor: string | undefined }> {
  const rows = await db.database.all<{ json: string }>(
    "SELECT json FROM sync_ops WHERE rejection IS NULL ORDER BY position LIMIT ?",
    [MAX_OPS_PER_CALL],
  );
  const ops: SyncOp[] = [];
  let characters = 0;
  for (const { json } of rows) {
    if (characters > MAX_BATCH_CHARACTERS) break;
    characters += json.length;
    ops.push(JSON.parse(json) as SyncOp);
  }
  return { ops, cursor: await readMeta(db.database, "syncCursor") };
}

/** Acknowledgements, changes and cursor are one transaction. Returns whether the learner's data changed. */
export function applySyncReply(db: LearnerDb, reply: SyncReply): Promise<boolean> {
  return db.database.transaction(async (sql) => {
    await sql.run("DELETE FROM sync_ops WHERE id IN (SELECT value FROM json_each(?))", [
      JSON.stringify(reply.accepted),
    ]);
    for (const { id, message } of reply.rejected) {
      await sql.run("UPDATE sync_ops SET rejection = ? WHERE id = ?", [message, id]);
    }
    if (reply.restarted) await queueEveryRow(sql);
    // This phone's own ops come back as changes, and it has those already.
    const own = new Set(reply.accepted);
    const news = reply.changes.filter(({ id }) => !own.has(id));
    const { rows, wordIds } = mergeOps(news, await readVersions(sql, news));
    if (rows.length > 0) await storeChanges(sql, { rows });
    await rebuildDownloadedCards(sql, wordIds, reply.hasMore);
    await writeMeta(sql, "syncCursor", reply.cursor);
    await writeMeta(sql, "lastSyncAt", db.now().toISOString());
    return news.length > 0;
  });
}

/** The backend was restored from a backup, so this phone may hold the only copy of what came after it. */
function queueEveryRow(sql: Sql): Promise<void> {
  return sql.run(
    `INSERT OR IGNORE INTO sync_ops (id, json)
     SELECT op_id, json_object('id', op_id, 'table', table_name, 'rowId', row_id, 'createdAt', updated_at,
                               'op', iif(json IS NULL, 'delete', 'upsert'), 'row', json(json))
     FROM synced_rows`,
  );
}

export async function readQueueStatus(db: LearnerDb): Promise<QueueStatus> {
  const [counts = { waiting: 0, setAside: 0 }] = await db.database.all<Omit<QueueStatus, "lastSyncAt">>(
    "SELECT count(*) - count(rejection) AS waiting, count(rejection) AS setAside FROM sync_ops",
  );
  return { ...counts, lastSyncAt: await readMeta(db.database, "lastSyncAt") };
}
