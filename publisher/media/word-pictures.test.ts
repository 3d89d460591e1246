import { join } from "node:path";
import { readText } from "../files";
import { loadEntries } from "../library";
import { PICTURE_PIXELS, pictureRequest } from "./pictures";
import { loadWordPictures } from "./word-pictures";

const contentDir = join(__dirname, "../../content");
const path = join(contentDir, "pictures.tsv");
const pictures = loadWordPictures([path]);

test("at least 400 entries ship with a picture, each in one row", () => {
  expect(pictures.size).toBeGreaterThanOrEqual(400);
  expect(readText(path).trim().split("\n").slice(1)).toHaveLength(pictures.size);
});

test("every shipped picture belongs to a dictionary entry", () => {
  const entries = loadEntries({ contentDir });
  expect([...pictures.keys()].filter((id) => !entries.has(id))).toEqual([]);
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
