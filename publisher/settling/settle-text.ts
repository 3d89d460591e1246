import type { DictionaryEntry } from "../dictionary/entry";
import type { AnalyzedWord } from "../hebrew/analysis";
import { PublishingError, type Problem } from "../publishing-error";
import { sentencesOf, type Choice, type SourceSentence, type SourceText } from "../source/source-text";
import { chosenLink, sureLink } from "./link-word";
import { matchExactly, matchNotes, type NoteMatch, type SplitNote } from "./match-notes";
import { optionsFor } from "./propose";
import { transliterateReading } from "./readings";
import { SenseEvidence, sensesOf } from "./sense-evidence";
import type { Question, SettledSentence, SettledWord } from "./settled-text";

export interface Lexicon {
  entries: ReadonlyMap<string, DictionaryEntry>;
  analyze: (sentence: string) => AnalyzedWord[];
}

export interface SettledText {
  sentences: SettledSentence[];
  questions: Question[];
  problems: Problem[];
}

/** Takes the word at `index` out of its expression, which then holds for none of its words. */
function dissolveExpression(words: SettledWord[], index: number): void {
  const expression = words[index]?.expression;
  if (expression === undefined) return;
  for (const step of [-1, 1]) {
    for (let at = index + step; words[at]?.expression === expression; at += step) delete words[at]?.expression;
  }
  delete words[index]?.expression;
}

function applyChoice(words: SettledWord[], { note, start }: NoteMatch, choice: Choice, lexicon: Lexicon): void {
  const entry = choice.entryId === undefined ? undefined : lexicon.entries.get(choice.entryId);
  if (choice.entryId !== undefined && entry === undefined) {
    throw new PublishingError(`The dictionary has no entry "${choice.entryId}".`);
  }
  const chosen = words.slice(start, start + note.surfaces.length);
  const [word] = chosen;
  if (word !== undefined && chosen.length === 1) {
    const reading = choice.reading === undefined ? undefined : transliterateReading(choice.reading, lexicon.analyze);
    word.link = chosenLink(word.analysis, { entry, sense: choice.sense, reading });
    return;
  }
  if (choice.reading !== undefined) throw new PublishingError("A reading is for one word. Star each word by itself.");
  chosen.forEach((_, index) => dissolveExpression(words, start + index));
  for (const member of chosen) member.expression = entry;
}

/** A name or a Latin word is read the same throughout. A number's gender, or a homograph's sense, is not. */
function isSameEverywhere({ candidates, script }: AnalyzedWord): boolean {
  return script !== "digits" && candidates.every(({ entry }) => entry.pos === "name");
}

function scopeFor(word: AnalyzedWord, sentence: readonly AnalyzedWord[]): Question["scope"] {
  if (isSameEverywhere(word)) return "everywhere";
  const twins = sentence.filter(({ surface }) => surface === word.surface);
  return twins.length > 1 ? twins.indexOf(word) + 1 : undefined;
}

/** The translation may show which sense applies, or that a link which looked sure is in doubt after all. */
function weighEvidence(word: SettledWord, evidence: SenseEvidence, isChosen: boolean): void {
  const { link, expression, analysis } = word;
  if (link?.entry === undefined) return;
  const [form] = link.forms;
  link.meaning ??= evidence.knownSense(link.entry, form ? sensesOf(form) : link.entry.definitions);
  const [shown, rival] = link.forms.length > 1 ? evidence.formsShown(link.forms, link.entry.definitions) : [];
  if (shown !== undefined && rival === undefined && link.translit === form?.translit) {
    word.link = { ...link, forms: [shown], translit: shown.translit };
  }
  if (!isChosen && expression === undefined && evidence.contradicts(link.entry, analysis.candidates)) delete word.link;
}

function settleSentence(
  source: SourceSentence,
  notes: { own: SplitNote[]; everywhere: ReadonlyMap<string, SplitNote[]> },
  lexicon: Lexicon,
  problems: Problem[],
): { words: SettledWord[]; questions: Question[] } {
  const analyses = lexicon.analyze(source.text);
  const words = analyses.map((analysis): SettledWord => {
    return { analysis, link: sureLink(analysis), expression: analysis.expression };
  });
  const shared = new Set(analyses.flatMap(({ surface }) => notes.everywhere.get(surface) ?? []));
  const matches = [
    ...[...shared].flatMap((note) => matchExactly(note, analyses)),
    ...matchNotes(notes.own, analyses, problems),
  ];

  const noteAt = new Map<number, SplitNote>();
  for (const match of matches) {
    const { note, start } = match;
    if (note.surfaces.length === 1 && (note.choice !== undefined || !noteAt.has(start))) noteAt.set(start, note);
    if (note.choice === undefined) continue;
    try {
      applyChoice(words, match, note.choice, lexicon);
    } catch (error) {
      if (!(error instanceof PublishingError)) throw error;
      problems.push({ line: note.choice.line, message: error.message });
    }
  }

  const linked = words.flatMap(({ link, expression }) => [link?.entry ?? [], expression ?? []].flat());
  const evidence = new SenseEvidence(source.translation ?? "", linked);
  words.forEach((word, index) => weighEvidence(word, evidence, noteAt.get(index)?.choice !== undefined));
  const questions = words.flatMap(({ analysis: word, link }, index): Question[] => {
    const note = noteAt.get(index);
    if (link !== undefined || note?.choice !== undefined) return [];
    const options = optionsFor(word, evidence);
    return [{ sentence: source, word, scope: scopeFor(word, analyses), options, noteLine: note?.line }];
  });
  return { words, questions };
}

function uniqueBy<T>(values: readonly T[], keyOf: (value: T) => unknown): T[] {
  const firsts = new Map<unknown, T>();
  for (const value of values) if (!firsts.has(keyOf(value))) firsts.set(keyOf(value), value);
  return [...firsts.values()];
}

/** Links every word that is sure or that the publisher has ticked, and asks about the rest. */
export function settleText(source: SourceText, lexicon: Lexicon): SettledText {
  const sources = sentencesOf(source).map((sentence) => ({
    sentence,
    notes: sentence.notes.map((note) => ({ ...note, surfaces: lexicon.analyze(note.words).map((w) => w.surface) })),
  }));
  const everywhere = new Map<string, SplitNote[]>();
  for (const note of sources.flatMap(({ notes }) => notes).filter(({ scope }) => scope === "everywhere")) {
    const [first = ""] = note.surfaces;
    everywhere.set(first, [...(everywhere.get(first) ?? []), note]);
  }

  const problems: Problem[] = [];
  const questions: Question[] = [];
  const refrains = new Map<string, SettledWord[]>();
  const sentences = sources.map(({ sentence, notes }) => {
    // A line that comes again, with the same translation, is settled once.
    const key = `${sentence.text}\n${sentence.translation}`;
    const earlier = notes.length === 0 ? refrains.get(key) : undefined;
    if (earlier !== undefined) return { source: sentence, words: earlier };
    const settled = settleSentence(sentence, { own: notes, everywhere }, lexicon, problems);
    if (settled.words.length === 0) problems.push({ line: sentence.line, message: "This sentence has no words." });
    refrains.set(key, settled.words);
    questions.push(...settled.questions);
    return { source: sentence, words: settled.words };
  });

  return {
    sentences,
    questions: uniqueBy(questions, (question) => (question.scope === "everywhere" ? question.word.surface : question)),
    problems: uniqueBy(problems, ({ line, message }) => `${line} ${message}`),
  };
}
