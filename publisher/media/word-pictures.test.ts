import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readText } from "../files";
import { loadEntries } from "../library";
import { PICTURE_PIXELS, pictureRequest } from "./pictures";
import { loadWordPictures } from "./word-pictures";

const contentDir = join(__dirname, "../../content");
const path = join(contentDir, "pictures.tsv");
const entries = loadEntries({ contentDir });
const pictures = loadWordPictures([path], entries);

test("at least 400 entries ship with a picture, each in one row", () => {
  expect(pictures.size).toBeGreaterThanOrEqual(400);
  expect(readText(path).trim().split("\n").slice(1)).toHaveLength(pictures.size);
});

describe("a publisher's own file", () => {
  const folder = mkdtempSync(join(tmpdir(), "pictures-"));
  afterAll(() => rmSync(folder, { recursive: true }));

  function load(text) {
    writeFileSync(join(folder, "pictures.csv"), text);
    return loadWordPictures([join(folder, "pictures.csv")], entries);
  }

  test("may have a title, semicolons, capitals, blank rows and its header again", () => {
    const loaded = load(
      "My pictures\r\n\r\nCaption;ID;Picture\r\nA nose, big;AF-NOSE;nose\r\n;;\r\nCaption;ID;Picture\r\n",
    );
    expect([...loaded]).toEqual([["af-nose", { picture: "nose", caption: "A nose, big", folder }]]);
  });

  test.each([
    ["af-noze,nose,A nose", 'pictures.csv:3: No dictionary entry has the id "af-noze".'],
    ["af-nose,nose,", "pictures.csv:3: The row needs the columns"],
    ["af-nose,nose,A nose, big", "pictures.csv:3: The row has more cells"],
  ])("is refused at the line of %s", (row, message) => {
    expect(() => load(`id,picture,caption\n\n${row}\n`)).toThrow(message);
  });
});

test("every shipped picture names a real icon", () => {
  for (const { picture, folder } of pictures.values()) {
    expect(pictureRequest(picture, folder, PICTURE_PIXELS.word).bytes.toString()).toMatch(/^<svg /);
  }
});

test("no icon stands for two entries, so a quiz prompt has one answer", () => {
  const icons = [...pictures.values()].map(({ picture }) => picture);
  expect(icons.filter((icon, index) => icons.indexOf(icon) !== index)).toEqual([]);
});
