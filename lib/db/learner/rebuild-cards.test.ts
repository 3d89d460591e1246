import { randomUUID } from "node:crypto";
import { openTestLearnerDb } from "@/tests/support/app-database";
import { readDueSummary } from "./due-cards";
import { readWordHistory } from "./reviews";
import { savedWordId } from "./saved-words";
import { applySyncReply } from "./sync-queue";

const createdAt = "2026-01-01T00:00:00.000Z";
let db;
beforeEach(async () => void (db = await openTestLearnerDb()));

const opOf = (table, row) => ({ id: randomUUID(), table, rowId: row.id, op: "upsert", createdAt, row });
const saved = (lexemeId) => opOf("SavedWord", { id: savedWordId(db.userId, lexemeId), lexemeId, createdAt });
const forgotten = (lexemeId) =>
  opOf("ReviewLog", {
    id: randomUUID(),
    savedWordId: savedWordId(db.userId, lexemeId),
    grade: 0,
    reviewedAt: createdAt,
  });
const download = (changes, hasMore) =>
  applySyncReply(db, { accepted: [], rejected: [], changes, cursor: "1", hasMore });

test("words from the early pages of a download get their cards with the last, even an empty one", async () => {
  const words = Array.from({ length: 450 }, (_, index) => `word-${index}`);
  await download(words.map(saved), true);
  await download(words.map(forgotten), true);
  expect(await readDueSummary(db)).toMatchObject({ dueCount: 0, partlyDownloaded: 1 });
  await download([], false);
  expect(await readDueSummary(db)).toMatchObject({ dueCount: 450, partlyDownloaded: 0 });
  expect((await readWordHistory(db, "word-0")).card).toMatchObject({ state: "learning", lapses: 1 });
});

test("a card that is already here follows each page at once", async () => {
  await download([saved("a"), saved("b")], false);
  await download(
    [forgotten("a"), { ...saved("b"), op: "delete", row: undefined, createdAt: "2026-02-01T00:00:00.000Z" }],
    true,
  );
  expect((await readWordHistory(db, "a")).card.lapses).toBe(1);
  expect(await readWordHistory(db, "b")).toBeNull();
});
