import { useMutation } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useAudioWhileFocused } from "@/lib/audio/use-audio-while-focused";
import { explain } from "@/lib/explain";
import { useLearner } from "@/lib/hooks/use-learner";
import { ReviewSession } from "@/lib/review/review-session";
import { Loading } from "../ui/message";
import { DueOverview } from "./due-overview";
import { SessionView } from "./session-view";

/** Opening the tab starts a session. Leaving it keeps only a session that is under way. */
export function ReviewTab() {
  const { t } = useTranslation();
  const learner = useLearner();
  const {
    data: session,
    error,
    status,
    submittedAt,
    mutate,
    reset,
  } = useMutation({ mutationFn: () => ReviewSession.start(learner) });
  const start = useCallback(() => mutate(), [mutate]);
  useAudioWhileFocused();

  const latest = useRef(session);
  useEffect(() => void (latest.current = session), [session]);
  useFocusEffect(
    useCallback(
      () => () => {
        if (latest.current?.isUnderWay !== true) reset();
      },
      [reset],
    ),
  );

  if (status === "pending") return <Loading />;
  if (session !== undefined) return <SessionView key={submittedAt} session={session} onStartAnother={start} />;
  const problem = error === null ? undefined : t("review.notStarted", { reason: explain(error) });
  return <DueOverview startAtOnce={status === "idle"} problem={problem} onStart={start} />;
}
