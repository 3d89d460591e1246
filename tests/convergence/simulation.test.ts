/** Loads the app and the server afresh, so that a mocked rule is missing from both. */
async function runSeeds(count, prepare = async () => {}) {
  jest.resetModules();
  await prepare();
  const { startTestServer } = await import("../support/test-server");
  const { simulate } = await import("./simulation");
  const server = await startTestServer({ listen: false });
  const totals = { reviews: 0, crashes: 0 };
  try {
    for (let seed = 1; seed <= count; seed++) {
      const { reviews, crashes } = await simulate(server, seed);
      totals.reviews += reviews;
      totals.crashes += crashes;
    }
  } finally {
    await server.close();
  }
  return totals;
}

function without(module, replacements) {
  return async () =>
    jest.doMock(module, () => ({ ...jest.requireActual(module), ...replacements(jest.requireActual(module)) }));
}

afterEach(() =>
  ["uuid", "@/domain/row-version", "@/lib/db/learner/store-changes"].forEach((module) => jest.dontMock(module)),
);

test("three phones with wrong clocks, a bad network and crashes converge and lose nothing", async () => {
  const { reviews, crashes } = await runSeeds(100);
  expect(reviews).toBeGreaterThan(500);
  expect(crashes).toBeGreaterThan(100);
}, 240_000);

describe("the simulation fails without the rule that", () => {
  test.each([
    ["a word's id follows from its lexeme", without("uuid", ({ v4 }) => ({ v5: () => v4() })), /doubled/],
    [
      "an edit is dated after the version it edits",
      without("@/domain/row-version", () => ({ nextUpdatedAt: (_, now) => now.toISOString() })),
      /An edit lost|diverged/,
    ],
    [
      "ties go to the greater op id",
      without("@/domain/row-version", ({ supersedes }) => ({
        supersedes: (table, incoming, stored) => supersedes(table, { ...incoming, id: "" }, stored),
      })),
      /diverged/,
    ],
    [
      "a delete leaves a tombstone",
      without("@/domain/row-version", ({ supersedes }) => ({
        supersedes: (table, incoming, stored) =>
          supersedes(table, incoming, stored?.op === "delete" ? undefined : stored),
      })),
      /came back|diverged/,
    ],
    [
      "a change and its op are one transaction",
      without("@/lib/db/learner/store-changes", ({ storeChanges }) => ({
        async storeChanges(sql, { queued, ...changes }) {
          await storeChanges(sql, changes);
          await storeChanges(sql, { queued });
        },
      })),
      /lost|came back|diverged/,
    ],
    [
      "a reply's changes, their cards and its cursor are one transaction",
      async () => {
        const { Database } = await import("@/lib/db/database");
        Database.prototype.transaction = function (work) {
          return work(this.driver);
        };
      },
      /lost|came back|diverged|not the replay/,
    ],
  ])("%s", async (_, removeRule, fault) => {
    await expect(runSeeds(100, removeRule)).rejects.toThrow(fault);
  });
});
