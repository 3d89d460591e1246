import { VERB_CELLS } from "@/publisher/hebrew/inflection/cells";
import { hebrewPronouns, subjectOf } from "./pronouns";

const pronounsIn = (tense) =>
  VERB_CELLS.filter(({ grammar }) => grammar.tense === tense).map(({ grammar }) =>
    hebrewPronouns(subjectOf(grammar), false),
  );

test("every row of a published verb table has its pronouns", () => {
  expect(pronounsIn("past")).toEqual(["אני", "אתה", "את", "הוא", "היא", "אנחנו", "אתם", "אתן", "הם, הן"]);
  expect(pronounsIn("present")).toEqual(["אני, אתה, הוא", "אני, את, היא", "אנחנו, אתם, הם", "אנחנו, אתן, הן"]);
  expect(pronounsIn("future")).toEqual(["אני", "אתה", "את", "הוא", "היא", "אנחנו", "אתם, אתן", "אתן", "הם, הן", "הן"]);
  expect(pronounsIn("imperative")).toEqual(["אתה", "את", "אתם, אתן", "אתן"]);
});

test("a row that Hebrew does not have is given no pronoun", () => {
  expect(subjectOf({ person: "-", gender: "-", number: "sg" })).toBeUndefined();
});
