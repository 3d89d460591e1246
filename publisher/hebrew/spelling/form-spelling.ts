import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { GERESH, finalForm, medialForm } from "../letters";
import { isLemma, lemmaOf, sharedLength } from "../sounds/pronounce";
import type { Sound } from "../sounds/sound";
import { withHebrewPunctuation } from "../words/tokenize";
import type { Unit } from "../words/units";
import { spellByRule } from "./rules";

/** Shares a word's full spelling out among its units. Undefined when it has other consonants. */
export function alignSpelling(units: readonly Unit[], plain: string): string[] | undefined {
  const pattern = units.map(({ char, vowel, geresh }) => {
    const letter = `[${medialForm(char)}${finalForm(char)}]${geresh ? GERESH : ""}`;
    return `(${letter}${vowel === "" && !"וי".includes(char) ? "" : "[ויא]{0,3}?"})`;
  });
  return new RegExp(`^${pattern.join("")}$`).exec(withHebrewPunctuation(plain))?.slice(1);
}

const lemmaSpellings = new WeakMap<DictionaryEntry, string[] | undefined>();

function lemmaSpelling(entry: DictionaryEntry): string[] | undefined {
  if (!lemmaSpellings.has(entry)) lemmaSpellings.set(entry, alignSpelling(lemmaOf(entry).units, entry.plain));
  return lemmaSpellings.get(entry);
}

/** The rules' spelling of a form's units, corrected by the entry's own wherever the form keeps the lemma's vowels. */
export function spellFormUnits(
  entry: DictionaryEntry,
  form: InflectedForm,
  units: readonly Unit[],
  sounds: readonly Sound[],
): string[] {
  const known = lemmaSpelling(entry);
  if (isLemma(entry, form) && known) return known;
  const lemma = lemmaOf(entry).units;
  const shared = sharedLength(lemma, units);
  return spellByRule(units, sounds, entry.binyan === "nifal").map((byRule, at) => {
    const [unit, lemmaUnit] = [units[at], lemma[at]];
    if (!unit || !lemmaUnit || at >= shared || at === lemma.length - 1 || at === units.length - 1) return byRule;
    const isSameVowel = unit.vowel === lemmaUnit.vowel && unit.mater === lemmaUnit.mater;
    const nextIsAlike =
      (unit.char !== "י" && units[at + 1]?.char !== "י") || units[at + 1]?.vowel === lemma[at + 1]?.vowel;
    const closedInLemma = entry.pos !== "preposition" && at + 2 === lemma.length && known?.[at]?.length === 1;
    return isSameVowel && nextIsAlike && !closedInLemma ? (known?.[at] ?? byRule) : byRule;
  });
}
