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

test.each(readdirSync(join(contentDir, "samples")))("%s is settled, and has its pictures", (file) => {
  const manuscript = readManuscript(join(contentDir, "samples", file), library);
  expect(describeFindings(manuscript)).toEqual([]);
  expect(manuscript.thumbnail).toBeDefined();
  expect(manuscript.pictures.length).toBeGreaterThan(0);
});

test("every word picture has its entry and its icon", () => {
  expect([...library.wordPictures.keys()].filter((id) => !library.entries.has(id))).toEqual([]);
  for (const { picture, folder } of library.wordPictures.values()) {
    expect(() => pictureRequest(picture, folder, PICTURE_PIXELS.word)).not.toThrow();
  }
});

test("samples are dated the latest weekday in Israel, once, and a withdrawn one stays away", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(process.stderr, "write").mockImplementation(() => true);
  cpSync(SMALL_CONTENT, desk.path("content"), { recursive: true });
  desk.write("content/samples/book.txt", `${header("2020-01-01")}סֵפֶר\nA book\n`);
  desk.write("content/samples/child.txt", `${header("2020-01-01")}יֶלֶד\nA child\n`);
  const store = await openStore({ dataDir: desk.path("data"), durable: false });

  // Thursday evening in London is already Friday in Jerusalem.
  await loadSamples(store, desk.path("content"), new Date("2027-01-07T22:30Z"));
  await store.content.withdraw("sample-child");
  const first = await store.feed.page(0, "2027-01-20");
  expect(first.items).toMatchObject([{ id: "sample-book", publishDate: "2027-01-08" }]);

  await loadSamples(store, desk.path("content"), new Date("2027-01-20T10:00Z"));
  expect(await store.feed.page(0, "2027-01-20")).toEqual(first);
  await store.close();
  jest.restoreAllMocks();
});
