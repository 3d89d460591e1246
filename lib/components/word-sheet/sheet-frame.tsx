import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { memo, useCallback, useLayoutEffect, useMemo, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { onDismiss } from "@/lib/platform/dismiss";
import { CORNER, themedStyles } from "@/lib/theme";
import { IconButton } from "../ui/button";

const AT_ONCE = { duration: 1 };

interface SheetFrameProps {
  open: boolean;
  height: number;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the bottom of its parent and leaves the rest usable. While closed it waits in place, unseen,
 * so that a tap draws the answer in the next frame rather than after a mount and a slide.
 */
export const SheetFrame = memo(function SheetFrame({ open, height, onClose, children }: SheetFrameProps) {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const swipedAway = useRef(false);
  const snapPoints = useMemo(() => [height], [height]);

  useFocusEffect(useCallback(() => (open ? onDismiss(onClose) : undefined), [open, onClose]));
  useLayoutEffect(() => {
    if (swipedAway.current) sheet.current?.snapToIndex(0, AT_ONCE);
    swipedAway.current = false;
  }, [open]);

  const onSwipedAway = useCallback(() => {
    swipedAway.current = true;
    onClose();
  }, [onClose]);

  const content = useMemo(
    () => (
      <BottomSheet
        ref={sheet}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableOverDrag={false}
        animateOnMount={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Ground}
        handleComponent={Handle}
        onClose={onSwipedAway}
      >
        {children}
      </BottomSheet>
    ),
    [snapPoints, onSwipedAway, children],
  );

  return (
    <View aria-hidden={!open} collapsable={false} style={[StyleSheet.absoluteFill, open ? styles.open : styles.closed]}>
      {content}
    </View>
  );
});

function Ground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().ground]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

interface SheetPageProps {
  /** Docked at the bottom, beside the close button. */
  actions: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPage({ actions, onClose, children }: SheetPageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      testID="word-sheet"
      role="dialog"
      aria-label={t("wordSheet.label")}
      onAccessibilityEscape={onClose}
      style={[styles.page, { paddingBottom: bottom }]}
    >
      <BottomSheetScrollView contentContainerStyle={styles.body}>{children}</BottomSheetScrollView>
      <View style={styles.dock}>
        <View style={styles.actions}>{actions}</View>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  open: { pointerEvents: "box-none" },
  closed: { pointerEvents: "none", opacity: 0 },
  ground: {
    backgroundColor: colors.dialog,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  handle: { alignSelf: "center", width: 36, height: 4, margin: 8, borderRadius: 2, backgroundColor: colors.border },
  page: { flex: 1 },
  body: { paddingHorizontal: 16, paddingBottom: 12, gap: 8 },
  dock: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    padding: 8,
    paddingLeft: 16,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  actions: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 8 },
}));
