import { ACCOUNT_DELETED, type SessionTokens } from "@/domain/wire/account";
import { refusedWith, type Api } from "./api";

export type SessionEnd = "expired" | "accountDeleted";

interface SessionListener {
  storeTokens(tokens: SessionTokens): Promise<void>;
  /** Only the backend's own refusal ends a session: never a time-out, a 5xx or being offline. */
  onEnd(reason: SessionEnd): void;
}

/** Makes calls as one learner, refreshing the access token once when it is refused. */
export class Session {
  private refreshing: Promise<void> | undefined;

  constructor(
    private readonly api: Api,
    private tokens: SessionTokens,
    private readonly listener: SessionListener,
  ) {}

  async call<Reply>(request: (api: Api, accessToken: string) => Promise<Reply>): Promise<Reply> {
    const { accessToken } = this.tokens;
    try {
      return await request(this.api, accessToken);
    } catch (error) {
      if (!refusedWith(error, 401)) throw error;
      if (error.refusal?.code === ACCOUNT_DELETED) return this.fail(error);
      // Another call may have refreshed while this one was under way.
      if (accessToken === this.tokens.accessToken) await this.refresh();
      return request(this.api, this.tokens.accessToken);
    }
  }

  revoke(): Promise<void> {
    return this.api.signOut(this.tokens.refreshToken);
  }

  private refresh(): Promise<void> {
    this.refreshing ??= this.api
      .refresh(this.tokens.refreshToken)
      .then(async (tokens) => {
        // Stored before use, since using the new token retires the old one.
        await this.listener.storeTokens(tokens);
        this.tokens = tokens;
      })
      .catch((error: unknown) => this.fail(error))
      .finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  private fail(error: unknown): never {
    if (refusedWith(error, 401)) {
      this.listener.onEnd(error.refusal?.code === ACCOUNT_DELETED ? "accountDeleted" : "expired");
    }
    throw error;
  }
}
