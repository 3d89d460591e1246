import { addDays, isWeekend } from "@/domain/calendar";
import type { ContentItem } from "@/domain/wire/content";
import type { Store } from "@/server/store";
import { bundleOf, type UnpublishedBundle } from "@/server/store/bundle-records";

type Header = Pick<ContentItem, "id" | "publishDate"> & Partial<Omit<ContentItem, "updatedAt">>;

export const headerOf = (header: Header) => ({
  kind: "article" as const,
  level: 1,
  title: "הַשֻּׁלְחָן",
  titlePlain: "השולחן",
  titleTranslation: header.id,
  preview: "כָּתַב",
  ...header,
});

/** An item of one word, a verb, with a file of its own for everything that can have one. The files are not real media. */
export async function publishItem(store: Store, header: Header, edition = "") {
  const { id } = header;
  const jobs = ["thumbnail", "word", "sentence", "lemma", "picture", "form"] as const;
  const urls = await store.media.put(jobs.map((job) => ({ bytes: Buffer.from(id + job + edition), extension: "mp3" })));
  const files = Object.fromEntries(jobs.map((job, index) => [job, urls[index]])) as Record<
    (typeof jobs)[number],
    string
  >;
  const [lexemeId, sentenceId, imageId] = [`${id}-verb`, `${id}-1`, `${id}-picture`];
  const lemma = { lemmaNikud: "כָּתַב", lemmaPlain: "כתב", translit: "katáv", definitions: ["to write"] };
  const surface = { surfaceNikud: "כָּתַב", surfacePlain: "כתב" };
  const cell = { tense: "past", person: "1", gender: "-", number: "sg" } as const;
  await store.content.publish({
    items: [headerOf({ thumbnailUrl: files.thumbnail, ...header })],
    sentences: [
      {
        id: sentenceId,
        itemId: id,
        order: 1,
        textNikud: "כָּתַב",
        translation: `He wrote${edition}`,
        audioUrl: files.sentence,
      },
    ],
    tokens: [{ id: `${id}-1-1`, sentenceId, order: 1, ...surface, lexemeId, audioUrl: files.word }],
    images: [{ id: imageId, lexemeId, url: files.picture, caption: "A pen" }],
    lexemes: [{ id: lexemeId, ...lemma, pos: "verb", audioUrl: files.lemma, imageId }],
    conjugations: [{ lexemeId, ...cell, formNikud: "כָּתַבְתִּי", audioUrl: files.form }],
  });

  const text = { before: "", word: "כָּתַב", after: "" };
  const clips = { audioUrl: files.sentence, wordAudioUrl: files.word };
  const sourceSentence = { id: sentenceId, nikud: text, plain: text, translation: "He wrote", ...clips };
  return { id, files, urls, word: { lexemeId, sourceItemId: id, sourceSentence } };
}

/** Headers for the `days` up to `lastDay`, oldest first: three articles each weekday, and a song each Friday. */
export function archiveOf(days: number, lastDay: string): UnpublishedBundle {
  const items = Array.from({ length: days }, (_, index) => addDays(lastDay, index + 1 - days))
    .filter((day) => !isWeekend(day))
    .flatMap((publishDate) => [
      ...[1, 2, 3].map((level) => headerOf({ id: `${publishDate}-article-${level}`, publishDate, level })),
      ...(isWeekend(addDays(publishDate, 1))
        ? [headerOf({ id: `${publishDate}-song`, publishDate, kind: "song" })]
        : []),
    ]);
  return { ...bundleOf([]), items };
}
