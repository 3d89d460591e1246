import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import type { ReviewDay } from "@/lib/db/progress";
import { useColors } from "@/lib/theme";
import { EnglishText } from "../ui/text";

const HEIGHT = 120;
/** A day without reviews keeps a stub, and a day with one is never as low as that. */
const STUB_HEIGHT = 2;
const LOWEST_BAR = 5;
const BAR_SHARE = 0.7;

const dates = new Intl.DateTimeFormat("en-US", { month: "short", day: "numeric", timeZone: "UTC" });
const dateOf = (day: ReviewDay | undefined) => (day === undefined ? "" : dates.format(new Date(day.day)));

export function ReviewChart({ days }: { days: ReviewDay[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const total = days.reduce((sum, { reviews }) => sum + reviews, 0);
  const most = Math.max(...days.map(({ reviews }) => reviews));
  const slot = 100 / days.length;
  const inWords = days
    .filter(({ reviews }) => reviews > 0)
    .map((day) => t("progress.dayReviews", { date: dateOf(day), count: day.reviews }));

  if (total === 0) {
    return (
      <EnglishText color="quietText" style={styles.chart}>
        {t("progress.noReviews")}
      </EnglishText>
    );
  }
  return (
    <View style={styles.chart}>
      <View style={styles.ends}>
        <EnglishText>{t("progress.reviews", { count: total })}</EnglishText>
        <EnglishText variant="detail" color="quietText">
          {t("progress.busiestDay", { count: most })}
        </EnglishText>
      </View>
      <View accessible role="img" aria-label={t("progress.chart", { days: inWords.join("; ") })}>
        <Svg width="100%" height={HEIGHT}>
          {days.map(({ day, reviews }, index) => {
            const height = reviews === 0 ? STUB_HEIGHT : Math.max(LOWEST_BAR, (reviews / most) * HEIGHT);
            return (
              <Rect
                key={day}
                x={`${(index + (1 - BAR_SHARE) / 2) * slot}%`}
                y={HEIGHT - height}
                width={`${BAR_SHARE * slot}%`}
                height={height}
                rx={1.5}
                fill={reviews === 0 ? colors.border : colors.primary}
              />
            );
          })}
        </Svg>
      </View>
      <View aria-hidden style={styles.ends}>
        <EnglishText variant="caption" color="quietText">
          {dateOf(days[0])}
        </EnglishText>
        <EnglishText variant="caption" color="quietText">
          {t("progress.today")}
        </EnglishText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { padding: 16, gap: 8 },
  ends: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
  },
});
