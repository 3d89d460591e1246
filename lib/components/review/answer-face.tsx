import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DeckCard } from "@/lib/review/deck";
import { themedStyles } from "@/lib/theme";
import { SpeakerButton } from "../audio/speaker-button";
import { StoredImage } from "../ui/stored-image";
import { EnglishText } from "../ui/text";
import { Headword } from "./headword";
import { SourceSentenceView } from "./source-sentence";

export function AnswerFace({ word: { entry, source } }: { word: DeckCard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View>
        <Headword testID="answer-word" text={entry.lemmaNikud} />
        <View style={styles.sound}>
          <EnglishText color="quietText" style={styles.translit}>
            {entry.translit} ·{" "}
            <EnglishText color="quietText" style={styles.wordClass}>
              {t(`wordSheet.wordClasses.${entry.wordClass ?? entry.pos}`)}
            </EnglishText>
          </EnglishText>
          <SpeakerButton url={entry.audioUrl} label={t("review.listen")} />
        </View>
      </View>
      <EnglishText variant="heading" style={styles.centred}>
        {entry.definitions.join("; ")}
      </EnglishText>
      {entry.image !== undefined && (
        <View style={styles.figure}>
          <StoredImage url={entry.image.url} label="" style={styles.picture} />
          <EnglishText variant="detail" color="quietText" style={styles.centred}>
            {entry.image.caption}
          </EnglishText>
        </View>
      )}
      {source !== null && (
        <View style={styles.sentence}>
          <SourceSentenceView source={source} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  sound: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  translit: { flexShrink: 1, textAlign: "center" },
  centred: { textAlign: "center" },
  wordClass: { fontStyle: "italic" },
  figure: { alignItems: "center", gap: 4 },
  picture: { width: 96, height: 96 },
  sentence: { marginTop: 4, paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
}));
