/** Mono samples from −1 to 1. */
export interface Sound {
  samples: Float32Array;
  sampleRate: number;
}

/** Words said in one breath. */
export interface Phrase {
  /** Transliterations, such as "shalóm". */
  words: string[];
  end: "," | "." | "?" | "!";
}

export interface Utterance {
  /** With nikud, for a voice that reads Hebrew itself. */
  text: string;
  phrases: Phrase[];
}

/** Silence is trimmed, loudness evened and MP3 encoded afterwards, so a voice only has to speak. */
export interface Voice {
  /** Clips are cached under this name, so it must change whenever the voice's sound does. */
  name: string;
  speak(utterance: Utterance): Promise<Sound>;
}
