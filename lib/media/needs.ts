import { groupBy } from "@/domain/group-by";
import { readConjugationsOf, readEntries } from "@/lib/db/content/entries";
import type { Entry, Reading } from "@/lib/db/content/records";
import type { Database } from "@/lib/db/database";
import type { QueuedWord } from "@/lib/db/learner/offline-needs";

export interface WordNeeds {
  word: QueuedWord;
  /** What a review shows and plays. */
  own: string[];
  conjugations: string[];
}

/** Only a path on the backend can be fetched, and a synced row may hold anything. */
function distinctPaths(urls: (string | undefined)[]): string[] {
  return [...new Set(urls)].filter((url): url is string => url?.startsWith("/") === true);
}

const entryUrls = (entry: Entry | undefined) => [entry?.audioUrl, entry?.image?.url];

/** Every file of these items, the most useful first: what shows at once, what a tap plays, then what lies deeper. */
export async function mediaOfReadings(content: Database, readings: readonly Reading[]): Promise<string[]> {
  const entries = readings.flatMap((reading) => [...reading.entries.values()]);
  const verbIds = [...new Set(entries.filter(({ pos }) => pos === "verb").map(({ id }) => id))];
  const forms = await readConjugationsOf(content, verbIds);
  return distinctPaths([
    ...readings.flatMap(({ item, images }) => [item.thumbnailUrl, ...images.map(({ url }) => url)]),
    ...readings.flatMap(({ lines }) => lines.flatMap((line) => [...line.tokens, line].map(({ audioUrl }) => audioUrl))),
    ...entries.flatMap(entryUrls),
    ...forms.map(({ audioUrl }) => audioUrl),
  ]);
}

export async function mediaOfWords(content: Database, words: readonly QueuedWord[]): Promise<WordNeeds[]> {
  const lexemeIds = words.map(({ lexemeId }) => lexemeId);
  const entries = await readEntries(content, lexemeIds);
  const formsOf = groupBy(await readConjugationsOf(content, lexemeIds), (form) => form.lexemeId);
  return words.map((word) => ({
    word,
    own: distinctPaths([
      ...entryUrls(entries.get(word.lexemeId)),
      word.sourceSentence?.wordAudioUrl,
      word.sourceSentence?.audioUrl,
    ]),
    conjugations: distinctPaths((formsOf.get(word.lexemeId) ?? []).map(({ audioUrl }) => audioUrl)),
  }));
}
