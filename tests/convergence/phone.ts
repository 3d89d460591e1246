import Sqlite from "better-sqlite3";
import type { ReviewLog, SavedWord } from "@/domain/wire/learner";
import type { SqlDriver } from "@/lib/db/database";
import type { LearnerDb } from "@/lib/db/learner/learner-db";
import { openTestLearnerDb, testDriver } from "../support/app-database";

export class Crash extends Error {}

/** The app's data layer on a phone that can die just before or just after any SQL statement. */
export class Phone {
  db!: LearnerDb;
  crashed = false;
  /** What survives a crash. */
  readonly disk = new Sqlite(":memory:");
  private stepsToLive = Infinity;
  private life = 0;

  constructor(private readonly identity: Pick<LearnerDb, "userId" | "now" | "newId">) {}

  /** As SQLite does on opening, this drops a transaction that was left open. */
  async start(): Promise<void> {
    if (this.disk.inTransaction) this.disk.exec("ROLLBACK");
    this.crashed = false;
    this.stepsToLive = Infinity;
    this.db = await openTestLearnerDb({ ...this.identity, driver: this.mortalDriver(++this.life) });
  }

  crashAfter(steps: number): void {
    this.stepsToLive = steps;
  }

  private mortalDriver(life: number): SqlDriver {
    const driver = testDriver(this.disk);
    const step = () => {
      if (life !== this.life) throw new Crash();
      this.crashed ||= this.stepsToLive-- <= 0;
      if (this.crashed) throw new Crash();
    };
    async function mortal<Result>(work: () => Promise<Result>): Promise<Result> {
      step();
      const result = await work();
      step();
      return result;
    }
    return {
      ...driver,
      all: (text, params) => mortal(() => driver.all(text, params)),
      run: (text, params) => mortal(() => driver.run(text, params)),
      script: (statements) => mortal(() => driver.script(statements)),
    };
  }
}

/** Reads the disk itself, so that no check leans on the code that it checks. */
function rowsOn<Row>(phone: Phone, table: string): Row[] {
  return phone.disk
    .prepare<[string], string>("SELECT json FROM synced_rows WHERE table_name = ? AND json IS NOT NULL ORDER BY row_id")
    .pluck()
    .all(table)
    .map((json) => JSON.parse(json) as Row);
}

export const wordsOn = (phone: Phone) =>
  rowsOn<SavedWord>(phone, "SavedWord").sort((a, b) => a.lexemeId.localeCompare(b.lexemeId));
export const logsOn = (phone: Phone) => rowsOn<ReviewLog>(phone, "ReviewLog");
