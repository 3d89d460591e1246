import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import {
  createContext,
  memo,
  use,
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from "react";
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

// These carry the page past the sheet and its scroll view, which are slow to redraw, to the parts that show it.
const OpenContext = createContext(false);
const PageContext = createContext<SheetPage | undefined>(undefined);
/** The page whose lead is already drawn. While that is an earlier one, it must be neither seen nor used. */
const SettledPageContext = createContext<SheetPage | undefined>(undefined);

/**
 * Covers the bottom of its parent and leaves the rest usable. While closed it waits in place, unseen,
 * so that a tap draws the answer in the next frame rather than after a mount and a slide.
 */
export function SheetFrame({ page, height, onClose }: SheetFrameProps) {
  return (
    <OpenContext value={page !== undefined}>
      <PageContext value={page}>
        <SettledPageContext value={useAfterSound(page)}>
          <Sheet height={height} onClose={onClose} />
        </SettledPageContext>
      </PageContext>
    </OpenContext>
  );
}

type Closable = Pick<SheetFrameProps, "onClose">;

const Sheet = memo(function Sheet({ height, onClose }: Omit<SheetFrameProps, "page">) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  function onSwipedAway() {
    onClose();
    requestAnimationFrame(() => sheet.current?.snapToIndex(0, AT_ONCE));
  }
  return (
    <Veil onClose={onClose}>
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
        <Panel label={t("wordSheet.label")} onClose={onClose}>
          <BottomSheetScrollView ref={scroller} contentContainerStyle={styles.body}>
            <Body scroller={scroller} />
          </BottomSheetScrollView>
          <Footer onClose={onClose} />
        </Panel>
      </BottomSheet>
    </Veil>
  );
});

const Ground = () => <View style={useStyles().ground} />;

function Veil({ onClose, children }: PropsWithChildren<Closable>) {
  const styles = useStyles();
  const open = use(OpenContext);
  useFocusEffect(useCallback(() => (open ? onDismiss(onClose) : undefined), [open, onClose]));
  return (
    <View aria-hidden={!open} collapsable={false} style={open ? styles.open : styles.closed}>
      {children}
    </View>
  );
}

function Panel({ label, onClose, children }: PropsWithChildren<Closable & { label: string }>) {
  const styles = useStyles();
  const whileOpen = use(OpenContext) && ({ testID: "word-sheet", role: "dialog", "aria-label": label } as const);
  return (
    <View {...whileOpen} collapsable={false} onAccessibilityEscape={onClose} style={styles.page}>
      {children}
    </View>
  );
}

function useSettledPage() {
  const page = use(PageContext);
  const settled = use(SettledPageContext);
  return { page, settled, stale: settled?.id !== page?.id };
}

function Body({ scroller }: { scroller: RefObject<BottomSheetScrollViewMethods | null> }) {
  const styles = useStyles();
  const { page, settled, stale } = useSettledPage();
  useEffect(() => {
    const frame = requestAnimationFrame(() => scroller.current?.scrollTo({ y: 0, animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [scroller, page?.id]);
  return (
    <>
      {page?.lead}
      <View testID="word-details" style={[styles.rest, stale && styles.unseen]}>
        {settled?.body}
      </View>
    </>
  );
}

function Footer({ onClose }: Closable) {
  const styles = useStyles();
  const { settled, stale } = useSettledPage();
  return (
    <View style={stale && styles.untouchable}>{settled && <Dock actions={settled.actions} onClose={onClose} />}</View>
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
