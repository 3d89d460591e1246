import { ApiError } from "@/lib/api/api";
import type { Session } from "@/lib/api/session";
import type { LearnerDb } from "@/lib/db/learner/learner-db";
import { applySyncReply, readNextBatch } from "@/lib/db/learner/sync-queue";
import { gatherPages } from "./gather-pages";

export interface ExchangedPage {
  changedData: boolean;
  /** The share downloaded, while more pages are to come. */
  progress: number | undefined;
}

/** Sends the whole queue and downloads all that is new. Stopping at any point loses nothing. */
export async function exchangeChanges(
  db: LearnerDb,
  session: Pick<Session, "call">,
  onPage?: (page: ExchangedPage) => void,
): Promise<void> {
  let batch = await readNextBatch(db);
  for (;;) {
    const { ops, cursor } = batch;
    const reply = await gatherPages(
      await session.call((api, token) => api.sync(token, ops, cursor)),
      (following) => session.call((api, token) => api.sync(token, [], following)),
      (progress) => onPage?.({ changedData: false, progress }),
    );
    const changedData = await applySyncReply(db, reply);
    onPage?.({ changedData, progress: reply.hasMore ? (reply.progress ?? 0) : undefined });

    batch = await readNextBatch(db);
    if (batch.ops.length === 0 && !reply.hasMore) return;
    if (batch.cursor === cursor && batch.ops[0]?.id === ops[0]?.id) {
      throw new ApiError("badReply", "The sync made no progress");
    }
  }
}
