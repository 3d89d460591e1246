import { localDay } from "@/domain/calendar";
import type { Learner } from "@/lib/account/learner";
import { readWordPage, type ListedWord } from "@/lib/db/vocabulary";
import { downloadMissingEntries } from "@/lib/feed/load-content";
import { recordProblem } from "@/lib/problem-log";
import { ankiFile } from "./anki";
import { shareTextFile } from "./share-file";

const PAGE_SIZE = 500;

async function readAllWords(learner: Learner): Promise<ListedWord[]> {
  const words: ListedWord[] = [];
  for (;;) {
    const page = await readWordPage(learner, { search: "", state: undefined, order: "saved" }, PAGE_SIZE, words.at(-1));
    words.push(...page);
    if (page.length < PAGE_SIZE) return words.reverse();
  }
}

/** Hands over a file of the saved words, oldest first. Offline, a word whose entry never arrived is left out. */
export async function exportWords(learner: Learner): Promise<{ exported: number; leftOut: number }> {
  let saved = await readAllWords(learner);
  const missing = saved.filter((word) => word.entry === undefined).map((word) => word.lexemeId);
  if (missing.length > 0) {
    await downloadMissingEntries(learner, missing).catch(recordProblem);
    saved = await readAllWords(learner);
  }
  const words = saved.flatMap(({ id, entry, source }) => (entry === undefined ? [] : [{ id, entry, source }]));
  if (words.length > 0) await shareTextFile(`hebrew-words-${localDay(learner.db.now())}.txt`, ankiFile(words));
  return { exported: words.length, leftOut: saved.length - words.length };
}
