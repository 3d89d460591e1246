import { useStore } from "zustand";
import { usePreferences } from "@/lib/stores/preferences";
import { ClipPlayer, type ClipOptions, type ClipSource } from "./clip-player";
import { openSpeaker } from "./speaker";

/** The app's one player. */
export const player = new ClipPlayer(openSpeaker);

player.setRate(usePreferences.getState().audioRate);
usePreferences.subscribe(({ audioRate }) => player.setRate(audioRate));

/** With no clip to play it still silences the last one, which the learner would take for the answer. */
export function playClip(media: ClipSource, url: string | undefined, options?: ClipOptions): void {
  if (url !== undefined) return player.play(media, url, options);
  player.stop();
  options?.onEnd?.("failed");
}

export function stopAudio(): void {
  player.stop();
}

/** False when there is no clip, or it has failed. */
export function useIsPlayable(url: string | undefined): boolean {
  return useStore(player.unavailable, (unavailable) => url !== undefined && !unavailable.has(url));
}
