const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

/** Work that runs one at a time and, after a failure, tries again ever less often. */
export class BackgroundJob {
  private running: Promise<void> | undefined;
  private following: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private stopped = false;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** Settles with a run that began after this call, so that it has seen everything done before. */
  run(): Promise<void> {
    if (this.stopped) return Promise.resolve();
    if (this.running === undefined) return (this.running = this.attempt());
    return (this.following ??= this.running
      .catch(() => undefined)
      .then(() => {
        this.following = undefined;
        return this.run();
      }));
  }

  /** Runs now, for a caller that does not wait. A failure has gone to `onFailure`. */
  start(): void {
    this.run().catch(() => undefined);
  }

  /** Runs after the delay, unless a run or a retry is already planned. */
  startIn(delayMs: number): void {
    if (!this.stopped) this.timer ??= setTimeout(() => this.onTimer(), delayMs);
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer();
  }

  private onTimer(): void {
    this.timer = undefined;
    this.start();
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private async attempt(): Promise<void> {
    this.cancelTimer();
    try {
      await this.work();
      this.failures = 0;
    } catch (error) {
      if (!this.stopped) this.onFailure(error);
      this.cancelTimer();
      // The random part keeps a class of phones from retrying in step.
      this.startIn(Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS) * (0.75 + Math.random() / 2));
      throw error;
    } finally {
      this.running = undefined;
    }
  }
}
