import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { Command } from "commander";
import { libraryFolders, libraryOption, type LibraryFlag } from "../library-option";

interface CheckFlags extends LibraryFlag {
  write?: boolean;
  all?: boolean;
}

async function check(paths: string[], flags: CheckFlags): Promise<void> {
  const { openLibrary } = await import("@/publisher/library");
  const { isReady, readManuscript } = await import("@/publisher/manuscript");
  const { describeFindings, describeLinks, describeOutstanding } = await import("@/publisher/report");
  const { withProposals } = await import("@/publisher/source/write-proposals");

  const folders = libraryFolders(flags);
  const library = openLibrary(folders);
  const manuscripts = paths.map((path) => {
    const manuscript = readManuscript(path, library);
    const proposed = flags.write
      ? withProposals(manuscript.text, manuscript.source, manuscript.questions)
      : manuscript.text;
    if (proposed === manuscript.text) return manuscript;
    writeFileSync(path, proposed);
    // Read again, so that the report has the new line numbers.
    return readManuscript(path, library);
  });

  for (const manuscript of manuscripts) {
    for (const line of [...(flags.all ? describeLinks(manuscript) : []), ...describeFindings(manuscript)])
      console.log(line);
    if (isReady(manuscript)) console.log(`${manuscript.path}: ready to publish.`);
  }
  if (manuscripts.every(isReady)) return;

  const questions = manuscripts.flatMap((manuscript) => manuscript.questions);
  const advice = [`${describeOutstanding(manuscripts)}.`];
  if (questions.some(({ noteLine }) => noteLine === undefined))
    advice.push("Add --write to get boxes to tick in the file.");
  else if (questions.length > 0) advice.push("Put an x in one box under each starred word.");
  if (questions.some(({ word }) => word.script === "hebrew" && word.candidates.length === 0)) {
    advice.push(`New entries go in ${join(folders.ownDir, "dictionary.tsv")}.`);
  }
  throw new Error(advice.join(" "));
}

export const checkCommand = new Command("check")
  .description("list what keeps texts from being published, by file and line")
  .argument("<files...>", "articles or songs")
  .option("--write", "write the proposals into the files, as boxes to tick")
  .option("--all", "also list every word with its entry, sense and reading")
  .addOption(libraryOption())
  .action(check);
