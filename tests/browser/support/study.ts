import { expect } from "@playwright/test";

export const button = (within, name) => within.getByRole("button", { name, exact: true });
export const savedWords = (page) => page.getByTestId("saved-word");

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export async function openSettings(page) {
  await button(page, "Settings").click();
  await expect(page.getByText("Signed in as")).toBeVisible();
}

/** Published words whose headwords hold no other's, so that each can be told from the rest by its text. */
export async function distinctLexemes(account, count) {
  const { lexemes } = await account.feed();
  const isDistinct = (lexeme) => lexemes.filter((other) => other.lemmaNikud.includes(lexeme.lemmaNikud)).length === 1;
  return lexemes.filter(isDistinct).slice(0, count);
}

export function expectListed(page, lexemes) {
  return expect(savedWords(page)).toHaveText(lexemes.map(({ lemmaNikud }) => new RegExp(`^${lemmaNikud}`)));
}

/** A real touch that drags leftwards across the element. */
export async function swipeLeft(page, target) {
  const { x, y, width, height } = await target.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, share) =>
    devtools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: type === "touchEnd" ? [] : [{ x: x + width * share, y: y + height / 2 }],
    });
  await touch("touchStart", 0.9);
  for (let share = 0.85; share > 0.2; share -= 0.05) {
    await touch("touchMove", share);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  // A finger that lifts while moving starts a fling, and Chromium spends the next tap on stopping it.
  await page.waitForTimeout(150);
  await touch("touchEnd", 0.2);
}
