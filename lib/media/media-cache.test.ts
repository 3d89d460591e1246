import { MemoryMediaFiles } from "@/tests/support/memory-media-files";
import { MAX_OPEN_FILES, MediaCache } from "./media-cache";

const CLIP = "/media/clip.mp3";

function setUp() {
  const files = new MemoryMediaFiles();
  const download = jest.fn(async () => Uint8Array.of(1, 2, 3));
  return { files, download, media: new MediaCache({ media: download }, files) };
}

test("taps that overlap share one download", async () => {
  const { media, download } = setUp();
  await Promise.all([media.open(CLIP), media.open(CLIP), media.open(CLIP)]);
  expect(download).toHaveBeenCalledTimes(1);
  expect(media.opened(CLIP)).toBe("file:///clip.mp3");
});

test("a download that breaks off stores nothing, and the next tap tries again", async () => {
  const { media, download } = setUp();
  download.mockRejectedValueOnce(new Error("Connection reset"));
  await expect(media.open(CLIP)).rejects.toThrow("Connection reset");
  expect(await media.has(CLIP)).toBe(false);
  expect(await media.open(CLIP)).toBe("file:///clip.mp3");
});

test("a file that has vanished is fetched again", async () => {
  const { media, files } = setUp();
  await media.download(CLIP);
  files.stored.clear();
  await media.open(CLIP);
  expect([...files.stored.keys()]).toEqual(["clip.mp3"]);
});

test("a file that will not play is replaced, once", async () => {
  const { media, files, download } = setUp();
  files.stored.set("clip.mp3", Uint8Array.of(0));
  await media.open(CLIP);
  await media.repair(CLIP);
  await media.repair(CLIP);
  expect(files.stored.get("clip.mp3")).toEqual(Uint8Array.of(1, 2, 3));
  expect(files.openUris.size).toBe(0);
  expect(download).toHaveBeenCalledTimes(1);
});

test("a repair that fails offline keeps the stored copy", async () => {
  const { media, download } = setUp();
  await media.open(CLIP);
  download.mockRejectedValue(new Error("Offline"));
  await expect(media.repair(CLIP)).rejects.toThrow("Offline");
  expect(await media.open(CLIP)).toBe("file:///clip.mp3");
});

test("open files are bounded, and one that is still in use stays open", async () => {
  const { media, files } = setUp();
  await media.open(CLIP);
  for (let index = 0; index < 2 * MAX_OPEN_FILES; index++) {
    await media.open(`/media/${index}.mp3`);
    expect(media.opened(CLIP)).toBeDefined();
  }
  expect(files.openUris.size).toBe(MAX_OPEN_FILES);
  expect(media.opened("/media/0.mp3")).toBeUndefined();
  expect(await media.open("/media/0.mp3")).toBe("file:///0.mp3");
});
