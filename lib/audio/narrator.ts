import { createStore } from "zustand";
import type { ClipEnd, ClipPlayer, ClipSource } from "./clip-player";

export interface Narration {
  /** "one" is a single sentence, "all" is play-all, and "paused" is play-all waiting to go on. */
  mode: "idle" | "one" | "all" | "paused";
  /** The line that is playing, or was played last. */
  line: number | undefined;
}

/** Reads a text aloud, by the line or from a line to the end. Any other clip pauses it. */
export class Narrator {
  readonly state = createStore<Narration>(() => ({ mode: "idle", line: undefined }));
  /** Stands for the clip that the player holds for us, so that the end of an earlier one is ignored. */
  private turn: object | undefined;

  constructor(
    private readonly player: ClipPlayer,
    private readonly source: ClipSource,
    private readonly urls: readonly (string | undefined)[],
    private readonly onEnd: (end: "heardLastLine" | "noAudio") => void,
  ) {}

  /** During play-all this moves it to the line. A second tap on a single sentence stops it. */
  tapLine(line: number): void {
    const now = this.state.getState();
    if (now.mode === "all") return this.playFrom(line);
    if (now.mode === "one" && now.line === line) return this.silence(line);
    const url = this.urls[line];
    if (url === undefined) this.silence(line);
    else this.speak({ mode: "one", line }, url, () => this.state.setState({ mode: "idle" }));
  }

  /** Passes over lines whose audio is missing or broken. */
  playFrom(first: number, heardLineBefore = false): void {
    const line = this.urls.findIndex((url, index) => index >= first && url !== undefined);
    const url = this.urls[line];
    if (url === undefined) {
      this.stop();
      return this.onEnd(heardLineBefore ? "heardLastLine" : "noAudio");
    }
    this.speak({ mode: "all", line }, url, (end) => {
      if (end === "interrupted") this.state.setState({ mode: "paused" });
      // The line ended just as it was paused, so the next one waits.
      else if (this.state.getState().mode === "paused")
        this.state.setState({ line: Math.min(line + 1, this.urls.length - 1) });
      else this.playFrom(line + 1, end === "finished");
    });
  }

  pause(): void {
    if (this.state.getState().mode !== "all") return;
    this.player.pause();
    this.state.setState({ mode: "paused" });
  }

  /** From the very place of a pause, or from the start of a line that another clip cut off. */
  resume(): void {
    const { mode, line = 0 } = this.state.getState();
    if (mode !== "paused") return;
    if (this.turn === undefined) return this.playFrom(line);
    this.state.setState({ mode: "all" });
    this.player.resume();
  }

  stop(): void {
    this.silence(undefined);
  }

  private silence(line: number | undefined): void {
    this.turn = undefined;
    this.player.stop();
    this.state.setState({ mode: "idle", line });
  }

  private speak(narration: Narration, url: string, then: (end: ClipEnd) => void): void {
    const turn = (this.turn = {});
    this.state.setState(narration);
    this.player.play(this.source, url, {
      onEnd: (end) => {
        if (turn !== this.turn) return;
        this.turn = undefined;
        then(end);
      },
    });
  }
}
