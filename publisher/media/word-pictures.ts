import { dirname } from "node:path";
import Papa from "papaparse";
import { readText } from "../files";
import { PublishingError } from "../publishing-error";

export interface WordPicture {
  /** An icon's name, or a file's, looked for from `folder`. */
  picture: string;
  folder: string;
  caption: string;
}

type Row = Partial<Record<string, string>>;

/** By entry id. A later file's row replaces an earlier one's. */
export function loadWordPictures(paths: readonly string[]): Map<string, WordPicture> {
  const pictures = new Map<string, WordPicture>();
  for (const path of paths) {
    const { data } = Papa.parse<Row>(readText(path), {
      header: true,
      skipEmptyLines: "greedy",
      transformHeader: (name) => name.trim().toLowerCase(),
      transform: (cell) => cell.trim(),
    });
    data.forEach(({ id = "", picture = "", caption = "" }, index) => {
      if (id === "" || picture === "" || caption === "") {
        throw new PublishingError(`${path}: row ${index + 2} needs the columns id, picture and caption filled in.`);
      }
      pictures.set(id, { picture, caption, folder: dirname(path) });
    });
  }
  return pictures;
}
