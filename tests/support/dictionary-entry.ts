import type { DictionaryEntry } from "@/publisher/dictionary/entry";
import { rowSchema } from "@/publisher/dictionary/row-schema";
import { cleanCell } from "@/publisher/table";

/** An entry for a test, from the cells that the test is about. */
export function testEntry(cells: Record<string, string>): DictionaryEntry {
  const row = { id: "test", plain: "מילה", translit: "milá", definitions: "word", ...cells };
  return rowSchema.parse(Object.fromEntries(Object.entries(row).map(([name, cell]) => [name, cleanCell(cell)])));
}
