import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { Kysely, PostgresDialect, type CompiledQuery } from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import { postgresHistory } from "./postgres-history";
import type { Connection, Tables } from "./tables";

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

async function dump(databaseUrl: string, file: string): Promise<void> {
  // Other users of the machine can read a command line, but not an environment.
  const url = new URL(databaseUrl);
  const password = url.searchParams.get("password") ?? decodeURIComponent(url.password);
  url.password = "";
  url.searchParams.delete("password");
  const env = password === "" ? process.env : { ...process.env, PGPASSWORD: password };
  try {
    await promisify(execFile)("pg_dump", ["--format=custom", "--no-password", `--file=${file}`, url.href], { env });
  } catch (error) {
    if ((error as { code?: string }).code !== "ENOENT") throw error;
    throw new Error("A PostgreSQL backup needs pg_dump. Install PostgreSQL's client tools.", { cause: error });
  }
}

export function connectPostgres(databaseUrl: string): Connection {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Error("DATABASE_URL must look like postgres://user:password@host:5432/database.");
  }
  // Our big integers are counters and milliseconds, which a number holds exactly.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: databaseUrl,
    types: parsers,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    // A process that freezes must not hold a learner's lock against the others.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // A dropped connection fails its own query and is replaced. Unheard, its event would end the process.
  const ignore = () => undefined;
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  const connection: Connection = {
    engine: "postgres",
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
    prepare:
      <Row>(name: string, query: CompiledQuery<Row>) =>
      async (...values) =>
        (await pool.query({ name, text: query.sql, values })).rows as Row[],
    history: () => postgresHistory(connection),
    copyTo: (file) => dump(databaseUrl, file),
    scrub: () => Promise.resolve(),
  };
  return connection;
}
