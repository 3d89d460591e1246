import type { Session } from "@/lib/api/session";
import { BackgroundJob } from "@/lib/background-job";
import { importFeedPage } from "@/lib/db/content/import";
import type { Database } from "@/lib/db/database";
import { readMeta } from "@/lib/db/meta";
import { recordProblem } from "@/lib/problem-log";

export function createFeedJob(content: Database, session: Session, onImported: () => void): BackgroundJob {
  async function downloadFeed() {
    for (let hasMore = true; hasMore;) {
      const since = await readMeta(content, "feedCursor");
      const page = await session.call((api, token) => api.feed(token, since));
      if (page.cursor !== since) {
        await importFeedPage(content, page);
        onImported();
      }
      hasMore = page.hasMore;
    }
  }
  return new BackgroundJob(downloadFeed, recordProblem);
}
