import { defineConfig } from "@playwright/test";
import { findChromium, PHONE } from "./scripts/chromium";

export default defineConfig({
  testDir: "tests/browser",
  testMatch: "**/*.spec.ts",
  globalSetup: "./tests/browser/support/publish-samples.ts",
  fullyParallel: true,
  workers: 2,
  // A shared machine can stall. A test that needed its second try is still listed as flaky.
  retries: process.env.CI === undefined ? 0 : 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions: { executablePath: findChromium() }, screenshot: "only-on-failure" },
});
