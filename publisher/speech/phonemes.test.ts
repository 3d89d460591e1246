import { isSayable, phonemesOf } from "./phonemes";

test.each([
  ["shalóm", "S a l 'o m"],
  ["bóker", "b 'o k e Q\""],
  ["sha'ál", "S a ? 'a l"],
  ["khag", "X 'a g"],
  ["beit", "b 'e j t"],
  ["tshuvá", "t S u v 'a"],
  ["hiz'hír", "h i z h 'i Q\""],
  ["jip", "dZ 'i p"],
])("%s is %s", (word, codes) => {
  expect(phonemesOf(word).map(({ code }) => code)).toEqual(codes.split(" "));
});

test.each(["shalom", "shálóm", "cat", "brr", ""])("%j does not say how it is said", (word) => {
  expect(isSayable(word)).toBe(false);
});
