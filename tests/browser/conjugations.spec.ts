import { recordAudio } from "./support/audio";
import { expect, expectAccessible, test } from "./support/fixtures";
import { savedWordEdits, settingsEdit } from "./support/seed";
import { button, openTab, savedWords } from "./support/study";

const TENSES = ["Past", "Present", "Future", "Imperative"];

async function saveVerb(account) {
  const { conjugations } = await account.feed();
  const { lexemeId } = conjugations.find(({ tense }) => tense === "imperative");
  await account.push(savedWordEdits(account.userId, lexemeId));
  return conjugations.filter((form) => form.lexemeId === lexemeId);
}

async function openConjugations(page) {
  await openTab(page, "Vocabulary");
  await savedWords(page).tap();
  await page.getByTestId("word-sheet").getByText("Conjugations").tap();
  await expect(page.getByRole("heading", { name: "Past" })).toBeVisible();
}

test("Check 10: forms are grouped by tense, and a tap plays one", async ({ page, backend, account, openApp }) => {
  const forms = await saveVerb(account);
  const audio = await recordAudio(page, backend.url);
  await openConjugations(await openApp());

  for (const tense of TENSES) {
    const own = forms.filter((form) => form.tense === tense.toLowerCase());
    const rows = page.getByRole("group", { name: tense }).getByTestId("verb-form");
    await expect(rows).toHaveText(own.map((form) => new RegExp(`${form.formNikud}${form.translit}`)));
    await rows.last().getByText(own.at(-1).formNikud).tap();
    await audio.expectLastPlayed(own.at(-1).audioUrl);
  }
  await expect(page.getByTestId("verb-form").first()).toContainText("אֲנִיI");
  await expectAccessible(page);

  await button(page, "Flat").tap();
  await expect(page.getByRole("heading", { name: "Past" })).toHaveCount(0);
  await expect(page.getByTestId("verb-form")).toHaveText(forms.map(({ tense }) => new RegExp(`${tense} · `, "i")));
});

test("with nikud off, the table is in full spelling", async ({ account, openApp }) => {
  const forms = await saveVerb(account);
  await account.push([settingsEdit(account.userId, { nikudOn: false })]);
  const page = await openApp();
  await openConjugations(page);
  const rows = page.getByTestId("verb-form");
  await expect(rows).toHaveText(forms.map((form) => new RegExp(`${form.formPlain}${form.translit}`)));
  expect((await rows.allTextContents()).join()).not.toMatch(/[\u0591-\u05BD\u05BF-\u05C7]/);
});

test("a link to an unknown word, or to a noun, gets a plain message", async ({ account, backend, openApp }) => {
  const noun = (await account.feed()).lexemes.find(({ pos }) => pos === "noun");
  const page = await openApp();
  await page.goto(`${backend.url}/conjugations/no-such-word`);
  await expect(page.getByText("This word isn't in the dictionary.")).toBeVisible();
  await page.goto(`${backend.url}/conjugations/${noun.id}`);
  await expect(page.getByText("This word has no conjugations.")).toBeVisible();
});
