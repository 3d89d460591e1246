import type { Session } from "@/lib/api/session";
import { BackgroundJob } from "@/lib/background-job";
import type { LearnerDb } from "@/lib/db/learner/learner-db";
import { recordProblem } from "@/lib/problem-log";
import { useSyncStatus } from "@/lib/stores/sync-status";
import { exchangeChanges } from "./exchange";

export function createSyncJob(db: LearnerDb, session: Session, onDownloaded: () => void): BackgroundJob {
  async function sync() {
    let changed = false;
    useSyncStatus.setState({ syncing: true });
    try {
      await exchangeChanges(db, session, ({ changedData, progress }) => {
        changed ||= changedData;
        useSyncStatus.setState({ restoreProgress: progress });
      });
      useSyncStatus.setState({ failure: undefined, hasSynced: true });
    } finally {
      useSyncStatus.setState({ syncing: false, restoreProgress: undefined });
      if (changed) onDownloaded();
    }
  }

  return new BackgroundJob(sync, (failure) => {
    recordProblem(failure);
    useSyncStatus.setState({ failure });
  });
}
