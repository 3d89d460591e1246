import { stripNikud } from "@/domain/nikud";
import type { DictionaryEntry } from "../../dictionary/entry";
import { WORD_BREAK } from "../words/tokenize";
import { SLIP, fitCost } from "./fit";
import { skeletonOf } from "./lexicon";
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

/** One word of an expression. */
interface Part {
  /** The word as the expression writes it, linked to the expression itself. */
  shape: Shape;
  lemma: string | undefined;
}

/** A reading this much less likely than the word's best is not revived to make an expression. */
const FAR_FETCHED = 7;

function partsOf(expression: DictionaryEntry): Part[] {
  const plain = expression.plain.split(WORD_BREAK);
  const translit = expression.translit.split(WORD_BREAK);
  const words = expression.lemma.split(WORD_BREAK);
  return words.map((nikud, at) => {
    const word = { ...expression, lemma: nikud, plain: plain[at] ?? stripNikud(nikud), translit: translit[at] ?? "" };
    const shape = { ...shapeOf(word, { nikud, vowelsAfterStress: 0, grammar: {} }), entry: expression };
    return { shape, lemma: expression.words?.length === words.length ? expression.words[at] : undefined };
  });
}

function mayPrefix(expression: DictionaryEntry, prefixes: Prefixes, at: number, part: Part): boolean {
  if (at === 0) {
    const isConstruct = part.lemma !== undefined && part.lemma !== part.shape.form.nikud && expression.pos === "noun";
    return prefixCost(expression, { construct: isConstruct || undefined }, prefixes) < Infinity;
  }
  return prefixes.letters === "" || (prefixes.letters === "ה" && prefixes.article && expression.pos === "noun");
}

/** The word as the expression has it, with any prefixes that may be added there. */
function asWritten(expression: DictionaryEntry, part: Part, at: number, typed: TypedWord): Reading[] {
  return possiblePrefixes(typed.letters).flatMap((prefixes) => {
    if (!mayPrefix(expression, prefixes, at, part)) return [];
    const stemCost = fitCost(typedStem(typed, prefixes), part.shape);
    if (stemCost >= FAR_FETCHED / 2) return [];
    const { letters, cost } = fitPrefixes(prefixes, typed, part.shape);
    if (cost >= SLIP) return [];
    const prior = entryCost(expression) + (at === 0 ? prefixCost(expression, {}, prefixes) : 0);
    return [{ shape: part.shape, prefixes, prefixLetters: letters, cost: prior + cost, slips: 0, pausal: false }];
  });
}

/** The prefixes that the expression itself has on a word, such as the ב of בְּעַל פֶּה. */
function ownPrefixes({ shape, lemma }: Part): string {
  const written = stripNikud(shape.form.nikud);
  const first = lemma?.charAt(0) ?? "";
  const length = Math.max(0, written.indexOf(first));
  return prefixesSpelled(written.slice(0, length)).length > 0 ? written.slice(0, length) : "";
}

function isInflected(expression: DictionaryEntry, part: Part, at: number, reading: Reading, head?: Reading): boolean {
  const { entry, form } = reading.shape;
  const { grammar } = form;
  if (at === 0) {
    if (ownPrefixes(part) !== "" || entry.pos !== expression.pos) return false;
    if (expression.pos !== "noun") return expression.pos === "verb" || expression.pos === "adjective";
    const plural = expression.plural?.split(WORD_BREAK)[0];
    return !grammar.suffix && plural !== undefined && stripNikud(plural) === stripNikud(form.nikud);
  }
  const hasOwnPrefixes = reading.prefixes.letters.replace(/ה$/, "") === ownPrefixes(part).replace(/ה$/, "");
  if (!hasOwnPrefixes) return false;
  if (expression.pos === "noun") {
    const plural = expression.plural?.split(WORD_BREAK)[at];
    const isInPlural = plural !== undefined && stripNikud(plural) === stripNikud(form.nikud);
    const isOwned = grammar.suffix !== undefined && head?.shape.form.grammar.construct === true;
    return (isInPlural && head?.shape.form.grammar.number === "pl") || isOwned;
  }
  const takesSuffix = expression.pos === "preposition" || entry.pos === "preposition";
  return takesSuffix && grammar.suffix !== undefined && at === (expression.words?.length ?? 0) - 1;
}

function readingsIn(expression: DictionaryEntry, part: Part, at: number, slot: Slot, head?: Reading): Reading[] {
  const written = asWritten(expression, part, at, slot.typed);
  const limit = (slot.readings[0]?.cost ?? 0) + FAR_FETCHED;
  const sound = slot.readings.filter(({ slips }) => slips === 0);
  const own = sound.filter(({ shape }) => shape.entry.lemma === part.lemma);
  const inflected = own.filter((reading) => reading.cost < limit && isInflected(expression, part, at, reading, head));
  if (written.length === 0) return inflected;

  const pointed = (shape: Shape) =>
    shape.units
      .map(({ vowel }) => vowel)
      .slice(1)
      .join();
  const endsAlike = ({ shape }: Reading) => pointed(part.shape).endsWith(pointed(shape));
  const alike = (own.length > 0 ? own : expression.pos === "name" ? [] : sound).filter(endsAlike);
  const readings = [...new Set([...alike, ...inflected])];
  return readings.length > 0 ? readings : own.length > 0 ? own : written;
}

export function createExpressionFinder(entries: readonly DictionaryEntry[]) {
  const bySecondWord = new Map<string, DictionaryEntry[]>();
  const parts = new Map<DictionaryEntry, Part[]>();
  const longestFirst = entries
    .map((entry) => ({ entry, words: entry.lemma.split(WORD_BREAK) }))
    .filter(({ words }) => words.length > 1)
    .sort((a, b) => b.words.length - a.words.length || a.entry.frequency - b.entry.frequency);
  const rank = new Map(longestFirst.map(({ entry }, at) => [entry, at]));
  for (const { entry, words } of longestFirst) {
    for (const key of new Set([words[1], entry.words?.[1]].map((word) => skeletonOf(word ?? "")))) {
      bySecondWord.set(key, [...(bySecondWord.get(key) ?? []), entry]);
    }
  }

  function match(expression: DictionaryEntry, slots: readonly Slot[], start: number): Match | undefined {
    if (!parts.has(expression)) parts.set(expression, partsOf(expression));
    const readings: Reading[][] = [];
    for (const [at, part] of (parts.get(expression) ?? []).entries()) {
      const slot = slots[start + at];
      const found = slot ? readingsIn(expression, part, at, slot, readings[0]?.[0]) : [];
      if (found.length === 0) return undefined;
      readings.push(found);
    }
    return { expression, readings };
  }

  /** The longest expression that starts at this word of a clause. */
  return (slots: readonly Slot[], start: number): Match | undefined => {
    const second = slots[start + 1];
    if (!second) return undefined;
    const skeleton = skeletonOf(second.typed.letters.map(({ char }) => char).join(""));
    const keys = [
      skeleton,
      skeleton.replace(/^ה/, ""),
      ...second.readings.map(({ shape }) => skeletonOf(shape.entry.lemma)),
    ];
    const possible = [...new Set(keys.flatMap((key) => bySecondWord.get(key) ?? []))];
    for (const expression of possible.sort((a, b) => (rank.get(a) ?? 0) - (rank.get(b) ?? 0))) {
      const found = match(expression, slots, start);
      if (found) return found;
    }
    return undefined;
  };
}
