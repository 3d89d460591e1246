import { roundedSpan } from "./span";

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

test.each([
  [10 * MINUTE, 10, "minutes"],
  [14.4 * MINUTE, 14, "minutes"],
  [59.7 * MINUTE, 1, "hours"],
  [90 * MINUTE, 1.5, "hours"],
  [DAY - MINUTE, 1, "days"],
  [1.3 * DAY, 1.3, "days"],
  [39.06 * DAY, 39, "days"],
  [122 * DAY, 4, "months"],
  [360 * DAY, 1, "years"],
  [36_500 * DAY, 100, "years"],
])("%d ms is %d %s", (milliseconds, count, unit) => {
  expect(roundedSpan(milliseconds)).toEqual({ count, unit });
});
