import { createReadStream, readFileSync, statSync } from "node:fs";
import { createInterface } from "node:readline";
import { Readable } from "node:stream";
import { PublishingError } from "./publishing-error";

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_TEXT_MEGABYTES = 2;

function sizeOf(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (stats === undefined) throw new PublishingError(`There is no file ${path}.`);
  if (stats.isDirectory()) throw new PublishingError(`${path} is a folder, not a file.`);
  return stats.size;
}

export function readLimited(path: string, maxMegabytes: number): Buffer {
  if (sizeOf(path) > maxMegabytes * BYTES_PER_MEGABYTE)
    throw new PublishingError(`${path} is over ${maxMegabytes} MB.`);
  return readFileSync(path);
}

/** Decodes the chunks of one text in turn. Call it with no chunk at the end. */
function utf8Decoder(name: string): (chunk?: Uint8Array) => string {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  return (chunk) => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new PublishingError(`${name} is not UTF-8 text. Save it as plain text, with the encoding UTF-8.`);
    }
  };
}

export function readText(path: string): string {
  const decode = utf8Decoder(path);
  return decode(readLimited(path, MAX_TEXT_MEGABYTES)) + decode();
}

async function* streamText(path: string | undefined): AsyncGenerator<string> {
  if (path !== undefined) sizeOf(path);
  const decode = utf8Decoder(path ?? "The input");
  for await (const chunk of path === undefined ? process.stdin : createReadStream(path)) yield decode(chunk as Buffer);
  yield decode();
}

/** The lines of a file of any size, or of standard input, as they arrive. */
export function streamLines(path: string | undefined): AsyncIterable<string> {
  return createInterface({ input: Readable.from(streamText(path)), crlfDelay: Infinity });
}
