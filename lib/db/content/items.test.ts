import { bundleOf } from "@/server/store/bundle-records";
import { openTestContentDb } from "@/tests/support/app-database";
import { archiveOf, headerOf } from "@/tests/support/made-up-items";
import { importBundle } from "./import";
import { itemsOf, readArchivePage, readIssue } from "./items";

const FRIDAY = "2027-01-08";

async function cacheOf(items) {
  const content = await openTestContentDb();
  await importBundle(content, { ...bundleOf([]), items });
  return content;
}

describe("Today", () => {
  const shownOn = async (today, items) => itemsOf(await readIssue(await cacheOf(items), today)).map(({ id }) => id);
  const issueOf = (day) => [1, 2, 3].map((level) => `${day}-article-${level}`);
  const fortnight = archiveOf(14, FRIDAY).items;

  test.each([FRIDAY, "2027-01-09", "2027-01-10"])(
    "on %s it has Friday's articles by level, and the song",
    async (day) => {
      expect(await shownOn(day, fortnight)).toEqual([...issueOf(FRIDAY), `${FRIDAY}-song`]);
    },
  );

  test("it has the latest weekday's articles, even if later ones are cached", async () => {
    expect((await shownOn("2027-01-06", fortnight)).slice(0, -1)).toEqual(issueOf("2027-01-06"));
  });

  test("it has the newest issue when the latest weekday has none, or only a song", async () => {
    const song = headerOf({ id: "new-song", kind: "song", publishDate: "2027-01-12" });
    expect(await shownOn("2027-01-12", [...fortnight, song])).toEqual([...issueOf(FRIDAY), "new-song"]);
  });

  test("a clock that is years slow still gets an issue", async () => {
    expect((await shownOn("2001-01-01", fortnight)).slice(0, -1)).toEqual(issueOf(FRIDAY));
  });

  test("an empty cache has nothing", async () => {
    expect(await shownOn(FRIDAY, [])).toEqual([]);
  });
});

describe("the Archive", () => {
  const { items } = archiveOf(400, FRIDAY);

  test.each([{}, { kind: "article" }, { kind: "song" }, { level: 2 }, { kind: "song", level: 3 }] as const)(
    "its pages list each match of %j once, newest first",
    async (filter) => {
      const content = await cacheOf(items);
      const listed = [];
      for (let page; (page = await readArchivePage(content, filter, listed.at(-1))).length > 0;) listed.push(...page);

      const matches = items.filter((item) => Object.entries(filter).every(([field, value]) => item[field] === value));
      expect(listed).toEqual(matches.sort((a, b) => b.publishDate.localeCompare(a.publishDate)));
    },
  );
});
