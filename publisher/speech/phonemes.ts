import { PublishingError } from "../publishing-error";

export interface Phoneme {
  /** What espeak is asked for. */
  code: string;
  /** What espeak reports having said. */
  ipa: string;
}

const SPECIAL_CONSONANTS: Record<string, Phoneme> = {
  kh: { code: "X", ipa: "χ" },
  sh: { code: "S", ipa: "ʃ" },
  ch: { code: "tS", ipa: "tʃ" },
  zh: { code: "Z", ipa: "ʒ" },
  j: { code: "dZ", ipa: "dʒ" },
  y: { code: "j", ipa: "j" },
  r: { code: 'Q"', ipa: "ʁ" },
  g: { code: "g", ipa: "ɡ" },
  "'": { code: "?", ipa: "ʔ" },
};
const STRESSED_VOWELS: Record<string, string> = { á: "a", é: "e", í: "i", ó: "o", ú: "u" };

const SOUND = /[kscz]h|[aeiouáéíóúbdfghjklmnprstvwyz']/g;
const VOWEL = /[aeiouáéíóú]/g;
const GLIDING_I = /(?<=[aeouáéóú])i/g;

/** A word of one syllable is written without its stress, and a longer one with exactly one acute. */
export function isSayable(word: string): boolean {
  if (word.match(SOUND)?.join("") !== word) return false;
  const vowels: string[] = word.replace(GLIDING_I, "y").match(VOWEL) ?? [];
  const stresses = vowels.filter((vowel) => vowel in STRESSED_VOWELS).length;
  return stresses === 1 || vowels.length === 1;
}

/** `leans` leaves a word of one syllable unstressed, as a preposition is before its noun. */
export function phonemesOf(word: string, leans = false): Phoneme[] {
  const spelling = word.replace(GLIDING_I, "y");
  const sounds: string[] = spelling.match(SOUND) ?? [];
  if (sounds.join("") !== spelling) throw new PublishingError(`"${word}" has letters that the voice cannot say.`);

  const hasAcute = sounds.some((sound) => sound in STRESSED_VOWELS);
  const unmarkedStress = hasAcute || leans ? -1 : sounds.findLastIndex((sound) => "aeiou".includes(sound));
  return sounds.flatMap((sound, index) => {
    // Before a consonant, as in hiz'hír, the apostrophe only keeps two letters apart.
    if (sound === "'" && !/[aeiouáéíóú]/.test(sounds[index + 1] ?? "")) return [];
    const stressed = index === unmarkedStress ? sound : STRESSED_VOWELS[sound];
    if (stressed !== undefined) return { code: `'${stressed}`, ipa: stressed };
    return SPECIAL_CONSONANTS[sound] ?? { code: sound, ipa: sound };
  });
}
