import { addDays } from "./calendar";

/** Consecutive days with a review. Until today ends, a streak that reaches yesterday still stands. */
export function streakOn(today: string, reviewDays: Pick<ReadonlySet<string>, "has">): number {
  const lastDay = reviewDays.has(today) ? today : addDays(today, -1);
  let length = 0;
  while (reviewDays.has(addDays(lastDay, -length))) length++;
  return length;
}
