import { createHmac, randomBytes } from "node:crypto";
import { createSigner, createVerifier } from "fast-jwt";

export interface SessionName {
  userId: string;
  sessionId: string;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

const REFRESH_TOKEN = /^([\da-f-]{36})\.([\w-]{22})\.[\w-]{43}$/;

/** Everything that is made from the signing secret. Times are in milliseconds. */
export class Tokens {
  private readonly sign;
  private readonly verify;

  constructor(private readonly secret: string) {
    this.sign = createSigner({ key: secret, algorithm: "HS256", noTimestamp: true });
    // Expiry is judged by the server's own clock, which a test can set.
    this.verify = createVerifier({ key: secret, algorithms: ["HS256"], ignoreExpiration: true });
  }

  access({ userId, sessionId }: SessionName, expiresAt: number): string {
    return this.sign({ sub: userId, sid: sessionId, exp: Math.ceil(expiresAt / 1000) } satisfies Claims);
  }

  readAccess(token: string): (SessionName & { expiresAt: number }) | undefined {
    try {
      const { sub, sid, exp } = this.verify(token) as Claims;
      return { userId: sub, sessionId: sid, expiresAt: exp * 1000 };
    } catch {
      return undefined;
    }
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
}
