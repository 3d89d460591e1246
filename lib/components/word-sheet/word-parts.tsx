import { View } from "react-native";
import type { WordPart } from "@/domain/wire/content";
import { CORNER, themedStyles } from "@/lib/theme";
import { EnglishText, HebrewText } from "../ui/text";

/** A word taken apart, from the right as it is written, with each part's English beneath it. */
export function WordParts({ parts }: { parts: readonly WordPart[] }) {
  const styles = useStyles();
  return (
    <View style={styles.parts}>
      {parts.map(({ text, gloss }, index) => (
        <View key={index} style={[styles.part, index === parts.length - 1 && styles.stem]}>
          <HebrewText size={20}>{text}</HebrewText>
          <EnglishText variant="detail" style={styles.gloss}>
            {gloss}
          </EnglishText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  parts: { flexDirection: "row-reverse", justifyContent: "flex-end", gap: 4 },
  part: {
    minWidth: 44,
    maxWidth: "35%",
    paddingHorizontal: 8,
    paddingBottom: 6,
    alignItems: "center",
    borderRadius: CORNER.control,
    backgroundColor: colors.page,
  },
  stem: { maxWidth: "100%", flexShrink: 1 },
  gloss: { textAlign: "center" },
}));
