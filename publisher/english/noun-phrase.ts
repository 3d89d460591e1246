import type { Grammar } from "@/domain/wire/content";
import { HEAD_NOUN, pluralOf } from "./plural";
import { englishPronoun } from "./pronouns";

const FEMININE: Record<string, string> = {
  boy: "girl",
  man: "woman",
  king: "queen",
  prince: "princess",
  son: "daughter",
  grandson: "granddaughter",
  brother: "sister",
  uncle: "aunt",
  nephew: "niece",
  waiter: "waitress",
  actor: "actress",
  hero: "heroine",
  widower: "widow",
  monk: "nun",
  god: "goddess",
  emperor: "empress",
  guy: "young woman",
};

function feminineOf(noun: string): string | undefined {
  const feminine = noun.replace(HEAD_NOUN, (head) =>
    Object.hasOwn(FEMININE, head) ? (FEMININE[head] ?? head) : head.replace(/(?<!hu|ger|ro)man$/i, "woman"),
  );
  return feminine === noun ? undefined : feminine;
}

/** Inflects a phrase such as "head teacher". The definition of a noun that is only plural is already as it should be. */
export function inflectNounPhrase(singular: string, grammar: Grammar, isOnlyPlural: boolean): string | undefined {
  const { gender, number, construct, suffix } = grammar;
  const bare = singular.replace(/^an? /, "");
  const feminine = gender === "f" ? feminineOf(bare) : undefined;
  const noun = feminine ?? bare;
  const counted = (number === "pl" || number === "dual") && !isOnlyPlural ? pluralOf(noun) : noun;
  if (counted === undefined) return undefined;
  // The article is a prefix with a gloss of its own.
  const head = counted.replace(/^the /, "");
  const marked = gender === "f" && feminine === undefined ? `${head} (f.)` : head;
  if (number === "dual") return `two ${marked}`;
  if (suffix) return `${englishPronoun(suffix).possessive} ${marked}`;
  return construct && !marked.endsWith(" of") ? `${marked} of` : marked;
}
