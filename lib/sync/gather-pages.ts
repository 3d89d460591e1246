import type { SyncReply } from "@/domain/wire/sync";

/** A commit rewrites much of each index however few rows it adds, so a long download commits this many at a time. */
export const ROWS_PER_COMMIT = 10_000;

/** Joins a reply with the pages that follow it. On a failure it gives what it has, and the caller's next call reports it. */
export async function gatherPages(
  first: SyncReply,
  download: (cursor: string) => Promise<SyncReply>,
  onProgress: (progress: number) => void,
): Promise<SyncReply> {
  let gathered = first;
  while (gathered.hasMore && gathered.changes.length < ROWS_PER_COMMIT) {
    onProgress(gathered.progress ?? 0);
    const next = await download(gathered.cursor).catch(() => undefined);
    if (next === undefined || next.restarted || next.changes.length === 0 || next.cursor === gathered.cursor) break;
    const { cursor, hasMore, progress } = next;
    gathered = { ...gathered, changes: [...gathered.changes, ...next.changes], cursor, hasMore, progress };
  }
  return gathered;
}
