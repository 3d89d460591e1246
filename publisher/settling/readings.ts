import type { AnalyzedWord } from "../hebrew/analysis";
import { parseLetters } from "../hebrew/letters";
import { ACUTE } from "../hebrew/sounds/sound";
import { hasNikud } from "../hebrew/words/units";
import { PublishingError } from "../publishing-error";
import { isSayable } from "../speech/phonemes";
import { numberReadings } from "./number-reading";

/** A sign is no word, so the number beside it has to say it. */
const UNIT_SIGNS: Partial<Record<string, string>> = {
  "%": "akhúz",
  "₪": "shékel",
  $: "dólar",
  "€": "yúro",
  "°": "ma'alót",
};
const ENGLISH_SPELLINGS: [RegExp, string][] = [
  [/[^a-z]/g, ""],
  [/ph/g, "f"],
  [/th/g, "t"],
  [/c(?=[eiy])/g, "s"],
  [/ck|c(?!h)|q/g, "k"],
  [/x/g, "ks"],
  [/oo/g, "u"],
  [/ee|y(?![aeiou])/g, "i"],
  [/(.)\1/g, "$1"],
];

/** A keyboard without accents marks the stress with a capital: shalOm. */
function withAcute(word: string): string {
  const capitals = word.match(/[AEIOU]/g) ?? [];
  const marked = capitals.length === 1 && !/[áéíóú]/i.test(word) ? word.replace(/[AEIOU]/, `$&${ACUTE}`) : word;
  return marked.normalize("NFC").toLowerCase();
}

/** What the publisher wrote after "say", as a transliteration. */
export function transliterateReading(reading: string, analyze: (text: string) => AnalyzedWord[]): string {
  if (/[א-ת]/.test(reading)) {
    const words = analyze(reading);
    const unread = words.find(
      ({ translit, sure, surface }) => translit === undefined || (!sure && !isPointed(surface)),
    );
    if (unread !== undefined) throw new PublishingError(`Give ${unread.surface} its nikud, so that it can be read.`);
    return words.map(({ translit }) => translit).join(" ");
  }
  const words = reading.replace(/[’‘`]/g, "'").split(/[ -]+/).map(withAcute);
  const unsayable = words.find((word) => !isSayable(word));
  if (unsayable === undefined) return words.join(" ");
  throw new PublishingError(
    `"${unsayable}" cannot be said. Write its sounds with the stress marked, like shalóm or shalOm, or write vowelled Hebrew.`,
  );
}

export function isPointed(word: string): boolean {
  return hasNikud(parseLetters(word));
}

/** Readings to offer for a word that gets no entry. */
export function proposedReadings({ script, surface, before, after, translit }: AnalyzedWord): string[] {
  if (script === "digits") {
    const unit = UNIT_SIGNS[/[%₪$€°]/.exec(before + after)?.[0] ?? ""];
    return numberReadings(surface).map((number) => (unit === undefined ? number : `${number} ${unit}`));
  }
  if (script === "hebrew") return translit === undefined ? [] : [translit];
  const sounds = ENGLISH_SPELLINGS.reduce((word, [from, to]) => word.replace(from, to), surface.toLowerCase());
  return [sounds.replace(/[aeiou]/, `$&${ACUTE}`).normalize("NFC")].filter(isSayable);
}
