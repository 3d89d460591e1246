import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { isVowelMark } from "../letters";
import type { TableCell } from "./cells";
import { Headword } from "./headword";
import { inflectAdjective, inflectListed, inflectNoun } from "./nominal";
import { principalParts } from "./principal-parts";
import { finiteForms, infinitiveForms, inflectVerb } from "./verb";

export type ConjugatedForm = InflectedForm & TableCell;

function mainForms(word: Headword): InflectedForm[] {
  const { entry } = word;
  const isOneWord = !/[ ־]/.test(entry.lemma) && entry.reading === undefined;
  if (isOneWord && entry.pos === "noun") return inflectNoun(word);
  if (isOneWord && entry.pos === "adjective") return inflectAdjective(word);
  return (entry.pos === "verb" ? inflectVerb(entry) : undefined) ?? inflectListed(word);
}

/** Every form of an entry, its lemma included. A variant without nikud is a spelling, not a form, and is left out. */
export function inflect(entry: DictionaryEntry): InflectedForm[] {
  const word = new Headword(entry);
  const forms = mainForms(word);
  const lemmaGrammar = forms.find(({ nikud }) => nikud === word.nikud)?.grammar ?? {};
  const pointedVariants = entry.variants.filter((variant) => [...variant].some(isVowelMark) || variant.includes("וּ"));
  return [...forms, ...pointedVariants.map((variant) => word.variant(variant, lemmaGrammar))];
}

/** A verb's table in the order in which learners recite it. Empty for any other entry. */
export function conjugationTable(entry: DictionaryEntry): ConjugatedForm[] {
  const verb = principalParts(entry);
  const forms = verb ? finiteForms(entry, verb) : [];
  const firstOfEachCell = forms.filter((form, index) => form.grammar !== forms[index - 1]?.grammar);
  return firstOfEachCell.map((form) => ({ ...form, ...form.grammar }));
}

export function infinitiveOf(entry: DictionaryEntry): string | undefined {
  const verb = principalParts(entry);
  return verb && infinitiveForms(entry, verb)[0]?.nikud;
}
