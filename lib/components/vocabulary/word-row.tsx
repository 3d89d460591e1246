import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spelled } from "@/domain/nikud";
import type { ListedWord } from "@/lib/db/vocabulary";
import { intervalText } from "@/lib/review/time-text";
import { usePreferences } from "@/lib/stores/preferences";
import { themedStyles, useColors } from "@/lib/theme";
import { IconButton } from "../ui/button";
import { EnglishText, HebrewText } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { SwipeToDelete } from "./swipe-to-delete";

const STATE_COLORS = { new: "primaryText", learning: "accentText", review: "text", mastered: "success" } as const;

/** Until its entry arrives, a word goes by the form in which it was saved. */
export function headwordOf({ entry, source }: ListedWord, nikudOn: boolean): string | undefined {
  if (entry !== undefined) return spelled(nikudOn, entry.lemmaNikud, entry.lemmaPlain);
  return source === null ? undefined : spelled(nikudOn, source.nikud.word, source.plain.word);
}

interface WordRowProps {
  word: ListedWord;
  now: Date;
  /** Gives the English a line of its own, under the Hebrew. */
  stacked: boolean;
  onOpen: (word: ListedWord) => void;
  onDelete: (word: ListedWord) => void;
}

export const WordRow = memo(function WordRow({ word, now, stacked, onOpen, onDelete }: WordRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const askToDelete = useCallback(() => onDelete(word), [onDelete, word]);
  const headword = headwordOf(
    word,
    usePreferences((preferences) => preferences.nikudOn),
  );
  const { entry, state } = word;
  const waitMs = state === "new" ? 0 : Date.parse(word.dueAt) - now.getTime();

  return (
    <SwipeToDelete onSwiped={askToDelete} style={styles.row}>
      {(isMoving) => (
        <>
          <Touchable testID="saved-word" style={styles.word} onPress={() => isMoving || onOpen(word)}>
            {headword !== undefined && <HebrewText style={styles.headword}>{headword}</HebrewText>}
            <View style={[styles.english, stacked && styles.wholeLine]}>
              <EnglishText numberOfLines={2} color={entry === undefined ? "quietText" : "text"}>
                {entry?.definitions.join("; ") ?? t("vocabulary.notDownloaded")}
              </EnglishText>
              <EnglishText variant="detail" color="quietText">
                <EnglishText variant="detail" color={STATE_COLORS[state]} style={styles.state}>
                  {t(`cardStates.${state}`)}
                </EnglishText>
                {" · "}
                {waitMs > 0 ? t("vocabulary.dueIn", { interval: intervalText(waitMs) }) : t("vocabulary.dueNow")}
              </EnglishText>
            </View>
          </Touchable>
          <IconButton
            icon="delete"
            color={colors.quietText}
            label={t("vocabulary.deleteWord", { word: headword ?? t("vocabulary.thisWord") })}
            onPress={askToDelete}
          />
        </>
      )}
    </SwipeToDelete>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 4,
    backgroundColor: colors.surface,
  },
  // Reversed, so that the Hebrew is read first, sits on the right, and takes a line of its own when space is short.
  word: {
    flex: 1,
    minHeight: 60,
    paddingVertical: 8,
    paddingLeft: 16,
    paddingRight: 4,
    flexDirection: "row-reverse",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 12,
  },
  headword: { flexShrink: 1 },
  english: { flexGrow: 1, flexBasis: "55%", gap: 2 },
  wholeLine: { flexBasis: "100%" },
  state: { fontWeight: "600" },
}));
