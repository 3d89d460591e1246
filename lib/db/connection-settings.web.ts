/** The browser's file system has no shared memory, so SQLite can use a write-ahead log only with an exclusive lock. */
export const CONNECTION_SETTINGS =
  "PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL";
