import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSyncStatus } from "@/lib/stores/sync-status";
import { themedStyles } from "@/lib/theme";
import { EnglishText } from "../ui/text";

/** Shows how much of a long history has downloaded, as on a new phone. */
export function RestoreBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useSyncStatus((status) => status.restoreProgress);
  if (progress === undefined) return null;
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("restore.label")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <EnglishText variant="caption" color="primaryText" style={styles.label}>
        {t("restore.progress", { percent })}
      </EnglishText>
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.primaryTint },
  label: { paddingHorizontal: 12, paddingVertical: 3, textAlign: "center" },
  done: { height: 3, backgroundColor: colors.primary },
}));
