import { stripNikud } from "@/domain/nikud";
import type { DictionaryEntry } from "../../dictionary/entry";
import type { AnalyzedWord, Candidate } from "../analysis";
import { PATAH, SHVA } from "../letters";
import { joinSounds } from "../sounds/sound";
import { SLIP } from "./fit";
import { pointPrefixes } from "./pointed-prefixes";
import { prefixesSpelled } from "./prefixes";
import type { TypedWord } from "./readings";
import { prefixParts, sayPrefixes } from "./write-reading";

const ANY_WORD = { char: "ת", vowel: PATAH, stressed: false };
const BEFORE_SHVA = { ...ANY_WORD, vowel: SHVA };

export type PrefixEntries = ReadonlyMap<string, DictionaryEntry>;

export function findPrefixEntries(entries: readonly DictionaryEntry[]): PrefixEntries {
  const isPrefix = ({ plain, pos }: DictionaryEntry) => /^(?:[בהוכלמש]|כש|מן)$/.test(plain) && pos !== "noun";
  const commonestLast = entries.filter(isPrefix).sort((a, b) => b.frequency - a.frequency);
  const byPlain = new Map(commonestLast.map((entry) => [entry.plain, entry]));
  const from = byPlain.get("מ") ?? byPlain.get("מן");
  if (from) byPlain.set("מ", from);
  return byPlain;
}

/** Prefixes that stand apart from their word, as in ב-2027 and וב"הארץ". The last of them is the entry. */
export function readLonePrefix(
  surface: string,
  word: TypedWord,
  prefixEntries: PrefixEntries,
): Pick<AnalyzedWord, "plain" | "translit" | "candidates" | "sure"> | undefined {
  const plain = stripNikud(surface);
  const [best] = prefixesSpelled(plain)
    .flatMap((prefixes) => [ANY_WORD, BEFORE_SHVA].map((next) => pointPrefixes(prefixes, word.letters, next)))
    .filter(({ cost }) => cost < SLIP)
    .sort((a, b) => a.cost - b.cost);
  const prefixes = prefixParts(best?.letters ?? []);
  const last = prefixes.at(-1);
  if (!best || !last) return undefined;

  const said = sayPrefixes(best.letters);
  const lastSyllable = /[^aeiou]*[aeiou]$/.exec(said)?.[0] ?? said;
  const translit = joinSounds(said.slice(0, -lastSyllable.length), lastSyllable, true);
  const entry = prefixEntries.get(stripNikud(last.text));
  const nikud = prefixes.map(({ text }) => text).join("");
  const candidates: Candidate[] = entry
    ? [{ entry, nikud, plain, translit, grammar: {}, prefixes: prefixes.slice(0, -1), stem: last.text }]
    : [];
  return { plain, translit, candidates, sure: candidates.length > 0 };
}
