/**
 * The end of a learner's history. Every write leaves a random mark, so a history that was restored from a backup
 * and then grew to the same length is still told apart from the one that was lost.
 */
export interface HistoryHead {
  sequence: number;
  mark: number;
}

/** How far a device has downloaded, and the history in which its own ops were acknowledged. */
export interface SyncCursor {
  position: number;
  head: HistoryHead;
}

/** Empty, or "0", is the beginning. */
export const SYNC_CURSOR_PATTERN = /^(0?|\d{1,15}\.\d{1,15}\.\d{1,9})$/;
export const MARK_LIMIT = 1e9;

export function parseCursor(text = ""): SyncCursor {
  const [position = 0, sequence = 0, mark = 0] = text.split(".").map(Number);
  return { position, head: { sequence, mark } };
}

export function formatCursor({ position, head }: SyncCursor): string {
  return `${position}.${head.sequence}.${head.mark}`;
}
