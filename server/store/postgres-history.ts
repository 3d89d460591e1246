import { CompiledQuery } from "kysely";
import { VERSION_COLUMNS, type History, type StoredVersion } from "./history";
import type { Connection } from "./tables";

/** Not prepared: a plan kept from a short history would read the whole of a long one. */
const FIND_VERSIONS = `select ${VERSION_COLUMNS} from learner_rows where learner = $1 and row_id = any($2)`;

/** One statement, because each trip to the database counts. */
const WRITE = `
  with head as (
    update learners set sequence = $3, mark = $4, stored_bytes = stored_bytes + $5
    where key = $1 and sequence = $2 and stored_bytes <= $6 returning key),
  stored as (
    insert into learner_rows select row.* from head, json_populate_recordset(null::learner_rows, $7) as row
    on conflict (learner, row_id, table_name) do update set sequence = excluded.sequence, op_id = excluded.op_id,
      op = excluded.op, created_at = excluded.created_at, body = excluded.body)
  insert into history_marks (learner, sequence, mark) select key, $3, $4 from head returning mark`;

export function postgresHistory(connection: Connection): History {
  const write = connection.prepare("write history", CompiledQuery.raw(WRITE));
  return {
    async versionsOf(learner, names) {
      const query = CompiledQuery.raw(FIND_VERSIONS, [learner, names.map(({ rowId }) => rowId)]);
      return (await connection.db.executeQuery(query)).rows as StoredVersion[];
    },
    write: async ({ learner, start, head, addedBytes, fitsAfterBytes, rows }) =>
      (await write(learner, start, head.sequence, head.mark, addedBytes, fitsAfterBytes, JSON.stringify(rows))).length >
      0,
  };
}
