import { sql } from "kysely";
import { addDays } from "@/domain/calendar";
import { RECENT_DAYS, type ContentBundle, type FeedPage, type Notice } from "@/domain/wire/content";
import { batches, withinBudget } from "./batches";
import { bundleOf } from "./bundle-records";
import type { ContentStore } from "./content";
import type { ContentRecord, FeedHead, Queries } from "./tables";

export const FEED_PAGE_BYTES = 512 * 1024;
const FEED_PAGE_RECORDS = 1000;

const isOut = ({ withdrawn, day }: Pick<ContentRecord, "withdrawn" | "day">, today: string) =>
  withdrawn === 0 && (day === null || day <= today);

const emptyPage = (cursor: string): FeedPage => ({
  items: [],
  sentences: [],
  tokens: [],
  images: [],
  lexemes: [],
  conjugations: [],
  notices: [],
  withdrawn: [],
  cursor,
  hasMore: false,
});

/** The reading side of the feed. `today` is the day in Jerusalem. */
export class FeedStore {
  /** Nearly every poll gets this page, so it is made once for each head. */
  private nothingNew: { head: number; page: FeedPage } | undefined;

  constructor(
    private readonly db: Queries,
    private readonly content: ContentStore,
  ) {}

  /** What changed after `since`, a stamp. A caller that has just read the head passes it in. */
  async page(since: number, today: string, knownHead?: FeedHead): Promise<FeedPage> {
    const head = await this.head(today, knownHead);
    // Stamps follow the clock, so even a restored database passes every cursor that is not in the future.
    const start = since > head && since > Date.now() ? 0 : since;
    if (start >= head) {
      if (this.nothingNew?.head !== head) this.nothingNew = { head, page: emptyPage(new Date(head).toISOString()) };
      return this.nothingNew.page;
    }

    const firstRecentDay = addDays(today, -RECENT_DAYS);
    const { records, hasMore } = await this.recordsBetween(start, head, firstRecentDay);
    const out = records.filter((record) => isOut(record, today));
    return {
      ...bundleOf(out),
      notices: out
        .filter(({ kind }) => kind === "notice")
        .flatMap(({ header, day }) => {
          const notice = JSON.parse(header!) as Notice;
          return notice.publishedAt >= firstRecentDay || (day ?? "") >= firstRecentDay ? notice : [];
        }),
      withdrawn: records
        .filter((record) => record.kind === "item" && record.was_out === 1 && !isOut(record, today))
        .map(({ id }) => id),
      cursor: new Date(hasMore ? (records.at(-1)?.stamp ?? start) : head).toISOString(),
      hasMore,
    };
  }

  /** An item in full, with the lexemes that its tokens use. */
  async item(id: string, today: string): Promise<ContentBundle | undefined> {
    await this.head(today);
    const [record] = await this.find("item", [id]);
    if (record === undefined || !isOut(record, today)) return undefined;
    const used = bundleOf([record]).tokens.flatMap(({ lexemeId, expressionId }) => [lexemeId, expressionId]);
    const lexemeIds = used.filter((lexemeId) => lexemeId !== undefined);
    return bundleOf([record, ...(await this.find("lexeme", lexemeIds))]);
  }

  async lexemes(ids: readonly string[]): Promise<ContentBundle> {
    return bundleOf(await this.find("lexeme", ids));
  }

  /** The newest stamp, once everything due by today is out. */
  private async head(today: string, known?: FeedHead): Promise<number> {
    const head = known ?? (await this.db.selectFrom("feed_head").selectAll().executeTakeFirstOrThrow());
    if (head.next_release_day === null || head.next_release_day > today) return head.stamp;
    await this.content.releaseDue(today);
    return this.head(today);
  }

  /** A record that changes during the download moves past `head`, and so comes with a later page. */
  private async recordsBetween(start: number, head: number, firstRecentDay: string) {
    const inFull = sql<boolean>`(day is null or day >= ${firstRecentDay})`;
    const after = this.db.selectFrom("content_records").where("stamp", ">", start).orderBy("stamp");
    const sizes = await after
      .select("stamp")
      .select(
        sql<number>`coalesce(octet_length(header), 0) + case when ${inFull} then body_bytes else 0 end`.as("bytes"),
      )
      .where("stamp", "<=", head)
      .limit(FEED_PAGE_RECORDS)
      .execute();
    const end = withinBudget(sizes, FEED_PAGE_BYTES, ({ bytes }) => bytes).at(-1)?.stamp ?? head;
    const records = await after
      .select(["kind", "id", "stamp", "day", "withdrawn", "was_out", "header"])
      .select(sql<string | null>`case when ${inFull} then body end`.as("body"))
      .where("stamp", "<=", end)
      .execute();
    return { records, hasMore: end < head };
  }

  private async find(kind: ContentRecord["kind"], ids: readonly string[]): Promise<ContentRecord[]> {
    const ofKind = this.db.selectFrom("content_records").selectAll().where("kind", "=", kind);
    const found = batches([...new Set(ids)]).map((batch) => ofKind.where("id", "in", batch).orderBy("id").execute());
    return (await Promise.all(found)).flat();
  }
}
