import Papa from "papaparse";
import { ankiFile } from "./anki";

const entry = { lemmaNikud: "שֻׁלְחָן", lemmaPlain: "שולחן", translit: "shulkhán", definitions: ["table", "desk"] };
const source = { nikud: { before: "עַל ", word: "הַשֻּׁלְחָן", after: "." }, translation: "On the table." };

const notesIn = (file, delimiter = "\t") => Papa.parse(file, { delimiter, comments: "#", skipEmptyLines: true }).data;
const shown = (html) => html.replace(/<[^>]*>/g, "").replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

test("the headers come first and describe the columns", () => {
  const file = ankiFile([{ id: "id-1", entry, source }]);
  expect(file).toMatch(/^#separator:Tab\n#html:true\n(#.*\n)*#guid column:3\n<div/);
  const [[front, back, id], ...others] = notesIn(file);
  expect(shown(front)).toBe("שֻׁלְחָן");
  expect(shown(back)).toBe("table; deskshulkhánשולחןעַל הַשֻּׁלְחָן.On the table.");
  expect(back).toContain("<b>הַשֻּׁלְחָן</b>");
  expect([id, others]).toEqual(["id-1", []]);
});

test.each(["=1+1", "a,=SUM(A1);@b", '<img src="x">', "[sound:a.mp3]", "#deck:Other", "a &amp; b", '"צה"ל'])(
  "%j stays text",
  (text) => {
    const file = ankiFile([{ id: "id-1", entry: { ...entry, lemmaNikud: text, definitions: [text] }, source: null }]);
    const [[front, back]] = notesIn(file);
    expect(shown(front)).toBe(text);
    expect(shown(back)).toContain(text);
    expect(file).not.toMatch(/\[sound:|<img/);
    for (const delimiter of ["\t", ",", ";"]) {
      expect(
        notesIn(file, delimiter)
          .flat()
          .filter((cell) => /^[=+@-]/.test(cell)),
      ).toEqual([]);
    }
  },
);

test("a tab or a line break in a word's text adds no column or row", () => {
  const broken = { ...source, translation: "one\ttwo\r\nthree" };
  const notes = notesIn(ankiFile([{ id: "id-1", entry, source: broken }]));
  expect(notes.map((note) => note.length)).toEqual([3]);
  expect(notes[0][1]).toContain("one two three");
});
