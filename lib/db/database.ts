export type SqlValue = string | number | null;

export interface Sql {
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
}

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in tests. */
export interface SqlDriver extends Sql {
  script(statements: string): Promise<void>;
  close(): Promise<void>;
}

/** Runs one job at a time, because a connection has one transaction and a read must not see half of it. */
export class Database {
  private lastJob: Promise<unknown> = Promise.resolve();

  private constructor(private readonly driver: SqlDriver) {}

  /** The stored version is an index into `migrations`, which therefore only grows. */
  static async open(driver: SqlDriver, migrations: readonly string[]): Promise<Database> {
    const database = new Database(driver);
    const [stored] = await driver.all<{ user_version: number }>("PRAGMA user_version");
    const version = stored?.user_version ?? 0;
    if (version > migrations.length) throw new Error("This data was stored by a newer version. Update the app.");
    for (const [offset, migration] of migrations.slice(version).entries()) {
      await database.transaction(() => driver.script(`${migration}; PRAGMA user_version = ${version + offset + 1}`));
    }
    return database;
  }

  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]> {
    return this.enqueue(() => this.driver.all<Row>(statement, params));
  }

  /** No other job runs meanwhile, so for work that writes with one statement, this is as good as a transaction. */
  exclusively<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.enqueue(() => work(this.driver));
  }

  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      await this.driver.run("BEGIN IMMEDIATE");
      try {
        const result = await work(this.driver);
        await this.driver.run("COMMIT");
        return result;
      } catch (error) {
        // On a full disk SQLite has already rolled back, and the first error is the one that names the cause.
        await this.driver.script("ROLLBACK").catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.enqueue(() => this.driver.close());
  }

  private enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.lastJob.then(job);
    this.lastJob = result.catch(() => undefined);
    return result;
  }
}

export type Reader = Pick<Sql, "all">;

/** For a query whose one column, named `json`, holds JSON. */
export async function allParsed<Value>(sql: Reader, statement: string, params?: SqlValue[]): Promise<Value[]> {
  const rows = await sql.all<{ json: string }>(statement, params);
  return rows.map((row) => JSON.parse(row.json) as Value);
}
