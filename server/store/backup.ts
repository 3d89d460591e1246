import { existsSync } from "node:fs";
import { mkdir, open, rename, rm } from "node:fs/promises";
import path from "node:path";
import type { Connection } from "./tables";

/** The file appears only once it is whole and on disk, and never replaces another. */
export async function backUp(connection: Connection, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Give the backup a new name.`);
  await mkdir(path.dirname(file), { recursive: true });
  const partial = `${file}.${process.pid}.partial`;
  const handle = await open(partial, "wx", 0o600);
  try {
    await connection.copyTo(partial);
    await handle.sync();
    await rename(partial, file);
  } finally {
    await handle.close();
    await rm(partial, { force: true });
  }
}
