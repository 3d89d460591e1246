import { Command } from "commander";
import { libraryFolders, libraryOption, type LibraryFlag } from "../library-option";

async function conjugate(lemmas: string[], flags: LibraryFlag): Promise<void> {
  const { createVerbFinder } = await import("@/publisher/find-verb");
  const { loadEntries } = await import("@/publisher/library");
  const { conjugationRows } = await import("@/publisher/records/conjugation-rows");

  const findVerb = createVerbFinder(loadEntries(libraryFolders(flags)).values());
  for (const lemma of lemmas) {
    const verb = findVerb(lemma);
    console.log(JSON.stringify({ lemma, forms: verb === undefined ? [] : conjugationRows(verb) }));
  }
}

export const conjugateCommand = new Command("conjugate")
  .description("print each verb's table as a line of JSON")
  .argument("<lemmas...>", 'past "he" forms, with or without nikud')
  .addOption(libraryOption())
  .action(conjugate);
