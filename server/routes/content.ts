import { z } from "zod";
import { israelDay } from "@/domain/calendar";
import { contentBundleSchema, feedPageSchema, MAX_LEXEME_IDS_PER_CALL } from "@/domain/wire/content";
import { recordIdSchema } from "@/domain/wire/learner";
import type { Context, Routes } from "../context";
import { notFound } from "../errors";
import { idParamsSchema } from "./schemas";

const BAD_CURSOR = "since must be the cursor of an earlier reply: an ISO 8601 time.";

const feedQuerySchema = z.object({
  since: z
    .union([z.iso.datetime({ offset: true, error: BAD_CURSOR }), z.literal("")], BAD_CURSOR)
    .optional()
    .describe("The cursor of the last reply. Without it, the download starts from the beginning"),
});

const lexemesQuerySchema = z.object({
  ids: z
    .string()
    .describe(`Up to ${MAX_LEXEME_IDS_PER_CALL} lexeme ids, joined by commas`)
    .transform((ids) => ids.split(",").filter((id) => id !== ""))
    .pipe(
      z.array(recordIdSchema).max(MAX_LEXEME_IDS_PER_CALL, `Ask for at most ${MAX_LEXEME_IDS_PER_CALL} ids at a time.`),
    ),
});

/** Formatting a date in a time zone is the dearest part of a poll, and the day changes only on the minute. */
function dayInJerusalem(now: () => Date): () => string {
  let known = { minute: NaN, day: "" };
  return () => {
    const time = now();
    const minute = Math.floor(time.getTime() / 60_000);
    if (minute !== known.minute) known = { minute, day: israelDay(time) };
    return known.day;
  };
}

export function contentRoutes(app: Routes, { store, now }: Context): void {
  const today = dayInJerusalem(now);

  app.get(
    "/feed",
    {
      schema: {
        summary: "What has been published or withdrawn",
        querystring: feedQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    ({ caller, query: { since = "" } }) => store.feed.page(since === "" ? 0 : Date.parse(since), today(), caller),
  );

  app.get(
    "/items/:id",
    {
      schema: {
        summary: "An item in full, with its lexemes",
        params: idParamsSchema,
        response: { 200: contentBundleSchema },
      },
    },
    async (request) => {
      const bundle = await store.feed.item(request.params.id, today());
      if (bundle === undefined) throw notFound("article or song");
      return bundle;
    },
  );

  app.get(
    "/lexemes",
    {
      schema: {
        summary: "Lexemes with their conjugations and images; unknown ids are left out",
        querystring: lexemesQuerySchema,
        response: { 200: contentBundleSchema },
      },
    },
    (request) => store.feed.lexemes(request.query.ids),
  );
}
