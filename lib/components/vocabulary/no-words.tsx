import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { explain } from "@/lib/explain";
import { useSyncStatus } from "@/lib/stores/sync-status";
import { Button } from "../ui/button";
import { Message } from "../ui/message";
import { EnglishText } from "../ui/text";

export function NoMatch({ onShowAll }: { onShowAll: () => void }) {
  const { t } = useTranslation();
  return (
    <Message icon="search" text={t("vocabulary.noMatch")}>
      <Button kind="tinted" label={t("vocabulary.showAll")} onPress={onShowAll} />
    </Message>
  );
}

/** An empty list on a new phone must not look as if the learner's words were lost. */
export function NoWords() {
  const { t } = useTranslation();
  const { restoreProgress, hasSynced, failure } = useSyncStatus();
  if (restoreProgress !== undefined) return <Message icon="sync" text={t("vocabulary.restoring")} />;
  return (
    <Message icon="vocabulary" text={t("vocabulary.empty")}>
      <Button label={t("shell.goToToday")} onPress={() => router.navigate("/")} />
      {!hasSynced && failure !== undefined && (
        <EnglishText variant="detail" color="quietText" style={styles.centred}>
          {t("vocabulary.notSynced", { reason: explain(failure) })}
        </EnglishText>
      )}
    </Message>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: "center" },
});
