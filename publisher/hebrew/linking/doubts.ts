import type { AnalyzedWord, Candidate } from "../analysis";
import { SHVA } from "../letters";
import { parseUnits, toUnits } from "../words/units";
import { parseTyped } from "./readings";
import { QUESTION } from "./write-reading";

// A word that the dictionary lacks often looks like a form of one that it has. These are the usual disguises.

interface Dageshes {
  /** The letters whose dagesh or mapik the entry has and the word lacks. */
  missing: string[];
  /** Whether it has a dagesh that changes no sound, which hurried typists leave out. */
  isCareful: boolean;
}

function dageshesOf({ surface, candidates: [best] }: AnalyzedWord): Dageshes {
  const { letters, fullyPointed } = parseTyped(surface);
  const typed = toUnits(letters);
  const standard = best && fullyPointed ? parseUnits(best.nikud) : [];
  const missing = standard.filter(({ char, vowel, dagesh }, at) => {
    const isOptional = at === 0 || (vowel === SHVA && "מי".includes(char));
    return dagesh && !isOptional && typed.length === standard.length && typed[at]?.dagesh === false;
  });
  return {
    missing: missing.map(({ char }) => char),
    isCareful: typed.some(({ char, dagesh }) => dagesh && !"בכפו".includes(char)),
  };
}

/** גַּנָּן is no "their garden", nor אֵיכוּתִי after a noun "my quality", nor סוֹדָה "her secret". */
function mayBeNoSuffix({ entry, grammar }: Candidate, before: Candidate | undefined, lacksMapik: boolean): boolean {
  const { suffix } = grammar;
  if (entry.pos !== "noun" || suffix === undefined || grammar.number !== "sg") return false;
  if (lacksMapik || entry.frequency >= 4) return true;
  if (suffix.person === "3") return suffix.gender === "f" && suffix.number === "pl";
  const couldTakeAdjective = before?.entry.pos === "noun" && !before.grammar.construct && !before.grammar.suffix;
  return suffix.person === "1" && suffix.number === "sg" && couldTakeAdjective && entry.frequency > 1;
}

/** Takes `sure` from the words of a sentence that may be some other word. */
export function withDoubts(words: readonly AnalyzedWord[]): AnalyzedWord[] {
  const dageshes = words.map(dageshesOf);
  const careful = dageshes.filter(({ isCareful, missing }) => isCareful && missing.length === 0).length;
  // Where every other word has its dageshes, גִילָה is no slip for גִּלָּה.
  const isSlipUnlikely = careful > 0 && dageshes.filter(({ missing }) => missing.length > 0).length === 1;
  const asks = words.some(({ after }) => after.includes("?"));

  return words.map((word, at) => {
    const [best] = word.candidates;
    if (!word.sure || !best || word.expression) return word;
    const missing = dageshes[at]?.missing ?? [];
    const previous = words[at - 1];
    const before = previous?.after.trim() === "" ? previous.candidates[0] : undefined;
    const isDoubtful =
      (isSlipUnlikely && missing.some((char) => char !== "ה")) ||
      mayBeNoSuffix(best, before, missing.includes("ה")) ||
      (!asks && best.prefixes.some(({ gloss }) => gloss === QUESTION));
    return isDoubtful ? { ...word, sure: false } : word;
  });
}
