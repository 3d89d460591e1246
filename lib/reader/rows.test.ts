import { firstScreenful, rowsOf } from "./rows";

const line = (order, words = 5) => ({ id: `line-${order}`, order, tokens: Array(words).fill({}) });
const keysOf = (text) => rowsOf(text).map(({ key }) => key);

test("a picture follows its sentence, and one with no place goes under the title", () => {
  const lines = [{ ...line(0), isTitle: true }, line(1), line(2)];
  const images = [{ id: "last", afterSentenceOrder: 9 }, { id: "middle", afterSentenceOrder: 1 }, { id: "top" }];
  expect(keysOf({ lines, images })).toEqual(["line-0", "heading", "top", "line-1", "middle", "line-2", "last", "end"]);
});

test("a text with no title sentence starts with the heading", () => {
  expect(keysOf({ lines: [line(1)], images: [] })).toEqual(["heading", "line-1", "end"]);
});

test("the first screenful depends on the sentences' length, and not on their number", () => {
  const drawn = (count, words) =>
    firstScreenful(rowsOf({ lines: Array.from({ length: count }, (_, order) => line(order, words)), images: [] }));
  expect(drawn(300, 10)).toBe(drawn(30, 10));
  expect(drawn(30, 40)).toBeLessThan(drawn(30, 10));
});
