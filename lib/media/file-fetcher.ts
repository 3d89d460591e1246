import pLimit from "p-limit";
import { ApiError, refusedWith } from "@/lib/api/api";
import type { CacheKeeper } from "./cache-keeper";
import type { MediaCache } from "./media-cache";

/** Leaves connections free for a tap on something that is not yet downloaded. */
export const FILES_AT_ONCE = 3;
/** After this many failures in a round, the trouble is the network or the backend, and not one file. */
const FAILURES_PER_ROUND = 6;

/** Downloads files in rounds. A file that fails does not hold up the rest, and the next round tries it again. */
export class FileFetcher {
  private readonly limit = pLimit(FILES_AT_ONCE);
  private readonly notPublished = new Set<string>();
  private readonly failedBefore = new Set<string>();
  private failures = 0;
  private lastFailure: { error: unknown } | undefined;
  private stopped = false;

  constructor(
    private readonly media: MediaCache,
    private readonly keeper: CacheKeeper,
  ) {}

  startRound(): void {
    this.failures = 0;
    this.lastFailure = undefined;
  }

  /** Rejects if anything in the round failed. */
  finishRound(): void {
    if (this.lastFailure !== undefined) throw this.lastFailure.error;
  }

  stop(): void {
    this.stopped = true;
  }

  async missingAmong(urls: readonly string[]): Promise<string[]> {
    const missing = [];
    for (const url of new Set(urls)) if (!this.notPublished.has(url) && !(await this.media.has(url))) missing.push(url);
    return missing;
  }

  /** Returns those that are still to be had, and rejects when the round should end. */
  async fetch(urls: readonly string[]): Promise<Set<string>> {
    if (urls.length > 0) await this.keeper.requireReserve();
    const fetched = await Promise.all(urls.map((url) => this.limit(() => this.fetchOne(url))));
    if (this.failures >= FAILURES_PER_ROUND) this.finishRound();
    return new Set(urls.filter((_, index) => fetched[index] !== true));
  }

  noteFailure(error: unknown, subject: string): void {
    this.lastFailure = { error };
    // Failures that were met before do not count, or a few bad files in front would block the rest for ever.
    if (!(error instanceof ApiError)) this.failures = FAILURES_PER_ROUND;
    else if (error.failure === "unreachable" || !this.failedBefore.has(subject)) this.failures++;
    this.failedBefore.add(subject);
  }

  private async fetchOne(url: string): Promise<boolean> {
    if (this.stopped || this.failures >= FAILURES_PER_ROUND) return false;
    try {
      if (!(await this.media.has(url))) await this.media.download(url);
    } catch (error) {
      if (!refusedWith(error, 404)) {
        this.noteFailure(error, url);
        return false;
      }
      this.notPublished.add(url);
    }
    return true;
  }
}
