import type { Grammar, WordClass } from "@/domain/wire/content";
import type { DictionaryEntry } from "../../dictionary/entry";
import { isPassiveParticiple, type InflectedForm } from "../inflected-form";
import type { Prefixes } from "./prefixes";

// Every number here is a cost: the natural logarithm of how rare something is in news and everyday writing.

const BY_FREQUENCY = [7, 8.4, 9.6, 10.8, 12];
const CLOSED_CLASSES: WordClass[] = ["preposition", "pronoun", "conjunction", "particle"];

export const isParticiple = (grammar: Grammar): boolean => grammar.tense === "present" || isPassiveParticiple(grammar);
export const isFiniteVerb = ({ tense }: Grammar): boolean =>
  tense === "past" || tense === "future" || tense === "imperative";

export function entryCost({ frequency, pos }: DictionaryEntry): number {
  const cost = BY_FREQUENCY[frequency - 1] ?? 12;
  // The commonest function words are far commoner than the commonest nouns.
  if (frequency === 1 && CLOSED_CLASSES.includes(pos)) return cost - 1.8;
  return pos === "interjection" ? cost + 2 : cost;
}

function verbCost({ tense, person, gender, number }: Grammar): number {
  const isPlural = number === "pl";
  const isFeminine = gender === "f";
  if (tense === "infinitive") return 1.8;
  if (tense === "present") return 2.2 + (isPlural ? 0.5 : 0) + (isFeminine ? (isPlural ? 1.3 : 0.7) : 0);
  if (tense === "imperative") return isFeminine && isPlural ? 12 : isFeminine || isPlural ? 7.5 : 6.5;
  if (tense === "future" && isFeminine && isPlural) return 10;
  const base = tense === "past" ? 1.8 : 3.5;
  if (person === "3") return base + (isFeminine || isPlural ? 0.7 : 0);
  return person === "1" ? base + 1.5 : base + (isFeminine || isPlural ? 4 : 2.5);
}

function suffixCost({ person, gender, number }: NonNullable<Grammar["suffix"]>): number {
  return (person === "3" ? 0 : person === "1" ? 1.2 : 2.7) + (gender === "f" ? (number === "pl" ? 2 : 0.6) : 0);
}

export function formCost({ pos, binyan }: DictionaryEntry, { grammar, secondary }: InflectedForm): number {
  const { suffix, construct, gender, number } = grammar;
  let cost = secondary ? 2 : 0;
  if (isPassiveParticiple(grammar)) return 5;
  if (grammar.tense !== undefined) {
    const objectCost = suffix ? suffixCost(suffix) + (isFiniteVerb(grammar) ? 6 : 4) : 0;
    // Speech says תִּתְקַשֵּׁר, so הִתְקַשֵּׁר is hardly ever a command.
    if (binyan === "hitpael" && grammar.tense === "imperative" && number === "sg") cost += 3;
    return cost + verbCost(grammar) + objectCost + (construct ? 3.5 : 0);
  }
  if (suffix) cost += suffixCost(suffix) + (pos === "noun" ? 3.8 : 2);
  if (pos === "noun") return cost + 0.5 + (construct && !suffix ? 0.8 : 0) + (number === "sg" ? 0 : 0.7);
  if (pos === "adjective")
    return cost + 0.9 + (construct ? 5 : 0) + (gender === "f" ? 0.4 : 0) + (number === "pl" ? 0.9 : 0);
  return cost + (construct ? 1 : 0);
}

const NEVER = Infinity;
const AFTER_ARTICLE: Partial<Record<WordClass, number>> = {
  noun: 0.7,
  adjective: 0.6,
  number: 2,
  pronoun: 3,
  name: 3,
  adverb: 7,
  particle: 7,
};
const AFTER_PREPOSITION: Partial<Record<WordClass, number>> = {
  noun: 0,
  name: 0,
  number: 0.3,
  pronoun: 1,
  particle: 1.5,
  adjective: 3,
  adverb: 3.5,
  preposition: 5,
};
const PREPOSITION_COST = { ב: 1.7, ל: 2.3, מ: 3.3, כ: 4.3 };
const CLAUSE_COST = { ש: 3.6, כש: 6.5, לכש: 11, ה: 7 };

const DEMONSTRATIVE = /^(?:זה|זאת|זו|אל[הו]|ה[וי]א|ה[םן])$/;

function articleCost({ pos, plain }: DictionaryEntry, grammar: Grammar): number {
  if (grammar.construct || grammar.suffix) return NEVER;
  if (pos === "verb") return isParticiple(grammar) ? 2 : NEVER;
  if (pos === "pronoun" && !DEMONSTRATIVE.test(plain)) return 9;
  return AFTER_ARTICLE[pos] ?? NEVER;
}

function prepositionCost({ pos }: DictionaryEntry, grammar: Grammar, prefixes: Prefixes): number {
  if (prefixes.about) return pos === "number" ? 3 : pos === "noun" ? 8 : NEVER;
  const isFrom = prefixes.preposition === "מ";
  if (grammar.tense === "infinitive" && grammar.construct) return prefixes.preposition === "ל" ? NEVER : -1.5;
  if (grammar.tense === "infinitive") return isFrom ? 4 : NEVER;
  if (pos === "verb") return isParticiple(grammar) ? 4.5 : NEVER;
  if (isFrom && (pos === "adverb" || pos === "preposition")) return 2;
  return AFTER_PREPOSITION[pos] ?? NEVER;
}

/** Infinity where grammar forbids the prefixes on this form, as it does the article on a past verb. */
export function prefixCost(entry: DictionaryEntry, grammar: Grammar, prefixes: Prefixes): number {
  const { and, clause, preposition, article } = prefixes;
  const hasOwnAnd = entry.pos !== "name" && /^ו[\u05B0\u05BC]/.test(entry.lemma);
  if (hasOwnAnd && prefixes.letters !== "" && entry.pos !== "noun") return NEVER;
  let cost = and ? 2.6 : 0;
  if (clause !== undefined) {
    if (grammar.tense === "imperative") return NEVER;
    const opensClause = entry.pos === "verb" ? grammar.tense !== "infinitive" : entry.pos === "pronoun";
    cost += CLAUSE_COST[clause] + (opensClause ? -1.5 : entry.pos === "noun" && !article && !preposition ? 1 : 0);
  }
  const isBareInfinitive = grammar.tense === "infinitive" && grammar.construct === true && !grammar.suffix;
  if (isBareInfinitive && preposition === undefined) cost += 5;
  if (preposition !== undefined) cost += PREPOSITION_COST[preposition] + prepositionCost(entry, grammar, prefixes);
  return article ? cost + articleCost(entry, grammar) : cost;
}
