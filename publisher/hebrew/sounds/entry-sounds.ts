import { KAMATZ, SHVA, TSERE, isHataf, medialForm } from "../letters";
import type { Unit } from "../words/units";
import { soundsByRule, stressIndex } from "./rules";
import { ACUTE, type Pronunciation, type Sound } from "./sound";

/** What a letter may be in a loan word, a name or everyday speech, besides its own sound. */
const OTHER_CONSONANTS: Record<string, string[]> = {
  ב: ["b", "v"],
  כ: ["k", "kh"],
  פ: ["p", "f"],
  ש: ["sh", "s"],
  ה: ["", "h"],
  ו: ["", "w"],
  י: ["", "i"],
  ז: ["s"],
  ס: ["z"],
  ל: [""],
};

function otherVowels({ vowel }: Unit): string[] {
  if (vowel === KAMATZ) return ["o"];
  if (vowel === TSERE) return ["e", "ei", "ey"];
  return vowel === SHVA || isHataf(vowel) ? ["", "e", "a"] : [];
}

function waysToSay(unit: Unit, byRule: Sound): Sound[] {
  const consonants = [byRule.consonant, ...(OTHER_CONSONANTS[medialForm(unit.char)] ?? [])];
  const vowels = [byRule.vowel, ...otherVowels(unit)];
  return consonants.flatMap((consonant) => vowels.map((vowel) => ({ ...byRule, consonant, vowel })));
}

/** Lines a word's written pronunciation up with its letters. Undefined when the letters can't be said that way. */
export function alignSounds(units: readonly Unit[], translit: string): Pronunciation | undefined {
  const marked = translit.normalize("NFD").replaceAll("'", "");
  const said = marked.replace(ACUTE, "");
  const stressedAt = marked.indexOf(ACUTE) - 1;
  const byRule = soundsByRule(units);
  const sounds: Sound[] = [];
  let stress = stressIndex(units, 0);

  function alignFrom(at: number, position: number): boolean {
    const [unit, ruleSound] = [units[at], byRule[at]];
    if (!unit || !ruleSound) return position === said.length;
    return waysToSay(unit, ruleSound).some((sound) => {
      const consonant = sound.consonant.replace("'", "");
      const text = sound.furtive ? sound.vowel + consonant : consonant + sound.vowel;
      if (!said.startsWith(text, position) || !alignFrom(at + 1, position + text.length)) return false;
      // Both tnai and tnay are written; after an e, the i belongs to the vowel.
      sounds[at] = sound.consonant === "i" && units[at - 1]?.vowel !== TSERE ? { ...sound, consonant: "y" } : sound;
      if (stressedAt >= position && stressedAt < position + text.length) stress = at;
      return true;
    });
  }
  return alignFrom(0, 0) ? { sounds, stress } : undefined;
}
