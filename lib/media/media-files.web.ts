import type { MediaFiles } from "./media-cache";

const PREFIX = "/stored-media/";
const TYPES: Record<string, string> = { mp3: "audio/mpeg", webp: "image/webp", png: "image/png", jpg: "image/jpeg" };

const cache = () => caches.open("media");

export const mediaFiles: MediaFiles = {
  list: async () => (await (await cache()).keys()).map(({ url }) => new URL(url).pathname.slice(PREFIX.length)),
  async write(name, bytes) {
    const headers = { "content-type": TYPES[name.split(".").pop() ?? ""] ?? "application/octet-stream" };
    await (await cache()).put(PREFIX + name, new Response(bytes, { headers }));
  },
  async open(name) {
    const stored = await (await cache()).match(PREFIX + name);
    if (stored === undefined) throw new Error(`${name} is no longer stored`);
    return URL.createObjectURL(await stored.blob());
  },
  remove: async (name) => void (await (await cache()).delete(PREFIX + name)),
};
