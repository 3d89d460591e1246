import { existsSync } from "node:fs";
import { join } from "node:path";
import { Command } from "commander";
import { storeOptions } from "../environment";
import { libraryFolders, libraryOption, type LibraryFlag } from "../library-option";
import { withStore } from "../with-store";

/** A text may be published before a server's first start, but more often the command was run in the wrong folder. */
async function warnOfNewDatabase(): Promise<void> {
  const { dataDir, databaseUrl } = storeOptions();
  if (databaseUrl !== undefined) return;
  const { DATABASE_FILE } = await import("@/server/store/sqlite");
  if (existsSync(join(dataDir, DATABASE_FILE))) return;
  console.error(`Starting a new database in ${dataDir}. If your server already has one, set DATA_DIR to its folder.`);
}

async function publishFiles(paths: string[], flags: LibraryFlag & { replace?: boolean }): Promise<void> {
  const { israelDay } = await import("@/domain/calendar");
  const { openLibrary } = await import("@/publisher/library");
  const { readManuscript } = await import("@/publisher/manuscript");
  const { progressReporter } = await import("@/publisher/progress");
  const { publish, refuseUnready } = await import("@/publisher/publish");
  const { counted, describeFindings } = await import("@/publisher/report");

  const library = openLibrary(libraryFolders(flags));
  const manuscripts = paths.map((path) => readManuscript(path, library));
  for (const line of manuscripts.flatMap(describeFindings)) console.log(line);
  refuseUnready(manuscripts);
  await warnOfNewDatabase();

  const now = new Date();
  const options = { replace: flags.replace, onProgress: progressReporter("Making audio and pictures") };
  const outcome = await withStore((store) => publish(store, manuscripts, library, options), { mustExist: false });
  for (const { id, publishDate, change } of outcome.items) {
    const timing = publishDate > israelDay(now) ? `held until ${publishDate}` : `dated ${publishDate}`;
    console.log(`${id}: ${change}, ${timing}`);
  }
  console.log(
    `${counted(outcome.changedWords, "word")} and ${counted(outcome.newFiles, "media file")} new or changed.`,
  );
}

export const publishCommand = new Command("publish")
  .description("publish articles and songs, or correct them: all of the files, or none")
  .argument("<files...>", "articles or songs")
  .option("--replace", "let a file take the place of a different text that has its id")
  .addOption(libraryOption())
  .action(publishFiles);
