import { availableParallelism } from "node:os";
import { extname, join } from "node:path";
import { Piscina } from "piscina";
import type { SpeechTask } from "./speech-worker";

/** Each thread holds its own copy of the voice, of about 100 MB. */
const MAX_THREADS = 4;
/** Starting a thread costs about as much as speaking this many clips. */
const CLIPS_WORTH_A_THREAD = 150;

export type SpeechPool = Piscina<SpeechTask, Uint8Array[]>;

export function threadsFor(clips: number): number {
  return Math.min(Math.ceil(clips / CLIPS_WORTH_A_THREAD), availableParallelism(), MAX_THREADS);
}

export function openSpeechPool(maxThreads: number): SpeechPool {
  // In a checkout this file and the worker are TypeScript; in a build both are bundled side by side.
  const extension = extname(__filename);
  return new Piscina({
    filename: join(__dirname, `speech-worker${extension}`),
    name: "makeMp3s",
    execArgv: extension === ".ts" ? ["--require", require.resolve("tsx/cjs")] : [],
    minThreads: 0,
    maxThreads,
    idleTimeout: 5000,
  });
}
