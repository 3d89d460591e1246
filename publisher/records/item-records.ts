import { stripNikud } from "@/domain/nikud";
import type { Sentence, Token } from "@/domain/wire/content";
import type { UnpublishedBundle } from "@/server/store";
import { fullSpelling } from "../hebrew/spelling";
import type { Manuscript } from "../manuscript";
import type { MediaOrder } from "../media/media-order";
import { digestOf } from "../media/media-request";
import type { SettledWord } from "../settling/settled-text";
import { utteranceOf } from "../speech/utterance";
import { partsAndGrammar } from "./word-parts";

type SpokenToken = Token & { translit: string };

function tokenOf(
  { analysis, link, expression }: SettledWord,
  sentenceId: string,
  order: number,
  media: MediaOrder,
): SpokenToken {
  if (link === undefined) throw new Error(`${analysis.surface} is not settled.`);
  const { surface, before, after } = analysis;
  return {
    id: `${sentenceId}:${order}`,
    sentenceId,
    order,
    surfaceNikud: surface,
    // The analysis spells the word as its best candidate, which the publisher may have turned down.
    surfacePlain: link.forms[0]?.plain ?? (analysis.candidates.length > 0 ? fullSpelling(surface) : analysis.plain),
    before: before === "" ? undefined : before,
    after: after === "" ? undefined : after,
    lexemeId: link.entry?.id,
    expressionId: expression?.id,
    audioUrl: media.addWord(surface, link.translit),
    translit: link.translit,
    meaning: link.meaning,
    ...partsAndGrammar(link),
  };
}

function joined(tokens: readonly Token[], spelling: "surfaceNikud" | "surfacePlain"): string {
  return tokens.map((token) => (token.before ?? "") + token[spelling] + (token.after ?? "")).join("");
}

/** An id follows its sentence's letters, so it outlasts a correction of nikud or of the sentences around it. */
function sentenceIds({ itemId, sentences }: Manuscript): string[] {
  const timesSeen = new Map<string, number>();
  return sentences.map(({ source }) => {
    const key = digestOf(stripNikud(source.text)).slice(0, 6);
    const repeat = timesSeen.get(key) ?? 0;
    timesSeen.set(key, repeat + 1);
    return `${itemId}:${key}${repeat === 0 ? "" : `-${repeat}`}`;
  });
}

export function itemRecords(
  manuscript: Manuscript,
  media: MediaOrder,
): Omit<UnpublishedBundle, "lexemes" | "conjugations"> {
  const { itemId, thumbnail, source } = manuscript;
  const ids = sentenceIds(manuscript);
  const lines = manuscript.sentences.map(({ source: line, words }, order) => {
    const id = ids[order] ?? "";
    const tokens = words.map((word, index) => tokenOf(word, id, index, media));
    const textNikud = joined(tokens, "surfaceNikud");
    const sentence: Sentence = {
      id,
      itemId,
      order,
      textNikud,
      textPlain: joined(tokens, "surfacePlain"),
      translation: line.translation ?? "",
      audioUrl: media.add(
        manuscript.recordings.get(line) ?? { type: "speech", utterance: utteranceOf(textNikud, tokens) },
      ),
      ...(line === source.title ? { isTitle: true } : { startsParagraph: line.startsParagraph }),
    };
    return { sentence, tokens };
  });

  const sentences = lines.map(({ sentence }) => sentence);
  const [title, opening] = sentences;
  if (source.header === undefined || title === undefined) throw new Error(`${manuscript.path} has no header.`);
  const { kind, publishDate, level, artist } = source.header;
  return {
    items: [
      {
        id: itemId,
        kind,
        publishDate,
        title: title.textNikud,
        titlePlain: title.textPlain,
        titleTranslation: title.translation,
        level,
        preview: opening?.textNikud,
        thumbnailUrl: thumbnail && media.add(thumbnail),
        artist,
      },
    ],
    sentences,
    tokens: lines.flatMap(({ tokens }) => tokens),
    images: manuscript.pictures.map(({ request, caption = "", afterSentenceOrder }, index) => {
      return { id: `${itemId}:picture-${index + 1}`, itemId, url: media.add(request), caption, afterSentenceOrder };
    }),
  };
}
