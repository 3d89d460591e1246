import AxeBuilder from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";
import { createAccount, type Account } from "./account";
import { signIn } from "./sign-in";
import { startBackend, type Backend } from "./backend";

export { expect };

/**
 * Chromium gives a page a new way to the network with its first request under a service worker. If routing is turned on
 * just then, no route ever applies to that page.
 */
function settleServiceWorker(page: Page) {
  return page.evaluate(async () => {
    const { serviceWorker } = navigator;
    if (serviceWorker.controller === null) await new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
    await fetch("/health");
  });
}

/** Each test has a real backend of its own with the samples, and fails if the page throws or calls another host. */
export const test = base.extend<{ backend: Backend; account: Account; openApp: () => Promise<Page> }>({
  backend: async ({ context }, use) => {
    const backend = await startBackend({ template: process.env.SAMPLES_DATA_DIR });
    const faults = [];
    context.on("weberror", (error) => faults.push(error.error().message));
    context.on("request", (request) => {
      const url = request.url();
      if (!url.startsWith("data:") && new URL(url).origin !== backend.url) faults.push(`Contacted ${url}`);
    });
    await use(backend);
    await backend.remove();
    expect(faults).toEqual([]);
  },
  account: async ({ backend }, use) => use(await createAccount(backend.url)),
  openApp: async ({ page, backend, account }, use) =>
    use(async () => {
      await signIn(page, backend.url, account.email);
      await settleServiceWorker(page);
      return page;
    }),
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
