import { allParsed, type Database } from "../database";

/** Those of these lexemes that are spelled like another one when nikud is off. */
export async function readHomographIds(content: Database, lexemeIds: readonly string[]): Promise<Set<string>> {
  const [ids] = await allParsed<string[]>(
    content,
    `SELECT json_group_array(id) AS json FROM entries word
     WHERE id IN (SELECT value FROM json_each(?)) AND EXISTS (
       SELECT 1 FROM entries other WHERE other.json ->> 'lemmaPlain' = word.json ->> 'lemmaPlain' AND other.id <> word.id)`,
    [JSON.stringify(lexemeIds)],
  );
  return new Set(ids);
}
