import { sql } from "kysely";
import { batches } from "./batches";
import { digest } from "./digest";
import type { Queries } from "./tables";

export interface MediaFile {
  bytes: Uint8Array;
  /** Such as "mp3". */
  extension: string;
  /** The input that the file was made from, by which it can be found again instead of made again. */
  recipe?: string;
}

const NAME_LENGTH = 32;
/** Small batches keep SQLite's write lock free for a server that is running beside the publisher. */
const FILES_PER_WRITE = 100;

const urlOf = (name: string) => `/media/${name}`;

function nameOf({ bytes, extension }: MediaFile): string {
  const ending = extension.replace(/^\./, "").toLowerCase();
  if (!/^[a-z0-9]{1,8}$/.test(ending)) throw new Error(`"${extension}" is not a file extension.`);
  return `${digest(bytes).slice(0, NAME_LENGTH)}.${ending}`;
}

export class MediaStore {
  constructor(private readonly db: Queries) {}

  /** Stores files under their content's hash, and gives their URLs in the same order. */
  async put(files: readonly MediaFile[]): Promise<string[]> {
    const named = files.map((file) => ({ ...file, name: nameOf(file) }));
    // One order for all, so that two publishers cannot deadlock on the same files.
    const ordered = [...named].sort((a, b) => a.name.localeCompare(b.name));
    for (const batch of batches(ordered, FILES_PER_WRITE)) {
      await this.db
        .insertInto("media")
        .values(batch.map(({ name, bytes }) => ({ name, size: bytes.length, bytes: Buffer.from(bytes) })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    const recipes = named.flatMap(({ recipe, name }) => (recipe === undefined ? [] : { digest: digest(recipe), name }));
    for (const batch of batches(recipes.sort((a, b) => a.digest.localeCompare(b.digest)))) {
      await this.db
        .insertInto("media_recipes")
        .values(batch)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return named.map(({ name }) => urlOf(name));
  }

  /** The URL for each of the recipes that has been made before. */
  async findByRecipe(recipes: Iterable<string>): Promise<Map<string, string>> {
    const urls = new Map<string, string>();
    for (const batch of batches([...recipes])) {
      const byDigest = new Map(batch.map((recipe) => [digest(recipe), recipe]));
      const found = await this.db
        .selectFrom("media_recipes")
        .selectAll()
        .where("digest", "in", [...byDigest.keys()])
        .execute();
      for (const row of found) urls.set(byDigest.get(row.digest)!, urlOf(row.name));
    }
    return urls;
  }

  async sizeOf(name: string): Promise<number | undefined> {
    return (await this.db.selectFrom("media").select("size").where("name", "=", name).executeTakeFirst())?.size;
  }

  async read(name: string, start: number, length: number): Promise<Buffer> {
    const { part } = await this.db
      .selectFrom("media")
      .select(sql<Buffer | null>`substr(bytes, ${start + 1}, ${length})`.as("part"))
      .where("name", "=", name)
      .executeTakeFirstOrThrow();
    return part ?? Buffer.alloc(0);
  }
}
