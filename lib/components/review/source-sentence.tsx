import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View, type TextProps } from "react-native";
import type { SourceSentence } from "@/domain/wire/learner";
import { usePreferences } from "@/lib/stores/preferences";
import { HEBREW_FONT, useColors } from "@/lib/theme";
import { SpeakerButton } from "../audio/speaker-button";
import { EnglishText, HebrewText, RIGHT_TO_LEFT_MARK } from "../ui/text";

const SIZE = 20;

export function MarkedSentence({ source, ...props }: TextProps & { source: SourceSentence }) {
  const colors = useColors();
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  const { before, word, after } = nikudOn ? source.nikud : source.plain;
  return (
    <HebrewText size={SIZE} {...props}>
      {RIGHT_TO_LEFT_MARK + before}
      {/* Not HebrewText: a direction of its own would misplace it beside a number or a Latin word. */}
      <Text testID="source-word" style={{ fontFamily: HEBREW_FONT.bold, color: colors.primaryText }}>
        {word}
      </Text>
      {after}
    </HebrewText>
  );
}

/** The sentence that a word was saved from, with the word marked, its translation and its sound. */
export function SourceSentenceView({ source }: { source: SourceSentence }) {
  const { t } = useTranslation();
  return (
    <View testID="source-sentence" style={styles.row}>
      <View style={styles.texts}>
        <MarkedSentence source={source} />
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
