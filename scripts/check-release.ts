// Installs the committed release outside the checkout, from a tarball and from a git URL, and does the main job on each.
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { pathToFileURL } from "node:url";
import { chromium, expect, type Page } from "@playwright/test";
import { signIn } from "@/tests/browser/support/sign-in";
import { findChromium, PHONE } from "./chromium";

const npm = (cwd: string, ...args: string[]) =>
  execFileSync("npm", args, { cwd, encoding: "utf8", stdio: ["ignore", "pipe", "inherit"] });

async function readSaveAndReview(page: Page, address: string): Promise<void> {
  await signIn(page, address, "learner@example.com");
  await page.getByTestId("item-card").first().click();
  await page.getByTestId("word").first().click();
  await page.getByRole("button", { name: /^Save/ }).first().click();
  await expect(page.getByRole("button", { name: /^Unsave/ })).toBeVisible();

  await page.goto(`${address}/review`);
  await page.getByTestId("reveal").click();
  const stored = page.waitForResponse(
    async (reply) => reply.url().includes("/sync") && (await reply.text()).includes('"ReviewLog"'),
  );
  await page.getByRole("button", { name: /^Good/ }).click();
  await stored;
}

async function checkInstall(folder: string, source: string): Promise<void> {
  mkdirSync(folder);
  writeFileSync(path.join(folder, "package.json"), "{}");
  npm(folder, "install", source);

  const server = spawn(path.join(folder, "node_modules/.bin/hebrew-learning"), ["serve", "--samples"], {
    cwd: folder,
    env: { ...process.env, PORT: "0", DATA_DIR: path.join(folder, "data"), DATABASE_URL: undefined },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(server, "exit");
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for await (const line of createInterface(server.stdout)) {
      const address = /http:\/\/[\w.]+:\d+/.exec(line)?.[0];
      if (address === undefined) continue;
      await readSaveAndReview(await browser.newPage(PHONE), address);
      return console.log(`The main job works when installed from ${source}`);
    }
    throw new Error("The server stopped without printing its address");
  } finally {
    await browser.close();
    server.kill();
    await exited;
  }
}

async function main(): Promise<void> {
  const scratch = mkdtempSync(path.join(tmpdir(), "hebrew-learning-release-"));
  try {
    const tarball = npm(".", "pack", "--silent", "--pack-destination", scratch).trim();
    await checkInstall(path.join(scratch, "from-tarball"), path.join(scratch, tarball));
    await checkInstall(path.join(scratch, "from-git"), `git+${pathToFileURL(".").href}`);
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

void main();
