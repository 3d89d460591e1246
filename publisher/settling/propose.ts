import type { AnalyzedWord, Candidate } from "../hebrew/analysis";
import { isPointed, proposedReadings } from "./readings";
import { sensesOf, type SenseEvidence } from "./sense-evidence";

const MAX_ENTRY_OPTIONS = 8;
const RANK = { formShown: 0, senseShown: 1, commonestSense: 2, otherSense: 3, noEntry: 4, againstTheNikud: 5 };

/** שָׁרָה is shára or shará, and only the tense tells a publisher which. */
function tenseNote({ entry, grammar: { tense } }: Candidate, { candidates }: AnalyzedWord): string {
  const hasOtherTense = candidates.some((other) => other.entry === entry && other.grammar.tense !== tense);
  return hasOtherTense && tense !== undefined ? ` (${tense})` : "";
}

/** The choices for a word, as they are written after a box, the likeliest first. */
export function optionsFor(word: AnalyzedWord, evidence: SenseEvidence): string[] {
  const isVowelled = isPointed(word.surface);
  const isSoundInDoubt = !isVowelled || word.candidates.some(({ translit }) => translit !== word.translit);
  const fitsNoEntry = isVowelled && word.candidates.every(({ translit }) => translit !== word.translit);

  const entries = word.candidates.flatMap((candidate) => {
    const { entry, translit } = candidate;
    const shown = evidence.sensesShown(entry);
    return sensesOf(candidate).map((sense, index) => {
      const byDictionary = fitsNoEntry ? RANK.againstTheNikud : index === 0 ? RANK.commonestSense : RANK.otherSense;
      const text = `${entry.id}: ${sense}${isSoundInDoubt ? ` | say ${translit}${tenseNote(candidate, word)}` : ""}`;
      const byTranslation = evidence.formsShown([candidate], [sense]).length > 0 ? RANK.formShown : RANK.senseShown;
      return { text, rank: shown.includes(sense) ? byTranslation : byDictionary };
    });
  });
  const readings = proposedReadings(word);
  const undefinedWord = (readings.length > 0 ? readings : [""]).map((reading) => {
    return { text: `no entry | say ${reading}`, rank: RANK.noEntry };
  });

  const byRank = (a: { rank: number }, b: { rank: number }) => a.rank - b.rank;
  const options = [...entries.sort(byRank).slice(0, MAX_ENTRY_OPTIONS), ...undefinedWord].sort(byRank);
  return [...new Set(options.map(({ text }) => text))];
}
