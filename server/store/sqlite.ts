import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { Kysely, sql, type CompiledQuery } from "kysely";
import type { RowName } from "./history";
import { sqliteDialect } from "./sqlite-dialect";
import { nameHashOf, sqliteHistory } from "./sqlite-history";
import type { Connection, Tables } from "./tables";

export const DATABASE_FILE = "hebrew-learning.db";
/** A checkpoint holds up every request. At the default of 1,000 pages, one comes every few dozen syncs. */
export const CHECKPOINT_PAGES = 8000;
const BUSY_TIMEOUT_MS = 5000;

/** Changing the journal ignores the busy timeout, so two processes that start together must take turns. */
async function switchToWal(database: Sqlite.Database): Promise<void> {
  const deadline = Date.now() + BUSY_TIMEOUT_MS;
  for (;;) {
    try {
      database.pragma("journal_mode = wal");
      return;
    } catch (error) {
      if ((error as { code?: string }).code !== "SQLITE_BUSY" || Date.now() > deadline) throw error;
      await sleep(20);
    }
  }
}

/** The file holds password hashes and the signing secret, so only its owner may read it. */
function createPrivately(file: string): void {
  mkdirSync(path.dirname(file), { recursive: true });
  try {
    // Never open a file that exists: closing it would drop this process's SQLite locks on it.
    closeSync(openSync(file, "wx", 0o600));
  } catch (error) {
    if ((error as { code?: string }).code !== "EEXIST") throw error;
  }
}

export async function connectSqlite(
  dataDir: string,
  { durable, mustExist }: { durable: boolean; mustExist: boolean },
): Promise<Connection> {
  const file = path.join(dataDir, DATABASE_FILE);
  if (mustExist && !existsSync(file)) throw new Error("there is none. Set DATA_DIR to the server's data folder.");
  createPrivately(file);
  const database = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  await switchToWal(database);
  database.pragma(`synchronous = ${durable ? "full" : "off"}`);
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  database.pragma("secure_delete = on");
  // Only a migration calls it, so the file stays usable with any SQLite tool.
  database.function("name_hash_of", (table: RowName["table"], rowId: string) => nameHashOf({ table, rowId }));

  const db = new Kysely<Tables>({ dialect: sqliteDialect(database) });
  const connection: Connection = {
    engine: "sqlite",
    db,
    prepare<Row>(_name: string, query: CompiledQuery<Row>) {
      const statement = database.prepare<unknown[], Row>(query.sql);
      // During another request's transaction it waits its turn, so that it never sees what is not committed.
      return async (...parameters) =>
        database.inTransaction
          ? (await db.executeQuery<Row>({ ...query, parameters })).rows
          : statement.all(parameters);
    },
    history: () => sqliteHistory(connection, database),
    copyTo: async (target) => void (await sql`vacuum into ${target}`.execute(db)),
    scrub: async () => void (await sql`pragma wal_checkpoint(truncate)`.execute(db)),
  };
  return connection;
}
