import type { Grammar } from "@/domain/wire/content";
import { isFiniteVerb, isParticiple } from "./likelihood";
import type { Reading } from "./readings";

// What one word makes of the next, as costs: below zero is likelier than chance, and above it less likely.

/** A neighbour that is no entry: the edge of a clause, a number in digits, or an unknown word. */
export type Neighbour = Reading | "edge" | "digits" | "unknown";

const BEFORE_INFINITIVE = new Set(
  "כדי צריך יכול אפשר רצה ניתן יש אין אמור עשוי עלול חייב ניסה התחיל המשיך הצליח".split(" "),
);
const SUBJECTS: Record<string, Grammar> = {
  אני: { person: "1", number: "sg" },
  אנחנו: { person: "1", number: "pl" },
  אנו: { person: "1", number: "pl" },
  אתה: { person: "2", gender: "m", number: "sg" },
  את: { person: "2", gender: "f", number: "sg" },
  אתם: { person: "2", gender: "m", number: "pl" },
  אתן: { person: "2", gender: "f", number: "pl" },
  הוא: { person: "3", gender: "m", number: "sg" },
  היא: { person: "3", gender: "f", number: "sg" },
  הם: { person: "3", gender: "m", number: "pl" },
  הן: { person: "3", gender: "f", number: "pl" },
  זה: { person: "3", gender: "m", number: "sg" },
};

const posOf = ({ shape }: Reading) => shape.entry.pos;
const grammarOf = ({ shape }: Reading) => shape.form.grammar;
const plainOf = ({ shape }: Reading) => shape.entry.plain;
const isNominal = (reading: Reading) => ["noun", "name", "number", "pronoun"].includes(posOf(reading));
const isDefinite = (reading: Reading) =>
  reading.prefixes.article || grammarOf(reading).suffix !== undefined || posOf(reading) === "name";
const isObjectMarker = (reading: Reading) =>
  plainOf(reading) === "את" && posOf(reading) !== "pronoun" && posOf(reading) !== "noun" && !grammarOf(reading).suffix;

/** The אוֹתוֹ that means "the same", and not "him". */
const isSame = (reading: Reading) => posOf(reading) === "pronoun" && /^אות[והםן]$/.test(plainOf(reading));

const isPrefixedAdverb = (reading: Reading) => posOf(reading) === "adverb" && /^[בכלמ].../.test(plainOf(reading));

/** Whether a conjunction or preposition is attached, which starts a new phrase. */
const opensPhrase = ({ prefixes }: Reading) =>
  prefixes.and || prefixes.clause !== undefined || prefixes.preposition !== undefined;

/** The entry of a preposition such as חוּץ says which prefix follows it: "except (with מ־)". */
const asksForPrefixOf = (word: Reading, { prefixes: { preposition } }: Reading) =>
  posOf(word) === "preposition" &&
  preposition !== undefined &&
  word.shape.entry.definitions.some((sense) => sense.includes(`with ${preposition}־`));

function agree(left: Grammar, right: Grammar): boolean {
  const differ = (a: string | undefined, b: string | undefined) =>
    a !== undefined && b !== undefined && a !== "-" && b !== "-" && a !== b;
  const plural = ({ number }: Grammar) => (number === "dual" ? "pl" : number);
  return (
    !differ(left.gender, right.gender) && !differ(plural(left), plural(right)) && !differ(left.person, right.person)
  );
}

function asSubject(reading: Reading): Grammar {
  const { gender, number } = grammarOf(reading);
  return { person: "3", gender: reading.shape.entry.gender === "mf" ? undefined : gender, number };
}

/** After a construct form, a preposition or "every", a noun phrase has to follow. */
function wantsNounPhrase(next: Neighbour): number {
  if (next === "edge") return 5;
  if (typeof next === "string") return 0;
  if (opensPhrase(next)) return next.prefixes.preposition === "כ" ? 3 : 4.5;
  if (isNominal(next)) return posOf(next) === "pronoun" ? 1 : -0.8;
  if (posOf(next) === "verb") return isParticiple(grammarOf(next)) ? 2.5 : 5;
  return posOf(next) === "adjective" ? 2 : plainOf(next) === "כול" || plainOf(next) === "כל" ? 0 : 2.5;
}

function afterNoun(noun: Reading, next: Reading): number {
  const grammar = grammarOf(next);
  const agrees = agree(asSubject(noun), grammar);
  if (posOf(next) === "verb" && next.prefixes.clause !== undefined) return agrees ? -0.7 : 0;
  if (plainOf(next) === "של") return -1;
  if (isObjectMarker(next)) return 1.3;
  if (opensPhrase(next)) return posOf(next) === "adjective" ? 0.7 : 0;
  const matchesArticle = isDefinite(noun) === next.prefixes.article;
  if (posOf(next) === "adjective") return !agrees ? 2 : matchesArticle ? -1.8 : next.prefixes.article ? 1.5 : 0.3;
  if (posOf(next) === "verb") {
    if (grammar.tense === "infinitive") return 0;
    if (next.prefixes.article) return agrees ? -1 : 1.5;
    if (noun.prefixes.preposition !== undefined) return 0;
    return !agrees ? 1.6 : isDefinite(noun) ? -0.7 : 0.3;
  }
  if (posOf(next) === "pronoun" && next.prefixes.article) return noun.prefixes.article ? -2 : 1;
  if (posOf(next) !== "noun" || posOf(noun) !== "noun") return 0;
  const mayGovern = noun.shape.form.mayBeConstruct === true && !noun.prefixes.article;
  return !mayGovern ? 1.8 : isDefinite(next) ? -0.8 : 0.6;
}

function afterVerb(verb: Reading, next: Reading): number {
  const grammar = grammarOf(next);
  if (isObjectMarker(next) || (plainOf(next) === "את" && grammar.suffix))
    return ["nifal", "pual", "hufal", "hitpael"].includes(verb.shape.entry.binyan ?? "") ? 1 : -1.3;
  if (plainOf(next) === "של") return 3;
  if (next.prefixes.and || next.prefixes.clause !== undefined) return 0;
  if (grammar.tense === "infinitive" || next.prefixes.preposition !== undefined || posOf(next) === "preposition")
    return -0.5;
  const isCopula = plainOf(verb) === "היה";
  if (posOf(next) === "verb") return isCopula && isParticiple(grammar) ? 0 : 2.2;
  return posOf(next) === "adjective" ? (isCopula ? -1 : 1.5) : 0;
}

function afterPronoun(pronoun: Reading, next: Reading): number {
  const subject = SUBJECTS[plainOf(pronoun)];
  if (!subject || opensPhrase(next) || pronoun.prefixes.article || pronoun.prefixes.preposition !== undefined) return 0;
  const grammar = grammarOf(next);
  if (posOf(next) === "verb" && grammar.tense !== "infinitive") return agree(subject, grammar) ? -1.8 : 5;
  if (posOf(next) === "adjective") return agree(subject, grammar) ? -0.7 : 1.5;
  return subject.person === "3" ? 0 : next.prefixes.article ? 2 : 1;
}

function afterWord(word: Reading, next: Reading): number {
  const grammar = grammarOf(next);
  const isPlainVerb = posOf(next) === "verb" && !opensPhrase(next) && !next.prefixes.article;
  if (isPlainVerb && grammar.tense === "infinitive" && BEFORE_INFINITIVE.has(plainOf(word))) return -2;
  switch (posOf(word)) {
    case "noun":
    case "name":
      return afterNoun(word, next);
    case "verb":
      return afterVerb(word, next);
    case "pronoun":
      return afterPronoun(word, next);
    case "number":
      return posOf(next) === "noun" && !opensPhrase(next) ? (grammar.number === "sg" ? -0.3 : -1.5) : 0;
    case "adjective":
      return isObjectMarker(next) ? 1 : posOf(next) === "noun" && !opensPhrase(next) ? 1 : 0;
    default:
      // מֵרֹאשׁ is "in advance", but before הָעֵץ it is more likely "from the top of".
      if (isPrefixedAdverb(word) && posOf(next) === "noun" && !opensPhrase(next)) return 1.5;
      if (["לא", "אשר", "אל"].includes(plainOf(word))) return isPlainVerb ? -1.6 : posOf(next) === "noun" ? 1 : 0;
      return posOf(next) === "adjective" && next.prefixes.article ? 1.5 : 0;
  }
}

export function contextCost(word: Neighbour, next: Neighbour): number {
  if (typeof word === "string") {
    if (typeof next === "string" || word === "unknown") return 0;
    if (word === "digits") return posOf(next) === "noun" && !opensPhrase(next) ? -0.7 : 0;
    // A command nearly always opens its clause.
    if (grammarOf(next).tense === "imperative") return -2;
    return posOf(next) === "adjective" ? 1.2 : 0;
  }
  const grammar = grammarOf(word);
  if (isObjectMarker(word)) {
    const isIndefinite =
      typeof next !== "string" && posOf(next) === "noun" && !isDefinite(next) && !grammarOf(next).construct;
    return wantsNounPhrase(next) + (isIndefinite ? 3 : 0);
  }
  const governs =
    posOf(word) === "preposition" ||
    grammar.construct === true ||
    (["כל", "כול"].includes(plainOf(word)) && !word.prefixes.article);
  if (isSame(word)) return wantsNounPhrase(next);
  if (posOf(word) === "particle" && plainOf(word) === "שום") return wantsNounPhrase(next);
  if (governs && !grammar.suffix) {
    if (typeof next !== "string" && asksForPrefixOf(word, next)) return 0;
    const opensClause = posOf(word) === "preposition" && typeof next !== "string" && next.prefixes.clause === "ש";
    const takesLamed = posOf(word) === "preposition" && typeof next !== "string" && next.prefixes.preposition === "ל";
    return opensClause || takesLamed ? 1 : wantsNounPhrase(next);
  }
  if (typeof next === "string")
    return next === "edge" && isFiniteVerb(grammar) && grammar.tense !== "imperative" ? 0.7 : 0;
  return afterWord(word, next);
}
