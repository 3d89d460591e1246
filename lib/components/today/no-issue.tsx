import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ApiError } from "@/lib/api/api";
import { explain } from "@/lib/explain";
import { useContentStatus } from "@/lib/stores/content-status";
import { Button } from "../ui/button";
import { Loading, Message } from "../ui/message";
import { EnglishText } from "../ui/text";

export interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Today with an empty cache: the first download is under way, has failed, or brought nothing. */
export function NoIssue({ refreshing, onRefresh }: RefreshProps) {
  const { t } = useTranslation();
  const feedRead = useContentStatus((status) => status.feedRead);
  const failure = useContentStatus((status) => status.feedFailure);

  if (failure === undefined && !feedRead) return <Loading />;
  if (failure === undefined) {
    return (
      <Message icon="today" text={t("today.nothingPublished")}>
        <Button label={t("today.refresh")} busy={refreshing} onPress={onRefresh} />
      </Message>
    );
  }
  const backendFailed = failure instanceof ApiError;
  return (
    <Message
      icon={backendFailed ? "offline" : "problem"}
      text={backendFailed ? t("today.noContent") : explain(failure)}
    >
      {backendFailed && (
        <EnglishText role="alert" variant="detail" color="quietText" style={styles.reason}>
          {explain(failure)}
        </EnglishText>
      )}
      <Button label={t("common.retry")} busy={refreshing} onPress={onRefresh} />
    </Message>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: "center" },
});
