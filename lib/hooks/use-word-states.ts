import type { CardState } from "@/domain/wire/learner";
import { readWordStates } from "@/lib/db/learner/saved-words";
import { useStored } from "./use-stored";

/** By lexeme id. A word that is not saved is absent. */
export type WordStates = Readonly<Record<string, CardState>>;

const NONE: WordStates = {};

export function useWordStates(lexemeIds: readonly string[]): WordStates {
  return useStored(["learner"], ["wordStates", lexemeIds], ({ db }) => readWordStates(db, lexemeIds)).data ?? NONE;
}
