import { existsSync } from "node:fs";
import { join } from "node:path";
import type { DictionaryEntry } from "./dictionary/entry";
import { loadDictionary } from "./dictionary/load";
import { createAnalyzer } from "./hebrew/linking";
import { Recordings } from "./media/recordings";
import { loadWordPictures, type WordPicture } from "./media/word-pictures";
import type { Lexicon } from "./settling/settle-text";

export interface LibraryFolders {
  /** What ships with the package. */
  contentDir: string;
  /** The publisher's own entries, pictures, recordings and voice, which win over what ships. */
  ownDir?: string;
}

/** What texts are published with. */
export interface Library extends Lexicon {
  wordPictures: ReadonlyMap<string, WordPicture>;
  recordings: Recordings;
  voiceModule?: string;
}

function ownFile({ ownDir }: LibraryFolders, name: string): string[] {
  return ownDir !== undefined && existsSync(join(ownDir, name)) ? [join(ownDir, name)] : [];
}

export function loadEntries(folders: LibraryFolders): Map<string, DictionaryEntry> {
  const own = ["dictionary.tsv", "dictionary.csv"].flatMap((name) => ownFile(folders, name));
  const entries = loadDictionary([join(folders.contentDir, "dictionary"), ...own]);
  return new Map(entries.map((entry) => [entry.id, entry]));
}

export function openLexicon(folders: LibraryFolders): Lexicon {
  const entries = loadEntries(folders);
  const analyzer = createAnalyzer([...entries.values()]);
  return { entries, analyze: (sentence) => analyzer.analyze(sentence) };
}

export function openLibrary(folders: LibraryFolders): Library {
  const lexicon = openLexicon(folders);
  const ownPictures = ["pictures.tsv", "pictures.csv"].flatMap((name) => ownFile(folders, name));
  return {
    ...lexicon,
    wordPictures: loadWordPictures([join(folders.contentDir, "pictures.tsv"), ...ownPictures], lexicon.entries),
    recordings: new Recordings(ownFile(folders, "recordings")[0]),
    voiceModule: ownFile(folders, "voice.mjs")[0],
  };
}
