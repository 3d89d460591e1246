import { useDrawerStatus, type DrawerNavigationOptions } from "expo-router/drawer";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useColors } from "@/lib/theme";
import { Archive } from "./archive";

const SLIDE_MS = 300;
const WIDEST = 420;
/** Enough of the screen behind stays in view to show where the drawer came from. */
const GAP = 28;

export function useArchiveDrawerOptions(): DrawerNavigationOptions {
  const { t } = useTranslation();
  const colors = useColors();
  const { width } = useWindowDimensions();
  return {
    headerShown: false,
    drawerType: "front",
    // A swipe closes it but does not open it: that edge is the system's Back gesture.
    swipeEdgeWidth: 0,
    overlayColor: colors.scrim,
    overlayAccessibilityLabel: t("archive.back"),
    drawerStyle: {
      width: Math.min(width - GAP, WIDEST),
      backgroundColor: colors.page,
      // In the dark, the scrim alone does not set the drawer off from the screen behind.
      borderRightWidth: 1,
      borderRightColor: colors.border,
      overflow: "hidden",
    },
  };
}

/** `inert` is for browsers, where what is hidden from a screen reader can still be reached with Tab. */
function Covered({ covered, children }: { covered: boolean; children: ReactNode }) {
  return (
    <View {...{ inert: covered }} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

export function BehindArchive({ children }: { children: ReactNode }) {
  return <Covered covered={useDrawerStatus() === "open"}>{children}</Covered>;
}

/** Once it has slid shut it holds nothing, so it reads nothing and nothing in it can be reached. */
export function ArchiveDrawer({ onClose }: { onClose: () => void }) {
  const open = useDrawerStatus() === "open";
  const [inView, setInView] = useState(open);
  if (open && !inView) setInView(true);
  useEffect(() => {
    if (open) return;
    const timer = setTimeout(() => setInView(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open]);

  return (
    inView && (
      <Covered covered={!open}>
        <Archive onClose={onClose} />
      </Covered>
    )
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
