import Sqlite from "better-sqlite3";
import { addDays } from "@/domain/calendar";
import { createHttpApi } from "@/lib/api/http-api";
import { Session } from "@/lib/api/session";
import { readReading } from "@/lib/db/content/readings";
import { createFeedJob } from "@/lib/feed/feed-job";
import { Downloads } from "@/lib/media/downloads";
import { MediaCache } from "@/lib/media/media-cache";
import { useContentStatus } from "@/lib/stores/content-status";
import { exchangeChanges } from "@/lib/sync/exchange";
import { openTestContentDb, openTestLearnerDb, testDriver } from "../support/app-database";
import { publishItem } from "../support/made-up-items";
import { MemoryMediaFiles } from "../support/memory-media-files";
import { startTestServer } from "../support/test-server";

export const WEDNESDAY = "2026-03-04";

/** The real backend and the app's data layer, on one clock that the test moves. */
export function useWorld() {
  let stops = [];
  const world = {
    server: undefined,
    today: WEDNESDAY,
    now: () => new Date(`${world.today}T10:00:00Z`),
    passDays: (days) => (world.today = addDays(world.today, days)),
    publish: (id, { daysAgo = 0, edition = "", ...header } = {}) =>
      publishItem(world.server.store, { id, publishDate: addDays(world.today, -daysAgo), ...header }, edition),
    newPhone,
  };

  beforeEach(async () => {
    world.today = WEDNESDAY;
    world.server = await startTestServer({ now: world.now });
  });
  afterEach(async () => {
    stops.forEach((stop) => stop());
    stops = [];
    await world.server.close();
  });

  async function newPhone({ now = world.now, timeoutMs = undefined } = {}) {
    const http = createHttpApi(world.server.url, timeoutMs);
    const api = { ...http };
    const contentFile = new Sqlite(":memory:");
    const learnerDbs = new Map();
    const phone = {
      http,
      /** Its methods can be replaced, to make calls fail. */
      api,
      contentFile,
      content: await openTestContentDb(testDriver(contentFile)),
      files: new MemoryMediaFiles(),
      requested: [],
      learner: undefined,
      stop: () => undefined,

      holds: (urls) => urls.filter((url) => phone.files.stored.has(url.split("/").pop())),
      hasText: async (id) => (await readReading(phone.content, id)) !== undefined,
      sync: () => exchangeChanges(phone.learner.db, phone.learner.session),

      /** Starts the app, with nothing in memory. */
      async launch(email = "learner@example.com") {
        phone.stop();
        const tokens = await world.server.signUp(email);
        if (!learnerDbs.has(email)) learnerDbs.set(email, await openTestLearnerDb({ userId: tokens.userId, now }));
        const session = new Session(api, tokens, { storeTokens: async () => undefined, onEnd: () => undefined });
        const media = new MediaCache({ media: (url) => (phone.requested.push(url), api.media(url)) }, phone.files);
        const parts = { content: phone.content, media, db: learnerDbs.get(email), session };
        const downloads = new Downloads(parts, () => undefined);
        const feed = createFeedJob({ ...parts, downloads }, () => undefined);
        useContentStatus.setState(useContentStatus.getInitialState());
        phone.stop = () => [feed, downloads].forEach((job) => job.stop());
        stops.push(phone.stop);
        return (phone.learner = { ...parts, downloads, feed });
      },

      /** Launches, and waits for the feed and every download. */
      async catchUp(email = undefined) {
        const learner = await phone.launch(email);
        await learner.feed.run();
        await learner.downloads.job.run();
        return learner;
      },
    };
    return phone;
  }

  return world;
}
