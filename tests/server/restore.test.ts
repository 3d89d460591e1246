import { execFileSync } from "node:child_process";
import { copyFileSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import { DATABASE_FILE } from "@/server/store/sqlite";
import { createTestDatabase } from "../support/test-server";
import { clientFor } from "./support/client";
import { article } from "./support/content";
import { afterTest, serve } from "./support/fixture";
import { review, reviews } from "./support/ops";

/** Backs up a running server. The function it gives restores that as the manual says, and serves it. */
async function backUp({ store, database }) {
  const file = path.join(database.dataDir, "backups/copy");
  await store.backUp(file);
  return async () => {
    const restored = await createTestDatabase();
    afterTest(restored.remove);
    if (restored.databaseUrl === undefined) copyFileSync(file, path.join(restored.dataDir, DATABASE_FILE));
    else execFileSync("pg_restore", ["--no-owner", "--dbname", restored.databaseUrl, file]);
    return (await serve({ database: restored })).server;
  };
}

test("a backup holds the sessions, rows, content and media", async () => {
  const { server, store, learner } = await serve();
  const ops = reviews(3);
  const { cursor } = await learner.sync(ops);
  await store.content.publish(article("a", "2027-03-01"));
  const [clip] = await store.media.put([{ bytes: Buffer.from("sound"), extension: "mp3" }]);
  const feed = await learner.feed();

  const { url } = await (await backUp(server))();
  const phone = clientFor(url, learner.accessToken);
  expect(await phone.history()).toEqual(ops);
  expect(await phone.sync([], cursor)).not.toHaveProperty("restarted");
  expect(await phone.feed()).toEqual(feed);
  expect(await (await fetch(url + clip)).text()).toBe("sound");
});

test("a backup is private, and never replaces a file", async () => {
  const { server } = await serve();
  await backUp(server);
  await expect(backUp(server)).rejects.toThrow("already exists");
  const folder = path.join(server.database.dataDir, "backups");
  expect(readdirSync(folder)).toEqual(["copy"]);
  expect(statSync(path.join(folder, "copy")).mode & 0o077).toBe(0);
});

test.each([0, 2, 5])(
  "a phone is told of a restore, when %d rows were written since, and nothing is lost",
  async (count) => {
    const { server, learner } = await serve();
    const [kept, lost, fromTablet] = [reviews(2), reviews(2), reviews(count)];
    await learner.sync(kept);
    const restore = await backUp(server);
    const { cursor } = await learner.sync(lost);

    const phone = clientFor((await restore()).url, learner.accessToken);
    await phone.sync(fromTablet);
    const reply = await phone.sync([], cursor);
    expect(reply).toMatchObject({ restarted: true, changes: [...kept, ...fromTablet] });
    expect(await phone.sync([...kept, ...lost], reply.cursor)).not.toHaveProperty("restarted");
    expect(await phone.history()).toEqual([...kept, ...fromTablet, ...lost]);
  },
);

test("so is a phone whose op was acknowledged while its download was still far behind", async () => {
  const { server, learner } = await serve();
  for (let batch = 0; batch < 3; batch++) await learner.sync(reviews(500));
  const restore = await backUp(server);
  const { cursor, hasMore } = await learner.sync([review()]);
  expect(hasMore).toBe(true);
  expect((await clientFor((await restore()).url, learner.accessToken).sync([], cursor)).restarted).toBe(true);
});

test("an account made after the backup is not called deleted, and comes back as the same learner", async () => {
  const { server, stranger } = await serve();
  const restore = await backUp(server);
  const before = await stranger.signIn("dana@example.com");
  const { cursor } = await clientFor(server.url, before.accessToken).sync([review()]);

  const { url } = await restore();
  expect((await clientFor(url, before.accessToken).call("POST", "/sync", [])).code).toBe("session_ended");
  expect((await clientFor(url).refresh(before.refreshToken)).code).toBe("session_ended");
  const after = await clientFor(url).signIn("dana@example.com");
  expect(after.userId).toBe(before.userId);
  expect((await clientFor(url, after.accessToken).sync([], cursor)).restarted).toBe(true);
});

test("a feed cursor from before the restore skips nothing published after it", async () => {
  const { server, store, learner } = await serve();
  const restore = await backUp(server);
  for (const id of ["lost", "also lost"]) await store.content.publish(article(id, "2027-03-01"));
  const { cursor } = await learner.feed();

  const restored = await restore();
  await restored.store.content.publish(article("new", "2027-03-01"));
  expect((await clientFor(restored.url, learner.accessToken).feed(cursor)).items).toMatchObject([{ id: "new" }]);
});
