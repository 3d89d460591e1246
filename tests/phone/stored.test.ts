import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import Sqlite from "better-sqlite3";
import { GOOD } from "@/domain/scheduler";
import { readConjugations } from "@/lib/db/content/entries";
import { readReading } from "@/lib/db/content/readings";
import { Database } from "@/lib/db/database";
import { readMarked } from "@/lib/db/learner/marks";
import { readWordHistory, recordAnswer } from "@/lib/db/learner/reviews";
import { readSavedWord, readWordStates } from "@/lib/db/learner/saved-words";
import { LEARNER_MIGRATIONS } from "@/lib/db/learner/schema";
import { readPreferences } from "@/lib/db/learner/settings";
import { readNextBatch } from "@/lib/db/learner/sync-queue";
import { readMeta } from "@/lib/db/meta";
import { openTestContentDb, openTestLearnerDb, testDriver } from "../support/app-database";

const userId = "7b1c8a52-3f0e-4c1d-9a67-2d5e8f4b6c10";

/** A database as the first release stored it. These files are never rewritten. */
const stored = (name) =>
  testDriver(new Sqlite(gunzipSync(readFileSync(`${__dirname}/stored/release-1-${name}.sqlite.gz`))));

test("the first release's content cache opens whole", async () => {
  const content = await openTestContentDb(stored("content"));
  const reading = await readReading(content, "letter");
  expect(reading.item.titleTranslation).toBe("The letter");
  expect(reading.lines[0].tokens.map((token) => token.surfacePlain)).toEqual(["הילד", "כתב", "ליד", "השולחן"]);
  expect(reading.entries.get("shulkhan-table").definitions).toEqual(["table, desk"]);
  expect(await readConjugations(content, "katav-write")).toHaveLength(2);
  expect(await readMeta(content, "feedCursor")).toBe("2027-01-06T06:00:00.000Z");
});

test("the first release's learner database opens whole, with its unsent review, and goes on", async () => {
  const db = await openTestLearnerDb({ driver: stored("learner"), userId, now: () => new Date("2027-02-01") });
  expect(await readWordStates(db, ["shulkhan-table", "yeled-boy", "katav-write"])).toEqual({
    "shulkhan-table": "review",
    "yeled-boy": "new",
  });
  expect((await readSavedWord(db, "shulkhan-table")).sourceSentence.translation).toBe("Hello, table.");
  expect(await readPreferences(db)).toEqual({ nikudOn: false, audioRate: 0.75, dailyLimit: 20 });
  expect(await readMarked(db, "ReadMark", ["hello", "letter"])).toEqual(["hello"]);
  expect(await readMarked(db, "NoticeSeen", ["welcome"])).toEqual(["welcome"]);
  expect(await readNextBatch(db)).toMatchObject({
    ops: [{ table: "ReviewLog" }, { table: "Card" }],
    cursor: "13.13.1",
  });

  const { card, reviews } = await readWordHistory(db, "shulkhan-table");
  expect([reviews.length, card.dueAt]).toEqual([2, "2027-01-07T20:00:00.000Z"]);
  const answer = { id: db.newId(), savedWordId: card.savedWordId, grade: GOOD, promptType: "audio" };
  expect(await recordAnswer(db, answer)).toMatchObject({ reps: 3, intervalDays: 6.25 });
});

test("a migration that fails leaves the database as it was", async () => {
  const driver = stored("learner");
  await expect(Database.open(driver, [...LEARNER_MIGRATIONS, "DELETE FROM synced_rows; NOT SQL"])).rejects.toThrow(
    "syntax",
  );
  expect(await readSavedWord(await openTestLearnerDb({ driver, userId }), "yeled-boy")).toBeDefined();
});

test("a database from a newer version is refused", async () => {
  await expect(Database.open(stored("learner"), [])).rejects.toThrow("newer version");
});
