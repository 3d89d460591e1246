import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { inflect } from "../inflection";
import { medialForm, parseLetters } from "../letters";
import { isLemma } from "../sounds/pronounce";
import { spellForm } from "../spelling";
import { WORD_BREAK } from "../words/tokenize";
import { hasNikud } from "../words/units";
import { shapeOf, type Shape } from "./shape";

export interface Listing {
  shape: Shape;
  /** A spelling that the entry lists without nikud, such as אמנם for אומנם. */
  spelledAs?: string;
}

export interface Lexicon {
  /** The forms that have these consonants, whatever their vowels and vowel letters. */
  lookUp(letters: string): Listing[];
}

const toMedial = (letters: string): string => letters.replace(/[ךםןףץ]/g, medialForm);

/** A word's letters without those that full spelling adds. */
export const skeletonOf = (word: string): string => toMedial(word.replace(/[^א-הז-טך-ת״]/g, ""));

/** Full spelling never changes a word's first or last letter. */
function keyOf(word: string): string {
  const letters = word.replace(/[^א-ת״]/g, "");
  return toMedial(letters.charAt(0) + letters.slice(-1)) + skeletonOf(letters);
}

/** Without the letters that inflection adds, drops or doubles, all forms of a word are nearly alike. */
const coreOf = (skeleton: string): string => skeleton.replace(/[אהנת״]/g, "").replace(/(.)\1+/g, "$1");

/** The cores that an entry may have if this is one of its forms: ל and מ may open it, and כ and ם may end it. */
function possibleCores(skeleton: string): Set<string> {
  const fronts = [skeleton, skeleton.replace(/^[למ]/, "")];
  return new Set(fronts.flatMap((front) => [front, front.replace(/מ$/, ""), front.replace(/כ[מנ]?$/, "")].map(coreOf)));
}

const consonantsOf = (word: string): string => word.replace(/[וי\p{M}]/gu, "");

function listedForms(entry: DictionaryEntry): string[] {
  const { lemma, plural, feminine, construct, pluralConstruct, my, present, future, infinitive } = entry;
  const forms = [lemma, plural, feminine, construct, pluralConstruct, my, present, future, infinitive];
  return [...forms, ...entry.exceptions.values(), ...entry.variants].flatMap((form) => form?.split(",") ?? []);
}

export function append<Value>(index: Map<string, Value[]>, key: string, value: Value): void {
  const values = index.get(key);
  if (!values) index.set(key, [value]);
  else if (values.at(-1) !== value) values.push(value);
}

interface Unshaped {
  entry: DictionaryEntry;
  form: InflectedForm;
  spelledAs?: string;
}

/** Inflects an entry only when a word that could be one of its forms is looked up, so that start-up is quick. */
export function createLexicon(entries: readonly DictionaryEntry[]): Lexicon {
  const waiting = new Map<string, DictionaryEntry[]>();
  const inflected = new Set<DictionaryEntry>();
  const forms = new Map<string, Unshaped[]>();
  const listings = new Map<string, Listing[]>();

  for (const entry of entries) {
    if (WORD_BREAK.test(entry.lemma)) continue;
    for (const form of listedForms(entry)) {
      const skeleton = skeletonOf(form);
      append(waiting, coreOf(skeleton), entry);
      // The other forms of מַיִם have no ם.
      if (form.endsWith("ם")) append(waiting, coreOf(skeleton.slice(0, -1)), entry);
    }
  }

  function addForms(entry: DictionaryEntry): void {
    inflected.add(entry);
    // The full spelling of a loan word may add an א, as יאכטה does.
    const addsConsonants = consonantsOf(entry.plain) !== consonantsOf(entry.lemma);
    const variants = entry.variants.filter((variant) => !hasNikud(parseLetters(variant)));
    for (const form of inflect(entry)) {
      append(forms, keyOf(form.nikud), { entry, form });
      const spellings = [
        ...(addsConsonants ? [spellForm(entry, form)] : []),
        ...(isLemma(entry, form) ? variants : []),
      ];
      for (const spelledAs of spellings) append(forms, keyOf(spelledAs), { entry, form, spelledAs });
    }
  }

  return {
    lookUp(letters) {
      const key = keyOf(letters);
      let found = listings.get(key);
      if (found) return found;
      for (const core of possibleCores(skeletonOf(letters))) {
        for (const entry of waiting.get(core) ?? []) if (!inflected.has(entry)) addForms(entry);
        waiting.delete(core);
      }
      found = (forms.get(key) ?? []).map(({ entry, form, spelledAs }) => ({
        shape: shapeOf(entry, form),
        spelledAs,
      }));
      listings.set(key, found);
      return found;
    },
  };
}
