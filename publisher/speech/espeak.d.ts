declare module "@echogarden/espeak-ng-emscripten" {
  export interface SynthesisEvent {
    type: string;
    id?: string | number;
  }

  export interface Synthesizer {
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    get_samplerate(): number;
    /** Returning true from the callback stops the synthesis. */
    synthesize(text: string, onChunk: (samples: Int16Array, events: SynthesisEvent[]) => boolean): void;
  }

  export default function createModule(): Promise<{ eSpeakNGWorker: new () => Synthesizer }>;
}
