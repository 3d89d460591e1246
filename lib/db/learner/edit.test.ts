import Sqlite from "better-sqlite3";
import { ReviewSession } from "@/lib/review/review-session";
import { openTestLearnerDb, testDriver } from "@/tests/support/app-database";
import { DAY, openReviewPhone } from "@/tests/support/review-phone";
import { readDueCards, readDueSummary } from "./due-cards";
import { recordAnswer } from "./reviews";
import { savedWordId, saveWord } from "./saved-words";

test("each Card op is later than the last, even when the clock goes back", async () => {
  const phone = await openReviewPhone();
  await phone.save(["a"]);
  phone.clock.time -= DAY;
  const session = await ReviewSession.start(phone);
  session.reveal();
  await session.grade(2);
  await session.undo();
  await phone.sync();
  const cards = phone.api.receivedOps.filter(({ table }) => table === "Card");
  expect(cards.map(({ createdAt, row }) => [createdAt, row.reps])).toEqual([
    ["2027-01-04T08:00:00.000Z", 0],
    ["2027-01-04T08:00:00.001Z", 1],
    ["2027-01-04T08:00:00.002Z", 0],
  ]);
});

test("the badge, dealing a session and grading scan neither the history nor the cards", async () => {
  const connection = new Sqlite(":memory:");
  const driver = testDriver(connection);
  const steps = [];
  const explained = (execute) => async (text, params) => {
    for (const { detail } of await driver.all(`EXPLAIN QUERY PLAN ${text}`, params)) steps.push(detail);
    return execute(text, params);
  };
  const db = await openTestLearnerDb({ driver: { ...driver, all: explained(driver.all), run: explained(driver.run) } });
  await saveWord(db, { lexemeId: "a" });
  await readDueSummary(db);
  await readDueCards(db, 10);
  await recordAnswer(db, { id: db.newId(), savedWordId: savedWordId(db.userId, "a"), grade: 2, promptType: "meaning" });

  const reads = steps.filter((step) => /^(SCAN|SEARCH) (synced_rows|word|log|cards)\b/.test(step));
  expect(reads.length).toBeGreaterThan(5);
  // A search by table name alone would go through every review.
  expect(reads.filter((step) => step.startsWith("SCAN") || step.endsWith("(table_name=?)"))).toEqual([]);
});
