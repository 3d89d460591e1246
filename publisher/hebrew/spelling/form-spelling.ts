import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { medialForm } from "../letters";
import { isLemma, lemmaOf, sharedLength } from "../sounds/pronounce";
import type { Sound } from "../sounds/sound";

import type { Unit } from "../words/units";
import { spellByRule } from "./rules";

/** Shares a word's full spelling out among its units. Undefined when it has other consonants. */
function alignSpelling(units: readonly Unit[], plain: string, at = 0): string[] | undefined {
  const unit = units[at];
  if (!unit) return plain === "" ? [] : undefined;
  if (medialForm(plain.charAt(0)) !== medialForm(unit.char)) return undefined;
  const takesVowelLetters = unit.vowel !== "" || "וי".includes(unit.char);
  for (let length = unit.geresh ? 2 : 1; ; length++) {
    const rest = alignSpelling(units, plain.slice(length), at + 1);
    if (rest) return [plain.slice(0, length), ...rest];
    if (!takesVowelLetters || length >= plain.length || !"ויא".includes(plain.charAt(length))) return undefined;
  }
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
