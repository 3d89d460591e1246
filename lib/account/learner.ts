import { randomUUID } from "expo-crypto";
import type { Api } from "@/lib/api/api";
import { Session, type SessionEnd } from "@/lib/api/session";
import type { BackgroundJob } from "@/lib/background-job";
import { Database } from "@/lib/db/database";
import type { LearnerDb } from "@/lib/db/learner/learner-db";
import { LEARNER_MIGRATIONS, learnerFile } from "@/lib/db/learner/schema";
import { openDriver } from "@/lib/db/sqlite-driver";
import { createFeedJob } from "@/lib/feed/feed-job";
import { noteRestored } from "@/lib/feed/unseen-notices";
import { Downloads } from "@/lib/media/downloads";
import type { MediaCache } from "@/lib/media/media-cache";
import { onForeground } from "@/lib/platform/foreground";
import { onReconnect } from "@/lib/platform/reconnect";
import { recordProblem } from "@/lib/problem-log";
import { announceChange } from "@/lib/query-client";
import { useContentStatus } from "@/lib/stores/content-status";
import { loadPreferences } from "@/lib/stores/preferences";
import { useSyncStatus } from "@/lib/stores/sync-status";
import { createSyncJob } from "@/lib/sync/sync-job";
import { storeSession, type StoredSession } from "./stored-session";

/** After the screen has drawn, and over before the learner is ready to grade the next card. */
const PUSH_DELAY_MS = 200;
/** After a grade, the next card is drawn before the badge and the counters. */
const RECOUNT_DELAY_MS = 80;

/** What every learner on this phone shares. */
export interface Device {
  api: Api;
  content: Database;
  media: MediaCache;
}

/** All that the screens of a signed-in learner use. */
export interface Learner extends Omit<Device, "api"> {
  email: string;
  db: LearnerDb;
  session: Session;
  sync: BackgroundJob;
  feed: BackgroundJob;
  downloads: Downloads;
  close(): Promise<void>;
}

export async function openLearner(
  { api, content, media }: Device,
  { email, ...tokens }: StoredSession,
  onEnd: (reason: SessionEnd) => void,
): Promise<Learner> {
  let closed = false;
  // A reply that arrives after sign-out must not touch whoever is signed in by then.
  const session = new Session(api, tokens, {
    storeTokens: (renewed) => (closed ? Promise.resolve() : storeSession({ ...renewed, email })),
    onEnd(reason) {
      if (!closed) onEnd(reason);
    },
  });

  const db: LearnerDb = {
    database: await Database.open(await openDriver(learnerFile(tokens.userId)), LEARNER_MIGRATIONS),
    userId: tokens.userId,
    now: () => new Date(),
    newId: randomUUID,
    onEdit(tables) {
      if (tables.every((table) => table === "ReviewLog"))
        setTimeout(() => closed || announceChange("learner"), RECOUNT_DELAY_MS);
      else announceChange("learner");
      sync.startIn(PUSH_DELAY_MS);
      if (tables.includes("SavedWord")) downloads.learnerChanged();
    },
  };
  await loadPreferences(db);

  const sync = createSyncJob(db, session, () => {
    if (closed) return;
    loadPreferences(db).catch(recordProblem);
    announceChange("learner");
    downloads.learnerChanged();
  });
  useContentStatus.setState(useContentStatus.getInitialState());
  const onImported = () => announceChange("content");
  const downloads = new Downloads({ content, media, db, session }, onImported);
  const feed = createFeedJob({ content, session, downloads }, onImported);

  const jobs = [sync, feed];
  const catchUp = () => jobs.forEach((job) => job.start());
  const unsubscribers = [
    onReconnect(catchUp),
    onForeground(catchUp),
    useSyncStatus.subscribe((status, before) => {
      if (status.hasSynced && !before.hasSynced) noteRestored(db).catch(recordProblem);
    }),
  ];
  catchUp();

  function close() {
    closed = true;
    [...jobs, downloads].forEach((job) => job.stop());
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    return db.database.close();
  }

  return { content, media, email, db, session, sync, feed, downloads, close };
}
