import { cpSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { openLibrary } from "@/publisher/library";
import { readManuscript } from "@/publisher/manuscript";
import { PICTURE_PIXELS, pictureRequest } from "@/publisher/media/pictures";
import { describeFindings } from "@/publisher/report";
import { loadSamples } from "@/publisher/samples";
import { openStore } from "@/server/store";
import { header, setUpDesk, SMALL_CONTENT } from "./support/desk";

const contentDir = join(__dirname, "..", "..", "content");
const library = openLibrary({ contentDir });
const desk = setUpDesk();

// The shipped samples are only read here. Speaking them takes long, and is left to the browser tests.
const samples = readdirSync(join(contentDir, "samples")).map((file) => {
  const manuscript = readManuscript(join(contentDir, "samples", file), library);
  return { file, manuscript, ...manuscript.source.header };
});
const articles = samples.filter(({ kind }) => kind === "article");
const wordsOf = (sentences) => sentences.flatMap(({ words }) => words);

test.each(samples)("$file is settled, has its pictures and links every Hebrew word", ({ manuscript }) => {
  expect(describeFindings(manuscript)).toEqual([]);
  expect(manuscript.source.header.thumbnail).toBeDefined();
  expect(manuscript.pictures.filter(({ caption }) => caption).length).toBeGreaterThan(0);
  const unlinked = wordsOf(manuscript.sentences).filter(({ analysis, link }) => {
    return analysis.script === "hebrew" && link?.entry === undefined;
  });
  expect(unlinked.map(({ analysis }) => analysis.surface)).toEqual([]);
});

test.each(articles)("$file has 80 to 200 words below its title", ({ manuscript }) => {
  const { length } = wordsOf(manuscript.sentences.slice(1));
  expect(length).toBeGreaterThanOrEqual(80);
  expect(length).toBeLessThanOrEqual(200);
});

test("there are four songs, and an article of each level on each of five weekdays in a row", () => {
  const week = ["2026-12-29", "2026-12-30", "2026-12-31", "2027-01-01", "2027-01-04"];
  expect(articles.map(({ publishDate, level }) => `${publishDate} ${level}`).sort()).toEqual(
    week.flatMap((day) => [`${day} 1`, `${day} 2`, `${day} 3`]),
  );
  const songs = samples.filter(({ kind }) => kind === "song");
  expect(songs.map(({ publishDate }) => publishDate).sort()).toEqual(week.slice(1));
});

test("every word picture has its entry and its icon", () => {
  expect([...library.wordPictures.keys()].filter((id) => !library.entries.has(id))).toEqual([]);
  for (const { picture, folder } of library.wordPictures.values()) {
    expect(() => pictureRequest(picture, folder, PICTURE_PIXELS.word)).not.toThrow();
  }
});

describe("loading", () => {
  let store;
  const load = (now) => loadSamples(store, desk.path("content"), new Date(now));
  const feed = () => store.feed.page(0, "2027-02-01");
  const dates = async () => Object.fromEntries((await feed()).items.map(({ id, publishDate }) => [id, publishDate]));

  beforeEach(async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    jest.spyOn(process.stderr, "write").mockImplementation(() => true);
    cpSync(SMALL_CONTENT, desk.path("content"), { recursive: true });
    // A Monday, the Friday before, and the Tuesday before that.
    desk.write("content/samples/new.txt", `${header("2020-01-06")}סֵפֶר\nA book\n`);
    desk.write("content/samples/mid.txt", `${header("2020-01-03")}סֵפֶר\nA book\n`);
    desk.write("content/samples/old.txt", `${header("2019-12-31")}סֵפֶר\nA book\n`);
    store = await openStore({ dataDir: desk.path("data"), durable: false });
  });
  afterEach(async () => {
    await store.close();
    jest.restoreAllMocks();
  });

  test.each([
    ["on a Wednesday", "2027-01-13T10:00Z", "2027-01-13", "2027-01-12", "2027-01-07"],
    ["at the weekend", "2027-01-10T10:00Z", "2027-01-08", "2027-01-07", "2027-01-04"],
    ["when Monday has begun only in Israel", "2027-01-10T22:30Z", "2027-01-11", "2027-01-08", "2027-01-05"],
  ])("%s, samples keep their distance from the latest weekday", async (_, now, newest, middle, oldest) => {
    await load(now);
    expect(await dates()).toEqual({ "sample-new": newest, "sample-mid": middle, "sample-old": oldest });
  });

  test("a later start changes nothing, and a withdrawn sample stays away", async () => {
    await load("2027-01-08T10:00Z");
    await store.content.withdraw("sample-mid");
    const first = await feed();
    expect(first.items.map(({ id }) => id).sort()).toEqual(["sample-new", "sample-old"]);

    await load("2027-01-20T10:00Z");
    expect(await feed()).toEqual(first);
    expect(console.error).toHaveBeenCalledTimes(1);
  });
});
