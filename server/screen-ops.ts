import { z } from "zod";
import { MAX_ID_LENGTH } from "@/domain/wire/learner";
import { ROW_KEYS, syncOpSchema, type SyncOp, type SyncReply } from "@/domain/wire/sync";
import { describeIssue } from "./errors";

type Rejection = SyncReply["rejected"][number];
type Fault = Omit<Rejection, "id">;

const compiledOpSchema = z.compile(syncOpSchema);

function faultIn(op: SyncOp, userId: string): Fault | undefined {
  const key = ROW_KEYS[op.table];
  const row: Record<string, unknown> = op.op === "upsert" ? op.row : { [key]: op.rowId };
  if ("userId" in row && row.userId !== userId) {
    return { code: "wrong_learner", message: "The row belongs to another learner." };
  }
  if (row[key] !== op.rowId) return { code: "wrong_row_id", message: `rowId must equal the row's ${key}.` };
  return undefined;
}

function idOf(input: unknown): string | null {
  const id = (input as { id?: unknown } | null)?.id;
  return typeof id === "string" && id.length <= MAX_ID_LENGTH ? id : null;
}

/** Judges each op by itself, so that a bad one cannot block a device's queue. */
export function screenOps(inputs: readonly unknown[], userId: string): { valid: SyncOp[]; rejected: Rejection[] } {
  const valid: SyncOp[] = [];
  const rejected: Rejection[] = [];
  for (const input of inputs) {
    const { data: op, error } = compiledOpSchema.safeParse(input);
    const fault = error === undefined ? faultIn(op, userId) : { code: "malformed_op", message: describeIssue(error) };
    if (fault === undefined) valid.push(op!);
    else rejected.push({ id: idOf(input), ...fault });
  }
  return { valid, rejected };
}
