import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { explain, isFullDisk } from "@/lib/explain";
import { useContentStatus } from "@/lib/stores/content-status";
import { CORNER, themedStyles, useColors } from "@/lib/theme";
import { Icon, type IconName } from "../ui/icon";
import { EnglishText } from "../ui/text";

function StatusLine({ icon, text, alert = false }: { icon: IconName; text: string; alert?: boolean }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role={alert ? "alert" : undefined} style={[styles.line, alert && styles.alert]}>
      <Icon name={icon} size={18} color={colors.quietText} />
      <EnglishText variant="detail" color="quietText" style={styles.text}>
        {text}
      </EnglishText>
    </View>
  );
}

/** Says why the issue may be out of date, or that the phone has no room for it. */
export function RefreshProblem() {
  const { t } = useTranslation();
  const feedFailure = useContentStatus((status) => status.feedFailure);
  const noRoom = useContentStatus((status) => isFullDisk(status.downloadFailure));
  if (noRoom) return <StatusLine alert icon="problem" text={t("problems.fullDisk")} />;
  if (feedFailure === undefined) return null;
  const text = t("today.refreshFailed", { reason: explain(feedFailure) });
  return <StatusLine alert icon={isFullDisk(feedFailure) ? "problem" : "offline"} text={text} />;
}

/** Tells a learner who is about to lose the network whether everything will still play. */
export function DownloadStatus() {
  const { t } = useTranslation();
  const progress = useContentStatus((status) => status.downloads);
  const failed = useContentStatus((status) => status.downloadFailure !== undefined);
  if (failed) return <StatusLine icon="offline" text={t("today.downloadPaused")} />;
  switch (progress?.stage) {
    case "items":
      return (
        <StatusLine icon="download" text={t("today.downloading", { percent: Math.floor(progress.share * 100) })} />
      );
    case "words":
      return <StatusLine icon="download" text={t("today.downloadingWords")} />;
    case "done":
      return <StatusLine icon="chosen" text={t("today.readyOffline")} />;
    case undefined:
      return null;
  }
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8, padding: 10 },
  alert: { justifyContent: "flex-start", borderWidth: 1, borderColor: colors.border, borderRadius: CORNER.control },
  text: { flexShrink: 1 },
}));
