import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ContentItem } from "@/domain/wire/content";
import { useColors } from "@/lib/theme";
import { Icon } from "../ui/icon";
import { EnglishText } from "../ui/text";

export interface ItemProps {
  item: ContentItem;
  read: boolean;
}

/** The small line under an item's title: its level, a song's artist, and the read mark. */
export function ItemFacts({ item, read }: ItemProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.facts}>
      <EnglishText variant="detail" color="primaryText">
        {t("items.level", { level: item.level })}
      </EnglishText>
      {item.kind === "song" && (
        <View style={styles.fact}>
          <Icon name="song" size={16} color={colors.quietText} />
          <EnglishText variant="detail" color="quietText" style={styles.shrinking}>
            {item.artist ?? t("items.song")}
          </EnglishText>
        </View>
      )}
      {read && (
        <View style={[styles.fact, styles.last]}>
          <Icon name="done" size={16} color={colors.success} />
          <EnglishText variant="detail" color="success">
            {t("items.read")}
          </EnglishText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
  fact: { flexDirection: "row", alignItems: "center", gap: 4, flexShrink: 1 },
  shrinking: { flexShrink: 1 },
  last: { marginLeft: "auto" },
});
