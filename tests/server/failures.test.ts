import { connect, createServer } from "node:net";
import { once } from "node:events";
import { sql } from "kysely";
import { createTestDatabase, TEST_DATABASE_URL } from "../support/test-server";
import { PASSWORD } from "./support/client";
import { withTables } from "./support/database";
import { afterTest, serve } from "./support/fixture";
import { review } from "./support/ops";

const onPostgres = TEST_DATABASE_URL === undefined ? test.skip : test;
const onSqlite = TEST_DATABASE_URL === undefined ? test : test.skip;
const UNAVAILABLE = { status: 503, code: "unavailable" };

/** Stands between the server and PostgreSQL, so that a test can cut the line. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const relay = createServer((near) => {
    const far = connect(target);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.push(socket.on("error", () => socket.destroy()));
  });
  const listen = (port) => once(relay.listen(port, "127.0.0.1"), "listening");
  await listen(0);
  const { port } = relay.address();
  const cut = () => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  };
  afterTest(cut);
  return { databaseUrl: Object.assign(url, { host: `127.0.0.1:${port}` }).href, cut, mend: () => listen(port) };
}

onPostgres("a PostgreSQL outage gives 503, never 401, and the server recovers by itself", async () => {
  const database = await createTestDatabase();
  afterTest(database.remove);
  const relay = await relayTo(database.databaseUrl);
  const { learner } = await serve({ database: { ...database, databaseUrl: relay.databaseUrl } });
  const op = review();

  const inFlight = Array.from({ length: 20 }, () => learner.call("POST", "/sync", [op]));
  await Promise.race(inFlight);
  relay.cut();
  for (const { status } of await Promise.all(inFlight)) expect([200, 503]).toContain(status);
  expect(await learner.call("POST", "/sync", [op])).toMatchObject(UNAVAILABLE);
  expect(await learner.refresh(learner.refreshToken)).toMatchObject(UNAVAILABLE);
  expect(await learner.call("GET", "/health")).toMatchObject(UNAVAILABLE);

  await relay.mend();
  expect(await learner.sync([op])).toMatchObject({ accepted: [op.id], changes: [op] });
  expect((await learner.call("GET", "/health")).body).toEqual({ status: "ok" });
});

onSqlite("a locked SQLite file gives 503, and the same op is taken afterwards", async () => {
  const { server, learner } = await serve();
  const op = review();
  const reply = await withTables(server.database, (db) =>
    db.transaction().execute(() => learner.call("POST", "/sync", [op])),
  );
  expect(reply).toMatchObject(UNAVAILABLE);
  expect(reply.headers.get("retry-after")).toBe("5");
  expect(await learner.sync([op])).toMatchObject({ accepted: [op.id], changes: [op] });
});

test("a sync that fails halfway stores nothing, and the log holds the fault but no secret", async () => {
  let log = "";
  const { server, store, learner, stranger } = await serve({ logTo: { write: (line) => (log += line) } });
  const rename = (from, to) =>
    withTables(server.database, (db) => sql.raw(`alter table ${from} rename to ${to}`).execute(db));

  await rename("history_marks", "gone");
  expect((await learner.call("POST", "/sync", [review()])).body).toEqual({
    code: "internal",
    message: "Something went wrong on the server.",
  });
  await rename("gone", "history_marks");
  expect(await learner.history()).toEqual([]);

  await rename("sessions", "gone");
  await expect(stranger.signIn("dana@example.com")).rejects.toThrow("500");
  expect((await learner.refresh(learner.refreshToken)).status).toBe(500);
  expect(log).toMatch(/POST \/sync.*\n.*POST \/auth\/signin.*\n.*POST \/auth\/refresh/);
  for (const secret of [
    PASSWORD,
    "dana@",
    "argon2id",
    learner.accessToken,
    learner.refreshToken,
    await store.signingSecret(),
  ]) {
    expect(log).not.toContain(secret);
  }
});
