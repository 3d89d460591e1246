import { getCalendars } from "expo-localization";
import { t } from "i18next";
import { localDay } from "@/domain/calendar";
import { roundedSpan } from "@/domain/span";

/** The interface's language, so that a date reads as part of its sentence. */
const LOCALE = "en-US";

export function intervalText(milliseconds: number): string {
  const { unit, count } = roundedSpan(milliseconds);
  return t(`intervals.${unit}`, { count });
}

export function dayText(date: Date, now = new Date()): string {
  const year = date.getFullYear() === now.getFullYear() ? undefined : "numeric";
  return date.toLocaleDateString(LOCALE, { weekday: "short", month: "short", day: "numeric", year });
}

/** The time of day, and the date too unless it is today. */
export function momentText(instant: string, now = new Date()): string {
  const date = new Date(instant);
  const hourCycle = getCalendars()[0].uses24hourClock === true ? "h23" : "h12";
  const time = date.toLocaleTimeString(LOCALE, { hour: "numeric", minute: "2-digit", hourCycle });
  return localDay(date) === localDay(now) ? time : t("intervals.timeOnDay", { time, day: dayText(date, now) });
}
