import { ACCOUNT_DELETED, type Credentials } from "@/domain/wire/account";
import { refusedWith } from "@/lib/api/api";
import { backend } from "@/lib/api/backend";
import type { SessionEnd } from "@/lib/api/session";
import { CONTENT_FILE, CONTENT_MIGRATIONS, CONTENT_SETTINGS } from "@/lib/db/content/schema";
import { Database } from "@/lib/db/database";
import { learnerFile } from "@/lib/db/learner/schema";
import { readQueueStatus } from "@/lib/db/learner/sync-queue";
import { deleteDatabaseFile, openDriver } from "@/lib/db/sqlite-driver";
import { clearTracesOfUse } from "@/lib/media/cache-keeper";
import { discardSharedFiles } from "@/lib/export/share-file";
import { MediaCache } from "@/lib/media/media-cache";
import { mediaFiles } from "@/lib/media/media-files";
import { claimStorage } from "@/lib/platform/storage-claim";
import { recordProblem } from "@/lib/problem-log";
import { queryClient } from "@/lib/query-client";
import { useSession } from "@/lib/stores/session";
import { useSyncStatus } from "@/lib/stores/sync-status";
import { openLearner, type Device, type Learner } from "./learner";
import { forgetSession, readStoredSession, storeSession, type StoredSession } from "./stored-session";

let device: Device | undefined;
let leaving = Promise.resolve();

/** Needs no network: a stored session opens straight from the cache. */
export async function launch(): Promise<void> {
  // Android can rebuild the screens, as after a change of text size, while the databases and jobs live on.
  if (useSession.getState().phase === "ready") return;
  try {
    await claimStorage(() => useSession.setState({ phase: "openElsewhere" }));
    const content = await Database.open(await openDriver(CONTENT_FILE, CONTENT_SETTINGS), CONTENT_MIGRATIONS);
    device = { api: backend, content, media: new MediaCache(backend, mediaFiles) };
    const stored = await readStoredSession();
    if (stored !== undefined) await enter(stored);
    useSession.setState({ phase: "ready" });
  } catch (launchFailure) {
    recordProblem(launchFailure);
    useSession.setState({ phase: "failed", launchFailure });
  }
}

/** Returns whether it made a new account. */
export async function signIn(credentials: Credentials): Promise<boolean> {
  const { created, ...tokens } = await backend.signIn(credentials);
  const stored = { ...tokens, email: credentials.email };
  await leaving;
  await storeSession(stored);
  await enter(stored);
  return created;
}

/** Tries to send the queue, and returns how many changes are still only on this phone. */
export async function flushQueue(learner: Learner): Promise<number> {
  await learner.sync.run().catch(recordProblem);
  return unsentChanges(learner);
}

/** The learner's database stays only if it holds something that the backend lacks. */
export async function signOut(learner: Learner): Promise<void> {
  learner.session.revoke().catch(recordProblem);
  await leave(learner, { erase: (await unsentChanges(learner)) === 0 });
}

/** Clears nothing unless the backend confirms. */
export async function deleteAccount(learner: Learner): Promise<void> {
  try {
    await learner.session.call((api, token) => api.deleteAccount(token));
  } catch (error) {
    // An earlier try went through, and its reply was lost.
    if (!refusedWith(error, 401) || error.refusal?.code !== ACCOUNT_DELETED) throw error;
  }
  await leave(learner, { erase: true, lastEnd: "accountDeleted" });
}

async function unsentChanges(learner: Learner): Promise<number> {
  const { waiting, setAside } = await readQueueStatus(learner.db);
  return waiting + setAside;
}

async function enter(stored: StoredSession): Promise<void> {
  if (device === undefined) throw new Error("The app has not launched");
  queryClient.clear();
  useSyncStatus.setState(useSyncStatus.getInitialState());
  const learner: Learner = await openLearner(device, stored, (lastEnd) => {
    leave(learner, { erase: lastEnd === "accountDeleted", lastEnd }).catch(recordProblem);
  });
  useSession.setState({ learner, lastEnd: undefined });
}

async function leave(learner: Learner, { erase, lastEnd }: { erase: boolean; lastEnd?: SessionEnd }): Promise<void> {
  if (useSession.getState().learner !== learner) return leaving;
  useSession.setState({ learner: undefined, lastEnd });
  const left = (async () => {
    await learner.close();
    queryClient.clear();
    // The session goes last: if the app dies before then, the next launch learns of a deletion again.
    if (erase) await deleteDatabaseFile(learnerFile(learner.db.userId));
    if (lastEnd === "accountDeleted") await clearTracesOfUse(learner, new Date());
    discardSharedFiles();
  })().finally(forgetSession);
  leaving = left.catch(recordProblem);
  await left;
}
