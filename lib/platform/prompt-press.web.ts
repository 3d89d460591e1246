import type { TouchEvent } from "react";

/** A finger that moves further than this is dragging. */
const SLOP = 10;

let finger: { x: number; y: number; held: boolean } | undefined;

/**
 * A browser acts out a whole mouse before its click, which takes as long as drawing the answer. After a long press
 * that click would also land on whatever has opened under the finger.
 */
export function promptPress(onPress: () => void, onLongPress?: () => void) {
  function hold() {
    if (finger !== undefined) finger.held = true;
    onLongPress?.();
  }
  return {
    onPress,
    onLongPress: onLongPress && hold,
    onTouchStart({ touches }: TouchEvent) {
      const only = touches.length === 1 ? touches[0] : undefined;
      finger = only && { x: only.clientX, y: only.clientY, held: false };
    },
    onTouchEnd(event: TouchEvent) {
      const [start, end] = [finger, event.changedTouches[0]];
      finger = undefined;
      // A touch that scrolled the page cannot be cancelled.
      if (start === undefined || end === undefined || !event.cancelable) return;
      event.preventDefault();
      if (!start.held && Math.hypot(end.clientX - start.x, end.clientY - start.y) <= SLOP) onPress();
    },
  };
}
