import { localDay } from "@/domain/calendar";
import type { Card, SavedWord } from "@/domain/wire/learner";
import type { SyncOp } from "@/domain/wire/sync";
import type { Sql } from "../database";
import { reviewedWordOf } from "./synced-rows";

export interface CardChange {
  wordId: string;
  /** Undefined when the word is not saved, and so loses its card. */
  saved: (Pick<SavedWord, "lexemeId" | "createdAt"> & { card: Card }) | undefined;
}

interface Changes {
  /** Each becomes the stored version of its row. */
  rows?: readonly SyncOp[];
  cards?: readonly CardChange[];
  /** Ops for the server. */
  queued?: readonly SyncOp[];
}

/** A view whose trigger spreads one insert over three tables. It is a migration, so change it only by adding another. */
export const STORE_CHANGES_SCHEMA = `
  CREATE VIEW changes_to_store (new_rows, new_cards, lost_cards, new_ops) AS SELECT NULL, NULL, NULL, NULL WHERE false;
  CREATE TRIGGER store_changes INSTEAD OF INSERT ON changes_to_store BEGIN
    INSERT INTO synced_rows
      SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
      FROM json_each(NEW.new_rows) WHERE true
      ON CONFLICT (table_name, row_id) DO UPDATE SET op_id = excluded.op_id, updated_at = excluded.updated_at,
        json = excluded.json, reviewed_word_id = excluded.reviewed_word_id;
    REPLACE INTO cards
      SELECT value ->> 0, value ->> 1, value ->> 2, value ->> '$[3].state', value ->> '$[3].dueAt', value -> 3
      FROM json_each(NEW.new_cards);
    DELETE FROM cards WHERE saved_word_id IN (SELECT value FROM json_each(NEW.lost_cards));
    INSERT INTO sync_ops (id, json) SELECT value ->> 'id', value FROM json_each(NEW.new_ops);
  END
`;

/** One statement, so it is all or nothing, and takes one trip to the database's thread. */
export function storeChanges(sql: Sql, { rows = [], cards = [], queued = [] }: Changes): Promise<void> {
  const lists = [
    rows.map((op) => [op.table, op.rowId, op.id, op.createdAt, storedRow(op), reviewedWordOf(op)]),
    cards.flatMap(({ wordId, saved }) => (saved ? [[wordId, saved.lexemeId, saved.createdAt, saved.card]] : [])),
    cards.flatMap(({ wordId, saved }) => (saved ? [] : wordId)),
    queued,
  ];
  return sql.run(
    "INSERT INTO changes_to_store VALUES (?, ?, ?, ?)",
    lists.map((list) => JSON.stringify(list)),
  );
}

function storedRow(op: SyncOp): object | null {
  if (op.op === "delete") return null;
  if (op.table !== "ReviewLog") return op.row;
  return { ...op.row, localDay: op.row.localDay ?? localDay(new Date(op.row.reviewedAt)) };
}
