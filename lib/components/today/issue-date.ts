const FORMAT = { timeZone: "UTC", weekday: "long", month: "long", day: "numeric" } as const;
/** Keeps the day with its month when large text wraps. */
const NO_BREAK_SPACE = "\u00A0";
const withinYear = new Intl.DateTimeFormat("en-US", FORMAT);
const withYear = new Intl.DateTimeFormat("en-US", { ...FORMAT, year: "numeric" });

/** Such as "Friday, March 26". A day of another year has its year. */
export function issueDate(day: string, today: string): string {
  return (day.slice(0, 4) === today.slice(0, 4) ? withinYear : withYear)
    .format(new Date(day))
    .replace(/ (?=\d)/, NO_BREAK_SPACE);
}
