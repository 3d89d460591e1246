import type { Reader, Sql } from "./database";

type MetaKey = "feedCursor" | "syncCursor" | "lastSyncAt" | "restored" | "cacheClaim" | "lastEntrySeen";

export async function readMeta(sql: Reader, key: MetaKey): Promise<string | undefined> {
  const [row] = await sql.all<{ value: string }>("SELECT value FROM meta WHERE key = ?", [key]);
  return row?.value;
}

export function writeMeta(sql: Sql, key: MetaKey, value: string): Promise<void> {
  return sql.run("REPLACE INTO meta (key, value) VALUES (?, ?)", [key, value]);
}
