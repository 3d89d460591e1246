import { readdirSync } from "node:fs";
import { join, parse } from "node:path";
import { israelDay, latestWeekday } from "@/domain/calendar";
import type { Store } from "@/server/store";
import { progressReporter } from "./progress";

/** Publishes the samples that this store has never had, dated the latest weekday. A withdrawn one stays withdrawn. */
export async function loadSamples(store: Store, contentDir: string, now: Date): Promise<void> {
  const folder = join(contentDir, "samples");
  const missing: { path: string; id: string }[] = [];
  for (const file of readdirSync(folder).filter((name) => name.endsWith(".txt"))) {
    const id = `sample-${parse(file).name}`;
    if (!(await store.content.hasItem(id))) missing.push({ path: join(folder, file), id });
  }
  if (missing.length === 0) return;

  console.error("Publishing the samples. This happens once.");
  const [{ openLibrary }, { readManuscript }, { publish }, { describeFindings }] = await Promise.all([
    import("./library"),
    import("./manuscript"),
    import("./publish"),
    import("./report"),
  ]);
  const library = openLibrary({ contentDir });
  const date = latestWeekday(israelDay(now));
  const manuscripts = missing.map(({ path, id }) => readManuscript(path, library, { id, date }));
  for (const finding of manuscripts.flatMap(describeFindings)) console.error(finding);
  await publish(store, manuscripts, library, {
    keepPublishedWords: true,
    onProgress: progressReporter("Making audio and pictures"),
  });
}
