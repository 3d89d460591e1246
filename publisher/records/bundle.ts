import type { UnpublishedBundle } from "@/server/store";
import type { Library } from "../library";
import type { Manuscript } from "../manuscript";
import type { MediaOrder } from "../media/media-order";
import { itemRecords } from "./item-records";
import { lexemeRecords } from "./lexeme-records";

export function entryIdsUsedBy(manuscripts: readonly Manuscript[]): string[] {
  const words = manuscripts.flatMap(({ sentences }) => sentences.flatMap((sentence) => sentence.words));
  return words.flatMap(({ link, expression }) => [link?.entry?.id ?? [], expression?.id ?? []].flat());
}

/** The records, with a recipe in the place of each address. */
export function draftBundle(
  manuscripts: readonly Manuscript[],
  entryIds: Iterable<string>,
  library: Library,
  media: MediaOrder,
): UnpublishedBundle {
  const items = manuscripts.map((manuscript) => itemRecords(manuscript, media));
  const words = [...new Set(entryIds)]
    .flatMap((id) => library.entries.get(id) ?? [])
    .map((entry) => lexemeRecords(entry, library.wordPictures.get(entry.id), media));
  return {
    items: items.flatMap((records) => records.items),
    sentences: items.flatMap((records) => records.sentences),
    tokens: items.flatMap((records) => records.tokens),
    images: [...items, ...words].flatMap((records) => records.images),
    lexemes: words.flatMap((records) => records.lexemes),
    conjugations: words.flatMap((records) => records.conjugations),
  };
}

export function withAddresses(draft: UnpublishedBundle, urls: ReadonlyMap<string, string>): UnpublishedBundle {
  const urlOf = (recipe: string | undefined) => (recipe === undefined ? undefined : urls.get(recipe));
  const withAudio = <T extends { audioUrl?: string }>(record: T): T => ({
    ...record,
    audioUrl: urlOf(record.audioUrl),
  });
  return {
    items: draft.items.map((item) => ({ ...item, thumbnailUrl: urlOf(item.thumbnailUrl) })),
    sentences: draft.sentences.map(withAudio),
    tokens: draft.tokens.map(withAudio),
    images: draft.images.flatMap((image) => {
      const url = urlOf(image.url);
      return url === undefined ? [] : { ...image, url };
    }),
    lexemes: draft.lexemes.map(withAudio),
    conjugations: draft.conjugations.map(withAudio),
  };
}
