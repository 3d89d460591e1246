import { cleanHebrew } from "@/domain/nikud";
import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { WORD_BREAK, withHebrewPunctuation } from "../words/tokenize";
import { parseUnits } from "../words/units";
import { isLemma, lemmaOf, pronounceByRule, pronounceForm } from "./pronounce";
import { writeSounds } from "./sound";

/** How Israelis say vowelled Hebrew. `vowelsAfterStress` applies to the last word; without it, rules decide. */
export function transliterate(nikud: string, vowelsAfterStress?: number): string {
  const words = withHebrewPunctuation(cleanHebrew(nikud))
    .split(WORD_BREAK)
    .map(parseUnits)
    .filter((units) => units.length > 0);
  return words
    .map((units, at) => writeSounds(pronounceByRule(units, at === words.length - 1 ? vowelsAfterStress : undefined)))
    .join(" ");
}

/** Whether the entry is said as its `translit` has it, and not letter by letter. */
export function isSaidAsAWhole(entry: DictionaryEntry): boolean {
  return entry.reading !== undefined || WORD_BREAK.test(entry.lemma) || lemmaOf(entry).said === undefined;
}

export function transliterateForm(entry: DictionaryEntry, form: InflectedForm): string {
  if (isLemma(entry, form) && isSaidAsAWhole(entry)) return entry.translit;
  if (WORD_BREAK.test(form.nikud)) return transliterateExpression(entry, form.nikud);
  return writeSounds(pronounceForm(entry, form));
}

/** The words that the form leaves as they were keep the entry's sounds. */
function transliterateExpression(entry: DictionaryEntry, nikud: string): string {
  const lemmaWords = entry.lemma.split(WORD_BREAK);
  const saidWords = entry.translit.split(WORD_BREAK);
  return nikud
    .split(WORD_BREAK)
    .map((word, at) => (word === lemmaWords[at] ? saidWords[at] : undefined) ?? transliterate(word))
    .join(" ");
}
