import { expect } from "@playwright/test";
import { ContentStore } from "@/server/store/content";
import { connectSqlite } from "@/server/store/sqlite";

export const cards = (page) => page.getByTestId("item-card").filter({ visible: true });
export const refresh = (page) => page.getByRole("button", { name: "Refresh" }).click();

/** Writes to the running backend's store, as the publisher does. */
export async function publishTo(backend, write) {
  const { db } = await connectSqlite(backend.dataDir, { durable: false, mustExist: true });
  return write(new ContentStore(db)).finally(() => db.destroy());
}

/** Until the media have downloaded and the web build is stored. */
export async function readyOffline(page) {
  await expect(page.getByText("Ready to use offline")).toBeVisible({ timeout: 90_000 });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Also empties the browser's own HTTP cache, so that whatever still works is the app's doing. */
export async function airplaneMode(page) {
  await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");
  await page.context().setOffline(true);
}

/** Closes the app and opens it again, with the same storage. */
export async function restart(page, url, beforeOpening = undefined) {
  const next = await page.context().newPage();
  await page.close();
  await beforeOpening?.(next);
  await next.goto(url);
  return next;
}
