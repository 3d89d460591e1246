import { expect } from "@playwright/test";
import { savedWordEdits, sourceIn } from "./seed";

/** Published words that have a picture, a sound and a sentence, and are spelled like no other. */
export function studyWords(feed, { pictured = false } = {}) {
  return feed.lexemes.filter(
    (lexeme) =>
      lexeme.audioUrl &&
      (!pictured || lexeme.imageId) &&
      feed.tokens.some(({ lexemeId }) => lexemeId === lexeme.id) &&
      !feed.lexemes.some((other) => other !== lexeme && other.lemmaPlain === lexeme.lemmaPlain),
  );
}

/** Saves this many words, which fall due in the order returned. Each gets the same `reviews`, a second apart. */
export async function saveWords(account, count, { reviews = [], pictured = false } = {}) {
  const feed = await account.feed();
  const words = studyWords(feed, { pictured }).slice(0, count);
  expect(words).toHaveLength(count);
  const later = (date, index) => new Date(date.getTime() + index * 1000);
  await account.push(
    words.flatMap(({ id }, index) =>
      savedWordEdits(account.userId, id, {
        ...sourceIn(feed, id),
        savedAt: later(new Date("2026-01-01"), index),
        reviews: reviews.map((review) => ({ ...review, at: later(review.at, index) })),
      }),
    ),
  );
  return words;
}

export const button = (page, name) => page.getByRole("button", { name });
export const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** Waits for the learner's words to arrive first. */
export async function openReview(page, dueCount) {
  await expect(page.getByTestId("due-badge")).toHaveText(String(dueCount));
  await openTab(page, "Review");
}

/** Returns once the card has gone. */
export async function gradeCard(page, grade) {
  await page.getByTestId("reveal").click();
  await button(page, grade).click();
  await expect(page.getByTestId("answer-word")).toBeHidden();
}
