import { randomUUID } from "node:crypto";
import { openTestContentDb, openTestLearnerDb } from "@/tests/support/app-database";
import { importBundle } from "./content/import";
import { markRead } from "./learner/marks";
import { recordAnswer, undoAnswer } from "./learner/reviews";
import { savedWordId, saveWord, unsaveWord } from "./learner/saved-words";
import { readProgress } from "./progress";
import { readWordPage } from "./vocabulary";

const LEXEMES = [
  ["peace", "שָׁלוֹם", "שלום", "shalóm", "peace"],
  ["table", "שֻׁלְחָן", "שולחן", "shulkhán", "table"],
  ["school", "בֵּית־סֵפֶר", "בית־ספר", "beit séfer", "school"],
  ["army", "צַהַ״ל", "צה״ל", "tsáhal", "the IDF"],
  ["percent", "אָחוּז", "אחוז", "akhúz", "per cent (%)"],
  ["unsaved", "שְׁלוֹמִי", "שלומי", "shlomí", "my peace"],
].map(([id, lemmaNikud, lemmaPlain, translit, definition]) => ({
  ...{ id, lemmaNikud, lemmaPlain, translit },
  ...{ pos: "noun", definitions: [definition] },
}));

async function learnerWith(lexemeIds, now = () => new Date()) {
  const stores = { db: await openTestLearnerDb({ now }), content: await openTestContentDb() };
  const nothing = { items: [], sentences: [], tokens: [], images: [], conjugations: [] };
  await importBundle(stores.content, { ...nothing, lexemes: LEXEMES });
  for (const lexemeId of lexemeIds) await saveWord(stores.db, { lexemeId });
  return stores;
}

async function grade({ db }, lexemeId, grade) {
  const answer = { id: randomUUID(), savedWordId: savedWordId(db.userId, lexemeId), grade, promptType: "meaning" };
  await recordAnswer(db, answer);
  return answer;
}

async function listed(stores, filter, pageSize = 50) {
  const words = [];
  for (let page; page?.length !== 0; words.push(...page)) {
    page = await readWordPage(stores, { search: "", order: "saved", ...filter }, pageSize, words.at(-1));
  }
  return words.map((word) => word.lexemeId);
}

describe("Vocabulary", () => {
  test.each([
    ...["שלום", "שלומ", "שָׁלוֹם", "shalom", "SHALÓM", "peace", " Peace ", "\u200Fשלום"].map((text) => [text, ["peace"]]),
    ...["שלחן", "שולחן"].map((text) => [text, ["table"]]),
    ...["בית ספר", "בית-ספר", "בית־ספר"].map((text) => [text, ["school"]]),
    ...['צה"ל', "צה״ל", "צהל"].map((text) => [text, ["army"]]),
    ["%", ["percent"]],
    ...["_", "p_ace", "p%e", "\\", "' OR 1=1 --"].map((text) => [text, []]),
  ])("a search for %j finds %j", async (search, found) => {
    const stores = await learnerWith(["peace", "table", "school", "army", "percent"]);
    expect(await listed(stores, { search })).toEqual(found);
  });

  test("words sort by newest or by soonest due, and filter by state", async () => {
    let time = Date.parse("2027-01-01");
    const stores = await learnerWith(["peace", "table", "school"], () => new Date((time += 1000)));
    await grade(stores, "peace", 0);
    await grade(stores, "school", 2);
    expect(await listed(stores, { order: "saved" })).toEqual(["school", "table", "peace"]);
    expect(await listed(stores, { order: "due" })).toEqual(["table", "peace", "school"]);
    expect(await listed(stores, { state: "learning" })).toEqual(["peace"]);
    expect(await listed(stores, { state: "learning", search: "table" })).toEqual([]);
  });

  test.each(["saved", "due"])(
    "pages in %s order hold each word once, even with equal times and no entry",
    async (order) => {
      const ids = Array.from({ length: 23 }, (_, index) => `word-${index}`);
      const stores = await learnerWith(ids, () => new Date(0));
      const paged = await listed(stores, { order }, 5);
      expect(paged).toEqual(await listed(stores, { order }));
      expect(paged.toSorted()).toEqual(ids.toSorted());
    },
  );
});

describe("Progress", () => {
  test("the chart has 30 days, and the streak reaches back further", async () => {
    let now = new Date(2027, 0, 1, 12);
    const stores = await learnerWith(["peace"], () => now);
    for (let day = 1; day <= 40; day++) {
      now = new Date(2027, 0, day, 12);
      await grade(stores, "peace", 0);
    }
    await grade(stores, "peace", 0);
    const { recentDays, streak } = await readProgress(stores, "2027-02-09");
    expect(streak).toBe(40);
    expect(recentDays).toHaveLength(30);
    expect(recentDays[0]).toEqual({ day: "2027-01-11", reviews: 1 });
    expect(recentDays[29]).toEqual({ day: "2027-02-09", reviews: 2 });
  });

  test("an undone review and an unsaved word no longer count", async () => {
    const stores = await learnerWith(["peace", "table"], () => new Date(2027, 0, 1, 12));
    await undoAnswer(stores.db, await grade(stores, "peace", 2));
    await grade(stores, "table", 2);
    await unsaveWord(stores.db, "table");
    expect(await readProgress(stores, "2027-01-01")).toMatchObject({
      savedWords: 1,
      wordsByState: { new: 1, learning: 0, review: 0, mastered: 0 },
      streak: 0,
    });
  });

  test("an item counts once, and still counts when it is no longer on the phone", async () => {
    const stores = await learnerWith([]);
    for (const id of ["a", "a", "b"]) await markRead(stores.db, { id, kind: "article" });
    await markRead(stores.db, { id: "c", kind: "song" });
    expect((await readProgress(stores, "2027-01-01")).itemsRead).toEqual({ article: 2, song: 1 });
  });
});
