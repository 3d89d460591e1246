/** A day is written YYYY-MM-DD, so that text order is date order. */

const israelDate = new Intl.DateTimeFormat("en-US", {
  timeZone: "Asia/Jerusalem",
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
});

export function israelDay(now: Date): string {
  const [month, day, year] = israelDate.format(now).split("/");
  return `${year}-${month}-${day}`;
}

/** The date on the learner's own wall. */
export function localDay(now: Date): string {
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export function addDays(day: string, count: number): string {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + count);
  return date.toISOString().slice(0, 10);
}

export function isWeekend(day: string): boolean {
  return [0, 6].includes(new Date(day).getUTCDay());
}

/** The day itself from Monday to Friday; at the weekend, the Friday before. */
export function latestWeekday(day: string): string {
  return isWeekend(day) ? latestWeekday(addDays(day, -1)) : day;
}
