import type { RowVersion } from "@/domain/row-version";
import type { SyncOp } from "@/domain/wire/sync";
import type { HistoryHead } from "./sync-cursor";

export type RowName = Pick<SyncOp, "table" | "rowId">;
export type StoredVersion = RowName & RowVersion & { sequence: number; bytes: number };

export interface LearnerRow {
  learner: number;
  sequence: number;
  table_name: SyncOp["table"];
  row_id: string;
  op_id: string;
  op: SyncOp["op"];
  created_at: string;
  /** JSON; null in a tombstone. */
  body: string | null;
}

export interface HistoryWrite {
  learner: number;
  /** Where the history ended when the rows were judged. */
  start: number;
  head: HistoryHead;
  rows: LearnerRow[];
  /** The sequence of each stored row that one of `rows` replaces. */
  replaced: number[];
  addedBytes: number;
  /** The most that the learner may already have stored. */
  fitsAfterBytes: number;
}

/** The two steps of an upload, which each engine takes in the way that is quickest on it. */
export interface History {
  /** The stored version of each named row that has one, and perhaps of other rows. */
  versionsOf(learner: number, names: readonly RowName[]): Promise<StoredVersion[]>;
  /**
   * All or nothing. False, with nothing stored, when the rows do not fit or the history no longer ends at `start`.
   * So writers in any process commit in order, and no cursor skips a row.
   */
  write(write: HistoryWrite): Promise<boolean>;
}

export const keyOf = ({ table, rowId }: RowName) => `${table} ${rowId}`;

/** Roughly what a row takes beside its ids and body, and what the mark of a write takes. */
const ROW_OVERHEAD_BYTES = 64;
export const MARK_BYTES = 16;

export function bytesOf({ row_id, op_id, body }: LearnerRow): number {
  return ROW_OVERHEAD_BYTES + Buffer.byteLength(row_id) + Buffer.byteLength(op_id) + Buffer.byteLength(body ?? "");
}

/** A `StoredVersion`, selected from learner_rows. Its bytes are counted as by `bytesOf`. */
export const VERSION_COLUMNS = `
  table_name as "table", row_id as "rowId", op_id as id, op, created_at as "createdAt", sequence,
  ${ROW_OVERHEAD_BYTES} + octet_length(row_id) + octet_length(op_id) + coalesce(octet_length(body), 0) as bytes`;
