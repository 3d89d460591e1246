import type { ContentBundle, ContentImage, Lexeme, WordClass } from "@/domain/wire/content";
import type { DictionaryEntry } from "../dictionary/entry";
import { infinitiveOf } from "../hebrew/inflection";
import type { MediaOrder } from "../media/media-order";
import { PICTURE_PIXELS, pictureRequest } from "../media/pictures";
import type { WordPicture } from "../media/word-pictures";
import { asPrinted, conjugationRows } from "./conjugation-rows";

const BROAD_CLASSES: Partial<Record<WordClass, Lexeme["pos"]>> = { noun: "noun", verb: "verb", adjective: "adj" };

function imageOf(entry: DictionaryEntry, { picture, folder, caption }: WordPicture, media: MediaOrder): ContentImage {
  const url = media.add(pictureRequest(picture, folder, PICTURE_PIXELS.word));
  return { id: `word:${entry.id}`, lexemeId: entry.id, url, caption };
}

export function lexemeRecords(
  entry: DictionaryEntry,
  picture: WordPicture | undefined,
  media: MediaOrder,
): Pick<ContentBundle, "lexemes" | "conjugations" | "images"> {
  const image = picture && imageOf(entry, picture, media);
  const infinitive = infinitiveOf(entry);
  const lemmaNikud = asPrinted(entry.lemma);
  const plural = entry.plural === "-" || entry.plural === entry.lemma ? undefined : entry.plural;
  const lexeme: Lexeme = {
    id: entry.id,
    lemmaNikud,
    lemmaPlain: entry.plain,
    translit: entry.translit,
    pos: BROAD_CLASSES[entry.pos] ?? "other",
    wordClass: entry.pos,
    definitions: entry.definitions,
    audioUrl: media.addWord(lemmaNikud, entry.translit),
    imageId: image?.id,
    root: entry.root?.join("-"),
    binyan: entry.binyan,
    infinitiveNikud: infinitive === undefined ? undefined : asPrinted(infinitive),
    gender: entry.gender,
    pluralNikud: plural === undefined ? undefined : asPrinted(plural),
  };
  return {
    lexemes: [lexeme],
    conjugations: conjugationRows(entry).map((row) => ({
      ...row,
      audioUrl: media.addWord(row.formNikud, row.translit),
    })),
    images: image === undefined ? [] : [image],
  };
}
