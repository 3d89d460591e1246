import { t } from "i18next";
import { createRef, memo, useCallback, useState, useSyncExternalStore } from "react";
import { Pressable, type View } from "react-native";
import type { Token } from "@/domain/wire/content";
import type { CardState } from "@/domain/wire/learner";
import type { Line } from "@/lib/db/content/records";
import { promptPress } from "@/lib/platform/prompt-press";
import { UNLAYERED } from "@/lib/platform/unlayered";
import { useReaderSession } from "@/lib/reader/reader-session";
import { themedStyles } from "@/lib/theme";
import { HebrewText, MARKED_AS_HEBREW } from "../ui/text";

const LONG_PRESS_MS = 450;

export interface Face {
  size: number;
  bold: boolean;
}

interface WordProps {
  line: Line;
  token: Token;
  text: string;
  face: Face;
  leftToRight: boolean;
  state: CardState | undefined;
  /** Half a space on each side is part of the target, so that no tap falls between two words. */
  padLeft: number;
  padRight: number;
}

export const LEFT_TO_RIGHT = { lang: "en", dir: "ltr", accessibilityLanguage: "en" };

export const Word = memo(function Word({ line, token, text, face, leftToRight, state, padLeft, padRight }: WordProps) {
  const session = useReaderSession();
  const styles = useStyles();
  const [view] = useState(createRef<View>);
  const [actions] = useState(() => [{ name: "longpress", label: t("reader.openSentence") }]);
  const highlight = useSyncExternalStore(
    useCallback((onChange) => session.highlights.watch(token, onChange), [session, token]),
    () => session.highlights.of(token),
  );
  const standing = state === undefined ? undefined : state === "mastered" ? "mastered" : "saved";
  const note = standing && t(`reader.underlines.${standing}`);
  // A number is read out in Hebrew, though it is written from the left.
  const language = leftToRight && !/^\d/.test(text) ? LEFT_TO_RIGHT : MARKED_AS_HEBREW;
  const hold = () => session.holdLine(line);
  return (
    <Pressable
      ref={view}
      testID="word"
      role="button"
      {...{ lang: language.lang, "aria-roledescription": note }}
      accessibilityLanguage={language.accessibilityLanguage}
      accessibilityHint={note}
      aria-expanded={highlight === "tapped" ? true : undefined}
      delayLongPress={LONG_PRESS_MS}
      {...promptPress(() => session.tapWord({ line, token }, view.current), hold)}
      accessibilityActions={actions}
      onAccessibilityAction={hold}
      style={({ pressed }) => [
        styles.word,
        { paddingLeft: padLeft, paddingRight: padRight },
        (pressed || highlight !== undefined) && styles.highlighted,
      ]}
    >
      <HebrewText
        {...face}
        {...language}
        selectable={false}
        color={highlight === "tapped" ? "primaryText" : "text"}
        style={[styles.text, standing !== undefined && styles[standing]]}
      >
        {text}
      </HebrewText>
    </Pressable>
  );
});

const useStyles = themedStyles((colors) => ({
  word: { ...UNLAYERED, maxWidth: "100%", borderRadius: 6 },
  highlighted: { backgroundColor: colors.primaryTint },
  text: { ...UNLAYERED, borderBottomWidth: 2, borderColor: "transparent" },
  saved: { borderColor: colors.accent },
  mastered: { borderColor: colors.success },
}));
