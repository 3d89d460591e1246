import { addDays, israelDay } from "@/domain/calendar";
import { RECENT_DAYS, type Notice } from "@/domain/wire/content";
import type { Learner } from "@/lib/account/learner";
import { readNoticesSince } from "@/lib/db/content/notices";
import type { LearnerDb } from "@/lib/db/learner/learner-db";
import { markNoticeSeen, readMarked } from "@/lib/db/learner/marks";
import { readMeta, writeMeta } from "@/lib/db/meta";
import { recordProblem } from "@/lib/problem-log";

/** None on a phone that has never finished a sync, since it cannot know which were dismissed on another. */
export async function readUnseenNotices(
  { content, db }: Pick<Learner, "content" | "db">,
  { justSynced }: { justSynced: boolean },
): Promise<Notice[]> {
  if (!justSynced && !(await wasRestored(db))) return [];
  const notices = await readNoticesSince(content, addDays(israelDay(db.now()), -RECENT_DAYS));
  const ids = notices.map(({ id }) => id);
  const seen = await readMarked(db, "NoticeSeen", ids);
  return notices.filter(({ id }) => !seen.includes(id));
}

export async function dismissNotice({ db, session }: Pick<Learner, "db" | "session">, noticeId: string): Promise<void> {
  await markNoticeSeen(db, noticeId);
  // The queued op makes sure of it. This tells the backend without waiting behind the rest of the queue.
  session.call((api, token) => api.markNoticeSeen(token, noticeId)).catch(recordProblem);
}

/** Remembers that this phone has held the learner's whole history once. */
export async function noteRestored(db: LearnerDb): Promise<void> {
  if (await wasRestored(db)) return;
  await db.database.transaction((sql) => writeMeta(sql, "restored", "yes"));
}

async function wasRestored(db: LearnerDb): Promise<boolean> {
  return (await readMeta(db.database, "restored")) !== undefined;
}
