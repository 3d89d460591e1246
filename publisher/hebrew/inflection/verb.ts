import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { DAGESH } from "../letters";
import { exceptionalForms, NONE, type Spellings, type TableCell, VERB_CELLS, type VerbCell } from "./cells";
import { futureTense, imperative, withEitherVowel } from "./future-tense";
import { hufalWithO } from "./kamatz-katan";
import { pastTense } from "./past-tense";
import { constructParticiple, presentTense } from "./present-tense";
import { principalParts, type Verb } from "./principal-parts";
import { endsInHelpingVowel } from "./stress";

export type VerbForm = InflectedForm & { grammar: TableCell };

const STRESSED_ON_STEM = /^past\.(1s|2ms|1p)|^(future|imperative)\..fp/;
const ENDS_IN_VOWEL = /^past\.3(fs|mp)|^(future|imperative)\.(2fs|.mp)/;
const SHVA_BEFORE_VOWEL_ENDING = /[\u05B0-\u05B3][\u05BC\u05C1\u05C2]*׳?[א-ת]\p{M}*׳?[הוי]\u05BC?$/u;
const HELPING_PATAH_BEFORE_TAV = /[החע]\u05B7ת\u05B0\u05BC$/;

/** Works from the written form, so that it serves the dictionary's exceptions too. */
function stressOf(nikud: string, key: string, dropsHe: boolean): number {
  if (STRESSED_ON_STEM.test(key)) return 1;
  if (ENDS_IN_VOWEL.test(key)) return dropsHe || SHVA_BEFORE_VOWEL_ENDING.test(nikud) ? 0 : 1;
  if (key === "past.2fs") return Number(HELPING_PATAH_BEFORE_TAV.test(nikud));
  return Number(key === "present.fs" && endsInHelpingVowel(nikud));
}

/** Those who say כָּתַבְתֶּם for כְּתַבְתֶּם also keep the stress on the stem. */
const isColloquialPlural = (nikud: string, key: string): boolean => /^past\.2.p/.test(key) && !nikud.includes("וֹת");

function formsOfCell({ key, grammar, isLiterary }: VerbCell, spellings: Spellings, dropsHe: boolean): VerbForm[] {
  return [...new Set(spellings)].map((nikud, index) => ({
    nikud,
    vowelsAfterStress: index > 0 && isColloquialPlural(nikud, key) ? 1 : stressOf(nikud, key, dropsHe),
    grammar,
    ...((isLiterary || index > 0) && { secondary: true }),
  }));
}

export function finiteForms({ exceptions, lemma }: DictionaryEntry, verb: Verb): VerbForm[] {
  const byRule = { ...pastTense(verb), ...presentTense(verb), ...futureTense(verb), ...imperative(verb) };
  const dropsHe = verb.root.at(-1) === "ה" && !lemma.endsWith(DAGESH);
  return VERB_CELLS.flatMap((cell) => {
    const regular = exceptions.get(cell.grammar.tense) === NONE ? undefined : byRule[cell.key];
    return formsOfCell(cell, exceptionalForms(exceptions, cell.key) ?? regular ?? [], dropsHe);
  });
}

export function infinitiveForms({ exceptions }: DictionaryEntry, verb: Verb): InflectedForm[] {
  const byRule = verb.infinitive ? withEitherVowel(verb, verb.infinitive) : [];
  return (exceptionalForms(exceptions, "infinitive") ?? byRule).map((nikud, index) => ({
    nikud,
    vowelsAfterStress: Number(nikud.endsWith("ת") && endsInHelpingVowel(nikud)),
    grammar: { tense: "infinitive" },
    ...(index > 0 && { secondary: true }),
  }));
}

export function inflectVerb(entry: DictionaryEntry): InflectedForm[] | undefined {
  const verb = principalParts(entry);
  if (verb === undefined) return undefined;
  const forms = [...finiteForms(entry, verb), ...infinitiveForms(entry, verb)];
  const participle = entry.exceptions.has("present.mp") ? undefined : constructParticiple(verb);
  if (participle !== undefined) {
    const grammar = { tense: "present", person: "-", gender: "m", number: "pl", construct: true } as const;
    forms.push({ nikud: participle, vowelsAfterStress: 0, grammar, secondary: true });
  }
  if (verb.binyan !== "hufal") return forms;
  return forms.flatMap((form) => {
    const nikud = hufalWithO(form.nikud);
    return nikud === undefined ? [form] : [form, { ...form, nikud, secondary: true }];
  });
}
