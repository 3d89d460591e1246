import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { israelDay, latestWeekday } from "@/domain/calendar";
import { startBackend } from "./backend";

const SAMPLES = "content/samples";
const DATE_LINE = /^Date: .*$/m;

/** Publishes the newest day's samples once, as today's issue. Every test's backend starts from a copy. */
export default async function publishSamples() {
  const backend = await startBackend();
  const samples = readdirSync(SAMPLES).map((name) => ({ name, text: readFileSync(path.join(SAMPLES, name), "utf8") }));
  const newest = samples
    .map(({ text }) => DATE_LINE.exec(text)[0])
    .sort()
    .at(-1);

  const files = samples
    .filter(({ text }) => text.includes(newest))
    .map(({ name, text }) => {
      const file = path.join(backend.dataDir, `sample-${name}`);
      writeFileSync(file, text.replace(DATE_LINE, `Date: ${latestWeekday(israelDay(new Date()))}`));
      return file;
    });
  await backend.command("publish", ...files);
  await backend.stop();
  process.env.SAMPLES_DATA_DIR = backend.dataDir;
  return backend.remove;
}
