import { addDays, isWeekend, latestWeekday } from "@/domain/calendar";
import { PublishingError, type Problem } from "../publishing-error";
import { parseDate } from "./parse-date";
import type { Located, SourceHeader } from "./source-text";

export const HEADER_FIELDS = ["kind", "level", "date", "artist", "id", "thumbnail", "recording"];
export const MAX_ID_LENGTH = 80;
const MAX_ARTIST_LENGTH = 200;

function parseKind(typed: string): SourceHeader["kind"] {
  const kind = typed.toLowerCase();
  if (kind === "article" || kind === "song") return kind;
  throw new PublishingError(`The kind is "article" or "song", not "${typed}".`);
}

function parseLevel(typed: string): number {
  if (/^[123]$/.test(typed)) return Number(typed);
  throw new PublishingError(`The level is 1, 2 or 3, not "${typed}".`);
}

function parseId(typed: string): string {
  if (/^[a-z0-9][a-z0-9-]*$/i.test(typed) && typed.length <= MAX_ID_LENGTH) return typed.toLowerCase();
  throw new PublishingError(`An id is up to ${MAX_ID_LENGTH} Latin letters, digits and hyphens, such as dead-sea.`);
}

function parseArtist(typed: string): string {
  if (typed.length <= MAX_ARTIST_LENGTH) return typed;
  throw new PublishingError(`The artist's name is longer than ${MAX_ARTIST_LENGTH} characters.`);
}

function parseArticleDate(typed: string): string {
  const day = parseDate(typed);
  if (!isWeekend(day)) return day;
  const friday = latestWeekday(day);
  throw new PublishingError(
    `${day} is at the weekend, so the article would never be today's. Date it Friday ${friday} or Monday ${addDays(friday, 3)}.`,
  );
}

export function parseHeader(fields: ReadonlyMap<string, Located>, problems: Problem[]): SourceHeader | undefined {
  const problemsBefore = problems.length;
  const filled = (name: string) => (fields.get(name)?.value === "" ? undefined : fields.get(name));

  function read<T>(name: string, parse: (typed: string) => T, example?: string): T | undefined {
    const field = filled(name);
    try {
      if (field !== undefined) return parse(field.value);
      if (example !== undefined) throw new PublishingError(`The ${name} is missing. Write it like "${example}".`);
    } catch (error) {
      if (!(error instanceof PublishingError)) throw error;
      problems.push({ line: fields.get(name)?.line ?? 1, message: error.message });
    }
    return undefined;
  }

  const kind = read("kind", parseKind, "Kind: article");
  const level = read("level", parseLevel, "Level: 1");
  const publishDate = read("date", kind === "article" ? parseArticleDate : parseDate, "Date: 2027-03-25");
  const artist = read("artist", parseArtist);
  const id = read("id", parseId);
  if (kind === undefined || level === undefined || publishDate === undefined) return undefined;
  if (problems.length > problemsBefore) return undefined;
  return { kind, level, publishDate, artist, id, thumbnail: filled("thumbnail"), recording: filled("recording") };
}
