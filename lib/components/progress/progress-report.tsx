import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { localDay } from "@/domain/calendar";
import { CARD_STATES } from "@/domain/wire/learner";
import { CHARTED_DAYS, readProgress, type Progress } from "@/lib/db/progress";
import { useNow } from "@/lib/hooks/use-now";
import { useStored } from "@/lib/hooks/use-stored";
import { useColors } from "@/lib/theme";
import { Icon } from "../ui/icon";
import { LoadFailure, Loading } from "../ui/message";
import { Section, SectionPage } from "../ui/section";
import { EnglishText } from "../ui/text";
import { ReviewChart } from "./review-chart";

function Streak({ streak, recentDays }: Progress) {
  const { t } = useTranslation();
  const colors = useColors();
  const advice = streak === 0 ? "start" : recentDays.at(-1)?.reviews === 0 ? "keep" : "safe";
  return (
    <View accessible style={styles.streak}>
      <Icon name="streak" size={44} color={streak > 0 ? colors.accent : colors.quietText} />
      <View style={styles.wide}>
        <EnglishText variant="title" color={streak > 0 ? "accentText" : "text"}>
          {t("progress.streak", { count: streak })}
        </EnglishText>
        <EnglishText variant="detail" color="quietText">
          {t(`progress.streakAdvice.${advice}`)}
        </EnglishText>
      </View>
    </View>
  );
}

function Count({ label, count, isTotal = false }: { label: string; count: number; isTotal?: boolean }) {
  const { t } = useTranslation();
  return (
    <View accessible testID="count" style={styles.count}>
      <EnglishText variant={isTotal ? "strong" : "body"} style={styles.wide}>
        {label}
      </EnglishText>
      <EnglishText variant="strong" color={isTotal ? "primaryText" : "text"}>
        {t("progress.number", { count })}
      </EnglishText>
    </View>
  );
}

export function ProgressReport() {
  const { t } = useTranslation();
  const today = localDay(useNow());
  const { data, error, refetch } = useStored(["learner", "content"], ["progress", today], (learner) =>
    readProgress(learner, today),
  );
  if (error !== null) return <LoadFailure error={error} onRetry={refetch} />;
  if (data === undefined) return <Loading />;
  return (
    <SectionPage>
      <Section>
        <Streak {...data} />
      </Section>
      <Section title={t("progress.recentDays", { count: CHARTED_DAYS })}>
        <ReviewChart days={data.recentDays} />
      </Section>
      <Section title={t("progress.words")}>
        <View style={styles.counts}>
          <Count isTotal label={t("progress.savedWords")} count={data.savedWords} />
          {CARD_STATES.map((state) => (
            <Count key={state} label={t(`cardStates.${state}`)} count={data.wordsByState[state]} />
          ))}
        </View>
      </Section>
      <Section title={t("progress.reading")}>
        <View style={styles.counts}>
          <Count label={t("progress.articlesRead")} count={data.itemsRead.article} />
          <Count label={t("progress.songsRead")} count={data.itemsRead.song} />
        </View>
      </Section>
    </SectionPage>
  );
}

const styles = StyleSheet.create({
  streak: { padding: 16, flexDirection: "row", alignItems: "center", gap: 12 },
  wide: { flex: 1 },
  counts: { paddingHorizontal: 16, paddingVertical: 12, gap: 12 },
  count: { flexDirection: "row", alignItems: "center", gap: 12 },
});
