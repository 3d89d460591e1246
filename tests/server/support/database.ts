import { sql } from "kysely";
import type { StoreOptions } from "@/server/store";
import { connectPostgres } from "@/server/store/postgres";
import { connectSqlite } from "@/server/store/sqlite";
import type { Queries } from "@/server/store/tables";

/** Reaches the tables themselves, behind the store's back. */
export async function withTables<Result>(
  { dataDir, databaseUrl }: StoreOptions,
  work: (db: Queries) => Promise<Result>,
): Promise<Result> {
  const { db } =
    databaseUrl === undefined
      ? await connectSqlite(dataDir, { durable: false, mustExist: true })
      : connectPostgres(databaseUrl);
  return work(db).finally(() => db.destroy());
}

/** Every row of every table, by the table's name. */
export function everyRow(database: StoreOptions): Promise<Record<string, unknown[]>> {
  return withTables(database, async (db) => {
    const rows: Record<string, unknown[]> = {};
    for (const { name } of await db.introspection.getTables()) {
      rows[name] = (await sql`select * from ${sql.table(name)}`.execute(db)).rows;
    }
    return rows;
  });
}
