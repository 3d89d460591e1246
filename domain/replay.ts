import { AGAIN, isDue, newCard, schedule } from "./scheduler";
import type { Card, Grade, ReviewLog, SavedWord } from "./wire/learner";

export type Review = Pick<ReviewLog, "id" | "grade" | "reviewedAt">;

/** An early pass only counts as a rep, so that two devices reviewing one card do not stretch it twice. */
export function applyReview(card: Card, grade: Grade, reviewedAt: Date): Card {
  if (grade !== AGAIN && !isDue(card, reviewedAt)) return { ...card, reps: card.reps + 1 };
  return schedule(card, grade, reviewedAt);
}

/** How long this grade would put the card away for. It comes from `applyReview`, so it cannot differ from the result. */
export function previewWait(card: Card, grade: Grade, now: Date): number {
  return Date.parse(applyReview(card, grade, now).dueAt) - now.getTime();
}

export function inReviewOrder(a: Review, b: Review): number {
  if (a.reviewedAt !== b.reviewedAt) return a.reviewedAt < b.reviewedAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** The logs are the truth, and a card is their replay. */
export function replayCard(word: Pick<SavedWord, "id" | "createdAt">, reviews: readonly Review[]): Card {
  return [...reviews]
    .sort(inReviewOrder)
    .reduce(
      (card, review) => applyReview(card, review.grade, new Date(review.reviewedAt)),
      newCard(word.id, word.createdAt),
    );
}
