import { useEffect, useState } from "react";
import { israelDay } from "@/domain/calendar";
import { onForeground } from "@/lib/platform/foreground";

/** Timers stand still while a device sleeps, so the clock is asked often rather than set for midnight. */
const CHECK_EVERY_MS = 30_000;

export function useIsraelDay(): string {
  const [day, setDay] = useState(() => israelDay(new Date()));
  useEffect(() => {
    const check = () => setDay(israelDay(new Date()));
    const timer = setInterval(check, CHECK_EVERY_MS);
    const unsubscribe = onForeground(check);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return day;
}
