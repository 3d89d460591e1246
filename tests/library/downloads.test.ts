import { randomUUID } from "node:crypto";
import { ApiError } from "@/lib/api/api";
import { readEntries } from "@/lib/db/content/entries";
import { recordAnswer } from "@/lib/db/learner/reviews";
import { savedWordId, saveWord } from "@/lib/db/learner/saved-words";
import { loadReading } from "@/lib/feed/load-content";
import { FILES_AT_ONCE } from "@/lib/media/file-fetcher";
import { useContentStatus } from "@/lib/stores/content-status";
import { useWorld } from "./phone";

const world = useWorld();
const refusal = (status) => new ApiError("refused", "", { status, code: "" });
const wordFiles = ({ files }) => [files.lemma, files.picture, files.word, files.sentence, files.form];
const grade = ({ db }, { word }) =>
  recordAnswer(db, {
    id: randomUUID(),
    savedWordId: savedWordId(db.userId, word.lexemeId),
    grade: 2,
    promptType: "meaning",
  });

async function publishMany(name, count, options = {}) {
  const items = [];
  for (let index = 0; index < count; index++) items.push(await world.publish(`${name}-${index}`, options));
  return items;
}

describe("Today's items", () => {
  test("download a few files at a time, the most useful first, and older items do not", async () => {
    await world.publish("yesterday", { daysAgo: 1 });
    const [a, b] = (await publishMany("today", 2)).map(({ files }) => files);
    const phone = await world.newPhone();
    let [active, most] = [0, 0];
    phone.api.media = (url) => ((most = Math.max(most, ++active)), phone.http.media(url).finally(() => active--));

    await phone.catchUp();
    expect(phone.requested).toEqual([
      ...[a.thumbnail, b.thumbnail],
      ...[a.word, a.sentence, b.word, b.sentence],
      ...[a.lemma, a.picture, b.lemma, b.picture],
      ...[a.form, b.form],
    ]);
    expect(most).toBe(FILES_AT_ONCE);
    expect(useContentStatus.getState().downloads).toEqual({ stage: "done" });
  });

  test("include a latest song that is too old to come with the feed", async () => {
    const song = await world.publish("song", { kind: "song", daysAgo: 90 });
    const phone = await world.newPhone();
    await phone.catchUp();
    expect(await phone.hasText("song")).toBe(true);
    expect(phone.holds(song.urls)).toEqual(song.urls);
  });

  test("stop trying when the network goes, and resume after a restart without fetching a file twice", async () => {
    const urls = (await publishMany("today", 10)).flatMap((item) => item.urls);
    const phone = await world.newPhone();
    phone.api.media = (url) =>
      phone.requested.length <= 10 ? phone.http.media(url) : Promise.reject(new ApiError("unreachable", ""));
    await expect(phone.catchUp()).rejects.toThrow();
    expect(phone.holds(urls)).toHaveLength(10);
    expect(phone.requested.length).toBeLessThan(30);

    Object.assign(phone, { requested: [] }).api.media = phone.http.media;
    await phone.catchUp();
    expect(phone.holds(urls)).toEqual(urls);
    expect(phone.requested).toHaveLength(urls.length - 10);
  });

  test("are not held up by a file that the backend lacks", async () => {
    const { urls } = await world.publish("today");
    const phone = await world.newPhone();
    phone.api.media = (url) => (url === urls[0] ? Promise.reject(refusal(404)) : phone.http.media(url));
    await phone.catchUp();
    expect(phone.holds(urls)).toEqual(urls.slice(1));
  });

  test("are not held up by files in front that keep failing", async () => {
    const items = await publishMany("today", 10);
    const [bad, good] = [items.map(({ urls }) => urls[0]), items.flatMap(({ urls }) => urls.slice(1))];
    const phone = await world.newPhone();
    phone.api.media = (url) => (bad.includes(url) ? Promise.reject(refusal(500)) : phone.http.media(url));
    await expect(phone.catchUp()).rejects.toThrow();
    await expect(phone.learner.downloads.job.run()).rejects.toThrow();
    expect(phone.holds(good)).toEqual(good);
    expect(useContentStatus.getState().downloadFailure).toBeDefined();
  });

  test("get back a file that vanished between launches", async () => {
    const { urls } = await world.publish("today");
    const phone = await world.newPhone();
    await phone.catchUp();
    phone.files.stored.clear();
    await phone.catchUp();
    expect(phone.holds(urls)).toEqual(urls);
  });
});

test("an old item's media download once it is opened", async () => {
  await world.publish("today");
  const old = await world.publish("old", { daysAgo: 90 });
  const phone = await world.newPhone();
  const learner = await phone.catchUp();
  await loadReading(learner, "old");
  await learner.downloads.job.run();
  expect(phone.holds(old.urls)).toEqual(old.urls);
});

describe("saved words", () => {
  test("come to a new phone: due cards first, and conjugations last", async () => {
    const old = await publishMany("old", 45, { daysAgo: 90 });
    await world.publish("today");
    const first = await world.newPhone();
    const learner = await first.launch();
    for (const { word } of old) await saveWord(learner.db, word);
    for (const item of old.slice(0, 40)) await grade(learner, item);
    await first.sync();

    const phone = await world.newPhone();
    await phone.catchUp();
    phone.contentFile.exec(
      "DELETE FROM conjugations WHERE lexeme_id LIKE 'old%'; DELETE FROM entries WHERE id LIKE 'old%'",
    );
    phone.requested = [];
    await phone.sync();
    await phone.learner.downloads.job.run();

    const lexemeIds = old.map(({ word }) => word.lexemeId);
    expect((await readEntries(phone.content, lexemeIds)).size).toBe(45);
    expect(phone.holds(old.flatMap(wordFiles))).toHaveLength(45 * 5);
    const dueFiles = old.slice(40).flatMap((item) => wordFiles(item).slice(0, 4));
    expect(phone.requested.slice(0, 20).sort()).toEqual(dueFiles.sort());
    expect(phone.requested.slice(-45).sort()).toEqual(old.map(({ files }) => files.form).sort());
  });

  test("cost nothing more on a launch, a grade or a sync once they are downloaded", async () => {
    await world.publish("today");
    const old = await publishMany("old", 60, { daysAgo: 90 });

    async function workWith(count) {
      const phone = await world.newPhone();
      const email = `${count}@example.com`;
      const { db } = await phone.launch(email);
      for (const { word } of old.slice(0, count)) await saveWord(db, word);
      await phone.sync();
      await phone.catchUp(email);

      Object.assign(phone, { requested: [] }).files.lookups = 0;
      const reads = [phone.content, db.database].map((database) => jest.spyOn(database, "all"));
      const learner = await phone.catchUp(email);
      await grade(learner, old[0]);
      await phone.sync();
      await learner.downloads.job.run();
      const rows = await Promise.all(reads.flatMap(({ mock }) => mock.results.map(({ value }) => value)));
      return { lookups: phone.files.lookups, requests: phone.requested.length, read: JSON.stringify(rows).length };
    }

    const [few, many] = [await workWith(6), await workWith(60)];
    expect(many).toMatchObject({ lookups: few.lookups, requests: 0 });
    expect(many.read).toBeLessThan(few.read * 1.05);
  });

  test("get the new files of a corrected entry", async () => {
    await world.publish("today");
    const { word } = await world.publish("old", { daysAgo: 90 });
    const phone = await world.newPhone();
    await saveWord((await phone.launch()).db, word);
    await phone.catchUp();
    const { files } = await world.publish("old", { daysAgo: 90, edition: " again" });
    await phone.catchUp();
    expect(phone.holds([files.lemma, files.picture, files.form])).toHaveLength(3);
  });

  test("are not held up by one whose file fails, or whose entry is unknown", async () => {
    const old = await publishMany("old", 25, { daysAgo: 90 });
    await world.publish("today");
    const phone = await world.newPhone();
    const { db } = await phone.launch();
    await saveWord(db, { lexemeId: "never-published" });
    for (const { word } of old) await saveWord(db, word);
    phone.api.media = (url) => (url === old[0].files.lemma ? Promise.reject(refusal(500)) : phone.http.media(url));
    await expect(phone.catchUp()).rejects.toThrow();
    expect(phone.holds(old.slice(1).flatMap(wordFiles))).toHaveLength(24 * 5);

    phone.api.media = phone.http.media;
    await phone.learner.downloads.job.run();
    expect(phone.holds(wordFiles(old[0]))).toHaveLength(5);
  });
});
