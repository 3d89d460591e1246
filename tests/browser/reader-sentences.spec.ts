import { expect } from "./support/fixtures";
import { longPress, test } from "./support/reader";

const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());
const urlsOf = (lines) => lines.map(({ audioUrl }) => audioUrl);

test("Check 4: a song has each translation under its line, and Play all plays them in order", async ({
  page,
  reader,
  account,
}) => {
  const { song, audio } = reader;
  await reader.open(song);
  for (const [index, { translation }] of song.lines.entries()) {
    const line = reader.lines.nth(index);
    await expect(line).toContainText(translation);
    const [hebrew, english] = [
      await line.getByTestId("word").last().boundingBox(),
      await line.getByText(translation).boundingBox(),
    ];
    expect(english.y).toBeGreaterThanOrEqual(hebrew.y + hebrew.height - 1);
  }

  await reader.button("Play all").tap();
  for (let heard = 1; heard <= song.lines.length; heard++) {
    await expect.poll(async () => (await audio.clips()).length, { intervals: [200] }).toBeGreaterThanOrEqual(heard);
    if (heard < song.lines.length) await expect(page.locator("[aria-current=true]")).toBeInViewport();
  }
  await expect(reader.button("Play all")).toBeVisible();
  await audio.expectPlayed(urlsOf(song.lines));
  expect((await audio.clips()).every(({ ended }) => ended)).toBe(true);
  await expect.poll(() => account.rows("ReadMark")).toMatchObject([{ itemId: song.id, itemKind: "song" }]);
});

test("Check 5: a long press opens the sentence, and a tap on it copies it", async ({ page, context, reader }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const line = reader.article.lines[1];
  await reader.open(reader.article);
  const dialog = await longPress(page, reader.word(line.tokens[1]));
  await expect(dialog).toContainText(line.translation);
  await dialog.getByRole("button", { name: line.textNikud }).tap({ position: { x: 6, y: 6 } });
  await expect(page.getByText("Sentence copied")).toBeVisible();
  expect(await clipboardOf(page)).toBe(line.textNikud);
  await expect(reader.sheet).toHaveCount(0);

  await reader.button("Close").tap();
  await page.getByRole("switch", { name: "Nikud" }).tap();
  await longPress(page, reader.word(line.tokens[1]));
  await dialog.getByText(line.textPlain).tap();
  await expect.poll(() => clipboardOf(page)).toBe(line.textPlain);
});

test("a clipboard that refuses gives Couldn't copy", async ({ page, reader }) => {
  await page.addInitScript(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException("Denied", "NotAllowedError"));
    document.execCommand = () => false;
  });
  const line = reader.article.lines[1];
  await reader.open(reader.article);
  const dialog = await longPress(page, reader.word(line.tokens[0]));
  await dialog.getByText(line.textNikud).tap();
  await expect(page.getByText("Couldn't copy")).toBeVisible();
});

test("a sentence's icon plays, highlights and translates it, and play-all can start there", async ({
  page,
  reader,
}) => {
  const { lines } = reader.article;
  await reader.open(reader.article);
  await expect(page.getByText(lines[2].translation)).toHaveCount(0);
  await reader.lines.nth(2).getByRole("button", { name: "Play sentence" }).tap();
  await expect(reader.lines.nth(2)).toHaveAttribute("aria-current", "true");
  await expect(reader.lines.nth(2)).toContainText(lines[2].translation);
  await reader.audio.expectPlayed([lines[2].audioUrl]);
  await reader.button("From here").tap();
  await reader.audio.expectPlayed(urlsOf([lines[2], lines[2], lines[3]]), { intervals: [100] });
});

test("play-all pauses, yields to a word, resumes, and stops when the screen is left", async ({ page, reader }) => {
  const { audio } = reader;
  const text = await reader.publish(60, ({ sentences }) => {
    // The longest clip there is, so that the line is still playing at each step.
    const longest = reader.feed.sentences.toSorted((a, b) => b.textNikud.length - a.textNikud.length)[0];
    sentences[0].audioUrl = longest.audioUrl;
  });
  const [{ audioUrl, tokens }] = text.lines;
  await reader.open(text);
  await reader.button("Play all").tap();
  await audio.expectPlayed([audioUrl]);
  await reader.button("Pause").tap();
  expect(await audio.isPlaying()).toBe(false);
  await reader.button("Resume").tap();
  expect(await audio.isPlaying()).toBe(true);

  await reader.word(tokens[0]).tap();
  await audio.expectPlayed([audioUrl, tokens[0].audioUrl]);
  await expect.poll(audio.isPlaying).toBe(false);
  await page.keyboard.press("Escape");
  await reader.button("Resume").tap();
  await audio.expectPlayed([audioUrl, tokens[0].audioUrl, audioUrl]);

  await reader.button("Back").tap();
  await expect.poll(audio.isPlaying).toBe(false);
  expect((await audio.clips()).map(({ ended }) => ended)).toEqual([false, true, false]);
});

test("the screen is kept on only while play-all plays", async ({ page, reader }) => {
  await page.addInitScript(() => {
    window["locks"] = 0;
    const release = () => window["locks"]--;
    Object.assign(navigator.wakeLock, { request: async () => (window["locks"]++, { release }) });
  });
  const locks = () => page.evaluate(() => window["locks"]);
  await reader.open(reader.article);
  await reader.button("Play all").tap();
  await expect.poll(locks).toBe(1);
  await reader.button("Pause").tap();
  await expect.poll(locks).toBe(0);
});

test("a speed chosen in silence plays nothing, and the next two clips use it", async ({ reader, account }) => {
  const [first, second] = reader.article.tokens;
  await reader.open(reader.article);
  await reader.button("Speed 1×").tap();
  await expect.poll(() => account.rows("Settings")).toMatchObject([{ audioRate: 0.75 }]);
  expect(await reader.audio.clips()).toEqual([]);
  for (const token of [first, second]) {
    await reader.word(token).tap();
    await reader.audio.expectLastPlayed(token.audioUrl);
  }
  expect((await reader.audio.clips()).map(({ rate }) => rate)).toEqual([0.75, 0.75]);
});
