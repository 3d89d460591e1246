import { lockLearner, type Account } from "./accounts";
import { digest } from "./digest";
import type { Queries } from "./tables";

/** A signed-in learner, with the end of their history as it stood when the request came. */
export interface Learner {
  key: number;
  id: string;
  sequence: number;
  mark: number;
}

/** Refresh tokens are stored only as hashes. Times are in milliseconds. */
export class SessionStore {
  private readonly learnerQuery;

  constructor(private readonly db: Queries) {
    // Compiled once, because it runs for every request.
    this.learnerQuery = db
      .selectFrom("sessions")
      .innerJoin("learners", "learners.key", "sessions.learner")
      .select(["learners.key", "learners.id", "learners.sequence", "learners.mark"])
      .where("sessions.id", "=", "")
      .compile();
  }

  async learnerOf(sessionId: string): Promise<Learner | undefined> {
    return (await this.db.executeQuery<Learner>({ ...this.learnerQuery, parameters: [sessionId] })).rows[0];
  }

  /** False when the account was erased, or its password reset, since it was read. */
  open(account: Account, session: { id: string; token: string; expiresAt: number }, now: number): Promise<boolean> {
    return this.db.transaction().execute(async (tx) => {
      if ((await lockLearner(tx, account.key))?.password_hash !== account.passwordHash) return false;
      await tx.deleteFrom("sessions").where("learner", "=", account.key).where("expires_at", "<=", now).execute();
      await tx
        .insertInto("sessions")
        .values({
          id: session.id,
          learner: account.key,
          token_digest: digest(session.token),
          expires_at: session.expiresAt,
        })
        .execute();
      return true;
    });
  }

  /** Takes the newest token or the one before it, whose reply may have been lost. */
  async renew(id: string, token: string, next: { token: string; expiresAt: number }, now: number): Promise<boolean> {
    const { numUpdatedRows } = await this.db
      .updateTable("sessions")
      .set({ previous_digest: digest(token), token_digest: digest(next.token), expires_at: next.expiresAt })
      .where("id", "=", id)
      .where("expires_at", ">", now)
      .where((is) => is("token_digest", "=", digest(token)).or("previous_digest", "=", digest(token)))
      .executeTakeFirst();
    return numUpdatedRows > 0n;
  }

  async end(id: string, token: string): Promise<void> {
    await this.db
      .deleteFrom("sessions")
      .where("id", "=", id)
      .where((is) => is("token_digest", "=", digest(token)).or("previous_digest", "=", digest(token)))
      .execute();
  }
}
