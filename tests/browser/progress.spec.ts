import { expect, expectAccessible, test } from "./support/fixtures";
import { reviewsLeaving, savedWordEdits } from "./support/seed";
import { distinctLexemes, openTab } from "./support/study";

const expectCounts = (page, counts) =>
  expect(page.getByTestId("count")).toHaveText(Object.entries(counts).map(([label, count]) => `${label}${count}`));

test("a new learner's Progress says how to begin", async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, "Progress");
  await expect(page.getByText("0-day streak")).toBeVisible();
  await expect(page.getByText("Review a word today to start one.")).toBeVisible();
  await expectAccessible(page);
});

test("Progress counts words by state, and articles and songs read", async ({ openApp, account }) => {
  const { userId } = account;
  const states = ["new", "new", "new", "learning", "review", "review", "mastered"];
  const lexemes = await distinctLexemes(account, states.length);
  const { items } = await account.feed();
  const readAt = new Date().toISOString();
  await account.push([
    ...lexemes.flatMap(({ id }, index) => savedWordEdits(userId, id, { reviews: reviewsLeaving[states[index]]() })),
    ...items.map(({ id }) => ({ table: "ReadMark", rowId: id, row: { itemId: id, userId, readAt } })),
  ]);
  const page = await openApp();
  await openTab(page, "Progress");
  const countOf = (kind) => items.filter((item) => item.kind === kind).length;
  await expectCounts(page, {
    ...{ "Saved words": 7, New: 3, Learning: 1, Review: 2, Mastered: 1 },
    ...{ "Articles read": countOf("article"), "Songs read": countOf("song") },
  });
  await expectAccessible(page);
});

test.describe("in Jerusalem, across the clock change", () => {
  test.use({ timezoneId: "Asia/Jerusalem" });

  test("three days make a streak of 3, which lives until the fourth ends", async ({ page, openApp, account }) => {
    const [{ id }] = await distinctLexemes(account, 1);
    const times = [
      "2027-03-25T00:10+02:00",
      "2027-03-26T23:50+03:00",
      "2027-03-27T00:10+03:00",
      "2027-03-27T09:00+03:00",
    ];
    await account.push(
      savedWordEdits(account.userId, id, { reviews: times.map((at) => ({ grade: 0, at: new Date(at) })) }),
    );
    await page.clock.setFixedTime(new Date("2027-03-28T23:58+03:00"));
    await openApp();
    await openTab(page, "Progress");
    await expect(page.getByText("3-day streak")).toBeVisible();
    await expect(page.getByText("Review a word today to keep it.")).toBeVisible();
    await expect(page.getByRole("img", { name: "Reviews per day: Mar 25, 1; Mar 26, 1; Mar 27, 2" })).toBeVisible();

    await openTab(page, "Vocabulary");
    await page.clock.setFixedTime(new Date("2027-03-29T00:01+03:00"));
    await openTab(page, "Progress");
    await expect(page.getByText("0-day streak")).toBeVisible();
  });
});
