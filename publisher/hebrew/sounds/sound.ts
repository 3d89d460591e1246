/** How one unit is said. */
export interface Sound {
  /** "'" for a glottal stop, "" for a silent letter. */
  readonly consonant: string;
  readonly vowel: string;
  /** The vowel comes before the consonant, as in רוּחַ. */
  readonly furtive?: boolean;
}

export interface Pronunciation {
  readonly sounds: readonly Sound[];
  /** The index of the stressed sound. */
  readonly stress: number;
}

export const ACUTE = "\u0301";

/** Two sounds that would be read as sh, kh, zh or ts. */
const wouldMerge = (left: string, right: string): boolean =>
  (right.startsWith("h") && /[skz]$/.test(left)) || (/^s(?!h)/.test(right) && left.endsWith("t"));

export function writeSounds({ sounds, stress }: Pronunciation): string {
  const hasSeveralSyllables = sounds.filter(({ vowel }) => vowel !== "").length > 1;
  const pieces = sounds
    .map(({ consonant, vowel, furtive }, at) => {
      const marked = at === stress && hasSeveralSyllables ? vowel.replace(/[aeiou]/, `$&${ACUTE}`) : vowel;
      return furtive ? marked + consonant : consonant + marked;
    })
    .filter((piece) => piece !== "");
  return pieces
    .map((piece, at) => (wouldMerge(pieces[at - 1] ?? "", piece) ? `'${piece}` : piece))
    .join("")
    .replace(/'+/g, "'")
    .replace(/^'|'$/g, "")
    .normalize("NFC");
}

/** Puts the sounds of prefixes before a word. `runsOn` is for a word whose first letter the prefix has swallowed. */
export function joinSounds(prefixes: string, word: string, runsOn = false): string {
  if (prefixes === "") return word;
  const marked = word.normalize("NFD");
  const stressed = /^[^ ]*\u0301/.test(marked) ? marked : marked.replace(/[aeiou]/, `$&${ACUTE}`);
  const needsStop = !runsOn && /^[aeiou]/.test(stressed);
  return (prefixes + (needsStop ? "'" : "") + stressed).normalize("NFC");
}
