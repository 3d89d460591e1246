import { streakOn } from "./streak";

const streak = (today, ...days) => streakOn(today, new Set(days));

test("no reviews make no streak", () => {
  expect(streak("2027-03-27")).toBe(0);
});

test("consecutive days count, across a clock change, a month and a year", () => {
  expect(streak("2027-03-27", "2027-03-25", "2027-03-26", "2027-03-27")).toBe(3);
  expect(streak("2028-03-01", "2028-02-28", "2028-02-29", "2028-03-01")).toBe(3);
  expect(streak("2027-01-01", "2026-12-31", "2027-01-01")).toBe(2);
});

test("a streak lives until today ends", () => {
  expect(streak("2027-03-27", "2027-03-25", "2027-03-26")).toBe(2);
  expect(streak("2027-03-28", "2027-03-25", "2027-03-26")).toBe(0);
});

test("a missed day ends it", () => {
  expect(streak("2027-03-27", "2027-03-23", "2027-03-24", "2027-03-26", "2027-03-27")).toBe(2);
});

test("a day that has not begun here, as after a flight west, does not count yet", () => {
  expect(streak("2027-03-26", "2027-03-26", "2027-03-27")).toBe(1);
});
