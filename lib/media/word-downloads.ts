import type { Learner } from "@/lib/account/learner";
import { readEntriesStoredAfter } from "@/lib/db/content/entries";
import { advanceWords, queueAllWords, queueWordsOf, type QueuedWord } from "@/lib/db/learner/offline-needs";
import { readMeta, writeMeta } from "@/lib/db/meta";
import type { CacheKeeper } from "./cache-keeper";
import type { FileFetcher } from "./file-fetcher";
import type { WordNeeds } from "./needs";

type Databases = Pick<Learner, "content" | "db">;

/** Queues the words that were complete and may no longer be. With nothing changed it reads four rows. */
export async function queueOutdatedWords({ content, db }: Databases): Promise<void> {
  // Both databases hold one random claim. If they differ, the cache is new or another learner has evicted from it.
  const claim = await readMeta(db.database, "cacheClaim");
  if (claim === undefined || claim !== (await readMeta(content, "cacheClaim"))) {
    const newClaim = db.newId();
    await queueAllWords(db, newClaim);
    await content.transaction((sql) => writeMeta(sql, "cacheClaim", newClaim));
  }
  const { ids, last } = await readEntriesStoredAfter(content, Number(await readMeta(db.database, "lastEntrySeen")));
  if (ids.length > 0) await queueWordsOf(db, ids, last);
}

const nextFilesOf = ({ word, own, conjugations }: WordNeeds) => (word.onlyConjugationsLeft === 1 ? conjugations : own);
const ticketsOf = (needs: WordNeeds[]) => needs.map(({ word }) => word.ticket);

/** Takes each word one step on. Returns the tickets of those that a failed file held back. */
export async function downloadWordMedia(
  { db, keeper, fetcher }: Pick<Learner, "db"> & { keeper: CacheKeeper; fetcher: FileFetcher },
  words: QueuedWord[],
): Promise<number[]> {
  const needs = await keeper.withRoom(() => keeper.keepMediaOf(words));
  const missing = await fetcher.missingAmong(needs.flatMap(nextFilesOf));
  await keeper.noteUse(missing);
  const failed = await fetcher.fetch(missing);

  const heldBack = needs.filter((need) => nextFilesOf(need).some((url) => failed.has(url)));
  const advanced = needs.filter((need) => !heldBack.includes(need));
  const hasMore = ({ word, conjugations }: WordNeeds) => word.onlyConjugationsLeft === 0 && conjugations.length > 0;
  await advanceWords(db, {
    finished: ticketsOf(advanced.filter((need) => !hasMore(need))),
    conjugationsLeft: ticketsOf(advanced.filter(hasMore)),
  });
  return ticketsOf(heldBack);
}
