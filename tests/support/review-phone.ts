import { MemoryApi } from "@/lib/api/memory-api";
import { Session } from "@/lib/api/session";
import { importBundle } from "@/lib/db/content/import";
import { saveWord } from "@/lib/db/learner/saved-words";
import { exchangeChanges } from "@/lib/sync/exchange";
import { openTestContentDb, openTestLearnerDb, testDriver } from "./app-database";

export const MINUTE = 60_000;
export const DAY = 1440 * MINUTE;

/** Entries named by their ids, each with a picture and a sound. */
export function entriesNamed(ids, fields = {}) {
  const lexemes = ids.map((id) => ({
    ...{ id, lemmaNikud: id, lemmaPlain: id, translit: id, pos: "noun", definitions: [id] },
    ...{ audioUrl: `/media/${id}.mp3`, imageId: id, ...fields },
  }));
  const images = ids.map((id) => ({ id, lexemeId: id, url: `/media/${id}.webp`, caption: id }));
  return { items: [], sentences: [], tokens: [], conjugations: [], lexemes, images };
}

/** What a review session needs of a phone: the app's own databases and sync, a clock to set, and a disk that can fill. */
export async function openReviewPhone(api = new MemoryApi()) {
  const tokens = await api.signIn({ email: "learner@example.com", password: "correct horse" });
  const clock = { time: Date.parse("2027-01-04T08:00:00Z") };
  const disk = { full: false };
  const driver = testDriver();
  const run = (text, params) =>
    disk.full && /^(INSERT|COMMIT)/.test(text)
      ? Promise.reject(new Error("database or disk is full"))
      : driver.run(text, params);

  const db = await openTestLearnerDb({
    userId: tokens.userId,
    now: () => new Date(clock.time),
    driver: { ...driver, run },
  });
  const content = await openTestContentDb();
  const session = new Session(api, tokens, { storeTokens: async () => undefined, onEnd: () => undefined });
  const [opened, unreachable] = [new Set(), new Set()];
  const media = {
    unreachable,
    opened: (url) => (opened.has(url) ? url : undefined),
    open: async (url) => (unreachable.has(url) ? Promise.reject(new Error("Offline")) : opened.add(url) && url),
  };

  return {
    ...{ api, db, content, session, media, clock, disk },
    sync: () => exchangeChanges(db, session),
    /** Saves the words a millisecond apart, with their entries unless `entries` gives others. */
    async save(ids, entries = entriesNamed(ids)) {
      await importBundle(content, entries);
      for (const lexemeId of ids) {
        await saveWord(db, { lexemeId });
        clock.time++;
      }
    },
  };
}
