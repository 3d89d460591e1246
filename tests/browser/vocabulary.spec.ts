import { expect, expectAccessible, test } from "./support/fixtures";
import { daysAgo, reviewsLeaving, savedWordEdits, sourceIn } from "./support/seed";
import { button, distinctLexemes, expectListed, openTab, savedWords, swipeLeft } from "./support/study";

const STATES = ["mastered", "review", "learning", "new"];

/** One word in each of STATES, the first saved last. */
async function saveOneOfEachState(account) {
  const lexemes = await distinctLexemes(account, STATES.length);
  await account.push(
    lexemes.flatMap(({ id }, index) =>
      savedWordEdits(account.userId, id, { savedAt: daysAgo(100 + index), reviews: reviewsLeaving[STATES[index]]() }),
    ),
  );
  return lexemes;
}

test("Check 1: a fresh install shows an empty Vocabulary and a Review badge of 0", async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, "Vocabulary");
  await expect(page.getByText("No saved words yet")).toBeVisible();
  await expect(page.getByTestId("due-badge")).toHaveText("0");
  await expectAccessible(page);
});

test("words are sorted, filtered by state and searched", async ({ openApp, account }) => {
  const lexemes = await saveOneOfEachState(account);
  const [mastered, review, learning, fresh] = lexemes;
  const page = await openApp();
  await openTab(page, "Vocabulary");
  await expectListed(page, lexemes);
  await expect(savedWords(page)).toHaveText([
    /Mastered · Due in/,
    /Review · Due in/,
    /Learning · Due now/,
    /New · Due now/,
  ]);
  await expectAccessible(page);

  await button(page, "Sort by: Date saved").tap();
  await page.getByRole("menuitemradio", { name: "Due time" }).tap();
  await expectListed(page, [fresh, learning, review, mastered]);

  await button(page, "Learning").tap();
  await expectListed(page, [learning]);
  await page.getByRole("searchbox").fill(mastered.lemmaPlain);
  await expect(page.getByText("No saved word matches.")).toBeVisible();
  await button(page, "Learning").tap();
  await expectListed(page, [mastered]);

  await page.getByRole("searchbox").fill("%");
  await expect(page.getByText("No saved word matches.")).toBeVisible();
  await expect(page.getByRole("searchbox")).toBeFocused();
  await button(page, "Show all words").tap();
  await expect(savedWords(page)).toHaveCount(4);
});

test("a swipe or the bin deletes a word and its reviews, after asking", async ({ openApp, account }) => {
  const lexemes = await saveOneOfEachState(account);
  const page = await openApp();
  await openTab(page, "Vocabulary");
  await expectListed(page, lexemes);
  const dialog = page.getByRole("dialog", { name: "Delete this word?" });

  await swipeLeft(page, savedWords(page).first());
  await expect(dialog).toContainText("its review history goes too");
  await expectAccessible(page);
  await button(dialog, "Cancel").tap();
  await expectListed(page, lexemes);

  await swipeLeft(page, savedWords(page).nth(1));
  await button(dialog, "Delete").tap();
  await expectListed(page, [lexemes[0], lexemes[2], lexemes[3]]);
  await button(page, `Delete ${lexemes[0].lemmaNikud}`).tap();
  await button(dialog, "Delete").tap();
  await expectListed(page, lexemes.slice(2));

  await expect.poll(async () => (await account.rows("SavedWord")).length).toBe(2);
  await expect.poll(async () => (await account.rows("ReviewLog")).length).toBe(reviewsLeaving.learning().length);
});

test("dragging a row with a mouse asks to delete it, and does not open it", async ({ openApp, account }) => {
  const lexemes = await saveOneOfEachState(account);
  const page = await openApp();
  await openTab(page, "Vocabulary");
  await expectListed(page, lexemes);
  const { x, y, width, height } = await savedWords(page).first().boundingBox();
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.2, y + height / 2, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole("dialog", { name: "Delete this word?" })).toBeVisible();
  await expect(page.getByTestId("word-sheet")).toHaveCount(0);
});

test("a tap opens the Word sheet with the sentence that the word came from", async ({ openApp, account }) => {
  const feed = await account.feed();
  const { lexemeId } = feed.tokens.findLast((token) => token.lexemeId);
  const source = sourceIn(feed, lexemeId);
  await account.push(savedWordEdits(account.userId, lexemeId, source));
  const page = await openApp();
  await openTab(page, "Vocabulary");
  await savedWords(page).tap();
  const sheet = page.getByTestId("word-sheet");
  await expect(sheet).toContainText(feed.lexemes.find(({ id }) => id === lexemeId).translit);
  await expect(sheet).toContainText(source.sourceSentence.translation);
});

test("a word with no entry on the phone is listed, and can be deleted", async ({ openApp, account }) => {
  const feed = await account.feed();
  const { sourceSentence } = sourceIn(feed, feed.tokens.find((token) => token.lexemeId).lexemeId);
  await account.push(savedWordEdits(account.userId, "never-published", { sourceSentence }));
  const page = await openApp();
  await openTab(page, "Vocabulary");
  await expect(savedWords(page)).toContainText(`${sourceSentence.nikud.word}Not downloaded yet`);
  await savedWords(page).tap();
  await expect(page.getByText("The server has no entry for this word.")).toBeVisible();
  await button(page, `Delete ${sourceSentence.nikud.word}`).tap();
  await button(page, "Delete").tap();
  await expect(page.getByText("No saved words yet")).toBeVisible();
});

test("a long list scrolls to its last word, with few rows on the page", async ({ openApp, account }) => {
  const lexemes = await distinctLexemes(account, 120);
  expect(lexemes.length).toBeGreaterThan(100);
  await account.push(
    lexemes.flatMap(({ id }, index) => savedWordEdits(account.userId, id, { savedAt: daysAgo(index + 1) })),
  );
  const page = await openApp();
  await openTab(page, "Vocabulary");
  await expect
    .poll(
      async () => {
        await page.getByTestId("word-list").evaluate((list) => (list.scrollTop += 1500));
        return savedWords(page)
          .filter({ hasText: lexemes.at(-1).lemmaNikud })
          .count();
      },
      { intervals: [100] },
    )
    .toBe(1);
  await expect.poll(() => savedWords(page).count()).toBeLessThan(80);
});
