import { searchKey } from "@/domain/search";
import type { Card, CardState, SourceSentence } from "@/domain/wire/learner";
import { readEntries } from "./content/entries";
import type { Entry } from "./content/records";
import { allParsed, type Database } from "./database";
import type { LearnerDb } from "./learner/learner-db";

export const WORD_ORDERS = ["saved", "due"] as const;
export type WordOrder = (typeof WORD_ORDERS)[number];

export interface WordFilter {
  search: string;
  state: CardState | undefined;
  order: WordOrder;
}

export interface ListedWord extends Pick<Card, "state" | "dueAt"> {
  id: string;
  lexemeId: string;
  savedAt: string;
  source: SourceSentence | null;
  /** Undefined until it has been downloaded. */
  entry: Entry | undefined;
}

export interface WordStores {
  db: LearnerDb;
  content: Database;
}

/** Each order is an index of `cards`, so a page costs the same wherever it is. "~" sorts after any date. */
const ORDERS = {
  saved: { column: "saved_at", field: "savedAt", beyond: "<", direction: "DESC", start: "~" },
  due: { column: "due_at", field: "dueAt", beyond: ">", direction: "ASC", start: "" },
} as const;

/** A JSON list, which passes from one database to the other unparsed. Null when nothing is searched for. */
async function matchingLexemeIds(content: Database, search: string): Promise<string | null> {
  const key = searchKey(search);
  if (key === "") return null;
  // instr, unlike LIKE, gives % and _ no meaning.
  const [row] = await content.all<{ ids: string }>(
    "SELECT json_group_array(id) AS ids FROM entries WHERE instr(search_text, ?) > 0",
    [key],
  );
  return row?.ids ?? "[]";
}

/** The `count` saved words that follow `after`. */
export async function readWordPage(
  { db, content }: WordStores,
  { search, state, order }: WordFilter,
  count: number,
  after?: ListedWord,
): Promise<ListedWord[]> {
  const { column, field, beyond, direction, start } = ORDERS[order];
  const [words = []] = await allParsed<Omit<ListedWord, "entry">[]>(
    db.database,
    `SELECT json_group_array(json_object(
       'id', id, 'lexemeId', lexeme_id, 'savedAt', saved_at, 'state', state, 'dueAt', due_at,
       'source', (SELECT json -> 'sourceSentence' FROM synced_rows WHERE table_name = 'SavedWord' AND row_id = id)
     ) ORDER BY ${column} ${direction}, id ${direction}) AS json
     FROM (
       SELECT saved_word_id AS id, lexeme_id, saved_at, state, due_at FROM cards
       WHERE (${column}, saved_word_id) ${beyond} (?1, ?2)
         AND (?3 IS NULL OR state = ?3)
         AND (?4 IS NULL OR lexeme_id IN (SELECT value FROM json_each(?4)))
       ORDER BY ${column} ${direction}, saved_word_id ${direction} LIMIT ?5
     )`,
    [after?.[field] ?? start, after?.id ?? "", state ?? null, await matchingLexemeIds(content, search), count],
  );
  // An empty list need not wait for the content database, which is busy with the first download.
  if (words.length === 0) return [];
  const entries = await readEntries(
    content,
    words.map((word) => word.lexemeId),
  );
  return words.map((word) => ({ ...word, entry: entries.get(word.lexemeId) }));
}
