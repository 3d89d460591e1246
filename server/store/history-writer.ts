import { sql } from "kysely";
import type { HistoryHead } from "./sync-cursor";
import type { Connection, LearnerRow } from "./tables";

/**
 * Stores rows, and moves the learner's history from `start` to `head`, all or nothing. False, with nothing stored,
 * when the history no longer ends at `start`. So writers in any process commit in order, and no cursor skips a row.
 */
export type HistoryWriter = (learner: number, start: number, head: HistoryHead, rows: LearnerRow[]) => Promise<boolean>;

const COLUMNS = ["learner", "sequence", "table_name", "row_id", "op_id", "op", "created_at", "body"] as const;

const upsert = (source: string) => `
  insert into learner_rows (${COLUMNS.join(", ")}) ${source}
  on conflict (learner, row_id, table_name) do update set sequence = excluded.sequence, op_id = excluded.op_id,
    op = excluded.op, created_at = excluded.created_at, body = excluded.body`;

/** One statement, because each trip to the database counts. */
function onPostgres(connection: Connection): HistoryWriter {
  const statement = sql.raw(`
    with head as (update learners set sequence = $3, mark = $4 where key = $1 and sequence = $2 returning key),
    stored as (${upsert("select row.* from head, json_populate_recordset(null::learner_rows, $5) as row")})
    insert into history_marks (learner, sequence, mark) select key, $3, $4 from head returning mark`);
  const write = connection.prepare("write history", statement.compile(connection.db));
  return async (learner, start, { sequence, mark }, rows) =>
    (await write(learner, start, sequence, mark, JSON.stringify(rows))).length > 0;
}

function onSqlite({ db }: Connection): HistoryWriter {
  const writeRow = sql.raw(upsert(`values (${COLUMNS.map(() => "?").join(", ")})`)).compile(db);
  return (learner, start, head, rows) =>
    db.transaction().execute(async (tx) => {
      const move = tx.updateTable("learners").set(head).where("key", "=", learner).where("sequence", "=", start);
      if ((await move.executeTakeFirst()).numUpdatedRows === 0n) return false;
      for (const row of rows) await tx.executeQuery({ ...writeRow, parameters: COLUMNS.map((column) => row[column]) });
      await tx
        .insertInto("history_marks")
        .values({ learner, ...head })
        .execute();
      return true;
    });
}

export function createHistoryWriter(connection: Connection): HistoryWriter {
  return connection.engine === "postgres" ? onPostgres(connection) : onSqlite(connection);
}
