import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { inflect } from "../inflection";
import { isHebrewLetter, medialForm, parseLetters } from "../letters";
import { isLemma } from "../sounds/pronounce";
import { spellForm } from "../spelling";
import { WORD_BREAK } from "../words/tokenize";
import { hasNikud } from "../words/units";
import { append, indexEntries, skeletonOf } from "./entry-index";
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

/** Full spelling never changes a word's first or last letter. */
function keyOf(word: string): string {
  let [first, last] = [0, word.length - 1];
  while (first < last && !isHebrewLetter(word.charAt(first))) first++;
  while (last > first && !isHebrewLetter(word.charAt(last))) last--;
  return medialForm(word.charAt(first)) + medialForm(word.charAt(last)) + skeletonOf(word);
}

const consonantsOf = (word: string): string => word.replace(/[וי\p{M}]/gu, "");

interface Unshaped {
  entry: DictionaryEntry;
  form: InflectedForm;
  spelledAs?: string;
}

/** Inflects an entry only when a word that could be one of its forms is looked up, so that start-up is quick. */
export function createLexicon(entries: readonly DictionaryEntry[], formsOf = inflect): Lexicon {
  let findEntries: ReturnType<typeof indexEntries> | undefined;
  const inflected = new Set<DictionaryEntry>();
  const forms = new Map<string, Unshaped[]>();
  const listings = new Map<string, Listing[]>();

  function addForms(entry: DictionaryEntry): void {
    inflected.add(entry);
    // The full spelling of a loan word may add an א, as יאכטה does.
    const addsConsonants = consonantsOf(entry.plain) !== consonantsOf(entry.lemma);
    const variants = entry.variants.filter((variant) => !hasNikud(parseLetters(variant)));
    for (const form of formsOf(entry)) {
      append(forms, keyOf(form.nikud), { entry, form });
      if (!addsConsonants && variants.length === 0) continue;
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
      findEntries ??= indexEntries(entries.filter(({ lemma }) => !WORD_BREAK.test(lemma)));
      for (const entry of findEntries(letters)) if (!inflected.has(entry)) addForms(entry);
      found = (forms.get(key) ?? []).map(({ entry, form, spelledAs }) => ({
        shape: shapeOf(entry, form),
        spelledAs,
      }));
      listings.set(key, found);
      return found;
    },
  };
}
