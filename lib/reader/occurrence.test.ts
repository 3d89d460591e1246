import { lineOf } from "@/tests/support/line-of";
import { clipFor, inflectedMeaningOf, meaningOf, sentenceText, sourceSentenceOf } from "./occurrence";

const school = { expressionId: "school", audioUrl: "/word.mp3" };
const line = { ...lineOf("זֶה (בֵּית סֵפֶר) גָּדוֹל.", { 1: school, 2: school }), audioUrl: "/line.mp3" };
const at = (index) => ({ line, token: line.tokens[index] });

test("a tap plays the written word, or else its lexeme, and a word with no entry plays its sentence", () => {
  const entry = { audioUrl: "/lemma.mp3" };
  expect(clipFor({ ...at(1), entry })).toBe("/word.mp3");
  expect(clipFor({ ...at(0), entry })).toBe("/lemma.mp3");
  expect(clipFor(at(1))).toBe("/line.mp3");
});

test("one sense is given only where publishing chose it", () => {
  const entry = { definitions: ["peace", "hello"] };
  expect(meaningOf({ token: { meaning: "hello" }, entry })).toBe("hello");
  expect(meaningOf({ token: {}, entry })).toBe("peace; hello");
});

test.each([
  ["to go, to walk", "they went", "they went"],
  ["person", "people", "people"],
  ["hot, warm", "hot", undefined],
  [undefined, "peace / hello", undefined],
])("beside the meaning %s, the gloss %s adds %s", (meaning, gloss, added) => {
  const token = { meaning, parts: [{ gloss: "and" }, { gloss }] };
  expect(inflectedMeaningOf({ token, entry: { definitions: ["peace", "hello"] } })).toBe(added);
});

test("a saved word keeps its sentence, with the word or the whole expression marked", () => {
  expect(sourceSentenceOf(at(2), "word")).toMatchObject({
    plain: { before: "זה (בית ", word: "ספר", after: ") גדול." },
    audioUrl: "/line.mp3",
    wordAudioUrl: "/word.mp3",
  });
  const { plain, nikud, wordAudioUrl } = sourceSentenceOf(at(2), "expression");
  expect(plain).toEqual({ before: "זה (", word: "בית ספר", after: ") גדול." });
  expect(nikud.before + nikud.word + nikud.after).toBe(line.textNikud.normalize());
  expect(wordAudioUrl).toBeUndefined();
});

test("the copied sentence is trimmed, has no direction marks, and follows the nikud setting", () => {
  const marked = { textNikud: " \u200Fשֻׁלְחָן\u200E. ", textPlain: "שולחן.\n" };
  expect(sentenceText(marked, true)).toBe("שֻׁלְחָן.".normalize());
  expect(sentenceText(marked, false)).toBe("שולחן.");
  expect(sentenceText({ textNikud: "בֵּית־סֵפֶר" }, false)).toBe("בית־ספר");
});
