import { randomUUID } from "node:crypto";
import { v5 as uuidV5 } from "uuid";

export const DAY = 86_400_000;
export const daysAgo = (days) => new Date(Date.now() - days * DAY);

/** Reviews that leave a card in each state. Only the new and learning ones are due. */
export const reviewsLeaving = {
  new: () => [],
  learning: () => [{ grade: 0, at: daysAgo(1) }],
  review: () => [
    { grade: 2, at: daysAgo(3) },
    { grade: 2, at: daysAgo(1) },
  ],
  mastered: () => [90, 88, 82, 60, 1].map((days) => ({ grade: 3, at: daysAgo(days) })),
};

export const wordIdOf = (userId, lexemeId) => uuidV5(lexemeId, userId);

/** The edit, for `account.push`, that reviews a saved word. `at` is a Date. */
export function reviewEdit(userId, lexemeId, { grade, at, promptType = "meaning", localDay = undefined }) {
  const id = randomUUID();
  const row = {
    id,
    savedWordId: wordIdOf(userId, lexemeId),
    grade,
    reviewedAt: at.toISOString(),
    promptType,
    localDay,
  };
  return { table: "ReviewLog", rowId: id, row };
}

/** The edits, for `account.push`, that save a word and give it reviews, each `{ grade, at }`. */
export function savedWordEdits(userId, lexemeId, { savedAt = daysAgo(100), reviews = [], ...source } = {}) {
  const id = wordIdOf(userId, lexemeId);
  return [
    { table: "SavedWord", rowId: id, row: { id, userId, lexemeId, createdAt: savedAt.toISOString(), ...source } },
    ...reviews.map((review) => reviewEdit(userId, lexemeId, review)),
  ];
}

export function settingsEdit(userId, changes) {
  return { table: "Settings", rowId: userId, row: { userId, nikudOn: true, audioRate: 1, dailyLimit: 50, ...changes } };
}

/** The options of `savedWordEdits` that give a word the first sentence of `account.feed()` that has it. */
export function sourceIn(feed, lexemeId) {
  const token = feed.tokens.find((candidate) => candidate.lexemeId === lexemeId);
  const { id, itemId, translation, audioUrl } = feed.sentences.find((sentence) => sentence.id === token.sentenceId);
  const tokens = feed.tokens.filter(({ sentenceId }) => sentenceId === id).sort((a, b) => a.order - b.order);
  const marked = (surface) => {
    const written = (some) => some.map((each) => (each.before ?? "") + each[surface] + (each.after ?? "")).join("");
    return {
      before: written(tokens.filter(({ order }) => order < token.order)) + (token.before ?? ""),
      word: token[surface],
      after: (token.after ?? "") + written(tokens.filter(({ order }) => order > token.order)),
    };
  };
  const texts = { nikud: marked("surfaceNikud"), plain: marked("surfacePlain") };
  return {
    sourceItemId: itemId,
    sourceSentence: { id, ...texts, translation, audioUrl, wordAudioUrl: token.audioUrl },
  };
}
