import { latestWeekday } from "@/domain/calendar";
import type { ContentItem } from "@/domain/wire/content";
import { allParsed, type Database } from "../database";

/** What Today shows. The articles share one date. */
export interface Issue {
  articles: ContentItem[];
  song: ContentItem | undefined;
}

export type ArchiveFilter = Partial<Pick<ContentItem, "kind" | "level">>;

export const ARCHIVE_PAGE_SIZE = 40;

export const itemsOf = ({ articles, song }: Issue): ContentItem[] =>
  song === undefined ? articles : [...articles, song];

/** The articles of the latest weekday or, if it has none, the newest there are. `today` is the day in Israel. */
export async function readIssue(content: Database, today: string): Promise<Issue> {
  const items = await allParsed<ContentItem>(
    content,
    `SELECT json FROM items WHERE id IN (
       SELECT id FROM items WHERE kind = 'article' AND publish_date = coalesce(
         (SELECT publish_date FROM items WHERE kind = 'article' AND publish_date = ?),
         (SELECT max(publish_date) FROM items WHERE kind = 'article'))
       UNION ALL
       SELECT id FROM (SELECT id FROM items WHERE kind = 'song' ORDER BY publish_date DESC, json ->> 'updatedAt' DESC LIMIT 1))
     ORDER BY level, id`,
    [latestWeekday(today)],
  );
  return {
    articles: items.filter((item) => item.kind === "article"),
    song: items.find((item) => item.kind === "song"),
  };
}

/** Newest first. A page starts after the last item of the one before, so that a deep page costs no more. */
export async function readArchivePage(
  content: Database,
  { kind, level }: ArchiveFilter,
  after?: ContentItem,
): Promise<ContentItem[]> {
  return allParsed<ContentItem>(
    content,
    `SELECT json FROM items INDEXED BY items_by_date
     WHERE kind = coalesce(?1, kind) AND level = coalesce(?2, level)
       AND publish_date <= ?3 AND (publish_date < ?3 OR (kind, level, id) > (?4, ?5, ?6))
     ORDER BY publish_date DESC, kind, level, id LIMIT ${ARCHIVE_PAGE_SIZE}`,
    [
      kind ?? null,
      level ?? null,
      after?.publishDate ?? "9999-12-31",
      after?.kind ?? "",
      after?.level ?? 0,
      after?.id ?? "",
    ],
  );
}
