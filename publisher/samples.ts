import { readdirSync } from "node:fs";
import { join, parse } from "node:path";
import { addDays, israelDay, latestWeekday } from "@/domain/calendar";
import type { Store } from "@/server/store";
import { progressReporter } from "./progress";

const weekdayBefore = (day: string) => latestWeekday(addDays(day, -1));

/** The day that is as many weekdays behind the latest weekday as `date` is behind `newest`. */
function bringUpToDate(date: string, newest: string, today: string): string {
  let moved = latestWeekday(today);
  for (let day = newest; day > date; day = weekdayBefore(day)) moved = weekdayBefore(moved);
  return moved;
}

/** Publishes the samples that this store has never had, over the latest weekdays. A withdrawn one stays withdrawn. */
export async function loadSamples(store: Store, contentDir: string, now: Date): Promise<void> {
  const folder = join(contentDir, "samples");
  const samples = readdirSync(folder)
    .filter((file) => file.endsWith(".txt"))
    .map((file) => ({ path: join(folder, file), id: `sample-${parse(file).name}` }));
  const isStored = await Promise.all(samples.map(({ id }) => store.content.hasItem(id)));
  if (isStored.every(Boolean)) return;

  console.error("Publishing the samples. This happens once.");
  const [{ readText }, { openLibrary }, { readManuscript }, { publish }, { describeFindings }, { parseSource }] =
    await Promise.all([
      import("./files"),
      import("./library"),
      import("./manuscript"),
      import("./publish"),
      import("./report"),
      import("./source/parse-source"),
    ]);
  const library = openLibrary({ contentDir });
  const writtenDate = (path: string) => parseSource(readText(path)).source.header?.publishDate;
  const newest = samples.flatMap(({ path }) => writtenDate(path) ?? []).reduce((a, b) => (a > b ? a : b), "");
  const manuscripts = samples
    .filter((_, index) => !isStored[index])
    .map(({ path, id }) => {
      const date = bringUpToDate(writtenDate(path) ?? newest, newest, israelDay(now));
      return readManuscript(path, library, { id, date });
    });
  for (const finding of manuscripts.flatMap(describeFindings)) console.error(finding);
  await publish(store, manuscripts, library, {
    keepPublishedWords: true,
    onProgress: progressReporter("Making audio and pictures"),
  });
}
