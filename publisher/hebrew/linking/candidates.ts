import { isDeepStrictEqual } from "node:util";
import { groupBy } from "@/domain/group-by";
import type { Grammar, WordPart } from "@/domain/wire/content";
import type { Candidate } from "../analysis";

export interface Weighed {
  candidate: Candidate;
  probability: number;
}

/** A reading with less than this share of its entry's best is dropped. */
const LIVE_SHARE = 0.01;

function likeliestGroupsFirst<Key>(items: readonly Weighed[], keyOf: (candidate: Candidate) => Key): Weighed[][] {
  return [...groupBy(items, ({ candidate }) => keyOf(candidate)).values()].sort((a, b) => total(b) - total(a));
}

const total = (group: readonly Weighed[]): number => group.reduce((sum, { probability }) => sum + probability, 0);

function sharedGrammar(first: Grammar, others: readonly Grammar[]): Grammar {
  const isShared = (key: keyof Grammar) => others.every((other) => isDeepStrictEqual(other[key], first[key]));
  const keys = Object.keys(first) as (keyof Grammar)[];
  return Object.fromEntries(keys.filter(isShared).map((key) => [key, first[key]]));
}

/** בַּחֲדָרִים is both "in rooms" and "in the rooms". */
function sharedPrefixes(first: readonly WordPart[], others: readonly WordPart[][]): WordPart[] {
  return first.map((part, at) => {
    const glosses = new Set([part.gloss, ...others.map((parts) => parts[at]?.gloss)]);
    const bare = part.gloss.replace(/ the$/, "");
    return glosses.has(bare) && glosses.has(`${bare} the`) ? { ...part, gloss: `${bare} (the)` } : part;
  });
}

function live(group: readonly Weighed[]): Candidate[] {
  const best = Math.max(...group.map(({ probability }) => probability));
  return group
    .filter(({ probability }) => probability >= best * LIVE_SHARE)
    .sort((a, b) => b.probability - a.probability)
    .map(({ candidate }) => candidate);
}

function merge(group: readonly Weighed[]): Candidate[] {
  const [first, ...others] = live(group);
  if (!first) return [];
  if (others.length === 0) return [first];
  const grammar = sharedGrammar(
    first.grammar,
    others.map((other) => other.grammar),
  );
  return [
    {
      ...first,
      grammar,
      prefixes: sharedPrefixes(
        first.prefixes,
        others.map((other) => other.prefixes),
      ),
    },
  ];
}

/**
 * One candidate for each entry and each way of saying it, best first, and the probability that the first is right
 * in both. Readings that sound alike become one, with only the grammar that they share.
 */
export function rankCandidates(weighed: readonly Weighed[]): { candidates: Candidate[]; confidence: number } {
  const byEntry = likeliestGroupsFirst(weighed, ({ entry }) => entry).map((readings) =>
    likeliestGroupsFirst(readings, ({ translit }) => translit),
  );
  const candidates = byEntry.flatMap((bySound) => {
    const best = total(bySound[0] ?? []);
    return bySound.filter((group) => total(group) >= best * LIVE_SHARE).flatMap(merge);
  });
  return { candidates, confidence: total(byEntry[0]?.[0] ?? []) };
}
