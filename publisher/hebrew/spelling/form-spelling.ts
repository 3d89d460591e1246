import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { HIRIK, SHVA, medialForm } from "../letters";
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

/** Whether the lemma's spelling of a unit holds for a form that has the same letter there. */
function spellingCarriesOver(lemma: readonly Unit[], form: readonly Unit[], at: number, shared: number): boolean {
  const [unit, next, lemmaUnit, lemmaNext] = [form[at], form[at + 1], lemma[at], lemma[at + 1]];
  if (!unit || !next || !lemmaUnit || !lemmaNext || at >= shared) return false;
  if (unit.vowel !== lemmaUnit.vowel || unit.mater !== lemmaUnit.mater) return false;
  if (next.vowel === lemmaNext.vowel) return true;
  // The yod of כיסא stays in כיסאות, but that of אישה goes when an ending closes the syllable: אשתי.
  const isClosedByEnding = next.vowel === SHVA && !next.dagesh && at + 2 >= shared && unit.vowel === HIRIK;
  return unit.char !== "י" && next.char !== "י" && !isClosedByEnding;
}

/** The Academy gives פירות a yod that no rule does, to keep it from פרות, cows. */
const FRUITS = "פֵּרוֹת".normalize("NFC");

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
    if (at === 0 && form.nikud.startsWith(FRUITS)) return `${byRule}י`;
    // With a yod, בִּתִּי would read as "my house".
    if (at === 0 && entry.plain === "בת") return "ב";
    // A last syllable such as that of צַד opens before an ending, and may then need a letter. מִן never does.
    const opens = entry.pos !== "preposition" && at + 2 === lemma.length && known?.[at]?.length === 1;
    return !opens && spellingCarriesOver(lemma, units, at, shared) ? (known?.[at] ?? byRule) : byRule;
  });
}
