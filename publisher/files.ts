import { readFileSync, statSync } from "node:fs";
import { PublishingError } from "./publishing-error";

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_TEXT_MEGABYTES = 2;

export function readLimited(path: string, maxMegabytes: number): Buffer {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (stats === undefined) throw new PublishingError(`There is no file ${path}.`);
  if (stats.isDirectory()) throw new PublishingError(`${path} is a folder, not a file.`);
  if (stats.size > maxMegabytes * BYTES_PER_MEGABYTE) throw new PublishingError(`${path} is over ${maxMegabytes} MB.`);
  return readFileSync(path);
}

export function readText(path: string): string {
  const bytes = readLimited(path, MAX_TEXT_MEGABYTES);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new PublishingError(`${path} is not UTF-8 text. Save it as plain text, with the encoding UTF-8.`);
  }
}
