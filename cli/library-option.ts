import { statSync } from "node:fs";
import { join, resolve } from "node:path";
import { InvalidArgumentError, Option } from "commander";
import type { LibraryFolders } from "@/publisher/library";
import { packageRoot, storeOptions } from "./environment";

export interface LibraryFlag {
  library?: string;
}

function existingFolder(path: string): string {
  if (statSync(path, { throwIfNoEntry: false })?.isDirectory()) return resolve(path);
  throw new InvalidArgumentError("There is no such folder.");
}

export function libraryOption(): Option {
  const description = "your own entries, word pictures, recordings and voice (default: DATA_DIR/library)";
  return new Option("--library <folder>", description).argParser(existingFolder);
}

export function libraryFolders({ library }: LibraryFlag): Required<LibraryFolders> {
  return { contentDir: join(packageRoot, "content"), ownDir: library ?? join(storeOptions().dataDir, "library") };
}
