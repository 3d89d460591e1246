import assert from "node:assert/strict";
import { replayCard } from "@/domain/replay";
import type { Card } from "@/domain/wire/learner";
import { readQueueStatus } from "@/lib/db/learner/sync-queue";
import { logsOn, wordsOn, type Phone } from "./phone";
import type { Study } from "./study";

/** Compares as JSON, since under jest the database's arrays come from another realm. */
function expectSame(actual: unknown, expected: unknown, fault: string): void {
  const [found, wanted] = [JSON.stringify(actual), JSON.stringify(expected)];
  assert(found === wanted, `${fault}: ${found} should be ${wanted}`);
}

/** The last phone is new, so it holds exactly what the server does. */
export async function expectConverged(phones: Phone[], { reviewed, takenBack }: Study): Promise<void> {
  const kept = [...reviewed].filter((id) => !takenBack.has(id)).sort();
  const versionsOn = ({ disk }: Phone) =>
    disk.prepare("SELECT table_name, row_id, op_id FROM synced_rows ORDER BY 1, 2").all();

  for (const phone of phones) {
    const [words, logs] = [wordsOn(phone), logsOn(phone)];
    assert.equal(new Set(words.map((word) => word.lexemeId)).size, words.length, "A word was doubled");
    expectSame(
      logs.map(({ id }) => id),
      kept,
      "A review was lost, or came back",
    );
    expectSame(versionsOn(phone), versionsOn(phones.at(-1)!), "The phones diverged");

    const cards = phone.disk.prepare<[], string>("SELECT json FROM cards ORDER BY lexeme_id").pluck().all();
    const replayed = words.map((word) =>
      replayCard(
        word,
        logs.filter((log) => log.savedWordId === word.id),
      ),
    );
    expectSame(
      cards.map((json) => JSON.parse(json) as Card),
      replayed,
      "A card is not the replay of its logs",
    );
    assert.equal(
      phone.disk.prepare("SELECT total(reviews) FROM review_days").pluck().get(),
      logs.length,
      "The daily counts are off",
    );

    const { waiting, setAside } = await readQueueStatus(phone.db);
    assert.equal(waiting + setAside, 0, "The queue did not drain");
  }
}
