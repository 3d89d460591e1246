import type Sqlite from "better-sqlite3";
import { CompiledQuery } from "kysely";
import { digest } from "./digest";
import { keyOf, VERSION_COLUMNS, type History, type HistoryWrite, type RowName, type StoredVersion } from "./history";
import type { Connection } from "./tables";

/**
 * Rows are indexed by 32 bits of their name's hash. Ids are random, so a sync touches a learner's whole index, and
 * in a large database those pages come from the disk. By hash there are a quarter as many as by name.
 * Two names may share a hash, so the index is not unique: the check on the history's end keeps each row single.
 */
export const nameHashOf = (name: RowName) => parseInt(digest(keyOf(name)).slice(0, 8), 16) | 0;

export function sqliteHistory(connection: Connection, database: Sqlite.Database): History {
  const findVersions = connection.prepare(
    "versions",
    CompiledQuery.raw(`
      select ${VERSION_COLUMNS} from json_each(?) as wanted
      cross join learner_rows indexed by learner_rows_name on learner = ? and name_hash = wanted.value`) as CompiledQuery<StoredVersion>,
  );
  const moveHead = database.prepare(`
    update learners set sequence = ?, mark = ?, stored_bytes = stored_bytes + ?
    where key = ? and sequence = ? and stored_bytes <= ?`);
  const deleteRow = database.prepare("delete from learner_rows where learner = ? and sequence = ?");
  const insertRow = database.prepare(`
    insert into learner_rows (learner, sequence, table_name, row_id, op_id, op, created_at, body, name_hash)
    values (?, ?, ?, ?, ?, ?, ?, ?, ?)`);
  const insertMark = database.prepare("insert into history_marks (learner, sequence, mark) values (?, ?, ?)");

  const write = database.transaction(({ learner, start, head, rows, replaced, ...size }: HistoryWrite) => {
    const moved = moveHead.run(head.sequence, head.mark, size.addedBytes, learner, start, size.fitsAfterBytes);
    if (moved.changes === 0) return false;
    for (const sequence of replaced) deleteRow.run(learner, sequence);
    for (const { sequence, table_name: table, row_id: rowId, op_id, op, created_at, body } of rows) {
      insertRow.run(learner, sequence, table, rowId, op_id, op, created_at, body, nameHashOf({ table, rowId }));
    }
    insertMark.run(learner, head.sequence, head.mark);
    return true;
  });

  return {
    versionsOf: (learner, names) => findVersions(JSON.stringify(names.map(nameHashOf)), learner),
    // Holding the connection keeps this out of another request's open transaction.
    write: (change) => connection.db.connection().execute(() => Promise.resolve(write.immediate(change))),
  };
}
