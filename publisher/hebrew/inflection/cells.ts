import type { Conjugation, Grammar, Tense } from "@/domain/wire/content";

export type Pronoun = NonNullable<Grammar["suffix"]>;
export type TableCell = Pick<Conjugation, "tense" | "person" | "gender" | "number">;

/** What the dictionary writes for a form that does not exist. */
export const NONE = "-";

export const PRONOUNS = {
  "1s": { person: "1", gender: "-", number: "sg" },
  "2ms": { person: "2", gender: "m", number: "sg" },
  "2fs": { person: "2", gender: "f", number: "sg" },
  "3ms": { person: "3", gender: "m", number: "sg" },
  "3fs": { person: "3", gender: "f", number: "sg" },
  "1p": { person: "1", gender: "-", number: "pl" },
  "2mp": { person: "2", gender: "m", number: "pl" },
  "2fp": { person: "2", gender: "f", number: "pl" },
  "3mp": { person: "3", gender: "m", number: "pl" },
  "3fp": { person: "3", gender: "f", number: "pl" },
} as const satisfies Record<string, Pronoun>;

export type PronounKey = keyof typeof PRONOUNS;
export const PRONOUN_KEYS = Object.keys(PRONOUNS) as PronounKey[];

export interface VerbCell {
  /** The cell's name in the dictionary's exceptions, such as past.1s. */
  key: string;
  grammar: TableCell;
  /** The feminine plurals in ־נָה, for which Israelis use the masculine. */
  isLiterary: boolean;
}

function personalCells(tense: Tense, keys: PronounKey[], sharedByBothGenders: PronounKey[]): VerbCell[] {
  return keys.map((key) => ({
    key: `${tense}.${key}`,
    grammar: { tense, ...PRONOUNS[key], ...(sharedByBothGenders.includes(key) && { gender: "-" }) },
    isLiterary: tense !== "past" && key.endsWith("fp"),
  }));
}

const presentCells = (["ms", "fs", "mp", "fp"] as const).map((key): VerbCell => ({
  key: `present.${key}`,
  grammar: {
    tense: "present",
    person: "-",
    gender: key.startsWith("m") ? "m" : "f",
    number: key.endsWith("s") ? "sg" : "pl",
  },
  isLiterary: false,
}));

/** In the order in which learners recite them. */
export const VERB_CELLS: readonly VerbCell[] = [
  ...personalCells("past", PRONOUN_KEYS.slice(0, -1), ["3mp"]),
  ...presentCells,
  ...personalCells("future", PRONOUN_KEYS, ["2mp", "3mp"]),
  ...personalCells("imperative", ["2ms", "2fs", "2mp", "2fp"], ["2mp"]),
];

/** The forms of one cell: first the one that is shown, then any that are only recognised. */
export type Spellings = readonly string[];

/** An exception replaces a cell's forms. It lists them with commas, or is "-" where there is none. */
export function exceptionalForms(exceptions: ReadonlyMap<string, string>, key: string): Spellings | undefined {
  const value = exceptions.get(key);
  return value === NONE ? [] : value?.split(",").map((form) => form.trim());
}
