import type { SessionTokens } from "@/domain/wire/account";
import { accountDeleted, Refusal } from "../errors";
import type { Lifetimes } from "../limits";
import type { Store } from "../store";
import type { Account } from "../store/accounts";
import type { Caller } from "../store/sessions";
import type { SessionName, Tokens } from "./tokens";

const sessionEnded = () => new Refusal(401, "session_ended", "Your session has ended. Sign in again.");

export class Sessions {
  constructor(
    private readonly store: Store,
    private readonly tokens: Tokens,
    private readonly now: () => Date,
    private readonly lifetimes: Lifetimes,
  ) {}

  /** Gives nothing when the account has changed since it was read. */
  async open(account: Account): Promise<SessionTokens | undefined> {
    const session = this.tokens.newSession(account.id);
    const stored = { id: session.sessionId, token: session.refreshToken, expiresAt: this.after("refreshSeconds") };
    const opened = await this.store.sessions.open(account, stored, this.now().getTime());
    return opened ? this.tokensFor(session, session.refreshToken) : undefined;
  }

  async refresh(refreshToken: string): Promise<SessionTokens> {
    const session = this.tokens.readRefresh(refreshToken);
    if (session === undefined) throw sessionEnded();
    const next = { token: session.successor, expiresAt: this.after("refreshSeconds") };
    const renewed = await this.store.sessions.renew(session.sessionId, refreshToken, next, this.now().getTime());
    if (!renewed) throw await this.whyEnded(session);
    return this.tokensFor(session, session.successor);
  }

  async end(refreshToken: string): Promise<void> {
    const session = this.tokens.readRefresh(refreshToken);
    if (session !== undefined) await this.store.sessions.end(session.sessionId, refreshToken);
  }

  /** One read by primary key, so that a sign-out, a reset or a deletion holds at once in every process. */
  async authenticate(authorization = ""): Promise<Caller> {
    const token = /^bearer +(\S+)$/i.exec(authorization)?.[1];
    const claims = token === undefined ? undefined : this.tokens.readAccess(token);
    if (claims === undefined) throw new Refusal(401, "unauthorized", "Sign in, and send the access token.");
    const caller = await this.store.sessions.callerOf(claims.sessionId);
    if (caller?.id !== claims.userId) throw await this.whyEnded(claims);
    if (claims.expiresAt <= this.now().getTime())
      throw new Refusal(401, "token_expired", "The access token has expired.");
    return caller;
  }

  /** A device clears its data when told of a deletion, so an account that is merely unknown must not count. */
  private async whyEnded({ userId }: SessionName): Promise<Refusal> {
    return (await this.store.accounts.wasErased(userId)) ? accountDeleted() : sessionEnded();
  }

  private tokensFor(session: SessionName, refreshToken: string): SessionTokens {
    return {
      accessToken: this.tokens.access(session, this.after("accessSeconds")),
      refreshToken,
      userId: session.userId,
    };
  }

  private after(lifetime: keyof Lifetimes): number {
    return this.now().getTime() + this.lifetimes[lifetime] * 1000;
  }
}
