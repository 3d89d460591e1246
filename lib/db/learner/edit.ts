import { nextUpdatedAt } from "@/domain/row-version";
import type { Card } from "@/domain/wire/learner";
import type { RowEdit, SyncOp } from "@/domain/wire/sync";
import type { Reader, Sql } from "../database";
import type { LearnerDb } from "./learner-db";
import { rebuildCards } from "./rebuild-cards";
import { addressOf, mergeOps, readVersions } from "./synced-rows";

/**
 * The one way to change a learner's data on this device. The rows that `plan` returns, the cards that follow
 * from them and their sync ops are one transaction. Returns those cards, by word id.
 */
export async function edit(
  db: LearnerDb,
  plan: (sql: Reader) => RowEdit[] | Promise<RowEdit[]>,
): Promise<Map<string, Card>> {
  const cards = await db.database.transaction(async (sql) => {
    const wordIds = await storeAndQueue(db, sql, await plan(sql));
    const rebuilt = await rebuildCards(sql, wordIds);
    await storeAndQueue(
      db,
      sql,
      wordIds.map((id) => cardEdit(id, rebuilt.get(id))),
    );
    return rebuilt;
  });
  db.onEdit();
  return cards;
}

function cardEdit(rowId: string, card: Card | undefined): RowEdit {
  return card === undefined
    ? { table: "Card", rowId, op: "delete" }
    : { table: "Card", rowId, op: "upsert", row: card };
}

async function storeAndQueue(db: LearnerDb, sql: Sql, edits: RowEdit[]): Promise<string[]> {
  if (edits.length === 0) return [];
  const versions = await readVersions(sql, edits);
  const ops = edits.map((change) => {
    const createdAt = nextUpdatedAt(versions.get(addressOf(change))?.createdAt, db.now());
    const row = change.op === "upsert" ? { ...change.row, updatedAt: createdAt } : undefined;
    return { ...change, row, id: db.newId(), createdAt } as SyncOp;
  });
  await sql.run("INSERT INTO sync_ops (id, json) SELECT value ->> 'id', value FROM json_each(?)", [
    JSON.stringify(ops),
  ]);
  return mergeOps(sql, ops, versions);
}
