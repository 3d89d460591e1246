import Papa from "papaparse";
import type { Problem } from "../publishing-error";
import type { DictionaryEntry } from "./entry";
import { cleanCell, COLUMNS, REQUIRED_COLUMNS, rowSchema } from "./row-schema";

export interface Sheet {
  entries: { line: number; entry: DictionaryEntry }[];
  problems: Problem[];
}

interface Row {
  line: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

const DELIMITERS = ["\t", ",", ";", "|"];
const MAX_ROWS_ABOVE_HEADER = 50;

const columnName = (cell: string): string => cleanCell(cell).toLowerCase().replace(/[_-]/g, " ");

function isHeader(cells: string[]): boolean {
  return cells.filter((cell) => COLUMNS.includes(columnName(cell))).length >= REQUIRED_COLUMNS.length / 2;
}

function readRows(text: string, delimiter: string, preview = 0): Row[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview, newline: "\n" });
  const brokenRows = new Set(errors.map(({ row }) => row));
  let nextLine = 1;
  return data.map((cells, index) => {
    const line = nextLine;
    nextLine += cells.join("").split("\n").length;
    return { line, cells, hasBrokenQuotes: brokenRows.has(index) };
  });
}

/** Teachers may keep columns of their own, but a name that starts like an absent column's is taken for a slip. */
function headerProblems(columns: string[]): string[] {
  const absent = COLUMNS.filter((name) => !columns.includes(name));
  const problems = columns.flatMap((name, index) => {
    if (COLUMNS.includes(name)) return columns.indexOf(name) < index ? [`The column "${name}" comes twice.`] : [];
    const meant = absent.filter((known) => known.slice(0, 3) === name.slice(0, 3));
    return meant.length > 0 ? [`The column "${name}" is unknown. Is it "${meant.join('" or "')}"?`] : [];
  });
  const missing = absent.filter((name) => REQUIRED_COLUMNS.includes(name));
  return [...problems, ...missing.map((name) => `The column "${name}" is missing.`)];
}

function readEntry({ cells, hasBrokenQuotes }: Row, columns: string[]): DictionaryEntry | string[] {
  if (hasBrokenQuotes) return ["A cell opens with a quote that does not close at the cell's end."];
  const filled: Record<string, string> = {};
  for (const [index, cell] of cells.entries()) {
    const value = cell === "" ? cell : cleanCell(cell);
    const column = columns[index];
    if (value === "") continue;
    if (column === undefined) return [`The row has more cells than the ${columns.length} columns: "${value}".`];
    filled[column] = value;
  }
  const { data, error } = rowSchema.safeParse(filled);
  if (data) return data;
  return error.issues.map(({ path, message }) => {
    const column = String(path[0]);
    const value = filled[column]?.slice(0, 60);
    return `The column "${column}" ${message}${value === undefined ? "" : `: "${value}"`}.`;
  });
}

/** Reads one table, from wherever its header row is and with whatever splits that row's cells. */
export function parseSheet(source: string): Sheet {
  const text = source.replace(/\r\n?/g, "\n");
  const delimiter = DELIMITERS.find((candidate) =>
    readRows(text, candidate, MAX_ROWS_ABOVE_HEADER).some(({ cells }) => isHeader(cells)),
  );
  const rows = delimiter === undefined ? [] : readRows(text, delimiter);
  const header = rows.find(({ cells }) => isHeader(cells));
  if (header === undefined) {
    return {
      entries: [],
      problems: [{ line: 1, message: `No row names the columns ${REQUIRED_COLUMNS.join(", ")}.` }],
    };
  }
  const columns = header.cells.map(columnName);
  const sheet: Sheet = {
    entries: [],
    problems: headerProblems(columns).map((message) => ({ line: header.line, message })),
  };
  if (sheet.problems.length > 0) return sheet;

  for (const row of rows) {
    const repeatsHeader = columnName(row.cells[0] ?? "") === columns[0] && isHeader(row.cells);
    if (row.line <= header.line || repeatsHeader || row.cells.every((cell) => cleanCell(cell) === "")) continue;
    const result = readEntry(row, columns);
    if (Array.isArray(result)) sheet.problems.push(...result.map((message) => ({ line: row.line, message })));
    else sheet.entries.push({ line: row.line, entry: result });
  }
  return sheet;
}
