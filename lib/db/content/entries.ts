import type { Conjugation } from "@/domain/wire/content";
import { allParsed, type Database } from "../database";
import type { Entry } from "./records";

export async function readEntries(content: Database, lexemeIds: readonly string[]): Promise<Map<string, Entry>> {
  // One row for all of them: rows cross from the database's thread one by one.
  const [entries = []] = await allParsed<Entry[]>(
    content,
    "SELECT '[' || coalesce(group_concat(json), '') || ']' AS json FROM entries WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(lexemeIds)],
  );
  return new Map(entries.map((entry) => [entry.id, entry]));
}

export async function missingEntryIds(content: Database, lexemeIds: readonly string[]): Promise<string[]> {
  const rows = await content.all<{ id: string }>(
    "SELECT DISTINCT value AS id FROM json_each(?) WHERE value NOT IN (SELECT id FROM entries)",
    [JSON.stringify(lexemeIds)],
  );
  return rows.map((row) => row.id);
}

export async function readConjugations(content: Database, lexemeId: string): Promise<Conjugation[]> {
  const [forms = []] = await allParsed<Conjugation[]>(content, "SELECT json FROM conjugations WHERE lexeme_id = ?", [
    lexemeId,
  ]);
  return forms;
}

export async function readConjugationsOf(content: Database, lexemeIds: readonly string[]): Promise<Conjugation[]> {
  const [tables = []] = await allParsed<Conjugation[][]>(
    content,
    `SELECT '[' || coalesce(group_concat(conjugations.json), '') || ']' AS json
     FROM json_each(?) CROSS JOIN conjugations ON lexeme_id = value`,
    [JSON.stringify(lexemeIds)],
  );
  return tables.flat();
}

/** An entry gets a new, greater rowid each time it is stored, so `last` marks a place in their history. */
export async function readEntriesStoredAfter(
  content: Database,
  last: number,
): Promise<{ ids: string[]; last: number }> {
  const [stored] = await allParsed<{ ids: string[]; last: number }>(
    content,
    `SELECT json_object('ids', json_group_array(id), 'last', coalesce(max(rowid), ?1)) AS json
     FROM entries WHERE rowid > ?1`,
    [last],
  );
  return stored ?? { ids: [], last };
}
