import openapi from "@/docs/openapi.json";
import { clientFor } from "./support/client";
import { learnerOn, serve } from "./support/fixture";
import { deletion, everyKindOfRow, savedWord, settings } from "./support/ops";

const OPEN = ["GET /health", "GET /media/{name}", "POST /auth/signin", "POST /auth/refresh", "POST /auth/signout"];

/** Taken from the generated document, so that a new route is tested without being listed here. */
const guarded = Object.entries(openapi.paths)
  .flatMap(([path, methods]) => Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`))
  .filter((route) => !OPEN.includes(route));

function callRoute(url, accessToken, route) {
  const [method, path] = route.replace("{id}", "a").split(" ");
  return clientFor(url, accessToken).call(method, `${path}?ids=a`, method === "POST" ? [] : undefined);
}

const encode = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");

describe.each(guarded)("%s", (route) => {
  test("refuses a token that is missing, garbled, unsigned, altered, of the wrong kind or expired", async () => {
    const { server, clock, learner } = await serve();
    const [header, claims, signature] = learner.accessToken.split(".");
    const later = encode({ ...JSON.parse(Buffer.from(claims, "base64url").toString()), exp: 4e9 });
    const unsigned = `${encode({ alg: "none", typ: "JWT" })}.${claims}.`;
    for (const token of [undefined, "", "a.b.c", unsigned, `${header}.${later}.${signature}`, learner.refreshToken]) {
      expect(await callRoute(server.url, token, route)).toMatchObject({ status: 401, code: "unauthorized" });
    }
    clock.advance(3600);
    expect(await callRoute(server.url, learner.accessToken, route)).toMatchObject({
      status: 401,
      code: "token_expired",
    });
  });

  test("with another learner's token, neither shows nor changes this learner's rows", async () => {
    const { server, learner } = await serve();
    const ops = everyKindOfRow(learner.userId);
    await learner.sync(ops);
    const reply = await callRoute(server.url, (await server.signUp()).accessToken, route);
    expect([200, 204, 404]).toContain(reply.status);
    for (const { id } of ops) expect(JSON.stringify(reply.body)).not.toContain(id);
    expect(await learner.history()).toEqual(ops);
  });
});

test("a token from another installation is refused", async () => {
  const [{ server }, { learner }] = [await serve(), await serve()];
  expect((await callRoute(server.url, learner.accessToken, "GET /feed")).code).toBe("unauthorized");
});

test("ops and cursors never reach into another account", async () => {
  const { server, learner } = await serve();
  const word = savedWord(learner.userId);
  const { cursor } = await learner.sync([word]);
  const other = await learnerOn(server);
  const later = "2030-01-01T00:00:00.000Z";
  const foreignSettings = settings(learner.userId, 10, later);

  const tombstone = deletion(word, later);
  const reply = await other.sync(
    [savedWord(learner.userId), foreignSettings, deletion(foreignSettings), tombstone],
    cursor,
  );
  expect(reply.rejected.map(({ code }) => code)).toEqual(["wrong_learner", "wrong_learner", "wrong_learner"]);
  expect(reply.changes).toEqual([tombstone]);
  expect(await learner.history()).toEqual([word]);
});
