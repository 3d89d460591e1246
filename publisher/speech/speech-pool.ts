import { availableParallelism } from "node:os";
import { extname, join } from "node:path";
import { Piscina } from "piscina";
import type { SpeechTask } from "./speech-worker";

/** Each thread holds its own copy of the voice, of about 100 MB. */
const MAX_THREADS = 4;

export type SpeechPool = Piscina<SpeechTask, Uint8Array[]>;

export function openSpeechPool(maxThreads = Math.min(availableParallelism(), MAX_THREADS)): SpeechPool {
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
