import fc from "fast-check";
import { lineOf } from "@/tests/support/line-of";
import { typeset } from "./typeset";

/** The pieces as they stand on one long line, from the left, with "_" for a space. */
function fromLeft(text, nikudOn = true, extras = {}) {
  return typeset(lineOf(text, extras).tokens, nikudOn)
    .toReversed()
    .map((cluster) =>
      cluster
        .toReversed()
        .flatMap(({ pieces }) => pieces.flatMap(({ text, spaced }) => (spaced ? [text, "_"] : text)))
        .join(" "),
    )
    .join(" _ ")
    .split(" ");
}

test.each([
  ["NASA שיגרה 3 לוויינים.", [".", "לוויינים", "_", "3", "_", "שיגרה", "_", "NASA"]],
  ["אל Tel Aviv University.", [".", "Tel", "_", "Aviv", "_", "University", "_", "אל"]],
  ["קניתי iPhone 15 חדש", ["חדש", "_", "iPhone", "_", "15", "_", "קניתי"]],
  ["יש 3 PC", ["PC", "_", "3", "_", "יש"]],
  ["גם Google, Apple", ["Google", ",", "_", "Apple", "_", "גם"]],
  ["המספרים 1, 2", ["2", "_", ",", "1", "_", "המספרים"]],
  ["בשנים 2020-2024", ["2020", "-", "2024", "_", "בשנים"]],
  ["עלה ב-10%.", [".", "10", "%", "-", "ב", "_", "עלה"]],
  ["רק $5", ["$", "5", "_", "רק"]],
  ["רשת 5G", ["5", "G", "_", "רשת"]],
  ['ב"הארץ"', ['"', "הארץ", '"', "ב"]],
  ["שלום – חבר", ["חבר", "_", "–", "_", "שלום"]],
])("%s is set in the order that Unicode gives it", (text, expected) => {
  expect(fromLeft(text)).toEqual(expected);
});

test("words joined by a maqaf stay on one line, with and without nikud", () => {
  expect(typeset(lineOf("בֵּית־סֵפֶר").tokens, true)).toHaveLength(1);
  expect(fromLeft("בֵּית־סֵפֶר", false)).toEqual(["ספר", "־", "בית"]);
});

test("with nikud off a word takes its published spelling, or else loses its marks", () => {
  expect(fromLeft("שֻׁלְחָן", false, { 0: { surfacePlain: "שולחן" } })).toEqual(["שולחן"]);
  expect(fromLeft("שֻׁלְחָן", false, { 0: { surfacePlain: "" } })).toEqual(["שלחן"]);
});

test("every word and mark is set once, in reading order", () => {
  const bits = fc.constantFrom("שלום", "ב", "Tel", "3", " ", " ", ",", ".", "(", ")", "%", "$", "-", "־", '"');
  fc.assert(
    fc.property(fc.array(bits, { maxLength: 14 }), (parts) => {
      const text = `${parts.join("")} סוף`;
      const { tokens } = lineOf(text);
      const pieces = typeset(tokens, true).flatMap((cluster) => cluster.flatMap((run) => run.pieces));
      expect(pieces.map((piece) => piece.text).join("")).toBe(text.replaceAll(" ", ""));
      expect(pieces.flatMap((piece) => piece.token ?? [])).toEqual(tokens);
    }),
    { seed: 5, numRuns: 500 },
  );
});
