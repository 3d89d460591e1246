import type { Database } from "../database";

export interface MediaUse {
  url: string;
  usedOn: string;
}

const USES_PER_PAGE = 100;

export function noteMediaUse(content: Database, urls: readonly string[], day: string): Promise<void> {
  return content.transaction((sql) =>
    sql.run(
      `INSERT INTO media_uses SELECT value, ?1 FROM json_each(?2) WHERE true
       ON CONFLICT (url) DO UPDATE SET used_on = ?1 WHERE used_on <> ?1`,
      [day, JSON.stringify(urls)],
    ),
  );
}

/** One page of the files last wanted before `day`, the oldest first. */
export function readMediaUsedBefore(content: Database, day: string, after?: MediaUse): Promise<MediaUse[]> {
  return content.all<MediaUse>(
    `SELECT url, used_on AS usedOn FROM media_uses
     WHERE used_on < ? AND (used_on, url) > (?, ?) ORDER BY used_on, url LIMIT ${USES_PER_PAGE}`,
    [day, after?.usedOn ?? "", after?.url ?? ""],
  );
}

export function forgetMediaUses(content: Database, urls: readonly string[]): Promise<void> {
  return content.transaction((sql) =>
    sql.run("DELETE FROM media_uses WHERE url IN (SELECT value FROM json_each(?))", [JSON.stringify(urls)]),
  );
}

export function forgetAllMediaUses(content: Database): Promise<void> {
  return content.transaction((sql) => sql.run("DELETE FROM media_uses"));
}

/** Their headers stay, so the Archive still lists them. */
export function evictTextsBefore(content: Database, day: string, keptItemIds: readonly string[]): Promise<void> {
  return content.transaction((sql) =>
    sql.run(
      `DELETE FROM item_texts WHERE item_id IN (
         SELECT item_id FROM item_texts CROSS JOIN items ON id = item_id
         WHERE publish_date < ? AND id NOT IN (SELECT value FROM json_each(?)))`,
      [day, JSON.stringify(keptItemIds)],
    ),
  );
}
