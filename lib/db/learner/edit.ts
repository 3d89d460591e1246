import { nextUpdatedAt } from "@/domain/row-version";
import type { Card } from "@/domain/wire/learner";
import type { RowEdit, SyncOp } from "@/domain/wire/sync";
import type { Reader } from "../database";
import type { LearnerDb } from "./learner-db";
import { rebuildCards, type RebuiltCard } from "./rebuild-cards";
import { storeChanges } from "./store-changes";
import { addressOf, mergeOps, readVersions } from "./synced-rows";

/**
 * The one way to change a learner's data on this device. The rows that `plan` returns, the cards that follow
 * from them and their sync ops are one transaction. Returns those cards, by word id.
 */
export async function edit(
  db: LearnerDb,
  plan: (sql: Reader) => RowEdit[] | Promise<RowEdit[]>,
): Promise<Map<string, Card>> {
  let edits: RowEdit[] = [];
  const cards = await db.database.exclusively(async (sql) => {
    edits = await plan(sql);
    if (edits.length === 0) return [];
    const versions = await readVersions(sql, edits);
    // A log is written once, so answering a card twice stores one review.
    const ops = edits
      .filter((change) => change.table !== "ReviewLog" || change.op === "delete" || !versions.has(addressOf(change)))
      .map((change) => opOf(db, change, versions.get(addressOf(change))?.createdAt));
    const { rows, wordIds } = mergeOps(ops, versions);
    const rebuilt = await rebuildCards(sql, wordIds, rows);

    // Each is newer than its stored row, so there is no version to compare with.
    const cardOps = rebuilt.map((each) => opOf(db, cardEdit(each), each.updatedAt));
    await storeChanges(sql, { rows: [...rows, ...cardOps], cards: rebuilt, queued: [...ops, ...cardOps] });
    return rebuilt;
  });
  db.onEdit(edits.map(({ table }) => table));
  return new Map(cards.flatMap(({ wordId, saved }) => (saved === undefined ? [] : [[wordId, saved.card]])));
}

function cardEdit({ wordId: rowId, saved }: RebuiltCard): RowEdit {
  return saved === undefined
    ? { table: "Card", rowId, op: "delete" }
    : { table: "Card", rowId, op: "upsert", row: saved.card };
}

function opOf(db: LearnerDb, change: RowEdit, lastUpdatedAt: string | undefined): SyncOp {
  const createdAt = nextUpdatedAt(lastUpdatedAt, db.now());
  const row = change.op === "upsert" ? { ...change.row, updatedAt: createdAt } : undefined;
  return { ...change, row, id: db.newId(), createdAt } as SyncOp;
}
