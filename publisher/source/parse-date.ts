import { z } from "zod";
import { PublishingError } from "../publishing-error";

const MONTHS = "january february march april may june july august september october november december".split(" ");
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/;
const TIME_OF_DAY = /[t ]\d\d?:\d\d.*$/;

function dayOf(year: number, month: number, date: number): string | undefined {
  const day = [year, month, date].map((part) => String(part).padStart(2, "0")).join("-");
  return z.iso.date().safeParse(day).success ? day : undefined;
}

function possibleDays(text: string): (string | undefined)[] {
  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3").match(/\d+/g) ?? [];
  const year = numbers.find((number) => number.length === 4);
  const [first = 0, second, ...extra] = numbers.filter((number) => number !== year).map(Number);
  if (year === undefined || extra.length > 0) return [];

  if (second === undefined) {
    const words: string[] = text.match(/[a-z]{3,}/g) ?? [];
    return [dayOf(Number(year), MONTHS.findIndex((month) => words.some((word) => month.startsWith(word))) + 1, first)];
  }
  const monthFirst = dayOf(Number(year), first, second);
  return numbers[0] === year ? [monthFirst] : [dayOf(Number(year), second, first), monthFirst];
}

/** Reads the usual spellings of a date, but never guesses which number is the month. */
export function parseDate(typed: string): string {
  const days = new Set(possibleDays(typed.toLowerCase().replace(WEEKDAY, "").replace(TIME_OF_DAY, "")));
  const [day, other] = [...days].filter((possible) => possible !== undefined);
  if (day === undefined) throw new PublishingError(`"${typed}" is not a date. Write it like 2027-03-25.`);
  if (other !== undefined) throw new PublishingError(`"${typed}" could be ${day} or ${other}. Write one of those.`);
  return day;
}
