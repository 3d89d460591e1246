import path from "node:path";
import type { StoreOptions } from "@/server/store";

/** This file runs from cli/ in a checkout and from dist/ once bundled: both are one folder below the root. */
export const packageRoot = path.resolve(__dirname, "..");

/** A variable set to nothing counts as not set. */
export function setting(name: string): string | undefined {
  const value = process.env[name]?.trim();
  return value === "" ? undefined : value;
}

export function storeOptions(): StoreOptions {
  return { dataDir: path.resolve(setting("DATA_DIR") ?? "data"), databaseUrl: setting("DATABASE_URL") };
}
