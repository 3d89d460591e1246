import { randomUUID } from "node:crypto";
import { GOOD } from "@/domain/scheduler";
import { edit } from "@/lib/db/learner/edit";
import { recordAnswer, undoAnswer } from "@/lib/db/learner/reviews";
import { readWordStates, savedWordId, saveWord, unsaveWord } from "@/lib/db/learner/saved-words";
import { readPreferences, storePreferences } from "@/lib/db/learner/settings";
import { readQueueStatus } from "@/lib/db/learner/sync-queue";
import { exchangeChanges } from "@/lib/sync/exchange";
import { startTestServer } from "../support/test-server";
import { linkThrough, sender } from "./network";
import { logsOn, Phone, wordsOn } from "./phone";

let server, learner, time;

beforeEach(async () => {
  server = await startTestServer({ listen: false });
  learner = await server.signUp("dana@example.com");
  time = Date.UTC(2027, 0, 4);
});
afterEach(() => server.close());

async function newPhone(skewMs = 0) {
  const phone = new Phone({ userId: learner.userId, now: () => new Date(time++ + skewMs), newId: randomUUID });
  await phone.start();
  return phone;
}

async function sync(...phones) {
  for (const phone of phones) await exchangeChanges(phone.db, linkThrough(sender(server, learner.accessToken)));
}

async function gradeGood(phone) {
  const answer = {
    id: randomUUID(),
    savedWordId: savedWordId(learner.userId, "bayit"),
    grade: GOOD,
    promptType: "meaning",
  };
  await recordAnswer(phone.db, answer);
  return answer;
}

async function twoPhonesWithAWord() {
  const phones = [await newPhone(), await newPhone()];
  await saveWord(phones[0].db, { lexemeId: "bayit" });
  await sync(...phones);
  return phones;
}

const cardOn = (phone) => JSON.parse(phone.disk.prepare("SELECT json FROM cards").pluck().get());

test("saving a word that is already saved changes nothing", async () => {
  const [phone] = await twoPhonesWithAWord();
  await saveWord(phone.db, { lexemeId: "bayit", sourceItemId: "another" });
  expect(wordsOn(phone)).toEqual([expect.not.objectContaining({ sourceItemId: "another" })]);
  expect((await readQueueStatus(phone.db)).waiting).toBe(0);
});

test("unsaving deletes the card and the logs, so that saving again starts afresh", async () => {
  const [a, b] = await twoPhonesWithAWord();
  await gradeGood(a);
  await sync(a, b);
  await unsaveWord(a.db, "bayit");
  await sync(a, b);
  expect(logsOn(b)).toEqual([]);
  await saveWord(b.db, { lexemeId: "bayit" });
  expect(cardOn(b)).toMatchObject({ state: "new", reps: 0 });
});

test("a device 5 minutes slow downloads a change, then edits the same row: its edit wins", async () => {
  const [right, slow] = [await newPhone(), await newPhone(-300_000)];
  await storePreferences(right.db, { dailyLimit: 20 });
  await sync(right, slow);
  await storePreferences(slow.db, { dailyLimit: 30 });
  await sync(slow, right);
  expect((await readPreferences(right.db)).dailyLimit).toBe(30);
});

test("one device unsaves a word and a stale one pushes its card: the word stays gone, and the queue drains", async () => {
  const [a, stale] = await twoPhonesWithAWord();
  await unsaveWord(a.db, "bayit");
  await sync(a);
  await gradeGood(stale);
  await sync(stale, a);
  for (const phone of [a, stale]) {
    expect(await readWordStates(phone.db, ["bayit"])).toEqual({});
    expect(await readQueueStatus(phone.db)).toMatchObject({ waiting: 0, setAside: 0 });
    expect(logsOn(phone)).toHaveLength(1);
  }
});

test("two devices that review the same card keep both logs and stretch it once", async () => {
  const [a, b] = await twoPhonesWithAWord();
  await gradeGood(a);
  await gradeGood(b);
  await sync(a, b, a);
  expect(cardOn(a)).toMatchObject({ reps: 2, intervalDays: 1 });
  expect(cardOn(b)).toEqual(cardOn(a));
});

test("an undo reaches a device that already had the grade", async () => {
  const [a, b] = await twoPhonesWithAWord();
  const answer = await gradeGood(a);
  await sync(a, b);
  expect(cardOn(b).state).toBe("review");
  await undoAnswer(a.db, answer);
  await sync(a, b);
  expect(cardOn(b)).toMatchObject({ state: "new", reps: 0 });
});

test("a rejected op is kept aside, and the ops behind it go through", async () => {
  const [a, b] = await twoPhonesWithAWord();
  await edit(a.db, () => [{ table: "NoticeSeen", rowId: "n", op: "upsert", row: { noticeId: "n", seenAt: "never" } }]);
  await gradeGood(a);
  await sync(a, b);
  expect(await readQueueStatus(a.db)).toMatchObject({ waiting: 0, setAside: 1 });
  expect(logsOn(b)).toHaveLength(1);
});

test("a queue longer than one call goes in batches, and a new phone gets all of it", async () => {
  const [a, b] = await twoPhonesWithAWord();
  for (let word = 0; word < 700; word++) await saveWord(a.db, { lexemeId: `word-${word}` });
  await sync(a, b);
  expect(wordsOn(b)).toHaveLength(701);
});

test("reviews that a restored server has lost come back from the phone", async () => {
  const [a] = await twoPhonesWithAWord();
  await gradeGood(a);
  await undoAnswer(a.db, await gradeGood(a));
  await sync(a);

  await server.close();
  server = await startTestServer({ listen: false });
  await server.store.accounts.create(learner.userId, "dana@example.com", "");
  learner = await server.signUp("dana@example.com");

  const fresh = await newPhone();
  await sync(a, fresh);
  expect(logsOn(fresh)).toEqual(logsOn(a));
  expect(cardOn(fresh)).toMatchObject({ state: "review", reps: 1 });
  expect(await readQueueStatus(a.db)).toMatchObject({ waiting: 0, setAside: 0 });
});
