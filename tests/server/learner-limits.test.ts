import { randomUUID } from "node:crypto";
import { MAX_OPS_PER_CALL } from "@/domain/wire/sync";
import { createHttpApi } from "@/lib/api/http-api";
import { Session } from "@/lib/api/session";
import { saveWord } from "@/lib/db/learner/saved-words";
import { readQueueStatus } from "@/lib/db/learner/sync-queue";
import { createSyncJob } from "@/lib/sync/sync-job";
import { LEARNER_BYTES, RATE_LIMITS } from "@/server/limits";
import { openTestLearnerDb } from "../support/app-database";
import { createTestDatabase } from "../support/test-server";
import { withTables } from "./support/database";
import { afterTest, learnerOn, serve } from "./support/fixture";
import { card, deletion, NOON, reviews } from "./support/ops";

const LATER = "2027-04-01T00:00:00.000Z";
const FULL = { status: 413, code: "storage_full" };

async function serveWithRoomFor(learnerBytes) {
  const database = await createTestDatabase();
  afterTest(database.remove);
  return serve({ database: { ...database, learnerBytes } });
}

async function storedBytes({ database }) {
  const row = await withTables(database, (db) => db.selectFrom("learners").select("stored_bytes").executeTakeFirst());
  return row.stored_bytes;
}

/** The app's own queue, session and sync job, with the waits that the job plans kept for the test to end. */
async function phoneWithQueue({ url }, learner, words) {
  const db = await openTestLearnerDb({ userId: learner.userId });
  for (let word = 0; word < words; word++) await saveWord(db, { lexemeId: `word ${word}` });
  const onEnd = jest.fn();
  const session = new Session(createHttpApi(url), learner, { storeTokens: async () => undefined, onEnd });
  const job = createSyncJob(db, session, () => undefined);
  const waits = [];
  job.startIn = (milliseconds) => waits.push(milliseconds);
  return { job, waits, onEnd, queue: () => readQueueStatus(db) };
}

test("a learner past the call rate waits out the minute, on every device, and a neighbour does not", async () => {
  const { server, clock } = await serve({ rateLimits: { learnerPerMinute: 2 } });
  const [phone, tablet] = [await learnerOn(server, "dana@example.com"), await learnerOn(server, "dana@example.com")];
  clock.advance(20);
  await phone.feed();
  await tablet.sync();

  const refused = await phone.call("POST", "/sync", reviews(1));
  expect(refused.body).toEqual({ code: "rate_limited", message: "Too many requests. Try again in a minute." });
  expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, "40"]);
  expect((await (await learnerOn(server)).call("GET", "/feed")).status).toBe(200);
  clock.advance(40);
  expect(await tablet.history()).toEqual([]);
});

test("a phone that is told to slow down keeps its queue, backs off, and finishes later", async () => {
  const { server, clock, learner } = await serve({ rateLimits: { learnerPerMinute: 1 } });
  const { job, waits, onEnd, queue } = await phoneWithQueue(server, learner, MAX_OPS_PER_CALL * 0.75);
  const { waiting } = await queue();

  for (let attempt = 0; attempt < 3; attempt++) await expect(job.run()).rejects.toThrow("Too many requests");
  expect(await queue()).toMatchObject({ waiting: waiting - MAX_OPS_PER_CALL, setAside: 0 });
  expect(waits[2]).toBeGreaterThan(2 * waits[0]);
  clock.advance(60);
  await job.run();
  expect(await queue()).toMatchObject({ waiting: 0, setAside: 0 });
  expect(onEnd).not.toHaveBeenCalled();
  clock.advance(60);
  expect(await learner.history()).toHaveLength(waiting);
});

test("a full account refuses a sync whole, still downloads, and takes deletes, which make room", async () => {
  const { server, learner } = await serveWithRoomFor(4000);
  const stored = reviews(10);
  await learner.sync(stored);
  const more = reviews(3);
  expect(await learner.call("POST", "/sync", more)).toMatchObject(FULL);
  expect(await learner.history()).toEqual(stored);
  expect((await (await learnerOn(server)).sync(more)).accepted).toHaveLength(3);

  await learner.sync(stored.map((op) => deletion(op)));
  expect((await learner.sync(more)).accepted).toHaveLength(3);
});

test("a phone whose account is full keeps its queue and its session, and backs off", async () => {
  const { server, learner } = await serveWithRoomFor(1000);
  const { job, waits, onEnd, queue } = await phoneWithQueue(server, learner, 5);
  const before = await queue();
  for (let attempt = 0; attempt < 3; attempt++) await expect(job.run()).rejects.toThrow("This account is full");
  expect(await queue()).toEqual(before);
  expect(waits[2]).toBeGreaterThan(2 * waits[0]);
  expect(onEnd).not.toHaveBeenCalled();
});

test("a row that is rewritten counts once", async () => {
  const { server, learner } = await serve();
  const words = Array.from({ length: 100 }, () => randomUUID());
  await learner.sync(words.map((id) => card(id, NOON)));
  const before = await storedBytes(server);
  await learner.sync(words.map((id) => card(id, LATER)));
  expect((await storedBytes(server)) / before).toBeCloseTo(1, 2);
});

test("the defaults take a million reviews, and 100,000 of them within a minute", async () => {
  const { server, learner } = await serve();
  await learner.sync(reviews(100));
  expect((await storedBytes(server)) * 10_000).toBeLessThan(LEARNER_BYTES);
  const opsWithCards = 2 * 100_000;
  expect(opsWithCards / MAX_OPS_PER_CALL).toBeLessThan(RATE_LIMITS.learnerPerMinute);
});
