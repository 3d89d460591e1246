import { once } from "node:events";
import { readdirSync } from "node:fs";
import { request } from "node:http";
import path from "node:path";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { openStore } from "@/server/store";
import { createTestDatabase } from "../support/test-server";
import { clientFor } from "./support/client";
import { bundle } from "./support/command";
import { article, verbs } from "./support/content";
import { afterTest } from "./support/fixture";
import { killDuringSyncs } from "./support/kills";
import { review, reviews } from "./support/ops";

const EMAIL = "dana@example.com";
let cli;
let database;

beforeAll(() => void (cli = bundle("cli/main.ts")));
afterAll(() => cli.remove());
beforeEach(async () => {
  database = await createTestDatabase();
  afterTest(database.remove);
});

async function start() {
  const server = await cli.serve(database);
  afterTest(() => server.stop());
  return server;
}

/** Follows a cursor while `writing` goes on, and to the end once it is over. */
async function follow(writing, readPage) {
  let isWriting = true;
  const written = writing.finally(() => (isWriting = false));
  for (let cursor, isLast = false; !isLast;) {
    const wasWriting = isWriting;
    const page = await readPage(cursor);
    cursor = page.cursor;
    isLast = !wasWriting && !page.hasMore;
  }
  return written;
}

describe("two processes that start at once on an empty database", () => {
  async function startTwo() {
    const servers = await Promise.all([start(), start()]);
    const { accessToken } = await clientFor(servers[0].url).signIn(EMAIL);
    return servers.map(({ url }) => clientFor(url, accessToken));
  }

  test("never make a sync cursor skip a row", async () => {
    const clients = await startTwo();
    const writers = [0, 1, 2, 3, 4, 5].map(async (writer) => {
      const accepted = [];
      for (let turn = 0, cursor; turn < 15; turn++) {
        const reply = await clients[writer % 2].sync(reviews(writer % 3 ? 1 : 30), cursor);
        accepted.push(...reply.accepted);
        cursor = reply.cursor;
      }
      return accepted;
    });
    const seen = [];
    const accepted = await follow(Promise.all(writers), async (cursor) => {
      const page = await clients[seen.length % 2].sync([], cursor);
      expect(page.restarted).toBeUndefined();
      seen.push(...page.changes.map(({ id }) => id));
      return page;
    });
    expect(seen.sort()).toEqual(accepted.flat().sort());
  });

  test("never make a feed cursor skip what is being published", async () => {
    const clients = await startTwo();
    const store = await openStore(database);
    afterTest(() => store.close());
    const publishers = [1, 5, 100].map(async (size) => {
      const published = [];
      for (let turn = 0; turn < 8; turn++) {
        const words = Array.from({ length: size }, (_, n) => `${size}-${turn}-${n}`);
        await store.content.publish(verbs(words));
        await store.content.publish(article(`${size}-${turn}`, "2020-01-01"));
        published.push(...words, `${size}-${turn}`);
        await sleep(2);
      }
      return published;
    });
    const seen = [];
    const published = await follow(Promise.all(publishers), async (cursor) => {
      const page = await clients[seen.length % 2].feed(cursor);
      seen.push(...[...page.items, ...page.lexemes].map(({ id }) => id));
      return page;
    });
    expect(seen.sort()).toEqual([...published.flat(), "katav"].sort());
  });
});

test("nothing acknowledged is lost when the server is killed during syncs", async () => {
  const result = await killDuringSyncs(cli, database, 3);
  expect(result.acknowledged).toBeGreaterThan(0);
  expect(result).toMatchObject({ found: result.acknowledged, halfStoredSyncs: false, restarts: 0 });
});

test("on SIGTERM the server finishes the sync in flight, then exits cleanly", async () => {
  const server = await start();
  const { accessToken } = await clientFor(server.url).signIn(EMAIL);
  const headers = {
    authorization: `Bearer ${accessToken}`,
    "content-type": "application/json",
    expect: "100-continue",
  };
  const upload = request(`${server.url}/sync`, { method: "POST", headers });
  await once(upload, "continue");

  const stopped = server.stop("SIGTERM");
  while (await fetch(`${server.url}/health`).catch(() => false)) await sleep(10);
  const op = review();
  const [reply] = await once(upload.end(JSON.stringify([op])), "response");
  expect(await json(reply)).toMatchObject({ accepted: [op.id] });
  expect((await stopped).exitCode).toBe(0);
});

test("serve names what is wrong with its settings, but not a password", async () => {
  const { port } = new URL((await start()).url);
  const cases = [
    [{ PORT: port }, `Port ${port} is already in use`],
    [{ PORT: "http" }, 'PORT must be from 0 to 65535, not "http"'],
    [{ DATABASE_URL: "mysql://school:hunter2@127.0.0.1/hebrew" }, "DATABASE_URL must look like postgres://"],
    [{ DATABASE_URL: "", DATA_DIR: __filename }, `Cannot open the database in ${__filename}`],
  ];
  for (const [env, message] of cases) {
    const { exitCode, output } = await cli.run(["serve"], database, env).ended;
    expect([exitCode, output]).toEqual([1, expect.stringContaining(message)]);
    expect(output).not.toMatch(/hunter2|\n\s+at /);
  }
});

test("reset-password and backup work beside a running server", async () => {
  const client = clientFor((await start()).url);
  const { refreshToken } = await client.signIn(EMAIL);
  const made = await cli.run(["reset-password", EMAIL], database).ended;
  expect((await client.refresh(refreshToken)).status).toBe(401);
  expect((await client.signIn(EMAIL, /New password: (\S+)/.exec(made.output)[1])).created).toBe(false);

  const given = cli.run(["reset-password", EMAIL, "--stdin"], database);
  given.child.stdin.end("my own choice\r\n");
  expect((await given.ended).output).not.toContain("my own choice");
  expect((await client.signIn(EMAIL, "my own choice")).created).toBe(false);

  const unknown = await cli.run(["reset-password", "nobody@example.com"], database).ended;
  expect(unknown).toEqual({ exitCode: 1, output: expect.stringContaining("No account has the email") });

  const folder = path.join(database.dataDir, "backups/");
  expect((await cli.run(["backup", folder], database).ended).exitCode).toBe(0);
  expect(readdirSync(folder)).toEqual([expect.stringMatching(/^hebrew-learning-\d{8}T\d{6}Z\.(db|dump)$/)]);
});

test("backup refuses a folder that holds no database", async () => {
  const { dataDir } = database;
  const result = await cli.run(["backup", path.join(dataDir, "copy.db")], { dataDir }).ended;
  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("there is none") });
  expect(readdirSync(dataDir)).toEqual([]);
});
