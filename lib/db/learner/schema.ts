import { OFFLINE_NEEDS_SCHEMA } from "./offline-needs-schema";
import { STORE_CHANGES_SCHEMA } from "./store-changes";

export const learnerFile = (userId: string): string => `learner-${userId}.db`;

/** Append only: a released step never changes. */
export const LEARNER_MIGRATIONS = [
  `
  CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  -- The newest version of every synced row. A tombstone has no json.
  CREATE TABLE synced_rows (
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    op_id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    json TEXT,
    reviewed_word_id TEXT,
    PRIMARY KEY (table_name, row_id)
  );
  CREATE INDEX logs_by_word ON synced_rows (reviewed_word_id) WHERE reviewed_word_id IS NOT NULL;

  -- An op that the server rejected keeps its reason here, and is no longer sent.
  CREATE TABLE sync_ops (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, json TEXT NOT NULL, rejection TEXT);

  -- The rest is derived from synced_rows, so that no screen has to read the whole history.
  CREATE TABLE cards (
    saved_word_id TEXT PRIMARY KEY,
    lexeme_id TEXT NOT NULL,
    saved_at TEXT NOT NULL,
    state TEXT NOT NULL,
    due_at TEXT NOT NULL,
    json TEXT NOT NULL
  );
  -- The two orders hold all that a list filters by, so a search never reads the table itself.
  CREATE INDEX cards_by_due ON cards (due_at, saved_word_id, state, lexeme_id, saved_at);
  CREATE INDEX cards_by_state ON cards (state, due_at);
  CREATE INDEX cards_by_saving ON cards (saved_at, saved_word_id, state, lexeme_id, due_at);
  CREATE INDEX cards_by_lexeme ON cards (lexeme_id, state);

  -- Words that came early in a long download, and get their cards when it ends.
  CREATE TABLE cards_to_build (saved_word_id TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE review_days (day TEXT PRIMARY KEY, reviews INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TRIGGER count_added_log AFTER INSERT ON synced_rows WHEN NEW.reviewed_word_id IS NOT NULL BEGIN
    INSERT INTO review_days VALUES (NEW.json ->> 'localDay', 1) ON CONFLICT (day) DO UPDATE SET reviews = reviews + 1;
  END;
  CREATE TRIGGER count_changed_log AFTER UPDATE ON synced_rows WHEN NEW.table_name = 'ReviewLog' BEGIN
    UPDATE review_days SET reviews = reviews - 1 WHERE day = OLD.json ->> 'localDay';
    INSERT INTO review_days SELECT NEW.json ->> 'localDay', 1 WHERE NEW.json IS NOT NULL
      ON CONFLICT (day) DO UPDATE SET reviews = reviews + 1;
    DELETE FROM review_days WHERE day = OLD.json ->> 'localDay' AND reviews = 0;
  END
  `,
  OFFLINE_NEEDS_SCHEMA,
  STORE_CHANGES_SCHEMA,
];
