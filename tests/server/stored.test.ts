import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { sql } from "kysely";
import { openStore } from "@/server/store";
import { bytesOf, MARK_BYTES } from "@/server/store/history";
import { DATABASE_FILE } from "@/server/store/sqlite";
import { createTestDatabase, TEST_DATABASE_URL } from "../support/test-server";
import { clientFor } from "./support/client";
import { everyRow, withTables } from "./support/database";
import { afterTest, serve } from "./support/fixture";
import { deletion } from "./support/ops";

/** Databases as earlier releases left them, each beside what its devices knew. Add one for each schema; change none. */
const STORED = path.join(__dirname, "stored");
const samples = readdirSync(STORED).filter((file) => file.endsWith(TEST_DATABASE_URL ? ".postgres" : ".sqlite"));

async function emptyDatabase() {
  const database = await createTestDatabase();
  afterTest(database.remove);
  return database;
}

test.each(samples)("%s opens whole", async (sample) => {
  const file = path.join(STORED, sample);
  const known = JSON.parse(readFileSync(`${file}.json`, "utf8"));
  const database = await emptyDatabase();
  if (database.databaseUrl === undefined) copyFileSync(file, path.join(database.dataDir, DATABASE_FILE));
  else await withTables(database, (db) => sql.raw(readFileSync(file, "utf8")).execute(db));
  const { server, store, clock, stranger } = await serve({ database, lifetimes: { accessSeconds: 1e6 } });

  expect(await stranger.signIn("dana@example.com")).toMatchObject({ created: false, userId: known.userId });
  expect((await stranger.refresh(known.deletedRefreshToken)).code).toBe("account_deleted");
  const phone = clientFor(server.url, (await stranger.refresh(known.refreshToken)).body.accessToken);
  expect(await phone.history()).toEqual(known.history);
  expect((await phone.sync([], known.cursor)).changes).toEqual(known.history.slice(-1));
  expect(await phone.feed()).toEqual(known.feed);

  const clip = (await store.media.findByRecipe(["say shalom"])).get("say shalom");
  expect(await (await fetch(server.url + clip)).text()).toBe("sound");
  clock.advance(86_400);
  expect((await phone.feed(known.feed.cursor)).items).toMatchObject([{ id: "tomorrow" }]);

  const tombstones = known.history.map((op) => deletion(op, "2030-01-01T00:00:00.000Z"));
  await phone.sync(tombstones);
  expect(await phone.history()).toEqual(tombstones);
  const { learners, learner_rows: rows, history_marks: marks } = await everyRow(database);
  const bytes = rows.reduce((sum, row) => sum + bytesOf(row), marks.length * MARK_BYTES);
  expect(learners).toContainEqual(expect.objectContaining({ id: known.userId, stored_bytes: bytes }));
});

test("a database from a newer release is refused, and left as it was", async () => {
  const database = await emptyDatabase();
  await (await openStore(database)).close();
  await withTables(database, (db) =>
    sql`insert into schema_version select max(version) + 1 from schema_version`.execute(db),
  );
  const before = await everyRow(database);
  await expect(openStore(database)).rejects.toThrow("written by a newer release");
  expect(await everyRow(database)).toEqual(before);
});
