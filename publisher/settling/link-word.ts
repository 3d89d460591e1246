import type { DictionaryEntry } from "../dictionary/entry";
import type { AnalyzedWord, Candidate } from "../hebrew/analysis";
import { PublishingError } from "../publishing-error";
import { hasNikud } from "./readings";
import { synonymsOf } from "./sense-evidence";
import type { Link } from "./settled-text";

const withoutStress = (translit: string) => translit.normalize("NFD").replace(/[^a-z]/g, "");

function formsLike(best: Candidate, candidates: readonly Candidate[]): Candidate[] {
  return candidates.filter(
    ({ entry, nikud, translit }) => entry === best.entry && nikud === best.nikud && translit === best.translit,
  );
}

export function sureLink({ sure, candidates }: AnalyzedWord): Link | undefined {
  const [best] = candidates;
  if (!sure || best === undefined) return undefined;
  return { entry: best.entry, forms: formsLike(best, candidates), translit: best.translit };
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
  const candidates = word.candidates.filter((candidate) => candidate.entry === entry);
  const sounds = new Set(candidates.map(({ translit }) => translit));
  const best =
    candidates.find(({ translit }) => translit === reading) ??
    candidates.find(({ translit }) => reading !== undefined && withoutStress(translit) === withoutStress(reading)) ??
    (sounds.size === 1 || (reading === undefined && hasNikud(word.surface)) ? candidates[0] : undefined);

  const translit = reading ?? best?.translit ?? (hasNikud(word.surface) ? word.translit : undefined);
  if (translit === undefined) {
    throw new PublishingError(`Say how ${word.surface} is read: end this line with "| say" and its reading.`);
  }
  return {
    entry,
    forms: best === undefined ? [] : formsLike(best, candidates),
    translit,
    meaning: entry === undefined || sense === undefined ? undefined : senseNamed(entry, sense),
  };
}
