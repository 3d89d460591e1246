import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useDueSummary } from "@/lib/hooks/use-due-summary";
import { momentText } from "@/lib/review/time-text";
import { useSyncStatus } from "@/lib/stores/sync-status";
import { Button } from "../ui/button";
import { Loading, Message } from "../ui/message";
import { EnglishText } from "../ui/text";

interface DueOverviewProps {
  /** Starts as soon as a card is due, with no tap. */
  startAtOnce?: boolean;
  problem?: string;
  onStart: () => void;
}

/** The Review tab between sessions. */
export function DueOverview({ startAtOnce = false, problem, onStart }: DueOverviewProps) {
  const { t } = useTranslation();
  const summary = useDueSummary();
  const restoring = useSyncStatus((status) => status.restoreProgress !== undefined);
  const starting = useIsFocused() && startAtOnce && !restoring && summary !== undefined && summary.dueCount > 0;

  useEffect(() => {
    if (starting) onStart();
  }, [starting, onStart]);

  if (restoring || (summary?.partlyDownloaded === 1 && summary.dueCount === 0))
    return <Message icon="sync" text={t("review.restoring")} />;
  if (summary === undefined || starting) return <Loading />;
  if (summary.dueCount > 0) {
    return (
      <ScrollView contentContainerStyle={styles.centred}>
        <EnglishText variant="title" role="heading" style={styles.text}>
          {t("review.cardsDue", { count: summary.dueCount })}
        </EnglishText>
        {problem !== undefined && (
          <EnglishText role="alert" color="danger" style={styles.text}>
            {problem}
          </EnglishText>
        )}
        <Button icon="start" label={t(problem === undefined ? "review.start" : "common.retry")} onPress={onStart} />
      </ScrollView>
    );
  }
  if (summary.nextDueAt !== null) {
    return <Message icon="done" text={t("review.nothingDue", { time: momentText(summary.nextDueAt) })} />;
  }
  return (
    <Message icon="review" text={t("review.noWords")}>
      <Button label={t("review.findWords")} onPress={() => router.navigate("/")} />
    </Message>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 20, padding: 32 },
  text: { textAlign: "center" },
});
