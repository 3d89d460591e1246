import type { MediaFiles } from "./media-cache";

const CACHE = "media";
const TYPES: Record<string, string> = {
  mp3: "audio/mpeg",
  webp: "image/webp",
  png: "image/png",
  jpg: "image/jpeg",
  svg: "image/svg+xml",
};

const pathOf = (name: string) => `/stored-media/${name}`;
const find = (name: string) => caches.match(pathOf(name), { cacheName: CACHE });

/** The Cache API stores a reply whole or not at all, so an interrupted write leaves nothing. */
export const mediaFiles: MediaFiles = {
  has: async (name) => (await find(name)) !== undefined,
  async write(name, bytes) {
    const headers = { "content-type": TYPES[name.split(".").pop() ?? ""] ?? "application/octet-stream" };
    await (await caches.open(CACHE)).put(pathOf(name), new Response(bytes, { headers }));
  },
  async open(name) {
    const blob = await (await find(name))?.blob();
    return blob === undefined || blob.size === 0 ? undefined : URL.createObjectURL(blob);
  },
  release: (uri) => URL.revokeObjectURL(uri),
  remove: async (name) => void (await (await caches.open(CACHE)).delete(pathOf(name))),
  removeAll: async () => void (await caches.delete(CACHE)),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
