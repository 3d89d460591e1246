import { readConjugations, readEntries } from "@/lib/db/content/entries";
import { readArchivePage } from "@/lib/db/content/items";
import { saveWord, unsaveWord } from "@/lib/db/learner/saved-words";
import { isFullDisk } from "@/lib/explain";
import { loadReading } from "@/lib/feed/load-content";
import { clearTracesOfUse, OPENED_DAYS, RESERVE_BYTES } from "@/lib/media/cache-keeper";
import { useContentStatus } from "@/lib/stores/content-status";
import { useWorld } from "./phone";

const world = useWorld();
const wordFiles = ({ urls }) => urls.slice(1);

/** After `days`, an item is published and the phone downloads it. */
async function nextIssue(phone, id, days = 1, email = undefined) {
  world.passDays(days);
  const item = await world.publish(id);
  await phone.catchUp(email);
  return item;
}

test("the cache keeps 30 days of texts and media, and every header and entry", async () => {
  const phone = await world.newPhone();
  const [first, second] = [await nextIssue(phone, "first", 0), await nextIssue(phone, "second")];
  await nextIssue(phone, "latest", 30);

  expect([await phone.hasText("first"), await phone.hasText("second")]).toEqual([false, true]);
  expect(phone.holds([...first.urls, ...second.urls])).toEqual(second.urls);
  expect(await readArchivePage(phone.content, {})).toHaveLength(3);
  expect((await readEntries(phone.content, [first.word.lexemeId])).size).toBe(1);
  expect(await readConjugations(phone.content, first.word.lexemeId)).toHaveLength(1);
  expect((await loadReading(phone.learner, "first")).lines).toHaveLength(1);
});

test("what Today shows stays, however old", async () => {
  const song = await world.publish("song", { kind: "song" });
  const phone = await world.newPhone();
  const article = await nextIssue(phone, "article", 0);
  world.passDays(100);
  phone.requested = [];
  await phone.catchUp();
  expect([await phone.hasText("song"), await phone.hasText("article")]).toEqual([true, true]);
  expect(phone.holds([...song.urls, ...article.urls])).toHaveLength(12);
  expect(phone.requested).toEqual([]);
});

test("an old item stays while it is open, and for a few days after", async () => {
  await world.publish("old", { daysAgo: 90 });
  await world.publish("older", { daysAgo: 91 });
  const phone = await world.newPhone();
  await nextIssue(phone, "today", 0);
  await loadReading(phone.learner, "older");
  world.passDays(OPENED_DAYS);
  await phone.catchUp();
  expect(await phone.hasText("older")).toBe(true);

  const { learner } = phone;
  await loadReading(learner, "old");
  world.passDays(10);
  await learner.feed.run();
  await learner.downloads.job.run();
  expect([await phone.hasText("old"), await phone.hasText("older")]).toEqual([true, false]);
});

test("a saved word's files are spared until it is unsaved", async () => {
  const phone = await world.newPhone();
  const first = await nextIssue(phone, "first", 0);
  await saveWord(phone.learner.db, first.word);
  await nextIssue(phone, "second", 60);
  await nextIssue(phone, "third", 60);
  expect(phone.holds(first.urls)).toEqual(wordFiles(first));
  expect(phone.requested.filter((url) => first.urls.includes(url))).toHaveLength(first.urls.length);

  await unsaveWord(phone.learner.db, first.word.lexemeId);
  await nextIssue(phone, "fourth", 31);
  expect(phone.holds(first.urls)).toEqual([]);
});

describe("on a full disk", () => {
  test("the oldest media go first, sparing saved words, and no more than needed", async () => {
    const phone = await world.newPhone();
    const [saved, oldest, newer] = [
      await nextIssue(phone, "saved", 0),
      await nextIssue(phone, "oldest"),
      await nextIssue(phone, "newer"),
    ];
    await saveWord(phone.learner.db, saved.word);
    phone.files.capacity = phone.files.stored.size;

    const latest = await nextIssue(phone, "latest", 3);
    const all = [saved, oldest, newer, latest].flatMap(({ urls }) => urls);
    expect(phone.holds(all)).toEqual([...wordFiles(saved), ...newer.urls, ...latest.urls]);
  });

  test("with nothing left to evict, what is cached stays and the failure is reported", async () => {
    const { urls } = await world.publish("today");
    const phone = await world.newPhone();
    phone.files.capacity = 2;
    await expect(phone.catchUp()).rejects.toThrow();
    expect(isFullDisk(useContentStatus.getState().downloadFailure)).toBe(true);
    expect(phone.holds(urls)).toHaveLength(2);
    expect(await phone.hasText("today")).toBe(true);

    phone.files.capacity = Infinity;
    await phone.learner.downloads.job.run();
    expect(phone.holds(urls)).toEqual(urls);
    expect(useContentStatus.getState().downloadFailure).toBeUndefined();
  });

  test("the last of the space is left for reviews, though a tap still gets its sound", async () => {
    const { urls, files } = await world.publish("today");
    const phone = await world.newPhone();
    phone.files.free = RESERVE_BYTES - 1;
    await expect(phone.catchUp()).rejects.toThrow("disk is full");
    await phone.learner.media.open(files.word);
    expect(phone.holds(urls)).toEqual([files.word]);
  });
});

describe("two learners on one phone", () => {
  const everythingIn = ({ contentFile }) =>
    contentFile
      .prepare("SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'meta'")
      .pluck()
      .all()
      .map((table) => contentFile.prepare(`SELECT * FROM ${table}`).all());

  test("the first one's files come back if the second one's use evicted them", async () => {
    const phone = await world.newPhone();
    const first = await nextIssue(phone, "first", 0);
    await saveWord(phone.learner.db, first.word);
    await phone.catchUp();
    await nextIssue(phone, "second", 60, "other@example.com");
    expect(phone.holds(first.urls)).toEqual([]);
    await phone.catchUp();
    expect(phone.holds(first.urls)).toEqual(wordFiles(first));
  });

  test("after a deletion the cache is as if the first had saved and opened nothing", async () => {
    const old = await world.publish("old", { daysAgo: 90 });
    await world.publish("today");
    const [used, unused] = [await world.newPhone(), await world.newPhone()];
    const learner = await used.catchUp();
    await loadReading(learner, "old");
    await saveWord(learner.db, old.word);
    await learner.downloads.job.run();
    used.stop();
    await clearTracesOfUse(learner, world.now());

    await used.catchUp("other@example.com");
    await unused.catchUp("other@example.com");
    const asSets = (phone) => everythingIn(phone).map((rows) => rows.map((row) => JSON.stringify(row)).sort());
    expect(asSets(used)).toEqual(asSets(unused));
    expect(used.files.stored).toEqual(unused.files.stored);
  });
});
