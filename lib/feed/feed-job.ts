import type { Learner } from "@/lib/account/learner";
import { ApiError } from "@/lib/api/api";
import { BackgroundJob } from "@/lib/background-job";
import { importFeedPage } from "@/lib/db/content/import";
import { readMeta } from "@/lib/db/meta";
import { recordProblem } from "@/lib/problem-log";
import { useContentStatus } from "@/lib/stores/content-status";

/** For an app that is left open. A launch, a return to the app and a reconnection each ask at once. */
const POLL_MS = 15 * 60_000;

export function createFeedJob(
  { content, session, downloads }: Pick<Learner, "content" | "session" | "downloads">,
  onImported: () => void,
): BackgroundJob {
  async function downloadFeed() {
    const asked = new Set<string | undefined>();
    let imported = false;
    try {
      for (let hasMore = true; hasMore;) {
        const since = await readMeta(content, "feedCursor");
        asked.add(since);
        const page = await session.call((api, token) => api.feed(token, since));
        if (downloads.isStopped) return;
        hasMore = page.hasMore;
        if (hasMore && asked.has(page.cursor)) throw new ApiError("badReply", "The feed made no progress");
        if (page.cursor === since) break;
        await downloads.keeper.withRoom(() => importFeedPage(content, page));
        imported = true;
      }
    } finally {
      // Pages come oldest first, so showing each would run Today through the whole archive.
      if (imported) {
        useContentStatus.setState({ downloads: undefined });
        onImported();
      }
    }
    useContentStatus.setState({ feedRead: true, feedFailure: undefined });
    downloads.feedEnded({ reached: true });
    job.startIn(POLL_MS);
  }

  const job = new BackgroundJob(downloadFeed, (feedFailure) => {
    recordProblem(feedFailure);
    useContentStatus.setState({ feedFailure });
    downloads.feedEnded({ reached: false });
  });
  return job;
}
