import { stripNikud } from "@/domain/nikud";
import type { Store } from "@/server/store";
import type { Manuscript } from "./manuscript";
import { PublishingError } from "./publishing-error";

/** The share of its words that a text keeps through a correction. */
const MIN_WORDS_KEPT = 0.5;

function overlap(before: readonly string[], after: readonly string[]): number {
  const [old, fresh] = [new Set(before.map(stripNikud)), new Set(after.map(stripNikud))];
  return [...fresh].filter((word) => old.has(word)).length / Math.max(old.size, fresh.size);
}

export function refuseSharedIds(manuscripts: readonly Manuscript[]): void {
  const paths = new Map<string, string>();
  for (const { itemId, path } of manuscripts) {
    const other = paths.get(itemId);
    if (other !== undefined)
      throw new PublishingError(`${other} and ${path} would both be "${itemId}". Give one an "Id:" line.`);
    paths.set(itemId, path);
  }
}

/**
 * A correction keeps the date and most words, or moves the date and keeps every word.
 * Tomorrow's forecast, typed over today's, does neither.
 */
export async function refuseOverwrite(store: Store, manuscript: Manuscript): Promise<void> {
  const { itemId, path, source, sentences } = manuscript;
  const stored = await store.content.readItem(itemId);
  const [item] = stored.items;
  if (item === undefined) return;

  const kept = overlap(
    stored.tokens.map(({ surfaceNikud }) => surfaceNikud),
    sentences.flatMap(({ words }) => words.map(({ analysis }) => analysis.surface)),
  );
  if (kept < (item.publishDate === source.header?.publishDate ? MIN_WORDS_KEPT : 1)) {
    const advice = 'If this is a new text, give it an "Id:" line of its own. To replace the old one, add --replace.';
    throw new PublishingError(
      `${path}: "${itemId}" is already "${item.titleTranslation}" of ${item.publishDate}. ${advice}`,
    );
  }
}
