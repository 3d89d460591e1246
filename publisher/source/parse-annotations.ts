import { PublishingError } from "../publishing-error";
import type { Choice, SourceAudio, WordNote } from "./source-text";

const TIME = String.raw`(?:\d+:){0,2}\d+(?:[.,]\d+)?`;
const TIME_SPAN = new RegExp(String.raw`(?:^|\s)(${TIME}) ?(?:[-–—]|to) ?(${TIME})$`);
const SCOPE = / ?\((\d+|everywhere)\)$/i;
const READING = /(?:^|\| ?|(?<=^no entry),? )say\b:? ?(.*)$/i;
const TENSE_NOTE = / ?\((past|present|future|imperative|infinitive)\)$/i;
const ENTRY_AND_SENSE = /^([a-z0-9][a-z0-9-]*) ?(?:: ?(.*))?$/i;

function secondsOf(time: string): number {
  return time.split(":").reduce((seconds, part) => seconds * 60 + Number(part.replace(",", ".")), 0);
}

/** "line-1.mp3", "song.mp3 0:12-0:17.5", or the timing alone. */
export function parseAudio(value: string, line: number): SourceAudio {
  const [timing = "", start, end] = TIME_SPAN.exec(value) ?? [];
  const file = value.slice(0, value.length - timing.length).trim();
  if (start === undefined || end === undefined) return { line, file };
  const span = { start: secondsOf(start), end: secondsOf(end) };
  if (span.end <= span.start) throw new PublishingError(`The timing ${timing.trim()} must end after it starts.`);
  return { line, file: file === "" ? undefined : file, span };
}

/** What follows the star: "word", "word (2)" or "word (everywhere)". */
export function parseWordNote(value: string, line: number): WordNote {
  const scope = SCOPE.exec(value)?.[1];
  const words = value.replace(SCOPE, "");
  if (scope === undefined) return { line, words };
  return { line, words, scope: /\d/.test(scope) ? Number(scope) : "everywhere" };
}

/** What follows a ticked box: "entry-id: sense | say reading", or "no entry | say reading". */
export function parseChoice(value: string, line: number): Choice {
  const reading = READING.exec(value)?.[1]?.replace(TENSE_NOTE, "");
  if (reading === "") throw new PublishingError('Write how the word is read after "say".');
  const link = value.replace(READING, "").trim();
  if (/^no (entry|expression),?$/i.test(link) || (link === "" && reading !== undefined)) return { line, reading };

  const [, entryId, sense] = ENTRY_AND_SENSE.exec(link) ?? [];
  if (entryId === undefined) {
    throw new PublishingError('A ticked box is followed by "entry-id: sense" or by "no entry | say reading".');
  }
  return { line, entryId: entryId.toLowerCase(), sense: sense === "" ? undefined : sense, reading };
}
