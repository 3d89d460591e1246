import { cleanHebrew, spelled } from "@/domain/nikud";
import type { Token } from "@/domain/wire/content";
import type { SourceSentence } from "@/domain/wire/learner";
import type { Entry, Line } from "@/lib/db/content/records";

/** A word where it stands in a text. */
export interface Occurrence {
  line: Line;
  token: Token;
}

/** An occurrence with what the dictionary has for it. */
export interface Lookup extends Occurrence {
  entry: Entry | undefined;
  expression: Entry | undefined;
}

export function lookUp({ line, token }: Occurrence, entries: ReadonlyMap<string, Entry>): Lookup {
  return { line, token, entry: entries.get(token.lexemeId ?? ""), expression: entries.get(token.expressionId ?? "") };
}

/** The word as written, or else its lexeme. A word with no entry gives its sentence. */
export function clipFor({ line, token, entry, expression }: Lookup): string | undefined {
  const known = entry ?? expression;
  return known === undefined ? line.audioUrl : (token.audioUrl ?? known.audioUrl);
}

/** Where publishing chose no sense for this sentence, all of them are given alike. */
export function meaningOf({ token, entry }: Lookup): string | undefined {
  return entry && (token.meaning ?? entry.definitions.join("; "));
}

/** Such as "they went" or "flowers". Undefined where the definition already reads that way. */
export function inflectedMeaningOf(lookup: Lookup): string | undefined {
  const gloss = lookup.token.parts?.at(-1)?.gloss;
  const meaning = meaningOf(lookup);
  if (gloss === undefined || meaning === undefined) return undefined;
  return gloss.split(" / ").every((alternative) => meaning.includes(alternative)) ? undefined : gloss;
}

/** The neighbours that make up the word's expression, or the word alone. */
export function expressionTokens({ line: { tokens }, token }: Occurrence): Token[] {
  if (token.expressionId === undefined) return [token];
  let start = tokens.indexOf(token);
  let end = start + 1;
  while (tokens[start - 1]?.expressionId === token.expressionId) start--;
  while (tokens[end]?.expressionId === token.expressionId) end++;
  return tokens.slice(start, end);
}

/** The sentence to keep with a saved word, with that word or its whole expression marked. */
export function sourceSentenceOf(occurrence: Occurrence, saving: "word" | "expression"): SourceSentence {
  const { line, token } = occurrence;
  const marked = saving === "word" ? [token] : expressionTokens(occurrence);
  const start = line.tokens.indexOf(marked[0] ?? token);

  function split(nikudOn: boolean) {
    const parts = line.tokens.flatMap((each) => [
      each.before ?? "",
      spelled(nikudOn, each.surfaceNikud, each.surfacePlain),
      each.after ?? "",
    ]);
    const [from, to] = [start * 3 + 1, (start + marked.length) * 3 - 1];
    const text = (...range: number[]) => parts.slice(...range).join("");
    return { before: text(0, from), word: text(from, to), after: text(to) };
  }

  const { id, translation, audioUrl } = line;
  const wordAudioUrl = saving === "word" ? token.audioUrl : undefined;
  return { id, nikud: split(true), plain: split(false), translation, audioUrl, wordAudioUrl };
}

/** What goes to the clipboard. */
export function sentenceText(line: Line, nikudOn: boolean): string {
  return cleanHebrew(spelled(nikudOn, line.textNikud, line.textPlain)).trim();
}
