import type { Letter } from "../letters";

export type Preposition = "ב" | "כ" | "ל" | "מ";

/** The prefixes of one word, in the only order that Hebrew stacks them. */
export interface Prefixes {
  readonly and: boolean;
  /** The ו is the וַ of וַיֹּאמֶר. */
  readonly narrative?: boolean;
  readonly clause?: "ש" | "כש" | "לכש" | "ה";
  readonly preposition?: Preposition;
  /** The כ of בְּכִשְׁלוֹשִׁים, "in about thirty". */
  readonly about: boolean;
  readonly article: boolean;
  /** The letters that they take up: the article has none after ב, כ or ל. */
  readonly letters: string;
}

export const swallowsArticle = ({ preposition, article }: Omit<Prefixes, "letters">): boolean =>
  article && preposition !== undefined && preposition !== "מ";

function allPrefixes(): Map<string, Prefixes[]> {
  const byLetters = new Map<string, Prefixes[]>();
  for (const and of [false, true]) {
    for (const clause of [undefined, "ש", "כש", "לכש", "ה"] as const) {
      for (const preposition of [undefined, "ב", "כ", "ל", "מ"] as const) {
        for (const last of ["nothing", "about", "article"]) {
          const chain = { and, clause, preposition, about: last === "about", article: last === "article" };
          if (chain.about && (preposition === undefined || preposition === "כ")) continue;
          const ending = chain.about ? "כ" : chain.article && !swallowsArticle(chain) ? "ה" : "";
          const letters = (and ? "ו" : "") + (clause ?? "") + (preposition ?? "") + ending;
          byLetters.set(letters, [...(byLetters.get(letters) ?? []), { ...chain, letters }]);
        }
      }
    }
  }
  return byLetters;
}

const BY_LETTERS = allPrefixes();
const LONGEST = 6;

export const prefixesSpelled = (letters: string): readonly Prefixes[] => BY_LETTERS.get(letters) ?? [];

/** Every way that the word's first letters could be prefixes, having none included. */
export function possiblePrefixes(word: readonly Letter[]): Prefixes[] {
  const found: Prefixes[] = [];
  let letters = "";
  for (const { char, geresh } of word.slice(0, LONGEST + 1)) {
    found.push(...prefixesSpelled(letters));
    if (geresh) break;
    letters += char;
  }
  return found;
}
