import { cleanHebrew } from "@/domain/nikud";
import type { DictionaryEntry } from "./dictionary/entry";
import { createAnalyzer } from "./hebrew/linking";

/** Finds a verb by its past "he" form, with or without nikud. Of several that fit, it takes the commonest. */
export function createVerbFinder(entries: Iterable<DictionaryEntry>): (lemma: string) => DictionaryEntry | undefined {
  const verbs = [...entries].filter(({ binyan }) => binyan !== undefined).sort((a, b) => a.frequency - b.frequency);
  let analyzer: ReturnType<typeof createAnalyzer> | undefined;

  /** Linking forgives what an exact match does not, such as a missing dagesh. */
  function byLinking(lemma: string): DictionaryEntry | undefined {
    const [word, another] = (analyzer ??= createAnalyzer(verbs)).analyze(lemma);
    if (another !== undefined) return undefined;
    return word?.candidates.find(({ prefixes, grammar: { tense, person, gender, number, suffix } }) => {
      const isPastHe = tense === "past" && person === "3" && gender === "m" && number === "sg";
      return isPastHe && prefixes.length === 0 && suffix === undefined;
    })?.entry;
  }

  return (typed) => {
    const lemma = cleanHebrew(typed).trim();
    return verbs.find((verb) => verb.lemma === lemma || verb.plain === lemma) ?? byLinking(lemma);
  };
}
