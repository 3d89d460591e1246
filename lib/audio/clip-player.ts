import { createStore } from "zustand";
import type { MediaCache } from "@/lib/media/media-cache";
import { recordProblem } from "@/lib/problem-log";
import type { OpenSpeaker, Speaker } from "./speaker-port";

const SLOW_RATE = 0.6;
/** A player's clock can stop this many seconds short of a clip's stated length. */
const END_TOLERANCE = 0.25;

export type ClipSource = Pick<MediaCache, "open" | "opened" | "repair">;
export type ClipEnd = "finished" | "failed" | "interrupted";

export interface ClipOptions {
  slow?: boolean;
  /** Called exactly once. */
  onEnd?: (end: ClipEnd) => void;
}

interface Clip extends ClipOptions {
  source: ClipSource;
  url: string;
  /** Known once the file is on the phone. */
  uri?: string;
  loaded: boolean;
  paused: boolean;
  repaired?: boolean;
}

/** Plays one clip at a time through one speaker. The newest request always wins. */
export class ClipPlayer {
  /** The clips that could not be fetched or played. */
  readonly unavailable = createStore<ReadonlySet<string>>(() => new Set());
  /** True from handing the speaker a clip until it no longer needs this thread to start it. */
  readonly starting = createStore(() => false);
  private speaker: Speaker | undefined;
  private clip: Clip | undefined;
  private rate = 1;

  constructor(private readonly openSpeaker: OpenSpeaker) {}

  play(source: ClipSource, url: string, options: ClipOptions = {}): void {
    const replaced = this.clip;
    const clip: Clip = { ...options, source, url, uri: source.opened(url), loaded: false, paused: false };
    this.clip = clip;
    replaced?.onEnd?.("interrupted");
    if (clip.uri !== undefined) return this.start(clip);

    this.speaker?.pause();
    void this.startOnceOpen(clip);
  }

  pause(): void {
    if (this.clip === undefined) return;
    this.clip.paused = true;
    this.speaker?.pause();
  }

  resume(): void {
    if (this.clip === undefined) return;
    this.clip.paused = false;
    this.start(this.clip);
  }

  stop(): void {
    this.speaker?.pause();
    this.end("interrupted");
  }

  /** Applies to the clip in hand and to later ones, and never starts a sound. */
  setRate(rate: number): void {
    this.rate = rate;
    if (this.clip?.loaded) this.speaker?.setRate(this.rateOf(this.clip));
  }

  /** Makes the speaker ahead of the first tap. */
  prepare(): Speaker {
    return (this.speaker ??= this.openSpeaker({
      onStart: () => this.starting.setState(false, true),
      onFinish: () => this.onFinish(),
      onError: () => this.onError(),
    }));
  }

  release(): void {
    this.stop();
    this.speaker?.release();
    this.speaker = undefined;
    this.forgetFailures();
  }

  /** Lets each failed clip be tried again, as when the network is back. */
  forgetFailures(): void {
    if (this.unavailable.getState().size > 0) this.unavailable.setState(new Set(), true);
  }

  private rateOf(clip: Clip): number {
    return clip.slow ? SLOW_RATE : this.rate;
  }

  private async startOnceOpen(clip: Clip): Promise<void> {
    try {
      if (clip.repaired) await clip.source.repair(clip.url);
      clip.uri = await clip.source.open(clip.url);
      this.start(clip);
    } catch (error) {
      this.fail(clip, error);
    }
  }

  private start(clip: Clip): void {
    if (clip !== this.clip || clip.paused || clip.uri === undefined) return;
    try {
      if (clip.loaded) return this.prepare().resume();
      clip.loaded = true;
      this.starting.setState(true, true);
      this.prepare().play(clip.uri, this.rateOf(clip));
      this.setUnavailable(clip.url, false);
    } catch (error) {
      this.fail(clip, error);
    }
  }

  /** The report may be about an earlier clip, so it counts only if the speaker really stands at the end. */
  private onFinish(): void {
    if (!this.clip?.loaded) return;
    const { position, duration, playing } = this.prepare().progress();
    if (position > duration / 2 && (!playing || duration - position < END_TOLERANCE)) this.end("finished");
  }

  /** The phone's copy may be what is broken, so it is fetched again before giving up. */
  private onError(): void {
    const { clip } = this;
    if (!clip?.loaded) return;
    if (clip.repaired) return this.fail(clip, new Error(`${clip.url} cannot be played`));
    void this.startOnceOpen(Object.assign(clip, { repaired: true, loaded: false, uri: undefined }));
  }

  private fail(clip: Clip, error: unknown): void {
    recordProblem(error);
    this.setUnavailable(clip.url, true);
    if (clip === this.clip) this.end("failed");
  }

  private end(end: ClipEnd): void {
    const ended = this.clip;
    this.clip = undefined;
    this.starting.setState(false, true);
    ended?.onEnd?.(end);
  }

  private setUnavailable(url: string, unavailable: boolean): void {
    if (this.unavailable.getState().has(url) === unavailable) return;
    const urls = new Set(this.unavailable.getState());
    if (unavailable) urls.add(url);
    else urls.delete(url);
    this.unavailable.setState(urls, true);
  }
}
