import { gatherPages, ROWS_PER_COMMIT } from "./gather-pages";

const page = (number, { rows = 1, ...fields } = {}) => ({
  ...{ accepted: [], rejected: [], changes: Array(rows).fill(number), cursor: String(number) },
  ...{ hasMore: true, progress: number / 10, ...fields },
});
const gather = (first, pageAfter, onProgress = () => undefined) =>
  gatherPages(first, async (cursor) => pageAfter(Number(cursor) + 1), onProgress);

test("joins pages in order, with the first one's acknowledgements and the last one's cursor", async () => {
  const onProgress = jest.fn();
  const reply = await gather(page(1, { accepted: ["op"] }), (next) => page(next, { hasMore: next < 3 }), onProgress);
  expect(reply).toMatchObject({ accepted: ["op"], changes: [1, 2, 3], cursor: "3", hasMore: false });
  expect(onProgress.mock.calls).toEqual([[0.1], [0.2]]);
});

test("stops when it has enough for a commit", async () => {
  const half = (number) => page(number, { rows: ROWS_PER_COMMIT / 2 });
  expect(await gather(half(1), half)).toMatchObject({ cursor: "2", hasMore: true });
});

test.each([
  ["fails", () => Promise.reject(new Error("Offline"))],
  ["restarts the history", () => page(3, { restarted: true })],
  ["does not move on", () => page(2)],
])("keeps the pages before one that %s", async (_, third) => {
  const reply = await gather(page(1), (next) => (next === 2 ? page(2) : third()));
  expect(reply).toMatchObject({ changes: [1, 2], cursor: "2", hasMore: true });
});
