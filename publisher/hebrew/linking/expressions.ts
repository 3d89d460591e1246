import type { DictionaryEntry } from "../../dictionary/entry";
import { stemBeforeEi } from "../inflection/nominal-endings";
import { WORD_BREAK } from "../words/tokenize";
import { append, skeletonOf } from "./entry-index";
import { asWritten, partsOf, readingsIn, wordsOf, type Part, type Slot } from "./expression-parts";
import type { Reading } from "./readings";

export interface Match {
  expression: DictionaryEntry;
  /** For each of its words, the readings that the expression leaves it. */
  readings: Reading[][];
  isInflected: boolean;
}

const wordings = ({ lemma, plural }: DictionaryEntry): string[][] =>
  [...new Set([lemma, plural])].map(wordsOf).filter((words) => words.length > 1);

/** Whether the second word is an adjective, which follows the first into the plural and takes the article with it. */
function agreesWithHead({ lemma, plural }: DictionaryEntry): boolean | undefined {
  const [heads, many] = wordsOf(plural);
  if (many === undefined || plural === lemma) return undefined;
  // The second noun of רָאשֵׁי עָרִים follows into the plural too, but after a construct.
  return many !== wordsOf(lemma)[1] && stemBeforeEi(heads) === undefined;
}

/**
 * הָרַכֶּבֶת הַקַּלָּה is the light rail, but הָרַכֶּבֶת קַלָּה is a sentence, and הַיּוֹם הָרִאשׁוֹן is no Sunday.
 * A hyphen makes one word of a compound, which may then take the article in front: הַיּוֹשֵׁב־רֹאשׁ.
 */
function withFittingArticle(
  expression: DictionaryEntry,
  [head = [], ...rest]: Reading[][],
  isHyphenated = false,
): Reading[][] {
  const agrees = agreesWithHead(expression);
  const hasArticle = rest.flat().some(({ prefixes }) => prefixes.article);
  const fits = ({ prefixes }: Reading) =>
    prefixes.article ? (hasArticle ? agrees !== false : isHyphenated) : !hasArticle || agrees !== true;
  return [expression.pos === "noun" ? head.filter(fits) : head, ...rest];
}

function match(wording: Wording, slots: readonly Slot[], start: number): Match | undefined {
  const { expression, words } = wording;
  const found: Reading[][] = [];
  let isInflected = false;
  for (const [at, part] of (wording.parts ??= partsOf(expression, words)).entries()) {
    const slot = slots[start + at];
    if (!slot) return undefined;
    const written = asWritten(part, slot.typed);
    const readings = readingsIn(part, slot, written);
    if (readings.length === 0) return undefined;
    isInflected ||= written.length === 0;
    found.push(readings);
  }
  const readings = withFittingArticle(expression, found, slots[start]?.isHyphenated);
  return readings.every((word) => word.length > 0) ? { expression, readings, isInflected } : undefined;
}

/** The longest match, unless another is as good: עַל יָדוֹ is "beside him" or "by him", and choosing would be a guess. */
function chooseAmong(matches: Match[]): Match | undefined {
  const compare = (a: Match, b: Match) =>
    b.readings.length - a.readings.length || Number(a.isInflected) - Number(b.isInflected);
  const [best, ...others] = matches.sort((a, b) => compare(a, b) || a.expression.frequency - b.expression.frequency);
  const isRival = (other: Match) =>
    best && compare(best, other) === 0 && other.expression.lemma !== best.expression.lemma;
  return others.some(isRival) ? undefined : best;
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
    return chooseAmong(possible.flatMap((wording) => match(wording, slots, start) ?? []));
  };
}
