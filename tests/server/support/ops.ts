import { randomUUID } from "node:crypto";
import type { SyncOp } from "@/domain/wire/sync";

export const NOON = "2027-03-01T12:00:00.000Z";

export function savedWord(userId: string, id: string = randomUUID(), createdAt = NOON): SyncOp {
  const row = { id, userId, lexemeId: "שָׁלוֹם", createdAt, updatedAt: createdAt };
  return { id: randomUUID(), table: "SavedWord", rowId: id, op: "upsert", createdAt, row };
}

export function review(savedWordId: string = randomUUID(), createdAt = NOON): SyncOp {
  const id = randomUUID();
  const row = {
    id,
    savedWordId,
    grade: 2,
    reviewedAt: createdAt,
    promptType: "meaning",
    localDay: createdAt.slice(0, 10),
    updatedAt: createdAt,
  } as const;
  return { id: randomUUID(), table: "ReviewLog", rowId: id, op: "upsert", createdAt, row };
}

export function card(savedWordId: string, createdAt = NOON): SyncOp {
  const row = {
    savedWordId,
    state: "review",
    ease: 2.5,
    intervalDays: 1,
    dueAt: createdAt,
    reps: 1,
    lapses: 0,
    updatedAt: createdAt,
  } as const;
  return { id: randomUUID(), table: "Card", rowId: savedWordId, op: "upsert", createdAt, row };
}

export function settings(userId: string, dailyLimit: number, createdAt = NOON): SyncOp {
  const row = { userId, nikudOn: true, audioRate: 1, dailyLimit, updatedAt: createdAt } as const;
  return { id: randomUUID(), table: "Settings", rowId: userId, op: "upsert", createdAt, row };
}

export function deletion({ table, rowId }: SyncOp, createdAt = NOON): SyncOp {
  return { id: randomUUID(), table, rowId, op: "delete", createdAt };
}

export const reviews = (count: number): SyncOp[] => Array.from({ length: count }, () => review());

/** One op for each table. */
export function everyKindOfRow(userId: string): SyncOp[] {
  const word = savedWord(userId);
  const upsert = { op: "upsert", createdAt: NOON } as const;
  return [
    word,
    card(word.rowId),
    review(word.rowId),
    settings(userId, 20),
    { ...upsert, id: randomUUID(), table: "ReadMark", rowId: "a", row: { itemId: "a", userId, readAt: NOON } },
    { ...upsert, id: randomUUID(), table: "NoticeSeen", rowId: "a", row: { noticeId: "a", seenAt: NOON } },
  ];
}
