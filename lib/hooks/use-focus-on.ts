import { useEffect, useRef, type RefObject } from "react";
import type { View } from "react-native";
import { moveFocusTo } from "@/lib/platform/focus";

/** Long enough for the whole view to be drawn, which a screen reader needs, and for quick taps to skip it. */
const SETTLE_MS = 400;

/** A ref for the view that a screen reader or keyboard should go to whenever `subject` changes. */
export function useFocusOn(subject: unknown): RefObject<View | null> {
  const view = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => view.current && moveFocusTo(view.current), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return view;
}
