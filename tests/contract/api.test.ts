import { randomUUID } from "node:crypto";
import { createHttpApi } from "@/lib/api/http-api";
import { MemoryApi } from "@/lib/api/memory-api";
import { fixtureContent } from "../support/fixture-content";
import { startTestServer } from "../support/test-server";

const content = fixtureContent();
const notice = { id: "welcome", title: "Welcome", body: "Good to see you.", publishedAt: new Date().toISOString() };
const clip = new Uint8Array([1, 2, 3]);

const BACKENDS = {
  async "the real backend"() {
    const { url, store, close } = await startTestServer();
    await store.content.publish(content);
    await store.content.addNotice(notice);
    const [clipUrl] = await store.media.put([{ bytes: clip, extension: "mp3" }]);
    return { api: createHttpApi(url), clipUrl, withdraw: (id) => store.content.withdraw(id), close };
  },
  async "the stand-in"() {
    const api = new MemoryApi(content, { notices: [notice] });
    api.mediaFiles.set("/media/clip.mp3", clip);
    return { api, clipUrl: "/media/clip.mp3", withdraw: (id) => api.publish({ withdrawn: [id] }), close() {} };
  },
};

const refused = (status, code = expect.any(String)) => ({ failure: "refused", refusal: { status, code } });
const at = (minute) => new Date(Date.UTC(2027, 0, 4, 8, minute)).toISOString();
const ids = (records) => records.map(({ id }) => id).sort();

describe.each(Object.keys(BACKENDS))("%s", (name) => {
  let backend, api, credentials, learner, token;

  beforeEach(async () => {
    backend = await BACKENDS[name]();
    api = backend.api;
    credentials = { email: "dana@example.com", password: "correct horse" };
    learner = await api.signIn(credentials);
    token = learner.accessToken;
  });
  afterEach(() => backend.close());

  const settingsOp = (minute, dailyLimit, id = randomUUID()) => ({
    id,
    table: "Settings",
    rowId: learner.userId,
    op: "upsert",
    createdAt: at(minute),
    row: { userId: learner.userId, nikudOn: true, audioRate: 1, dailyLimit },
  });

  function logOp(minute) {
    const row = {
      id: randomUUID(),
      savedWordId: randomUUID(),
      grade: 2,
      reviewedAt: at(minute),
      promptType: "meaning",
    };
    return { id: randomUUID(), table: "ReviewLog", rowId: row.id, op: "upsert", createdAt: at(minute), row };
  }

  async function wholeFeed(since = undefined) {
    const pages = [await api.feed(token, since)];
    while (pages.at(-1).hasMore) pages.push(await api.feed(token, pages.at(-1).cursor));
    return { all: (list) => pages.flatMap((page) => page[list]), cursor: pages.at(-1).cursor };
  }

  test("an unknown email makes an account, which any spelling of that email finds again", async () => {
    expect(learner.created).toBe(true);
    const again = await api.signIn({ ...credentials, email: " Dana@Example.com " });
    expect(again).toMatchObject({ created: false, userId: learner.userId });
  });

  test("a refresh gives working tokens, until sign-out", async () => {
    const renewed = await api.refresh(learner.refreshToken);
    expect(renewed.userId).toBe(learner.userId);
    expect((await api.sync(renewed.accessToken, [])).changes).toEqual([]);
    await api.signOut(renewed.refreshToken);
    await expect(api.refresh(renewed.refreshToken)).rejects.toMatchObject(refused(401));
  });

  test("a made-up token gets a 401", async () => {
    await expect(api.feed("made-up")).rejects.toMatchObject(refused(401));
    await expect(api.sync("made-up", [])).rejects.toMatchObject(refused(401));
  });

  test("the feed gives everything once, and then only what changed", async () => {
    const first = await wholeFeed();
    for (const list of ["items", "sentences", "tokens", "lexemes"])
      expect(ids(first.all(list))).toEqual(ids(content[list]));
    expect(first.all("conjugations")).toEqual(content.conjugations);
    expect(first.all("notices")).toEqual([notice]);

    await backend.withdraw("hello");
    const second = await wholeFeed(first.cursor);
    expect(second.all("items")).toEqual([]);
    expect(second.all("withdrawn")).toEqual(["hello"]);
  });

  test("an item comes with its own entries, and a withdrawn one is a 404", async () => {
    const song = await api.item(token, "hello");
    expect(ids(song.sentences)).toEqual(["hello.1", "hello.2"]);
    expect(ids(song.lexemes)).toEqual(["shalom-peace", "shulkhan-table", "yeled-boy"]);
    await backend.withdraw("hello");
    await expect(api.item(token, "hello")).rejects.toMatchObject(refused(404, "not_found"));
  });

  test("lexemes come with their conjugations, and unknown ids are left out", async () => {
    const reply = await api.lexemes(token, ["katav-write", "unknown"]);
    expect(ids(reply.lexemes)).toEqual(["katav-write"]);
    expect(reply.conjugations).toEqual(content.conjugations);
  });

  test("media comes whole, or is a 404", async () => {
    expect([...(await api.media(backend.clipUrl))]).toEqual([...clip]);
    await expect(api.media(`/media/${"0".repeat(32)}.mp3`)).rejects.toMatchObject(refused(404));
  });

  test("the last write wins, ties go to the greater op id, and a loser or a repeat is still accepted", async () => {
    const ops = [settingsOp(2, 20, "b"), settingsOp(2, 30, "a"), settingsOp(1, 40, "c"), settingsOp(2, 20, "b")];
    for (const op of ops) expect((await api.sync(token, [op])).accepted).toEqual([op.id]);
    expect((await api.sync(token, [])).changes).toMatchObject([{ table: "Settings", row: { dailyLimit: 20 } }]);
  });

  test("a download follows the cursor, not the clock", async () => {
    const { cursor } = await api.sync(token, [logOp(30)]);
    const slow = logOp(1);
    await api.sync(token, [slow]);
    expect(ids((await api.sync(token, [], cursor)).changes)).toEqual([slow.id]);
  });

  test("a deleted log stays deleted", async () => {
    const log = logOp(9);
    await api.sync(token, [{ id: randomUUID(), table: "ReviewLog", rowId: log.rowId, op: "delete", createdAt: at(1) }]);
    expect((await api.sync(token, [log])).changes).toMatchObject([{ rowId: log.rowId, op: "delete" }]);
  });

  test("a malformed op is rejected by itself", async () => {
    const [bad, good] = [settingsOp(1, 9999), logOp(2)];
    const reply = await api.sync(token, [bad, good]);
    expect(reply.accepted).toEqual([good.id]);
    expect(reply.rejected).toMatchObject([{ id: bad.id, code: "malformed_op" }]);
  });

  test("one learner's rows never reach another", async () => {
    await api.sync(token, [logOp(1)]);
    const other = await api.signIn({ ...credentials, email: "noam@example.com" });
    expect((await api.sync(other.accessToken, [])).changes).toEqual([]);
  });

  test("a notice marked seen reaches the learner's devices", async () => {
    await api.markNoticeSeen(token, notice.id);
    expect((await api.sync(token, [])).changes).toMatchObject([{ table: "NoticeSeen", rowId: notice.id }]);
  });

  test("deleting closes the account and frees the email", async () => {
    await api.sync(token, [logOp(1)]);
    await api.deleteAccount(token);
    await expect(api.feed(token)).rejects.toMatchObject(refused(401, "account_deleted"));
    await expect(api.refresh(learner.refreshToken)).rejects.toMatchObject(refused(401, "account_deleted"));

    const fresh = await api.signIn(credentials);
    expect(fresh.created).toBe(true);
    expect((await api.sync(fresh.accessToken, [])).changes).toEqual([]);
  });
});
