import { AccessibilityInfo, type View } from "react-native";

/** Moves a screen reader to content that has replaced the control it was on. */
export function readOut(view: View | null): void {
  if (view !== null) AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
