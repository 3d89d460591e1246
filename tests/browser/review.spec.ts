import { expect, expectAccessible, test } from "./support/fixtures";
import { button, gradeCard, openReview, openTab, saveWords } from "./support/review";
import { DAY, daysAgo, reviewEdit, wordIdOf } from "./support/seed";

const MINUTE = 60_000;
const badge = (page) => page.getByTestId("due-badge");
const left = (page) => page.getByTestId("cards-left");
const prompt = (page) => page.getByTestId("prompt-word");
const summary = (page) => page.getByRole("dialog", { name: "Session summary" });
const serverGrades = async (account) => (await account.rows("ReviewLog")).map(({ grade }) => grade);

/** The card and its latest log, once the server has both. */
async function syncedCard(account, reps) {
  await expect.poll(() => account.rows("Card")).toMatchObject([{ reps }]);
  const [card] = await account.rows("Card");
  const times = (await account.rows("ReviewLog")).map(({ reviewedAt }) => Date.parse(reviewedAt));
  return { card, reviewedAt: Math.max(...times) };
}

/** Two touches on one spot, whatever is there by the second. */
async function doubleTap(page, target, gapMs) {
  const { x, y, width, height } = await target.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(gapMs);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

test("Check 6: Good on a new card makes it due in a day, in state review", async ({ account, openApp }) => {
  await saveWords(account, 1);
  const page = await openApp();
  await openReview(page, 1);
  await page.getByTestId("reveal").click();
  for (const name of ["Again, 10 min", "Hard, 10 min", "Easy, 1.3 days"])
    await expect(button(page, name)).toBeVisible();
  const before = Date.now();
  await button(page, "Good, 1 day").click();

  const { card, reviewedAt } = await syncedCard(account, 1);
  expect(card).toMatchObject({ state: "review", intervalDays: 1, dueAt: new Date(reviewedAt + DAY).toISOString() });
  expect(reviewedAt).toBeGreaterThanOrEqual(before);
  expect(reviewedAt).toBeLessThanOrEqual(Date.now());
  await button(page, "Done").click();
  await expect(page.getByText(/^Nothing due\. Next review at \d+:\d\d.[AP]M( on .+)?\.$/)).toBeVisible();
});

test("Check 7: Again on a review card makes it due in 10 minutes, with a lapse and less ease", async ({
  account,
  openApp,
}) => {
  await saveWords(account, 1, { reviews: [{ grade: 2, at: daysAgo(3) }] });
  const page = await openApp();
  await openReview(page, 1);
  await gradeCard(page, "Again");

  const { card, reviewedAt } = await syncedCard(account, 2);
  const dueAt = new Date(reviewedAt + 10 * MINUTE).toISOString();
  expect(card).toMatchObject({ state: "learning", lapses: 1, ease: 2.3, dueAt });
  await expect(summary(page)).toContainText("The card that you forgot comes back at");
});

test("Check 8: with a daily limit of 10 and 25 cards due, the session has exactly 10", async ({ account, openApp }) => {
  const words = await saveWords(account, 25);
  const page = await openApp();
  await openReview(page, 25);
  await expect(left(page)).toHaveText("25 left");
  await button(page, "Settings").click();
  await page.getByRole("textbox", { name: "Daily review limit" }).fill("10");
  await button(page, "Back").click();
  for (const [index, word] of words.slice(0, 10).entries()) {
    await expect(left(page)).toHaveText(`${10 - index} left`);
    await expect(prompt(page)).toHaveText(word.lemmaNikud);
    await gradeCard(page, ["Good", "Good", "Easy", "Again"][index % 4]);
  }
  await expect(summary(page).getByRole("listitem")).toHaveText(["Again2", "Hard0", "Good6", "Easy2"]);
  await expect(summary(page)).toContainText("15 more cards are due now.");
  await expectAccessible(page);

  await button(page, "Done").click();
  await expect(badge(page)).toHaveText("15");
  await button(page, "Start review").click();
  await expect(prompt(page)).toHaveText(words[10].lemmaNikud);
});

test("Check 9: three cards reviewed offline reach the server on reconnect, and the queue is empty", async ({
  account,
  openApp,
  context,
}) => {
  await saveWords(account, 3);
  const page = await openApp();
  await openReview(page, 3);
  await expect(left(page)).toHaveText("3 left");
  await context.setOffline(true);
  for (const grade of ["Good", "Hard", "Easy"]) await gradeCard(page, grade);
  await button(page, "Done").click();
  await button(page, "Settings").click();
  await expect(page.getByText(/changes are waiting to sync/)).toBeVisible();
  expect(await serverGrades(account)).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => serverGrades(account)).toEqual([2, 1, 3]);
  await expect(page.getByText("Nothing is waiting to sync.")).toBeVisible();
});

test("with no saved words, Review says what to do", async ({ openApp }) => {
  const page = await openApp();
  await openReview(page, 0);
  await expect(page.getByText("Tap a word as you read and save it")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Find words to save").click();
  await expect(page.getByRole("tab", { name: "Today" })).toHaveAttribute("aria-selected", "true");
});

test("the badge and the message follow the clock", async ({ account, openApp, page }) => {
  await saveWords(account, 1, { reviews: [{ grade: 0, at: new Date() }] });
  await page.clock.install();
  await openApp();
  await openReview(page, 0);
  await expect(page.getByText("Nothing due. Next review at")).toBeVisible();
  await page.clock.fastForward(10 * MINUTE);
  await expect(badge(page)).toHaveText("1");
  await expect(page.getByTestId("reveal")).toBeVisible();
});

test("a double tap neither grades from the reveal button, nor grades twice, nor reveals the next card", async ({
  account,
  openApp,
}) => {
  await saveWords(account, 3);
  const page = await openApp();
  await openReview(page, 3);
  for (const [index, gapMs] of [50, 250].entries()) {
    await expect(page.getByTestId("reveal")).toBeVisible();
    await doubleTap(page, page.getByTestId("reveal"), gapMs);
    await expect(button(page, "Good")).toBeVisible();
    await expect(left(page)).toHaveText(`${3 - index} left`);
    await doubleTap(page, button(page, "Good"), gapMs);
    await expect(left(page)).toHaveText(`${2 - index} left`);
  }
  await page.getByTestId("reveal").click();
  // With time stopped, the second tap is a quick one however busy the machine is.
  await page.clock.pauseAt(Date.now() + 5000);
  const { x, y } = await button(page, "Easy").boundingBox();
  await page.touchscreen.tap(x + 10, y + 10);
  await expect(summary(page)).toBeVisible();
  await page.touchscreen.tap(x + 10, y + 10);
  await page.clock.resume();
  await expect.poll(() => serverGrades(account)).toEqual([2, 2, 3]);
  await expect(summary(page)).toBeVisible();
});

test("Space and 1–4 work, but not held down, and not on another screen", async ({ account, openApp }) => {
  await saveWords(account, 5);
  const page = await openApp();
  await openReview(page, 5);
  await expect(left(page)).toHaveText("5 left");
  await page.keyboard.press("4");
  await page.keyboard.press("Space");
  await page.keyboard.down("1");
  await expect(left(page)).toHaveText("4 left");
  await page.keyboard.press("Space");
  await page.keyboard.down("1");
  await page.keyboard.up("1");

  await openTab(page, "Vocabulary");
  await page.keyboard.press("4");
  await page.getByPlaceholder("Search").pressSequentially("4 4");
  await expect(page.getByPlaceholder("Search")).toHaveValue("4 4");
  await openTab(page, "Review");
  for (const [index, key] of ["2", "3", "4"].entries()) {
    await expect(left(page)).toHaveText(`${4 - index} left`);
    await page.keyboard.press("Space");
    await page.keyboard.press(key);
  }
  await expect.poll(() => serverGrades(account)).toEqual([0, 1, 2, 3]);
});

test("one Space too many at the end of a session takes back no grade", async ({ account, openApp }) => {
  await saveWords(account, 1);
  const page = await openApp();
  await openReview(page, 1);
  await expect(left(page)).toHaveText("1 left");
  await page.keyboard.press("Space");
  await page.keyboard.press("3");
  await expect(summary(page).locator(":focus")).toBeVisible();
  await page.keyboard.press("Space");
  await expect.poll(() => serverGrades(account)).toEqual([2]);
  await page.keyboard.press("Tab");
  await expect(summary(page).getByRole("button", { name: "Undo" })).toBeFocused();
});

test("Undo takes back a grade that has synced, from the summary too", async ({ account, openApp }) => {
  const words = await saveWords(account, 2);
  const page = await openApp();
  await openReview(page, 2);
  await gradeCard(page, "Good");
  await gradeCard(page, "Again");
  await expect.poll(() => serverGrades(account)).toEqual([2, 0]);
  await summary(page).getByRole("button", { name: "Undo" }).click();
  await expect(prompt(page)).toHaveText(words[1].lemmaNikud);
  await button(page, "Undo").click();
  await expect(prompt(page)).toHaveText(words[0].lemmaNikud);
  await expect(badge(page)).toHaveText("2");
  await expect.poll(() => serverGrades(account)).toEqual([]);
});

test("a grade survives the app closing as soon as the next card shows", async ({
  account,
  openApp,
  context,
  backend,
}) => {
  await saveWords(account, 2);
  const page = await openApp();
  await openReview(page, 2);
  await page.route("**/sync*", (route) => route.abort());
  await gradeCard(page, "Good");
  await page.close();
  expect(await serverGrades(account)).toEqual([]);

  const reopened = await context.newPage();
  await reopened.goto(backend.url);
  await expect(badge(reopened)).toHaveText("1");
  await expect.poll(() => serverGrades(account)).toEqual([2]);
});

test("a grade that cannot be stored is shown, and the card stays", async ({ account, openApp }) => {
  const [word] = await saveWords(account, 2);
  const page = await openApp();
  await openReview(page, 2);
  await page.getByTestId("reveal").click();
  // Answers the next statement that names a ReviewLog as the database's thread would on a full disk.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (!JSON.stringify(message).includes("promptType")) return postMessage.call(this, message);
      Worker.prototype.postMessage = postMessage;
      this.dispatchEvent(new MessageEvent("message", { data: { id: message.id, error: "database or disk is full" } }));
    };
  });
  await button(page, "Good").click();
  await expect(page.getByRole("alert")).toContainText("That grade wasn't saved. This phone is out of storage.");
  await expect(page.getByTestId("answer-word")).toHaveText(word.lemmaNikud);

  await button(page, "Easy").click();
  await expect(left(page)).toHaveText("1 left");
  await expect(page.getByRole("alert")).toBeHidden();
  await expect.poll(() => serverGrades(account)).toEqual([3]);
});

test("cards that another device reviews or unsaves leave the session", async ({ account, openApp }) => {
  const words = await saveWords(account, 4);
  const page = await openApp();
  await openReview(page, 4);
  await expect(left(page)).toHaveText("4 left");
  await account.push([
    reviewEdit(account.userId, words[1].id, { grade: 2, at: new Date() }),
    { table: "SavedWord", rowId: wordIdOf(account.userId, words[2].id), op: "delete" },
  ]);
  await gradeCard(page, "Good");
  await expect(left(page)).toHaveText("1 left");
  await expect(prompt(page)).toHaveText(words[3].lemmaNikud);
});

test("a long history shows its progress as it downloads, and no session starts on part of it", async ({
  account,
  openApp,
  page,
}) => {
  const reviews = Array.from({ length: 300 }, (_, index) => ({ grade: 0, at: daysAgo(301 - index) }));
  await saveWords(account, 5, { reviews });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route("**/sync?cursor=*", (route) => held.then(() => route.continue()));
  await openApp();
  await openTab(page, "Review");
  await expect(page.getByRole("progressbar", { name: "Restoring" })).toHaveAttribute("aria-valuenow", "66");
  await expect(page.getByText("Your words and reviews are still downloading")).toBeVisible();
  await expectAccessible(page);

  release();
  await expect(left(page)).toHaveText("5 left");
  await expect(page.getByRole("progressbar", { name: "Restoring" })).toBeHidden();
});
