import type { Notice } from "@/domain/wire/content";
import { allParsed, type Database } from "../database";

/** Oldest first. A notice written ahead of its item counts from the item's day. */
export function readNoticesSince(content: Database, day: string): Promise<Notice[]> {
  return allParsed<Notice>(
    content,
    `SELECT notices.json FROM notices LEFT JOIN items ON items.id = notices.json ->> 'targetItemId'
     WHERE published_at >= ?1 OR publish_date >= ?1 ORDER BY published_at, notices.id`,
    [day],
  );
}
