import { memo } from "react";
import { spelled } from "@/domain/nikud";
import { usePreferences } from "@/lib/stores/preferences";
import { themedStyles } from "@/lib/theme";
import { ItemFacts, type ItemProps } from "../today/item-facts";
import { openItem } from "../today/open-item";
import { EnglishText, HebrewText } from "../ui/text";
import { Touchable } from "../ui/touchable";

/** The first item of each day has that day's `date` above it. */
export const ArchiveRow = memo(function ArchiveRow({ item, read, date }: ItemProps & { date: string | undefined }) {
  const styles = useStyles();
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  return (
    <>
      {date !== undefined && (
        <EnglishText variant="detail" color="quietText" role="heading" style={styles.date}>
          {date}
        </EnglishText>
      )}
      <Touchable testID="item-card" style={styles.row} onPress={() => openItem(item.id)}>
        <HebrewText size={20}>{spelled(nikudOn, item.title, item.titlePlain)}</HebrewText>
        <EnglishText style={styles.translation}>{item.titleTranslation}</EnglishText>
        <ItemFacts item={item} read={read} />
      </Touchable>
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  date: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 6, fontWeight: "600" },
  translation: { textAlign: "right" },
  row: {
    paddingHorizontal: 16,
    paddingTop: 6,
    paddingBottom: 10,
    gap: 2,
    marginBottom: 1,
    backgroundColor: colors.surface,
  },
}));
