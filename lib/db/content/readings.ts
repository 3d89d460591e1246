import type { ContentItem } from "@/domain/wire/content";
import type { Database } from "../database";
import { readEntries } from "./entries";
import type { ItemText, Reading } from "./records";

export function lexemeIdsIn({ lines }: ItemText): string[] {
  const ids = lines.flatMap((line) => line.tokens.flatMap((token) => [token.lexemeId, token.expressionId]));
  return [...new Set(ids)].filter((id) => id !== undefined);
}

/** Undefined when the item is unknown, or only its header is cached. */
export async function readReading(content: Database, itemId: string): Promise<Reading | undefined> {
  const [row] = await content.all<{ item: string; text: string }>(
    "SELECT items.json AS item, item_texts.json AS text FROM items JOIN item_texts ON item_id = id WHERE id = ?",
    [itemId],
  );
  if (row === undefined) return undefined;
  const text = JSON.parse(row.text) as ItemText;
  return { ...text, item: JSON.parse(row.item) as ContentItem, entries: await readEntries(content, lexemeIdsIn(text)) };
}
