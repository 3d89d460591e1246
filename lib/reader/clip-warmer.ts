import pLimit from "p-limit";
import type { ClipSource } from "@/lib/audio/clip-player";
import type { Line } from "@/lib/db/content/records";

const AT_A_TIME = 2;
/** Lets the line be drawn first. */
const DELAY_MS = 100;

/** Opens the clips of each line that is on or near the screen, so that a tap waits for nothing. */
export function createClipWarmer(media: ClipSource): (line: Line) => () => void {
  const limit = pLimit(AT_A_TIME);
  return (line) => {
    let wanted = true;
    const timer = setTimeout(() => {
      for (const { audioUrl } of [...line.tokens, line]) {
        // If it fails, a tap tries again and tells the learner.
        if (audioUrl !== undefined) limit(async () => wanted && media.open(audioUrl)).catch(() => undefined);
      }
    }, DELAY_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  };
}
