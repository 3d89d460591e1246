import { createHmac, randomBytes } from "node:crypto";
import { createSigner, createVerifier } from "fast-jwt";

export interface SessionName {
  userId: string;
  sessionId: string;
}

type AccessGrant = SessionName & { expiresAt: number };

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

const REFRESH_TOKEN = /^([\da-f-]{36})\.([\w-]{22})\.[\w-]{43}$/;
/** More than the learners that one process serves within a token's life, in about 25 MB. */
const REMEMBERED_SIGNATURES = 50_000;

/** Everything that is made from the signing secret. Times are in milliseconds. */
export class Tokens {
  private readonly sign;
  private readonly verify;
  /** A device syncs after every grade with the same token, whose signature need be checked only once. */
  private readonly verified = new Map<string, AccessGrant>();

  constructor(private readonly secret: string) {
    this.sign = createSigner({ key: secret, algorithm: "HS256", noTimestamp: true });
    // Expiry is judged by the server's own clock, which a test can set.
    this.verify = createVerifier({ key: secret, algorithms: ["HS256"], ignoreExpiration: true });
  }

  access({ userId, sessionId }: SessionName, expiresAt: number): string {
    return this.sign({ sub: userId, sid: sessionId, exp: Math.ceil(expiresAt / 1000) } satisfies Claims);
  }

  readAccess(token: string): AccessGrant | undefined {
    return this.verified.get(token) ?? this.verifyAccess(token);
  }

  newSession(userId: string): SessionName & { refreshToken: string } {
    const sessionId = randomBytes(16).toString("base64url");
    return { userId, sessionId, refreshToken: `${userId}.${sessionId}.${randomBytes(32).toString("base64url")}` };
  }

  /** A token has one successor, so a refresh that is repeated or overtaken cannot undo the reply that was kept. */
  readRefresh(token: string): (SessionName & { successor: string }) | undefined {
    const [, userId, sessionId] = REFRESH_TOKEN.exec(token) ?? [];
    if (userId === undefined || sessionId === undefined) return undefined;
    return {
      userId,
      sessionId,
      successor: `${userId}.${sessionId}.${this.derive("refresh", token).toString("base64url")}`,
    };
  }

  derive(purpose: string, input: string): Buffer {
    return createHmac("sha256", this.secret).update(`${purpose} ${input}`).digest();
  }

  private verifyAccess(token: string): AccessGrant | undefined {
    try {
      const { sub, sid, exp } = this.verify(token) as Claims;
      const grant = { userId: sub, sessionId: sid, expiresAt: exp * 1000 };
      if (this.verified.size >= REMEMBERED_SIGNATURES) this.verified.clear();
      this.verified.set(token, grant);
      return grant;
    } catch {
      return undefined;
    }
  }
}
