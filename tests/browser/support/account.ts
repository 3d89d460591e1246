import { randomUUID } from "node:crypto";
import { createHttpApi } from "@/lib/api/http-api";
import { PASSWORD } from "./sign-in";

/** A new learner as seen from another device, for arranging their data and checking what reached the server. */
export async function createAccount(url) {
  const api = createHttpApi(url);
  const email = `${randomUUID()}@example.com`;
  const { accessToken, userId } = await api.signIn({ email, password: PASSWORD });

  return {
    email,
    userId,

    /** Everything published, with the pages joined. */
    async feed() {
      const pages = [await api.feed(accessToken)];
      while (pages.at(-1).hasMore) pages.push(await api.feed(accessToken, pages.at(-1).cursor));
      const joined = (list) => pages.flatMap((page) => page[list]);
      const lists = ["items", "sentences", "tokens", "images", "lexemes", "conjugations", "notices"];
      return Object.fromEntries(lists.map((list) => [list, joined(list)]));
    },

    /** The rows of one table that the server now holds. */
    async rows(table) {
      const rows = new Map();
      for (let reply; reply?.hasMore !== false;) {
        reply = await api.sync(accessToken, [], reply?.cursor);
        for (const change of reply.changes) if (change.table === table) rows.set(change.rowId, change.row);
      }
      return [...rows.values()].filter(Boolean);
    },

    /** Sends edits of the form { table, rowId, row }. */
    async push(edits) {
      const ops = edits.map((edit) => ({
        id: randomUUID(),
        op: "upsert",
        createdAt: new Date().toISOString(),
        ...edit,
      }));
      for (let start = 0; start < ops.length; start += 500) {
        const { rejected } = await api.sync(accessToken, ops.slice(start, start + 500));
        if (rejected.length > 0) throw new Error(rejected[0].message);
      }
    },
  };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;
