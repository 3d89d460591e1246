import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { useDueSummary } from "@/lib/hooks/use-due-summary";
import { CORNER, themedStyles, useColors } from "@/lib/theme";
import { Icon } from "../ui/icon";
import { Touchable } from "../ui/touchable";

const TABS = [
  { route: "index", name: "today" },
  { route: "vocabulary", name: "vocabulary" },
  { route: "review", name: "review" },
  { route: "progress", name: "progress" },
] as const;

function DueBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useDueSummary()?.dueCount;
  if (count === undefined) return null;
  return (
    <Text
      testID="due-badge"
      accessibilityLabel={t("shell.due", { count })}
      allowFontScaling={false}
      style={[styles.badge, count === 0 && styles.emptyBadge]}
    >
      {count}
    </Text>
  );
}

/** As in the platforms' own bars, the labels keep their size, so that all four always fit. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, name }) => {
        const selected = state.routes[state.index]?.name === route;
        const color = selected ? colors.primaryText : colors.quietText;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={selected}
            style={styles.tab}
            onPress={() => navigation.navigate(route)}
          >
            <Icon name={name} size={30} color={color} />
            <Text allowFontScaling={false} style={[styles.label, { color }]}>
              {t(`screens.${name}`)}
            </Text>
            {name === "review" && <DueBadge />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", paddingVertical: 6 },
  label: { fontSize: 13 },
  badge: {
    position: "absolute",
    top: 3,
    left: "58%",
    minWidth: 20,
    paddingHorizontal: 5,
    borderRadius: CORNER.pill,
    overflow: "hidden",
    fontSize: 12,
    lineHeight: 20,
    fontWeight: "700",
    textAlign: "center",
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
  emptyBadge: { color: colors.quietText, backgroundColor: colors.page },
}));
