import fc from "fast-check";
import { DAGESH, HIRIK, KAMATZ, parseLetters, SHIN_DOT, writeLetters } from "./letters";

test("reads a letter's marks in any order", () => {
  const expected = [{ char: "ש", vowel: KAMATZ, dagesh: true, dot: SHIN_DOT, geresh: false }];
  expect(parseLetters(`ש${SHIN_DOT}${DAGESH}${KAMATZ}`)).toEqual(expected);
  expect(parseLetters(`ש${KAMATZ}${SHIN_DOT}${DAGESH}`)).toEqual(expected);
});

test("keeps a geresh with its letter, and drops cantillation and meteg", () => {
  expect(parseLetters(`ג${HIRIK}\u05BD\u0591׳`)).toEqual([
    { char: "ג", vowel: HIRIK, dagesh: false, dot: "", geresh: true },
  ]);
});

test("writes any marked word back in NFC", () => {
  const marked = fc
    .tuple(fc.constantFrom(..."אבשתך"), fc.shuffledSubarray([KAMATZ, DAGESH, SHIN_DOT]))
    .map(([char, marks]) => char + marks.join(""));
  fc.assert(
    fc.property(fc.array(marked), (letters) => {
      const word = letters.join("");
      expect(writeLetters(parseLetters(word))).toBe(word.normalize("NFC"));
    }),
    { seed: 4 },
  );
});
