import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { createContext, memo, use, useCallback, useEffect, useRef, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAfterSound } from "@/lib/audio/use-after-sound";
import { onDismiss } from "@/lib/platform/dismiss";
import { CORNER, themedStyles } from "@/lib/theme";
import { IconButton } from "../ui/button";

const AT_ONCE = { duration: 1 };

export interface SheetPage {
  /** A new id starts the page from its top. */
  id: string;
  /** The answer itself, which is drawn in the very next frame. The rest follows as soon as that is out. */
  lead: ReactNode;
  body: ReactNode;
  /** Docked at the bottom, beside the close button. */
  actions: ReactNode;
}

interface SheetFrameProps {
  /** The sheet is open while there is one. */
  page: SheetPage | undefined;
  height: number;
  onClose: () => void;
}

/** Carries the page past the sheet and its scroll view, which are slow to redraw. */
const PageContext = createContext<SheetPage | undefined>(undefined);
/** The page whose lead is already drawn. While that is an earlier one, it must be neither seen nor used. */
const SettledPageContext = createContext<SheetPage | undefined>(undefined);

/**
 * Covers the bottom of its parent and leaves the rest usable. While closed it waits in place, unseen,
 * so that a tap draws the answer in the next frame rather than after a mount and a slide.
 */
export function SheetFrame({ page, height, onClose }: SheetFrameProps) {
  const styles = useStyles();
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const open = page !== undefined;
  const settled = useAfterSound(page);

  useFocusEffect(useCallback(() => (open ? onDismiss(onClose) : undefined), [open, onClose]));
  useEffect(() => {
    const frame = requestAnimationFrame(() => scroller.current?.scrollTo({ y: 0, animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [page?.id]);

  return (
    <View aria-hidden={!open} collapsable={false} style={open ? styles.open : styles.closed}>
      <PageContext value={page}>
        <SettledPageContext value={settled}>
          <Sheet height={height} scroller={scroller} onClose={onClose} />
        </SettledPageContext>
      </PageContext>
    </View>
  );
}

type SheetProps = Omit<SheetFrameProps, "page"> & { scroller: RefObject<BottomSheetScrollViewMethods | null> };

const Sheet = memo(function Sheet({ height, scroller, onClose }: SheetProps) {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  function onSwipedAway() {
    onClose();
    requestAnimationFrame(() => sheet.current?.snapToIndex(0, AT_ONCE));
  }
  return (
    <BottomSheet
      ref={sheet}
      snapPoints={[height]}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableOverDrag={false}
      // Otherwise it hides spare height below the screen, which a browser can scroll into view.
      detached
      animateOnMount={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Ground}
      handleComponent={null}
      onClose={onSwipedAway}
    >
      {/* Part of the content, since a quick finger leaves a handle this thin before a drag has begun. */}
      <View style={styles.handle} />
      <Page onClose={onClose}>
        <BottomSheetScrollView ref={scroller} contentContainerStyle={styles.body}>
          <Body />
        </BottomSheetScrollView>
      </Page>
    </BottomSheet>
  );
});

const Ground = () => <View style={useStyles().ground} />;

function useSettledPage() {
  const page = use(PageContext);
  const settled = use(SettledPageContext);
  return { page, settled, stale: settled?.id !== page?.id };
}

function Body() {
  const styles = useStyles();
  const { page, settled, stale } = useSettledPage();
  return (
    <>
      {page?.lead}
      <View testID="word-details" style={[styles.rest, stale && styles.unseen]}>
        {settled?.body}
      </View>
    </>
  );
}

function Page({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { page, settled, stale } = useSettledPage();
  const whileOpen = { testID: "word-sheet", role: "dialog", "aria-label": t("wordSheet.label") } as const;
  return (
    <View {...(page && whileOpen)} collapsable={false} onAccessibilityEscape={onClose} style={styles.page}>
      {children}
      <View style={stale && styles.untouchable}>{settled && <Dock actions={settled.actions} onClose={onClose} />}</View>
    </View>
  );
}

const Dock = memo(function Dock({ actions, onClose }: { actions: ReactNode; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.dock, { marginBottom: useSafeAreaInsets().bottom }]}>
      <View style={styles.actions}>{actions}</View>
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  open: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  closed: { ...StyleSheet.absoluteFill, pointerEvents: "none", opacity: 0, zIndex: -1 },
  ground: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.dialog,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    boxShadow: `0 -2px 12px ${colors.ripple}`,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: 6,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  page: { flex: 1 },
  body: { paddingHorizontal: 16, paddingBottom: 12 },
  rest: { paddingTop: 6, gap: 6 },
  unseen: { display: "none" },
  untouchable: { pointerEvents: "none" },
  dock: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    padding: 8,
    paddingLeft: 16,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  actions: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
}));
