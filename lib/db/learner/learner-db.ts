import type { SyncTable } from "@/domain/wire/sync";
import type { Database } from "../database";

/** One learner's own database, with the clock and ids that its edits use. */
export interface LearnerDb {
  database: Database;
  userId: string;
  now: () => Date;
  newId: () => string;
  /** Called after each committed edit made on this device. */
  onEdit: (tables: SyncTable[]) => void;
}
