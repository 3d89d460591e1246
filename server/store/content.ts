import type { ContentBundle, Notice } from "@/domain/wire/content";
import { batches } from "./batches";
import { bundleOf, draftOf, draftsOf, type RecordDraft, type UnpublishedBundle } from "./bundle-records";
import type { ContentRecord, Queries } from "./tables";

type RecordKey = Pick<ContentRecord, "kind" | "id">;

/** One turn at changing the feed. */
interface Edition {
  tx: Queries;
  nextStamp: () => number;
}

const keyOf = ({ kind, id }: RecordKey) => `${kind} ${id}`;

async function changedAmong(tx: Queries, drafts: RecordDraft[]): Promise<RecordDraft[]> {
  const stored = await tx
    .selectFrom("content_records")
    .select(["kind", "id", "digest"])
    .where("kind", "in", [...new Set(drafts.map(({ kind }) => kind))])
    .where("id", "in", [...new Set(drafts.map(({ id }) => id))])
    .where("withdrawn", "=", 0)
    .execute();
  const digests = new Map(stored.map((record) => [keyOf(record), record.digest]));
  return drafts.filter((draft) => digests.get(keyOf(draft)) !== draft.digest);
}

async function write({ tx, nextStamp }: Edition, drafts: RecordDraft[]): Promise<void> {
  if (drafts.length === 0) return;
  await tx
    .insertInto("content_records")
    .values(drafts.map((draft) => ({ ...draft, stamp: nextStamp(), was_out: 0 as const })))
    .onConflict((conflict) =>
      conflict.columns(["kind", "id"]).doUpdateSet((column) => ({
        stamp: column.ref("excluded.stamp"),
        day: column.ref("excluded.day"),
        held: column.ref("excluded.held"),
        withdrawn: column.ref("excluded.withdrawn"),
        target_id: column.ref("excluded.target_id"),
        digest: column.ref("excluded.digest"),
        body_bytes: column.ref("excluded.body_bytes"),
        header: column.ref("excluded.header"),
        body: column.ref("excluded.body"),
      })),
    )
    .execute();
}

async function restamp({ tx, nextStamp }: Edition, { kind, id }: RecordKey, change: Partial<ContentRecord>) {
  await tx
    .updateTable("content_records")
    .set({ ...change, stamp: nextStamp() })
    .where("kind", "=", kind)
    .where("id", "=", id)
    .execute();
}

/** A notice is seen only while its target is. */
async function updateNoticesFor(tx: Queries, itemId: string, change: Partial<ContentRecord>): Promise<void> {
  await tx.updateTable("content_records").set(change).where("target_id", "=", itemId).execute();
}

function findItem(db: Queries, id: string) {
  return db
    .selectFrom("content_records")
    .select(["day", "withdrawn"])
    .where("kind", "=", "item")
    .where("id", "=", id)
    .executeTakeFirst();
}

/** The writing side of the feed. */
export class ContentStore {
  constructor(private readonly db: Queries) {}

  /** All or nothing. Gives the ids of what was new or changed. */
  publish(bundle: UnpublishedBundle): Promise<{ items: string[]; lexemes: string[] }> {
    const drafts = draftsOf(bundle);
    return this.edit(async (edition) => {
      const changed: RecordDraft[] = [];
      for (const batch of batches(drafts)) {
        const fresh = await changedAmong(edition.tx, batch);
        await write(edition, fresh);
        changed.push(...fresh);
      }
      const items = changed.filter(({ kind }) => kind === "item");
      for (const { id, day } of items) await updateNoticesFor(edition.tx, id, { day, held: 1, withdrawn: 0 });
      return {
        items: items.map(({ id }) => id),
        lexemes: changed.filter(({ kind }) => kind === "lexeme").map(({ id }) => id),
      };
    });
  }

  /** False when no such item was ever published. */
  withdraw(id: string): Promise<boolean> {
    return this.edit(async (edition) => {
      const item = await findItem(edition.tx, id);
      if (item?.withdrawn === 0) {
        await restamp(edition, { kind: "item", id }, { withdrawn: 1 });
        await updateNoticesFor(edition.tx, id, { withdrawn: 1 });
      }
      return item !== undefined;
    });
  }

  addNotice(notice: Notice): Promise<void> {
    return this.edit(async (edition) => {
      const targetId = notice.targetItemId ?? null;
      const target = targetId === null ? undefined : await findItem(edition.tx, targetId);
      const draft = draftOf({ kind: "notice", id: notice.id, day: target?.day ?? null }, { header: notice });
      const placed = { ...draft, target_id: targetId, withdrawn: target?.withdrawn ?? 0 };
      await write(edition, await changedAmong(edition.tx, [placed]));
    });
  }

  /** The item as it was last published, even while it is held or withdrawn. Empty if there is none. */
  async readItem(id: string): Promise<ContentBundle> {
    const items = this.db.selectFrom("content_records").selectAll().where("kind", "=", "item");
    return bundleOf(await items.where("id", "=", id).execute());
  }

  /** True for a withdrawn item too. */
  async hasItem(id: string): Promise<boolean> {
    return (await findItem(this.db, id)) !== undefined;
  }

  /** Moves what has come due to the end of the feed, ahead of every cursor that passed it while it was held. */
  releaseDue(today: string): Promise<void> {
    return this.edit(async (edition) => {
      const due = await held(edition.tx).select(["kind", "id"]).where("day", "<=", today).orderBy("stamp").execute();
      const itemsFirst = due.sort((a, b) => a.kind.localeCompare(b.kind));
      for (const record of itemsFirst) await restamp(edition, record, { held: 0, was_out: 1 });
    });
  }

  /** Writers queue on the head's row, so stamps are committed in order and no cursor can skip one. */
  private edit<Result>(work: (edition: Edition) => Promise<Result>): Promise<Result> {
    return this.db.transaction().execute(async (tx) => {
      let { stamp } = await tx
        .updateTable("feed_head")
        .set((column) => ({ stamp: column.ref("stamp") }))
        .returning("stamp")
        .executeTakeFirstOrThrow();
      const result = await work({ tx, nextStamp: () => (stamp = Math.max(stamp + 1, Date.now())) });
      const nextDay = held(tx).select(({ fn }) => fn.min("day").as("day"));
      await tx.updateTable("feed_head").set({ stamp, next_release_day: nextDay }).execute();
      return result;
    });
  }
}

function held(db: Queries) {
  return db.selectFrom("content_records").where("held", "=", 1).where("withdrawn", "=", 0);
}
