import type { DictionaryEntry } from "../dictionary/entry";
import type { AnalyzedWord, Candidate } from "../hebrew/analysis";
import { PublishingError } from "../publishing-error";
import { isPointed } from "./readings";
import { synonymsOf } from "./sense-evidence";
import type { Link } from "./settled-text";

const withoutStress = (translit: string) => translit.normalize("NFD").replace(/[^a-z]/g, "");

export function sureLink({ sure, candidates }: AnalyzedWord): Link | undefined {
  const [best] = candidates;
  if (!sure || best === undefined) return undefined;
  return { entry: best.entry, forms: candidates.filter(({ entry }) => entry === best.entry), translit: best.translit };
}

/** The forms that a reading leaves possible. A reading that only corrects the sound of a lone form leaves that form. */
function formsSaid(reading: string, forms: readonly Candidate[]): Candidate[] {
  const exact = forms.filter(({ translit }) => translit === reading);
  if (exact.length > 0) return exact;
  return forms.filter(({ translit }) => forms.length === 1 || withoutStress(translit) === withoutStress(reading));
}

/** The publisher may name a sense by any one of its synonyms. */
function senseNamed(entry: DictionaryEntry, typed: string): string {
  const same = (english: string) =>
    english.toLowerCase().replace(/^to /, "") === typed.toLowerCase().replace(/^to /, "");
  const exact = entry.definitions.filter(same);
  const [sense, rival] = exact.length > 0 ? exact : entry.definitions.filter((other) => synonymsOf(other).some(same));
  if (sense !== undefined && rival === undefined) return sense;
  throw new PublishingError(`"${typed}" is not one sense of ${entry.id}, which has: ${entry.definitions.join("; ")}.`);
}

/** The link that the publisher ticked. The entry need not be among the word's candidates. */
export function chosenLink(
  word: AnalyzedWord,
  { entry, sense, reading }: { entry?: DictionaryEntry; sense?: string; reading?: string },
): Link {
  const ofEntry = word.candidates.filter((candidate) => candidate.entry === entry);
  const forms = reading === undefined ? ofEntry : formsSaid(reading, ofEntry);
  const isSoundKnown = forms.length === 1 || isPointed(word.surface);
  const translit = reading ?? (isSoundKnown ? (forms[0]?.translit ?? word.translit) : undefined);
  if (translit === undefined) {
    throw new PublishingError(`Say how ${word.surface} is read: end this line with "| say" and its reading.`);
  }
  return {
    entry,
    forms,
    translit,
    meaning: entry === undefined || sense === undefined ? undefined : senseNamed(entry, sense),
  };
}
