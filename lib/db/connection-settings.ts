/** FULL makes a commit survive a flat battery, not just a crash of the app. */
export const CONNECTION_SETTINGS = "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL";
