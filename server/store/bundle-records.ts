import { groupBy } from "@/domain/group-by";
import type { ContentBundle, ContentItem } from "@/domain/wire/content";
import { digest } from "./digest";
import type { ContentRecord } from "./tables";

export type UnpublishedItem = Omit<ContentItem, "updatedAt">;
export type UnpublishedBundle = Omit<ContentBundle, "items"> & { items: UnpublishedItem[] };
export type RecordDraft = Omit<ContentRecord, "stamp" | "was_out">;

function lookupBy<Value>(values: readonly Value[], keyOf: (value: Value) => string | undefined) {
  const groups = groupBy(values, keyOf);
  return (key: string) => groups.get(key) ?? [];
}

export function draftOf(
  place: Pick<ContentRecord, "kind" | "id" | "day">,
  content: { header?: object; body?: Partial<ContentBundle> },
): RecordDraft {
  const header = content.header === undefined ? null : JSON.stringify(content.header);
  const body = content.body === undefined ? null : JSON.stringify(content.body);
  return {
    ...place,
    header,
    body,
    digest: digest(`${header}${body}`),
    body_bytes: Buffer.byteLength(body ?? ""),
    held: place.day === null ? 0 : 1,
    withdrawn: 0,
    target_id: null,
  };
}

const lastOfEachId = <Value extends { id: string }>(values: readonly Value[]) => [
  ...new Map(values.map((value) => [value.id, value])).values(),
];

/** Splits a bundle into the units that travel whole. Lexemes come first, so no item arrives before its words. */
export function draftsOf(bundle: UnpublishedBundle): RecordDraft[] {
  const sentencesOf = lookupBy(bundle.sentences, (sentence) => sentence.itemId);
  const tokensOf = lookupBy(bundle.tokens, (token) => token.sentenceId);
  const conjugationsOf = lookupBy(bundle.conjugations, (form) => form.lexemeId);
  const images = lastOfEachId(bundle.images);
  const itemImagesOf = lookupBy(images, (image) => image.itemId);
  const lexemeImagesOf = lookupBy(images, (image) => image.lexemeId);
  const imagesWithId = lookupBy(images, (image) => image.id);

  const lexemes = lastOfEachId(bundle.lexemes).map((lexeme) => {
    const own = new Set([...lexemeImagesOf(lexeme.id), ...imagesWithId(lexeme.imageId ?? "")]);
    const body = { lexemes: [lexeme], conjugations: conjugationsOf(lexeme.id), images: [...own] };
    return draftOf({ kind: "lexeme", id: lexeme.id, day: null }, { body });
  });
  const items = lastOfEachId(bundle.items).map((item) => {
    const sentences = sentencesOf(item.id);
    const body = { sentences, tokens: sentences.flatMap(({ id }) => tokensOf(id)), images: itemImagesOf(item.id) };
    return draftOf({ kind: "item", id: item.id, day: item.publishDate }, { header: item, body });
  });
  return [...lexemes, ...items];
}

/** The reverse of `draftsOf`. An item whose body is left out comes as a header. */
export function bundleOf(records: readonly Pick<ContentRecord, "kind" | "stamp" | "header" | "body">[]): ContentBundle {
  const bodies = records.map(({ body }) => JSON.parse(body ?? "{}") as Partial<ContentBundle>);
  return {
    items: records
      .filter(({ kind }) => kind === "item")
      .map(({ header, stamp }) => ({
        ...(JSON.parse(header!) as UnpublishedItem),
        updatedAt: new Date(stamp).toISOString(),
      })),
    sentences: bodies.flatMap((body) => body.sentences ?? []),
    tokens: bodies.flatMap((body) => body.tokens ?? []),
    images: lastOfEachId(bodies.flatMap((body) => body.images ?? [])),
    lexemes: bodies.flatMap((body) => body.lexemes ?? []),
    conjugations: bodies.flatMap((body) => body.conjugations ?? []),
  };
}
