import type { Learner } from "@/lib/account/learner";
import { missingEntryIds, readEntries } from "@/lib/db/content/entries";
import { readHomographIds } from "@/lib/db/content/homographs";
import type { Entry } from "@/lib/db/content/records";
import { readDueCards, readDueLexemeIds, type DueCard } from "@/lib/db/learner/due-cards";
import { readPreferences } from "@/lib/db/learner/settings";
import { downloadMissingEntries } from "@/lib/feed/load-content";
import { recordProblem } from "@/lib/problem-log";
import { waitAtMost } from "./wait-at-most";

/** A poor connection must not hold up the cards that are already on the phone. */
const DOWNLOAD_PATIENCE_MS = 2000;

export interface DeckCard extends DueCard {
  entry: Entry;
  /** Another word has the same letters, so they alone are not a fair question. */
  isHomograph: boolean;
}

export interface Deck {
  cards: DeckCard[];
  /** How many due cards were left out because their entries could not be downloaded. */
  notDownloaded: number;
}

type DeckSource = Pick<Learner, "db" | "content" | "session">;

async function withEntries({ content }: DeckSource, due: DueCard[]): Promise<DeckCard[]> {
  const ids = due.map(({ lexemeId }) => lexemeId);
  const [entries, homographs] = await Promise.all([readEntries(content, ids), readHomographIds(content, ids)]);
  return due.flatMap((card) => {
    const entry = entries.get(card.lexemeId);
    return entry === undefined ? [] : { ...card, entry, isHomograph: homographs.has(entry.id) };
  });
}

/** The cards of one session. Rejects when cards are due, none is on the phone, and the download fails. */
export async function dealDeck(learner: DeckSource): Promise<Deck> {
  const { db, content } = learner;
  const { dailyLimit } = await readPreferences(db);
  const due = await readDueCards(db, dailyLimit);
  const cards = await withEntries(learner, due);
  if (cards.length === due.length) return { cards, notDownloaded: 0 };

  const dueIds = await readDueLexemeIds(db);
  const anyIsHere = (await missingEntryIds(content, dueIds)).length < dueIds.length;
  const download = downloadMissingEntries(
    learner,
    due.map(({ lexemeId }) => lexemeId),
  );
  await (anyIsHere ? waitAtMost(DOWNLOAD_PATIENCE_MS, download.catch(recordProblem)) : download);

  // Later cards take the places of those still missing, which stay due.
  const missing = await missingEntryIds(content, dueIds);
  return {
    cards: await withEntries(learner, await readDueCards(db, dailyLimit, missing)),
    notDownloaded: missing.length,
  };
}
