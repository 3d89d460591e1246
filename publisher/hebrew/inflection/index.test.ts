import { join } from "node:path";
import fc from "fast-check";
import { loadDictionary } from "../../dictionary/load";
import { testEntry } from "@/tests/support/dictionary-entry";
import { isHataf, KAMATZ, KAMATZ_KATAN } from "../letters";
import { conjugationTable, inflect } from ".";
import { countFullVowels } from "./stress";

const SPELLING_FAULTS = {
  "a final letter inside a word": /[ךםןףץ]\p{M}*[א-ת]/u,
  "a medial letter at the end": /[כמנ]$/,
  "a dagesh in a guttural or resh": /[אחער][\u05B0-\u05BB\u05C7]?\u05BC/,
  "two shvas at the start": /^.\u05B0\p{M}*.\u05B0/u,
  "a hataf before a shva": /[\u05B1-\u05B3]\p{M}*[א-ת]\u05B0/u,
  "a shva under an opening guttural": /^[אהחע]\u05B0/,
  "a final kaf with no vowel": /ך$/,
};

function faultsOf({ nikud, vowelsAfterStress }, lemma) {
  const faults = Object.entries(SPELLING_FAULTS)
    .filter(([, pattern]) => pattern.test(nikud) && !pattern.test(lemma))
    .map(([fault]) => fault);
  if (nikud !== nikud.normalize("NFC")) faults.push("marks out of order");
  // Loan words and names such as אֲנָנָס are stressed on an opening hataf.
  const stressable = countFullVowels(nikud) + Number(isHataf(nikud[1]));
  if (vowelsAfterStress > 0 && vowelsAfterStress >= stressable) faults.push("stress before the word");
  return faults.map((fault) => `${nikud} of ${lemma} has ${fault}`);
}

describe("the shipped dictionary", () => {
  const entries = loadDictionary([join(__dirname, "../../../content/dictionary")]);
  const inflected = entries.map((entry) => ({ entry, forms: inflect(entry) }));

  test("has every lemma among its entry's forms", () => {
    const lacking = inflected.filter(
      ({ entry, forms }) => !forms.some(({ nikud }) => nikud.replaceAll(KAMATZ_KATAN, KAMATZ) === entry.lemma),
    );
    expect(entries.length).toBeGreaterThan(5_000);
    expect(lacking.map(({ entry }) => entry.id)).toEqual([]);
  });

  test("gives only forms that Hebrew spelling allows", () => {
    expect(inflected.flatMap(({ entry, forms }) => forms.flatMap((form) => faultsOf(form, entry.lemma)))).toEqual([]);
  });

  test("gives each verb whole tenses, and the passives no imperative", () => {
    const cellsIn = { past: 9, present: 4, future: 10, imperative: 4 };
    const broken = entries.filter((entry) => {
      const table = conjugationTable(entry);
      const isPassive = entry.binyan === "pual" || entry.binyan === "hufal";
      return Object.entries(cellsIn).some(([name, whole]) => {
        const count = table.filter(({ tense }) => tense === name).length;
        return count !== 0 && (count !== whole || (isPassive && name === "imperative"));
      });
    });
    expect(broken.map(({ id }) => id)).toEqual([]);
  });
});

test("any strong root keeps its letters, in order and well spelled, in every binyan", () => {
  const patterns = {
    paal: "1ָ2ַ3 1וֹ2ֵ3 יִ1ְ2ֹ3 לִ1ְ2ֹ3",
    nifal: "נִ1ְ2ַ3",
    piel: "1ִ2ֵּ3",
    pual: "1ֻ2ַּ3",
    hifil: "הִ1ְ2ִי3",
    hufal: "הֻ1ְ2ַ3",
    hitpael: "הִתְ1ַ2ֵּ3",
  };
  const roots = fc.shuffledSubarray([..."זטלסק"], { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(roots, fc.constantFrom(...Object.entries(patterns)), (root, [binyan, pattern]) => {
      const [lemma, present, future, infinitive] = pattern.replace(/\d/g, (place) => root[place - 1]).split(" ");
      const parts = present && { present, future, infinitive };
      const entry = testEntry({ pos: "verb", binyan, root: root.join("-"), lemma, ...parts });
      const forms = inflect(entry);
      expect(forms.length).toBeGreaterThan(20);
      expect(forms.filter(({ nikud }) => !new RegExp(root.join(".*")).test(nikud))).toEqual([]);
      expect(forms.flatMap((form) => faultsOf(form, entry.lemma))).toEqual([]);
    }),
    { seed: 4 },
  );
});
