import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import { textSize } from "@/lib/platform/text-size";
import { HEBREW_FONT, HEBREW_LINE_HEIGHT, MAX_TEXT_SCALE, themedStyles, type Colors } from "@/lib/theme";

interface EnglishTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: keyof Colors;
}

export function EnglishText({ variant = "body", color = "text", style, ...props }: EnglishTextProps) {
  const inks = useInks();
  return <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} style={[variants[variant], inks[color], style]} />;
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
  const inks = useInks();
  const face = [bold ? styles.bold : styles.regular, hebrewSize(size), inks[color]];
  return (
    <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} {...MARKED_AS_HEBREW} {...props} style={[styles.hebrew, face, style]}>
      {typeof children === "string" && LATIN_BEFORE_HEBREW.test(children) ? RIGHT_TO_LEFT_MARK + children : children}
    </Text>
  );
}

// Texts come by the hundred, and a style from a sheet is worked out once, where an inline one is on every render.
const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const hebrewSizes: Record<number, TextStyle> = {};
const hebrewSize = (size: number) =>
  (hebrewSizes[size] ??= StyleSheet.create({
    face: { fontSize: textSize(size), lineHeight: textSize(size * HEBREW_LINE_HEIGHT) },
  }).face);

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
  regular: { fontFamily: HEBREW_FONT.regular },
  bold: { fontFamily: HEBREW_FONT.bold },
});
