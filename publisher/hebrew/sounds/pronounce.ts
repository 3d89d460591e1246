import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { KAMATZ, KAMATZ_KATAN, SHVA, isShuruk, medialForm } from "../letters";
import { parseUnits, type Unit } from "../words/units";
import { alignSounds } from "./entry-sounds";
import { markKamatzKatan } from "./kamatz-katan";
import { soundsByRule, stressIndex } from "./rules";
import type { Pronunciation, Sound } from "./sound";
import { guessVowelsAfterStress, looksForeign } from "./stress";

function sayShva(sounds: Sound[], at: number): void {
  sounds[at] = { consonant: sounds[at]?.consonant ?? "", vowel: "e" };
}

/** In a word that no entry explains, a first בְּ is the preposition, unless it is shaped like בְּדִיקָה or בְּרִית. */
function opensWithIn([first, second, ...rest]: readonly Unit[]): boolean {
  if (first?.char !== "ב" || first.vowel !== SHVA || !second || "רל".includes(second.char)) return false;
  return !(second.mater === "י" && rest.length === 2 && "הת".includes(rest[1]?.char ?? ""));
}

export function pronounceByRule(units: readonly Unit[], vowelsAfterStress?: number): Pronunciation {
  const stress = stressIndex(units, vowelsAfterStress ?? guessVowelsAfterStress(units));
  const isForeign = looksForeign(units);
  const sounds = soundsByRule(markKamatzKatan(units, stress, isForeign), isForeign);
  const start = units[0] && isShuruk(units[0]) ? 1 : 0;
  if (opensWithIn(units.slice(start))) sayShva(sounds, start);
  return { sounds, stress };
}

interface Lemma {
  units: Unit[];
  said: Pronunciation | undefined;
}

const lemmas = new WeakMap<DictionaryEntry, Lemma>();

export function lemmaOf(entry: DictionaryEntry): Lemma {
  let lemma = lemmas.get(entry);
  if (!lemma) {
    const units = parseUnits(entry.lemma);
    lemma = { units, said: alignSounds(units, entry.translit) };
    lemmas.set(entry, lemma);
  }
  return lemma;
}

/** How many units two forms of a word share from the start, whatever their vowels. */
export function sharedLength(lemma: readonly Unit[], form: readonly Unit[]): number {
  const differs = form.findIndex((unit, at) => medialForm(unit.char) !== medialForm(lemma[at]?.char ?? ""));
  return differs < 0 ? form.length : differs;
}

export const isLemma = (entry: DictionaryEntry, form: InflectedForm): boolean =>
  form.nikud.replaceAll(KAMATZ_KATAN, KAMATZ) === entry.lemma.replaceAll(KAMATZ_KATAN, KAMATZ);

/** The rules' sounds for a form, corrected by the entry's own wherever the form keeps the lemma's letters. */
export function pronounceForm(entry: DictionaryEntry, form: InflectedForm): Pronunciation {
  const lemma = lemmaOf(entry);
  if (isLemma(entry, form) && lemma.said) return lemma.said;

  const units = parseUnits(form.nikud);
  const shared = sharedLength(lemma.units, units);
  const sounds = soundsByRule(units, entry.fixedStress).map((byRule, at): Sound => {
    const [unit, lemmaUnit, known] = [units[at], lemma.units[at], lemma.said?.sounds[at]];
    if (!unit || !lemmaUnit || !known || at >= shared || at === lemma.units.length - 1) return byRule;
    const isSameVowel = unit.vowel === lemmaUnit.vowel && unit.mater === lemmaUnit.mater;
    if (!isSameVowel || unit.dagesh !== lemmaUnit.dagesh) return byRule;
    const isNewCluster = unit.vowel === SHVA && at > 0 && units[at - 1]?.vowel !== lemma.units[at - 1]?.vowel;
    return isNewCluster || (unit.vowel === SHVA && at + 1 >= shared) ? byRule : known;
  });
  // The prefix of תְּבַקֵּשׁ keeps its vowel, though תְּבוּאָה loses it.
  if (form.grammar.tense === "future" && units[0]?.vowel === SHVA) sayShva(sounds, 0);
  return { sounds, stress: stressIndex(units, form.vowelsAfterStress) };
}
