import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { onForeground } from "@/lib/platform/foreground";

/** Timers stand still while a device sleeps, so the clock is asked often rather than set for midnight. */
const MINUTE_MS = 60_000;

/** The time, kept right to the minute while the screen shows. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNow((shown) => (Math.abs(Date.now() - shown.getTime()) < 1000 ? shown : new Date()));
      tick();
      const timer = setInterval(tick, MINUTE_MS);
      const unsubscribe = onForeground(tick);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, []),
  );
  return now;
}
