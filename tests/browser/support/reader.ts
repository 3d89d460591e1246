import { articleOf } from "@/bench/browser/texts";
import { recordAudio } from "./audio";
import { test as base, expect } from "./fixtures";
import { publishTo } from "./library";

const inOrder = (records) => records.toSorted((a, b) => a.order - b.order);

/** An item of the feed with its lines, and their tokens with their entries. */
export function textOf(feed, item) {
  const entry = (id) => feed.lexemes.find((lexeme) => lexeme.id === id);
  const lines = inOrder(feed.sentences.filter(({ itemId }) => itemId === item.id)).map((line, lineIndex) => ({
    ...line,
    tokens: inOrder(feed.tokens.filter(({ sentenceId }) => sentenceId === line.id)).map((token, wordIndex) => ({
      ...{ ...token, lineIndex, wordIndex },
      ...{ entry: entry(token.lexemeId), expression: entry(token.expressionId) },
    })),
  }));
  return { ...item, lines, tokens: lines.flatMap(({ tokens }) => tokens) };
}

async function readerOn({ page, backend, account, openApp }) {
  const audio = await recordAudio(page, backend.url);
  const feed = await account.feed();
  // Newest first, so that whichever is found first is on Today.
  feed.items.sort((a, b) => b.publishDate.localeCompare(a.publishDate));
  const texts = feed.items.map((item) => textOf(feed, item));
  const lines = page.getByTestId("line");
  let signedIn;

  async function enter() {
    await (signedIn ??= openApp());
  }

  return {
    audio,
    feed,
    texts,
    article: texts.find(({ kind, level }) => kind === "article" && level === 1),
    song: texts.find(({ kind }) => kind === "song"),
    lines,
    sheet: page.getByTestId("word-sheet"),
    page: page.getByTestId("text"),
    word: ({ lineIndex, wordIndex }) => lines.nth(lineIndex).getByTestId("word").nth(wordIndex),
    button: (name) => page.getByRole("button", { name, exact: true }),
    enter,

    /** From its card on Today. */
    async open({ titleTranslation }) {
      await enter();
      await page.getByTestId("item-card").filter({ hasText: titleTranslation }).click();
      await expect(lines.first()).toBeVisible();
    },

    async openLink(id) {
      await enter();
      await page.goto(`${backend.url}/read/${id}`);
    },

    /** Publishes the samples' sentences as one article, after `change` has had its way with the records. */
    async publish(words, change = undefined) {
      const bundle = articleOf(feed, "made-to-order", words);
      change?.(bundle);
      await publishTo(backend, (content) => content.publish(bundle));
      return textOf(bundle, bundle.items[0]);
    },
  };
}

export const test = base.extend<{ reader: Awaited<ReturnType<typeof readerOn>> }>({
  reader: async ({ page, backend, account, openApp }, use) => use(await readerOn({ page, backend, account, openApp })),
});

/** A real finger, as a mouse does not swipe. */
export async function swipeDown(page, from, distance) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  await send("touchStart", [from]);
  for (let moved = 20; moved <= distance; moved += 20) await send("touchMove", [{ x: from.x, y: from.y + moved }]);
  await send("touchEnd", []);
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Holds a finger on the word until the Sentence dialog opens. */
export async function longPress(page, word) {
  const devtools = await page.context().newCDPSession(page);
  await word.scrollIntoViewIfNeeded();
  await devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [await centreOf(word)] });
  const dialog = page.getByRole("dialog", { name: "Sentence" });
  await expect(dialog).toBeVisible();
  await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  return dialog;
}
