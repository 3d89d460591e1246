import { randomUUID } from "node:crypto";
import { z } from "zod";
import { MAX_OPS_PER_CALL, syncReplySchema } from "@/domain/wire/sync";
import type { Context, Routes } from "../context";
import { accountDeleted, Refusal } from "../errors";
import { SYNC_BODY_BYTES } from "../limits";
import { screenOps } from "../screen-ops";
import { parseCursor, SYNC_CURSOR_PATTERN } from "../store/sync-cursor";
import { idParamsSchema, NO_CONTENT } from "./schemas";

/** What TCP sends without waiting. Compressing a smaller reply costs more than storing its ops, and saves no time. */
const FIRST_FLIGHT_BYTES = 14_000;

const syncQuerySchema = z.object({
  cursor: z
    .string()
    .regex(SYNC_CURSOR_PATTERN, "cursor must be the cursor of an earlier reply.")
    .optional()
    .describe("The cursor of the last reply. Without it, the download starts from the beginning"),
});

/** The ops are checked one at a time, by `screenOps`. */
export const syncBodySchema = z.custom<unknown[]>(Array.isArray, "The body must be an array of ops.");

export function learnerRoutes(app: Routes, { store, now }: Context): void {
  app.post(
    "/sync",
    {
      bodyLimit: SYNC_BODY_BYTES,
      compress: { threshold: FIRST_FLIGHT_BYTES },
      schema: {
        summary: "Upload ops and download the learner's changes",
        querystring: syncQuerySchema,
        body: syncBodySchema,
        response: { 200: syncReplySchema },
      },
    },
    async ({ caller, body, query }) => {
      if (body.length > MAX_OPS_PER_CALL) {
        throw new Refusal(413, "too_large", `Send at most ${MAX_OPS_PER_CALL} ops at a time.`);
      }
      const { valid, rejected } = screenOps(body, caller.id);
      const download = await store.sync.exchange(caller, valid, parseCursor(query.cursor));
      if (download === undefined) throw accountDeleted();
      return { accepted: valid.map(({ id }) => id), rejected, ...download };
    },
  );

  app.post(
    "/notices/:id/seen",
    {
      schema: {
        summary: "Mark a notice as seen on all of the learner's devices",
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, params: { id: noticeId } }, reply) => {
      const seenAt = now().toISOString();
      const row = { noticeId, seenAt, updatedAt: seenAt };
      const upload = await store.sync.upload(caller, [
        { id: randomUUID(), table: "NoticeSeen", rowId: noticeId, op: "upsert", createdAt: seenAt, row },
      ]);
      if (upload === undefined) throw accountDeleted();
      return reply.code(204).send();
    },
  );

  app.delete(
    "/me",
    { schema: { summary: "Delete the learner's data and close the account", response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await store.accounts.erase(caller);
      return reply.code(204).send();
    },
  );
}
