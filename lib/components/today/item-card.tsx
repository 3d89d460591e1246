import { View } from "react-native";
import { spelled } from "@/domain/nikud";
import { usePreferences } from "@/lib/stores/preferences";
import { CORNER, themedStyles, useColors } from "@/lib/theme";
import { Icon } from "../ui/icon";
import { StoredImage } from "../ui/stored-image";
import { EnglishText, HebrewText } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { ItemFacts, type ItemProps } from "./item-facts";
import { openItem } from "./open-item";

export function ItemCard({ item, read }: ItemProps) {
  const styles = useStyles();
  const colors = useColors();
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  return (
    <Touchable testID="item-card" style={styles.card} onPress={() => openItem(item.id)}>
      <View style={styles.top}>
        <View style={styles.titles}>
          <HebrewText bold>{spelled(nikudOn, item.title, item.titlePlain)}</HebrewText>
          <EnglishText style={styles.translation}>{item.titleTranslation}</EnglishText>
        </View>
        <View aria-hidden style={styles.thumbnail}>
          {item.thumbnailUrl === undefined ? (
            <Icon name={item.kind} size={32} color={colors.quietText} />
          ) : (
            <StoredImage url={item.thumbnailUrl} label="" style={styles.picture} />
          )}
        </View>
      </View>
      {item.preview !== undefined && (
        <HebrewText size={17} color="quietText" numberOfLines={2}>
          {item.preview}
        </HebrewText>
      )}
      <ItemFacts item={item} read={read} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 12, gap: 6, borderRadius: CORNER.control, backgroundColor: colors.surface, overflow: "hidden" },
  top: { flexDirection: "row-reverse", alignItems: "flex-start", gap: 12 },
  titles: { flex: 1 },
  translation: { textAlign: "right" },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.control,
    overflow: "hidden",
  },
  picture: { width: "100%", height: "100%" },
}));
