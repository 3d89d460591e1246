import { testEntry } from "@/tests/support/dictionary-entry";
import { PRONOUNS } from "../hebrew/inflection/cells";
import { glossForm } from "./gloss";

const entryOf = (pos, cells = {}) => testEntry({ pos, lemma: "מִלָּה טוֹבָה", ...cells });
const past = (key) => ({ tense: "past", ...PRONOUNS[key] });
const present = (gender, number) => ({ tense: "present", person: "-", gender, number });

test.each([
  ["to go, to walk", past("3mp"), "they went"],
  ["to write", { tense: "future", ...PRONOUNS["2fs"] }, "(you, f.) will write"],
  ["to go", present("m", "sg"), "goes"],
  ["to go", { tense: "infinitive" }, "to go"],
  ["to go away", { tense: "imperative", ...PRONOUNS["2ms"] }, "go away!"],
  ["to be published", past("3ms"), "was published"],
  ["to be afraid (of, from)", past("2mp"), "(you, pl.) were afraid"],
  ["to stop", past("1s"), "I stopped"],
  ["to visit", past("1p"), "we visited"],
  ["to focus", present("f", "sg"), "focuses"],
  ["to lie down", past("3fs"), "lay down"],
  ["to lie, to tell a lie", past("3fs"), "lied"],
  ["to defend oneself", past("1p"), "we defended ourselves"],
  ["to change one's mind", present("f", "sg"), "changes her mind"],
  ["to speak", { ...present("m", "pl"), construct: true }, "those who speak"],
  ["to come and go", past("1s"), "to come and go"],
  ["to finally arrive", past("1s"), "to finally arrive"],
  ["to write", { person: "-", gender: "f", number: "sg" }, "written"],
  ["to cut off", { person: "-", gender: "m", number: "pl" }, "cut off"],
  ["to run", { gender: "m", number: "sg" }, "to run"],
  ["to see", { tense: "infinitive", suffix: PRONOUNS["3ms"] }, "to see him"],
  ["to come", { tense: "infinitive", suffix: PRONOUNS["3ms"] }, "to come"],
  ["to sit", { tense: "infinitive", construct: true, suffix: PRONOUNS["3ms"] }, "his sitting"],
  ["to bring in", { tense: "imperative", ...PRONOUNS["2fs"], suffix: PRONOUNS["1s"] }, "bring me in!"],
  ["to pay attention", {}, "to pay attention"],
])("the verb %s as %j", (definition, grammar, expected) => {
  expect(glossForm(entryOf("verb"), definition, grammar)).toBe(expected);
});

test.each([
  ["book, volume", { number: "pl" }, "books"],
  ["house", { number: "sg", construct: true }, "house of"],
  ["hope", { number: "sg", suffix: PRONOUNS["1p"] }, "our hope"],
  ["child", { number: "pl", suffix: PRONOUNS["3fs"] }, "her children"],
  ["day", { number: "dual" }, "two days"],
  ["chief of staff", { number: "pl" }, "chiefs of staff"],
  ["person killed", { number: "pl" }, "people killed"],
  ["virus", { number: "pl" }, "viruses"],
  ["meeting", { number: "pl" }, "meetings"],
  ["surfing", { number: "pl" }, "surfing"],
  ["the Diaspora, exile", { number: "pl" }, "the Diaspora, exile"],
  ["king", { gender: "f", number: "pl" }, "queens"],
  ["teacher", { gender: "f", number: "sg" }, "teacher (f.)"],
])("the noun %s as %j", (definition, grammar, expected) => {
  expect(glossForm(entryOf("noun"), definition, grammar)).toBe(expected);
});

test("a noun that is only plural keeps its English", () => {
  const sky = testEntry({ pos: "noun", lemma: "שָׁמַיִם", plural: "שָׁמַיִם" });
  expect(glossForm(sky, "sky, heaven", { number: "pl" })).toBe("sky");
});

test.each([
  ["preposition", "on", "3fs", "on her"],
  ["preposition", "for", "3mp", "for them"],
  ["preposition", "of, belonging to", "1p", "our"],
  ["preposition", "for the sake of", "1s", "for my sake"],
  ["preposition", "ago", "1s", "ago"],
  ["particle", "(marks a definite direct object)", "3ms", "him"],
  ["particle", "there is no, there are no", "1s", "I am not"],
  ["particle", "all, the whole", "1p", "all of us"],
  ["number", "two (masculine)", "3mp", "the two of them"],
])("the %s %s with the suffix %s", (pos, definition, key, expected) => {
  expect(glossForm(entryOf(pos), definition, { suffix: PRONOUNS[key] })).toBe(expected);
});
