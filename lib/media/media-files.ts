import { Directory, File, Paths } from "expo-file-system";
import type { MediaFiles } from "./media-cache";

// Not the cache directory, which the system may empty just before a flight.
const folder = new Directory(Paths.document, "media");
const partials = new Directory(folder, "partial");
let prepared = false;

/** expo-file-system's calls are synchronous; this turns what they throw into a rejection. */
const attempt = <Result>(work: () => Result) => Promise.resolve().then(work);

/** Before a launch's first write, whatever is among the partial files was left by an interrupted one. */
function prepare(): void {
  if (prepared) return;
  if (partials.exists) partials.delete();
  partials.create({ intermediates: true });
  prepared = true;
}

/** A flat battery just after a write can leave the name with no bytes. */
function wholeFile(name: string): File | undefined {
  const file = new File(folder, name);
  return file.exists && file.size > 0 ? file : undefined;
}

export const mediaFiles: MediaFiles = {
  has: (name) => attempt(() => wholeFile(name) !== undefined),
  async write(name, bytes) {
    prepare();
    // Written aside and then moved, so that a file under its own name is always whole.
    const partial = new File(partials, name);
    try {
      partial.write(bytes);
      // On Android a write that runs out of room can stop short without failing.
      if (partial.size !== bytes.length) throw new Error("The disk is full");
      await partial.move(new File(folder, name), { overwrite: true });
    } catch (error) {
      // The system may have taken the folder away.
      prepared = partials.exists;
      if (partial.exists) partial.delete();
      throw error;
    }
  },
  open: (name) => attempt(() => wholeFile(name)?.uri),
  release: () => undefined,
  remove: (name) =>
    attempt(() => {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    }),
  removeAll: () =>
    attempt(() => {
      prepared = false;
      if (folder.exists) folder.delete();
    }),
  freeBytes: () => attempt(() => Paths.availableDiskSpace),
};
