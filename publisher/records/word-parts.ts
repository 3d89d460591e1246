import { isDeepStrictEqual } from "node:util";
import type { Token } from "@/domain/wire/content";
import { glossForm } from "../english/gloss";
import { sensesOf } from "../settling/sense-evidence";
import type { Link } from "../settling/settled-text";
import { asPrinted } from "./conjugation-rows";

function alternatives(glosses: readonly string[]): string {
  return [...new Set(glosses)].join(" / ");
}

/** Where the word could be several forms or senses, the gloss gives each, and the grammar is left out. */
export function partsAndGrammar({ forms, meaning }: Link): Pick<Token, "parts" | "grammar"> {
  const [best] = forms;
  if (best === undefined) return {};
  const splitAlike = forms.filter(({ prefixes }) => prefixes.length === best.prefixes.length);
  const senses = meaning === undefined ? sensesOf(best) : [meaning];
  const stemGlosses = senses.flatMap((sense) =>
    splitAlike.map(({ entry, grammar }) => glossForm(entry, sense, grammar)),
  );
  const prefixes = best.prefixes.map(({ text, gloss }, index) => ({
    text,
    gloss: alternatives(splitAlike.map((form) => form.prefixes[index]?.gloss ?? gloss)),
  }));
  const isKnown = forms.every((form) => isDeepStrictEqual(form.grammar, best.grammar));
  return {
    parts: [...prefixes, { text: asPrinted(best.stem), gloss: alternatives(stemGlosses) }],
    grammar: isKnown && Object.keys(best.grammar).length > 0 ? best.grammar : undefined,
  };
}
