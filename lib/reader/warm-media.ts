import type { ClipSource } from "@/lib/audio/clip-player";
import type { Reading } from "@/lib/db/content/records";

const AT_A_TIME = 2;

/** What a tap plays comes first, in reading order, and then what the Word sheet offers. */
function mediaOf({ lines, images, entries }: Reading): string[] {
  const urls = [
    ...lines.flatMap((line) => [line.audioUrl, ...line.tokens.map((token) => token.audioUrl)]),
    ...images.map((image) => image.url),
    ...[...entries.values()].flatMap((entry) => [entry.audioUrl, entry.image?.url]),
  ];
  return [...new Set(urls)].filter((url) => url !== undefined);
}

/** Opens a text's files ahead of the taps, which also keeps them for offline use. */
export async function warmMedia(media: ClipSource, reading: Reading, signal: AbortSignal): Promise<void> {
  const waiting = mediaOf(reading).reverse();
  async function work() {
    for (let url = waiting.pop(); url !== undefined && !signal.aborted; url = waiting.pop()) {
      // A tap on that word tries again, and tells the learner if it fails.
      await media.open(url).catch(() => undefined);
    }
  }
  await Promise.all(Array.from({ length: AT_A_TIME }, work));
}
