import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Client } from "pg";
import { buildServer, type ServerOptions } from "@/server/app";
import { createContext } from "@/server/context";
import { openStore, type StoreOptions } from "@/server/store";

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL as string | undefined;

export async function administerPostgres(statement: string): Promise<void> {
  const client = new Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface TestDatabase extends StoreOptions {
  remove(): Promise<void>;
}

/** An empty place for a store: a temporary folder and, for PostgreSQL, a database of its own. */
export async function createTestDatabase(postgres = TEST_DATABASE_URL !== undefined): Promise<TestDatabase> {
  const dataDir = mkdtempSync(path.join(tmpdir(), "hebrew-learning-"));
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  if (postgres) await administerPostgres(`create database ${name}`);
  return {
    dataDir,
    databaseUrl: postgres ? Object.assign(new URL(TEST_DATABASE_URL!), { pathname: name }).href : undefined,
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (postgres) await administerPostgres(`drop database if exists ${name} with (force)`);
    },
  };
}

export interface TestServerOptions extends Omit<ServerOptions, "store"> {
  /** A database that the caller owns. By default a new one is made, and removed on close. */
  database?: StoreOptions;
  /** False opens no socket, for callers that only use `app.inject`. */
  listen?: boolean;
}

/** The real server, with rate limits lifted unless `rateLimits` is given (`{}` gives the defaults). */
export async function startTestServer({ database, listen = true, ...overrides }: TestServerOptions = {}) {
  const ownDatabase = database === undefined ? await createTestDatabase() : undefined;
  const place = database ?? ownDatabase!;
  const store = await openStore({ durable: false, ...place });
  const options: ServerOptions = { store, rateLimits: false, ...overrides };
  const app = await buildServer(options);
  const url = listen ? await app.listen({ host: "127.0.0.1", port: 0 }) : "";
  const { sessions } = await createContext(options);

  return {
    url,
    store,
    app,
    database: place,
    /** A new session, and a new learner unless the email is known, without the cost of hashing a password. */
    async signUp(email = `${randomUUID()}@example.com`) {
      const account =
        (await store.accounts.create(randomUUID(), email, "")) ?? (await store.accounts.findByEmail(email));
      return (await sessions.open(account!))!;
    },
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await store.close();
      await ownDatabase?.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
