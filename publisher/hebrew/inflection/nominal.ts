import type { Grammar } from "@/domain/wire/content";
import type { InflectedForm } from "../inflected-form";
import { HIRIK, PATAH, TSERE } from "../letters";
import { NONE } from "./cells";
import type { Headword } from "./headword";
import { mayShorten, stemBeforeAh, stemBeforeEe, stemBeforeEh, stemBeforeIm, stemBeforeOt } from "./nominal-endings";
import { feminineSeries, pluralPossessives, withPronouns, withSingularSuffixes } from "./possessives";
import { at, attach, consonants, readStem } from "./stem";
import { suffixedForms, withExceptions } from "./suffixes";

const secondary = (form: InflectedForm): InflectedForm => ({ ...form, secondary: true });

function regularConstruct(word: string): string {
  const feminine = stemBeforeAh(word);
  if (feminine) return attach(feminine, [PATAH, "ת"]);
  const beforeEh = stemBeforeEh(word);
  return beforeEh ? attach(beforeEh, [TSERE, "ה"]) : word;
}

function regularPluralConstruct(plural: string): string {
  const stem = stemBeforeIm(plural);
  return stem ? attach(stem, [TSERE, "י"]) : plural;
}

/** A construct is a form of its own only where it is written differently. */
function withConstruct(word: Headword, absolute: string, construct: string, grammar: Grammar): InflectedForm[] {
  const form = word.form(absolute, grammar);
  if (construct !== absolute) return [form, word.form(construct, { ...grammar, construct: true })];
  return [word.entry.pos === "noun" ? { ...form, mayBeConstruct: true } : form];
}

function femininePlural(word: Headword, feminine: string, plural: string | undefined): string | undefined {
  const listed = word.entry.exceptions.get("fp");
  if (listed !== undefined) return word.given(listed);
  const letters = readStem(feminine);
  const endsInIt = feminine.endsWith("ית") && at(letters, -3).vowel === HIRIK;
  if (endsInIt) return attach(letters.slice(0, -2), [HIRIK, "יּוֹת"]);
  const masculine = stemBeforeIm(plural);
  const sharesStem = masculine && consonants(masculine) === consonants(letters.slice(0, -1));
  const stem = sharesStem ? masculine : stemBeforeAh(feminine);
  return stem && attach(stem, ["", "וֹת"]);
}

function feminineForms(word: Headword, feminine: string | undefined, plural: string | undefined): InflectedForm[] {
  if (feminine === undefined) return [];
  const singular = { gender: "f", number: "sg" } as const;
  const forms = [word.form(feminine, singular)];
  const many = femininePlural(word, feminine, plural);
  const takesSuffixes = word.entry.pos === "noun" && !word.keepsStress;
  if (many !== undefined) {
    const grammar = { gender: "f", number: "pl" } as const;
    const stem = stemBeforeOt(many);
    const keepsVowels = stem !== undefined && !mayShorten(stem);
    forms.push(word.form(many, grammar));
    if (takesSuffixes && keepsVowels) {
      forms.push(...suffixedForms(pluralPossessives(many, many, undefined), grammar).map(secondary));
    }
  }

  const stem = stemBeforeAh(feminine);
  if (stem === undefined || mayShorten(stem)) return forms;
  const construct = regularConstruct(feminine);
  forms.push(secondary(word.form(construct, { ...singular, construct: true })));
  return takesSuffixes ? [...forms, ...suffixedForms(feminineSeries(construct), singular).map(secondary)] : forms;
}

function dualForms(word: Headword): InflectedForm[] {
  const dual = word.given(word.entry.exceptions.get("dual"));
  return dual === undefined ? [] : [{ nikud: dual, vowelsAfterStress: 1, grammar: { number: "dual" } }];
}

export function inflectNoun(word: Headword): InflectedForm[] {
  const { entry } = word;
  const gender = entry.feminine === undefined || entry.feminine === NONE ? {} : ({ gender: "m" } as const);
  const isOnlyPlural = entry.plural === entry.lemma;
  const plural = isOnlyPlural ? word.nikud : word.given(entry.plural);
  const forms: InflectedForm[] = [];

  if (!isOnlyPlural) {
    const grammar = { ...gender, number: "sg" } as const;
    const changesEnding = word.stress === 0 || entry.gender === "f";
    const construct = word.given(entry.construct) ?? (changesEnding ? regularConstruct(word.nikud) : word.nikud);
    forms.push(...withConstruct(word, word.nikud, construct, grammar));
    forms.push(...withSingularSuffixes(word, construct, grammar));
  }
  if (plural !== undefined) {
    const grammar = { ...gender, number: "pl" } as const;
    const listed = word.given(entry.pluralConstruct ?? (isOnlyPlural ? entry.construct : undefined));
    const construct = listed ?? regularPluralConstruct(plural);
    const series = word.keepsStress ? {} : pluralPossessives(plural, construct, word.given(entry.my));
    forms.push(...withConstruct(word, plural, construct, grammar));
    forms.push(...suffixedForms(isOnlyPlural ? withExceptions(series, entry) : series, grammar));
    const other = word.given(entry.exceptions.get("plural construct"));
    if (other !== undefined) {
      forms.push(word.form(other, { ...grammar, construct: true }));
      forms.push(...suffixedForms(pluralPossessives(plural, other, undefined), grammar));
    }
  }
  return [...forms, ...feminineForms(word, word.given(entry.feminine), plural), ...dualForms(word)];
}

export function inflectAdjective(word: Headword): InflectedForm[] {
  const { entry } = word;
  const beforeEe = stemBeforeEe(word.nikud);
  const unlisted = (column: string | undefined, ending: string) =>
    column === undefined && beforeEe ? attach(beforeEe, [HIRIK, ending]) : word.given(column);
  const plural = unlisted(entry.plural, `י${HIRIK}\u05BCים`);
  const singular = { gender: "m", number: "sg" } as const;
  const forms = withConstruct(word, word.nikud, word.given(entry.construct) ?? word.nikud, singular);

  if (plural !== undefined) {
    const grammar = { gender: "m", number: "pl" } as const;
    const listed = word.given(entry.pluralConstruct);
    forms.push(...withConstruct(word, plural, listed ?? plural, grammar));
    const stem = listed === undefined && !beforeEe && !stemBeforeOt(plural) ? stemBeforeIm(plural) : undefined;
    if (stem && !mayShorten(stem)) {
      forms.push(secondary(word.form(regularPluralConstruct(plural), { ...grammar, construct: true })));
    }
  }
  // A people's name has a shorter plural for the people themselves: הַצָּרְפָתִים.
  if (beforeEe && /^[A-Z]/.test(entry.definitions[0] ?? "")) {
    forms.push(secondary(word.form(attach(beforeEe, [HIRIK, "ים"]), { gender: "m", number: "pl" })));
  }
  return [...forms, ...feminineForms(word, unlisted(entry.feminine, "ית"), plural)];
}

/** Numbers, prepositions and the rest have only the forms that their entry lists. */
export function inflectListed(word: Headword): InflectedForm[] {
  const { entry } = word;
  const listed: [string | undefined, Grammar][] = [
    [entry.construct, { construct: true }],
    [entry.feminine, { gender: "f" }],
    [entry.plural, { number: "pl" }],
    [entry.pluralConstruct, { number: "pl", construct: true }],
    [entry.exceptions.get("fp"), { gender: "f", number: "pl" }],
  ];
  const forms = listed.flatMap(([column, grammar]) => {
    const nikud = word.given(column);
    return nikud === undefined || nikud === word.nikud ? [] : [word.form(nikud, grammar)];
  });
  return [word.form(word.nikud, {}), ...forms, ...dualForms(word), ...withPronouns(word)];
}
