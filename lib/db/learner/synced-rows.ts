import { localDay } from "@/domain/calendar";
import { supersedes, type RowVersion } from "@/domain/row-version";
import type { RowEdit, SyncOp, SyncTable } from "@/domain/wire/sync";
import { allParsed, type Reader, type Sql } from "../database";

type RowOf<Table extends SyncTable> = Extract<RowEdit, { table: Table; op: "upsert" }>["row"];
type RowAddress = Pick<RowEdit, "table" | "rowId">;
export type StoredVersions = Map<string, RowVersion & { reviewedWordId: string | null }>;

export const addressOf = ({ table, rowId }: RowAddress): string => `${table}/${rowId}`;

export async function readRow<Table extends SyncTable>(
  sql: Reader,
  table: Table,
  rowId: string,
): Promise<RowOf<Table> | undefined> {
  const [row] = await allParsed<RowOf<Table>>(
    sql,
    "SELECT json FROM synced_rows WHERE table_name = ? AND row_id = ? AND json IS NOT NULL",
    [table, rowId],
  );
  return row;
}

export async function readVersions(sql: Reader, rows: readonly RowAddress[]): Promise<StoredVersions> {
  const versions = await sql.all<RowAddress & RowVersion & { reviewedWordId: string | null }>(
    `SELECT table_name AS "table", row_id AS rowId, op_id AS id, updated_at AS createdAt,
            iif(synced_rows.json IS NULL, 'delete', 'upsert') AS op, reviewed_word_id AS reviewedWordId
     FROM json_each(?) CROSS JOIN synced_rows ON table_name = value ->> 0 AND row_id = value ->> 1`,
    [JSON.stringify(rows.map((row) => [row.table, row.rowId]))],
  );
  return new Map(versions.map((version) => [addressOf(version), version]));
}

/** Stores each op that supersedes its row, and returns the ids of the words whose cards that changes. */
export async function mergeOps(sql: Sql, ops: readonly SyncOp[], versions: StoredVersions): Promise<string[]> {
  const touchedWords = new Set<string>();
  const rows = [];
  for (const op of ops) {
    const stored = versions.get(addressOf(op));
    if (!supersedes(op.table, op, stored)) continue;
    const reviewedWordId = op.op === "upsert" && op.table === "ReviewLog" ? op.row.savedWordId : null;
    versions.set(addressOf(op), { ...op, reviewedWordId });
    rows.push([op.table, op.rowId, op.id, op.createdAt, storedRow(op), reviewedWordId]);
    for (const wordId of [op.table === "SavedWord" ? op.rowId : null, reviewedWordId, stored?.reviewedWordId]) {
      if (typeof wordId === "string") touchedWords.add(wordId);
    }
  }
  await sql.run(
    `INSERT INTO synced_rows
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?) WHERE true
     ON CONFLICT (table_name, row_id) DO UPDATE SET op_id = excluded.op_id, updated_at = excluded.updated_at,
       json = excluded.json, reviewed_word_id = excluded.reviewed_word_id`,
    [JSON.stringify(rows)],
  );
  return [...touchedWords];
}

function storedRow(op: SyncOp): object | null {
  if (op.op === "delete") return null;
  if (op.table !== "ReviewLog") return op.row;
  return { ...op.row, localDay: op.row.localDay ?? localDay(new Date(op.row.reviewedAt)) };
}
