import { signInReplySchema, type SignInReply } from "@/domain/wire/account";
import { feedPageSchema, type FeedPage } from "@/domain/wire/content";
import { syncReplySchema, type SyncOp, type SyncReply } from "@/domain/wire/sync";

export const PASSWORD = "correct horse";

/** Calls a server over HTTP. The named calls check each reply against its wire schema. */
export function clientFor(url: string, accessToken?: string, extraHeaders: Record<string, string> = {}) {
  async function call(method: string, path: string, body?: unknown) {
    const response = await fetch(url + path, {
      method,
      headers: {
        "content-type": "application/json",
        ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
        ...extraHeaders,
      },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const json = (text === "" ? {} : JSON.parse(text)) as Record<string, string>;
    return { status: response.status, code: json.code, body: json, headers: response.headers };
  }

  async function succeed(method: string, path: string, body?: unknown): Promise<unknown> {
    const reply = await call(method, path, body);
    if (reply.status !== 200) throw new Error(`${method} ${path} gave ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  const sync = async (ops: unknown[] = [], cursor = ""): Promise<SyncReply> =>
    syncReplySchema.parse(await succeed("POST", `/sync?cursor=${cursor}`, ops));
  const feed = async (since = ""): Promise<FeedPage> =>
    feedPageSchema.parse(await succeed("GET", `/feed?since=${encodeURIComponent(since)}`));

  async function pages<Page extends { cursor: string; hasMore: boolean }>(
    get: (cursor?: string) => Promise<Page>,
    cursor?: string,
  ): Promise<Page[]> {
    const page = await get(cursor);
    return page.hasMore ? [page, ...(await pages(get, page.cursor))] : [page];
  }
  const syncPages = (cursor?: string) => pages((next) => sync([], next), cursor);

  return {
    call,
    sync,
    syncPages,
    feed,
    feedPages: (since?: string) => pages(feed, since),
    history: async (): Promise<SyncOp[]> => (await syncPages()).flatMap((page) => page.changes),
    signIn: async (email: string, password = PASSWORD): Promise<SignInReply> =>
      signInReplySchema.parse(await succeed("POST", "/auth/signin", { email, password })),
    refresh: (refreshToken: string) => call("POST", "/auth/refresh", { refreshToken }),
  };
}

export type Client = ReturnType<typeof clientFor>;
