import { z } from "zod";

/** Kept in one spelling (UTC, milliseconds), so that text order is time order. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => (/\.\d{3}Z$/.test(instant) ? instant : new Date(instant).toISOString()))
  .refine((instant) => /^\d{4}-/.test(instant), "The year must have four digits");

export const daySchema = z.iso.date();
