import { z } from "zod";
import { BINYANIM, TENSES, WORD_CLASSES } from "@/domain/wire/content";
import { NONE, PRONOUN_KEYS, VERB_CELLS } from "../hebrew/inflection/cells";
import { GERESH, GERSHAYIM, MAQAF, medialForm } from "../hebrew/letters";
import type { DictionaryEntry } from "./entry";

export const REQUIRED_COLUMNS = ["id", "lemma", "plain", "translit", "pos", "definitions"];

const DEFAULT_FREQUENCY = 5;
const MAX_CELL_LENGTH = 1_000;
const HEBREW = /^[א-ת][\u05B0-\u05C7א-ת׳״ ]*$/;
const NIKUD = /[\u05B0-\u05BC\u05C7]/;
const VARIANT = "variant";
const EXCEPTION_KEYS = new Set([
  ...PRONOUN_KEYS,
  ...VERB_CELLS.map(({ key }) => key),
  ...TENSES,
  "infinitive",
  "fp",
  "dual",
  "plural construct",
  VARIANT,
]);

/** Keyboards lack the geresh, gershayim and maqaf, and spreadsheets curl the quotes that stand in for them. */
const withHebrewPunctuation = (text: string): string =>
  text === NONE ? text : text.replace(/["“”]/g, GERSHAYIM).replace(/['‘’]/g, GERESH).replace(/-/g, MAQAF);

const splitOn = (separator: string | RegExp) => (text: string) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter((part) => part !== "");

const text = z.string("is empty").max(MAX_CELL_LENGTH, `is over ${MAX_CELL_LENGTH} characters long`);
const lowerCase = text.toLowerCase();
const oneOf = <const Choices extends readonly string[]>(choices: Choices) =>
  lowerCase.pipe(z.enum(choices, `must be one of ${choices.join(", ")}`));

const hebrew = text.overwrite(withHebrewPunctuation).regex(HEBREW, { error: "must be in Hebrew letters", abort: true });
const isPointed = (word: string) => NIKUD.test(word) || /[׳״]/.test(word);
const pointed = hebrew.refine(isPointed, "needs its nikud");
const pointedOrNone = text
  .overwrite(withHebrewPunctuation)
  .refine((word) => word === NONE || (HEBREW.test(word) && isPointed(word)), "must be Hebrew with nikud, or -");

const translit = lowerCase
  .overwrite((sounds) => sounds.replace(/[‘’]/g, "'"))
  .regex(/^[a-záéíóú' -]+$/, { error: "must be Latin letters, such as shulkhán", abort: true })
  .refine(
    (sounds) =>
      sounds.split(/[ -]/).every((word) => /[áéíóú]/.test(word) || (word.match(/[ae]i|[aeiou]/g) ?? []).length < 2),
    "needs an acute on its stressed vowel, as in shulkhán",
  );

const root = text
  .transform((letters) => [...letters.replace(/[-־. ]/g, "")].map(medialForm))
  .refine((letters) => /^[א-ת]{3,6}$/.test(letters.join("").replaceAll(/[׳']/g, "")), "must be letters such as כ-ת-ב")
  .transform((letters) => letters.filter((letter) => /[א-ת]/.test(letter)));

const exceptions = text.transform(splitOn(";")).transform((items, context) =>
  items.map((item): [key: string, forms: string] => {
    const [name = "", value = ""] = item.split("=").map((part) => part.trim());
    const key = name.toLowerCase().replace(/\.([23])p$/, ".$1mp");
    const forms = splitOn(",")(value).map(withHebrewPunctuation);
    const isForm = (form: string) => HEBREW.test(form) && (key === VARIANT || isPointed(form));
    const isTense = TENSES.some((tense) => tense === key);
    if (!EXCEPTION_KEYS.has(key)) context.addIssue(`has the unknown key "${name}"`);
    else if (isTense && value !== NONE) context.addIssue(`takes only - after ${key}=, for a tense that is not used`);
    else if (value !== NONE && (forms.length === 0 || !forms.every(isForm))) {
      context.addIssue(`needs a Hebrew form with nikud, or -, after ${key}=`);
    }
    return [key, forms.join(",")];
  }),
);

const cellsSchema = z.object({
  id: lowerCase.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "must be Latin letters and digits, with hyphens between them"),
  lemma: pointed,
  plain: hebrew.refine((word) => !NIKUD.test(word), "must have no nikud"),
  translit,
  pos: oneOf(WORD_CLASSES),
  definitions: text.transform(splitOn(/;(?![^(]*\))/)).refine((senses) => senses.length > 0, "is empty"),
  frequency: text
    .transform(Number)
    .pipe(z.literal([1, 2, 3, 4, 5], "must be 1, 2, 3, 4 or 5"))
    .default(DEFAULT_FREQUENCY),
  gender: oneOf(["m", "f", "mf"]).optional(),
  plural: pointedOrNone.optional(),
  feminine: pointedOrNone.optional(),
  construct: pointedOrNone.optional(),
  "plural construct": pointedOrNone.optional(),
  my: pointedOrNone.optional(),
  stress: oneOf(["fixed"]).optional(),
  root: root.optional(),
  binyan: oneOf(BINYANIM).optional(),
  present: pointedOrNone.optional(),
  future: pointedOrNone.optional(),
  infinitive: pointedOrNone.optional(),
  exceptions: exceptions.default([]),
  words: pointed.transform(splitOn(" ")).optional(),
  reading: pointed.optional(),
});

export const COLUMNS = Object.keys(cellsSchema.shape);

function requireVerbColumns(cells: z.output<typeof cellsSchema>, context: z.RefinementCtx) {
  if (cells.pos !== "verb" || cells.lemma.includes(" ")) return;
  const paalColumns = cells.binyan === "paal" ? (["present", "future", "infinitive"] as const) : [];
  for (const column of ["root", "binyan", ...paalColumns] as const) {
    const kind = column === "root" || column === "binyan" ? "verb" : "paal verb";
    if (cells[column] === undefined) {
      context.addIssue({ code: "custom", path: [column], message: `is empty, and a ${kind} needs it` });
    }
  }
}

const entrySchema = cellsSchema
  .superRefine(requireVerbColumns)
  .transform(({ "plural construct": pluralConstruct, stress, exceptions: pairs, ...cells }): DictionaryEntry => ({
    ...cells,
    pluralConstruct,
    fixedStress: stress !== undefined,
    exceptions: new Map(pairs.filter(([key]) => key !== VARIANT)),
    variants: pairs.filter(([key]) => key === VARIANT).flatMap(([, forms]) => forms.split(",")),
  }));

/** From a row's filled cells, by column name. Compiled, since every command reads thousands of rows. */
export const rowSchema = z.compile(entrySchema, { strict: true });
