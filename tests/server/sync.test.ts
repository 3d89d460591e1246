import fc from "fast-check";
import { MAX_SENTENCE_LENGTH } from "@/domain/wire/learner";
import { MAX_OPS_PER_CALL } from "@/domain/wire/sync";
import { nameHashOf } from "@/server/store/sqlite-history";
import { learnerOn, serve } from "./support/fixture";
import { card, deletion, everyKindOfRow, NOON, review, reviews, savedWord, settings } from "./support/ops";

const EARLIER = "2027-02-01T00:00:00.000Z";
const LATER = "2027-04-01T00:00:00.000Z";
const ids = (ops) => ops.map(({ id }) => id);

test("a new phone gets back every kind of row, then only what is new", async () => {
  const { learner } = await serve();
  const ops = everyKindOfRow(learner.userId);
  expect(await learner.sync(ops)).toMatchObject({ accepted: ids(ops), rejected: [] });
  const first = await learner.sync();
  expect(first).toMatchObject({ changes: ops, hasMore: false, progress: 1 });
  expect(await learner.sync([], first.cursor)).toMatchObject({ changes: [], cursor: first.cursor });

  const next = review();
  await learner.sync([next]);
  const own = review();
  expect((await learner.sync([own], first.cursor)).changes).toEqual([next, own]);
});

test("a repeated op is accepted, stored once, and not sent to other devices again", async () => {
  const { learner } = await serve();
  const op = review();
  const { cursor } = await learner.sync([op, op]);
  expect((await learner.sync([op])).accepted).toEqual([op.id]);
  expect(await learner.history()).toEqual([op]);
  expect((await learner.sync([], cursor)).changes).toEqual([]);
});

test("two rows whose names share a hash stay two rows", async () => {
  const { learner } = await serve();
  const [one, other] = ["notice-2759", "notice-149020"].map((rowId) => deletion({ table: "NoticeSeen", rowId }));
  expect(nameHashOf(one)).toBe(nameHashOf(other));
  const newer = deletion(one, LATER);
  for (const op of [one, other, newer]) await learner.sync([op]);
  expect(await learner.history()).toEqual([other, newer]);
});

test("a losing op is accepted, and answered with the winner even from behind the cursor", async () => {
  const { learner } = await serve();
  const [winner, loser] = [settings(learner.userId, 30, LATER), settings(learner.userId, 10, EARLIER)];
  const { cursor } = await learner.sync([winner]);
  expect(await learner.sync([loser], cursor)).toMatchObject({ accepted: [loser.id], changes: [winner] });
});

test("times are compared as instants, and a tie goes to the greater op id", async () => {
  const { learner } = await serve();
  const winner = { ...settings(learner.userId, 30), id: "b" };
  await learner.sync([winner]);
  await learner.sync([{ ...settings(learner.userId, 10, "2027-03-01T14:00:00+02:00"), id: "a" }]);
  expect(await learner.history()).toEqual([winner]);
});

test("a deleted log stays deleted, whatever the clocks say", async () => {
  const { learner } = await serve();
  const log = review(undefined, LATER);
  const undo = deletion(log, EARLIER);
  for (const op of [log, undo, log]) await learner.sync([op]);
  expect(await learner.history()).toEqual([undo]);
});

test("unsaving a word takes no log with it, and a stale card does not bring it back", async () => {
  const { learner } = await serve();
  const word = savedWord(learner.userId);
  const [log, unsave, staleCard] = [review(word.rowId), deletion(word, LATER), card(word.rowId)];
  for (const op of [word, log, unsave, staleCard, word]) expect((await learner.sync([op])).accepted).toEqual([op.id]);
  expect(await learner.history()).toEqual([log, unsave, staleCard]);
});

test("the stored rows do not depend on the order or batching of the ops", async () => {
  const { server } = await serve();
  const [log, edited] = [review(), card(review().rowId)];
  const newest = card(edited.rowId, LATER);
  const undo = deletion(log, EARLIER);
  const ops = [log, log, undo, edited, deletion(edited), card(edited.rowId, EARLIER), newest];
  const deliveries = fc.tuple(fc.shuffledSubarray(ops, { minLength: ops.length }), fc.nat(ops.length));
  await fc.assert(
    fc.asyncProperty(deliveries, async ([shuffled, cut]) => {
      const learner = await learnerOn(server);
      await learner.sync(shuffled.slice(0, cut));
      await learner.sync(shuffled.slice(cut));
      expect(ids(await learner.history()).sort()).toEqual(ids([undo, newest]).sort());
    }),
    { seed: 1, numRuns: 30 },
  );
});

test("a malformed op is rejected by itself, with the reason", async () => {
  const { learner } = await serve();
  const [good, log] = [review(), review()];
  const reply = await learner.sync([
    null,
    { ...log, id: "grade", row: { ...log.row, grade: 4 } },
    good,
    { ...log, id: "table", table: "learners" },
    { ...log, id: "key", rowId: good.rowId },
    { ...log, id: "no row", row: undefined },
    { ...log, id: "time", createdAt: "yesterday" },
    { ...log, id: "x".repeat(201) },
  ]);
  expect(reply).toMatchObject({ accepted: [good.id], changes: [good] });
  expect(ids(reply.rejected)).toEqual([null, "grade", "table", "key", "no row", "time", null]);
  expect(reply.rejected[1]).toMatchObject({ code: "malformed_op", message: expect.stringContaining("row.grade") });
  expect(reply.rejected[3].code).toBe("wrong_row_id");
});

test("a long history comes in pages, in order, with rising progress", async () => {
  const { learner } = await serve();
  const ops = reviews(5 * MAX_OPS_PER_CALL);
  for (let sent = 0, cursor; sent < ops.length; sent += MAX_OPS_PER_CALL) {
    ({ cursor } = await learner.sync(ops.slice(sent, sent + MAX_OPS_PER_CALL), cursor));
  }
  const pages = await learner.syncPages();
  expect(pages.map(({ progress }) => progress)).toEqual([0.4, 0.8, 1]);
  expect(ids(pages.flatMap(({ changes }) => changes))).toEqual(ids(ops));
});

test("a full batch of words with the longest sentences fits, and comes back in bounded pages", async () => {
  const { learner } = await serve();
  const text = { before: "א".repeat(MAX_SENTENCE_LENGTH - 1), word: "ב", after: "" };
  const sourceSentence = { id: "s", nikud: text, plain: text, translation: "’".repeat(MAX_SENTENCE_LENGTH) };
  const ops = Array.from({ length: MAX_OPS_PER_CALL }, () => savedWord(learner.userId)).map((op) => ({
    ...op,
    row: { ...op.row, sourceSentence },
  }));
  expect((await learner.sync(ops)).accepted).toHaveLength(MAX_OPS_PER_CALL);
  const pages = await learner.syncPages();
  for (const page of pages) expect(JSON.stringify(page).length).toBeLessThan(1.2e6);
  expect(ids(pages.flatMap(({ changes }) => changes))).toEqual(ids(ops));
});

test("text that a database dislikes comes back unchanged", async () => {
  const { learner } = await serve();
  const text = { before: "\u0000", word: "'); drop table learners; --", after: "\ud800" };
  const word = savedWord(learner.userId);
  word.row.sourceSentence = { id: "s", nikud: text, plain: text, translation: "😀" };
  await learner.sync([word]);
  expect(await learner.history()).toEqual([word]);
});

test("marking a notice seen writes the row that sync downloads", async () => {
  const { learner } = await serve();
  const see = () => learner.call("POST", `/notices/${encodeURIComponent("חג/1")}/seen`);
  expect([(await see()).status, (await see()).status]).toEqual([204, 204]);
  expect(await learner.history()).toMatchObject([
    { table: "NoticeSeen", rowId: "חג/1", row: { noticeId: "חג/1", seenAt: NOON } },
  ]);
});
