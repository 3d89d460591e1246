import { once } from "node:events";
import { Command } from "commander";
import { libraryFolders, libraryOption, type LibraryFlag } from "../library-option";

async function analyze(path: string | undefined, flags: LibraryFlag): Promise<void> {
  const { streamLines } = await import("@/publisher/files");
  const { openLexicon } = await import("@/publisher/library");
  const { analyzeLine } = await import("@/publisher/analyze-line");

  const lexicon = openLexicon(libraryFolders(flags));
  for await (const line of streamLines(path === "-" ? undefined : path)) {
    if (!process.stdout.write(`${JSON.stringify(analyzeLine(line, lexicon))}\n`)) await once(process.stdout, "drain");
  }
}

export const analyzeCommand = new Command("analyze")
  .description("print each line's words, with their entries and readings, as a line of JSON")
  .argument("[file]", "Hebrew text (default: standard input)")
  .addOption(libraryOption())
  .action(analyze);
