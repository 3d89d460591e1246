import { stripNikud } from "@/domain/nikud";
import type { AnalyzedWord } from "../hebrew/analysis";
import type { Problem } from "../publishing-error";
import type { WordNote } from "../source/source-text";

/** A note, with its starred words split as a sentence's are. */
export interface SplitNote extends WordNote {
  surfaces: string[];
}

/** The note that speaks for the words from `start` on. */
export interface NoteMatch {
  note: SplitNote;
  start: number;
}

function startsOf(wanted: readonly string[], surfaces: readonly string[]): number[] {
  if (wanted.length === 0) return [];
  return surfaces.flatMap((_, start) => (wanted.every((word, index) => surfaces[start + index] === word) ? start : []));
}

export function matchExactly(note: SplitNote, words: readonly AnalyzedWord[]): NoteMatch[] {
  const surfaces = words.map(({ surface }) => surface);
  return startsOf(note.surfaces, surfaces).map((start) => ({ note, start }));
}

/** A starred word may leave out its nikud, unless that makes it stand for two different words. */
function matchByLetters(note: SplitNote, words: readonly AnalyzedWord[]): NoteMatch[] {
  const letters = words.map(({ surface }) => stripNikud(surface));
  const starts = startsOf(note.surfaces.map(stripNikud), letters);
  const isOneWord = new Set(starts.map((start) => words[start]?.surface)).size === 1;
  return isOneWord || typeof note.scope === "number" ? starts.map((start) => ({ note, start })) : [];
}

/** A sentence's own notes. Those for one occurrence come last, so that they win. */
export function matchNotes(
  notes: readonly SplitNote[],
  words: readonly AnalyzedWord[],
  problems: Problem[],
): NoteMatch[] {
  const isNumbered = ({ scope }: WordNote) => Number(typeof scope === "number");
  return [...notes]
    .sort((a, b) => isNumbered(a) - isNumbered(b))
    .flatMap((note) => {
      const exact = matchExactly(note, words);
      const all = exact.length > 0 ? exact : matchByLetters(note, words);
      const matches = typeof note.scope === "number" ? all.filter((_, index) => index + 1 === note.scope) : all;
      if (matches.length === 0 && note.choice !== undefined) {
        problems.push({ line: note.line, message: `The sentence above has no ${note.words}. Copy the word from it.` });
      }
      return matches;
    });
}
