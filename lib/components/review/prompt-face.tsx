import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spelled } from "@/domain/nikud";
import { useLearner } from "@/lib/hooks/use-learner";
import type { DeckCard } from "@/lib/review/deck";
import type { ReviewSession, Turn } from "@/lib/review/review-session";
import { playPrompt } from "@/lib/review/use-turn-sound";
import { usePreferences } from "@/lib/stores/preferences";
import { Button } from "../ui/button";
import { StoredImage } from "../ui/stored-image";
import { Headword } from "./headword";
import { RoundButton } from "./round-button";
import { MarkedSentence } from "./source-sentence";

/** A homograph keeps its nikud whatever the setting, and its sentence tells apart words that nikud does not. */
function MeaningPrompt({ word: { entry, isHomograph, source } }: { word: DeckCard }) {
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  return (
    <>
      <Headword testID="prompt-word" text={spelled(nikudOn || isHomograph, entry.lemmaNikud, entry.lemmaPlain)} />
      {isHomograph && source !== null && <MarkedSentence source={source} style={styles.centred} />}
    </>
  );
}

function AudioPrompt({ session, turn }: { session: ReviewSession; turn: Turn }) {
  const { t } = useTranslation();
  const { media } = useLearner();
  return (
    <>
      <RoundButton
        tinted
        icon="speak"
        size={112}
        label={t("review.listen")}
        onPress={() => playPrompt(media, session, turn)}
      />
      <Button
        kind="bare"
        icon="noSound"
        label={t("review.cantListen")}
        style={styles.mute}
        onPress={() => session.stopListening()}
      />
    </>
  );
}

/** Nothing here, seen or spoken, may give the answer away. */
export function PromptFace({ session, turn }: { session: ReviewSession; turn: Turn }) {
  const { t } = useTranslation();
  const { image } = turn.word.entry;
  if (turn.promptType === "audio") return <AudioPrompt session={session} turn={turn} />;
  if (turn.promptType === "meaning" || image === undefined) return <MeaningPrompt word={turn.word} />;
  return (
    <StoredImage
      url={image.url}
      label={t("review.picture")}
      style={styles.picture}
      onError={() => session.askForMeaning(turn.id)}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: "center" },
  mute: { alignSelf: "center" },
  picture: { alignSelf: "center", width: "100%", minHeight: 140, maxHeight: 220, flexGrow: 1 },
});
