import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useDueSummary } from "@/lib/hooks/use-due-summary";
import type { ReviewSession } from "@/lib/review/review-session";
import { useColors } from "@/lib/theme";
import { IconButton } from "../ui/button";
import { Icon, type IconName } from "../ui/icon";
import { FrameText } from "./frame-text";

interface SessionProps {
  session: ReviewSession;
}

const CounterIcon = memo(function CounterIcon({ name, color }: { name: IconName; color: "primaryText" | "quietText" }) {
  return <Icon name={name} size={22} color={useColors()[color]} />;
});

/** Every due card, also those beyond this session's limit. */
function DueCounter() {
  const { t } = useTranslation();
  const count = useDueSummary()?.dueCount;
  if (count === undefined) return null;
  return (
    <View style={styles.counter}>
      <FrameText size={16} bold color="quietText">
        {t("shell.due", { count })}
      </FrameText>
      <CounterIcon name="due" color="quietText" />
    </View>
  );
}

function CardsLeft({ session }: SessionProps) {
  const { t } = useTranslation();
  const count = useStore(session.store, ({ queue }) => queue.length);
  return (
    <FrameText testID="cards-left" size={16} bold color="primaryText">
      {t("review.left", { count })}
    </FrameText>
  );
}

function Question({ session }: SessionProps) {
  const { t } = useTranslation();
  const promptType = useStore(session.store, ({ turn }) => turn?.promptType);
  return (
    <FrameText size={20} bold role="heading" style={styles.title}>
      {promptType && t(`review.ask.${promptType}`)}
    </FrameText>
  );
}

function UndoButton({ session }: SessionProps) {
  const { t } = useTranslation();
  const canUndo = useStore(session.store, ({ graded }) => graded.length > 0);
  return <IconButton icon="undo" label={t("review.undo")} disabled={!canUndo} onPress={() => void session.undo()} />;
}

/** Each part subscribes to what it shows, so a grade redraws only what it changes. */
export function SessionHeading({ session }: SessionProps) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.titleRow}>
        <UndoButton session={session} />
        <Question session={session} />
        <IconButton icon="close" label={t("review.end")} onPress={() => session.end()} />
      </View>
      <View style={styles.counters}>
        <View style={styles.counter}>
          <CounterIcon name="remaining" color="primaryText" />
          <CardsLeft session={session} />
        </View>
        <DueCounter />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginHorizontal: -6, flexDirection: "row", alignItems: "center" },
  title: { flex: 1, textAlign: "center" },
  counters: { paddingHorizontal: 4, flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  counter: { flexDirection: "row", alignItems: "center", gap: 6 },
});
