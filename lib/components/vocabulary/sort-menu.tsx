import * as Menu from "@rn-primitives/dropdown-menu";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { WORD_ORDERS, type WordOrder } from "@/lib/db/vocabulary";
import { useLargeText } from "@/lib/hooks/use-large-text";
import { CORNER, themedStyles, TOUCH_TARGET, useColors } from "@/lib/theme";
import { Icon } from "../ui/icon";
import { EnglishText } from "../ui/text";
import { Touchable } from "../ui/touchable";

export function SortMenu({ order, onChange }: { order: WordOrder; onChange: (order: WordOrder) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const largeText = useLargeText();
  return (
    <Menu.Root style={styles.root}>
      <Menu.Trigger asChild>
        <Touchable
          aria-label={t("vocabulary.sortBy", { order: t(`vocabulary.orders.${order}`) })}
          style={styles.trigger}
        >
          {largeText ? (
            <Icon name="sort" />
          ) : (
            <EnglishText variant="detail" numberOfLines={1} style={styles.label}>
              {t(`vocabulary.orders.${order}`)}
            </EnglishText>
          )}
          <Icon name="choices" size={22} />
        </Touchable>
      </Menu.Trigger>
      <Menu.Portal>
        <Menu.Overlay style={StyleSheet.absoluteFill}>
          <Menu.Content side="top" align="end" sideOffset={6} style={styles.menu}>
            <Menu.RadioGroup value={order} onValueChange={(chosen) => onChange(chosen as WordOrder)}>
              {WORD_ORDERS.map((choice) => (
                <Menu.RadioItem key={choice} value={choice} asChild>
                  <Touchable style={styles.choice}>
                    <EnglishText>{t(`vocabulary.orders.${choice}`)}</EnglishText>
                    {choice === order && <Icon name="chosen" size={20} color={colors.primaryText} />}
                  </Touchable>
                </Menu.RadioItem>
              ))}
            </Menu.RadioGroup>
          </Menu.Content>
        </Menu.Overlay>
      </Menu.Portal>
    </Menu.Root>
  );
}

const useStyles = themedStyles((colors) => ({
  root: { maxWidth: "40%" },
  label: { flexShrink: 1 },
  trigger: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingLeft: 12,
    paddingRight: 4,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: CORNER.control,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  menu: {
    minWidth: 176,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CORNER.control,
    backgroundColor: colors.dialog,
    overflow: "hidden",
  },
  choice: {
    minHeight: 48,
    paddingHorizontal: 16,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 16,
  },
}));
