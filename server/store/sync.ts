import { randomInt } from "node:crypto";
import { supersedes } from "@/domain/row-version";
import type { SyncOp, SyncReply } from "@/domain/wire/sync";
import { bytesOf, keyOf, MARK_BYTES, type History, type StoredVersion } from "./history";
import { opsAt, opsBetween, rowOf } from "./learner-rows";
import type { Learner } from "./sessions";
import { formatCursor, MARK_LIMIT, type HistoryHead, type SyncCursor } from "./sync-cursor";
import type { Connection, Queries } from "./tables";

type Download = Omit<SyncReply, "accepted" | "rejected">;

/** The ops would take the learner past the limit, and none was stored. */
export class StorageFull extends Error {}

interface Upload {
  /** Where the history ended before these ops. */
  startedAt: number;
  head: HistoryHead;
  /** For each row that the ops named, the version that is now stored. */
  winners: SyncOp[];
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

function bestForEachRow(ops: readonly SyncOp[]): SyncOp[] {
  const best = new Map<string, SyncOp>();
  for (const op of ops) if (supersedes(op.table, op, best.get(keyOf(op)))) best.set(keyOf(op), op);
  return [...best.values()];
}

/** Each learner's rows, one version of each, in the order in which they were last written. */
export class SyncStore {
  private readonly db: Queries;
  private readonly history: History;

  constructor(
    connection: Connection,
    private readonly learnerBytes: number,
  ) {
    this.db = connection.db;
    this.history = connection.history();
  }

  /** Stores ops and gives what follows the cursor. Gives nothing if the account has been erased meanwhile. */
  async exchange(learner: Learner, ops: readonly SyncOp[], cursor: SyncCursor): Promise<Download | undefined> {
    const restarted = !(await this.isInHistory(learner, cursor));
    const position = restarted ? 0 : cursor.position;
    const upload = await this.upload(learner, ops);
    if (upload === undefined) return undefined;

    const { head, startedAt, winners } = upload;
    const isUpToDate = position === startedAt;
    const page = isUpToDate
      ? { ops: [], end: head.sequence }
      : await opsBetween(this.db, learner.key, position, head.sequence);
    return {
      // The winner over a losing op may lie behind the cursor, so it is sent whatever the cursor says.
      changes: isUpToDate ? winners : bestForEachRow([...page.ops, ...winners]),
      cursor: formatCursor({ position: page.end, head }),
      hasMore: page.end < head.sequence,
      progress: head.sequence === 0 ? 1 : page.end / head.sequence,
      ...(restarted && { restarted }),
    };
  }

  /** Gives nothing if the account has been erased meanwhile. */
  async upload(learner: Learner, ops: readonly SyncOp[]): Promise<Upload | undefined> {
    if (ops.length === 0) return { startedAt: learner.sequence, head: learner, winners: [] };
    const upload = await this.mergeAt(learner.key, learner.sequence, bestForEachRow(ops));
    if (upload !== undefined) return upload;
    const head = await this.db
      .selectFrom("learners")
      .select(["sequence", "mark"])
      .where("key", "=", learner.key)
      .executeTakeFirst();
    if (head?.sequence === learner.sequence) throw new StorageFull();
    // Another device wrote first, so the ops are judged again against what it left.
    return head && this.upload({ ...learner, ...head }, ops);
  }

  /** Gives nothing, and stores nothing, unless the ops fit and the history still ends at `startedAt`. */
  private async mergeAt(learner: number, startedAt: number, candidates: SyncOp[]): Promise<Upload | undefined> {
    const versions = await this.history.versionsOf(learner, candidates);
    const stored = new Map(versions.map((version) => [keyOf(version), version]));
    const won: SyncOp[] = [];
    const beaten: StoredVersion[] = [];
    const unbeaten: number[] = [];
    for (const op of candidates) {
      const rival = stored.get(keyOf(op));
      if (supersedes(op.table, op, rival)) {
        won.push(op);
        if (rival !== undefined) beaten.push(rival);
      } else unbeaten.push(rival!.sequence);
    }
    const winners = [...(await opsAt(this.db, learner, unbeaten)), ...won];
    const head = { sequence: startedAt + candidates.length, mark: randomInt(1, MARK_LIMIT) };
    const rows = won.map((op, index) => rowOf(op, learner, startedAt + index + 1));
    const addedBytes = MARK_BYTES + sum(rows.map(bytesOf)) - sum(beaten.map(({ bytes }) => bytes));
    const written = await this.history.write({
      learner,
      start: startedAt,
      head,
      rows,
      replaced: beaten.map(({ sequence }) => sequence),
      addedBytes,
      fitsAfterBytes: addedBytes > 0 ? this.learnerBytes - addedBytes : Number.MAX_SAFE_INTEGER,
    });
    return written ? { startedAt, head, winners } : undefined;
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
}
