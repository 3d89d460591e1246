export const CONTENT_FILE = "content.db";

/** The feed writes in bulk, and each page is a call to the file system. The log stays short, as a launch reads it. */
export const CONTENT_SETTINGS = "PRAGMA page_size = 32768; PRAGMA wal_autocheckpoint = 16;";

/** Append only: a released step never changes. */
export const CONTENT_MIGRATIONS = [
  `
  CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    level INTEGER NOT NULL,
    publish_date TEXT NOT NULL,
    json TEXT NOT NULL
  );
  CREATE INDEX items_by_date ON items (publish_date DESC, kind, level, id);
  CREATE INDEX items_by_kind ON items (kind, publish_date);

  -- An item's sentences, tokens and images: always read together, so kept together.
  CREATE TABLE item_texts (item_id TEXT PRIMARY KEY, json TEXT NOT NULL);

  CREATE TABLE entries (id TEXT PRIMARY KEY, search_text TEXT NOT NULL, json TEXT NOT NULL);
  CREATE INDEX entries_by_spelling ON entries (json ->> 'lemmaPlain', id);
  CREATE TABLE conjugations (lexeme_id TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE notices (id TEXT PRIMARY KEY, published_at TEXT NOT NULL, json TEXT NOT NULL);

  -- Each media file that may be on the phone, with the last day on which it was wanted.
  CREATE TABLE media_uses (url TEXT PRIMARY KEY, used_on TEXT NOT NULL) WITHOUT ROWID;
  CREATE INDEX media_by_use ON media_uses (used_on)
  `,
];
