import { sql } from "kysely";
import type { RowVersion } from "@/domain/row-version";
import type { SyncOp } from "@/domain/wire/sync";
import { withinBudget } from "./batches";
import type { Connection, LearnerRow, Queries } from "./tables";

const PAGE_ROWS = 1000;
const PAGE_CHARACTERS = 1024 * 1024;

type RowName = Pick<SyncOp, "table" | "rowId">;
export type StoredVersion = RowVersion & { sequence: number };

export const keyOf = ({ table, rowId }: RowName) => `${table} ${rowId}`;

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

/** By `keyOf`. */
export async function storedVersions({ db, engine }: Connection, learner: number, names: RowName[]) {
  // Left to itself, SQLite reads the learner's whole history instead.
  const byRow = sql<LearnerRow>`(select * from learner_rows ${sql.raw(engine === "sqlite" ? "indexed by learner_rows_row" : "")})`;
  const rows = await db
    .selectFrom(byRow.as("stored"))
    .where("learner", "=", learner)
    .select(["table_name", "row_id", "op_id as id", "op", "created_at as createdAt", "sequence"])
    .where(
      "row_id",
      "in",
      names.map(({ rowId }) => rowId),
    )
    .execute();
  return new Map<string, StoredVersion>(rows.map((row) => [keyOf({ table: row.table_name, rowId: row.row_id }), row]));
}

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
