const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** Each unit serves up to its limit, counted in that unit. */
const UNITS = [
  { unit: "minutes", length: MINUTE, limit: 60 },
  { unit: "hours", length: HOUR, limit: 24 },
  { unit: "days", length: DAY, limit: 100 },
  { unit: "months", length: (365 / 12) * DAY, limit: 12 },
] as const;
const YEARS = { unit: "years", length: 365 * DAY } as const;

export interface Span {
  unit: (typeof UNITS)[number]["unit"] | typeof YEARS.unit;
  count: number;
}

/** A length of time as people say it. Small counts keep a decimal, so that Good's 1 day differs from Easy's 1.3. */
export function roundedSpan(milliseconds: number): Span {
  const countIn = ({ unit, length }: Pick<Span, "unit"> & { length: number }) => {
    const exact = milliseconds / length;
    if (unit === "minutes") return Math.max(1, Math.round(exact));
    return exact < 10 ? Math.round(exact * 10) / 10 : Math.round(exact);
  };
  const fitting = UNITS.find((candidate) => countIn(candidate) < candidate.limit) ?? YEARS;
  return { unit: fitting.unit, count: countIn(fitting) };
}
