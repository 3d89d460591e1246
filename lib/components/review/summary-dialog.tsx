import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AGAIN, GRADES } from "@/domain/scheduler";
import { useDueSummary } from "@/lib/hooks/use-due-summary";
import type { GradedCard, SessionState } from "@/lib/review/review-session";
import { momentText } from "@/lib/review/time-text";
import { themedStyles } from "@/lib/theme";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { EnglishText } from "../ui/text";
import { GRADE_COLORS } from "./grade-colors";
import { WriteFailure } from "./write-failure";

function WhatIsNext({ graded }: { graded: GradedCard[] }) {
  const { t } = useTranslation();
  const summary = useDueSummary();
  const returns = graded.flatMap(({ answer, dueAt }) => (answer.grade === AGAIN && dueAt !== undefined ? dueAt : []));
  const [firstReturn] = returns.sort();
  const nextDueAt = summary?.nextDueAt ?? undefined;
  const dueCount = summary?.dueCount ?? 0;
  return (
    <>
      {dueCount > 0 && <EnglishText>{t("review.summary.stillDue", { count: dueCount })}</EnglishText>}
      {dueCount === 0 && nextDueAt !== undefined && (
        <EnglishText>{t("review.summary.next", { time: momentText(nextDueAt) })}</EnglishText>
      )}
      {firstReturn !== undefined && (
        <EnglishText color="quietText">
          {t("review.summary.forgotten", { count: returns.length, time: momentText(firstReturn) })}
        </EnglishText>
      )}
    </>
  );
}

interface SummaryDialogProps {
  state: SessionState;
  onUndo: () => void;
  onClose: () => void;
}

export function SummaryDialog({ state: { graded, failure }, onUndo, onClose }: SummaryDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Dialog
      title={t("review.summary.title")}
      opensUnderFinger
      onClose={onClose}
      actions={
        <>
          <Button kind="bare" icon="undo" label={t("review.undo")} onPress={onUndo} />
          <Button label={t("review.summary.close")} onPress={onClose} />
        </>
      }
    >
      <EnglishText color="quietText">{t("review.summary.reviewed", { count: graded.length })}</EnglishText>
      <View role="list">
        {GRADES.map((grade) => (
          <View key={grade} role="listitem" accessible style={styles.row}>
            <EnglishText variant="strong" color={GRADE_COLORS[grade]}>
              {t(`grades.${grade}`)}
            </EnglishText>
            <EnglishText variant="heading">{graded.filter(({ answer }) => answer.grade === grade).length}</EnglishText>
          </View>
        ))}
      </View>
      <WhatIsNext graded={graded} />
      {failure !== undefined && <WriteFailure failure={failure} />}
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
