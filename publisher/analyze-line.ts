import { asPrinted } from "./records/conjugation-rows";
import { sureLink } from "./settling/link-word";
import type { Lexicon } from "./settling/settle-text";

export interface AnalyzedToken {
  surface: string;
  plain: string;
  translit: string | null;
  lemma: string | null;
  lemmaPlain: string | null;
  definitions: string[];
  sure: boolean;
}

/** What the `analyze` command prints for one line. */
export function analyzeLine(line: string, { analyze }: Lexicon): { tokens: AnalyzedToken[] } {
  const tokens = analyze(line).map((word) => {
    const entry = word.candidates[0]?.entry;
    return {
      surface: word.surface,
      plain: word.plain,
      translit: word.translit ?? null,
      lemma: entry === undefined ? null : asPrinted(entry.lemma),
      lemmaPlain: entry?.plain ?? null,
      definitions: entry?.definitions ?? [],
      sure: sureLink(word) !== undefined,
    };
  });
  return { tokens };
}
