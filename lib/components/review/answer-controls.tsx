import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { previewWait } from "@/domain/replay";
import { AGAIN, EASY, GOOD, HARD } from "@/domain/scheduler";
import type { Card, Grade } from "@/domain/wire/learner";
import { textSize } from "@/lib/platform/text-size";
import { intervalText } from "@/lib/review/time-text";
import { CORNER, MAX_TEXT_SCALE, themedStyles } from "@/lib/theme";
import { EnglishText } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { GRADE_COLORS } from "./grade-colors";
import { RoundButton } from "./round-button";

/** With large text the pairs wrap into two rows. */
const GRADE_PAIRS = [
  [AGAIN, HARD],
  [GOOD, EASY],
] as const;
const PAIR = { width: 132, height: 52 };

function GradeButton({ card, grade, onGrade }: { card: Card; grade: Grade; onGrade: (grade: Grade) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`grades.${grade}`);
  const interval = intervalText(previewWait(card, grade, new Date()));
  return (
    <Touchable
      aria-label={t("review.gradeLabel", { grade: name, interval })}
      style={styles.grade}
      onPress={() => onGrade(grade)}
    >
      <EnglishText variant="strong" color={GRADE_COLORS[grade]}>
        {name}
      </EnglishText>
      <EnglishText variant="detail" color="quietText">
        {interval}
      </EnglishText>
    </Touchable>
  );
}

interface AnswerControlsProps {
  card: Card;
  revealed: boolean;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

/**
 * The reveal button sits above the grades' place, which is kept empty while it shows. So the second half of a double
 * tap, on either, lands on neither, and no timer has to hold up a learner who is really that quick.
 */
export function AnswerControls({ card, revealed, onReveal, onGrade }: AnswerControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_TEXT_SCALE);
  const pairSize = { flexBasis: textSize(PAIR.width * scale), minHeight: textSize(PAIR.height * scale) };
  return (
    <View style={styles.dock}>
      {!revealed && (
        <RoundButton testID="reveal" icon="reveal" size={68} label={t("review.reveal")} onPress={onReveal} />
      )}
      <View style={styles.grades}>
        {GRADE_PAIRS.map((pair) => (
          <View key={pair[0]} style={[styles.pair, pairSize]}>
            {revealed && pair.map((grade) => <GradeButton key={grade} card={card} grade={grade} onGrade={onGrade} />)}
          </View>
        ))}
        {!revealed && (
          <EnglishText variant="detail" color="quietText" style={[StyleSheet.absoluteFill, styles.hint]}>
            {t("review.hint")}
          </EnglishText>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { width: "100%", maxWidth: 600, alignSelf: "center", padding: 12, gap: 8 },
  grades: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  pair: { flexGrow: 1, flexShrink: 1, flexDirection: "row", gap: 8 },
  grade: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  hint: { textAlign: "center" },
}));
