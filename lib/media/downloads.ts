import type { Learner } from "@/lib/account/learner";
import { BackgroundJob } from "@/lib/background-job";
import { itemsOf, readIssue } from "@/lib/db/content/items";
import type { Reading } from "@/lib/db/content/records";
import { readWordsToDownload } from "@/lib/db/learner/offline-needs";
import { downloadMissingEntries, fetchReading } from "@/lib/feed/load-content";
import { recordProblem } from "@/lib/problem-log";
import { useContentStatus, type DownloadProgress } from "@/lib/stores/content-status";
import { CacheKeeper } from "./cache-keeper";
import { FileFetcher } from "./file-fetcher";
import { mediaOfReadings } from "./needs";
import { downloadWordMedia, queueOutdatedWords } from "./word-downloads";

/** Between batches the screen gets a turn, and something more urgent can go first. */
const FILES_PER_BATCH = 24;
/** Lets the screen that caused the work draw first. */
const START_DELAY_MS = 300;

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/** Puts on the phone what must work offline: the open item, then Today's items, then the saved words. */
export class Downloads {
  readonly keeper: CacheKeeper;
  readonly job: BackgroundJob;

  private readonly fetcher: FileFetcher;
  private itemsChanged = true;
  private evictionDue = false;
  private stopped = false;

  constructor(
    private readonly learner: Pick<Learner, "content" | "media" | "db" | "session">,
    private readonly onEntriesDownloaded: () => void,
  ) {
    this.keeper = learner.media.keeper = new CacheKeeper(learner, learner.db);
    this.fetcher = new FileFetcher(learner.media, this.keeper);
    this.job = new BackgroundJob(
      () => this.downloadAll(),
      (downloadFailure) => {
        recordProblem(downloadFailure);
        useContentStatus.setState({ downloadFailure });
        this.itemsChanged = true;
      },
    );
  }

  get isStopped(): boolean {
    return this.stopped;
  }

  /** Nothing is evicted while the backend is out of reach, since it could not be had again. */
  feedEnded({ reached }: { reached: boolean }): void {
    this.itemsChanged = true;
    this.evictionDue ||= reached;
    if (reached) this.job.start();
    else this.job.startIn(START_DELAY_MS);
  }

  itemOpened(itemId: string): void {
    if (this.stopped || itemId === this.keeper.openItemId) return;
    this.keeper.noteOpened(itemId).catch(recordProblem);
    this.itemsChanged = true;
    this.job.startIn(START_DELAY_MS);
  }

  /** Cheap when no word was saved, so it can follow every sync. */
  learnerChanged(): void {
    this.job.startIn(START_DELAY_MS);
  }

  stop(): void {
    this.stopped = true;
    this.job.stop();
    this.fetcher.stop();
    if (this.learner.media.keeper === this.keeper) this.learner.media.keeper = undefined;
  }

  private async downloadAll(): Promise<void> {
    const heldBackWords: number[] = [];
    this.fetcher.startRound();
    await this.keeper.withRoom(() => queueOutdatedWords(this.learner));
    while (!this.stopped) {
      if (this.itemsChanged) await this.downloadItems();
      else if (!(await this.downloadNextWords(heldBackWords)) && !this.itemsChanged) break;
    }
    this.fetcher.finishRound();
    this.report({ stage: "done" });
  }

  private async downloadItems(): Promise<void> {
    this.itemsChanged = false;
    const urls = await this.planItems();
    await this.keeper.noteUse(urls);
    if (this.evictionDue) await this.keeper.evictExpired();
    this.evictionDue = false;

    for (let start = 0; start < urls.length && !this.itemsChanged && !this.stopped; start += FILES_PER_BATCH) {
      const missing = await this.fetcher.missingAmong(urls.slice(start, start + FILES_PER_BATCH));
      const failed = await this.fetcher.fetch(missing);
      if (failed.size < missing.length) this.report({ stage: "items", share: start / urls.length });
      await nextTurn();
    }
  }

  private async planItems(): Promise<string[]> {
    const { content } = this.learner;
    const { openItemId, today } = this.keeper;
    const issueIds = itemsOf(await readIssue(content, today)).map(({ id }) => id);
    const itemIds = new Set(openItemId === undefined ? issueIds : [openItemId, ...issueIds]);
    return mediaOfReadings(content, await this.readingsOf([...itemIds]));
  }

  /** An item on Today that is over 30 days old came as a header, and its text is fetched here. */
  private async readingsOf(itemIds: string[]): Promise<Reading[]> {
    const readings = [];
    for (const id of itemIds) {
      try {
        readings.push(await this.keeper.withRoom(() => fetchReading(this.learner, id)));
      } catch (error) {
        this.fetcher.noteFailure(error, id);
      }
    }
    return readings.filter((reading) => reading !== null);
  }

  /** Returns whether there were any. */
  private async downloadNextWords(heldBack: number[]): Promise<boolean> {
    const { db } = this.learner;
    const words = await readWordsToDownload(db, heldBack);
    if (words.length === 0) return false;

    const lexemeIds = words.map(({ lexemeId }) => lexemeId);
    if (await this.keeper.withRoom(() => downloadMissingEntries(this.learner, lexemeIds))) this.onEntriesDownloaded();
    const failed = await downloadWordMedia({ db, keeper: this.keeper, fetcher: this.fetcher }, words);
    heldBack.push(...failed);
    if (failed.length < words.length) this.report({ stage: "words" });
    await nextTurn();
    return true;
  }

  private report(downloads: DownloadProgress): void {
    if (!this.stopped) useContentStatus.setState({ downloads, downloadFailure: undefined });
  }
}
