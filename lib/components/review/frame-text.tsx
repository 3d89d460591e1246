import type { ComponentProps } from "react";
import { useWindowDimensions } from "react-native";
import { textSize } from "@/lib/platform/text-size";
import { EnglishText } from "../ui/text";

/** The width that the four grades need at the usual text size. */
const GRADES_WIDTH = 270;
const LARGEST_SCALE = 1.5;

/** How far the text around the card may grow. At 200% it would leave a small phone no room for the card itself. */
export function useFrameScale(): number {
  return Math.min(Math.max(useWindowDimensions().width / GRADES_WIDTH, 1), LARGEST_SCALE);
}

interface FrameTextProps extends Omit<ComponentProps<typeof EnglishText>, "variant"> {
  size: number;
  bold?: boolean;
}

/** The title, counters and controls around the card. */
export function FrameText({ size, bold = false, style, ...props }: FrameTextProps) {
  const scale = useFrameScale();
  const face = { fontSize: textSize(size, scale), fontWeight: bold ? "700" : "400" } as const;
  return <EnglishText maxFontSizeMultiplier={scale} {...props} style={[face, style]} />;
}
