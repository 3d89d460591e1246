import { spelled } from "./nikud";
import type { Conjugation } from "./wire/content";

const I = "אֲנִי";
const YOU_M = "אַתָּה";
const YOU_F = "אַתְּ";
const HE = "הוּא";
const SHE = "הִיא";
const WE = "אֲנַחְנוּ";
const YOU_M_PL = "אַתֶּם";
const YOU_F_PL = "אַתֶּן";
const THEY_M = "הֵם";
const THEY_F = "הֵן";

/** By person, gender and number. A dash stands for all of them, so the present tense has every person. */
const PRONOUNS = {
  "1-sg": [I],
  "2msg": [YOU_M],
  "2fsg": [YOU_F],
  "3msg": [HE],
  "3fsg": [SHE],
  "1-pl": [WE],
  "2mpl": [YOU_M_PL],
  "2fpl": [YOU_F_PL],
  "2-pl": [YOU_M_PL, YOU_F_PL],
  "3mpl": [THEY_M],
  "3fpl": [THEY_F],
  "3-pl": [THEY_M, THEY_F],
  "-msg": [I, YOU_M, HE],
  "-fsg": [I, YOU_F, SHE],
  "-mpl": [WE, YOU_M_PL, THEY_M],
  "-fpl": [WE, YOU_F_PL, THEY_F],
};

export type Subject = keyof typeof PRONOUNS;

/** Undefined for a mix of person, gender and number that Hebrew verbs do not have. */
export function subjectOf({
  person,
  gender,
  number,
}: Pick<Conjugation, "person" | "gender" | "number">): Subject | undefined {
  const key = `${person}${gender}${number}`;
  return key in PRONOUNS ? (key as Subject) : undefined;
}

export function hebrewPronouns(subject: Subject, nikudOn: boolean): string {
  return PRONOUNS[subject].map((pronoun) => spelled(nikudOn, pronoun, undefined)).join(", ");
}

/** The feminine plurals in ־נָה. In everyday Hebrew both genders use the form beside them. */
export function isFormal({ tense, gender, number }: Conjugation): boolean {
  return (tense === "future" || tense === "imperative") && gender === "f" && number === "pl";
}
