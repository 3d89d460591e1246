import { groupBy } from "@/domain/group-by";
import type { ContentImage } from "@/domain/wire/content";
import type { ItemText, Line } from "@/lib/db/content/records";

/** About what a tall phone shows at once. */
const SCREENFUL = { rows: 12, words: 55 };

export type Row =
  | { kind: "line"; key: string; line: Line; index: number }
  | { kind: "picture"; key: string; image: ContentImage }
  | { kind: "heading" | "end"; key: string };

export const END_KEY = "end";

/** The page from top to bottom. A picture with no place of its own goes under the title. */
export function rowsOf({ lines, images }: ItemText): Row[] {
  const title = lines[0]?.isTitle ? lines[0] : undefined;
  const lineAbove = ({ afterSentenceOrder = -Infinity }: ContentImage) =>
    lines.findLast((line) => line !== title && line.order <= afterSentenceOrder);
  const picturesUnder = groupBy(images, lineAbove);
  const pictures = (line: Line | undefined) =>
    (picturesUnder.get(line) ?? []).map((image): Row => ({ kind: "picture", key: image.id, image }));

  const heading: Row[] = [{ kind: "heading", key: "heading" }, ...pictures(undefined)];
  const text = lines.flatMap((line, index): Row[] => [
    { kind: "line", key: line.id, line, index },
    ...(line === title ? heading : pictures(line)),
  ]);
  return [...(title === undefined ? heading : []), ...text, { kind: "end", key: END_KEY }];
}

/** How many rows to draw before the rest, however long the text and its sentences are. */
export function firstScreenful(rows: readonly Row[]): number {
  let words = 0;
  const full = rows.findIndex((row, index) => {
    words += row.kind === "line" ? row.line.tokens.length : 0;
    return words >= SCREENFUL.words || index + 1 >= SCREENFUL.rows;
  });
  return full === -1 ? rows.length : full + 1;
}
