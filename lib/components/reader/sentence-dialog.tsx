import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { copyText } from "@/lib/platform/clipboard";
import { sentenceText } from "@/lib/reader/occurrence";
import { useReaderSession, useReaderState } from "@/lib/reader/reader-session";
import { usePreferences } from "@/lib/stores/preferences";
import { CORNER, themedStyles } from "@/lib/theme";
import { showToast } from "@/lib/toasts";
import { SpeakerButton } from "../audio/speaker-button";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { EnglishText, HebrewText } from "../ui/text";
import { Touchable } from "../ui/touchable";

export function SentenceDialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useReaderSession();
  const line = useReaderState((state) => state.held);
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  if (line === undefined) return null;

  const text = sentenceText(line, nikudOn);
  const copy = () =>
    void copyText(text).then(
      () => showToast(t("reader.copied")),
      () => showToast(t("common.copyFailed")),
    );

  return (
    <Dialog
      title={t("reader.sentence")}
      onClose={session.closeDialog}
      actions={
        <>
          <Button kind="bare" label={t("reader.playFromHere")} onPress={() => session.playFrom(line)} />
          <Button kind="tinted" label={t("common.close")} onPress={session.closeDialog} />
        </>
      }
    >
      <Touchable accessibilityLanguage="he" onPress={copy} style={styles.sentence}>
        <HebrewText size={24} selectable={false}>
          {text}
        </HebrewText>
      </Touchable>
      <EnglishText>{line.translation}</EnglishText>
      <View style={styles.foot}>
        <EnglishText variant="detail" color="quietText" style={styles.hint}>
          {t("reader.tapToCopy")}
        </EnglishText>
        <SpeakerButton slow url={line.audioUrl} label={t("wordSheet.playSlowly")} />
        <SpeakerButton url={line.audioUrl} label={t("reader.playSentence")} />
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  sentence: { padding: 12, borderRadius: CORNER.control, backgroundColor: colors.page, overflow: "hidden" },
  foot: { flexDirection: "row", alignItems: "center" },
  hint: { flex: 1 },
}));
