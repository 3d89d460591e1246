import type { Problem } from "../publishing-error";
import { readTable } from "../table";
import type { DictionaryEntry } from "./entry";
import { COLUMNS, REQUIRED_COLUMNS, rowSchema } from "./row-schema";

export interface Sheet {
  entries: { line: number; entry: DictionaryEntry }[];
  problems: Problem[];
}

export function parseSheet(source: string): Sheet {
  const { rows, problems } = readTable(source, { known: COLUMNS, required: REQUIRED_COLUMNS });
  const entries: Sheet["entries"] = [];
  for (const { line, filled } of rows) {
    const { data, error } = rowSchema.safeParse(filled);
    if (data) entries.push({ line, entry: data });
    for (const { path, message } of error?.issues ?? []) {
      const column = String(path[0]);
      const value = filled[column]?.slice(0, 60);
      problems.push({
        line,
        message: `The column "${column}" ${message}${value === undefined ? "" : `: "${value}"`}.`,
      });
    }
  }
  return { entries, problems };
}
