import fc from "fast-check";
import { cleanHebrew } from "@/domain/nikud";
import { tokenize } from "./tokenize";

const surfaces = (text) => tokenize(text).map(({ surface }) => surface);

test.each([
  'צה"ל',
  "צה״ל",
  "צה''ל",
  "תרס”ה",
  "צ'יפס",
  "צ׳יפס",
  "צ’יפס",
  "ג'ורג'",
  'ח"כים',
  'מ"כים',
  'מנכ"לית',
  'ש"ח',
  "3.5",
  "1,000",
  "12:30",
  "MP3",
  "don't",
  "Zürich",
])("%s is one word", (word) => expect(surfaces(`${word}.`)).toEqual([word]));

test.each([
  ['ב"הארץ"', ["ב", "הארץ"]],
  ['ב"מים"', ["ב", "מים"]],
  ["וב'מעריב'", ["וב", "מעריב"]],
  ["אמר 'שלום רב' והלך", ["אמר", "שלום", "רב", "והלך"]],
  ['"שלום", אמר', ["שלום", "אמר"]],
  ["בית־ספר", ["בית", "ספר"]],
  ["בית-ספר", ["בית", "ספר"]],
  ["ב-2027", ["ב", "2027"]],
  ["NASA שיגרה 3 לוויינים.", ["NASA", "שיגרה", "3", "לוויינים"]],
  ["למד ב־Tel Aviv University", ["למד", "ב", "Tel", "Aviv", "University"]],
  ["... – !", []],
])("%s divides into %j", (text, words) => expect(surfaces(text)).toEqual(words));

test("punctuation goes with the word that it touches", () => {
  expect(
    tokenize('כתב ב"הארץ" (3 ימים).').map(({ before, surface, after, script }) => [before, surface, after, script]),
  ).toEqual([
    ["", "כתב", " ", "hebrew"],
    ["", "ב", "", "hebrew"],
    ['"', "הארץ", '" ', "hebrew"],
    ["(", "3", " ", "digits"],
    ["", "ימים", ").", "hebrew"],
  ]);
});

test("direction marks neither split a word nor stay in it", () => {
  expect(tokenize("\u202Bשל\u200Fום\u202C.")).toEqual([{ before: "", surface: "שלום", after: ".", script: "hebrew" }]);
});

test("the words of any sentence rejoin to it", () => {
  const character = fc.constantFrom(..."אבהולמצץ\u05B0\u05B8\u05BC\u05BD\u05C1\uFB4B\u200F '\"׳״“’־-.,()aé1😀");
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 30 }), (text) => {
      const sentence = `${text} סוף`;
      const joined = tokenize(sentence).map(({ before, surface, after }) => before + surface + after);
      expect(joined.join("")).toBe(cleanHebrew(sentence));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("a quotation that opened in an earlier sentence still closes", () => {
  expect(tokenize("אמר פרופ' כהן שלום'.").map(({ surface }) => surface)).toEqual(["אמר", "פרופ'", "כהן", "שלום"]);
});
