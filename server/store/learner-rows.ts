import type { SyncOp } from "@/domain/wire/sync";
import { withinBudget } from "./batches";
import type { LearnerRow } from "./history";
import type { Queries } from "./tables";

const PAGE_ROWS = 1000;
const PAGE_CHARACTERS = 1024 * 1024;

function opOf(row: LearnerRow): SyncOp {
  const op = { id: row.op_id, table: row.table_name, rowId: row.row_id, op: row.op, createdAt: row.created_at };
  return (row.body === null ? op : { ...op, row: JSON.parse(row.body) as unknown }) as SyncOp;
}

export function rowOf(op: SyncOp, learner: number, sequence: number): LearnerRow {
  return {
    learner,
    sequence,
    table_name: op.table,
    row_id: op.rowId,
    op_id: op.id,
    op: op.op,
    created_at: op.createdAt,
    body: op.op === "upsert" ? JSON.stringify(op.row) : null,
  };
}

const rowsOf = (db: Queries, learner: number) => db.selectFrom("learner_rows").where("learner", "=", learner);

export async function opsAt(db: Queries, learner: number, sequences: number[]): Promise<SyncOp[]> {
  if (sequences.length === 0) return [];
  return (await rowsOf(db, learner).selectAll().where("sequence", "in", sequences).execute()).map(opOf);
}

/** One page of the ops after `start`, and where it ends. A row rewritten meanwhile moves past `last`, to a later page. */
export async function opsBetween(db: Queries, learner: number, start: number, last: number) {
  const found = await rowsOf(db, learner)
    .selectAll()
    .where("sequence", ">", start)
    .where("sequence", "<=", last)
    .orderBy("sequence")
    .limit(PAGE_ROWS + 1)
    .execute();
  const rows = withinBudget(found.slice(0, PAGE_ROWS), PAGE_CHARACTERS, ({ body }) => body?.length ?? 0);
  return { ops: rows.map(opOf), end: rows.length < found.length ? rows.at(-1)!.sequence : last };
}
