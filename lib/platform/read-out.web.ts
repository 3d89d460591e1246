import type { View } from "react-native";

/** On the web a View is its element. It needs a tabIndex. */
export function readOut(view: View | null): void {
  (view as HTMLElement | null)?.focus({ preventScroll: true });
}
