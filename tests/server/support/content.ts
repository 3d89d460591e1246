import type { UnpublishedBundle } from "@/server/store";

export const nothing: UnpublishedBundle = {
  items: [],
  sentences: [],
  tokens: [],
  images: [],
  lexemes: [],
  conjugations: [],
};

export function verbs(ids: string[], definition = "to write"): UnpublishedBundle {
  return {
    ...nothing,
    lexemes: ids.map((id) => ({
      id,
      lemmaNikud: "כָּתַב",
      lemmaPlain: "כתב",
      translit: "katáv",
      pos: "verb",
      definitions: [definition],
      imageId: `${id}-picture`,
    })),
    conjugations: ids.map((lexemeId) => ({
      lexemeId,
      tense: "past",
      person: "1",
      gender: "-",
      number: "sg",
      formNikud: "כָּתַבְתִּי",
    })),
    images: ids.map((id) => ({ id: `${id}-picture`, lexemeId: id, url: "/media/0.webp", caption: "A pen" })),
  };
}

/** One sentence of one word, with a picture, and the word's lexeme. */
export function article(id: string, publishDate: string, translation = "He wrote."): UnpublishedBundle {
  const words = verbs(["katav"]);
  return {
    ...words,
    items: [{ id, kind: "article", publishDate, title: "כָּתַב", titleTranslation: "He wrote", level: 1 }],
    sentences: [{ id: `${id}-1`, itemId: id, order: 0, textNikud: "כָּתַב.", translation }],
    tokens: [
      { id: `${id}-1-1`, sentenceId: `${id}-1`, order: 0, surfaceNikud: "כָּתַב", surfacePlain: "כתב", lexemeId: "katav" },
    ],
    images: [...words.images, { id: `${id}-picture`, itemId: id, url: "/media/1.webp", caption: "A desk" }],
  };
}
