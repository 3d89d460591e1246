import type { ReactNode } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";
import { CORNER, themedStyles } from "@/lib/theme";
import { EnglishText } from "./text";

/** A scrolling page of sections. It takes the focus, so that a keyboard can scroll one that has no controls. */
export function SectionPage(props: ScrollViewProps) {
  const styles = useStyles();
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page} {...props} />;
}

export function SectionTitle({ text }: { text: string }) {
  return (
    <EnglishText role="heading" aria-level={2} variant="strong" color="quietText" style={useStyles().title}>
      {text}
    </EnglishText>
  );
}

/** A surface under a quiet heading. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role={title === undefined ? undefined : "group"} aria-label={title} style={styles.section}>
      {title !== undefined && <SectionTitle text={title} />}
      <View style={styles.surface}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { padding: 12, paddingTop: 4, gap: 16 },
  section: { gap: 6 },
  title: { paddingHorizontal: 4 },
  surface: { borderRadius: CORNER.control, backgroundColor: colors.surface, overflow: "hidden" },
}));
