import fc from "fast-check";
import { errorReplySchema } from "@/domain/wire/account";
import { BODY_BYTES, SYNC_BODY_BYTES } from "@/server/limits";
import { clientFor } from "./support/client";
import { serve } from "./support/fixture";
import { everyKindOfRow, review, reviews } from "./support/ops";

const manyIds = Array.from({ length: 101 }, (_, n) => n).join();

test.each([
  ["POST", "/auth/signin", undefined, 400, /object/],
  ["POST", "/auth/signin", "{", 400, /JSON/],
  ["POST", "/auth/signin", { email: "dana", password: "long enough" }, 400, /^Enter an email address/],
  ["POST", "/auth/signin", { email: "a\u0000@b.c", password: "long enough" }, 400, /^Enter an email address/],
  ["POST", "/auth/signin", { email: "a@b.c", password: 12345678 }, 400, /^password/],
  ["POST", "/auth/signin", { email: "a@b.c", password: "x".repeat(257) }, 400, /at most 256/],
  ["POST", "/auth/signin", { email: "x".repeat(BODY_BYTES) }, 413, /limit of 8192 bytes/],
  ["POST", "/auth/refresh", {}, 400, /^refreshToken/],
  ["POST", "/auth/refresh", { refreshToken: "\u0000" }, 401, /Sign in again/],
  ["POST", "/sync", { ops: [] }, 400, /array of ops/],
  ["POST", "/sync", reviews(501), 413, /at most 500 ops/],
  ["POST", "/sync?cursor=soon", [], 400, /^cursor/],
  ["POST", "/sync?cursor=1.1.99999999999", [], 400, /^cursor/],
  ["POST", "/sync?cursor=0&cursor=0", [], 400, /^cursor/],
  ["GET", "/feed?since=yesterday", undefined, 400, /^since must be the cursor/],
  ["GET", "/feed?since=2027-02-30T00:00:00Z", undefined, 400, /since/],
  ["GET", "/lexemes", undefined, 400, /^ids/],
  ["GET", `/lexemes?ids=${manyIds}`, undefined, 400, /at most 100/],
  ["GET", "/lexemes?ids=%00", undefined, 400, /control characters/],
  ["GET", "/items/%00", undefined, 400, /control characters/],
  ["GET", "/items/%E0%A4", undefined, 400, /url/],
  ["POST", `/notices/${"x".repeat(201)}/seen`, undefined, 400, /200/],
  ["GET", "/media/%00.mp3", undefined, 404, /no such file/],
  ["PUT", "/feed", {}, 404, /no such address/],
])("case %#: a bad %s is refused with its cause", async (method, path, body, status, message) => {
  const { learner } = await serve();
  const reply = await learner.call(method, path, body);
  expect([reply.status, errorReplySchema.strict().parse(reply.body).message]).toEqual([
    status,
    expect.stringMatching(message),
  ]);
});

test("a body that is too large, or not JSON, is refused unread", async () => {
  const { server, learner } = await serve();
  const headers = { authorization: `Bearer ${learner.accessToken}`, "content-type": "application/json" };
  const large = await server.app.inject({
    method: "POST",
    url: "/sync",
    headers,
    payload: " ".repeat(SYNC_BODY_BYTES + 1),
  });
  expect([large.statusCode, large.json().code]).toEqual([413, "too_large"]);
  const text = await clientFor(server.url, learner.accessToken, { "content-type": "text/plain" }).call(
    "POST",
    "/sync",
    [],
  );
  expect(text).toMatchObject({ status: 415, body: { message: "Send the body as application/json." } });
});

test("deep nesting and prototype keys cost only the op that holds them", async () => {
  const { learner } = await serve();
  const good = review();
  const deep = "[".repeat(100_000) + "]".repeat(100_000);
  const reply = await learner.call("POST", "/sync", `[${deep},{"__proto__":{"id":"x"}},${JSON.stringify(good)}]`);
  expect(reply.body).toMatchObject({ accepted: [good.id], rejected: [{ id: null }, { id: null }] });
});

test("any value in any field of an op is either stored readably or rejected", async () => {
  const { learner } = await serve();
  const places = everyKindOfRow(learner.userId).flatMap((op) => [
    ...Object.keys(op).map((field) => (value) => ({ ...op, [field]: value })),
    ...Object.keys(op.row).map((field) => (value) => ({ ...op, row: { ...op.row, [field]: value } })),
  ]);
  const edges = fc.constantFrom(
    "\u0000",
    "\ud800",
    "0000-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    1e308,
    -0,
  );
  await fc.assert(
    fc.asyncProperty(fc.oneof(edges, fc.jsonValue(), fc.string({ unit: "binary" })), async (value) => {
      const { accepted, rejected } = await learner.sync(places.map((place) => place(value)));
      expect(accepted.length + rejected.length).toBe(places.length);
    }),
    { seed: 2, numRuns: 60 },
  );
});
