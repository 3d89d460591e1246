import { existsSync } from "node:fs";
import { parse } from "node:path";
import type { Store } from "@/server/store";
import { readText } from "./files";
import { digestOf } from "./media/media-request";
import { PublishingError } from "./publishing-error";
import { MAX_ID_LENGTH } from "./source/parse-header";
import { parseSource } from "./source/parse-source";
import type { SourceText } from "./source/source-text";

/** The header's id, or else the file's name. A name that is not plain Latin keeps a hash of itself. */
export function itemIdOf(path: string, { header }: SourceText): string {
  if (header?.id !== undefined) return header.id;
  const name = parse(path).name.normalize("NFC").toLowerCase();
  const slug = (name.match(/[a-z0-9]+/g) ?? []).join("-");
  if (/^[a-z0-9 ._()-]+$/.test(name) && slug !== "" && slug.length <= MAX_ID_LENGTH) return slug;
  return `${slug === "" ? "text" : slug.slice(0, MAX_ID_LENGTH / 2)}-${digestOf(name).slice(0, 8)}`;
}

function idOfFile(path: string): string {
  const { source } = parseSource(readText(path));
  if (source.header === undefined)
    throw new PublishingError(`${path} has a faulty header. Give the item's id instead.`);
  return itemIdOf(path, source);
}

/** The published item that the publisher means, by its id or by its file. */
export async function findItemId(store: Store, idOrPath: string): Promise<string> {
  if (await store.content.hasItem(idOrPath)) return idOrPath;
  const id = existsSync(idOrPath) ? idOfFile(idOrPath) : idOrPath.toLowerCase();
  if (await store.content.hasItem(id)) return id;
  throw new PublishingError(`No item "${id}" has been published.`);
}
