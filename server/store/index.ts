import { sql } from "kysely";
import { ContentStore } from "./content";
import { FeedStore } from "./feed";
import { MediaStore } from "./media";
import { migrate } from "./migrations";
import type { Connection } from "./tables";

export type { UnpublishedBundle, UnpublishedItem } from "./bundle-records";
export type { MediaFile } from "./media";

export interface StoreOptions {
  /** Where the SQLite file lives. Unused with a `databaseUrl`. */
  dataDir: string;
  databaseUrl?: string;
  /** False lets SQLite skip waiting for the disk, for data that need not outlive a power cut. */
  durable?: boolean;
}

export interface Store {
  content: ContentStore;
  feed: FeedStore;
  media: MediaStore;
  /** Fails when the database does not answer. */
  ping(): Promise<void>;
  close(): Promise<void>;
}

async function connect({ dataDir, databaseUrl, durable = true }: StoreOptions): Promise<Connection> {
  if (databaseUrl !== undefined) return (await import("./postgres")).connectPostgres(databaseUrl);
  return (await import("./sqlite")).connectSqlite(dataDir, durable);
}

export async function openStore(options: StoreOptions): Promise<Store> {
  const connection = await connect(options);
  await migrate(connection);
  const { db } = connection;
  const content = new ContentStore(db);
  return {
    content,
    feed: new FeedStore(db, content),
    media: new MediaStore(db),
    ping: async () => void (await sql`select 1`.execute(db)),
    close: () => db.destroy(),
  };
}
