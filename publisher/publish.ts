import type { Store } from "@/server/store";
import type { Library } from "./library";
import { isReady, type Manuscript } from "./manuscript";
import { makeMedia, type MediaOptions } from "./media/make-media";
import { MediaOrder } from "./media/media-order";
import { refuseOverwrite, refuseSharedIds } from "./overwrite-guard";
import { PublishingError } from "./publishing-error";
import { draftBundle, entryIdsUsedBy, withAddresses } from "./records/bundle";
import { describeOutstanding } from "./report";
import { loadVoice } from "./speech/load-voice";

export interface PublishOptions extends Omit<MediaOptions, "voiceModule"> {
  /** Lets a file take the place of a different text that has its id. */
  replace?: boolean;
  /** Leaves the words that are already out as they are. Otherwise each is brought up to date with the library. */
  keepPublishedWords?: boolean;
}

export interface PublishOutcome {
  items: { id: string; publishDate: string; change: "published" | "corrected" | "unchanged" }[];
  changedWords: number;
  newFiles: number;
}

export function refuseUnready(manuscripts: readonly Manuscript[]): void {
  if (manuscripts.every(isReady)) return;
  throw new PublishingError(`Nothing was published: ${describeOutstanding(manuscripts)}. The check command helps.`);
}

/** All or nothing: learners see no record until every file that it needs is stored. */
export async function publish(
  store: Store,
  manuscripts: readonly Manuscript[],
  library: Library,
  { replace = false, keepPublishedWords = false, ...mediaOptions }: PublishOptions = {},
): Promise<PublishOutcome> {
  refuseUnready(manuscripts);
  refuseSharedIds(manuscripts);
  if (!replace) for (const manuscript of manuscripts) await refuseOverwrite(store, manuscript);

  const published = new Set((await store.feed.lexemes([...library.entries.keys()])).lexemes.map(({ id }) => id));
  const used = entryIdsUsedBy(manuscripts);
  const entryIds = keepPublishedWords ? used.filter((id) => !published.has(id)) : [...used, ...published];

  const { voiceModule, recordings } = library;
  const order = new MediaOrder((await loadVoice(voiceModule)).name, recordings);
  const draft = draftBundle(manuscripts, entryIds, library, order);
  const { urls, made } = await makeMedia(store.media, order.requests, { ...mediaOptions, voiceModule });

  const existed = await Promise.all(manuscripts.map(({ itemId }) => store.content.hasItem(itemId)));
  const changed = await store.content.publish(withAddresses(draft, urls));
  return {
    items: draft.items.map(({ id, publishDate }, index) => ({
      id,
      publishDate,
      change: !changed.items.includes(id) ? "unchanged" : existed[index] ? "corrected" : "published",
    })),
    changedWords: changed.lexemes.length,
    newFiles: made,
  };
}
