import { ApiError } from "@/lib/api/api";
import { itemsOf, readArchivePage, readIssue } from "@/lib/db/content/items";
import { readReading } from "@/lib/db/content/readings";
import { loadReading } from "@/lib/feed/load-content";
import { dismissNotice, noteRestored, readUnseenNotices } from "@/lib/feed/unseen-notices";
import { useContentStatus } from "@/lib/stores/content-status";
import { archiveOf } from "../support/made-up-items";
import { useWorld } from "./phone";

const world = useWorld();
const listed = async ({ content }) => (await readArchivePage(content, {})).map(({ id }) => id);
const itemCount = ({ contentFile }) => contentFile.prepare("SELECT count(*) FROM items").pluck().get();

test("a device an hour fast syncs, and an article published ten minutes later arrives", async () => {
  await world.publish("early");
  const phone = await world.newPhone({ now: () => new Date(world.now().getTime() + 3_600_000) });
  phone.api.feed = jest.fn(phone.http.feed);
  const learner = await phone.catchUp();
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 600_000);
  await world.publish("later");
  clock.mockRestore();

  await learner.feed.run();
  expect(await listed(phone)).toEqual(["early", "later"]);
  const { calls, results } = phone.api.feed.mock;
  expect(calls[1][1]).toBe((await results[0].value).cursor);
});

test("an item dated ahead arrives on its day", async () => {
  await world.publish("tomorrow", { daysAgo: -1 });
  await world.publish("today");
  const phone = await world.newPhone();
  await phone.catchUp();
  expect(await listed(phone)).toEqual(["today"]);
  world.passDays(1);
  await phone.catchUp();
  expect(itemsOf(await readIssue(phone.content, world.today))).toMatchObject([{ id: "tomorrow" }]);
});

test("a withdrawn item disappears, and a corrected one updates", async () => {
  await world.publish("wrong");
  await world.publish("typo");
  const phone = await world.newPhone();
  await phone.catchUp();
  await world.server.store.content.withdraw("wrong");
  const corrected = await world.publish("typo", { edition: " well", titleTranslation: "Corrected" });

  const learner = await phone.catchUp();
  expect(await listed(phone)).toEqual(["typo"]);
  expect(await loadReading(learner, "wrong")).toBeNull();
  expect(await readReading(phone.content, "typo")).toMatchObject({
    item: { titleTranslation: "Corrected" },
    lines: [{ translation: "He wrote well" }],
  });
  expect(phone.holds(corrected.urls)).toEqual(corrected.urls);
});

test("a correction to an old item replaces the text that was cached when it was opened", async () => {
  await world.publish("new");
  await world.publish("old", { daysAgo: 90 });
  const learner = await (await world.newPhone()).catchUp();
  await loadReading(learner, "old");
  await world.publish("old", { daysAgo: 90, edition: " well" });
  await learner.feed.run();
  expect((await loadReading(learner, "old")).lines[0].translation).toBe("He wrote well");
});

test("a first download that breaks off resumes where it stopped", async () => {
  const archive = archiveOf(1200, world.today);
  await world.server.store.content.publish(archive);
  const phone = await world.newPhone();
  const learner = await phone.launch();
  phone.api.feed = (token, since) => (since ? Promise.reject(new ApiError("unreachable", "")) : phone.http.feed(token));
  await expect(learner.feed.run()).rejects.toThrow();
  expect(itemCount(phone)).toBeLessThan(archive.items.length);

  phone.api.feed = jest.fn(phone.http.feed);
  await learner.feed.run();
  expect(itemCount(phone)).toBe(archive.items.length);
  expect(phone.api.feed.mock.calls[0][1]).toBeDefined();
});

test.each([
  ["repeats its cursor", (since) => since],
  [
    "goes round in a circle",
    (since) => (since === "2020-01-01T00:00:00Z" ? "2020-01-02T00:00:00Z" : "2020-01-01T00:00:00Z"),
  ],
])("a feed that %s is a bad reply, not an endless loop", async (_, nextCursor) => {
  await world.publish("cached");
  const phone = await world.newPhone();
  const learner = await phone.catchUp();
  phone.api.feed = async (token, since) => ({
    ...(await phone.http.feed(token, since)),
    cursor: nextCursor(since),
    hasMore: true,
  });
  await expect(learner.feed.run()).rejects.toMatchObject({ failure: "badReply" });
  expect(await phone.hasText("cached")).toBe(true);
});

test.each(["unreachable", "timedOut", "badReply", "refused"] as const)(
  "a feed that fails as %s is reported, and nothing is evicted, however old",
  async (failure) => {
    const old = await world.publish("old");
    const phone = await world.newPhone();
    await phone.catchUp();
    world.passDays(1);
    await world.publish("newer");
    await phone.catchUp();

    world.passDays(60);
    phone.api.feed = () => Promise.reject(new ApiError(failure, ""));
    const learner = await phone.launch();
    await expect(learner.feed.run()).rejects.toThrow();
    await learner.downloads.job.run();
    expect(useContentStatus.getState().feedFailure).toMatchObject({ failure });
    expect(await phone.hasText("old")).toBe(true);
    expect(phone.holds(old.urls)).toEqual(old.urls);
  },
);

test("a page that does not fit on the disk is not half stored, and comes once there is room", async () => {
  await world.publish("cached");
  const phone = await world.newPhone();
  const learner = await phone.catchUp();
  const archive = archiveOf(300, world.today);
  await world.server.store.content.publish(archive);

  phone.contentFile.pragma("max_page_count = 1");
  await expect(learner.feed.run()).rejects.toThrow("disk is full");
  expect(await listed(phone)).toEqual(["cached"]);
  phone.contentFile.pragma("max_page_count = 1000000");
  await learner.feed.run();
  expect(itemCount(phone)).toBe(archive.items.length + 1);
});

describe("notices", () => {
  const announce = (id, targetItemId = undefined) =>
    world.server.store.content.addNotice({
      id,
      title: id,
      body: id,
      targetItemId,
      publishedAt: world.now().toISOString(),
    });
  const unseen = async (learner, justSynced = true) =>
    (await readUnseenNotices(learner, { justSynced })).map(({ id }) => id);

  test("one dismissed offline stays dismissed, here and on a new phone, but not for another learner", async () => {
    await announce("first");
    await announce("second");
    const phone = await world.newPhone();
    const learner = await phone.catchUp();
    phone.api.markNoticeSeen = () => Promise.reject(new ApiError("unreachable", ""));
    await dismissNotice(learner, "first");
    expect(await unseen(await phone.launch())).toEqual(["second"]);
    await phone.sync();

    const newPhone = await world.newPhone();
    const restored = await newPhone.catchUp();
    expect(await unseen(restored, false)).toEqual([]);
    await newPhone.sync();
    await noteRestored(restored.db);
    expect(await unseen(restored, false)).toEqual(["second"]);
    expect(await unseen(await phone.launch("other@example.com"))).toEqual(["first", "second"]);
  });

  test("one goes when its item is withdrawn, or after 30 days", async () => {
    await world.publish("item");
    await announce("about-item", "item");
    await announce("general");
    const phone = await world.newPhone();
    expect(await unseen(await phone.catchUp())).toEqual(["about-item", "general"]);
    await world.server.store.content.withdraw("item");
    expect(await unseen(await phone.catchUp())).toEqual(["general"]);
    world.passDays(31);
    expect(await unseen(phone.learner)).toEqual([]);
  });
});
