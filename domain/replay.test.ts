import fc from "fast-check";
import { applyReview, previewWait, replayCard } from "./replay";
import { AGAIN, EASY, GOOD, GRADES, HARD, newCard, schedule } from "./scheduler";

const word = { id: "word", createdAt: "2027-01-04T08:00:00.000Z" };
const fresh = newCard(word.id, word.createdAt);
const log = (id, grade, time) => ({ id, grade, reviewedAt: `2027-01-${time}:00.000Z` });

/** Grades, each made some time after the card fell due, with the card that grading step by step gives. */
const studies = fc
  .array(fc.tuple(fc.constantFrom(...GRADES), fc.nat(30 * 86_400_000)), { maxLength: 30, size: "max" })
  .map((steps) => {
    let card = fresh;
    const logs = steps.map(([grade, lateness], index) => {
      const time = new Date(Date.parse(card.dueAt) + lateness);
      card = schedule(card, grade, time);
      return { id: String(index), grade, reviewedAt: time.toISOString() };
    });
    return { card, logs };
  });

test("a replay equals grading step by step, in whatever order the logs arrived", () => {
  const shuffled = studies.chain(({ card, logs }) =>
    fc.record({ card: fc.constant(card), logs: fc.shuffledSubarray(logs, { minLength: logs.length }) }),
  );
  fc.assert(
    fc.property(shuffled, ({ card, logs }) => void expect(replayCard(word, logs)).toEqual(card)),
    { seed: 5, numRuns: 300 },
  );
});

test("a preview is the wait that the replay then gives", () => {
  fc.assert(
    fc.property(studies, fc.constantFrom(...GRADES), ({ card, logs }, grade) => {
      const graded = replayCard(word, [...logs, { id: "last", grade, reviewedAt: card.dueAt }]);
      expect(previewWait(card, grade, new Date(card.dueAt))).toBe(Date.parse(graded.dueAt) - Date.parse(card.dueAt));
    }),
    { seed: 5, numRuns: 300 },
  );
});

test.each([HARD, GOOD, EASY])("grade %d before the card is due is a rep and nothing more", (grade) => {
  const card = replayCard(word, [log("a", GOOD, "04T09:00")]);
  expect(applyReview(card, grade, new Date("2027-01-04T10:00Z"))).toEqual({ ...card, reps: 2 });
});

test("Again counts even before the card is due", () => {
  expect(replayCard(word, [log("a", GOOD, "04T09:00"), log("b", AGAIN, "04T10:00")])).toMatchObject({
    state: "learning",
    dueAt: "2027-01-04T10:10:00.000Z",
    lapses: 1,
  });
});

test("logs of the same instant go by id", () => {
  const logs = [log("b", GOOD, "04T09:00"), log("a", EASY, "04T09:00")];
  expect([logs, [...logs].reverse()].map((order) => replayCard(word, order).intervalDays)).toEqual([1.3, 1.3]);
});

test("a review dated before the word was saved still schedules it", () => {
  expect(replayCard(word, [log("a", GOOD, "01T09:00")]).dueAt).toBe("2027-01-02T09:00:00.000Z");
});
