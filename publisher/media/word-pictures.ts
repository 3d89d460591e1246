import { dirname } from "node:path";
import { readText } from "../files";
import { PublishingError } from "../publishing-error";
import { readTable } from "../table";

export interface WordPicture {
  /** An icon's name, or a file's, looked for from `folder`. */
  picture: string;
  folder: string;
  caption: string;
}

const COLUMNS = ["id", "picture", "caption"];

/** By entry id. A later file's row replaces an earlier one's. */
export function loadWordPictures(
  paths: readonly string[],
  entries: ReadonlyMap<string, unknown>,
): Map<string, WordPicture> {
  const pictures = new Map<string, WordPicture>();
  for (const path of paths) {
    const { rows, problems } = readTable(readText(path), { known: COLUMNS, required: COLUMNS });
    for (const { line, filled } of rows) {
      const { picture, caption } = filled;
      const id = filled.id?.toLowerCase();
      if (id === undefined || picture === undefined || caption === undefined) {
        problems.push({ line, message: "The row needs the columns id, picture and caption filled in." });
      } else if (entries.has(id)) pictures.set(id, { picture, caption, folder: dirname(path) });
      else problems.push({ line, message: `No dictionary entry has the id "${id}".` });
    }
    const [first] = problems.sort((a, b) => a.line - b.line);
    if (first) throw new PublishingError(`${path}:${first.line}: ${first.message}`);
  }
  return pictures;
}
