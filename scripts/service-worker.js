// Lets the web build start offline. The build fills in BUILD: its hash and its files.
/* global BUILD */
const CACHE = `app-${BUILD.hash}`;
const PAGE_PATIENCE_MS = 3000;

const stored = (file) => caches.match(file, { cacheName: CACHE, ignoreVary: true });

// A build takes over as soon as all of it is stored. The page is by then running that build, and may have migrated
// the databases, so an offline reload must not go back to the one before.
self.addEventListener("install", (event) => {
  async function storeBuild() {
    await (await caches.open(CACHE)).addAll(BUILD.files);
    await self.skipWaiting();
  }
  event.waitUntil(storeBuild());
});

self.addEventListener("activate", (event) => {
  async function replaceOlderBuilds() {
    const older = (await caches.keys()).filter((name) => name.startsWith("app-") && name !== CACHE);
    await Promise.all(older.map((name) => caches.delete(name)));
    await self.clients.claim();
  }
  event.waitUntil(replaceOlderBuilds());
});

async function newestPage(request) {
  const reply = await fetch(request, { signal: AbortSignal.timeout(PAGE_PATIENCE_MS) }).catch(() => undefined);
  if (reply !== undefined && reply.status < 500) return reply;
  return (await stored("/index.html")) ?? fetch(request);
}

self.addEventListener("fetch", (event) => {
  const { request } = event;
  if (request.mode === "navigate") return event.respondWith(newestPage(request));
  const path = decodeURIComponent(new URL(request.url).pathname);
  if (BUILD.files.includes(path)) event.respondWith(stored(path).then((file) => file ?? fetch(request)));
});
