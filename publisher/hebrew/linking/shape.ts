import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { GERSHAYIM, HOLAM, KAMATZ, PATAH, SEGOL, SHVA, TSERE, isHataf } from "../letters";
import { isSaidAsAWhole, transliterateForm } from "../sounds";
import { isLemma, pronounceForm } from "../sounds/pronounce";
import { soundsByRule } from "../sounds/rules";
import type { Pronunciation } from "../sounds/sound";
import { spellFormUnits } from "../spelling/form-spelling";
import { parseUnits, type Unit } from "../words/units";
import { isFiniteVerb } from "./likelihood";

/** A form of an entry, unit by unit: how it is pointed, said and spelled in full. */
export interface Shape extends Pronunciation {
  readonly entry: DictionaryEntry;
  readonly form: InflectedForm;
  readonly units: readonly Unit[];
  readonly spelling: readonly string[];
  /** Set where the letters don't give the sounds, as in an abbreviation. */
  readonly saidAs?: string;
}

export const isAbbreviation = (word: string): boolean => word.includes(GERSHAYIM);

export function shapeOf(entry: DictionaryEntry, form: InflectedForm): Shape {
  const units = parseUnits(form.nikud);
  const { sounds, stress } = pronounceForm(entry, form);
  const saidAs = isLemma(entry, form) && isSaidAsAWhole(entry) ? transliterateForm(entry, form) : undefined;
  return { entry, form, units, sounds, stress, saidAs, spelling: spellFormUnits(entry, form, units, sounds) };
}

function withStressedVowel(shape: Shape, at: number, vowel: string): Shape {
  const units = shape.units.map((unit, index) => (index === at ? { ...unit, vowel } : unit));
  const byRule = soundsByRule(units);
  const sounds = shape.sounds.map((sound, index) => (index === at ? (byRule[at] ?? sound) : sound));
  const spelling = shape.spelling.map((letters, index) => (index === at && vowel === HOLAM ? `${letters}ו` : letters));
  return { ...shape, units, sounds, spelling, stress: at };
}

const LENGTHENED_BY_ARTICLE = new Set(["אֶרֶץ", "הַר", "עַם", "חַג", "גַּן", "פַּר"].map((lemma) => lemma.normalize("NFC")));

/** A few nouns change their vowel after the article: הָאָרֶץ, הָעָם, הֶחָג. */
export function shapeAfterArticle(shape: Shape): Shape | undefined {
  const changes = shape.entry.pos === "noun" && LENGTHENED_BY_ARTICLE.has(shape.form.nikud);
  return changes ? withStressedVowel(shape, shape.stress, KAMATZ) : undefined;
}

/** What a form may become at the end of a line of verse: אָרֶץ for אֶרֶץ, יִזְרָחוּ for יִזְרְחוּ. */
export function pausalShapes(shape: Shape): Shape[] {
  const { units, stress, form } = shape;
  const stressed = units[stress]?.vowel;
  if (stressed === PATAH || stressed === SEGOL) return [withStressedVowel(shape, stress, KAMATZ)];
  const reduced = units[stress - 1]?.vowel ?? "";
  if (!isFiniteVerb(form.grammar) || stress < 2 || (reduced !== SHVA && !isHataf(reduced))) return [];
  return [KAMATZ, TSERE, HOLAM].map((vowel) => withStressedVowel(shape, stress - 1, vowel));
}
