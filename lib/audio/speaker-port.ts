/** What a platform's player reports. A report does not say which clip it is about, and may come late or twice. */
export interface SpeakerListener {
  onStart(): void;
  onFinish(): void;
  onError(): void;
}

/** One platform player, reused for every clip. */
export interface Speaker {
  /** Replaces whatever is playing. */
  play(uri: string, rate: number): void;
  pause(): void;
  resume(): void;
  setRate(rate: number): void;
  /** Of the clip that is loaded at this moment, in seconds. */
  progress(): { position: number; duration: number; playing: boolean };
  release(): void;
}

export type OpenSpeaker = (listener: SpeakerListener) => Speaker;
