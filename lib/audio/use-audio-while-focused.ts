import { useFocusEffect } from "expo-router";
import { onForeground } from "@/lib/platform/foreground";
import { onReconnect } from "@/lib/platform/reconnect";
import { player } from "./player";

/** The next screen can gain focus before the last one loses it, and then they share the player. */
let holders = 0;

function holdPlayer(): () => void {
  holders++;
  player.prepare();
  const retry = () => player.forgetFailures();
  const unsubscribers = [onReconnect(retry), onForeground(retry)];
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    if (--holders === 0) player.release();
    else player.stop();
  };
}

/** For each screen that plays sound: leaving it stops the sound and releases the player. */
export function useAudioWhileFocused(): void {
  useFocusEffect(holdPlayer);
}
