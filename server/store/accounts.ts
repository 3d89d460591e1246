import { digest } from "./digest";
import type { Connection, Queries } from "./tables";

export interface Account {
  /** The learner in our own tables. */
  key: number;
  /** The learner on the wire. */
  id: string;
  passwordHash: string;
}

/** Writes the learner's row, so that changes to one account from all processes take turns. */
export function lockLearner(tx: Queries, key: number) {
  return tx
    .updateTable("learners")
    .set((column) => ({ mark: column.ref("mark") }))
    .where("key", "=", key)
    .returning("password_hash")
    .executeTakeFirst();
}

export class AccountStore {
  private readonly db: Queries;

  constructor(private readonly connection: Connection) {
    this.db = connection.db;
  }

  findByEmail(email: string): Promise<Account | undefined> {
    return this.db
      .selectFrom("learners")
      .select(["key", "id", "password_hash as passwordHash"])
      .where("email", "=", email)
      .executeTakeFirst();
  }

  /** Gives nothing when the email has just been taken. */
  create(id: string, email: string, passwordHash: string): Promise<Account | undefined> {
    return this.db
      .insertInto("learners")
      .values({ id, email, password_hash: passwordHash })
      .onConflict((conflict) => conflict.doNothing())
      .returning(["key", "id", "password_hash as passwordHash"])
      .executeTakeFirst();
  }

  /** Also ends every session, and lifts any block on signing in. */
  async replacePassword(key: number, passwordHash: string): Promise<void> {
    await this.db.transaction().execute(async (tx) => {
      await tx.updateTable("learners").set({ password_hash: passwordHash }).where("key", "=", key).execute();
      await tx.deleteFrom("sessions").where("learner", "=", key).execute();
      await tx.deleteFrom("password_attempts").where("learner", "=", key).execute();
    });
  }

  /** Leaves only a hash of the id, by which the learner's other devices are told. */
  async erase({ key, id }: Pick<Account, "key" | "id">): Promise<void> {
    await this.db.transaction().execute(async (tx) => {
      if ((await lockLearner(tx, key)) === undefined) return;
      for (const table of ["learner_rows", "history_marks", "password_attempts", "sessions"] as const) {
        await tx.deleteFrom(table).where("learner", "=", key).execute();
      }
      await tx.deleteFrom("learners").where("key", "=", key).execute();
      await tx
        .insertInto("closed_accounts")
        .values({ digest: digest(id) })
        .execute();
    });
    await this.connection.scrub();
  }

  async wasErased(id: string): Promise<boolean> {
    const closed = this.db.selectFrom("closed_accounts").select("digest").where("digest", "=", digest(id));
    return (await closed.executeTakeFirst()) !== undefined;
  }
}
