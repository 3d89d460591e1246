import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isDue } from "@/domain/scheduler";
import type { ReviewLog } from "@/domain/wire/learner";
import { readWordHistory } from "@/lib/db/learner/reviews";
import { useStored } from "@/lib/hooks/use-stored";
import { dayText, momentText } from "@/lib/review/time-text";
import { CORNER, themedStyles, TOUCH_TARGET } from "@/lib/theme";
import { Icon } from "../ui/icon";
import { EnglishText } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { GRADE_COLORS } from "./grade-colors";

function PastReview({ review }: { review: ReviewLog }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="listitem" accessible style={styles.review}>
      <EnglishText variant="detail" style={styles.grow}>
        <EnglishText variant="detail" color={GRADE_COLORS[review.grade]} style={styles.bold}>
          {t(`grades.${review.grade}`)}
        </EnglishText>{" "}
        {t(`wordHistory.prompts.${review.promptType}`)}
      </EnglishText>
      <EnglishText variant="detail" color="quietText">
        {dayText(new Date(review.reviewedAt))}
      </EnglishText>
    </View>
  );
}

function PastReviews({ reviews, lapses }: { reviews: ReviewLog[]; lapses: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [expanded, setExpanded] = useState(false);
  const total = t("wordHistory.reviews", { count: reviews.length });
  return (
    <View>
      <Touchable aria-expanded={expanded} onPress={() => setExpanded(!expanded)} style={styles.toggle}>
        <Icon name="history" size={20} />
        <EnglishText variant="detail" style={styles.grow}>
          {lapses === 0 ? total : t("wordHistory.forgotten", { reviews: total, count: lapses })}
        </EnglishText>
        <Icon name={expanded ? "collapse" : "expand"} />
      </Touchable>
      {expanded && (
        <View role="list">
          {reviews.map((review) => (
            <PastReview key={review.id} review={review} />
          ))}
        </View>
      )}
    </View>
  );
}

/** A saved word's state, next review and past grades. Shows nothing for a word that is not saved. */
export function WordHistory({ lexemeId }: { lexemeId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data } = useStored(["learner"], ["wordHistory", lexemeId], ({ db }) => readWordHistory(db, lexemeId));
  if (data === undefined || data === null) return null;
  const { card, reviews } = data;
  return (
    <View testID="word-history" style={styles.history}>
      <View style={styles.standing}>
        <EnglishText variant="detail" color="primaryText" style={[styles.state, styles.bold]}>
          {t(`cardStates.${card.state}`)}
        </EnglishText>
        <EnglishText variant="detail" color="quietText" style={styles.due}>
          {isDue(card, new Date()) ? t("wordHistory.dueNow") : t("wordHistory.next", { time: momentText(card.dueAt) })}
        </EnglishText>
      </View>
      {reviews.length > 0 && <PastReviews key={lexemeId} reviews={reviews} lapses={card.lapses} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  history: { gap: 4 },
  standing: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  state: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: CORNER.control,
    overflow: "hidden",
    backgroundColor: colors.primaryTint,
  },
  due: { flexShrink: 1 },
  toggle: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 8 },
  review: {
    paddingVertical: 8,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  bold: { fontWeight: "700" },
}));
