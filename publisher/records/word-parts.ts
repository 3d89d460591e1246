import { isDeepStrictEqual } from "node:util";
import type { Grammar, Token } from "@/domain/wire/content";
import { glossForm } from "../english/gloss";
import type { Candidate } from "../hebrew/analysis";
import { sensesOf } from "../settling/sense-evidence";
import type { Link } from "../settling/settled-text";
import { asPrinted } from "./conjugation-rows";

function alternatives(glosses: readonly string[]): string {
  return [...new Set(glosses)].join(" / ");
}

function sharedGrammar([first, ...others]: readonly Grammar[]): Grammar | undefined {
  const shared = Object.entries(first ?? {}).filter(
    ([key, value]) =>
      value !== undefined && others.every((other) => isDeepStrictEqual(other[key as keyof Grammar], value)),
  );
  return shared.length === 0 ? undefined : Object.fromEntries(shared);
}

/** "Song" is true of שִׁיר with or without a noun after it, so "song of" adds only doubt. */
function withoutDoubtfulConstructs(forms: readonly Candidate[]): readonly Candidate[] {
  const absolute = forms.filter(({ grammar }) => !grammar.construct);
  return absolute.length > 0 ? absolute : forms;
}

/** Where the word could be several forms or senses, the gloss gives each, and the grammar only what they share. */
export function partsAndGrammar({ forms, meaning }: Link): Pick<Token, "parts" | "grammar"> {
  const [best] = forms;
  if (best === undefined) return {};
  const splitAlike = forms.filter(
    ({ stem, prefixes }) => stem === best.stem && prefixes.length === best.prefixes.length,
  );
  const senses = meaning === undefined ? sensesOf(best) : [meaning];
  const stemGlosses = senses.flatMap((sense) =>
    withoutDoubtfulConstructs(splitAlike).map(({ entry, grammar }) => glossForm(entry, sense, grammar)),
  );
  return {
    parts: [
      ...best.prefixes.map(({ text, gloss }, index) => ({
        text,
        gloss: alternatives(splitAlike.map(({ prefixes }) => prefixes[index]?.gloss ?? gloss)),
      })),
      { text: asPrinted(best.stem), gloss: alternatives(stemGlosses) },
    ],
    grammar: sharedGrammar(splitAlike.map(({ grammar }) => grammar)),
  };
}
