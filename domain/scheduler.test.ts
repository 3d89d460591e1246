import fc from "fast-check";
import { afterGrade, disagreements, unseen } from "@/tests/support/schedule-rules";
import { AGAIN, EASY, GOOD, GRADES, HARD, isDue, newCard, schedule } from "./scheduler";
import { cardSchema } from "./wire/learner";

const NOW = new Date("2027-03-25T09:00:00.000Z");
const MINUTE = 1 / 1440;
const fresh = newCard("6f1c2f0e-8f0b-4c53-9f55-0a4f0c7f1a11", NOW.toISOString());
const after = (grades) => grades.reduce((card, grade) => schedule(card, grade, NOW), fresh);
const reachableCards = fc.array(fc.constantFrom(...GRADES), { maxLength: 60, size: "max" }).map(after);
const check = (property) => fc.assert(property, { seed: 5, numRuns: 500 });

test.each([
  // interval, ease, grade → interval, ease, state
  [0, 2.5, AGAIN, 10 * MINUTE, 2.3, "learning"],
  [0, 2.5, HARD, 10 * MINUTE, 2.35, "learning"],
  [0, 2.5, GOOD, 1, 2.5, "review"],
  [0, 2.5, EASY, 1.3, 2.65, "review"],
  [10 * MINUTE, 2.3, HARD, 12 * MINUTE, 2.15, "learning"],
  [10 * MINUTE, 2.3, GOOD, 1, 2.3, "review"],
  [10 * MINUTE, 2.3, EASY, 1.3, 2.45, "review"],
  [0.8, 1.3, HARD, 0.96, 1.3, "learning"],
  [0.9, 1.3, HARD, 1.08, 1.3, "review"],
  [10, 2.5, AGAIN, 10 * MINUTE, 2.3, "learning"],
  [10, 2.5, HARD, 12, 2.35, "review"],
  [10, 2.5, GOOD, 25, 2.5, "review"],
  [10, 2.5, EASY, 32.5, 2.65, "review"],
  [24, 2.5, GOOD, 60, 2.5, "review"],
  [24.1, 2.5, GOOD, 60.25, 2.5, "mastered"],
  [100, 1.4, AGAIN, 10 * MINUTE, 1.3, "learning"],
  [10, 2.9, EASY, 37.7, 3, "review"],
  [20_000, 2, GOOD, 36_500, 2, "mastered"],
  [36_500, 3, HARD, 36_500, 2.85, "mastered"],
])(
  "%d days at ease %d, graded %d, gives %d days at ease %d (%s)",
  (intervalDays, ease, grade, days, nextEase, state) => {
    expect(schedule({ ...fresh, intervalDays, ease, reps: 4, lapses: 1 }, grade, NOW)).toEqual({
      savedWordId: fresh.savedWordId,
      state,
      ease: nextEase,
      intervalDays: expect.closeTo(days, 9),
      dueAt: new Date(NOW.getTime() + Math.round(days * 86_400_000)).toISOString(),
      reps: 5,
      lapses: grade === AGAIN ? 2 : 1,
    });
  },
);

test("the worked example of docs/scheduling.md", () => {
  const grades = [GOOD, GOOD, EASY, HARD, AGAIN, GOOD, GOOD];
  const cards = grades.map((_, index) => after(grades.slice(0, index + 1)));
  expect(cards.map(({ intervalDays, ease }) => [intervalDays, ease])).toEqual([
    [1, 2.5],
    [2.5, 2.5],
    [8.125, 2.65],
    [9.75, 2.5],
    [10 / 1440, 2.3],
    [1, 2.3],
    [2.3, 2.3],
  ]);
  expect([after(Array(5).fill(GOOD)).state, after(Array(6).fill(GOOD)).state]).toEqual(["review", "mastered"]);
});

test("every sequence of up to 8 grades follows the rules", () => {
  const faults = [];
  let sequences = 0;
  function explore(card, known, path) {
    if (path.length === 8) return;
    const time = new Date(card.dueAt);
    for (const grade of GRADES) {
      const [next, expected] = [schedule(card, grade, time), afterGrade(known, grade, time.getTime())];
      sequences++;
      for (const field of disagreements(next, expected)) faults.push(`${field} after ${path}${grade}`);
      explore(next, expected, `${path}${grade}`);
    }
  }
  explore(fresh, unseen(), "");
  expect(faults.slice(0, 5)).toEqual([]);
  expect(sequences).toBe(87_380);
});

test("a better grade gives a longer interval, below the cap", () => {
  check(
    fc.property(reachableCards, (card) => {
      const [again, hard, good, easy] = GRADES.map((grade) => schedule(card, grade, NOW).intervalDays);
      expect(again).toBeGreaterThan(0);
      expect(hard).toBeGreaterThanOrEqual(again);
      expect(good > hard || good === 36_500).toBe(true);
      expect(easy > good || easy === 36_500).toBe(true);
    }),
  );
});

test("ease stays from 1.3 to 3, with two decimals, and the card stays valid", () => {
  check(
    fc.property(reachableCards, (card) => {
      expect(String(card.ease)).toMatch(/^(1\.[3-9]\d?|2(\.\d\d?)?|3)$/);
      expect(cardSchema.parse(card)).toEqual(card);
    }),
  );
});

test("fifty Easy grades, each when the card is due, give a valid date", () => {
  let card = fresh;
  for (let count = 0; count < 50; count++) card = schedule(card, EASY, new Date(card.dueAt));
  expect(cardSchema.parse(card)).toMatchObject({ intervalDays: 36_500, ease: 3, reps: 50, state: "mastered" });
});

test("a day is 24 hours, even when the clocks change", () => {
  expect(schedule(fresh, GOOD, new Date("2027-03-25T20:00:00+02:00")).dueAt).toBe("2027-03-26T18:00:00.000Z");
});

test("the card that is passed in does not change", () => {
  const card = { ...fresh };
  schedule(card, AGAIN, NOW);
  expect(card).toEqual(fresh);
});

test("a card is due from its very millisecond, and a new card always", () => {
  const card = after([GOOD]);
  const due = Date.parse(card.dueAt);
  expect([isDue(card, new Date(due - 1)), isDue(card, new Date(due))]).toEqual([false, true]);
  expect(isDue(fresh, new Date(0))).toBe(true);
});
