import type { SyncOp } from "./wire/sync";

export type RowVersion = Pick<SyncOp, "id" | "op" | "createdAt">;

/** Whether an op replaces the stored version of its row. The server and every device decide alike. */
export function supersedes(table: SyncOp["table"], incoming: RowVersion, stored: RowVersion | undefined): boolean {
  if (stored === undefined) return true;
  // A deleted log stays deleted, whatever the clocks say.
  if (table === "ReviewLog" && incoming.op !== stored.op) return incoming.op === "delete";
  if (incoming.createdAt !== stored.createdAt) return incoming.createdAt > stored.createdAt;
  return incoming.id > stored.id;
}

/** Always later than the version being edited, so that a slow clock cannot lose the edit. */
export function nextUpdatedAt(previous: string | undefined, now: Date): string {
  const floor = previous === undefined ? 0 : Date.parse(previous) + 1;
  return new Date(Math.max(now.getTime(), floor)).toISOString();
}
