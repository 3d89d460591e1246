import Papa from "papaparse";
import { cleanHebrew } from "@/domain/nikud";
import type { Problem } from "./publishing-error";

export interface Columns {
  known: readonly string[];
  required: readonly string[];
}

export interface Table {
  /** Each row's filled cells, by column name. */
  rows: { line: number; filled: Partial<Record<string, string>> }[];
  problems: Problem[];
}

interface Row {
  line: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

const DELIMITERS = ["\t", ",", ";", "|"];
const MAX_ROWS_ABOVE_HEADER = 50;

export const cleanCell = (cell: string): string => cleanHebrew(cell).replace(/\s+/g, " ").trim();
const columnName = (cell: string): string => cleanCell(cell).toLowerCase().replace(/[_-]/g, " ");

function isHeader(cells: string[], { known, required }: Columns): boolean {
  return cells.filter((cell) => known.includes(columnName(cell))).length >= required.length / 2;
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
function headerProblems(columns: string[], { known, required }: Columns): string[] {
  const absent = known.filter((name) => !columns.includes(name));
  const problems = columns.flatMap((name, index) => {
    if (known.includes(name)) return columns.indexOf(name) < index ? [`The column "${name}" comes twice.`] : [];
    const meant = absent.filter((other) => other.slice(0, 3) === name.slice(0, 3));
    return meant.length > 0 ? [`The column "${name}" is unknown. Is it "${meant.join('" or "')}"?`] : [];
  });
  const missing = absent.filter((name) => required.includes(name));
  return [...problems, ...missing.map((name) => `The column "${name}" is missing.`)];
}

/** The cells that hold something, or what is wrong with the row. */
function filledCells({ cells, hasBrokenQuotes }: Row, columns: string[]): Record<string, string> | string {
  if (hasBrokenQuotes) return "A cell opens with a quote that does not close at the cell's end.";
  const filled: Record<string, string> = {};
  for (const [index, cell] of cells.entries()) {
    const value = cell === "" ? cell : cleanCell(cell);
    const column = columns[index];
    if (value === "") continue;
    if (column === undefined) return `The row has more cells than the ${columns.length} columns: "${value}".`;
    filled[column] = value;
  }
  return filled;
}

/** Reads one table, from wherever its header row is and with whatever splits that row's cells. */
export function readTable(source: string, expected: Columns): Table {
  const text = source.replace(/\r\n?/g, "\n");
  const delimiter = DELIMITERS.find((candidate) =>
    readRows(text, candidate, MAX_ROWS_ABOVE_HEADER).some(({ cells }) => isHeader(cells, expected)),
  );
  const rows = delimiter === undefined ? [] : readRows(text, delimiter);
  const header = rows.find(({ cells }) => isHeader(cells, expected));
  if (header === undefined) {
    return { rows: [], problems: [{ line: 1, message: `No row names the columns ${expected.required.join(", ")}.` }] };
  }
  const columns = header.cells.map(columnName);
  const table: Table = {
    rows: [],
    problems: headerProblems(columns, expected).map((message) => ({ line: header.line, message })),
  };
  if (table.problems.length > 0) return table;

  for (const row of rows) {
    const repeatsHeader = columnName(row.cells[0] ?? "") === columns[0] && isHeader(row.cells, expected);
    if (row.line <= header.line || repeatsHeader || row.cells.every((cell) => cleanCell(cell) === "")) continue;
    const filled = filledCells(row, columns);
    if (typeof filled === "string") table.problems.push({ line: row.line, message: filled });
    else table.rows.push({ line: row.line, filled });
  }
  return table;
}
