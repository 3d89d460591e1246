import { contentBundleSchema } from "@/domain/wire/content";
import { FEED_PAGE_BYTES } from "@/server/store/feed";
import { article, nothing, verbs } from "./support/content";
import { serve } from "./support/fixture";
import { NOON } from "./support/ops";

const TODAY = "2027-03-01";
const TOMORROW = "2027-03-02";
const lifetimes = { accessSeconds: 1e8 };
const ids = (records) => records.map(({ id }) => id);
const notice = (id, targetItemId?, publishedAt = NOON) => ({
  id,
  title: "News",
  body: "Read it",
  targetItemId,
  publishedAt,
});
const NO_NEWS = { ...nothing, notices: [], withdrawn: [], hasMore: false };

test("carries what was published, once, and afterwards only what changed", async () => {
  const { store, learner } = await serve();
  await store.content.publish(article("a", TODAY));
  const first = await learner.feed();
  expect(first).toMatchObject(article("a", TODAY));

  expect(await store.content.publish(article("a", TODAY))).toEqual({ items: [], lexemes: [] });
  expect(await learner.feed(first.cursor)).toEqual({ ...NO_NEWS, cursor: first.cursor });

  await store.content.publish(article("a", TODAY, "He has written."));
  const second = await learner.feed(first.cursor);
  expect(second).toMatchObject({ sentences: [{ translation: "He has written." }], lexemes: [], conjugations: [] });
  expect(second.items[0].updatedAt > first.items[0].updatedAt).toBe(true);

  await store.content.publish(verbs(["katav"], "to compose"));
  expect(await learner.feed(second.cursor)).toMatchObject(verbs(["katav"], "to compose"));
});

test("sends items older than 30 days as headers, which load when asked for", async () => {
  const { store, learner } = await serve();
  await store.content.publish(verbs(["unused"]));
  await store.content.publish(article("recent", "2027-01-30"));
  await store.content.publish(article("old", "2027-01-29"));
  const page = await learner.feed();
  expect(ids(page.items)).toEqual(["recent", "old"]);
  expect([ids(page.sentences), ids(page.tokens)]).toEqual([["recent-1"], ["recent-1-1"]]);
  expect(ids(page.images)).not.toContain("old-picture");

  const old = contentBundleSchema.parse((await learner.call("GET", "/items/old")).body);
  expect(old).toMatchObject({ ...article("old", "2027-01-29"), images: expect.any(Array) });
  expect(ids(old.images).sort()).toEqual(["katav-picture", "old-picture"]);
});

test("gives lexemes by id, with their forms and pictures", async () => {
  const { store, learner } = await serve();
  await store.content.publish(verbs(["a", "b", "כָּתַב"]));
  const reply = await learner.call("GET", `/lexemes?ids=${encodeURIComponent("a,כָּתַב,a,unknown")}`);
  expect(reply.body).toEqual(verbs(["a", "כָּתַב"]));
});

test("withholds an item and its notice until midnight in Jerusalem, then reaches a device that synced meanwhile", async () => {
  const { store, clock, learner } = await serve({ lifetimes });
  await store.content.publish(article("ahead", TOMORROW));
  await store.content.addNotice(notice("about it", "ahead"));
  await store.content.publish(article("now", TODAY));

  clock.time = new Date("2027-03-01T21:59:59Z");
  const before = await learner.feed();
  expect(ids(before.items)).toEqual(["now"]);
  expect(JSON.stringify(before)).not.toContain("ahead");
  expect(await learner.call("GET", "/items/ahead")).toMatchObject({ status: 404, code: "not_found" });

  clock.advance(1);
  const after = await learner.feed(before.cursor);
  expect([ids(after.items), ids(after.sentences), ids(after.notices)]).toEqual([["ahead"], ["ahead-1"], ["about it"]]);
  expect(await learner.feed(after.cursor)).toMatchObject(NO_NEWS);
});

test("tells of a withdrawal, and republishing brings the item and its notice back", async () => {
  const { store, learner } = await serve();
  await store.content.publish(article("a", TODAY));
  await store.content.addNotice(notice("about it", "a"));
  const { cursor } = await learner.feed();

  expect([await store.content.withdraw("a"), await store.content.withdraw("never")]).toEqual([true, false]);
  expect([await store.content.hasItem("a"), await store.content.hasItem("katav")]).toEqual([true, false]);
  expect(await learner.feed(cursor)).toMatchObject({ ...NO_NEWS, withdrawn: ["a"] });
  expect((await learner.call("GET", "/items/a")).status).toBe(404);
  const newPhone = await learner.feed();
  expect(newPhone).toMatchObject({ items: [], notices: [], lexemes: [{ id: "katav" }] });

  await store.content.publish(article("a", TODAY));
  expect(await learner.feed(newPhone.cursor)).toMatchObject({
    items: [{ id: "a" }],
    notices: [{ id: "about it" }],
    withdrawn: [],
  });
});

test("an item moved to a later day is taken back until then", async () => {
  const { store, clock, learner } = await serve({ lifetimes });
  await store.content.publish(article("a", TODAY));
  const first = await learner.feed();
  await store.content.publish(article("a", TOMORROW));
  const second = await learner.feed(first.cursor);
  expect(second).toMatchObject({ items: [], withdrawn: ["a"] });
  clock.advance(86_400);
  expect(await learner.feed(second.cursor)).toMatchObject({ items: [{ publishDate: TOMORROW }], withdrawn: [] });
});

test("an item withdrawn before its day is never heard of", async () => {
  const { store, clock, learner } = await serve({ lifetimes });
  await store.content.publish(article("a", TOMORROW));
  await store.content.addNotice(notice("about it", "a"));
  await store.content.withdraw("a");
  clock.advance(86_400);
  expect(await learner.feed()).toMatchObject({ items: [], notices: [], withdrawn: [] });
});

test("a new phone is spared notices older than 30 days", async () => {
  const { store, learner } = await serve();
  await store.content.addNotice(notice("stale", undefined, "2027-01-29T12:00:00.000Z"));
  await store.content.addNotice(notice("fresh", undefined, "2027-01-30T12:00:00.000Z"));
  expect(ids((await learner.feed()).notices)).toEqual(["fresh"]);
});

test("a device whose since is in the future still gets what is published", async () => {
  const { store, learner } = await serve();
  await store.content.publish(article("a", TODAY));
  const anHourAhead = new Date(Date.now() + 3_600_000).toISOString();
  const { cursor, items } = await learner.feed(anHourAhead);
  await store.content.publish(article("b", TODAY));
  expect([ids(items), ids((await learner.feed(cursor)).items)]).toEqual([["a"], ["b"]]);
});

test("pages are bounded in bytes and compressed, and a record larger than a page still passes", async () => {
  const { store, learner } = await serve();
  const words = Array.from({ length: 1500 }, (_, n) => `word${n}`);
  await store.content.publish(verbs(words, "x".repeat(500)));
  await store.content.publish(article("huge", TODAY, "x".repeat(2 * FEED_PAGE_BYTES)));
  const pages = await learner.feedPages();
  expect(ids(pages.flatMap(({ lexemes }) => lexemes))).toEqual([...words, "katav"]);
  expect(pages.at(-1)).toMatchObject({ items: [{ id: "huge" }], lexemes: [] });
  for (const page of pages.slice(0, -1)) expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(FEED_PAGE_BYTES);
  expect((await learner.call("GET", "/feed")).headers.get("content-encoding")).toMatch(/^(br|gzip)$/);
});

test("a publish that fails stores nothing", async () => {
  const { store, learner } = await serve();
  const bundle = verbs([...Array.from({ length: 600 }, (_, n) => `word${n}`), null]);
  await expect(store.content.publish(bundle)).rejects.toMatchObject({ message: expect.stringMatching(/not.null/i) });
  expect(await learner.feed()).toMatchObject(NO_NEWS);
});
