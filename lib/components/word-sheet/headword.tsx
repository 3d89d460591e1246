import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useAfterSound } from "@/lib/audio/use-after-sound";
import { EnglishText, HebrewText } from "../ui/text";

interface HeadwordProps {
  hebrew: string;
  /** The spelling without nikud, where that is what the learner is reading. */
  plain?: string;
  translit: string | undefined;
  size: number;
  ref?: Ref<View>;
  /** Its speaker buttons. */
  children: ReactNode;
}

export function Headword({ hebrew, plain, translit, size, ref, children }: HeadwordProps) {
  // Buttons are slow to draw, and the word should not wait for them.
  const speakers = useAfterSound(children);
  return (
    <View style={styles.row}>
      <View style={styles.spellings}>
        <View ref={ref} accessible accessibilityLanguage="he" tabIndex={-1} style={styles.word}>
          <HebrewText bold size={size}>
            {hebrew}
          </HebrewText>
        </View>
        {plain !== undefined && plain !== hebrew && <HebrewText size={20}>{plain}</HebrewText>}
        <EnglishText color="quietText" style={styles.shrinking}>
          {translit}
        </EnglishText>
      </View>
      {speakers}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -8 },
  spellings: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 12 },
  word: { flexShrink: 1, outlineStyle: "solid", outlineWidth: 0 },
  shrinking: { flexShrink: 1 },
});
