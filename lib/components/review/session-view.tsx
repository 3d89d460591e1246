import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { recordProblem } from "@/lib/problem-log";
import type { ReviewSession } from "@/lib/review/review-session";
import { useSyncStatus } from "@/lib/stores/sync-status";
import { showToast } from "@/lib/toasts";
import { DueOverview } from "./due-overview";
import { SummaryDialog } from "./summary-dialog";
import { TurnView } from "./turn-view";

/** Another tab can unsave a card, and a sync can bring its review from another device. */
function useCatchingUp(session: ReviewSession): void {
  const { t } = useTranslation();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const catchUp = () =>
      void session.catchUp().then((skipped) => {
        if (skipped) showToast(t("review.skipped"));
      }, recordProblem);
    catchUp();
    return useSyncStatus.subscribe((status, before) => {
      if (before.syncing && !status.syncing) catchUp();
    });
  }, [session, focused, t]);
}

export function SessionView({ session, onStartAnother }: { session: ReviewSession; onStartAnother: () => void }) {
  const { t } = useTranslation();
  const state = useStore(session.store);
  const [summaryClosed, setSummaryClosed] = useState(false);
  useCatchingUp(session);

  if (state.turn !== undefined) return <TurnView session={session} state={state} turn={state.turn} />;
  const anyGraded = state.graded.length > 0;
  const count = session.notDownloaded;
  return (
    <>
      <DueOverview problem={count > 0 ? t("review.notDownloaded", { count }) : undefined} onStart={onStartAnother} />
      {anyGraded && !summaryClosed && (
        <SummaryDialog state={state} onUndo={() => void session.undo()} onClose={() => setSummaryClosed(true)} />
      )}
    </>
  );
}
