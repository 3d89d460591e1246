import { randomInt } from "node:crypto";
import { supersedes, type RowVersion } from "@/domain/row-version";
import type { SyncOp, SyncReply } from "@/domain/wire/sync";
import { withinBudget } from "./batches";
import type { Learner } from "./sessions";
import { formatCursor, MARK_LIMIT, type HistoryHead, type SyncCursor } from "./sync-cursor";
import type { LearnerRow, Queries } from "./tables";

export const SYNC_PAGE_ROWS = 1000;
const SYNC_PAGE_CHARACTERS = 1024 * 1024;

export type Download = Omit<SyncReply, "accepted" | "rejected">;

interface Upload {
  /** Where the history ended before these ops. */
  startedAt: number;
  head: HistoryHead;
  /** For each row that the ops named, the version that is now stored. */
  winners: SyncOp[];
}

const rowKey = (table: string, rowId: string) => `${table} ${rowId}`;
const keyOf = (op: SyncOp) => rowKey(op.table, op.rowId);
const versionOf = (row: LearnerRow): RowVersion => ({ id: row.op_id, op: row.op, createdAt: row.created_at });

function opOf(row: LearnerRow): SyncOp {
  const op = { id: row.op_id, table: row.table_name, rowId: row.row_id, op: row.op, createdAt: row.created_at };
  return (row.body === null ? op : { ...op, row: JSON.parse(row.body) as unknown }) as SyncOp;
}

function rowOf(op: SyncOp, learner: number, sequence: number): LearnerRow {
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

function bestForEachRow(ops: readonly SyncOp[]): SyncOp[] {
  const best = new Map<string, SyncOp>();
  for (const op of ops) if (supersedes(op.table, op, best.get(keyOf(op)))) best.set(keyOf(op), op);
  return [...best.values()];
}

async function storedRows(tx: Queries, learner: number, ops: SyncOp[]): Promise<Map<string, LearnerRow>> {
  const rowIds = ops.map(({ rowId }) => rowId);
  const rows = await tx
    .selectFrom("learner_rows")
    .selectAll()
    .where("learner", "=", learner)
    .where("row_id", "in", rowIds)
    .execute();
  return new Map(rows.map((row) => [rowKey(row.table_name, row.row_id), row]));
}

async function writeRows(tx: Queries, rows: LearnerRow[]): Promise<void> {
  if (rows.length === 0) return;
  await tx
    .insertInto("learner_rows")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["learner", "row_id", "table_name"]).doUpdateSet((column) => ({
        sequence: column.ref("excluded.sequence"),
        op_id: column.ref("excluded.op_id"),
        op: column.ref("excluded.op"),
        created_at: column.ref("excluded.created_at"),
        body: column.ref("excluded.body"),
      })),
    )
    .execute();
}

/** Each learner's rows, one version of each, in the order in which they were last written. */
export class SyncStore {
  constructor(private readonly db: Queries) {}

  /** Stores ops and gives what follows the cursor. Gives nothing if the account has been erased meanwhile. */
  async exchange(learner: Learner, ops: readonly SyncOp[], cursor: SyncCursor): Promise<Download | undefined> {
    const restarted = !(await this.isInHistory(learner, cursor));
    const position = restarted ? 0 : cursor.position;
    const upload = await this.upload(learner, ops);
    if (upload === undefined) return undefined;

    const { head, startedAt, winners } = upload;
    const page =
      position === startedAt ? { rows: [], end: head.sequence } : await this.rowsAfter(learner.key, position, head);
    // The winner over a losing op may lie behind the cursor, so it is sent whatever the cursor says.
    const changes = bestForEachRow([...page.rows.map(opOf), ...winners]);
    return {
      changes,
      cursor: formatCursor({ position: page.end, head }),
      hasMore: page.end < head.sequence,
      progress: head.sequence === 0 ? 1 : page.end / head.sequence,
      ...(restarted && { restarted }),
    };
  }

  /** Numbers are taken under the learner's lock, so they are committed in order and no cursor can skip one. */
  async upload(learner: Learner, ops: readonly SyncOp[]): Promise<Upload | undefined> {
    if (ops.length === 0) return { startedAt: learner.sequence, head: learner, winners: [] };
    const candidates = bestForEachRow(ops);
    return this.db.transaction().execute(async (tx) => {
      const head = await tx
        .updateTable("learners")
        .set((value) => ({ sequence: value("sequence", "+", candidates.length), mark: randomInt(1, MARK_LIMIT) }))
        .where("key", "=", learner.key)
        .returning(["sequence", "mark"])
        .executeTakeFirst();
      if (head === undefined) return undefined;

      const startedAt = head.sequence - candidates.length;
      const stored = await storedRows(tx, learner.key, candidates);
      const written: LearnerRow[] = [];
      const winners = candidates.map((op, index) => {
        const rival = stored.get(keyOf(op));
        if (rival !== undefined && !supersedes(op.table, op, versionOf(rival))) return opOf(rival);
        written.push(rowOf(op, learner.key, startedAt + index + 1));
        return op;
      });
      await writeRows(tx, written);
      await tx
        .insertInto("history_marks")
        .values({ learner: learner.key, ...head })
        .execute();
      return { startedAt, head, winners };
    });
  }

  private async isInHistory(learner: Learner, { position, head }: SyncCursor): Promise<boolean> {
    if (position > head.sequence) return false;
    if (head.sequence === 0) return true;
    if (head.sequence === learner.sequence) return head.mark === learner.mark;
    const known = await this.db
      .selectFrom("history_marks")
      .select("mark")
      .where("learner", "=", learner.key)
      .where("sequence", "=", head.sequence)
      .executeTakeFirst();
    return known?.mark === head.mark;
  }

  /** A row that is rewritten meanwhile moves past `head`, and so comes with a later call. */
  private async rowsAfter(learner: number, position: number, head: HistoryHead) {
    const found = await this.db
      .selectFrom("learner_rows")
      .selectAll()
      .where("learner", "=", learner)
      .where("sequence", ">", position)
      .where("sequence", "<=", head.sequence)
      .orderBy("sequence")
      .limit(SYNC_PAGE_ROWS + 1)
      .execute();
    const rows = withinBudget(found.slice(0, SYNC_PAGE_ROWS), SYNC_PAGE_CHARACTERS, ({ body }) => body?.length ?? 0);
    return { rows, end: rows.length < found.length ? rows.at(-1)!.sequence : head.sequence };
  }
}
