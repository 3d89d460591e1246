import type { Question } from "../settling/settled-text";
import { LINE_BREAK } from "./parse-source";
import { sentencesOf, type SourceText } from "./source-text";

const REQUIRED_FIELDS = ["Kind", "Level", "Date"];

function noteLines({ word, scope, options }: Question): string[] {
  const star = scope === undefined ? `* ${word.surface}` : `* ${word.surface} (${scope})`;
  return [`  ${star}`, ...options.map((option) => `    [ ] ${option}`)];
}

/** Adds labels for what the file lacks, and empty boxes for each open word. No line of the publisher's is changed. */
export function withProposals(text: string, source: SourceText, questions: readonly Question[]): string {
  const additions = new Map<number, string[]>();
  const addAfter = (line: number, lines: string[]) => additions.set(line, [...(additions.get(line) ?? []), ...lines]);

  for (const { line, translation } of sentencesOf(source)) {
    if (translation === undefined) addAfter(line, ["Translation: "]);
  }
  for (const question of questions) {
    if (question.noteLine === undefined) addAfter(question.sentence.lastLine, noteLines(question));
  }
  const hasTitle = source.title !== undefined || source.fieldNames.has("title");
  const labels = [
    ...(hasTitle ? [] : ["Title", "Translation"]),
    ...REQUIRED_FIELDS.filter((label) => !source.fieldNames.has(label.toLowerCase())),
  ].map((label) => `${label}: `);
  if (labels.length > 0) addAfter(source.title?.lastLine ?? 0, hasTitle ? labels : [...labels, ""]);

  if (additions.size === 0) return text;
  const lines = text.split(LINE_BREAK).flatMap((line, index) => [line, ...(additions.get(index + 1) ?? [])]);
  return [...(additions.get(0) ?? []), ...lines].join(text.includes("\r\n") ? "\r\n" : "\n");
}
