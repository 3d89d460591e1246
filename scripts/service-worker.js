// Lets the web build start offline. The build fills in BUILD: its hash and its files.
/* global BUILD */
const CACHE = `app-${BUILD.hash}`;

self.addEventListener("install", (event) => {
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(BUILD.files)));
});

// A new build takes over only once every tab of the old one has closed, so no page loses a file that it needs.
self.addEventListener("activate", (event) => {
  async function replaceOlderBuilds() {
    const older = (await caches.keys()).filter((name) => name.startsWith("app-") && name !== CACHE);
    await Promise.all(older.map((name) => caches.delete(name)));
    await self.clients.claim();
  }
  event.waitUntil(replaceOlderBuilds());
});

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const path = decodeURIComponent(new URL(request.url).pathname);
  const stored = (file) => caches.match(file, { cacheName: CACHE, ignoreVary: true });

  if (request.mode === "navigate") {
    const page = fetch(request, { signal: AbortSignal.timeout(3000) }).catch(() => Response.error());
    event.respondWith(
      page.then((reply) => (reply.status === 0 || reply.status >= 500 ? stored("/index.html") : reply)),
    );
  } else if (BUILD.files.includes(path)) {
    event.respondWith(stored(path).then((file) => file ?? fetch(request)));
  }
});
