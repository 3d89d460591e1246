import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { previewWait } from "@/domain/replay";
import { GRADES } from "@/domain/scheduler";
import type { Card, Grade } from "@/domain/wire/learner";
import { promptPress } from "@/lib/platform/prompt-press";
import { intervalText } from "@/lib/review/time-text";
import { CORNER, themedStyles, TOUCH_TARGET } from "@/lib/theme";
import { Touchable } from "../ui/touchable";
import { FrameText, useFrameScale } from "./frame-text";
import { GRADE_COLORS } from "./grade-colors";
import { RoundButton } from "./round-button";

/** The row makes room for the largest text, so that its height is the same with and without its buttons. */
const useRowHeight = () => ({ height: TOUCH_TARGET * useFrameScale() });

function GradeButton({ card, grade, onGrade }: { card: Card; grade: Grade; onGrade: (grade: Grade) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`grades.${grade}`);
  const interval = intervalText(previewWait(card, grade, new Date()));
  return (
    <Touchable
      aria-label={t("review.gradeLabel", { grade: name, interval })}
      style={styles.grade}
      {...promptPress(() => onGrade(grade))}
    >
      <FrameText size={16} bold color={GRADE_COLORS[grade]}>
        {name}
      </FrameText>
      <FrameText size={14} color="quietText">
        {interval}
      </FrameText>
    </Touchable>
  );
}

interface AnswerControlsProps {
  card: Card;
  revealed: boolean;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

const RevealButton = memo(function RevealButton({ onReveal }: Pick<AnswerControlsProps, "onReveal">) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <RoundButton testID="reveal" icon="reveal" size={68} label={t("review.reveal")} onPress={onReveal} />
      <View style={[styles.row, useRowHeight()]}>
        <FrameText size={14} color="quietText" style={styles.hint}>
          {t("review.hint")}
        </FrameText>
      </View>
    </>
  );
});

const GradeButtons = memo(
  function GradeButtons({ card, onGrade }: Omit<AnswerControlsProps, "onReveal">) {
    const styles = useStyles();
    return (
      <View style={[styles.row, useRowHeight()]}>
        {GRADES.map((grade) => (
          <GradeButton key={grade} card={card} grade={grade} onGrade={onGrade} />
        ))}
      </View>
    );
  },
  // While hidden, they can keep the last card's intervals.
  (_, next) => !next.revealed,
);

/**
 * The reveal button sits above the grades' place, which is kept empty while it shows. So the second half of a double
 * tap, on either, lands on neither, and no timer has to hold up a learner who is really that quick.
 * Both stay mounted, as mounting them again would hold up the next card.
 */
export function AnswerControls({ onReveal, ...grading }: AnswerControlsProps) {
  const styles = useStyles();
  return (
    <>
      <View style={grading.revealed ? styles.hidden : styles.dock}>
        <RevealButton onReveal={onReveal} />
      </View>
      <View style={grading.revealed ? styles.dock : styles.hidden}>
        <GradeButtons {...grading} />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { width: "100%", maxWidth: 600, alignSelf: "center", padding: 12, gap: 8 },
  hidden: { display: "none" },
  row: { flexDirection: "row", gap: 6 },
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
  hint: { flex: 1, textAlign: "center" },
}));
