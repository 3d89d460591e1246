import { utteranceOf } from "./utterance";

test("punctuation ends a phrase, and a maqaf does not", () => {
  const words = [
    { translit: "hu", after: " " },
    { translit: "sha'ál", after: ": " },
    { translit: "beit", before: '"', after: "־" },
    { translit: "séfer", after: '?" ' },
    { translit: "élef shmoním" },
  ];
  expect(utteranceOf("", words).phrases).toEqual([
    { words: ["hu", "sha'ál"], end: "," },
    { words: ["beit", "séfer"], end: "?" },
    { words: ["élef", "shmoním"], end: "." },
  ]);
});
