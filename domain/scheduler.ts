import type { Card, CardState, Grade } from "./wire/learner";

export const AGAIN = 0;
export const HARD = 1;
export const GOOD = 2;
export const EASY = 3;
export const GRADES = [AGAIN, HARD, GOOD, EASY] as const;

const DAY_MS = 86_400_000;
const TEN_MINUTES_IN_DAYS = 10 / 1440;
const LONGEST_INTERVAL_DAYS = 36_500;
const MASTERED_AFTER_DAYS = 60;
const EASE = { initial: 2.5, min: 1.3, max: 3 };
const EASE_CHANGE = { [AGAIN]: -0.2, [HARD]: -0.15, [GOOD]: 0, [EASY]: 0.15 };

export function newCard(savedWordId: string, savedAt: string): Card {
  return { savedWordId, state: "new", ease: EASE.initial, intervalDays: 0, dueAt: savedAt, reps: 0, lapses: 0 };
}

/** A new card is always due, even if the device that saved it has a fast clock. */
export function isDue(card: Card, now: Date): boolean {
  return card.state === "new" || Date.parse(card.dueAt) <= now.getTime();
}

export function schedule(card: Card, grade: Grade, now: Date): Card {
  const intervalDays = Math.min(intervalAfter(card, grade), LONGEST_INTERVAL_DAYS);
  const ease = Math.min(Math.max(card.ease + EASE_CHANGE[grade], EASE.min), EASE.max);
  return {
    ...card,
    state: stateOf(intervalDays),
    ease: Math.round(ease * 100) / 100,
    intervalDays,
    dueAt: new Date(now.getTime() + Math.round(intervalDays * DAY_MS)).toISOString(),
    reps: card.reps + 1,
    lapses: card.lapses + (grade === AGAIN ? 1 : 0),
  };
}

function intervalAfter(card: Card, grade: Grade): number {
  switch (grade) {
    case AGAIN:
      return TEN_MINUTES_IN_DAYS;
    case HARD:
      return Math.max(TEN_MINUTES_IN_DAYS, card.intervalDays * 1.2);
    case GOOD:
      return Math.max(1, card.intervalDays * card.ease);
    case EASY:
      return intervalAfter(card, GOOD) * 1.3;
  }
}

function stateOf(intervalDays: number): CardState {
  if (intervalDays < 1) return "learning";
  return intervalDays > MASTERED_AFTER_DAYS ? "mastered" : "review";
}
