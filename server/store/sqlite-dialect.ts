import type Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from "kysely";

const CACHED_STATEMENTS = 200;

/** A writer takes the lock at once: SQLite will not wait for a lock that is asked for after a read. */
class EagerLockDriver extends SqliteDriver {
  constructor(private readonly database: Sqlite.Database) {
    super({ database: withStatementCache(database) });
  }

  /** On a full disk SQLite has rolled back already, and trying again would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }

  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** Kysely prepares every query afresh, which costs more than running most of ours. */
function withStatementCache(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(text) {
      if (statements.size > CACHED_STATEMENTS) statements.clear();
      const statement = statements.get(text) ?? database.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

export function sqliteDialect(database: Sqlite.Database): Dialect {
  return Object.assign(new SqliteDialect({ database }), { createDriver: () => new EagerLockDriver(database) });
}
