import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { readQueueStatus } from "@/lib/db/learner/sync-queue";
import { explain } from "@/lib/explain";
import { useLearner } from "@/lib/hooks/use-learner";
import { useStored } from "@/lib/hooks/use-stored";
import { momentText } from "@/lib/review/time-text";
import { useSyncStatus } from "@/lib/stores/sync-status";
import { ActionRow } from "./action-row";

export function SyncRow() {
  const { t } = useTranslation();
  const { sync } = useLearner();
  const syncing = useSyncStatus((status) => status.syncing);
  const failure = useSyncStatus((status) => status.failure);
  const { data: queue, error, refetch } = useStored(["learner"], ["queueStatus"], ({ db }) => readQueueStatus(db));

  // A sync that only empties the queue announces no change.
  useEffect(() => {
    if (!syncing) void refetch();
  }, [syncing, refetch]);

  const lines = [];
  const problems = [];
  if (queue !== undefined) {
    const { waiting, setAside, lastSyncAt } = queue;
    lines.push(
      waiting === 0 ? t("settings.nothingWaiting") : t("settings.waiting", { count: waiting }),
      lastSyncAt === undefined ? t("settings.neverSynced") : t("settings.lastSynced", { time: momentText(lastSyncAt) }),
    );
    if (setAside > 0) problems.push(t("settings.setAside", { count: setAside }));
  }
  if (failure !== undefined) problems.push(t("settings.syncFailed", { reason: explain(failure) }));
  if (error !== null) problems.push(explain(error));

  return (
    <ActionRow
      icon="sync"
      label={t("settings.syncNow")}
      detail={lines.join("\n")}
      problem={problems.length > 0 ? problems.join("\n") : undefined}
      busy={syncing}
      onPress={() => sync.start()}
    />
  );
}
