import { parseDate } from "./parse-date";

test.each([
  "2027-03-25",
  "2027/3/25",
  "20270325",
  "25/03/2027",
  "25.3.2027",
  "3/25/2027",
  "25 March 2027",
  "Thursday, Mar 25th, 2027",
  "2027-03-25T09:30:00Z",
])("%s is 25 March", (typed) => {
  expect(parseDate(typed)).toBe("2027-03-25");
});

test("a date that reads two ways is refused, with both", () => {
  expect(() => parseDate("01/02/2027")).toThrow("could be 2027-02-01 or 2027-01-02");
  expect(parseDate("02/02/2027")).toBe("2027-02-02");
});

test.each(["2027-02-30", "25/3/27", "tomorrow", "March 2027", "25 Adar 2027"])("%s is not a date", (typed) => {
  expect(() => parseDate(typed)).toThrow("is not a date");
});
