import { randomUUID } from "node:crypto";
import Sqlite from "better-sqlite3";
import { CONTENT_MIGRATIONS } from "@/lib/db/content/schema";
import { Database, type SqlDriver, type SqlValue } from "@/lib/db/database";
import type { LearnerDb } from "@/lib/db/learner/learner-db";
import { LEARNER_MIGRATIONS } from "@/lib/db/learner/schema";

/** better-sqlite3 binds `?1` by name, and its errors come from outside jest's sandbox. */
export function testDriver(connection: Sqlite.Database = new Sqlite(":memory:")): SqlDriver {
  const prepared = new Map<string, Sqlite.Statement>();
  const prepare = (text: string) => prepared.get(text) ?? prepared.set(text, connection.prepare(text)).get(text)!;
  const bound = (text: string, params: SqlValue[] = []) =>
    /\?\d/.test(text) ? [Object.fromEntries(params.map((value, index) => [index + 1, value]))] : params;
  const attempt = <Result>(work: () => Result) =>
    Promise.resolve()
      .then(work)
      .catch((error: Error) => Promise.reject(new Error(error.message)));

  return {
    all: <Row>(text: string, params?: SqlValue[]) => attempt(() => prepare(text).all(...bound(text, params)) as Row[]),
    run: (text, params) => attempt(() => void prepare(text).run(...bound(text, params))),
    script: (statements) => attempt(() => void connection.exec(statements)),
    close: () => attempt(() => void connection.close()),
  };
}

export function openTestContentDb(driver = testDriver()): Promise<Database> {
  return Database.open(driver, CONTENT_MIGRATIONS);
}

/** The app's own data layer, on a database in memory. */
export async function openTestLearnerDb({
  driver = testDriver(),
  ...overrides
}: Partial<LearnerDb> & { driver?: SqlDriver } = {}): Promise<LearnerDb> {
  return {
    database: await Database.open(driver, LEARNER_MIGRATIONS),
    userId: randomUUID(),
    now: () => new Date(),
    newId: randomUUID,
    onEdit: () => undefined,
    ...overrides,
  };
}
