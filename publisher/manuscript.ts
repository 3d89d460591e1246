import { dirname, resolve } from "node:path";
import { readText } from "./files";
import { itemIdOf } from "./item-id";
import type { Library } from "./library";
import type { PictureRequest, RecordingRequest } from "./media/media-request";
import { PICTURE_PIXELS, pictureRequest } from "./media/pictures";
import { PublishingError, type Problem } from "./publishing-error";
import { settleText, type SettledText } from "./settling/settle-text";
import { parseSource } from "./source/parse-source";
import { sentencesOf, type SourcePicture, type SourceSentence, type SourceText } from "./source/source-text";

interface Attachments {
  thumbnail?: PictureRequest;
  pictures: (SourcePicture & { request: PictureRequest })[];
  recordings: ReadonlyMap<SourceSentence, RecordingRequest>;
}

/** A source file, read and linked, with whatever still keeps it from being published. */
export interface Manuscript extends SettledText, Attachments {
  path: string;
  text: string;
  itemId: string;
  source: SourceText;
}

function findAttachments(source: SourceText, folder: string, library: Library, problems: Problem[]): Attachments {
  function attempt<T>(line: number, find: () => T): T[] {
    try {
      return [find()];
    } catch (error) {
      if (!(error instanceof PublishingError)) throw error;
      problems.push({ line, message: error.message });
      return [];
    }
  }

  const pictures = source.pictures.flatMap((picture) =>
    attempt(picture.line, () => ({
      ...picture,
      request: pictureRequest(picture.name, folder, PICTURE_PIXELS.article),
    })),
  );
  const { line = 1, value: thumbnailName = pictures[0]?.name } = source.header?.thumbnail ?? {};
  const [thumbnail] =
    thumbnailName === undefined
      ? []
      : attempt(line, () => pictureRequest(thumbnailName, folder, PICTURE_PIXELS.thumbnail));

  const recordings = sentencesOf(source).flatMap((sentence) => {
    const { audio } = sentence;
    if (audio === undefined || (audio.file === undefined && source.header === undefined)) return [];
    return attempt(audio.line, () => {
      const file = audio.file ?? source.header?.recording?.value;
      if (file === undefined) throw new PublishingError('A timing needs a header line such as "Recording: song.mp3".');
      return [sentence, library.recordings.request({ path: resolve(folder, file), span: audio.span })] as const;
    });
  });
  const { recording } = source.header ?? {};
  if (recording !== undefined && sentencesOf(source).every(({ audio }) => audio === undefined)) {
    problems.push({ line: recording.line, message: 'Give each line its part of this, like "Audio: 0:12-0:17.5".' });
  }
  return { thumbnail, pictures, recordings: new Map(recordings) };
}

export function readManuscript(path: string, library: Library, fixedFields?: Record<string, string>): Manuscript {
  const text = readText(path);
  const { source, problems } = parseSource(text, fixedFields);
  const attachments = findAttachments(source, dirname(path), library, problems);
  const settled = settleText(source, library);
  return {
    ...settled,
    ...attachments,
    path,
    text,
    source,
    itemId: itemIdOf(path, source),
    problems: [...problems, ...settled.problems],
  };
}

export function isReady({ problems, questions }: Manuscript): boolean {
  return problems.length === 0 && questions.length === 0;
}
