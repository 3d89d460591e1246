// Takes the README's screenshots from a server that is running with the samples: npm run screenshots -- ADDRESS
import { randomUUID } from "node:crypto";
import { chromium, type Page } from "@playwright/test";
import sharp from "sharp";
import { signIn } from "@/tests/browser/support/sign-in";
import { findChromium, PHONE } from "./chromium";

const WORDS_TO_SAVE = [4, 6, 12, 14];

async function shoot(page: Page, name: string, colorScheme: "light" | "dark" = "light"): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(1500);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`docs/screenshots/${name}.png`);
}

async function main(address = "http://127.0.0.1:3000"): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ ...PHONE, viewport: { width: 390, height: 780 }, deviceScaleFactor: 1.5 });
  const press = (name: string | RegExp) => page.getByRole("button", { name }).first().click();
  await signIn(page, address, `${randomUUID()}@example.com`);
  await page.getByText("We made a new account").waitFor({ state: "hidden" });
  await shoot(page, "today");

  await page.getByTestId("item-card").first().click();
  for (const index of WORDS_TO_SAVE) {
    await page.getByTestId("word").nth(index).click();
    await press(/^Save/);
    await page.keyboard.press("Escape");
  }
  await page.getByTestId("word").nth(16).click();
  await shoot(page, "word");
  await page.keyboard.press("Escape");
  await press("Back");

  await page.getByTestId("item-card").last().click();
  await press("Play all");
  await shoot(page, "song", "dark");
  await press("Back");

  await page.getByRole("tab", { name: "Review" }).click();
  await page.getByTestId("reveal").click();
  await shoot(page, "review");
  await press(/^Good/);
  await page.getByRole("tab", { name: "Vocabulary" }).click();
  await shoot(page, "vocabulary", "dark");
  await page.getByRole("tab", { name: "Progress" }).click();
  await shoot(page, "progress");
  await browser.close();
}

void main(process.argv[2]);
