import { expect } from "./support/fixtures";
import { readyOffline } from "./support/library";
import { centreOf, swipeDown, test } from "./support/reader";
import { reviewsLeaving, savedWordEdits } from "./support/seed";

const isOrdinary = (token) => token.entry && !token.expression;
const underlineOf = (word) => word.locator("> *").evaluate((text) => getComputedStyle(text).borderBottomColor);

test("Check 2: a tapped word plays and opens, and once saved it is New in Vocabulary", async ({
  page,
  reader,
  account,
}) => {
  const token = reader.article.tokens.find((each) => isOrdinary(each) && each.audioUrl !== each.entry.audioUrl);
  await reader.open(reader.article);
  await reader.word(token).tap();
  await reader.audio.expectPlayed([token.audioUrl]);
  for (const text of [token.surfaceNikud, token.translit, token.entry.lemmaNikud, ...token.entry.definitions]) {
    await expect(reader.sheet).toContainText(text);
  }
  await reader.button("Save").tap();
  await expect(reader.button("Unsave")).toBeVisible();

  await reader.button("Back").tap();
  await page.getByRole("tab", { name: "Vocabulary" }).tap();
  await expect(page.getByRole("button").filter({ hasText: token.entry.lemmaNikud })).toContainText("New");
  const { id, translation } = reader.article.lines[token.lineIndex];
  await expect
    .poll(() => account.rows("SavedWord"))
    .toMatchObject([
      { lexemeId: token.lexemeId, sourceSentence: { id, translation, nikud: { word: token.surfaceNikud } } },
    ]);
});

test("the sheet replays the word slowly, and plays its lemma", async ({ reader }) => {
  const token = reader.article.tokens.find((each) => isOrdinary(each) && each.audioUrl !== each.entry.audioUrl);
  await reader.open(reader.article);
  const played = [];
  for (const [control, url] of [
    [reader.word(token), token.audioUrl],
    [reader.button("Play slowly"), token.audioUrl],
    [reader.button("Play dictionary form"), token.entry.audioUrl],
  ]) {
    await control.tap();
    played.push(url);
    await reader.audio.expectPlayed(played);
  }
  expect((await reader.audio.clips()).map(({ rate }) => rate)).toEqual([1, 0.6, 1]);
});

test("every word of an article opens its own entry, in one tap, and stays clear of the sheet", async ({
  page,
  reader,
}) => {
  await reader.open(reader.article);
  for (const token of reader.article.tokens) {
    const word = reader.word(token);
    await word.tap();
    const meaning = token.entry ? (token.meaning ?? token.entry.definitions.join("; ")) : "No definition yet";
    await expect(page.getByTestId("meaning").filter({ visible: true })).toHaveText(meaning);
    await expect(word).toHaveAttribute("aria-expanded", "true");
    const gap = async () => {
      const [box, sheet] = [await word.boundingBox(), await reader.sheet.boundingBox()];
      return sheet.y - box.y - box.height;
    };
    await expect.poll(gap, { intervals: [50] }).toBeGreaterThan(16);
  }
  await reader.audio.expectLastPlayed(reader.article.tokens.at(-1).audioUrl);
  expect(await reader.audio.playerCount()).toBe(1);
});

test("Escape, Close, Back and a swipe each close the sheet, which then opens again", async ({ page, reader }) => {
  await reader.open(reader.article);
  const word = reader.word(reader.article.tokens[0]);
  const swipe = async () => swipeDown(page, { x: 195, y: (await reader.sheet.boundingBox()).y - 8 }, 360);
  const closers = [
    () => page.keyboard.press("Escape"),
    swipe,
    () => reader.button("Close").tap(),
    () => page.goBack(),
    swipe,
  ];
  for (const close of closers) {
    await word.tap();
    await expect(reader.button("Close")).toBeInViewport({ ratio: 1 });
    await close();
    await expect(reader.sheet).toHaveCount(0);
    await expect(word).not.toHaveAttribute("aria-expanded");
  }
  await page.goBack();
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
});

test("underlines tell saved from mastered, and unsaving asks first", async ({ page, reader, account }) => {
  const [mastered, ...others] = reader.article.tokens.filter(isOrdinary);
  const fresh = others.find(({ lexemeId }) => lexemeId !== mastered.lexemeId);
  await account.push(savedWordEdits(account.userId, mastered.lexemeId, { reviews: reviewsLeaving.mastered() }));
  await reader.open(reader.article);
  await expect(reader.word(mastered)).toHaveAttribute("aria-roledescription", "Mastered word");
  const plain = await underlineOf(reader.word(fresh));

  await reader.word(fresh).tap();
  await reader.button("Save").tap();
  await expect(reader.word(fresh)).toHaveAttribute("aria-roledescription", "Saved word");
  expect(new Set([plain, await underlineOf(reader.word(fresh)), await underlineOf(reader.word(mastered))]).size).toBe(
    3,
  );

  await reader.word(mastered).tap();
  await expect(page.getByTestId("word-history")).toContainText("Mastered");
  await reader.button("Unsave").tap();
  const question = page.getByRole("dialog", { name: "Unsave this word?" });
  await expect(question).toContainText("review history goes too");
  await page.keyboard.press("Escape");
  await expect(question).toHaveCount(0);
  await reader.button("Unsave").tap();
  await question.getByRole("button", { name: "Unsave" }).tap();
  await expect.poll(() => underlineOf(reader.word(mastered))).toBe(plain);
  await expect.poll(() => account.rows("ReviewLog")).toEqual([]);
});

test("a verb leads to its conjugations, and Back returns to the same word", async ({ page, reader }) => {
  const verb = reader.article.tokens.find((token) => isOrdinary(token) && token.entry.pos === "verb");
  await reader.open(reader.article);
  await reader.word(verb).tap();
  await expect(reader.sheet).toContainText(verb.entry.root);
  await page.getByRole("link", { name: "Conjugations" }).tap();
  await expect(page).toHaveURL(new RegExp(`/conjugations/${verb.lexemeId}$`));
  await reader.button("Back").tap();
  await expect(page.getByTestId("meaning").filter({ visible: true })).toBeVisible();
  await reader.button("Play word").tap();
  await reader.audio.expectLastPlayed(verb.audioUrl);
  await reader.button("Back").tap();
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
});

test("a word with no entry plays its sentence, and missing or broken audio leaves the meaning", async ({
  page,
  reader,
}) => {
  const text = await reader.publish(30, ({ tokens, lexemes }) => {
    tokens.slice(0, 3).forEach((token) => delete token.expressionId);
    Object.assign(tokens[0], { lexemeId: undefined, meaning: undefined, parts: undefined, grammar: undefined });
    tokens[1].audioUrl = reader.feed.images[0].url;
    delete tokens[2].audioUrl;
    delete lexemes.find(({ id }) => id === tokens[2].lexemeId).audioUrl;
  });
  const [unknown, ...silent] = text.tokens.slice(0, 3);
  await reader.open(text);
  await reader.word(unknown).tap();
  await expect(page.getByTestId("meaning").filter({ visible: true })).toHaveText("No definition yet");
  await expect(reader.button("Save")).toHaveCount(0);
  await reader.audio.expectPlayed([text.lines[0].audioUrl]);

  for (const token of silent) {
    await reader.word(token).tap();
    await expect(page.getByTestId("meaning").filter({ visible: true })).toContainText(
      token.meaning ?? token.entry.definitions[0],
    );
    await expect(reader.sheet.getByText("Audio unavailable")).toBeVisible();
    await expect(reader.button("Audio unavailable").first()).toBeDisabled();
    expect(await reader.audio.isPlaying()).toBe(false);
  }
  const { x, y } = await centreOf(reader.button("Audio unavailable").first());
  await page.touchscreen.tap(x, y);
  await expect(page.getByRole("status").filter({ hasText: "Audio unavailable" })).toBeVisible();
});

test("a tap uses no network, and redraws only the words that changed", async ({ page, context, reader }) => {
  const [first, second] = reader.article.tokens.filter((token) => isOrdinary(token) && token.lineIndex > 0);
  await reader.enter();
  await readyOffline(page);
  await reader.open(reader.article);
  await context.setOffline(true);
  await reader.word(first).tap();

  // React gives a node new props whenever its component renders.
  const redrawnSinceLastAsked = () =>
    page.getByTestId("word").evaluateAll((words) =>
      words.flatMap((word) => {
        const props = word[Object.keys(word).find((key) => key.startsWith("__reactProps"))];
        const before = word["lastProps"] ?? props;
        word["lastProps"] = props;
        return before === props ? [] : word.textContent;
      }),
    );
  await redrawnSinceLastAsked();
  await reader.word(second).tap();
  await reader.audio.expectLastPlayed(second.audioUrl);
  expect(await redrawnSinceLastAsked()).toEqual([first.surfaceNikud, second.surfaceNikud]);
});

test("200 quick taps share one player, and the last clip plays to its end", async ({ page, reader }) => {
  await reader.open(reader.article);
  await expect(reader.word(reader.article.tokens[9])).toBeVisible();
  await page.getByTestId("word").evaluateAll(async (words: HTMLElement[]) => {
    for (let tap = 0; tap < 200; tap++) {
      words[tap % 10].click();
      await new Promise((resolve) => setTimeout(resolve, tap % 7));
    }
  });
  await reader.audio.expectLastPlayed(reader.article.tokens[9].audioUrl);
  await expect.poll(async () => (await reader.audio.clips()).at(-1).ended).toBe(true);
  expect(await reader.audio.playerCount()).toBe(1);
});
