import type { Store } from "@/server/store";
import { storeOptions } from "./environment";

/** Unless told otherwise it starts no database, so that a command run in the wrong folder does not seem to work. */
export async function withStore<Result>(
  work: (store: Store) => Promise<Result>,
  { mustExist = true } = {},
): Promise<Result> {
  const { openStore } = await import("@/server/store");
  const store = await openStore({ ...storeOptions(), mustExist });
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}
