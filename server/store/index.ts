import { randomBytes } from "node:crypto";
import { sql } from "kysely";
import { LEARNER_BYTES } from "../limits";
import { AccountStore } from "./accounts";
import { backUp } from "./backup";
import { ContentStore } from "./content";
import { FeedStore } from "./feed";
import { MediaStore } from "./media";
import { migrate } from "./migrations";
import { PasswordAttemptStore } from "./password-attempts";
import { SessionStore } from "./sessions";
import { SyncStore } from "./sync";
import type { Connection, Queries } from "./tables";

export type { UnpublishedBundle, UnpublishedItem } from "./bundle-records";
export type { MediaFile } from "./media";

export interface StoreOptions {
  /** Where the SQLite file lives. Unused with a `databaseUrl`. */
  dataDir: string;
  databaseUrl?: string;
  /** False lets SQLite skip waiting for the disk, for data that need not outlive a power cut. */
  durable?: boolean;
  /** Refuses to start a new SQLite file, so that a mistyped folder is noticed. */
  mustExist?: boolean;
  /** The most that one learner may store. */
  learnerBytes?: number;
}

export interface Store {
  content: ContentStore;
  feed: FeedStore;
  media: MediaStore;
  accounts: AccountStore;
  passwordAttempts: PasswordAttemptStore;
  sessions: SessionStore;
  sync: SyncStore;
  /** Made on first use, and the same for every process that shares the database. */
  signingSecret(): Promise<string>;
  backUp(file: string): Promise<void>;
  /** Fails when the database does not answer. */
  ping(): Promise<void>;
  close(): Promise<void>;
}

async function connect({ dataDir, databaseUrl, durable = true, mustExist = false }: StoreOptions): Promise<Connection> {
  if (databaseUrl !== undefined) return (await import("./postgres")).connectPostgres(databaseUrl);
  return (await import("./sqlite")).connectSqlite(dataDir, { durable, mustExist });
}

async function signingSecret(db: Queries): Promise<string> {
  const name = "signing";
  await db
    .insertInto("secrets")
    .values({ name, value: randomBytes(32).toString("base64url") })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom("secrets").select("value").where("name", "=", name).executeTakeFirstOrThrow()).value;
}

export async function openStore(options: StoreOptions): Promise<Store> {
  let connection: Connection | undefined;
  try {
    connection = await connect(options);
    await migrate(connection);
    return storeOn(connection, options);
  } catch (error) {
    await connection?.db.destroy();
    // The URL itself is never shown, since it may hold a password.
    const place = options.databaseUrl === undefined ? `in ${options.dataDir}` : "at DATABASE_URL";
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database ${place}: ${message === "" ? code : message}`, { cause: error });
  }
}

function storeOn(connection: Connection, { learnerBytes = LEARNER_BYTES }: StoreOptions): Store {
  const { db } = connection;
  const content = new ContentStore(db);
  return {
    content,
    feed: new FeedStore(db, content),
    media: new MediaStore(db),
    accounts: new AccountStore(connection),
    passwordAttempts: new PasswordAttemptStore(db),
    sessions: new SessionStore(connection),
    sync: new SyncStore(connection, learnerBytes),
    signingSecret: () => signingSecret(db),
    backUp: (file) => backUp(connection, file),
    ping: async () => void (await sql`select 1`.execute(db)),
    close: () => db.destroy(),
  };
}
