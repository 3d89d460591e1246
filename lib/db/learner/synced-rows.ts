import { supersedes, type RowVersion } from "@/domain/row-version";
import type { RowEdit, SyncOp, SyncTable } from "@/domain/wire/sync";
import { allParsed, type Reader } from "../database";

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
  if (rows.length === 0) return new Map();
  const versions = await sql.all<RowAddress & RowVersion & { reviewedWordId: string | null }>(
    `SELECT table_name AS "table", row_id AS rowId, op_id AS id, updated_at AS createdAt,
            iif(synced_rows.json IS NULL, 'delete', 'upsert') AS op, reviewed_word_id AS reviewedWordId
     FROM json_each(?) CROSS JOIN synced_rows ON table_name = value ->> 0 AND row_id = value ->> 1`,
    [JSON.stringify(rows.map((row) => [row.table, row.rowId]))],
  );
  return new Map(versions.map((version) => [addressOf(version), version]));
}

export const reviewedWordOf = (op: SyncOp): string | null =>
  op.op === "upsert" && op.table === "ReviewLog" ? op.row.savedWordId : null;

/** The ops that supersede their rows, and the ids of the words whose cards they change. It updates `versions`. */
export function mergeOps(ops: readonly SyncOp[], versions: StoredVersions): { rows: SyncOp[]; wordIds: string[] } {
  const touchedWords = new Set<string>();
  const rows = [];
  for (const op of ops) {
    const stored = versions.get(addressOf(op));
    if (!supersedes(op.table, op, stored)) continue;
    const reviewedWordId = reviewedWordOf(op);
    versions.set(addressOf(op), { ...op, reviewedWordId });
    rows.push(op);
    for (const wordId of [op.table === "SavedWord" ? op.rowId : null, reviewedWordId, stored?.reviewedWordId]) {
      if (typeof wordId === "string") touchedWords.add(wordId);
    }
  }
  return { rows, wordIds: [...touchedWords] };
}
