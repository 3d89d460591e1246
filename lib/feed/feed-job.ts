import { ApiError } from "@/lib/api/api";
import type { Session } from "@/lib/api/session";
import { BackgroundJob } from "@/lib/background-job";
import { importFeedPage } from "@/lib/db/content/import";
import type { Database } from "@/lib/db/database";
import { readMeta } from "@/lib/db/meta";
import { recordProblem } from "@/lib/problem-log";
import { useContentStatus } from "@/lib/stores/content-status";

export function createFeedJob(content: Database, session: Session, onImported: () => void): BackgroundJob {
  async function downloadFeed() {
    for (let hasMore = true; hasMore;) {
      const since = await readMeta(content, "feedCursor");
      const page = await session.call((api, token) => api.feed(token, since));
      if (page.cursor !== since) {
        await importFeedPage(content, page);
        onImported();
      } else if (page.hasMore) throw new ApiError("badReply", "The feed made no progress");
      hasMore = page.hasMore;
    }
    useContentStatus.setState({ feedRead: true, feedFailure: undefined });
  }
  return new BackgroundJob(downloadFeed, (feedFailure) => {
    recordProblem(feedFailure);
    useContentStatus.setState({ feedFailure });
  });
}
