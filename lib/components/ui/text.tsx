import { StyleSheet, Text, type TextProps } from "react-native";
import { textSize } from "@/lib/platform/text-size";
import { HEBREW_FONT, HEBREW_LINE_HEIGHT, MAX_TEXT_SCALE, useColors, type Colors } from "@/lib/theme";

interface EnglishTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: keyof Colors;
}

export function EnglishText({ variant = "body", color = "text", style, ...props }: EnglishTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
      style={[variants[variant], { color: colors[color] }, style]}
    />
  );
}

interface HebrewTextProps extends TextProps {
  size?: number;
  bold?: boolean;
  color?: keyof Colors;
}

/** `lang` and `dir` are for browsers, and `accessibilityLanguage` is for VoiceOver. */
export const MARKED_AS_HEBREW = { lang: "he", dir: "rtl", accessibilityLanguage: "he" };

/** Android ignores `writingDirection`, and takes a text's direction from its first letter or from this mark. */
export const RIGHT_TO_LEFT_MARK = "\u200F";
const LATIN_BEFORE_HEBREW = /^[^a-z\u05D0-\u05EA]*[a-z].*[\u05D0-\u05EA]/i;

export function HebrewText({ size = 22, bold = false, color = "text", style, children, ...props }: HebrewTextProps) {
  const colors = useColors();
  const face = {
    color: colors[color],
    fontFamily: bold ? HEBREW_FONT.bold : HEBREW_FONT.regular,
    fontSize: textSize(size),
    lineHeight: textSize(size * HEBREW_LINE_HEIGHT),
  };
  return (
    <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} {...MARKED_AS_HEBREW} {...props} style={[styles.hebrew, face, style]}>
      {typeof children === "string" && LATIN_BEFORE_HEBREW.test(children) ? RIGHT_TO_LEFT_MARK + children : children}
    </Text>
  );
}

const variants = StyleSheet.create({
  title: { fontSize: textSize(22), fontWeight: "700" },
  heading: { fontSize: textSize(18), fontWeight: "700" },
  body: { fontSize: textSize(16) },
  strong: { fontSize: textSize(16), fontWeight: "600" },
  detail: { fontSize: textSize(14) },
  caption: { fontSize: textSize(12) },
});

const styles = StyleSheet.create({
  hebrew: { writingDirection: "rtl", textAlign: "right" },
});
