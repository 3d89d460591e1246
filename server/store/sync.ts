import { randomInt } from "node:crypto";
import { supersedes } from "@/domain/row-version";
import type { SyncOp, SyncReply } from "@/domain/wire/sync";
import { createOpWriter, keyOf, opsAt, opsBetween, storedVersions, type NumberedOp } from "./learner-rows";
import type { Learner } from "./sessions";
import { formatCursor, MARK_LIMIT, type HistoryHead, type SyncCursor } from "./sync-cursor";
import type { Connection, Queries } from "./tables";

export type Download = Omit<SyncReply, "accepted" | "rejected">;

interface Upload {
  /** Where the history ended before these ops. */
  startedAt: number;
  head: HistoryHead;
  /** For each row that the ops named, the version that is now stored. */
  winners: SyncOp[];
}

function bestForEachRow(ops: readonly SyncOp[]): SyncOp[] {
  const best = new Map<string, SyncOp>();
  for (const op of ops) if (supersedes(op.table, op, best.get(keyOf(op)))) best.set(keyOf(op), op);
  return [...best.values()];
}

/** Each learner's rows, one version of each, in the order in which they were last written. */
export class SyncStore {
  private readonly writeOps = createOpWriter();

  constructor(
    private readonly db: Queries,
    private readonly engine: Connection["engine"],
  ) {}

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

  /** Numbers are taken under the learner's lock, so they are committed in order and no cursor can skip one. */
  async upload(learner: Learner, ops: readonly SyncOp[]): Promise<Upload | undefined> {
    if (ops.length === 0) return { startedAt: learner.sequence, head: learner, winners: [] };
    const candidates = bestForEachRow(ops);
    return this.db.transaction().execute(async (tx) => {
      const head = await this.extendHistory(tx, learner.key, candidates.length);
      if (head === undefined) return undefined;

      const startedAt = head.sequence - candidates.length;
      const stored = await storedVersions({ db: tx, engine: this.engine }, learner.key, candidates);
      const won: NumberedOp[] = [];
      const unbeaten: number[] = [];
      for (const op of candidates) {
        const rival = stored.get(keyOf(op));
        if (supersedes(op.table, op, rival)) won.push({ op, sequence: startedAt + won.length + 1 });
        else unbeaten.push(rival!.sequence);
      }
      await this.writeOps(tx, learner.key, won);
      return { startedAt, head, winners: [...(await opsAt(tx, learner.key, unbeaten)), ...won.map(({ op }) => op)] };
    });
  }

  /** Locks the learner, takes the next numbers, and leaves a mark. */
  private async extendHistory(tx: Queries, key: number, count: number): Promise<HistoryHead | undefined> {
    const advance = tx
      .updateTable("learners")
      .set((value) => ({ sequence: value("sequence", "+", count), mark: randomInt(1, MARK_LIMIT) }))
      .where("key", "=", key)
      .returning(["key as learner", "sequence", "mark"]);
    if (this.engine === "postgres") {
      // One statement, because each trip to the database counts.
      return tx
        .with("head", () => advance)
        .insertInto("history_marks")
        .columns(["learner", "sequence", "mark"])
        .expression((from) => from.selectFrom("head").selectAll())
        .returningAll()
        .executeTakeFirst();
    }
    const head = await advance.executeTakeFirst();
    if (head !== undefined) await tx.insertInto("history_marks").values(head).execute();
    return head;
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
