import type { Grammar } from "@/domain/wire/content";
import type { DictionaryEntry } from "../dictionary/entry";
import { glossForm } from "../english/gloss";
import type { Candidate } from "../hebrew/analysis";

/** These turn up in nearly any translation, so they show nothing about one word. */
const GRAMMAR_WORDS = new Set(
  `a an the i you he she it we they me him her us them my your his its our their one's someone something oneself
   am is are was were be been being do does did have has had will would not to of in on at by for from with as that`.split(
    /\s+/,
  ),
);

const VERB_FORMS: Grammar[] = [
  { tense: "past", person: "3", gender: "m", number: "sg" },
  { tense: "present", gender: "m", number: "sg" },
];
const NOUN_FORMS: Grammar[] = [{ number: "pl" }];

function contentWordsOf(english: string): string[] {
  const words: string[] = english.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  return words.filter((word) => !GRAMMAR_WORDS.has(word));
}

export function synonymsOf(sense: string): string[] {
  return sense
    .replace(/\([^)]*\)/g, "")
    .split(",")
    .map((synonym) => synonym.trim());
}

/** The dictionary marks a sense that only the suffixed forms have, such as "my" for שֶׁל. */
export function sensesOf({ entry, grammar }: Pick<Candidate, "entry" | "grammar">): string[] {
  const fitting = entry.definitions.filter(
    (sense) => sense.endsWith("(with a suffix)") === (grammar.suffix !== undefined),
  );
  return fitting.length > 0 ? fitting : entry.definitions;
}

/** Each way that a translation might put the sense, as the words that it would have to hold. */
function wordingsOf(entry: DictionaryEntry, sense: string): string[][] {
  const forms = entry.pos === "verb" ? VERB_FORMS : entry.pos === "noun" ? NOUN_FORMS : [];
  return synonymsOf(sense)
    .flatMap((synonym) => [synonym, ...forms.map((grammar) => glossForm(entry, synonym, grammar))])
    .flatMap((wording) => wording.split("/"))
    .map(contentWordsOf)
    .filter((words) => words.length > 0);
}

/** What a sentence's own translation shows about the senses of its words. */
export class SenseEvidence {
  private readonly translated: ReadonlySet<string>;
  private readonly claimants = new Map<string, Set<string>>();

  /** `linked` holds the entries of the sentence's settled words. */
  constructor(translation: string, linked: Iterable<DictionaryEntry>) {
    this.translated = new Set(contentWordsOf(translation));
    for (const entry of new Set(linked)) {
      for (const words of entry.definitions.flatMap((sense) => this.wordingsFound(entry, sense))) {
        const wording = words.join(" ");
        this.claimants.set(wording, (this.claimants.get(wording) ?? new Set<string>()).add(entry.id));
      }
    }
  }

  /** The senses that the translation holds. Words that could come from another Hebrew word do not count. */
  sensesShown(entry: DictionaryEntry): string[] {
    const isOwn = (words: string[]) => [...(this.claimants.get(words.join(" ")) ?? [])].every((id) => id === entry.id);
    return entry.definitions.filter((sense) => this.wordingsFound(entry, sense).some(isOwn));
  }

  /** Whether the translation has nothing of the linked entry, but does have one of its rivals. */
  contradicts(entry: DictionaryEntry, candidates: readonly Candidate[]): boolean {
    if (entry.definitions.some((sense) => this.wordingsFound(entry, sense).length > 0)) return false;
    return candidates.some((rival) => this.sensesShown(rival.entry).length > 0);
  }

  /** The sense, where there is no doubt about it. */
  knownSense(entry: DictionaryEntry, senses: readonly string[]): string | undefined {
    if (senses.length === 1) return senses[0];
    // A sense such as "on" leaves no trace, so finding a rival's word would not rule it out.
    if (senses.some((sense) => wordingsOf(entry, sense).length === 0)) return undefined;
    const [sense, ...rivals] = senses.filter((rival) => this.wordingsFound(entry, rival).length > 0);
    return rivals.length === 0 && sense !== undefined && this.sensesShown(entry).includes(sense) ? sense : undefined;
  }

  /** Of forms that look alike, those whose English the translation holds. */
  formsShown(forms: readonly Candidate[], senses: readonly string[]): Candidate[] {
    return forms.filter(({ entry, grammar }) =>
      senses.flatMap(synonymsOf).some((synonym) => this.holds(contentWordsOf(glossForm(entry, synonym, grammar)))),
    );
  }

  private holds(words: readonly string[]): boolean {
    return words.length > 0 && words.every((word) => this.translated.has(word));
  }

  private wordingsFound(entry: DictionaryEntry, sense: string): string[][] {
    return wordingsOf(entry, sense).filter((words) => this.holds(words));
  }
}
