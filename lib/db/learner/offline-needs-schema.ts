const QUEUE_SAVED_WORD = `
    DELETE FROM kept_media WHERE saved_word_id = NEW.row_id AND NEW.json IS NULL;
    DELETE FROM words_to_download WHERE saved_word_id = NEW.row_id;
    INSERT INTO words_to_download (saved_word_id) SELECT NEW.row_id WHERE NEW.json IS NOT NULL;`;

/** What this learner needs of the shared cache. It lives here so that the cache holds nothing of theirs. */
export const OFFLINE_NEEDS_SCHEMA = `
  -- A word is here from when it is saved, on any device, until all that it needs is on this one.
  -- A word that changes meanwhile gets a new ticket.
  CREATE TABLE words_to_download (
    ticket INTEGER PRIMARY KEY AUTOINCREMENT,
    saved_word_id TEXT NOT NULL UNIQUE,
    media_kept INTEGER NOT NULL DEFAULT 0,
    only_conjugations_left INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE kept_media (saved_word_id TEXT NOT NULL, url TEXT NOT NULL, PRIMARY KEY (saved_word_id, url)) WITHOUT ROWID;
  CREATE INDEX kept_media_by_url ON kept_media (url);
  CREATE TRIGGER queue_added_word AFTER INSERT ON synced_rows WHEN NEW.table_name = 'SavedWord' BEGIN ${QUEUE_SAVED_WORD}
  END;
  CREATE TRIGGER queue_changed_word AFTER UPDATE ON synced_rows WHEN NEW.table_name = 'SavedWord' BEGIN ${QUEUE_SAVED_WORD}
  END;

  CREATE TABLE opened_items (item_id TEXT PRIMARY KEY, opened_on TEXT NOT NULL) WITHOUT ROWID
`;
