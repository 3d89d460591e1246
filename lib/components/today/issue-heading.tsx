import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { isWeekend, latestWeekday } from "@/domain/calendar";
import { TOUCH_TARGET, useColors } from "@/lib/theme";
import { IconButton } from "../ui/button";
import { EnglishText } from "../ui/text";
import { issueDate } from "./issue-date";
import type { RefreshProps } from "./no-issue";

interface IssueHeadingProps extends RefreshProps {
  /** Undefined when no article has been published. */
  issueDay: string | undefined;
  today: string;
}

/** The button is for whoever cannot pull: a browser, a keyboard, a screen reader. */
export function IssueHeading({ issueDay, today, refreshing, onRefresh }: IssueHeadingProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isLate = issueDay !== undefined && issueDay < latestWeekday(today);
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <EnglishText variant="strong" role="heading">
          {issueDate(issueDay ?? today, today)}
        </EnglishText>
        {(isLate || isWeekend(today)) && (
          <EnglishText variant="detail" color="quietText">
            {t(isWeekend(today) ? "today.nextIssue" : "today.newestIssue")}
          </EnglishText>
        )}
      </View>
      <View>
        <IconButton
          icon="refresh"
          label={t("today.refresh")}
          aria-busy={refreshing}
          color={refreshing ? "transparent" : undefined}
          onPress={onRefresh}
        />
        {refreshing && <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", paddingLeft: 4, marginRight: -6 },
  words: { flex: 1 },
  spinner: { position: "absolute", width: TOUCH_TARGET, height: TOUCH_TARGET, pointerEvents: "none" },
});
