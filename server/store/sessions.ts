import { lockLearner, type Account } from "./accounts";
import { digest } from "./digest";
import type { HistoryHead } from "./sync-cursor";
import type { Connection, FeedHead, Queries } from "./tables";

/** A signed-in learner, with the end of their history as it stood when the request came. */
export interface Learner extends HistoryHead {
  key: number;
  id: string;
}

/** Most calls only ask whether anything is new. Reading the ends along with the session answers them in one query. */
export type Caller = Learner & FeedHead;

/** Refresh tokens are stored only as hashes. Times are in milliseconds. */
export class SessionStore {
  private readonly db: Queries;
  private readonly findCaller: (sessionId: string) => Promise<Caller[]>;

  constructor(connection: Connection) {
    this.db = connection.db;
    const query = this.db
      .selectFrom("sessions")
      .innerJoin("learners", "learners.key", "sessions.learner")
      .crossJoin("feed_head")
      .select(["key", "learners.id", "sequence", "mark", "stamp", "next_release_day"])
      .where("sessions.id", "=", "");
    this.findCaller = connection.prepare("caller", query.compile());
  }

  async callerOf(sessionId: string): Promise<Caller | undefined> {
    return (await this.findCaller(sessionId))[0];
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
