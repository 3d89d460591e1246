import { spelled } from "@/domain/nikud";
import type { Token } from "@/domain/wire/content";

/** A word, which can be tapped, or the punctuation beside one. */
export interface Piece {
  text: string;
  token?: Token;
  /** Whether a space follows it inside its run. */
  spaced?: boolean;
}

/** Pieces that run one way, such as a word with its comma, or a Latin name. */
export interface Run {
  leftToRight: boolean;
  pieces: Piece[];
}

/** The runs between two spaces, from the right. A line of text breaks only between clusters. */
export type Cluster = Run[];

const HEBREW = /[\u05D0-\u05EA\uFB1D-\uFB4F]/;
const DIGIT_FIRST = /^\d/;
/** Signs that stay on their own side of a number, as in 10% and $5. */
const SIGNS_BEFORE = /[#$€£₪]*$/;
const SIGNS_AFTER = /^[%‰°$€£₪]*/;
const JOINS_NUMBERS = /^[-+/.,:]$/;

function scriptOf({ surfaceNikud }: Token): "hebrew" | "digits" | "latin" {
  if (HEBREW.test(surfaceNikud)) return "hebrew";
  return DIGIT_FIRST.test(surfaceNikud) ? "digits" : "latin";
}

/** Neighbours that read from the left together: Latin words with the numbers after them, or a range of numbers. */
function groupByDirection(tokens: readonly Token[]): Token[][] {
  const groups: Token[][] = [];
  let inLatin = false;
  for (const token of tokens) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    const script = scriptOf(token);
    const gap = (previous?.after ?? "") + (token.before ?? "");
    const followsNumber = previous !== undefined && scriptOf(previous) === "digits";
    const touchesNumber = followsNumber && (script === "digits" ? JOINS_NUMBERS.test(gap) : gap === "");
    if (group !== undefined && script !== "hebrew" && (inLatin || touchesNumber)) group.push(token);
    else groups.push([token]);
    if (script !== "digits") inLatin = script === "latin";
  }
  return groups;
}

/**
 * Each word is a view of its own, so the platform cannot order them. This applies the rules of Unicode's
 * bidirectional algorithm that matter between whole words of a right-to-left sentence.
 */
export function typeset(tokens: readonly Token[], nikudOn: boolean): Cluster[] {
  const clusters: Cluster[] = [[]];
  const wordOf = (token: Token): Piece => ({ token, text: spelled(nikudOn, token.surfaceNikud, token.surfacePlain) });
  const add = (leftToRight: boolean, pieces: Piece[]) => clusters.at(-1)?.push({ leftToRight, pieces });

  function addPunctuation(punctuation: string) {
    punctuation.split(/\s+/).forEach((text, index) => {
      if (index > 0) clusters.push([]);
      if (text !== "") add(false, [{ text }]);
    });
  }

  for (const group of groupByDirection(tokens)) {
    const [first] = group;
    const last = group.at(-1);
    if (first === undefined || last === undefined) continue;
    const { before = "" } = first;
    const { after = "" } = last;
    const opening = scriptOf(first) === "digits" ? (SIGNS_BEFORE.exec(before)?.[0] ?? "") : "";
    let closing = scriptOf(last) === "digits" ? (SIGNS_AFTER.exec(after)?.[0] ?? "") : "";

    const inner = group.flatMap((token, index): Piece[] => {
      const next = group[index + 1];
      if (next === undefined) return [wordOf(token)];
      const [mark = "", ...later] = ((token.after ?? "") + (next.before ?? "")).split(/\s+/);
      const pieces = [wordOf(token), ...[mark, ...later].map((text) => ({ text }))];
      return pieces.map((piece, at) => ({
        ...piece,
        spaced: later.length > 0 && at < pieces.length - 1 && (at > 0 || mark === ""),
      }));
    });
    // A bracket that opens among Latin words closes among them.
    if (after.startsWith(")", closing.length) && inner.some(({ text }) => text.endsWith("("))) closing += ")";

    addPunctuation(before.slice(0, before.length - opening.length));
    const pieces = [{ text: opening }, ...inner, { text: closing }].filter(({ text }) => text !== "");
    add(scriptOf(first) !== "hebrew", pieces);
    addPunctuation(after.slice(closing.length));
  }
  return clusters.filter((cluster) => cluster.length > 0);
}
