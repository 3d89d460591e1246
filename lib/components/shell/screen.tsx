import type { ReactNode } from "react";
import { SafeAreaView, type Edge } from "react-native-safe-area-context";
import { themedStyles } from "@/lib/theme";
import { CrashBoundary } from "./crash-boundary";

interface ScreenProps {
  /** Stays usable when the rest of the screen crashes. */
  header?: ReactNode;
  /** Set where a bar or sheet of the screen's own reaches the bottom edge, and keeps clear of the home bar itself. */
  openBottom?: boolean;
  ground?: "page" | "surface";
  children: ReactNode;
}

const ABOVE_BOTTOM: Edge[] = ["top", "left", "right"];

/** Every route sits in one of these. */
export function Screen({ header, openBottom = false, ground = "page", children }: ScreenProps) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={openBottom ? ABOVE_BOTTOM : undefined} style={styles[ground]}>
      {header}
      <CrashBoundary>{children}</CrashBoundary>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  surface: { flex: 1, backgroundColor: colors.surface },
}));
