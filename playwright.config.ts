import { defineConfig } from "@playwright/test";
import { findChromium, PHONE } from "./scripts/chromium";

export default defineConfig({
  testDir: "tests/browser",
  testMatch: "**/*.spec.ts",
  globalSetup: "./tests/browser/support/publish-samples.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions: { executablePath: findChromium() }, screenshot: "only-on-failure" },
});
