import { cpSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test as withoutBackend } from "@playwright/test";
import Fastify from "fastify";
import { webRoutes } from "@/server/routes/web";
import { recordAudio } from "./support/audio";
import { expect, test } from "./support/fixtures";
import { airplaneMode, cards, readyOffline, restart } from "./support/library";

const storedPathOf = (url) => url.replace("/media/", "/stored-media/");
const storedFiles = (page) =>
  page.evaluate(async () => (await (await caches.open("media")).keys()).map(({ url }) => new URL(url).pathname));

/** A word of an item that is spoken, and is the first there with its spelling. */
function spokenWords({ sentences, tokens }, item) {
  const lines = sentences.filter(({ itemId }) => itemId === item.id).slice(0, 3);
  return lines.map(({ id }) => tokens.find((token) => token.sentenceId === id && token.lexemeId && token.audioUrl));
}
const openItem = (page, item) => cards(page).filter({ hasText: item.titleTranslation }).click();
const tap = (page, token) => page.getByTestId("word").filter({ hasText: token.surfaceNikud }).first().click();

test("after a restart in airplane mode, Today's items open and their words play", async ({
  backend,
  account,
  openApp,
}) => {
  const feed = await account.feed();
  let page = await openApp();
  await readyOffline(page);
  const published = new Set(JSON.stringify(feed).match(/\/media\/[\w.]+/g));
  expect((await storedFiles(page)).sort()).toEqual([...published].map(storedPathOf).sort());

  let audio;
  await airplaneMode(page);
  page = await restart(page, backend.url, async (next) => (audio = await recordAudio(next, backend.url)));
  await expect(page.getByRole("alert")).toContainText("Can't reach the server");
  await expect
    .poll(() =>
      cards(page)
        .first()
        .locator("img")
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  for (const item of feed.items) {
    await page.goto(`${backend.url}/read/${item.id}`);
    for (const token of spokenWords(feed, item)) {
      await tap(page, token);
      await audio.expectLastPlayed(token.audioUrl);
      await expect(page.getByTestId("word-sheet")).toBeVisible();
    }
  }
});

test("a clip that has vanished or is damaged is fetched again", async ({
  page,
  context,
  backend,
  account,
  openApp,
}) => {
  const feed = await account.feed();
  const [vanished, damaged] = spokenWords(feed, feed.items[0]);
  const audio = await recordAudio(page, backend.url);
  await openApp();
  await readyOffline(page);
  await page.evaluate(
    async ([gone, broken]) => {
      const cache = await caches.open("media");
      await cache.delete(gone);
      await cache.put(broken, new Response("not a sound"));
    },
    [vanished, damaged].map(({ audioUrl }) => storedPathOf(audioUrl)),
  );

  await openItem(page, feed.items[0]);
  await tap(page, vanished);
  await audio.expectLastPlayed(vanished.audioUrl);
  await tap(page, damaged);
  const storedSize = () =>
    page.evaluate(async (file) => (await (await caches.match(file)).blob()).size, storedPathOf(damaged.audioUrl));
  await expect.poll(storedSize).toBeGreaterThan(100);
  await context.setOffline(true);
  await tap(page, damaged);
  await audio.expectLastPlayed(damaged.audioUrl);
});

test("a full disk is reported, the issue stays readable, and downloads resume once there is room", async ({
  page,
  context,
  backend,
  openApp,
}) => {
  await context.route("**/media/*", (route) => route.abort());
  await openApp();
  await expect(page.getByText("Some sounds and pictures aren't downloaded yet.")).toBeVisible();
  const devtools = await context.newCDPSession(page);
  const { usage } = await page.evaluate(() => navigator.storage.estimate());
  await devtools.send("Storage.overrideQuotaForOrigin", { origin: backend.url, quotaSize: usage + 300_000 });
  await context.unroute("**/media/*");
  await page.getByRole("button", { name: "Refresh" }).click();
  await expect(page.getByRole("alert")).toContainText("This phone is out of storage.");
  await expect(cards(page).first()).toBeVisible();

  await devtools.send("Storage.overrideQuotaForOrigin", { origin: backend.url });
  await page.getByRole("button", { name: "Refresh" }).click();
  await readyOffline(page);
  await expect(page.getByRole("alert")).toBeHidden();
});

withoutBackend("a new web build takes over, and is the one that starts with the server gone", async ({ page }) => {
  const webRoot = mkdtempSync(path.join(tmpdir(), "hebrew-learning-web-"));
  cpSync("dist/web", webRoot, { recursive: true });
  const server = Fastify({ forceCloseConnections: true });
  await webRoutes(server, webRoot);
  const builds = () => page.evaluate(async () => (await caches.keys()).filter((name) => name.startsWith("app-")));
  const rewrite = (file, change) =>
    writeFileSync(`${webRoot}/${file}`, change(readFileSync(`${webRoot}/${file}`, "utf8")));
  try {
    await page.goto(await server.listen({ host: "127.0.0.1", port: 0 }));
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    const [oldBuild] = await builds();

    const scripts = `${webRoot}/_expo/static/js/web`;
    const entry = readdirSync(scripts).find((name) => name.startsWith("entry-"));
    renameSync(`${scripts}/${entry}`, `${scripts}/entry-next.js`);
    rewrite("index.html", (html) => html.replace(entry, "entry-next.js"));
    rewrite("sw.js", (worker) => worker.replace(entry, "entry-next.js").replace(oldBuild.slice("app-".length), "next"));
    await page.reload();
    await expect(page.getByTestId("email")).toBeVisible();
    await expect.poll(builds).toEqual(["app-next"]);
  } finally {
    await server.close();
    rmSync(webRoot, { recursive: true });
  }

  await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");
  await page.reload();
  await expect(page.getByTestId("email")).toBeVisible();
  await expect(page.locator('script[src$="entry-next.js"]')).toHaveCount(1);
});
