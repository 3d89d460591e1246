import { stripNikud } from "@/domain/nikud";
import { isPassiveParticiple } from "../inflected-form";
import {
  GERESH,
  KAMATZ,
  KAMATZ_KATAN,
  SHVA,
  isHebrewLetter,
  parseLetters,
  writeLetters,
  type Letter,
} from "../letters";
import { hasNikud, isFullyPointed } from "../words/units";
import { SLIP, WORST_FIT, fitCost, type Typed } from "./fit";
import type { Lexicon, Listing } from "./lexicon";
import { entryCost, formCost, prefixCost } from "./likelihood";
import { pointPrefixes, type PrefixLetter } from "./pointed-prefixes";
import { possiblePrefixes, type Prefixes } from "./prefixes";
import { isAbbreviation, pausalShapes, shapeAfterArticle, type Shape } from "./shape";

/** One way to take a word apart, before its neighbours are considered. */
export interface Reading {
  shape: Shape;
  prefixes: Prefixes;
  prefixLetters: PrefixLetter[];
  cost: number;
  /** How many contradictions the typed nikud holds: 0 for a word that was typed right. */
  slips: number;
  pausal: boolean;
  /** Never sure: a form that the verb may not have, nikud that fits only with several allowances, or no nikud and an odd spelling. */
  tentative: boolean;
}

export interface TypedWord {
  letters: Letter[];
  vowelled: boolean;
  fullyPointed: boolean;
}

/** No Hebrew word with all of its prefixes and suffixes comes near this. */
const LONGEST_WORD = 40;
const PAUSE_COST = 3;
const UNPROVEN_COST = 3;
const SEVERAL_ALLOWANCES = 6;

export function parseTyped(word: string): TypedWord {
  const letters = parseLetters(word);
  return { letters, vowelled: hasNikud(letters), fullyPointed: isFullyPointed(letters) };
}

const plainLetters = (letters: readonly Letter[]): string =>
  letters.map(({ char, geresh }) => char + (geresh ? GERESH : "")).join("");

function stemFits(typed: Typed, { shape, spelledAs }: Listing): { shape: Shape; cost: number; pausal: boolean }[] {
  const isUnpointed = isAbbreviation(shape.form.nikud) || shape.entry.reading !== undefined;
  if (spelledAs !== undefined || isUnpointed) {
    const isSame = plainLetters(typed.letters) === (spelledAs ?? stripNikud(shape.form.nikud));
    const soundsRight = isUnpointed || !hasNikud(typed.letters) || hasSameVowels(typed.letters, shape);
    return isSame && soundsRight ? [{ shape, cost: isUnpointed ? 0 : 1, pausal: false }] : [];
  }
  const cost = fitCost(typed, shape);
  const fits = [{ shape, cost, pausal: false }];
  if (cost < SLIP || cost === Infinity) return fits;
  for (const pausal of pausalShapes(shape)) {
    const pausalCost = fitCost(typed, pausal);
    if (pausalCost < SLIP) fits.push({ shape: pausal, cost: pausalCost + PAUSE_COST, pausal: true });
  }
  return fits;
}

function hasSameVowels(letters: readonly Letter[], shape: Shape): boolean {
  const vowels = (word: string) => word.replace(/[^\u05B1-\u05B8]/g, "");
  return vowels(writeLetters(letters)) === vowels(shape.form.nikud.replaceAll(KAMATZ_KATAN, KAMATZ));
}

export function fitPrefixes(prefixes: Prefixes, word: TypedWord, shape: Shape) {
  const [first] = shape.units;
  const start = { char: first?.char ?? "", vowel: first?.vowel ?? "", stressed: shape.stress === 0 };
  const isPointed = shape.units.some(({ vowel }) => vowel !== "");
  const pointed = pointPrefixes({ ...prefixes, narrative: shape.form.narrative }, word.letters, start);
  // An abbreviation shows no vowel for the prefix to follow, so any of the prefix's own vowels will do.
  if (isPointed || pointed.cost < SLIP) return pointed;
  const beforeShva = pointPrefixes(prefixes, word.letters, { ...start, vowel: SHVA });
  return beforeShva.cost < pointed.cost ? beforeShva : pointed;
}

export function typedStem(word: TypedWord, prefixes: Prefixes): Typed {
  const { length } = prefixes.letters;
  return { letters: word.letters.slice(length), fullyPointed: word.fullyPointed, hasPrefix: length > 0 };
}

/** A variant pointing needs nikud to speak for it, and so does הַגַּן for הַגָּן. */
function listingsAfter(prefixes: Prefixes, word: TypedWord, listings: readonly Listing[]) {
  return listings.flatMap((listing) => {
    const unproven = word.vowelled ? 0 : UNPROVEN_COST;
    const lengthened = prefixes.article ? shapeAfterArticle(listing.shape) : undefined;
    if (!lengthened) return { listing, cost: listing.shape.form.secondary ? unproven : 0 };
    return [
      { listing: { shape: lengthened }, cost: 0 },
      { listing, cost: 2 * unproven },
    ];
  });
}

/** Every entry, form and set of prefixes that the word could be, cheapest first. */
export function findReadings(word: TypedWord, lexicon: Lexicon): Reading[] {
  if (word.letters.length > LONGEST_WORD) return [];
  const readings: Reading[] = [];
  for (const prefixes of possiblePrefixes(word.letters)) {
    const typed = typedStem(word, prefixes);
    const isOneLetter = typed.letters.filter(({ char }) => isHebrewLetter(char)).length < 2;
    if (isOneLetter && typed.letters[0]?.geresh !== true) continue;
    if (prefixes.clause === "ה" && !word.vowelled) continue;
    for (const { listing, cost: listingCost } of listingsAfter(
      prefixes,
      word,
      lexicon.lookUp(plainLetters(typed.letters)),
    )) {
      const { entry, form } = listing.shape;
      const prior = listingCost + entryCost(entry) + formCost(entry, form) + prefixCost(entry, form.grammar, prefixes);
      if (prior === Infinity || (form.narrative && prefixes.letters !== "ו")) continue;
      for (const { shape, cost: stemCost, pausal } of stemFits(typed, listing)) {
        if (stemCost >= WORST_FIT) continue;
        const { letters: prefixLetters, cost: prefixFit } = fitPrefixes(prefixes, word, shape);
        const fit = stemCost + prefixFit;
        if (fit >= WORST_FIT) continue;
        const slips = Math.floor(fit / SLIP);
        const tentative = word.vowelled
          ? word.fullyPointed && entry.frequency > 1 && fit >= SEVERAL_ALLOWANCES
          : fit > 0;
        readings.push({ shape, prefixes, prefixLetters, cost: prior + (fit % SLIP), slips, pausal, tentative });
      }
    }
  }
  return readings.sort((a, b) => a.cost - b.cost);
}

/** Only a rare word with a prefix or suffix besides is unlikely enough to look further. */
const isLikely = ({ shape, cost }: Reading): boolean => shape.entry.frequency <= 3 || cost < 15;

/** Looks among the verbs' rare forms when the word is nothing likelier. An adjective's own entry outranks a participle. */
export function withRareReadings(word: TypedWord, readings: Reading[], rareForms: Lexicon): Reading[] {
  const fitting = readings.filter(({ slips, pausal }) => slips === 0 && !pausal);
  if (fitting.some(isLikely)) return readings;
  const rare = findReadings(word, rareForms).filter(
    ({ slips, shape }) => slips === 0 && (fitting.length === 0 || !isPassiveParticiple(shape.form.grammar)),
  );
  return [...readings, ...rare.map((reading) => ({ ...reading, tentative: true }))].sort((a, b) => a.cost - b.cost);
}

/** The readings that the nikud contradicts least. Pausal vowels are right only before a pause. */
export function bestFitting(readings: readonly Reading[], isBeforePause: boolean): Reading[] {
  const allowed = readings.filter(({ pausal }) => isBeforePause || !pausal);
  const fewest = Math.min(...allowed.map(({ slips }) => slips));
  return allowed.filter(({ slips }) => slips === fewest);
}
