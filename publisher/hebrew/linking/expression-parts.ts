import { stripNikud } from "@/domain/nikud";
import type { DictionaryEntry } from "../../dictionary/entry";
import { isHebrewLetter } from "../letters";
import { transliterate } from "../sounds";
import { fullSpelling } from "../spelling";
import { WORD_BREAK } from "../words/tokenize";
import { SLIP, fitCost } from "./fit";
import { entryCost, prefixCost } from "./likelihood";
import { possiblePrefixes, prefixesSpelled, type Prefixes } from "./prefixes";
import { fitPrefixes, typedStem, type Reading, type TypedWord } from "./readings";
import { shapeOf, type Shape } from "./shape";

export interface Slot {
  typed: TypedWord;
  readings: readonly Reading[];
  /** Whether a hyphen joins it to the next word. */
  isHyphenated?: boolean;
}

/** One word of an expression, or of its plural. */
export interface Part {
  expression: DictionaryEntry;
  place: "first" | "middle" | "last";
  /** The word as the expression writes it, linked to the expression itself. */
  shape: Shape;
  lemma: string | undefined;
}

/** A reading this much less likely than the word's best is not revived to make an expression. */
const FAR_FETCHED = 7;
const LOOSEST_FIT = 3.5;

export const wordsOf = (text: string | undefined): string[] =>
  text?.split(WORD_BREAK).filter((word) => word !== "") ?? [];

export function partsOf(expression: DictionaryEntry, words: readonly string[]): Part[] {
  const [lemma, plain, translit] = [wordsOf(expression.lemma), wordsOf(expression.plain), wordsOf(expression.translit)];
  return words.map((nikud, at) => {
    const given = (list: string[]) => (nikud === lemma[at] && list.length === words.length ? list[at] : undefined);
    const word = {
      ...expression,
      lemma: nikud,
      plain: given(plain) ?? fullSpelling(nikud),
      translit: given(translit) ?? transliterate(nikud),
    };
    return {
      expression,
      place: at === 0 ? "first" : at === words.length - 1 ? "last" : "middle",
      shape: { ...shapeOf(word, { nikud, vowelsAfterStress: 0, grammar: {} }), entry: expression },
      lemma: expression.words?.length === words.length ? expression.words[at] : undefined,
    };
  });
}

/** Prefixes go on the first word, but the article of a noun goes inside: לְבֵית הַסֵּפֶר. */
function prefixCostIn({ expression, place }: Part, prefixes: Prefixes): number {
  const takesArticle = ["noun", "adjective", "number"].includes(expression.pos);
  if (place !== "first") {
    const isArticle = prefixes.letters === "ה" && prefixes.article && takesArticle && expression.pos !== "number";
    return prefixes.letters === "" || isArticle ? 0 : Infinity;
  }
  const { article, preposition } = prefixes;
  const isAdverbial = !takesArticle && expression.pos !== "name" && expression.pos !== "pronoun";
  if ((article && !takesArticle) || (isAdverbial && preposition !== undefined && preposition !== "מ")) return Infinity;
  return prefixCost(expression, {}, prefixes);
}

/** The word as the expression has it, with any prefixes that may be added there. */
export function asWritten(part: Part, word: TypedWord): Reading[] {
  return possiblePrefixes(word.letters).flatMap((prefixes) => {
    const prior = entryCost(part.expression) + prefixCostIn(part, prefixes);
    const stem = typedStem(word, prefixes);
    const letters = stem.letters.filter(({ char }) => isHebrewLetter(char));
    if (prior === Infinity || fitCost({ ...stem, letters }, part.shape) > LOOSEST_FIT) return [];
    const { letters: prefixLetters, cost } = fitPrefixes(prefixes, word, part.shape);
    if (cost >= SLIP) return [];
    return [
      { shape: part.shape, prefixes, prefixLetters, cost: prior + cost, slips: 0, pausal: false, tentative: false },
    ];
  });
}

/** The prefixes that the expression itself has on a word, such as the ב of בְּעַל פֶּה. */
function ownPrefixes({ shape, lemma }: Part): string {
  const written = stripNikud(shape.form.nikud);
  const letters = written.slice(0, Math.max(0, written.indexOf(lemma?.charAt(0) ?? "")));
  return prefixesSpelled(letters).length > 0 ? letters : "";
}

/** A verb or adjective at the head inflects, and the last word of a noun or preposition takes a pronoun. */
function isInflectionOf(part: Part, { shape, prefixes }: Reading): boolean {
  const { pos } = part.expression;
  if (part.place === "first") return shape.entry.pos === pos && (pos === "verb" || pos === "adjective");
  const takesSuffix = pos === "noun" || pos === "preposition" || shape.entry.pos === "preposition";
  const hasOwnPrefixes = prefixes.letters === ownPrefixes(part).replace(/ה$/, "");
  return part.place === "last" && takesSuffix && hasOwnPrefixes && shape.form.grammar.suffix !== undefined;
}

const laterVowels = ({ units }: Shape): string =>
  units
    .slice(1)
    .map(({ vowel }) => vowel)
    .join();

export function readingsIn(part: Part, slot: Slot, written: Reading[]): Reading[] {
  const limit = (slot.readings[0]?.cost ?? 0) + FAR_FETCHED;
  const sound = slot.readings.filter(({ slips }) => slips === 0);
  const own = sound.filter(({ shape }) => shape.entry.lemma === part.lemma);
  const inflected = own.filter((reading) => reading.cost < limit && isInflectionOf(part, reading));
  if (written.length === 0) return inflected;

  // Where the expression names the word's lemma, no look-alike will do: the חַוַּת of חַוַּת דַּעַת is no farm.
  const rivals = part.lemma !== undefined || part.expression.pos === "name" ? own : sound;
  const alike = rivals.filter(({ shape }) => laterVowels(part.shape).endsWith(laterVowels(shape)));
  const readings = [...new Set([...alike, ...inflected])];
  return readings.length > 0 ? readings : own.length > 0 ? own : written;
}
