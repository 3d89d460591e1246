import { startBackend } from "./backend";

/** Speaks the samples once. Every test's backend starts from a copy. */
export default async function publishSamples() {
  if (process.env.SAMPLES_DATA_DIR) return undefined;
  const backend = await startBackend({ samples: true });
  await backend.stop();
  process.env.SAMPLES_DATA_DIR = backend.dataDir;
  return backend.remove;
}
