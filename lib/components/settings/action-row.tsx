import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "@/lib/theme";
import { Icon, type IconName } from "../ui/icon";
import { EnglishText } from "../ui/text";
import { Touchable } from "../ui/touchable";

interface ActionRowProps {
  icon: IconName;
  label: string;
  /** What the action does, or how it went. */
  detail?: string;
  problem?: string;
  destructive?: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function ActionRow({
  icon,
  label,
  detail,
  problem,
  destructive = false,
  busy = false,
  onPress,
}: ActionRowProps) {
  const colors = useColors();
  return (
    <Touchable aria-busy={busy} disabled={busy} style={styles.row} onPress={onPress}>
      <View style={styles.icon}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.primaryText} />
        ) : (
          <Icon name={icon} color={destructive ? colors.danger : colors.icon} />
        )}
      </View>
      <View style={styles.words}>
        <EnglishText color={destructive ? "danger" : "text"}>{label}</EnglishText>
        {detail !== undefined && (
          <EnglishText aria-live="polite" variant="detail" color="quietText">
            {detail}
          </EnglishText>
        )}
        {problem !== undefined && (
          <EnglishText aria-live="polite" variant="detail" color="danger">
            {problem}
          </EnglishText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
  },
  icon: { width: 24, alignItems: "center" },
  words: { flex: 1, gap: 2 },
});
