import type { AnalyzedWord, Candidate } from "../analysis";
import { SHVA } from "../letters";
import { HYPHEN } from "../words/tokenize";
import { parseUnits, toUnits } from "../words/units";
import type { InSentence } from "./lookalikes";
import { parseTyped } from "./readings";
import { QUESTION } from "./write-reading";

// A word that the dictionary lacks often looks like a form of one that it has. These are the usual disguises.

interface Dageshes {
  /** The letters whose dagesh or mapik the entry has and the word lacks. */
  missing: string[];
  /** Whether it has a dagesh that changes no sound, which hurried typists leave out. */
  isCareful: boolean;
}

function dageshesOf({ surface, candidates: [best] }: AnalyzedWord): Dageshes {
  const { letters, fullyPointed } = parseTyped(surface);
  const typed = toUnits(letters);
  const standard = best && fullyPointed ? parseUnits(best.nikud) : [];
  const missing = standard.filter(({ char, vowel, dagesh }, at) => {
    const isOptional = at === 0 || (vowel === SHVA && "מי".includes(char));
    return dagesh && !isOptional && typed.length === standard.length && typed[at]?.dagesh === false;
  });
  return {
    missing: missing.map(({ char }) => char),
    isCareful: typed.some(({ char, dagesh }) => dagesh && !"בכפו".includes(char)),
  };
}

/** Whether only a noun phrase can follow. */
const wantsNoun = ({ entry, grammar }: Candidate): boolean =>
  !grammar.suffix && (grammar.construct === true || entry.pos === "preposition");

/** גַּנָּן is no "their garden", nor אֵיכוּתִי after a noun "my quality", nor סוֹדָה "her secret". */
function mayBeNoSuffix({ entry, grammar }: Candidate, before: Candidate | undefined, lacksMapik: boolean): boolean {
  const { suffix } = grammar;
  if (entry.pos !== "noun" || suffix === undefined || grammar.number !== "sg") return false;
  if (lacksMapik || entry.frequency >= 4) return true;
  if (suffix.person === "3") return suffix.gender === "f" && suffix.number === "pl";
  if (suffix.person !== "1" || suffix.number !== "sg" || entry.frequency === 1) return false;
  const couldTakeAdjective = before !== undefined && !wantsNoun(before) && before.entry.pos !== "verb";
  return couldTakeAdjective || entry.frequency === 3;
}

const TITLES = new Set(["מר", "גברת", "גב׳", "ד״ר", "דוקטור", "פרופ׳", "פרופסור", "עו״ד", "ח״כ", "רב", "רבי"]);
const hasPreposition = ({ prefixes }: Candidate) => prefixes.some(({ gloss }) => /^(?:in|to|like|from)/.test(gloss));
const hasArticle = ({ prefixes }: Candidate) => prefixes.some(({ gloss }) => /the\)?$|who$/.test(gloss));

/** Many names are everyday words: the noun in מַר בָּרָק, דָּנָה גֶּפֶן or אֶת הָדָר is a person. */
function mayBeName({ best: { entry, grammar, prefixes }, before, next }: InSentence): boolean {
  const isBare = prefixes.length === 0 && grammar.number === "sg" && !grammar.suffix && !grammar.construct;
  if (entry.pos !== "noun" || !isBare || before === undefined || before.grammar.suffix) return false;
  if (before.entry.pos === "name") return before.entry.definitions[0]?.endsWith("(name)") === true;
  if (before.entry.pos === "noun")
    return TITLES.has(before.entry.plain) && !TITLES.has(entry.plain) && !completesPhrase(next);
  return before.entry.plain === "את" && before.entry.pos !== "pronoun" && !completesPhrase(next);
}

/** Whether the word could be the second half of a construct phrase. */
const completesPhrase = (next: Candidate | undefined): boolean =>
  next !== undefined && next.entry.pos !== "verb" && next.prefixes.every(({ gloss }) => gloss === "the");

/** An adjective or participle with no noun to describe is a noun itself, perhaps with a meaning of its own: לְדַק. */
function describesNothing({ best }: InSentence, previous: Candidate | undefined): boolean {
  const isPresent = best.grammar.tense === "present";
  if (!isPresent && best.entry.pos !== "adjective") return false;
  const mayFollow =
    best.prefixes[0]?.gloss === "and" ? ["adjective"] : ["noun", "name", "adjective", "pronoun", "number"];
  return hasPreposition(best) || (isPresent && hasArticle(best) && !mayFollow.includes(previous?.entry.pos ?? ""));
}

/** A verb cannot stand after a preposition or a construct, or before שֶׁל, so this is a noun that is pointed like one. */
function isInPlaceOfNoun({ best: { entry, grammar, prefixes }, before, next }: InSentence): boolean {
  if (entry.pos !== "verb" || grammar.tense === "infinitive" || prefixes.some(({ gloss }) => gloss !== "that, who")) {
    return false;
  }
  return (before !== undefined && wantsNoun(before)) || (next?.entry.plain === "של" && next.prefixes.length === 0);
}

/** נִלְמַד is "we will learn" or "was learned", whether or not the dictionary has the second. */
function mayBeNifal({ word, best: { entry, grammar, stem }, before }: InSentence): boolean {
  if (entry.binyan !== "paal" || grammar.tense !== "future" || grammar.person !== "1") return false;
  const isWeighed = word.candidates.some((other) => other.entry.binyan === "nifal");
  return (
    /^נ[\u05B4\u05B6][^\u05B9]*$/.test(stem) && entry.plain !== "היה" && !isWeighed && before?.entry.pos !== "pronoun"
  );
}

/** Among commands to a woman, אוֹרִי may be "shine!" and not "my light". */
const mayBeCommand = ({ entry, grammar, plain }: Candidate): boolean =>
  entry.pos === "noun" && grammar.suffix !== undefined && /^ו?.[וי].י$/.test(plain);

function placeOf(words: readonly AnalyzedWord[], at: number, word: AnalyzedWord, best: Candidate): InSentence {
  const [previous, following] = [words[at - 1], words[at + 1]];
  const joins = (left?: AnalyzedWord, right?: AnalyzedWord) =>
    left?.script === "hebrew" && right?.script === "hebrew" && left.plain.length > 1 && HYPHEN.test(left.after);
  return {
    word,
    best,
    before: previous?.after.trim() === "" ? previous.candidates[0] : undefined,
    next: word.after.trim() === "" || joins(word, following) ? following?.candidates[0] : undefined,
    isHyphenated: joins(previous, word) || joins(word, following),
  };
}

/** Takes `sure` from the words of a sentence that may be some other word. */
export function withDoubts(
  words: readonly AnalyzedWord[],
  hasLookalike: (place: InSentence) => boolean,
): AnalyzedWord[] {
  const dageshes = words.map(dageshesOf);
  const careful = dageshes.filter(({ isCareful, missing }) => isCareful && missing.length === 0).length;
  // Where most words have their dageshes, גִילָה is no slip for גִּלָּה.
  const careless = dageshes.filter(({ missing }) => missing.length > 0).length;
  const isSlipUnlikely = careful >= 2 * careless - 1;
  const asks = words.some(({ after }) => after.includes("?"));
  const commandsHer = words.some(
    ({ candidates: [best] }) => best?.grammar.tense === "imperative" && best.grammar.gender === "f",
  );

  return words.map((word, at) => {
    const [best] = word.candidates;
    if (!word.sure || !best || word.expression) return word;
    const missing = dageshes[at]?.missing ?? [];
    const place = placeOf(words, at, word, best);
    const isDoubtful =
      (isSlipUnlikely && missing.some((char) => char !== "ה")) ||
      mayBeNoSuffix(best, place.before, missing.includes("ה")) ||
      mayBeName(place) ||
      isInPlaceOfNoun(place) ||
      mayBeNifal(place) ||
      describesNothing(place, words[at - 1]?.candidates[0]) ||
      (commandsHer && mayBeCommand(best)) ||
      (!asks && best.prefixes.some(({ gloss }) => gloss === QUESTION)) ||
      (!parseTyped(word.surface).vowelled && hasLookalike(place));
    return isDoubtful ? { ...word, sure: false } : word;
  });
}
