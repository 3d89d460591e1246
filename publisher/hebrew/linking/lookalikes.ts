import type { DictionaryEntry } from "../../dictionary/entry";
import type { AnalyzedWord, Candidate } from "../analysis";
import { finalForm } from "../letters";

// Hebrew makes nouns, adjectives and adverbs freely, so no dictionary has them all. Without nikud, many are spelled
// like a form of some other word, and only a neighbour can rule them out.

export interface InSentence {
  word: AnalyzedWord;
  best: Candidate;
  /** The likeliest readings of its neighbours, where no punctuation comes between. */
  before?: Candidate;
  next?: Candidate;
  isHyphenated: boolean;
}

const BEFORE_VERB = new Set("אני אתה את הוא היא אנחנו אנו אתם אתן הם הן לא אין".split(" "));
/** The sounds of katúv, mesudár and murkáv. */
const PASSIVE_PARTICIPLE = /^(?:[^aeiou]*a[^aeiou]+ú[^aeiou]*(?:a|akh)?$|mu|me[^aeiou]+[uo])/;

/** עובד is "works" or "a worker", unless it has a subject before it or an object after it. */
function mayBeAgentNoun({ best, before, next }: InSentence): boolean {
  if (best.grammar.tense !== "present") return false;
  const hasSubject = before !== undefined && before.entry.pos !== "noun" && BEFORE_VERB.has(before.entry.plain);
  const hasObject = next?.prefixes.length === 0 && (next.grammar.tense === "infinitive" || next.entry.plain === "את");
  return !hasSubject && !hasObject;
}

/** מורכב is "complex" or "is assembled", and ידוע is "famous" or "is known". */
const mayBePassive = ({ best: { entry } }: InSentence): boolean =>
  entry.pos === "adjective" && !entry.fixedStress && PASSIVE_PARTICIPLE.test(entry.translit);

/** An adjective in ־ות may be an abstract noun, and one in ־ית a fraction, a language or an adverb: רביעית. */
function mayBeDerived({ best: { entry, grammar, plain }, before }: InSentence): boolean {
  if (entry.pos === "noun" && plain.endsWith("יות"))
    return entry.plain.endsWith("יות") && before?.grammar.number === "pl";
  if (entry.pos === "noun") return grammar.gender === "f" && plain.endsWith("ות");
  if (entry.pos !== "adjective" || !/(?:ות|ית)$/.test(plain) || grammar.gender !== "f") return false;
  return before?.entry.pos !== "noun" || before.grammar.construct === true || before.grammar.number !== grammar.number;
}

/** "Her", "my" and "their" are spelled like the endings of סופה, ארצי and גנן. */
function mayBeOwnEnding({ best: { entry, grammar, plain } }: InSentence): boolean {
  return entry.pos === "noun" && grammar.suffix !== undefined && /(?:[^תי]ה|[^י]י|[^תה]ן)$/.test(plain);
}

/** בהמשך is "later" or "in the continuation of". The commonest, such as לפני, are never felt as phrases. */
function mayBeLiteral({ word, best }: InSentence): boolean {
  const { entry, grammar, prefixes, translit } = best;
  if (["noun", "verb", "adjective", "name"].includes(entry.pos) || (entry.frequency === 1 && !grammar.suffix))
    return false;
  return word.candidates.some((other) => other.prefixes.length > prefixes.length && other.translit === translit);
}

/** The full spelling of the noun for doing it, which nearly every verb with three sound letters has. */
function actionNoun({ binyan, root = [] }: DictionaryEntry): string | undefined {
  const [first = "", middle = "", last = ""] = root;
  if (root.length !== 3 || "וי".includes(middle) || last === "ה") return undefined;
  if (binyan === "paal") return `${first}${middle}י${last}ה`;
  if (binyan === "piel") return `${first}י${middle}ו${finalForm(last)}`;
  return binyan === "hifil" ? `ה${first === "י" ? "ו" : first}${middle}${last}ה` : undefined;
}

/** Makes a test of whether a word without nikud is spelled like another that Hebrew may have. */
export function createLookalikeTest(entries: readonly DictionaryEntry[]): (place: InSentence) => boolean {
  const actionNouns = new Set(entries.flatMap((entry) => actionNoun(entry) ?? []));

  /** החלשה is "weakening" as well as "the weak". */
  function mayBeActionNoun({ best: { entry, plain, prefixes } }: InSentence): boolean {
    const stems = Array.from({ length: prefixes.length + 1 }, (_, dropped) => plain.slice(dropped).replace(/ות$/, "ה"));
    return stems.some((stem) => actionNouns.has(stem) && stem !== entry.plain);
  }

  const tests = [mayBeAgentNoun, mayBePassive, mayBeDerived, mayBeOwnEnding, mayBeLiteral, mayBeActionNoun];
  // A hyphen makes a compound, and one that the dictionary had would have been an expression.
  return (place) => (place.isHyphenated && place.best.entry.pos !== "name") || tests.some((test) => test(place));
}
