import type { Binyan, WordClass } from "@/domain/wire/content";

/** One row of the dictionary, as docs/dictionary.md describes it. All Hebrew is in NFC. */
export interface DictionaryEntry {
  id: string;
  lemma: string;
  plain: string;
  translit: string;
  pos: WordClass;
  definitions: string[];
  frequency: number;
  gender?: "m" | "f" | "mf";
  plural?: string;
  feminine?: string;
  construct?: string;
  pluralConstruct?: string;
  my?: string;
  fixedStress: boolean;
  root?: string[];
  binyan?: Binyan;
  present?: string;
  future?: string;
  infinitive?: string;
  exceptions: ReadonlyMap<string, string>;
  variants: string[];
  words?: string[];
  reading?: string;
}
