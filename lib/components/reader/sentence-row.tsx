import { memo, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useIsPlayable } from "@/lib/audio/player";
import type { Line } from "@/lib/db/content/records";
import { UNLAYERED } from "@/lib/platform/unlayered";
import { useReaderSession, useReaderState } from "@/lib/reader/reader-session";
import { CORNER, themedStyles, useColors } from "@/lib/theme";
import { IconButton } from "../ui/button";
import { EnglishText } from "../ui/text";
import { RunningText } from "./running-text";

const BODY = { size: 26, bold: false };
const TITLE = { size: 30, bold: true };

/** A sentence or a song's line, with its icon where the reading starts and its translation beneath. */
export const SentenceRow = memo(function SentenceRow({ line, index }: { line: Line; index: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const session = useReaderSession();
  const mode = useStore(session.narrator.state, (narration) => (narration.line === index ? narration.mode : undefined));
  const translated = useReaderState((state) => state.translateAll || state.translated.has(line.id));
  const playable = useIsPlayable(line.audioUrl);
  const sounding = mode === "one" || mode === "all";
  useEffect(() => session.warm(line), [session, line]);

  return (
    <View
      testID="line"
      aria-current={mode !== undefined}
      style={[styles.row, line.startsParagraph && styles.paragraph, mode !== undefined && styles.current]}
    >
      <IconButton
        icon={!playable ? "noSound" : mode === "one" ? "stop" : sounding ? "speak" : "playSentence"}
        label={t(`reader.${!playable ? "translateSentence" : mode === "one" ? "stopSentence" : "playSentence"}`)}
        color={mode === undefined ? colors.quietText : colors.primaryText}
        style={styles.icon}
        onPress={() => session.tapLine(line, index)}
      />
      <View style={styles.texts}>
        <RunningText line={line} face={line.isTitle ? TITLE : BODY} />
        {(translated || line.isTitle) && (
          <EnglishText color="quietText" style={styles.translation}>
            {line.translation}
          </EnglishText>
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    ...UNLAYERED,
    marginHorizontal: 6,
    paddingLeft: 6,
    paddingVertical: 3,
    flexDirection: "row-reverse",
    alignItems: "flex-start",
    borderRadius: CORNER.control,
  },
  paragraph: { marginTop: 20 },
  current: { backgroundColor: colors.page },
  icon: { ...UNLAYERED, marginLeft: -4 },
  texts: { ...UNLAYERED, flex: 1 },
  translation: { paddingHorizontal: 4, paddingBottom: 10, textAlign: "right" },
}));
