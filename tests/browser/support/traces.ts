import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

/** Runs in the page. Reads each store as raw bytes, so that a freed database page counts too. */
async function searchStorage(needles) {
  const places = [["localStorage", JSON.stringify(localStorage) + JSON.stringify(sessionStorage) + document.cookie]];
  // A browser refuses to read a file that the app has written to since it was opened, so it is opened again.
  async function bytesOf(handle) {
    try {
      return await (await handle.getFile()).arrayBuffer();
    } catch (error) {
      if (error.name !== "NotReadableError") throw error;
      return bytesOf(handle);
    }
  }
  async function readFolder(folder) {
    for await (const [name, handle] of folder.entries()) {
      if (handle.kind === "directory") await readFolder(handle);
      else places.push(["files", name + new TextDecoder("latin1").decode(await bytesOf(handle))]);
    }
  }
  await readFolder(await navigator.storage.getDirectory());
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    for (const request of await cache.keys())
      places.push(["caches", request.url + (await (await cache.match(request))?.text())]);
  }
  const found = places.filter(([, text]) => needles.some((needle) => text.includes(needle))).map(([place]) => place);
  // The app keeps nothing in IndexedDB, so any database there is unaccounted for.
  return [...new Set([...found, ...(await indexedDB.databases()).map(() => "indexedDB")])].sort();
}

/** The kinds of browser storage that hold any of these texts. It reads from a second tab, at an address with no app. */
export async function tracesInBrowser(page, needles) {
  const inspector = await page.context().newPage();
  await inspector.goto(new URL("/health", page.url()).href);
  const traces = await inspector.evaluate(searchStorage, needles);
  await inspector.close();
  return traces;
}

/** The files of the server's data folder whose bytes hold any of these texts. */
export function tracesOnServer(dataDir, needles) {
  return readdirSync(dataDir, { recursive: true, encoding: "utf8" }).filter((name) => {
    const file = path.join(dataDir, name);
    if (!statSync(file).isFile()) return false;
    const bytes = readFileSync(file);
    return needles.some((needle) => bytes.includes(needle));
  });
}
