import { create } from "zustand";

/** Today's share is from 0 to 1. */
export type DownloadProgress = { stage: "items"; share: number } | { stage: "words" } | { stage: "done" };

interface ContentStatus {
  /** Whether the feed has been read to its end since the learner's database was opened. */
  feedRead: boolean;
  feedFailure: unknown;
  downloads: DownloadProgress | undefined;
  downloadFailure: unknown;
}

export const useContentStatus = create<ContentStatus>(() => ({
  feedRead: false,
  feedFailure: undefined,
  downloads: undefined,
  downloadFailure: undefined,
}));
