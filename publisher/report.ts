import type { Manuscript } from "./manuscript";
import type { Question, SettledWord } from "./settling/settled-text";

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

function reasonFor({ word }: Question): string {
  if (word.script === "digits") return "how is this number read?";
  if (word.script === "latin") return "how is this word read?";
  return word.candidates.length === 0 ? "unknown word" : "ambiguous word";
}

/** Each problem and open word as "file:line: …", in the order of the file. */
export function describeFindings({ path, problems, questions }: Manuscript): string[] {
  const asked = questions.map((question) => {
    const boxes = question.noteLine === undefined ? "" : ` (tick a box under line ${question.noteLine})`;
    const options = question.options.map(
      (option, index) => `\n    ${index === 0 ? "proposed" : "      or"}  ${option}`,
    );
    const message = `${reasonFor(question)}${boxes}: ${question.word.surface}${options.join("")}`;
    return { line: question.sentence.line, message };
  });
  return [...problems, ...asked]
    .sort((a, b) => a.line - b.line)
    .map(({ line, message }) => `${path}:${line}: ${message}`);
}

export function describeOutstanding(manuscripts: readonly Manuscript[]): string {
  const problems = manuscripts.flatMap((manuscript) => manuscript.problems).length;
  const questions = manuscripts.flatMap((manuscript) => manuscript.questions).length;
  return [
    problems > 0 ? `${counted(problems, "problem")} to fix` : [],
    questions > 0 ? `${counted(questions, "word")} to settle` : [],
  ]
    .flat()
    .join(" and ");
}

function describeWord({ analysis, link, expression }: SettledWord): string {
  if (link === undefined) return `unsettled  ${analysis.surface}`;
  const { entry, meaning, translit } = link;
  const sense =
    entry === undefined ? "no entry" : `${entry.id}: ${meaning ?? `(any of) ${entry.definitions.join("; ")}`}`;
  return `${sense} | say ${translit}${expression === undefined ? "" : ` (in ${expression.id})`}  ${analysis.surface}`;
}

/** Every word with what a learner would be shown, for proofreading. */
export function describeLinks({ path, sentences }: Manuscript): string[] {
  return sentences.flatMap(({ source, words }) => [
    `${path}:${source.line}: ${source.translation ?? ""}`,
    ...words.map((word) => `    ${describeWord(word)}`),
  ]);
}
