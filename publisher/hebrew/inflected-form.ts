import type { Grammar } from "@/domain/wire/content";

/** One form of an entry, without prefixes. */
export interface InflectedForm {
  /** Complete nikud in pointed spelling, in NFC. A kamatz katan that only grammar reveals is U+05C7. */
  nikud: string;
  /** Full vowels after the stressed one: 0 in כָּתַב and לוּחַ, 1 in כָּתַבְתִּי and סֵפֶר. Shva, hataf and furtive patah don't count. */
  vowelsAfterStress: number;
  grammar: Grammar;
  /** Rare in a text: a variant, a pausal or a literary form. */
  secondary?: boolean;
  /** A noun whose construct is written the same, as that of רֹאשׁ is. */
  mayBeConstruct?: boolean;
  /** A past that exists only after וַ, as the יֹּאמֶר of וַיֹּאמֶר does. */
  narrative?: boolean;
}

/** Grammar has no voice, so a passive participle is told by having the present's "no person", but no tense. */
export const isPassiveParticiple = ({ tense, person }: Grammar): boolean => tense === undefined && person === "-";
