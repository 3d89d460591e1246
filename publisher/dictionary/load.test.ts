import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { loadDictionary } from "./load";

const folder = mkdtempSync(join(tmpdir(), "dictionary-"));
afterAll(() => rmSync(folder, { recursive: true }));

function save(name, text) {
  const path = join(folder, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
  return path;
}

const HEADER = ["id", "lemma", "plain", "translit", "pos", "definitions", "plural construct", "exceptions"];
const BOOK = ["sefer-book", "סֵפֶר", "ספר", "séfer", "noun", "book, volume; scroll (of law; rare)", "סִפְרֵי", ""];
const JEEP = ["jip-jeep", "גִ׳יפּ", "ג׳יפ", "jip", "noun", "jeep", "", "variant=גיפ; 1s=גִ׳יפִּי"];
const tsv = (...rows) => rows.map((row) => `${row.join("\t")}\n`).join("");
const quoted = (row, delimiter) => [row.map((cell) => `"${cell}"`).join(delimiter)];
const CLEAN = tsv(HEADER, BOOK, JEEP);
const load = (text) => loadDictionary([save("words.tsv", text)]);

test("reads each column", () => {
  const [book, jeep] = load(CLEAN);
  expect(book).toMatchObject({
    id: "sefer-book",
    definitions: ["book, volume", "scroll (of law; rare)"],
    pluralConstruct: "סִפְרֵי",
    frequency: 5,
    fixedStress: false,
  });
  expect(jeep).toMatchObject({ variants: ["גיפ"], exceptions: new Map([["1s", "גִ׳יפִּי"]]) });
});

test.each([
  ["a BOM and CRLF", `\uFEFF${CLEAN.replaceAll("\n", "\r\n")}`],
  ["old Mac line ends", CLEAN.replaceAll("\n", "\r")],
  ["a title and blank rows", tsv(["My words, term 2"], [], HEADER, ["", ""], BOOK, [], JEEP)],
  [
    "headers in capitals",
    tsv(
      HEADER.map((name) => ` ${name.toUpperCase().replace(" ", "_")}`),
      BOOK,
      JEEP,
    ),
  ],
  ["columns in another order", tsv(...[HEADER, BOOK, JEEP].map((row) => [...row].reverse()))],
  ["a column of notes", tsv([...HEADER, "Notes"], [...BOOK, "lesson 3"], JEEP)],
  ["quoted cells and commas", tsv(...[HEADER, BOOK, JEEP].map((row) => quoted(row, ",")))],
  ["semicolons", tsv(...[HEADER, BOOK, JEEP].map((row) => quoted(row, ";")))],
  ["typed geresh, direction marks and loose accents", CLEAN.replaceAll("׳", "'\u200F").normalize("NFD")],
])("reads a file with %s as it reads a clean one", (_, text) => {
  expect(load(text)).toEqual(load(CLEAN));
});

test("names the file, line, column and cause of every fault at once", () => {
  const path = save(
    "faults.tsv",
    tsv(
      HEADER,
      ["two-lines", "שִׁיר", "שיר", "shir", "noun", '"song;\npoem"'],
      ["bare", "ספר", "ספר", "sefer", "thing", ""],
      ["katav", "כָּתַב", "כתב", "katáv", "verb", "to write"],
      ["odd", "שִׁיר", "שיר", "shir", "noun", "song", "", "4s=שִׁירִי"],
      BOOK,
      BOOK,
    ),
  );
  const expected = [
    '4: The column "lemma" needs its nikud: "ספר".',
    '4: The column "translit" needs an acute on its stressed vowel, as in shulkhán: "sefer".',
    expect.stringMatching(/^4: The column "pos" must be one of noun, verb.*: "thing"\.$/),
    '4: The column "definitions" is empty.',
    '5: The column "root" is empty, and a verb needs it.',
    '5: The column "binyan" is empty, and a verb needs it.',
    '6: The column "exceptions" has the unknown key "4s": "4s=שִׁירִי".',
    `8: The column "id" repeats "sefer-book", from ${path}:7.`,
  ];
  expect.assertions(1);
  try {
    loadDictionary([path]);
  } catch ({ message }) {
    expect(message.split("\n").map((line) => line.slice(path.length + 1))).toEqual(expected);
  }
});

test.each([
  ["no header", tsv(BOOK), "words.tsv:1: No row names the columns"],
  ["a misspelled column", CLEAN.replace("plural construct", "plural constract"), '"plural constract" is unknown'],
  ["a missing column", CLEAN.replace("translit", "notes"), '"translit" is missing'],
  ["a cell beyond the last column", tsv(HEADER, [...BOOK, "volume"]), "words.tsv:2: The row has more cells"],
  ["an unclosed quote", CLEAN.replace("book, volume", '"book'), "words.tsv:2: A cell opens with a quote"],
])("refuses %s", (_, text, message) => {
  expect(() => load(text)).toThrow(message);
});

test("a later path corrects an earlier one, but one folder may not repeat an id", () => {
  const shipped = dirname(save("shipped/a.tsv", CLEAN));
  save("shipped/~$a.csv", "a spreadsheet's lock file");
  const mine = save("mine.CSV", tsv(HEADER, BOOK).replace("book, volume", "tome"));
  expect(loadDictionary([shipped, mine]).map(({ definitions }) => definitions[0])).toEqual(["tome", "jeep"]);

  save("shipped/b.csv", tsv(HEADER, JEEP));
  expect(() => loadDictionary([shipped])).toThrow(/b\.csv:2: .*repeats "jip-jeep", from .*a\.tsv:3/);
});

test("says when a path does not exist", () => {
  expect(() => loadDictionary([join(folder, "absent")])).toThrow("There is no file");
});
