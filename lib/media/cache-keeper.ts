import { addDays, israelDay } from "@/domain/calendar";
import { RECENT_DAYS } from "@/domain/wire/content";
import {
  evictTextsBefore,
  forgetAllMediaUses,
  forgetMediaUses,
  noteMediaUse,
  readMediaUsedBefore,
} from "@/lib/db/content/eviction";
import { itemsOf, readIssue } from "@/lib/db/content/items";
import type { Database } from "@/lib/db/database";
import type { LearnerDb } from "@/lib/db/learner/learner-db";
import {
  keepMedia,
  noteItemOpened,
  readItemsOpenedSince,
  readKeptMedia,
  readWordsWithoutKeptMedia,
  type QueuedWord,
} from "@/lib/db/learner/offline-needs";
import { isFullDisk } from "@/lib/explain";
import type { MediaCache, MediaKeeper } from "./media-cache";
import { mediaOfWords, type WordNeeds } from "./needs";

/** How long an old item stays after it is opened. */
export const OPENED_DAYS = 3;
/** Downloads that nobody is waiting for leave this much free, so that a review can always be stored. */
export const RESERVE_BYTES = 20_000_000;

interface SharedCache {
  content: Database;
  media: MediaCache;
}

/** Evicts from the shared cache, sparing what one learner needs. */
export class CacheKeeper implements MediaKeeper {
  /** The item that the Reader last showed. It may still be open, however long ago that was. */
  openItemId: string | undefined;

  constructor(
    private readonly cache: SharedCache,
    private readonly db: LearnerDb,
  ) {}

  get today(): string {
    return israelDay(this.db.now());
  }

  noteUse(urls: readonly string[]): Promise<void> {
    return this.withRoom(() => noteMediaUse(this.cache.content, urls, this.today));
  }

  noteOpened(itemId: string): Promise<void> {
    this.openItemId = itemId;
    return noteItemOpened(this.db, itemId, this.today, addDays(this.today, -OPENED_DAYS));
  }

  /** Spares these words' files from now on, and returns them. */
  async keepMediaOf(words: readonly QueuedWord[]): Promise<WordNeeds[]> {
    const needs = await mediaOfWords(this.cache.content, words);
    await keepMedia(
      this.db,
      needs.map(({ word, own, conjugations }) => ({ ticket: word.ticket, urls: [...own, ...conjugations] })),
    );
    return needs;
  }

  async withRoom<Result>(write: () => Promise<Result>): Promise<Result> {
    for (;;) {
      try {
        return await write();
      } catch (error) {
        if (!isFullDisk(error) || !(await this.evictOldestMedia())) throw error;
      }
    }
  }

  requireReserve(): Promise<void> {
    return this.withRoom(async () => {
      if ((await this.cache.media.freeBytes()) < RESERVE_BYTES) throw new Error("The disk is full, or nearly");
    });
  }

  /** Drops the texts and files that are past their 30 days. */
  async evictExpired(): Promise<void> {
    const { content } = this.cache;
    const firstKeptDay = addDays(this.today, -RECENT_DAYS);
    await evictTextsBefore(content, firstKeptDay, [
      ...itemsOf(await readIssue(content, this.today)).map(({ id }) => id),
      ...(await readItemsOpenedSince(this.db, addDays(this.today, -OPENED_DAYS))),
      ...(this.openItemId === undefined ? [] : [this.openItemId]),
    ]);
    for (;;) {
      const urls = (await readMediaUsedBefore(content, firstKeptDay)).map(({ url }) => url);
      if (urls.length === 0) return;
      // What a saved word needs is then not looked at for another 30 days.
      await this.noteUse([...(await this.evictUnlessKept(urls))]);
    }
  }

  /** Returns whether there was any to evict. What was wanted today is spared. */
  private async evictOldestMedia(): Promise<boolean> {
    let page = await readMediaUsedBefore(this.cache.content, this.today);
    while (page.length > 0) {
      const oldest = page.filter(({ usedOn }) => usedOn === page[0]?.usedOn);
      const kept = await this.evictUnlessKept(oldest.map(({ url }) => url));
      if (kept.size < oldest.length) return true;
      page = await readMediaUsedBefore(this.cache.content, this.today, oldest.at(-1));
    }
    return false;
  }

  /** Returns the files that it spared. */
  private async evictUnlessKept(urls: string[]): Promise<Set<string>> {
    // A word saved a moment ago, or offline, may not have had its turn to download.
    for (let words; (words = await readWordsWithoutKeptMedia(this.db)).length > 0;) await this.keepMediaOf(words);

    const kept = await readKeptMedia(this.db, urls);
    const evicted = urls.filter((url) => !kept.has(url));
    for (const url of evicted) await this.cache.media.remove(url);
    await forgetMediaUses(this.cache.content, evicted);
    return kept;
  }
}

/** Which files and old texts are here tells what a learner saved and opened, so deleting their data takes these too. */
export async function clearTracesOfUse({ content, media }: SharedCache, now: Date): Promise<void> {
  await media.removeAll();
  await forgetAllMediaUses(content);
  await evictTextsBefore(content, addDays(israelDay(now), -RECENT_DAYS), []);
}
