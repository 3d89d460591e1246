import type * as FileSystem from "expo-file-system";
import type { MediaFiles } from "./media-cache";

const BYTES = Uint8Array.of(1, 2, 3);
const { Directory, File, Paths } = jest.requireActual<typeof FileSystem>("expo-file-system");
const folder = new Directory(Paths.document, "media");

/** As after a launch: the module is new, and the disk is as it was. */
function launch(): MediaFiles {
  jest.resetModules();
  jest.doMock("expo-file-system", () => ({ Directory, File, Paths }));
  return jest.requireActual("./media-files").mediaFiles;
}

beforeEach(() => launch().removeAll());
afterEach(() => jest.restoreAllMocks());

test("a stored file opens by its own URI after a restart, until it is removed", async () => {
  await launch().write("clip.mp3", BYTES);
  const files = launch();
  expect(await new File(await files.open("clip.mp3")).bytes()).toEqual(BYTES);
  await files.remove("clip.mp3");
  await files.remove("clip.mp3");
  expect(await files.open("clip.mp3")).toBeUndefined();
});

test("a write that is cut short is never opened, and its leftover goes after a restart", async () => {
  jest.spyOn(File.prototype, "move").mockReturnValueOnce(new Promise(() => undefined));
  void launch().write("cut.mp3", BYTES);
  const partials = new Directory(folder, "partial");
  expect(partials.list()).toHaveLength(1);

  const files = launch();
  expect(await files.open("cut.mp3")).toBeUndefined();
  await files.write("next.mp3", BYTES);
  expect(partials.list()).toEqual([]);
});

test("a file left empty counts as missing, and is written over", async () => {
  const files = launch();
  await files.write("clip.mp3", new Uint8Array());
  expect(await files.has("clip.mp3")).toBe(false);
  await files.write("clip.mp3", BYTES);
  expect(await files.has("clip.mp3")).toBe(true);
});

test("a write that stops short is a full disk, and leaves nothing", async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, 1));
  });
  const files = launch();
  await expect(files.write("clip.mp3", BYTES)).rejects.toThrow("disk is full");
  expect(await files.has("clip.mp3")).toBe(false);
  expect(new Directory(folder, "partial").list()).toEqual([]);
});
