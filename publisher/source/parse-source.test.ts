import { parseSource } from "./parse-source";
import { sentencesOf } from "./source-text";

const HEADER = "Title: שָׁלוֹם\nTranslation: Hello\nKind: article\nLevel: 2\nDate: 2027-01-06\n\n";
const BODY = "בֹּקֶר טוֹב.\nGood morning.\nNASA כָּאן.\nNASA is here.\n\nלַיְלָה.\nThe word לילה means night.\n";

function contentOf(text) {
  const { source, problems } = parseSource(text);
  const sentences = sentencesOf(source).map(({ text, translation, startsParagraph }) => [
    text,
    translation,
    startsParagraph,
  ]);
  return { header: source.header, sentences, problems };
}

test("a header, then sentences with their translations, in paragraphs", () => {
  expect(contentOf(HEADER + BODY)).toEqual({
    header: { kind: "article", level: 2, publishDate: "2027-01-06" },
    sentences: [
      ["שָׁלוֹם".normalize(), "Hello", true],
      ["בֹּקֶר טוֹב.".normalize(), "Good morning.", true],
      ["NASA כָּאן.".normalize(), "NASA is here.", false],
      ["לַיְלָה.".normalize(), "The word לילה means night.", true],
    ],
    problems: [],
  });
});

test.each([
  ["Windows line ends and a BOM", (text) => `\uFEFF${text.replaceAll("\n", "\r\n")}`],
  ["old Mac line ends", (text) => text.replaceAll("\n", "\r")],
  ["stray spaces and direction marks", (text) => text.replaceAll(" ", "\u00A0 ").replaceAll("\n", " \t\n\u200F")],
  ["labels in another case", (text) => text.replace("Kind: article", "KIND : Article").replace("Title", "title")],
  ["the title on a line of its own", (text) => text.replace("Title: ", "Title:\n").replace("Translation: ", "")],
  ["the title on top with no label", (text) => text.replace("Title: ", "").replace("Translation: ", "")],
  ["comments and a rule", (text) => `# Draft 2\n${text.replace("\n\n", "\n---\n")}`],
  ["a blank line before a translation", (text) => text.replace("\nGood", "\n\nGood")],
])("%s change nothing", (_, retype) => {
  expect(contentOf(retype(HEADER + BODY))).toEqual(contentOf(HEADER + BODY));
});

test.each([
  ["Level: 2", "Level: 4", 4, "The level is 1, 2 or 3"],
  ["Level: 2\n", "", 1, "The level is missing"],
  ["Level: 2", "Level: 2\nLevel: 3", 5, "Line 4 already gives the level"],
  ["Level: 2", "Level: 2\nAuthor: Dana", 5, '"Author: Dana" is not a known field'],
  ["2027-01-06", "2027-01-10", 5, "Date it Friday 2027-01-08 or Monday 2027-01-11"],
  ["Good morning.\n", "", 7, "needs its translation"],
  ["Good morning.", "Good\nmorning.", 9, "Keep each translation on one line"],
  ["Good morning.", "Good morning.\nPicture: sun", 9, 'needs a "Caption:"'],
  ["Good morning.", "Good morning.\nAudio: 0:09-0:05", 9, "must end after it starts"],
  ["Good morning.", `Good morning.\n${"א".repeat(2001)}`, 9, "over 2000 characters"],
])("%j typed wrongly is a problem at its line (%#)", (right, wrong, line, message) => {
  expect(parseSource((HEADER + BODY).replace(right, wrong)).problems).toEqual([
    { line, message: expect.stringContaining(message) },
  ]);
});

test("a song may be dated at the weekend", () => {
  expect(parseSource(HEADER.replace("article", "song").replace("01-06", "01-09") + BODY).problems).toEqual([]);
});

test("a text past the limit is refused where it passes it", () => {
  expect(parseSource(HEADER + "א\nA\n".repeat(2001)).problems).toEqual([
    { line: 4007, message: "The limit is 2000 sentences." },
  ]);
});
