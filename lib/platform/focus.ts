import { AccessibilityInfo, type View } from "react-native";

/** Takes a screen reader, or a browser's keyboard, to the view. */
export function moveFocusTo(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
