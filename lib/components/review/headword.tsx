import { useWindowDimensions } from "react-native";
import { stripNikud } from "@/domain/nikud";
import { textSize } from "@/lib/platform/text-size";
import { HEBREW_LINE_HEIGHT, MAX_TEXT_SCALE } from "@/lib/theme";
import { HebrewText } from "../ui/text";

const SIZE = 40;
/** A wide bold letter, as a share of the font's size. */
const LETTER_WIDTH = 0.62;
const CARD_MARGINS = 56;

/** As large as its longest word can be without breaking across lines. */
export function Headword({ text, testID }: { text: string; testID: string }) {
  const { width } = useWindowDimensions();
  const letters = Math.max(
    ...stripNikud(text)
      .split(" ")
      .map((word) => word.length),
  );
  const largest = (width - CARD_MARGINS) / (letters * LETTER_WIDTH);
  const size = Math.min(SIZE, largest);
  const scale = Math.min(largest / size, MAX_TEXT_SCALE);
  const face = { fontSize: textSize(size, scale), lineHeight: textSize(size * HEBREW_LINE_HEIGHT, scale) };
  return (
    <HebrewText testID={testID} bold maxFontSizeMultiplier={scale} style={[face, { textAlign: "center" }]}>
      {text}
    </HebrewText>
  );
}
