import { Directory, File, Paths } from "expo-file-system";
import type { MediaFiles } from "./media-cache";

const PARTIAL = ".partial";

// Not the cache directory, which the system may empty just before a flight.
const folder = new Directory(Paths.document, "media");

/** expo-file-system's calls are synchronous; this turns what they throw into a rejection. */
const attempt = <Result>(work: () => Result) => Promise.resolve().then(work);

export const mediaFiles: MediaFiles = {
  list: () =>
    attempt(() => {
      folder.create({ idempotent: true });
      return folder.list().map((file) => file.name);
    }),
  async write(name, bytes) {
    // Written aside and then moved, so that a file under its own name is always whole.
    const partial = new File(folder, name + PARTIAL);
    partial.write(bytes);
    await partial.move(new File(folder, name), { overwrite: true });
  },
  open: (name) => attempt(() => new File(folder, name).uri),
  remove: (name) => attempt(() => new File(folder, name).delete()),
};
