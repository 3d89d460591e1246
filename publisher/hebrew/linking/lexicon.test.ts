import { join } from "node:path";
import { loadDictionary } from "../../dictionary/load";
import { inflect } from "../inflection";
import { transliterateForm } from "../sounds";
import { spellForm } from "../spelling";
import { createAnalyzer } from ".";

// One entry in eight keeps this quick and still meets every pattern of inflection.
const entries = loadDictionary([join(__dirname, "../../../content/dictionary")]).filter(
  ({ lemma }, index) => index % 8 === 0 && !/[ ־]/.test(lemma) && lemma.replace(/\p{M}/gu, "").length > 1,
);

test("every form leads back to its entry, vowelled or in full spelling", () => {
  const lost = entries.flatMap((entry) => {
    const { analyze } = createAnalyzer([entry]);
    return inflect(entry)
      .flatMap((form) => [form.nikud, spellForm(entry, form)])
      .filter((word) => analyze(word)[0].candidates[0]?.entry !== entry);
  });
  expect(lost).toEqual([]);
});

test("every form of several syllables is said with exactly one stress", () => {
  const words = entries.flatMap((entry) => inflect(entry).flatMap((form) => transliterateForm(entry, form).split(" ")));
  const wrong = words.filter((word) => {
    const syllables = word.match(/[aeiouáéíóú]i?/g)?.length ?? 0;
    return syllables === 0 || (word.match(/[áéíóú]/g)?.length ?? 0) !== (syllables > 1 ? 1 : 0);
  });
  expect(words.length).toBeGreaterThan(10_000);
  expect(wrong).toEqual([]);
});
