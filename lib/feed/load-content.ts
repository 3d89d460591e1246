import { MAX_LEXEME_IDS_PER_CALL } from "@/domain/wire/content";
import type { Learner } from "@/lib/account/learner";
import { missingEntryIds } from "@/lib/db/content/entries";
import { importBundle } from "@/lib/db/content/import";
import { lexemeIdsIn, readReading } from "@/lib/db/content/readings";
import type { Reading } from "@/lib/db/content/records";
import { refusedWith } from "@/lib/api/api";

type ContentAccess = Pick<Learner, "content" | "session">;

/** For the Reader: the item also stays in the cache for a while, and its media download. */
export async function loadReading(
  learner: ContentAccess & Pick<Learner, "downloads">,
  itemId: string,
): Promise<Reading | null> {
  const reading = await fetchReading(learner, itemId);
  if (reading !== null) learner.downloads.itemOpened(itemId);
  return reading;
}

/** From the cache, or else from the backend. Null when the item is unknown or withdrawn. */
export async function fetchReading({ content, session }: ContentAccess, itemId: string): Promise<Reading | null> {
  const cached = await readReading(content, itemId);
  if (cached !== undefined && cached.entries.size === lexemeIdsIn(cached).length) return cached;
  try {
    const bundle = await session.call((api, token) => api.item(token, itemId));
    // Queued together, or the item's header from the feed, or an eviction, could take the text in between.
    const [, reading] = await Promise.all([importBundle(content, bundle), readReading(content, itemId)]);
    return reading ?? null;
  } catch (error) {
    if (refusedWith(error, 404)) return null;
    if (cached === undefined) throw error;
    return cached;
  }
}

/** Returns whether any was missing. */
export async function downloadMissingEntries({ content, session }: ContentAccess, ids: string[]): Promise<boolean> {
  const missing = await missingEntryIds(content, ids);
  for (let start = 0; start < missing.length; start += MAX_LEXEME_IDS_PER_CALL) {
    const batch = missing.slice(start, start + MAX_LEXEME_IDS_PER_CALL);
    await importBundle(content, await session.call((api, token) => api.lexemes(token, batch)));
  }
  return missing.length > 0;
}
