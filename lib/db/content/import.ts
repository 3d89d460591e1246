import { groupBy } from "@/domain/group-by";
import { searchTextOf } from "@/domain/search";
import type { ContentBundle, FeedPage } from "@/domain/wire/content";
import type { Database, Sql } from "../database";
import { writeMeta } from "../meta";
import type { Entry, ItemText } from "./records";

const byOrder = (a: { order: number }, b: { order: number }) => a.order - b.order;

export function importBundle(content: Database, bundle: ContentBundle): Promise<void> {
  return content.transaction(async (sql) => {
    await writeItems(sql, bundle);
    await writeEntries(sql, bundle);
  });
}

/** The page and its cursor are one transaction, so an interrupted download resumes without a gap. */
export function importFeedPage(content: Database, page: FeedPage): Promise<void> {
  return content.transaction(async (sql) => {
    await writeItems(sql, page);
    await writeEntries(sql, page);
    await sql.run("REPLACE INTO notices SELECT value ->> 'id', value ->> 'publishedAt', value FROM json_each(?)", [
      JSON.stringify(page.notices),
    ]);
    await removeItems(sql, page.withdrawn);
    await sql.run("DELETE FROM notices WHERE json ->> 'targetItemId' IN (SELECT value FROM json_each(?))", [
      JSON.stringify(page.withdrawn),
    ]);
    await writeMeta(sql, "feedCursor", page.cursor);
  });
}

async function removeItems(sql: Sql, itemIds: string[]): Promise<void> {
  const ids = JSON.stringify(itemIds);
  await sql.run("DELETE FROM items WHERE id IN (SELECT value FROM json_each(?))", [ids]);
  await sql.run("DELETE FROM item_texts WHERE item_id IN (SELECT value FROM json_each(?))", [ids]);
}

async function writeItems(sql: Sql, { items, sentences, tokens, images }: ContentBundle): Promise<void> {
  // A header alone means that the item changed, so a text cached earlier is out of date.
  await removeItems(
    sql,
    items.map((item) => item.id),
  );
  await sql.run(
    `REPLACE INTO items
     SELECT value ->> 'id', value ->> 'kind', value ->> 'level', value ->> 'publishDate', value FROM json_each(?)`,
    [JSON.stringify(items)],
  );

  const tokensOf = groupBy(tokens, (token) => token.sentenceId);
  const imagesOf = groupBy(images, (image) => image.itemId);
  const texts = [...groupBy(sentences, (sentence) => sentence.itemId)].map(([itemId, own]): [string, ItemText] => [
    itemId,
    {
      lines: own.sort(byOrder).map((line) => ({ ...line, tokens: (tokensOf.get(line.id) ?? []).sort(byOrder) })),
      images: imagesOf.get(itemId) ?? [],
    },
  ]);
  await sql.run("REPLACE INTO item_texts SELECT value ->> 0, value -> 1 FROM json_each(?)", [JSON.stringify(texts)]);
}

async function writeEntries(sql: Sql, { lexemes, images, conjugations }: ContentBundle): Promise<void> {
  const imageById = new Map<string | undefined, Entry["image"]>(images.map((image) => [image.id, image]));
  const entries = lexemes.map((lexeme): [string, string, Entry] => [
    lexeme.id,
    searchTextOf(lexeme),
    { ...lexeme, image: imageById.get(lexeme.imageId) },
  ]);
  await sql.run("REPLACE INTO entries SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?)", [
    JSON.stringify(entries),
  ]);

  const formsOf = groupBy(conjugations, (form) => form.lexemeId);
  await sql.run("REPLACE INTO conjugations SELECT value ->> 0, value -> 1 FROM json_each(?)", [
    JSON.stringify(lexemes.map(({ id }) => [id, formsOf.get(id) ?? []])),
  ]);
}
