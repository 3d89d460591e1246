import { recordAudio } from "./support/audio";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, gradeCard, openReview, openTab, saveWords, studyWords } from "./support/review";
import { daysAgo, savedWordEdits, settingsEdit, sourceIn } from "./support/seed";

const card = (page) => page.getByTestId("review-card");
const forgotten = (times) => Array.from({ length: times }, (_, index) => ({ grade: 0, at: daysAgo(times - index) }));

/** Looks at the markup, so that labels and alt texts count too. */
async function expectHidden(page, texts) {
  const shown = await card(page).evaluate((element) =>
    [
      element.textContent,
      ...[...element.querySelectorAll("*")].flatMap((part) =>
        ["aria-label", "alt", "title"].map((name) => part.getAttribute(name)),
      ),
    ].join(" "),
  );
  for (const text of texts) expect(shown).not.toContain(text);
}

test("the answer has the word with nikud, its sound, its meaning and its sentence", async ({
  account,
  openApp,
  page,
  backend,
}) => {
  const feed = await account.feed();
  const [word] = await saveWords(account, 1, { pictured: true });
  const { sourceSentence } = sourceIn(feed, word.id);
  await account.push([settingsEdit(account.userId, { nikudOn: false })]);
  const audio = await recordAudio(page, backend.url);
  await openApp();
  await openReview(page, 1);
  await expect(page.getByTestId("prompt-word")).toHaveText(word.lemmaPlain);
  await expectHidden(page, [...word.definitions, word.translit]);
  await expectAccessible(page);

  await page.getByTestId("reveal").click();
  await expect(page.getByTestId("answer-word")).toHaveText(word.lemmaNikud);
  await expect(card(page)).toContainText(word.definitions[0]);
  await expect(card(page)).toContainText(feed.images.find(({ id }) => id === word.imageId).caption);
  await expect(page.getByTestId("source-word")).toHaveText(sourceSentence.plain.word);
  await audio.expectPlayed([word.audioUrl]);
  await button(page, "Play the sentence").click();
  await audio.expectLastPlayed(sourceSentence.audioUrl);
  await expectAccessible(page);
});

test("with nikud off, a homograph keeps its nikud and gets its sentence", async ({ account, openApp }) => {
  const feed = await account.feed();
  const unambiguous = studyWords(feed);
  const word = feed.lexemes.find(
    (lexeme) => !unambiguous.includes(lexeme) && feed.tokens.some(({ lexemeId }) => lexemeId === lexeme.id),
  );
  const source = sourceIn(feed, word.id);
  await account.push([
    ...savedWordEdits(account.userId, word.id, source),
    settingsEdit(account.userId, { nikudOn: false }),
  ]);
  const page = await openApp();
  await openReview(page, 1);
  await expect(page.getByTestId("prompt-word")).toHaveText(word.lemmaNikud);
  await expect(page.getByTestId("source-word")).toHaveText(source.sourceSentence.plain.word);
  await expectHidden(page, [source.sourceSentence.translation]);
});

/** Seeing the answer puts a card's media on the phone, so that the next session does not race its download. */
async function startWithMedia(page, dueCount) {
  await openReview(page, dueCount);
  await page.getByTestId("reveal").click();
  await expect(card(page).locator("img")).toHaveJSProperty("complete", true);
  await expect.poll(() => page.evaluate(() => window["heard"].clips.length)).toBeGreaterThan(0);
  await openTab(page, "Today");
  await openTab(page, "Review");
}

test("the second review asks by a picture that does not name the word", async ({ account, openApp, page, backend }) => {
  const [word] = await saveWords(account, 1, { pictured: true, reviews: forgotten(1) });
  const { caption } = (await account.feed()).images.find(({ id }) => id === word.imageId);
  await recordAudio(page, backend.url);
  await startWithMedia(await openApp(), 1);
  await expect(page.getByRole("img", { name: "A picture of the word" })).not.toHaveJSProperty("naturalWidth", 0);
  await expectHidden(page, [caption, word.lemmaNikud, word.lemmaPlain, word.translit, word.definitions[0]]);
  await expectAccessible(page);
  await gradeCard(page, "Good");
  await expect
    .poll(async () => (await account.rows("ReviewLog")).at(-1))
    .toMatchObject({ grade: 2, promptType: "image" });
});

test("the third asks by sound, until Can't listen now", async ({ account, openApp, page, backend }) => {
  const words = await saveWords(account, 2, { pictured: true, reviews: forgotten(2) });
  const audio = await recordAudio(page, backend.url);
  await startWithMedia(await openApp(), 2);
  await expect(page.getByRole("heading", { name: "Which word is it?" })).toBeVisible();
  const before = (await audio.clips()).length;
  await button(page, "Play the word").click();
  await expect.poll(async () => (await audio.clips()).length).toBeGreaterThan(before);
  await audio.expectLastPlayed(words[0].audioUrl);
  await expectHidden(page, [words[0].lemmaNikud, words[0].lemmaPlain, words[0].translit, words[0].definitions[0]]);
  await expectAccessible(page);

  await button(page, "Can't listen now").click();
  await expect(page.getByTestId("prompt-word")).toHaveText(words[0].lemmaNikud);
  await page.getByTestId("reveal").click();
  expect(await audio.isPlaying()).toBe(false);
  await button(page, "Good").click();
  await expect(page.getByTestId("prompt-word")).toHaveText(words[1].lemmaNikud);
});

for (const [fault, reviews, serve] of [
  ["cannot be downloaded", 1, (route) => route.abort()],
  ["is a broken picture", 1, (route) => route.fulfill({ contentType: "image/webp", body: "broken" })],
  ["is a broken sound", 2, (route) => route.fulfill({ contentType: "audio/mpeg", body: "broken" })],
] as const) {
  test(`a card whose media ${fault} is asked by its Hebrew`, async ({ account, openApp, context }) => {
    const [word] = await saveWords(account, 1, { pictured: true, reviews: forgotten(reviews) });
    await context.route("**/media/*", serve);
    const page = await openApp();
    await openReview(page, 1);
    await expect(page.getByTestId("prompt-word")).toHaveText(word.lemmaNikud);
  });
}

test("a saved word's sheet shows its state, next review and history", async ({ account, openApp }) => {
  const reviews = [...forgotten(1), { grade: 2, at: new Date() }];
  const [word] = await saveWords(account, 1, { reviews });
  const page = await openApp();
  await openTab(page, "Vocabulary");
  await page.getByText(word.lemmaNikud, { exact: true }).locator("visible=true").click();
  const history = page.getByTestId("word-history");
  await expect(history).toContainText(/^ReviewNext review at /);
  await button(page, "2 reviews, forgotten once").click();
  await expect(history.getByRole("listitem")).toHaveText([/^Good from the Hebrew/, /^Again from the Hebrew/]);
});
