import { readFileSync } from "node:fs";
import { expect, expectAccessible, test } from "./support/fixtures";
import { daysAgo, savedWordEdits, wordIdOf } from "./support/seed";
import { button, distinctLexemes, expectListed, openSettings, openTab } from "./support/study";

const limitField = (page) => page.getByRole("textbox", { name: "Daily review limit" });

test("settings reach the server and outlive a restart", async ({ openApp, account }) => {
  const page = await openApp();
  await openSettings(page);
  await expect(page.getByText(account.email)).toBeVisible();
  await expect(limitField(page)).toHaveValue("50");
  await expectAccessible(page);

  await page.getByRole("switch", { name: "Show nikud" }).click();
  await button(page, "0.75×").tap();
  await limitField(page).fill("10");
  await expect
    .poll(() => account.rows("Settings"))
    .toMatchObject([{ nikudOn: false, audioRate: 0.75, dailyLimit: 10 }]);

  await page.reload();
  await expect(page.getByRole("switch", { name: "Show nikud" })).not.toBeChecked();
  await expect(button(page, "0.75×")).toHaveAttribute("aria-pressed", "true");
  await expect(limitField(page)).toHaveValue("10");
  await expect(button(page, "Fewer cards")).toBeDisabled();
});

test("a daily limit outside 10 to 200 is refused, and the old one stays", async ({ openApp, account }) => {
  const page = await openApp();
  await openSettings(page);
  for (const typed of ["9", "201", "250", "12.5", "1e2", "ten"]) {
    await limitField(page).clear();
    await limitField(page).pressSequentially(typed);
    await expect(page.getByRole("alert")).toHaveText("Enter a whole number from 10 to 200. The limit is still 50.");
  }
  await limitField(page).fill("195");
  await button(page, "More cards").tap();
  await expect(limitField(page)).toHaveValue("200");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expect.poll(() => account.rows("Settings")).toMatchObject([{ dailyLimit: 200 }]);
});

test("Settings says what waits to sync and why, and Sync now sends it", async ({ openApp, context, account }) => {
  const page = await openApp();
  await openSettings(page);
  await expect(page.getByText(/Nothing is waiting to sync\.\s+Last synced/)).toBeVisible();

  await context.route("**/sync*", (route) => route.abort());
  await button(page, "1.25×").tap();
  await expect(page.getByText("1 change is waiting to sync.")).toBeVisible();
  await expect(page.getByText("The last sync failed. Can't reach the server.")).toBeVisible();

  await context.unroute("**/sync*");
  await page.getByRole("button", { name: "Sync now" }).tap();
  await expect(page.getByText("Nothing is waiting to sync.")).toBeVisible();
  await expect(page.getByText("The last sync failed")).toHaveCount(0);
  expect(await account.rows("Settings")).toMatchObject([{ audioRate: 1.25 }]);
});

test("saved words download as a file for Anki, and what is left out is said", async ({ openApp, account }) => {
  const lexemes = await distinctLexemes(account, 3);
  await account.push(
    [...lexemes, { id: "never-published" }].flatMap(({ id }, index) =>
      savedWordEdits(account.userId, id, { savedAt: daysAgo(10 - index) }),
    ),
  );
  const page = await openApp();
  await openTab(page, "Vocabulary");
  await expectListed(page, [{ lemmaNikud: "Not downloaded" }, ...lexemes.toReversed()]);
  await openSettings(page);
  const [download] = await Promise.all([page.waitForEvent("download"), page.getByText("Export saved words").tap()]);

  expect(download.suggestedFilename()).toMatch(/^hebrew-words-.*\.txt$/);
  const lines = readFileSync(await download.path(), "utf8")
    .trimEnd()
    .split("\n");
  expect(lines.filter((line) => !line.startsWith("#")).map((line) => line.split("\t"))).toEqual(
    lexemes.map(({ id, lemmaNikud, translit }) => [
      expect.stringContaining(lemmaNikud),
      expect.stringContaining(translit),
      wordIdOf(account.userId, id),
    ]),
  );
  await expect(page.getByText("The file has 3 words.")).toBeVisible();
  await expect(page.getByText("1 word was left out")).toBeVisible();
});

test("Licences has the credits and the app's libraries, and none of the server's", async ({ openApp }) => {
  const page = await openApp();
  await openSettings(page);
  await page.getByRole("button", { name: "Licences" }).tap();
  for (const credit of ["language model", "eSpeak NG", "Fluent Emoji", "Material Design Icons", "Noto Serif Hebrew"]) {
    await expect(page.getByText(credit)).toBeVisible();
  }
  await page.getByRole("button", { name: "@babel/runtime" }).tap();
  await expect(page.getByText("Permission is hereby granted")).toBeVisible();
  await expectAccessible(page);

  const { libraries } = JSON.parse(readFileSync("generated/licences.json", "utf8"));
  const names = libraries.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(["react-native", "expo-sqlite", "zustand", "scheduler"]));
  expect(names.filter((name) => /fastify|espeak|sharp|kysely|better-sqlite3/.test(name))).toEqual([]);
  expect(libraries.filter(({ licence }) => /GPL|UNKNOWN/.test(licence))).toEqual([]);
});
