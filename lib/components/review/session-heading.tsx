import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PromptType } from "@/domain/wire/learner";
import { useDueSummary } from "@/lib/hooks/use-due-summary";
import type { ReviewSession } from "@/lib/review/review-session";
import { useColors } from "@/lib/theme";
import { IconButton } from "../ui/button";
import { Icon, type IconName } from "../ui/icon";
import { FrameText } from "./frame-text";

const CounterIcon = memo(function CounterIcon({ name, color }: { name: IconName; color: "primaryText" | "quietText" }) {
  return <Icon name={name} size={22} color={useColors()[color]} />;
});

/** Every due card, also those beyond this session's limit. */
const DueCounter = memo(function DueCounter() {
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
});

const UndoButton = memo(function UndoButton({ session, canUndo }: { session: ReviewSession; canUndo: boolean }) {
  const { t } = useTranslation();
  return <IconButton icon="undo" label={t("review.undo")} disabled={!canUndo} onPress={() => void session.undo()} />;
});

const EndButton = memo(function EndButton({ session }: { session: ReviewSession }) {
  const { t } = useTranslation();
  return <IconButton icon="close" label={t("review.end")} onPress={() => session.end()} />;
});

interface SessionHeadingProps {
  session: ReviewSession;
  promptType: PromptType;
  left: number;
  canUndo: boolean;
}

/** Its parts are memoised, because it is drawn again between a grade and the next card. */
export function SessionHeading({ session, promptType, left, canUndo }: SessionHeadingProps) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.titleRow}>
        <UndoButton session={session} canUndo={canUndo} />
        <FrameText size={20} bold role="heading" style={styles.title}>
          {t(`review.ask.${promptType}`)}
        </FrameText>
        <EndButton session={session} />
      </View>
      <View style={styles.counters}>
        <View style={styles.counter}>
          <CounterIcon name="remaining" color="primaryText" />
          <FrameText testID="cards-left" size={16} bold color="primaryText">
            {t("review.left", { count: left })}
          </FrameText>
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
