import type { Credentials, SessionTokens, SignInReply } from "@/domain/wire/account";
import type { ContentBundle, FeedPage } from "@/domain/wire/content";
import type { SyncOp, SyncReply } from "@/domain/wire/sync";

/** The backend. Every method rejects with an ApiError. */
export interface Api {
  signIn(credentials: Credentials): Promise<SignInReply>;
  refresh(refreshToken: string): Promise<SessionTokens>;
  signOut(refreshToken: string): Promise<void>;
  feed(accessToken: string, since?: string): Promise<FeedPage>;
  item(accessToken: string, itemId: string): Promise<ContentBundle>;
  lexemes(accessToken: string, lexemeIds: string[]): Promise<ContentBundle>;
  sync(accessToken: string, ops: SyncOp[], cursor?: string): Promise<SyncReply>;
  markNoticeSeen(accessToken: string, noticeId: string): Promise<void>;
  deleteAccount(accessToken: string): Promise<void>;
  media(url: string): Promise<Uint8Array<ArrayBuffer>>;
}

export type ApiFailure = "unreachable" | "timedOut" | "badReply" | "refused";

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    message: string,
    /** What the backend itself answered, when it refused. */
    readonly refusal?: { status: number; code: string },
  ) {
    super(message);
  }
}

export function refusedWith(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.refusal?.status === status;
}
