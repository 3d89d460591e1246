import { PROMPT_TYPES, type Card, type PromptType } from "./wire/learner";

/** The prompts that can be shown take turns over a card's life, and a new card starts with the meaning. */
export function promptFor(card: Pick<Card, "reps">, canShow: { image: boolean; audio: boolean }): PromptType {
  const possible = PROMPT_TYPES.filter((type) => type === "meaning" || canShow[type]);
  return possible[card.reps % possible.length] ?? "meaning";
}
