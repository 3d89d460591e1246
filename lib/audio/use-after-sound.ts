import { startTransition, useEffect, useState } from "react";
import { player } from "./player";

const LONGEST_WAIT_MS = 120;

/** Lags behind `value` until the frame is drawn and a tap's clip has started, since drawing more would hold both up. */
export function useAfterSound<Value>(value: Value): Value | undefined {
  const [settled, setSettled] = useState<Value>();
  useEffect(() => {
    const settle = () => startTransition(() => setSettled(() => value));
    if (!player.starting.getState()) return settle();
    const timer = setTimeout(settle, LONGEST_WAIT_MS);
    const unsubscribe = player.starting.subscribe(settle);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [value]);
  return settled;
}
