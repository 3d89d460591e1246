import type { DictionaryEntry } from "../../dictionary/entry";
import type { AnalyzedWord } from "../analysis";
import { rareVerbForms } from "../inflection/rare-verb-forms";
import { GERSHAYIM } from "../letters";
import { transliterate } from "../sounds";
import { fullSpelling } from "../spelling";
import { HYPHEN, tokenize, withHebrewPunctuation, type Word } from "../words/tokenize";
import { rankCandidates } from "./candidates";
import { withDoubts } from "./doubts";
import type { Slot } from "./expression-parts";
import { createExpressionFinder } from "./expressions";
import { weighInContext, type Option } from "./lattice";
import { createLexicon } from "./lexicon";
import { createLookalikeTest } from "./lookalikes";
import { findPrefixEntries, readLonePrefix } from "./lone-prefix";
import { bestFitting, findReadings, parseTyped, withRareReadings } from "./readings";
import { writeReading } from "./write-reading";

export interface Analyzer {
  analyze(sentence: string): AnalyzedWord[];
}

interface WordInClause extends Slot {
  word: Word;
  expression?: DictionaryEntry;
}

/** How probable the best entry must be, against its rivals and against the word being in no entry at all. */
const SURE = { fullyVowelled: 0.93, partlyVowelled: 0.98, unvowelled: 0.995 };
/** Readings this much less likely than the best can't be saved by their neighbours. */
const HOPELESS = 12;
const PAUSE = /[.,;:!?…()[\]–—/]|\s-\s/;

function splitAtPauses(words: readonly Word[]): Word[][] {
  const clauses: Word[][] = [];
  words.forEach((word, at) => {
    const previous = words[at - 1];
    if (!previous || PAUSE.test(previous.after + word.before)) clauses.push([]);
    clauses.at(-1)?.push(word);
  });
  return clauses;
}

/** A word that the dictionary lacks may look like one it has; the more that was typed, the less likely that is. */
function optionsFor({ word, typed, readings, expression }: WordInClause): Option[] {
  if (word.script === "digits") return [{ value: "digits", cost: 0 }];
  const limit = (readings[0]?.cost ?? 0) + HOPELESS;
  const options: Option[] = readings.filter(({ cost }) => cost < limit).map((value) => ({ value, cost: value.cost }));
  if (expression) return options;
  const isDistinctive = typed.fullyPointed || typed.letters.some(({ char, geresh }) => geresh || char === GERSHAYIM);
  const cost = 10 + 1.2 * Math.min(typed.letters.length, 12) + (isDistinctive ? 9 : 0);
  return [...options, { value: "unknown", cost }];
}

function withoutEntry(word: Word, { typed }: Slot): AnalyzedWord {
  const translit = typed.vowelled ? transliterate(word.surface) : undefined;
  return { ...word, plain: fullSpelling(word.surface), translit, candidates: [], sure: false };
}

/** מה is "from the" in מה-20, but "what" in מה־טוב; the ב of כיתה ב is no prefix at all. */
function mayBeLonePrefix({ word, typed, readings }: WordInClause, next: Word | undefined): boolean {
  const isAttached = next !== undefined && /^(?:[־‐‑-]|$)/.test(word.after);
  const isBeforeForeign = next !== undefined && next.script !== "hebrew";
  if (readings.length > 0) return isAttached && (isBeforeForeign || word.after === "");
  return isAttached || isBeforeForeign || (typed.vowelled && typed.letters.length === 1);
}

function settle(slot: WordInClause, options: readonly Option[], probabilities: readonly number[]): AnalyzedWord {
  const { word, typed, readings, expression } = slot;
  const weighed = options.flatMap(({ value }, at) =>
    typeof value === "string"
      ? []
      : [{ candidate: writeReading(value, word.surface, typed), probability: probabilities[at] ?? 0, reading: value }],
  );
  const { candidates, confidence } = rankCandidates(weighed);
  const [best] = candidates;
  const isContradicted = (readings[0]?.slips ?? 0) > 0;
  if (!best || isContradicted) return { ...withoutEntry(word, slot), candidates };
  const isTentative = weighed.every(({ candidate, reading }) => reading.tentative || candidate.entry !== best.entry);
  const needed = typed.fullyPointed ? SURE.fullyVowelled : typed.vowelled ? SURE.partlyVowelled : SURE.unvowelled;
  const sure = !isTentative && confidence >= needed;
  return { ...word, plain: best.plain, translit: best.translit, candidates, sure, expression };
}

export function createAnalyzer(entries: readonly DictionaryEntry[]): Analyzer {
  const lexicon = createLexicon(entries);
  const verbs = entries.filter(({ pos }) => pos === "verb");
  const rareForms = createLexicon(verbs, rareVerbForms);
  const findExpression = createExpressionFinder(entries);
  const prefixEntries = findPrefixEntries(entries);
  const hasLookalike = createLookalikeTest(entries);
  const known = new Map<string, Slot>();

  function read(word: Word, isBeforePause: boolean): WordInClause {
    let slot = known.get(word.surface);
    if (!slot) {
      const typed = parseTyped(word.script === "hebrew" ? withHebrewPunctuation(word.surface) : "");
      slot = { typed, readings: withRareReadings(typed, findReadings(typed, lexicon), rareForms) };
      known.set(word.surface, slot);
    }
    const readings = bestFitting(slot.readings, isBeforePause);
    return { word, typed: slot.typed, readings, isHyphenated: HYPHEN.test(word.after) };
  }

  function markExpressions(clause: WordInClause[]): void {
    for (let start = 0; start < clause.length; start++) {
      const match = findExpression(clause, start);
      if (!match) continue;
      // In חוֹף הַיָּם הַתִּיכוֹן, the sea belongs to its name.
      const overlapping = findExpression(clause, start + match.readings.length - 1);
      if (overlapping?.expression.pos === "name" && match.expression.pos !== "name") continue;
      match.readings.forEach((readings, at) => {
        const slot = clause[start + at];
        if (slot) clause[start + at] = { ...slot, readings, expression: match.expression };
      });
      start += match.readings.length - 1;
    }
  }

  function analyzeClause(words: readonly Word[]): AnalyzedWord[] {
    const clause = words.map((word, at) => read(word, at === words.length - 1));
    markExpressions(clause);
    const columns = clause.map(optionsFor);
    const probabilities = weighInContext(columns);
    return clause.map((slot, at) => {
      const { word, typed } = slot;
      const prefix = mayBeLonePrefix(slot, words[at + 1])
        ? readLonePrefix(word.surface, typed, prefixEntries)
        : undefined;
      return prefix ? { ...word, ...prefix } : settle(slot, columns[at] ?? [], probabilities[at] ?? []);
    });
  }

  return { analyze: (sentence) => withDoubts(splitAtPauses(tokenize(sentence)).flatMap(analyzeClause), hasLookalike) };
}
