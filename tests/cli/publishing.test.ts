import { readFileSync } from "node:fs";
import sharp from "sharp";
import { contentBundleSchema } from "@/domain/wire/content";
import { publish } from "@/publisher/publish";
import { encodeMp3 } from "@/publisher/speech/mp3";
import { openStore } from "@/server/store";
import { header, setUpDesk, SMALL_CONTENT } from "./support/desk";
import { decodeMp3, pitchAt, secondsOf, tones, wavOf } from "./support/sounds";

const TODAY = "2027-01-06";
const BODY = "הַיֶּלֶד כָּתַב שִׁיר.\nThe child wrote a verse.\n\n״וְהַסְּפָרִים עַל הַשֻּׁלְחָן?״\nAnd the books are on the table?\n";

const desk = setUpDesk();
let store;
beforeEach(async () => {
  store = await openStore({ dataDir: desk.path("data"), durable: false });
});
afterEach(() => store.close());

const send = (text, { name = "text.txt", ...options } = {}) =>
  publish(store, [desk.read(text, name)], desk.library(), { threads: 1, ...options });
const stored = (id = "text") => store.feed.item(id, TODAY);
const fileAt = (url) => store.media.read(url.split("/").at(-1), 0, 1e7);
const toneAt = async (url) => pitchAt(decodeMp3(await fileAt(url)), 0.3, 250, 490);

test("a text becomes its records, each with its sound", async () => {
  await send(`${header()}${BODY}Picture: red-apple\nCaption: An apple\n`);
  const bundle = contentBundleSchema.parse(await stored());

  expect(bundle.items).toMatchObject([{ titlePlain: "הספר", publishDate: TODAY, thumbnailUrl: expect.any(String) }]);
  expect(bundle.sentences).toMatchObject([
    { order: 0, isTitle: true, translation: "The Book" },
    { order: 1, startsParagraph: true },
    { order: 2, startsParagraph: true, textPlain: "״והספרים על השולחן?״" },
  ]);
  for (const { id, textNikud } of bundle.sentences) {
    const tokens = bundle.tokens.filter(({ sentenceId }) => sentenceId === id);
    expect(tokens.map(({ before = "", surfaceNikud, after = "" }) => before + surfaceNikud + after).join("")).toBe(
      textNikud,
    );
  }
  const [, , , song, books] = bundle.tokens;
  expect(song.meaning).toBeUndefined();
  expect(song.parts).toEqual([{ text: "שִׁיר".normalize(), gloss: "song / poem" }]);
  expect(books).toMatchObject({ lexemeId: "sefer-book", meaning: "book", grammar: { number: "pl" } });
  expect(books.parts.map(({ gloss }) => gloss)).toEqual(["and", "the", "books"]);

  expect(bundle.lexemes.map(({ id }) => id).sort()).toEqual([
    "al-on",
    "katav-write",
    "sefer-book",
    "shir-song",
    "shulkhan-table",
    "yeled-child",
  ]);
  expect(new Set(bundle.conjugations.map(({ tense }) => tense)).size).toBe(4);
  expect(bundle.images).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ itemId: "text", caption: "An apple", afterSentenceOrder: 2 }),
      expect.objectContaining({ lexemeId: "sefer-book", caption: "A book" }),
    ]),
  );
  for (const { audioUrl } of [...bundle.sentences, ...bundle.tokens, ...bundle.lexemes, ...bundle.conjugations]) {
    expect((await fileAt(audioUrl)).length).toBeGreaterThan(1000);
  }
});

test("an unsettled word stores nothing", async () => {
  await expect(send(`${header()}${BODY}אוֹת\nA sign\n`)).rejects.toThrow("1 word to settle");
  expect(await store.feed.page(0, TODAY)).toMatchObject({ items: [], lexemes: [] });
});

test("a correction redoes only what changed, and the other sentences keep their ids", async () => {
  await send(header() + BODY);
  const before = await stored();
  expect(await send(header() + BODY)).toMatchObject({ items: [{ change: "unchanged" }], changedWords: 0, newFiles: 0 });

  const outcome = await send(`${header()}הַיֶּלֶד כָּתַב.\nThe child wrote.\n\n${BODY}`);
  expect(outcome).toMatchObject({ items: [{ id: "text", change: "corrected" }], changedWords: 0, newFiles: 1 });
  expect((await stored()).sentences.map(({ id }) => id)).toEqual(
    expect.arrayContaining(before.sentences.map(({ id }) => id)),
  );
});

describe.each([
  ["that is out", TODAY, "2027-01-07"],
  ["dated ahead", "2027-01-11", "2027-01-12"],
])("an item %s", (_, date, nextDate) => {
  const body = "סֵפֶר עַל הַשֻּׁלְחָן.\nA book is on the table.\n";

  test("is corrected, moved and brought back by its own file", async () => {
    await send(header(date) + body);
    expect((await send(`${header(date)}${body}שִׁיר\nA song\n`)).items[0].change).toBe("corrected");
    await store.content.withdraw("text");
    expect((await send(`${header(nextDate)}${body}שִׁיר\nA song\n`)).items[0].publishDate).toBe(nextDate);
  });

  test("gives way to a different text only when told to", async () => {
    await send(header(date) + body);
    const other = `${header(date)}בֵּית הַיֶּלֶד.\nThe child's house.\n`;
    await expect(send(other)).rejects.toThrow(`"text" is already "The Book" of ${date}`);
    await expect(send(`${header(nextDate)}${body}שִׁיר\nA song\n`)).rejects.toThrow("--replace");
    expect((await send(other, { replace: true })).items[0].change).toBe("corrected");
  });
});

test("files with Hebrew names are different items, and files with one name are refused", async () => {
  const text = `${header()}סֵפֶר\nA book\n`;
  expect(desk.read(text, "ספר 1.txt").itemId).not.toBe(desk.read(text, "שיר 1.txt").itemId);
  const twins = [desk.read(text, "a/news.txt"), desk.read(text, "b/News.txt")];
  await expect(publish(store, twins, desk.library())).rejects.toThrow('would both be "news"');
});

test("a corrected entry reaches learners with the next text, even one without that word", async () => {
  await send(`${header()}שֻׁלְחָן\nA table\n`);
  const dictionary = readFileSync(`${SMALL_CONTENT}/dictionary/words.tsv`, "utf8");
  desk.write("library/dictionary.tsv", dictionary.replace("\ttable\t", "\ttable, desk\t"));
  await send(`${header()}יֶלֶד\nA child\n`, { name: "other.txt" });
  expect((await store.feed.lexemes(["shulkhan-table"])).lexemes[0].definitions).toEqual(["table, desk"]);
});

test("a photograph is turned upright and made small", async () => {
  const photo = sharp({ create: { width: 3000, height: 1500, channels: 3, background: "teal" } });
  desk.write("photo.JPG", await photo.withMetadata({ orientation: 6 }).jpeg().toBuffer());
  await send(`${header()}Picture: photo.JPG\nCaption: Teal\nיֶלֶד\nA child\n`);
  const image = (await stored()).images.find(({ itemId }) => itemId === "text");
  expect(image.afterSentenceOrder).toBe(0);
  expect(await sharp(await fileAt(image.url)).metadata()).toMatchObject({ format: "webp", width: 600, height: 1200 });
});

describe("a recording", () => {
  test("replaces lines, from one file with timings or from their own files", async () => {
    desk.write("song.wav", wavOf(tones([300, 400])));
    desk.write("line 3.mp3", await encodeMp3(tones([350])));
    const lines = "יֶלֶד\nA child\nAudio: 0:00-0:01\nשִׁיר\nA song\nAudio: 1 – 2.0\nסֵפֶר\nA book\nAudio: line 3.mp3\n";
    await send(header(TODAY, "Recording: song.wav") + lines);

    const [, ...sentences] = (await stored()).sentences;
    const pitches = await Promise.all(sentences.map(({ audioUrl }) => toneAt(audioUrl)));
    expect(pitches.map((pitch) => Math.round(pitch / 10) * 10)).toEqual([300, 400, 350]);
    expect(secondsOf(decodeMp3(await fileAt(sentences[0].audioUrl)))).toBeCloseTo(1.05, 1);
  });

  test("named after a word replaces its token, lemma and conjugation, and a new take replaces the old", async () => {
    const text = `${header()}כָּתַב\nHe wrote\n`;
    for (const pitch of [300, 400]) {
      desk.write("library/recordings/כָּתַב.wav", wavOf(tones([pitch])));
      await send(text);
      const { tokens, lexemes, conjugations } = await stored();
      const { audioUrl } = tokens[1];
      expect(await toneAt(audioUrl)).toBeCloseTo(pitch, -1);
      expect([...lexemes, ...conjugations].filter((record) => record.audioUrl === audioUrl)).toHaveLength(2);
    }
  });

  test.each([
    ["take.wav 0:05-0:09", wavOf(tones([300])), "lasts 1.0 s"],
    ["take.wav", wavOf(tones([0])), "is silent"],
    ["take.wav", "not a sound", "cannot be read as a recording"],
    ["take.mp3", "not a sound", "cannot be read as a recording"],
  ])("that is faulty (%s, %#) publishes nothing", async (audio, content, message) => {
    desk.write(audio.split(" ")[0], content);
    await expect(send(`${header()}יֶלֶד\nA child\nAudio: ${audio}\n`)).rejects.toThrow(message);
    expect(await store.feed.page(0, TODAY)).toMatchObject({ items: [], lexemes: [] });
  });
});
