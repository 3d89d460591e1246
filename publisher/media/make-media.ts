import type { Store } from "@/server/store";
import type { SpeechTask } from "../speech/speech-worker";
import type { MediaRequest } from "./media-request";
import { renderPicture } from "./pictures";

const CLIPS_PER_TASK = 24;

export interface MediaOptions {
  /** The path of a module that exports a Voice. */
  voiceModule?: string;
  threads?: number;
  onProgress?: (done: number, total: number) => void;
}

interface Batch {
  recipes: string[];
  task: SpeechTask;
}

/** Speech goes in small batches, to keep every thread busy; a recording is decoded once for all its cuts. */
function batchesOf(requests: readonly [string, MediaRequest][], voiceModule: string | undefined): Batch[] {
  const recorded = new Map<string, Batch & { task: { spans: unknown[] } }>();
  const spoken: (Batch & { task: { utterances: unknown[] } })[] = [];
  for (const [recipe, request] of requests) {
    if (request.type === "recording") {
      const batch = recorded.get(request.path) ?? { recipes: [], task: { path: request.path, spans: [] } };
      recorded.set(request.path, batch);
      batch.recipes.push(recipe);
      batch.task.spans.push(request.span);
    } else if (request.type === "speech") {
      let batch = spoken.at(-1);
      if (batch === undefined || batch.recipes.length === CLIPS_PER_TASK) {
        spoken.push((batch = { recipes: [], task: { utterances: [], voiceModule } }));
      }
      batch.recipes.push(recipe);
      batch.task.utterances.push(request.utterance);
    }
  }
  return [...recorded.values(), ...spoken];
}

/** Makes and stores the files that the store lacks, and returns the address of every recipe. */
export async function makeMedia(
  media: Store["media"],
  requests: ReadonlyMap<string, MediaRequest>,
  { voiceModule, threads, onProgress }: MediaOptions,
): Promise<{ urls: Map<string, string>; made: number }> {
  const urls = new Map(await media.findByRecipe([...requests.keys()]));
  const missing = [...requests].filter(([recipe]) => !urls.has(recipe));
  if (missing.length === 0) return { urls, made: 0 };

  let made = 0;
  async function keep(recipes: string[], files: Uint8Array[], extension: "mp3" | "webp"): Promise<void> {
    const stored = await media.put(files.map((bytes, index) => ({ bytes, extension, recipe: recipes[index] })));
    recipes.forEach((recipe, index) => urls.set(recipe, stored[index] ?? ""));
    made += files.length;
    onProgress?.(made, missing.length);
  }

  const { openSpeechPool, threadsFor } = await import("../speech/speech-pool");
  const pool = openSpeechPool(threads ?? threadsFor(missing.length));
  const jobs = [
    ...batchesOf(missing, voiceModule).map(async ({ recipes, task }) => keep(recipes, await pool.run(task), "mp3")),
    ...missing.map(async ([recipe, request]) => {
      if (request.type === "picture") await keep([recipe], [await renderPicture(request)], "webp");
    }),
  ];
  try {
    await Promise.all(jobs);
  } finally {
    await pool.destroy();
    // After a failure, no write may still be under way when the store is closed.
    await Promise.allSettled(jobs);
  }
  return { urls, made };
}
