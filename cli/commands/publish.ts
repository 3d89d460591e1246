import { Command } from "commander";
import { libraryFolders, libraryOption, withStore, type LibraryFlag } from "../publisher-setup";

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

  const now = new Date();
  const onProgress = progressReporter("Making audio and pictures");
  const outcome = await withStore((store) =>
    publish(store, manuscripts, library, { replace: flags.replace, onProgress }),
  );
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
