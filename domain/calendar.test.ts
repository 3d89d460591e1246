import fc from "fast-check";
import { addDays, israelDay, isWeekend, latestWeekday, localDay } from "./calendar";

test.each([
  ["2027-01-05T21:59:59.999Z", "2027-01-05"],
  ["2027-01-05T22:00:00.000Z", "2027-01-06"],
  ["2027-07-05T20:59:59.999Z", "2027-07-05"],
  ["2027-07-05T21:00:00.000Z", "2027-07-06"],
  ["2027-03-25T21:59:59.999Z", "2027-03-25"],
  ["2027-03-26T21:00:00.000Z", "2027-03-27"],
  ["2027-10-30T21:00:00.000Z", "2027-10-31"],
  ["2027-10-31T21:59:59.999Z", "2027-10-31"],
  ["2026-12-31T22:00:00.000Z", "2027-01-01"],
])("at %s the day in Israel is %s", (instant, day) => {
  expect(israelDay(new Date(instant))).toBe(day);
});

test("the local day turns at the device's own midnight", () => {
  expect(localDay(new Date(2027, 2, 26, 23, 59, 59))).toBe("2027-03-26");
  expect(localDay(new Date(2027, 2, 27, 0, 0, 0))).toBe("2027-03-27");
});

test.each([
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-02-28", 1, "2027-03-01"],
  ["2027-01-06", -30, "2026-12-07"],
  ["2027-03-25", 2, "2027-03-27"],
])("%s plus %d days is %s", (day, count, expected) => {
  expect(addDays(day, count)).toBe(expected);
});

test.each([
  ["Monday", "2027-01-04", "2027-01-04"],
  ["Friday", "2027-01-08", "2027-01-08"],
  ["Saturday", "2027-01-09", "2027-01-08"],
  ["Sunday", "2027-01-10", "2027-01-08"],
  ["a Sunday that starts a year", "2023-01-01", "2022-12-30"],
])("the latest weekday on %s", (_, day, expected) => {
  expect(latestWeekday(day)).toBe(expected);
  expect(isWeekend(day)).toBe(day !== expected);
});

test("any seven days in a row have five issues", () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (offset) => {
      const week = Array.from({ length: 7 }, (_, index) => addDays("2027-01-01", offset + index));
      expect(week.filter((day) => latestWeekday(day) === day)).toHaveLength(5);
    }),
    { seed: 1 },
  );
});
