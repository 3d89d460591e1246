import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { readText } from "../files";
import { PublishingError } from "../publishing-error";
import type { DictionaryEntry } from "./entry";
import { parseSheet } from "./parse-sheet";

const MAX_PROBLEMS_LISTED = 200;
/** Spreadsheets keep lock files such as ~$nouns.csv and .~lock.nouns.csv# beside an open file. */
const SHEET_NAME = /^[^.~].*\.[ct]sv$/i;

function sheetsAt(path: string): string[] {
  if (statSync(path, { throwIfNoEntry: false })?.isDirectory() !== true) return [path];
  const names = readdirSync(path).filter((name) => SHEET_NAME.test(name));
  return names.sort().map((name) => join(path, name));
}

function readPath(path: string, problems: string[]): DictionaryEntry[] {
  const entries: DictionaryEntry[] = [];
  const placeOfId = new Map<string, string>();
  for (const file of sheetsAt(path)) {
    const sheet = parseSheet(readText(file));
    for (const { line, entry } of sheet.entries) {
      const earlier = placeOfId.get(entry.id);
      if (earlier === undefined) placeOfId.set(entry.id, `${file}:${line}`);
      else sheet.problems.push({ line, message: `The column "id" repeats "${entry.id}", from ${earlier}.` });
      entries.push(entry);
    }
    sheet.problems.sort((a, b) => a.line - b.line);
    for (const { line, message } of sheet.problems) problems.push(`${file}:${line}: ${message}`);
  }
  return entries;
}

/**
 * Each path is a .tsv or .csv file, or a folder of them. An entry replaces one with the same id from an earlier path.
 * Throws a PublishingError that lists every fault.
 */
export function loadDictionary(paths: string[]): DictionaryEntry[] {
  const problems: string[] = [];
  const entries = paths.flatMap((path) => readPath(path, problems));
  if (problems.length > 0) {
    const unlisted = problems.length - MAX_PROBLEMS_LISTED;
    const lines = [...problems.slice(0, MAX_PROBLEMS_LISTED), ...(unlisted > 0 ? [`…and ${unlisted} more.`] : [])];
    throw new PublishingError(lines.join("\n"));
  }
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}
