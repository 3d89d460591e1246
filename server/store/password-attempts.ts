import { lockLearner } from "./accounts";
import type { Queries } from "./tables";

export interface AttemptLimits {
  fromOneAddress: number;
  fromAllAddresses: number;
  windowSeconds: number;
}

/** Guesses at a password, kept in the database so that every process counts the same ones. */
export class PasswordAttemptStore {
  constructor(private readonly db: Queries) {}

  /** Counts an attempt before it is checked, so that parallel guesses gain nothing. Past a limit, gives when it ends. */
  admit(learner: number, address: string, now: number, limits: AttemptLimits): Promise<number | undefined> {
    return this.db.transaction().execute(async (tx) => {
      if ((await lockLearner(tx, learner)) === undefined) return undefined;
      await tx.deleteFrom("password_attempts").where("learner", "=", learner).where("expires_at", "<=", now).execute();
      const counts = await tx.selectFrom("password_attempts").selectAll().where("learner", "=", learner).execute();

      const here = counts.find((count) => count.address === address);
      if (here !== undefined && here.attempts >= limits.fromOneAddress) return here.expires_at;
      const total = counts.reduce((sum, { attempts }) => sum + attempts, 0);
      if (total >= limits.fromAllAddresses) return Math.min(...counts.map((count) => count.expires_at));

      const attempts = (here?.attempts ?? 0) + 1;
      await tx
        .insertInto("password_attempts")
        .values({ learner, address, attempts, expires_at: now + limits.windowSeconds * 1000 })
        .onConflict((conflict) => conflict.columns(["learner", "address"]).doUpdateSet({ attempts }))
        .execute();
      return undefined;
    });
  }

  async forgive(learner: number, address: string): Promise<void> {
    await this.db
      .deleteFrom("password_attempts")
      .where("learner", "=", learner)
      .where("address", "=", address)
      .execute();
  }
}
