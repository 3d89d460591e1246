import type { Grammar } from "@/domain/wire/content";
import type { DictionaryEntry } from "../dictionary/entry";
import { inflectNounPhrase } from "./noun-phrase";
import { type EnglishPronoun, englishPronoun } from "./pronouns";
import { inflectVerbPhrase } from "./verb-phrase";

const toBe = ({ subject, agreement }: EnglishPronoun): string =>
  `${subject} ${agreement === 0 ? "am" : agreement === 2 ? "is" : "are"}`;

/** Senses that do not simply take an object pronoun after them. */
const WITH_PRONOUN: [sense: RegExp, gloss: (pronoun: EnglishPronoun, sense: string) => string][] = [
  [/^(me)?$/, ({ object }) => object],
  [/^(of|my)$/, ({ possessive }) => possessive],
  [/^(all|both)$/, ({ object }, sense) => `${sense} of ${object}`],
  [/^(two|three|four|five|six|seven|eight|nine|ten)$/, ({ object }, sense) => `the ${sense} of ${object}`],
  [/^(there is no|am not)$/, (pronoun) => `${toBe(pronoun)} not`],
  [/^here is$/, toBe],
  [/^(-?self|myself|oneself|itself)$/, ({ reflexive }) => reflexive],
  [/^alone$/, ({ reflexive }) => `by ${reflexive}`],
  [/^there is$/, ({ agreement }) => (agreement === 2 ? "there is" : "there are")],
  [/^\w+ the (home|sake|part|help) of$/, ({ possessive }, sense) => sense.replace(/the (\w+) of/, `${possessive} $1`)],
];
const TAKES_NO_OBJECT = /^(ago|in order to|while|although|than)$/;

function withPronoun(entry: DictionaryEntry, sense: string, pronoun: EnglishPronoun): string | undefined {
  const special = WITH_PRONOUN.find(([pattern]) => pattern.test(sense));
  if (special) return special[1](pronoun, sense);
  return entry.pos === "preposition" && !TAKES_NO_OBJECT.test(sense) ? `${sense} ${pronoun.object}` : undefined;
}

function inflectSense(entry: DictionaryEntry, sense: string, grammar: Grammar): string | undefined {
  const isCountedNumber = entry.pos === "number" && (grammar.number === "pl" || grammar.number === "dual");
  if (entry.pos === "verb") return inflectVerbPhrase(sense, grammar);
  if (sense !== "" && (entry.pos === "noun" || isCountedNumber)) {
    return inflectNounPhrase(sense, grammar, entry.plural === entry.lemma);
  }
  if (grammar.suffix) return withPronoun(entry, sense, englishPronoun(grammar.suffix));
  return sense === "" ? undefined : sense;
}

/** The short English of a form, from the first synonym of a definition. Where English is unsure, the definition itself. */
export function glossForm(entry: DictionaryEntry, definition: string, grammar: Grammar): string {
  const [firstSynonym = ""] = definition.replace(/\s*\([^)]*\)/g, "").split(",");
  return inflectSense(entry, firstSynonym.trim(), grammar) ?? definition;
}
