import type { DictionaryEntry } from "../../dictionary/entry";
import { medialForm } from "../letters";

export function append<Value>(index: Map<string, Value[]>, key: string, value: Value): void {
  const values = index.get(key);
  if (!values) index.set(key, [value]);
  else if (values.at(-1) !== value) values.push(value);
}

/** A word's letters without those that full spelling adds. */
export function skeletonOf(word: string): string {
  let skeleton = "";
  for (let at = 0; at < word.length; at++) {
    const char = word.charAt(at);
    if (char >= "א" && (char <= "ת" ? char !== "ו" && char !== "י" : char === "״")) skeleton += medialForm(char);
  }
  return skeleton;
}

/** Without the letters that conjugation adds, drops or doubles, all forms of a verb are nearly alike. */
const coreOf = (skeleton: string): string => skeleton.replace(/[אהנת״]/g, "").replace(/(.)\1+/g, "$1");

/** The cores that a verb may have if this is one of its forms: ל and מ may open it, and כ and ם may end it. */
function possibleCores(skeleton: string): Set<string> {
  const fronts = [skeleton, skeleton.replace(/^[למ]/, "")];
  return new Set(fronts.flatMap((front) => [front, front.replace(/מ$/, ""), front.replace(/כ[מנ]?$/, "")].map(coreOf)));
}

/** Any other word only changes its ending. */
const stemOf = (skeleton: string): string => skeleton.replace(/[התמ]$/, "");

/** The letter that a stem lost, then a feminine or plural ending, then a pronoun. */
const ENDING = /^[התמ]?ת?(?:[הכ]?[מנ]?)$/;
const LONGEST_ENDING = 4;

function listedForms(entry: DictionaryEntry): string[] {
  const { lemma, plain, plural, feminine, construct, pluralConstruct, my, present, future, infinitive } = entry;
  const forms = [lemma, plain, plural, feminine, construct, pluralConstruct, my, present, future, infinitive];
  for (const listed of entry.exceptions.values()) forms.push(...listed.split(","));
  return [...forms, ...entry.variants].filter((form): form is string => form !== undefined && form !== "-");
}

/** Whether the word has each א and ת of the root, which cores ignore. Only a first א may drop, as in לוֹמַר. */
const holdsRoot = (skeleton: string, { root = [] }: DictionaryEntry): boolean =>
  root.every((char, at) => (char !== "ת" && (char !== "א" || at === 0)) || skeleton.includes(char));

/** Makes a function that finds the few entries of which a word could be a form, without inflecting any. */
export function indexEntries(entries: readonly DictionaryEntry[]): (word: string) => DictionaryEntry[] {
  const verbsByCore = new Map<string, DictionaryEntry[]>();
  const othersByStem = new Map<string, DictionaryEntry[]>();
  for (const entry of entries) {
    for (const skeleton of new Set(listedForms(entry).map(skeletonOf))) {
      if (entry.pos === "verb") append(verbsByCore, coreOf(skeleton), entry);
      else append(othersByStem, stemOf(skeleton), entry);
    }
  }

  return (word) => {
    const skeleton = skeletonOf(word);
    const verbs = [...possibleCores(skeleton)].flatMap((core) => verbsByCore.get(core) ?? []);
    const found = verbs.filter((verb) => holdsRoot(skeleton, verb));
    for (let length = Math.max(0, skeleton.length - LONGEST_ENDING); length <= skeleton.length; length++) {
      if (ENDING.test(skeleton.slice(length))) found.push(...(othersByStem.get(skeleton.slice(0, length)) ?? []));
    }
    return found;
  };
}
