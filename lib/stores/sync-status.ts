import { create } from "zustand";

interface SyncStatus {
  syncing: boolean;
  /** Whether a sync has finished since the learner's database was opened. */
  hasSynced: boolean;
  /** From 0 to 1, while a long history downloads. */
  restoreProgress: number | undefined;
  failure: unknown;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  syncing: false,
  hasSynced: false,
  restoreProgress: undefined,
  failure: undefined,
}));
