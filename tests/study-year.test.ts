import { createHttpApi } from "@/lib/api/http-api";
import { readDueSummary } from "@/lib/db/learner/due-cards";
import { readWordHistory } from "@/lib/db/learner/reviews";
import { savedWordId, unsaveWord } from "@/lib/db/learner/saved-words";
import { storePreferences } from "@/lib/db/learner/settings";
import { ReviewSession } from "@/lib/review/review-session";
import { Dice } from "./convergence/dice";
import { DAY, MINUTE, openReviewPhone } from "./support/review-phone";
import { afterGrade, disagreements, unseen } from "./support/schedule-rules";
import { startTestServer } from "./support/test-server";

const DAILY_LIMIT = 20;
/** It stores some 7,000 grades, one transaction each. */
const TIME_LIMIT_MS = 180_000;
const LIKELY_GRADES = [0, 1, 2, 2, 2, 2, 2, 3];

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test(
  "a year of daily study matches the rules card for card, on this phone and on a new one",
  async () => {
    const random = new Dice(5);
    const phone = await openReviewPhone(createHttpApi(server.url));
    const { db, clock } = phone;
    await storePreferences(db, { dailyLimit: DAILY_LIMIT });
    const expected = new Map();
    const met = { grades: 0, undos: 0, cappedSessions: 0 };

    const dueTime = (id) => expected.get(id).due ?? expected.get(id).savedAt;
    const dueWords = () =>
      [...expected.keys()]
        .filter((id) => dueTime(id) <= clock.time)
        .sort((a, b) => dueTime(a) - dueTime(b) || (savedWordId(db.userId, a) < savedWordId(db.userId, b) ? -1 : 1));

    async function expectCard(id, on = phone) {
      const { card, reviews } = await readWordHistory(on.db, id);
      expect([id, disagreements(card, expected.get(id)), reviews.length]).toEqual([id, [], expected.get(id).reps]);
    }

    async function study() {
      const due = dueWords();
      expect((await readDueSummary(db)).dueCount).toBe(due.length);
      const session = await ReviewSession.start(phone);
      expect(session.state.queue.map(({ lexemeId }) => lexemeId)).toEqual(due.slice(0, DAILY_LIMIT));
      if (due.length > DAILY_LIMIT) met.cappedSessions++;

      while (session.state.turn) {
        const id = session.state.turn.word.lexemeId;
        const grade = random.pick(LIKELY_GRADES);
        clock.time += 2000 + random.below(10_000);
        session.reveal();
        await session.grade(grade);
        if (random.chance(3)) {
          await session.undo();
          met.undos++;
        } else {
          expected.set(id, afterGrade(expected.get(id), grade, clock.time));
          met.grades++;
        }
        await expectCard(id);
      }
    }

    const firstMorning = clock.time;
    for (let day = 0; day < 365; day++) {
      clock.time = firstMorning + day * DAY + random.below(12 * 60 * MINUTE);
      for (const id of Array.from({ length: random.below(5) }, (_, index) => `word-${day}-${index}`)) {
        expected.set(id, { ...unseen(), savedAt: clock.time });
        await phone.save([id]);
      }
      if (day % 20 === 19) {
        const id = random.pick([...expected.keys()]);
        await unsaveWord(db, id);
        expected.delete(id);
      }
      await study();
      clock.time += random.below(30 * MINUTE);
      if (random.chance(50)) await study();
      if (day % 30 === 0) await phone.sync();
    }

    await phone.sync();
    const newPhone = await openReviewPhone(phone.api);
    await newPhone.sync();
    const states = new Set();
    for (const id of expected.keys()) {
      await expectCard(id);
      await expectCard(id, newPhone);
      states.add((await readWordHistory(db, id)).card.state);
    }
    // The year must have been varied enough for the comparison to mean something.
    expect([...states]).toEqual(expect.arrayContaining(["learning", "review", "mastered"]));
    expect(met.grades).toBeGreaterThan(5000);
    expect(Math.min(met.undos, met.cappedSessions)).toBeGreaterThan(50);
  },
  TIME_LIMIT_MS,
);
