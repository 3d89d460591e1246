import type { CompiledQuery, Generated, Kysely } from "kysely";
import type { History, LearnerRow } from "./history";

/** SQLite has no booleans, so both databases use numbers. */
type Flag = 0 | 1;

export interface ContentRecord {
  kind: "item" | "lexeme" | "notice";
  id: string;
  /** The record's updatedAt in milliseconds, unique and increasing: its place in the feed. */
  stamp: number;
  /** The day in Jerusalem from which it may be seen: an item's own, or that of a notice's target. */
  day: string | null;
  /** Set until the record has been given a fresh stamp on or after its day. */
  held: Flag;
  /** Whether a device may hold a copy, and so must be told when it goes. */
  was_out: Flag;
  withdrawn: Flag;
  target_id: string | null;
  digest: string;
  body_bytes: number;
  /** JSON: an item's or a notice's own fields. */
  header: string | null;
  /** JSON: the lists of a ContentBundle that travel with the record. */
  body: string | null;
}

export interface FeedHead {
  /** The newest record's. */
  stamp: number;
  /** The earliest day of any record that is held. */
  next_release_day: string | null;
}

export interface Tables {
  schema_version: { version: number };
  secrets: { name: string; value: string };
  feed_head: FeedHead;
  content_records: ContentRecord;
  media: { name: string; size: number; bytes: Buffer };
  media_recipes: { digest: string; name: string };
  learners: {
    key: Generated<number>;
    id: string;
    email: string;
    password_hash: string;
    sequence: Generated<number>;
    mark: Generated<number>;
    stored_bytes: Generated<number>;
  };
  closed_accounts: { digest: string };
  sessions: { id: string; learner: number; token_digest: string; previous_digest: string | null; expires_at: number };
  password_attempts: { learner: number; address: string; attempts: number; expires_at: number };
  learner_rows: LearnerRow;
  history_marks: { learner: number; sequence: number; mark: number };
}

export type Queries = Kysely<Tables>;

/** An open database, with the few things that SQLite and PostgreSQL do differently. */
export interface Connection {
  engine: "sqlite" | "postgres";
  db: Queries;
  /** For a query that runs so often that building and planning it each time would show. */
  prepare<Row>(name: string, query: CompiledQuery<Row>): (...parameters: unknown[]) => Promise<Row[]>;
  /** For use once the schema is up to date. */
  history(): History;
  /** Writes a consistent copy to a new file, while others go on writing. */
  copyTo(file: string): Promise<void>;
  /** Clears deleted rows out of the files that still hold them, where the engine allows. */
  scrub(): Promise<void>;
}
