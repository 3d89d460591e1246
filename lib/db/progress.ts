import { addDays } from "@/domain/calendar";
import { streakOn } from "@/domain/streak";
import type { ContentItem } from "@/domain/wire/content";
import { CARD_STATES, type CardState } from "@/domain/wire/learner";
import { allParsed } from "./database";
import type { WordStores } from "./vocabulary";

export const CHARTED_DAYS = 30;

export interface ReviewDay {
  day: string;
  reviews: number;
}

export interface Progress {
  savedWords: number;
  wordsByState: Record<CardState, number>;
  /** Oldest first, ending today. */
  recentDays: ReviewDay[];
  streak: number;
  itemsRead: Record<ContentItem["kind"], number>;
}

interface Tallies {
  states: Partial<Record<CardState, number>>;
  days: Record<string, number>;
  kinds: Partial<Progress["itemsRead"]>;
  /** Read marks that do not say what kind of item they mark. */
  unknownKindIds: string[];
}

const TALLIES = `
  WITH marks AS MATERIALIZED (
    SELECT row_id, json ->> 'itemKind' AS kind FROM synced_rows WHERE table_name = 'ReadMark' AND json IS NOT NULL
  )
  SELECT json_object(
    'states', (SELECT json_group_object(state, n) FROM (SELECT state, count(*) AS n FROM cards GROUP BY state)),
    'days', (SELECT json_group_object(day, reviews) FROM review_days),
    'kinds', (SELECT json_group_object(kind, n) FROM (SELECT kind, count(*) AS n FROM marks WHERE kind NOTNULL GROUP BY kind)),
    'unknownKindIds', (SELECT json_group_array(row_id) FROM marks WHERE kind ISNULL)
  ) AS json`;

export async function readProgress({ db, content }: WordStores, today: string): Promise<Progress> {
  const [tallies] = await allParsed<Tallies>(db.database, TALLIES);
  if (tallies === undefined) throw new Error("The learner's totals could not be read");
  const { states, days, kinds, unknownKindIds } = tallies;

  const itemsRead = { article: 0, song: 0, ...kinds };
  if (unknownKindIds.length > 0) {
    const lookedUp = await content.all<Pick<ContentItem, "kind"> & { count: number }>(
      "SELECT kind, count(*) AS count FROM items WHERE id IN (SELECT value FROM json_each(?)) GROUP BY kind",
      [JSON.stringify(unknownKindIds)],
    );
    for (const { kind, count } of lookedUp) itemsRead[kind] += count;
  }

  const wordsByState = { new: 0, learning: 0, review: 0, mastered: 0, ...states };
  return {
    savedWords: CARD_STATES.reduce((total, state) => total + wordsByState[state], 0),
    wordsByState,
    recentDays: Array.from({ length: CHARTED_DAYS }, (_, index) => {
      const day = addDays(today, index + 1 - CHARTED_DAYS);
      return { day, reviews: days[day] ?? 0 };
    }),
    streak: streakOn(today, new Set(Object.keys(days))),
    itemsRead,
  };
}
