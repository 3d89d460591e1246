import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { CONNECTION_SETTINGS } from "./connection-settings";
import type { SqlDriver, SqlValue } from "./database";

/** Ids are random, so a download touches every part of an index. 16 MB holds those of 100,000 reviews. */
const MEMORY_SETTINGS = "PRAGMA cache_size = -16384; PRAGMA temp_store = MEMORY";

/** `fileSettings` run first, while a new file's page size can still be chosen. */
export async function openDriver(fileName: string, fileSettings = ""): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(fileName);
  await connection.execAsync(`${fileSettings}${CONNECTION_SETTINGS}; ${MEMORY_SETTINGS}`);

  // Each call crosses to another thread, so a statement is prepared once and kept.
  const prepared = new Map<string, SQLiteStatement>();
  async function execute<Row>(text: string, params: SqlValue[] = []) {
    const statement = prepared.get(text) ?? (await connection.prepareAsync(text));
    prepared.set(text, statement);
    try {
      return await statement.executeAsync<Row>(params);
    } catch (error) {
      // A statement that failed would report the same error at its next reset.
      prepared.delete(text);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    all: async <Row>(text: string, params?: SqlValue[]) => (await execute<Row>(text, params)).getAllAsync(),
    run: async (text, params) => void (await execute(text, params)),
    script: (statements) => connection.execAsync(statements),
    async close() {
      for (const statement of prepared.values()) await statement.finalizeAsync();
      prepared.clear();
      await connection.closeAsync();
    },
  };
}

export const deleteDatabaseFile = (fileName: string): Promise<void> => deleteDatabaseAsync(fileName);
