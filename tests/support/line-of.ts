import { stripNikud } from "@/domain/nikud";
import { tokenize } from "@/publisher/hebrew/words/tokenize";

/** A sentence split as publishing splits it. `extras` adds to the tokens at some indexes. */
export function lineOf(text, extras = {}) {
  const tokens = tokenize(text).map(({ surface, before, after }, order) => ({
    ...{ id: `line:${order}`, sentenceId: "line", order, before, after },
    ...{ surfaceNikud: surface, surfacePlain: stripNikud(surface), ...extras[order] },
  }));
  return { id: "line", itemId: "item", order: 1, textNikud: text, translation: "A sentence.", tokens };
}
