import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "@playwright/test";

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true, locale: "en-US" };

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

/** The system's Chromium if there is one, or else Playwright's own, which is downloaded once. */
export function findChromium(): string {
  const onPath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder) => COMMANDS.map((name) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? [...onPath, chromium.executablePath()].find(existsSync);
  if (found !== undefined) return found;

  spawnSync(process.execPath, [require.resolve("@playwright/test/cli"), "install", "--no-shell", "chromium"], {
    stdio: "inherit",
    timeout: 300_000,
  });
  if (existsSync(chromium.executablePath())) return chromium.executablePath();
  throw new Error(
    "The browser tests need Chromium, and it could not be downloaded. Install it (on Debian: sudo apt-get install chromium), or set CHROMIUM_PATH to a Chrome or Chromium program.",
  );
}
