import type { z } from "zod";
import { errorReplySchema, sessionTokensSchema, signInReplySchema } from "@/domain/wire/account";
import { contentBundleSchema, feedPageSchema } from "@/domain/wire/content";
import { syncReplySchema } from "@/domain/wire/sync";
import { ApiError, type Api } from "./api";

const TIMEOUT_MS = 15_000;

interface Call {
  method?: "POST" | "DELETE";
  token?: string;
  body?: unknown;
}

type ReadReply<Reply> = (response: Response) => Promise<Reply>;

const query = (name: string, value: string | undefined) =>
  value === undefined ? "" : `?${name}=${encodeURIComponent(value)}`;

const badReply = (detail: string) => new ApiError("badReply", detail);

function json<Schema extends z.ZodType>(schema: Schema): ReadReply<z.output<Schema>> {
  return async (response) => {
    const text = await response.text();
    try {
      return schema.parse(JSON.parse(text));
    } catch (error) {
      throw badReply(`HTTP ${response.status}: ${String(error).slice(0, 300)}`);
    }
  };
}

/** A Wi-Fi sign-in page answers anything with 200, so only the backend's own 204 counts as done. */
const noContent: ReadReply<void> = (response) =>
  response.status === 204 ? Promise.resolve() : Promise.reject(badReply(`HTTP ${response.status}`));

const mediaBytes: ReadReply<Uint8Array<ArrayBuffer>> = async (response) => {
  if (!/^(audio|image)\//.test(response.headers.get("content-type") ?? "")) throw badReply("Not a media file");
  const bytes = new Uint8Array(await response.arrayBuffer());
  // On Android, Expo's fetch gives what has arrived when the connection breaks or times out, and reports no error.
  const promised = response.headers.has("content-encoding") ? 0 : Number(response.headers.get("content-length"));
  if (bytes.length < promised) throw new Error(`Only ${bytes.length} of ${promised} bytes arrived`);
  return bytes;
};

export function createHttpApi(address: string, timeoutMs = TIMEOUT_MS): Api {
  const base = address.replace(/\/+$/, "");

  async function send<Reply>(path: string, { method, token, body }: Call, read: ReadReply<Reply>): Promise<Reply> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await fetch(base + path, {
        method,
        signal: abort.signal,
        headers: {
          ...(token !== undefined && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { "content-type": "application/json" }),
        },
        body: body === undefined ? undefined : JSON.stringify(body),
      });
      if (response.ok) return await read(response);
      const { code, message } = await json(errorReplySchema)(response);
      throw new ApiError("refused", message, { status: response.status, code });
    } catch (error) {
      if (error instanceof ApiError && !abort.signal.aborted) throw error;
      throw new ApiError(abort.signal.aborted ? "timedOut" : "unreachable", String(error));
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    signIn: (body) => send("/auth/signin", { method: "POST", body }, json(signInReplySchema)),
    refresh: (refreshToken) =>
      send("/auth/refresh", { method: "POST", body: { refreshToken } }, json(sessionTokensSchema)),
    signOut: (refreshToken) => send("/auth/signout", { method: "POST", body: { refreshToken } }, noContent),
    feed: (token, since) => send(`/feed${query("since", since)}`, { token }, json(feedPageSchema)),
    item: (token, id) => send(`/items/${encodeURIComponent(id)}`, { token }, json(contentBundleSchema)),
    lexemes: (token, ids) => send(`/lexemes${query("ids", ids.join(","))}`, { token }, json(contentBundleSchema)),
    sync: (token, body, cursor) =>
      send(`/sync${query("cursor", cursor)}`, { method: "POST", token, body }, json(syncReplySchema)),
    markNoticeSeen: (token, id) =>
      send(`/notices/${encodeURIComponent(id)}/seen`, { method: "POST", token }, noContent),
    deleteAccount: (token) => send("/me", { method: "DELETE", token }, noContent),
    // Only a path on the backend is fetched, so that no record can send the app to another host.
    media: (url) => (url.startsWith("/") ? send(url, {}, mediaBytes) : Promise.reject(badReply(`Not a path: ${url}`))),
  };
}
