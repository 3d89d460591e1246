import { useEffect, useState, type ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CORNER, themedStyles } from "@/lib/theme";
import { EnglishText } from "./text";
import { ToastHost } from "./toast-host";

const DOUBLE_TAP_MS = 400;
const MARGIN = 16;

interface DialogProps {
  title: string;
  /** Ignores touches at first, so that the second half of a double tap does not answer it. */
  opensUnderFinger?: boolean;
  onClose: () => void;
  /** Buttons, the main one last. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. Back, Escape or a tap outside closes it. */
export function Dialog({ title, opensUnderFinger = false, onClose, actions, children }: DialogProps) {
  const styles = useStyles();
  // Not SafeAreaView: in a modal on iOS it has no provider, and never hears of the insets once it is laid out.
  const { top, bottom } = useSafeAreaInsets();
  const [shielded, setShielded] = useState(opensUnderFinger);
  useEffect(() => {
    const timer = setTimeout(() => setShielded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View collapsable={false} style={[styles.scrim, { paddingTop: top + MARGIN, paddingBottom: bottom + MARGIN }]}>
        {/* Takes the focus first, so that a key meant for the screen behind presses no button. */}
        <View tabIndex={-1} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.body}>
            <EnglishText variant="heading" role="heading">
              {title}
            </EnglishText>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </View>
      {shielded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      {/* A modal covers the app's own toasts. */}
      <ToastHost />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, padding: MARGIN, alignItems: "center", justifyContent: "center", backgroundColor: colors.scrim },
  dialog: {
    zIndex: 1,
    width: "100%",
    maxWidth: 480,
    maxHeight: "100%",
    borderRadius: CORNER.control,
    backgroundColor: colors.dialog,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  body: { padding: 20, paddingBottom: 8, gap: 12 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 8, padding: 12 },
}));
