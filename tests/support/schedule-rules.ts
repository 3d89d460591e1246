/**
 * The scheduling rules, stated again from docs/scheduling.md with none of the app's code, for tests to check it against.
 * Ease is in whole hundredths and intervals are in minutes, so that a slip in the app's units or rounding shows.
 */
const DAY = 24 * 60;

const RULES = [
  { easeStep: -20, minutes: () => 10 },
  { easeStep: -15, minutes: (last) => Math.max(10, (last * 6) / 5) },
  { easeStep: 0, minutes: (last, ease) => Math.max(DAY, (last * ease) / 100) },
  { easeStep: 15, minutes: (last, ease) => Math.max(DAY * 1.3, (last * ease * 13) / 1000) },
];

export const unseen = () => ({ minutes: 0, ease: 250, reps: 0, lapses: 0, due: undefined });

export function afterGrade(known, grade, time) {
  const { easeStep, minutes: next } = RULES[grade];
  const minutes = Math.min(next(known.minutes, known.ease), 36_500 * DAY);
  return {
    minutes,
    ease: [130, known.ease + easeStep, 300].sort((a, b) => a - b)[1],
    reps: known.reps + 1,
    lapses: known.lapses + Number(grade === 0),
    due: time + minutes * 60_000,
  };
}

/** The fields in which a Card breaks the rules. A due time may be rounded to the millisecond. */
export function disagreements(card, known) {
  const days = known.minutes / DAY;
  const state = known.reps === 0 ? "new" : days < 1 ? "learning" : days <= 60 ? "review" : "mastered";
  const agreement = {
    state: card.state === state,
    ease: card.ease === known.ease / 100,
    intervalDays: Math.abs(card.intervalDays - days) <= days * 1e-12,
    dueAt: known.due === undefined || Math.abs(Date.parse(card.dueAt) - known.due) <= 0.51,
    reps: card.reps === known.reps,
    lapses: card.lapses === known.lapses,
  };
  return Object.keys(agreement).filter((field) => !agreement[field]);
}
