import Sqlite from "better-sqlite3";
import { testDriver } from "../../support/app-database";

/** By file name. They outlive a launch, as files do. */
export const databases = new Map();

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new Sqlite(":memory:"));
  const connection = databases.get(name);
  const driver = testDriver(connection);
  return {
    execAsync: driver.script,
    closeAsync: async () => {},
    async prepareAsync(text) {
      const returnsRows = connection.prepare(text).reader;
      return {
        async executeAsync(params) {
          const rows = await (returnsRows ? driver.all(text, params) : driver.run(text, params));
          return { getAllAsync: async () => rows ?? [] };
        },
        finalizeAsync: async () => {},
      };
    },
  };
}

export async function deleteDatabaseAsync(name) {
  databases.delete(name);
}
