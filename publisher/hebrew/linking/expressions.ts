import { stripNikud } from "@/domain/nikud";
import type { DictionaryEntry } from "../../dictionary/entry";
import { isHebrewLetter } from "../letters";
import { transliterate } from "../sounds";
import { fullSpelling } from "../spelling";
import { WORD_BREAK } from "../words/tokenize";
import { SLIP, fitCost } from "./fit";
import { append, skeletonOf } from "./lexicon";
import { entryCost, prefixCost } from "./likelihood";
import { possiblePrefixes, prefixesSpelled, type Prefixes } from "./prefixes";
import { fitPrefixes, typedStem, type Reading, type TypedWord } from "./readings";
import { shapeOf, type Shape } from "./shape";

export interface Slot {
  typed: TypedWord;
  readings: readonly Reading[];
}

export interface Match {
  expression: DictionaryEntry;
  /** For each of its words, the readings that the expression leaves it. */
  readings: Reading[][];
}

/** One word of an expression, or of its plural. */
interface Part {
  expression: DictionaryEntry;
  place: "first" | "middle" | "last";
  /** The word as the expression writes it, linked to the expression itself. */
  shape: Shape;
  lemma: string | undefined;
}

/** A reading this much less likely than the word's best is not revived to make an expression. */
const FAR_FETCHED = 7;
const LOOSEST_FIT = 3.5;

const wordsOf = (text: string | undefined): string[] => text?.split(WORD_BREAK).filter((word) => word !== "") ?? [];
const wordings = ({ lemma, plural }: DictionaryEntry): string[][] =>
  [...new Set([lemma, plural])].map(wordsOf).filter((words) => words.length > 1);

function partsOf(expression: DictionaryEntry, words: readonly string[]): Part[] {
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

/** Whether the second word is an adjective, which follows the first into the plural and takes the article with it. */
function agreesWithHead({ lemma, plural }: DictionaryEntry): boolean | undefined {
  const [singular, many] = [wordsOf(lemma)[1], wordsOf(plural)[1]];
  return many === undefined || plural === lemma ? undefined : singular !== many;
}

/** הָרַכֶּבֶת הַקַּלָּה is the light rail, but הָרַכֶּבֶת קַלָּה is a sentence, and הַיּוֹם הָרִאשׁוֹן is no Sunday. */
function withFittingArticle(expression: DictionaryEntry, [head = [], ...rest]: Reading[][]): Reading[][] {
  const agrees = agreesWithHead(expression);
  const hasArticle = rest.flat().some(({ prefixes }) => prefixes.article);
  const fits = ({ prefixes }: Reading) =>
    prefixes.article ? hasArticle && agrees !== false : !hasArticle || agrees !== true;
  return [expression.pos === "noun" ? head.filter(fits) : head, ...rest];
}

/** The word as the expression has it, with any prefixes that may be added there. */
function asWritten(part: Part, word: TypedWord): Reading[] {
  return possiblePrefixes(word.letters).flatMap((prefixes) => {
    const prior = entryCost(part.expression) + prefixCostIn(part, prefixes);
    const stem = typedStem(word, prefixes);
    const letters = stem.letters.filter(({ char }) => isHebrewLetter(char));
    if (prior === Infinity || fitCost({ ...stem, letters }, part.shape) > LOOSEST_FIT) return [];
    const { letters: prefixLetters, cost } = fitPrefixes(prefixes, word, part.shape);
    if (cost >= SLIP) return [];
    return [{ shape: part.shape, prefixes, prefixLetters, cost: prior + cost, slips: 0, pausal: false }];
  });
}

/** The prefixes that the expression itself has on a word, such as the ב of בְּעַל פֶּה. */
function ownPrefixes({ shape, lemma }: Part): string {
  const written = stripNikud(shape.form.nikud);
  const letters = written.slice(0, Math.max(0, written.indexOf(lemma?.charAt(0) ?? "")));
  return prefixesSpelled(letters).length > 0 ? letters : "";
}

/** A verb or adjective at the head inflects, and the last word of a noun or preposition takes a pronoun. */
function isInflected(part: Part, { shape, prefixes }: Reading): boolean {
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

function readingsIn(part: Part, slot: Slot): Reading[] {
  const limit = (slot.readings[0]?.cost ?? 0) + FAR_FETCHED;
  const sound = slot.readings.filter(({ slips }) => slips === 0);
  const own = sound.filter(({ shape }) => shape.entry.lemma === part.lemma);
  const inflected = own.filter((reading) => reading.cost < limit && isInflected(part, reading));
  const written = asWritten(part, slot.typed);
  if (written.length === 0) return inflected;

  const rivals = own.length > 0 ? own : part.expression.pos === "name" ? [] : sound;
  const alike = rivals.filter(({ shape }) => laterVowels(part.shape).endsWith(laterVowels(shape)));
  const readings = [...new Set([...alike, ...inflected])];
  return readings.length > 0 ? readings : own.length > 0 ? own : written;
}

function match(parts: readonly Part[], slots: readonly Slot[], start: number): Reading[][] | undefined {
  const readings: Reading[][] = [];
  for (const [at, part] of parts.entries()) {
    const slot = slots[start + at];
    const found = slot ? readingsIn(part, slot) : [];
    if (found.length === 0) return undefined;
    readings.push(found);
  }
  return readings;
}

interface Wording {
  expression: DictionaryEntry;
  words: string[];
  parts?: Part[];
}

/** Makes a function that finds the longest expression to start at a word of a clause. */
export function createExpressionFinder(entries: readonly DictionaryEntry[]) {
  const bySecondWord = new Map<string, Wording[]>();
  for (const expression of entries.filter(({ lemma }) => WORD_BREAK.test(lemma))) {
    for (const words of wordings(expression)) {
      const wording = { expression, words };
      for (const word of [words[1], expression.words?.[1]]) append(bySecondWord, skeletonOf(word ?? ""), wording);
    }
  }

  return (slots: readonly Slot[], start: number): Match | undefined => {
    const second = slots[start + 1];
    if (!second) return undefined;
    const skeleton = skeletonOf(second.typed.letters.map(({ char }) => char).join(""));
    const lemmas = second.readings.map(({ shape }) => skeletonOf(shape.entry.lemma));
    const keys = new Set([skeleton, skeleton.replace(/^ה/, ""), ...lemmas]);
    const possible = [...new Set([...keys].flatMap((key) => bySecondWord.get(key) ?? []))];
    possible.sort((a, b) => b.words.length - a.words.length || a.expression.frequency - b.expression.frequency);
    const [best, ...others] = possible.flatMap((wording): Match[] => {
      wording.parts ??= partsOf(wording.expression, wording.words);
      const readings = withFittingArticle(wording.expression, match(wording.parts, slots, start) ?? []);
      return readings.every((word) => word.length > 0) ? [{ expression: wording.expression, readings }] : [];
    });
    // עַל יָדוֹ is "beside him" or "by him", and choosing would be a guess.
    const isRival = ({ expression, readings }: Match) =>
      readings.length === best?.readings.length && expression.lemma !== best.expression.lemma;
    return others.some(isRival) ? undefined : best;
  };
}
