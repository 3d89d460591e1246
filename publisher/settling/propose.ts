import type { AnalyzedWord } from "../hebrew/analysis";
import { hasNikud, proposedReadings } from "./readings";
import { sensesOf, type SenseEvidence } from "./sense-evidence";

const MAX_ENTRY_OPTIONS = 8;

/** The choices for a word, as they are written after a box. Those that the translation bears out come first. */
export function optionsFor(word: AnalyzedWord, evidence: SenseEvidence): string[] {
  const isSoundInDoubt = !hasNikud(word.surface) || word.candidates.some(({ translit }) => translit !== word.translit);
  const options = word.candidates.flatMap((candidate) => {
    const { entry, translit } = candidate;
    const shown = evidence.sensesShown(entry);
    return sensesOf(candidate).map((sense, index) => ({
      text: `${entry.id}: ${sense}${isSoundInDoubt ? ` | say ${translit}` : ""}`,
      rank: shown.includes(sense) ? 0 : index === 0 ? 1 : 2,
    }));
  });
  const entries = [...new Set(options.sort((a, b) => a.rank - b.rank).map(({ text }) => text))];
  const readings = proposedReadings(word);
  return [
    ...entries.slice(0, MAX_ENTRY_OPTIONS),
    ...(readings.length > 0 ? readings : [""]).map((reading) => `no entry | say ${reading}`),
  ];
}
