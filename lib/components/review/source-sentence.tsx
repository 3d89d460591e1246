import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SourceSentence } from "@/domain/wire/learner";
import { usePreferences } from "@/lib/stores/preferences";
import { SpeakerButton } from "../audio/speaker-button";
import { EnglishText, HebrewText } from "../ui/text";

const SIZE = 20;
/** Keeps a sentence that opens with a Latin word running from the right. */
const RIGHT_TO_LEFT_MARK = "\u200F";

/** The sentence that a word was saved from, with the word marked. */
export function SourceSentenceView({ source }: { source: SourceSentence }) {
  const { t } = useTranslation();
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  const { before, word, after } = nikudOn ? source.nikud : source.plain;
  return (
    <View testID="source-sentence" style={styles.row}>
      <View style={styles.texts}>
        <HebrewText size={SIZE}>
          {RIGHT_TO_LEFT_MARK + before}
          {/* With no direction of its own, which would set it apart from a neighbouring number or Latin word. */}
          <HebrewText testID="source-word" size={SIZE} bold color="primaryText" {...{ dir: undefined }}>
            {word}
          </HebrewText>
          {after}
        </HebrewText>
        <EnglishText variant="detail" color="quietText">
          {source.translation}
        </EnglishText>
      </View>
      <SpeakerButton url={source.audioUrl} label={t("review.playSentence")} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 4 },
  texts: { flex: 1, gap: 2 },
});
