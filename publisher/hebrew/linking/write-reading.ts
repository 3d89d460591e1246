import { stripNikud } from "@/domain/nikud";
import type { WordPart } from "@/domain/wire/content";
import type { Candidate } from "../analysis";
import {
  HIRIK,
  HOLAM,
  KUBUTZ,
  SHVA,
  TSERE,
  isHataf,
  medialForm,
  refusesDagesh,
  writeLetters,
  type Letter,
} from "../letters";
import { isLemma } from "../sounds/pronounce";
import { consonantOf, vowelSound } from "../sounds/rules";
import { joinSounds, writeSounds, type Sound } from "../sounds/sound";
import { pointedLetters } from "../spelling/rules";
import { withHebrewPunctuation } from "../words/tokenize";
import { toUnits, writeUnits, type Unit } from "../words/units";
import { SHURUK, doublesNext, toLetter, type PrefixLetter } from "./pointed-prefixes";
import type { Reading, TypedWord } from "./readings";
import type { Shape } from "./shape";

export const QUESTION = "(asks a question)";
const PREPOSITIONS: Record<string, string> = { ב: "in", כ: "like, as", ל: "to" };

function glossOf({ role, char }: PrefixLetter, shape: Shape | undefined): string {
  const preposition = char === "כ" && shape?.entry.pos === "number" ? "about" : (PREPOSITIONS[char] ?? "");
  if (role === "preposition") return preposition;
  if (role === "inThe") return `${preposition} the`;
  if (role === "article") return shape?.form.grammar.tense === "present" ? "that, who" : "the";
  return role === "question" ? QUESTION : role;
}

/** The letters of כְּשֶׁ make one part. */
export function prefixParts(prefixLetters: readonly PrefixLetter[], shape?: Shape): WordPart[] {
  const parts: WordPart[] = [];
  prefixLetters.forEach((prefix, at) => {
    const before = prefixLetters[at - 1];
    const text = writeLetters([toLetter(prefix, before)]);
    const open = before?.role === "when" ? parts.at(-1) : undefined;
    if (open) open.text += text;
    else parts.push({ text, gloss: glossOf(prefix, shape) });
  });
  return parts;
}

export function sayPrefixes(prefixLetters: readonly PrefixLetter[]): string {
  const said = prefixLetters.map((prefix, at) => {
    if (prefix.vowel === SHURUK) return "u";
    const before = prefixLetters[at - 1];
    const isSilent = prefix.role === "when" || (before?.vowel === HIRIK && !doublesNext(before));
    const vowel = prefix.vowel === SHVA ? (isSilent ? "" : "e") : vowelSound(prefix.vowel);
    return consonantOf({ ...toLetter(prefix, before), mater: "" }) + vowel;
  });
  return said.join("");
}

/** A prefix doubles or softens the word's first letter, and a hirik silences its shva. */
function afterPrefix(shape: Shape, last: PrefixLetter, typed: Letter | undefined): { unit?: Unit; sound?: Sound } {
  const [first, second] = shape.units;
  const [firstSound] = shape.sounds;
  if (!first || !firstSound) return {};
  const isYodWithShva = first.char === "י" && first.vowel === SHVA;
  const isSwallowed =
    (isYodWithShva && last.vowel === HIRIK) || (first.char === "א" && last.vowel === TSERE && !doublesNext(last));
  if (isSwallowed) return { unit: { ...first, vowel: "" }, sound: { consonant: "", vowel: "" } };
  if (doublesNext(last)) {
    const isForeignSoft = "בכפ".includes(first.char) && !first.dagesh;
    const dagesh = !refusesDagesh(first) && !isYodWithShva && !isForeignSoft;
    return { unit: { ...first, dagesh }, sound: firstSound };
  }
  const isLoan = shape.entry.fixedStress || shape.entry.pos === "name";
  const staysHard = typed !== undefined && typed.vowel !== "" ? typed.dagesh : typed?.dagesh === true || isLoan;
  const unit = { ...first, dagesh: first.dagesh && staysHard };
  const isSilent = first.vowel === SHVA && last.vowel === HIRIK && first.char !== medialForm(second?.char ?? "");
  const consonant = unit.dagesh === first.dagesh ? firstSound.consonant : consonantOf(unit);
  return { unit, sound: { consonant, vowel: isSilent ? "" : firstSound.vowel } };
}

function holdsInOrder(word: string, letters: string): boolean {
  let found = 0;
  for (const char of word) if (char === letters.charAt(found)) found++;
  return found === letters.length;
}

/** The standard spelling, unless the publisher typed a vowel letter that it lacks. */
function spell({ shape, prefixes }: Reading, surface: string, word: TypedWord): string {
  const typed = stripNikud(surface);
  const typedStem = withHebrewPunctuation(typed).slice(prefixes.letters.length);
  if (!word.vowelled || shape.entry.reading !== undefined || typedStem.includes("״")) return typed;
  const [first] = shape.units;
  const isConsonantVav = first?.char === "ו" && first.vowel !== HOLAM && first.vowel !== KUBUTZ;
  const stem = isLemma(shape.entry, shape.form) ? shape.entry.plain : shape.spelling.join("");
  const doubled = isConsonantVav && !/^ו?$/.test(prefixes.letters) && !stem.startsWith("וו") ? "ו" : "";
  const standard = prefixes.letters + doubled + stem;
  const addsLetters = typedStem.length > shape.units.map(pointedLetters).join("").length;
  const keepsTyped = addsLetters && !holdsInOrder(stem, typedStem);
  return keepsTyped || standard === withHebrewPunctuation(typed) ? typed : standard;
}

/** יַעֲזֹר and יַעְזֹר are both right, and each is said as it was typed. */
function withTypedHatafs({ shape, prefixLetters }: Reading, word: TypedWord): Shape {
  const typed = toUnits(word.letters.slice(prefixLetters.length));
  const hatafAt = (at: number) => {
    const vowel = typed[at]?.vowel ?? "";
    return typed.length === shape.units.length && shape.units[at]?.vowel === SHVA && isHataf(vowel) ? vowel : undefined;
  };
  return {
    ...shape,
    units: shape.units.map((unit, at) => ({ ...unit, vowel: hatafAt(at) ?? unit.vowel })),
    sounds: shape.sounds.map((sound, at) => ({ ...sound, vowel: vowelSound(hatafAt(at) ?? "") || sound.vowel })),
  };
}

export function writeReading(reading: Reading, surface: string, word: TypedWord): Candidate {
  const { prefixLetters } = reading;
  const shape = withTypedHatafs(reading, word);
  const last = prefixLetters.at(-1);
  const changed = last ? afterPrefix(shape, last, word.letters[prefixLetters.length]) : {};
  const isLetterByLetter = shape.entry.reading === undefined && !shape.form.nikud.includes("״");
  const stem = isLetterByLetter ? writeUnits(shape.units) : shape.form.nikud;
  const joined = isLetterByLetter && changed.unit ? writeUnits([changed.unit, ...shape.units.slice(1)]) : stem;
  const sounds = changed.sound ? [changed.sound, ...shape.sounds.slice(1)] : shape.sounds;
  const prefixes = prefixParts(prefixLetters, shape);
  return {
    entry: shape.entry,
    nikud: prefixes.map(({ text }) => text).join("") + joined,
    plain: spell(reading, surface, word),
    translit: joinSounds(
      sayPrefixes(prefixLetters),
      shape.saidAs ?? writeSounds({ sounds, stress: shape.stress }),
      isLetterByLetter && changed.sound?.consonant === "" && changed.sound.vowel === "",
    ),
    grammar: shape.form.grammar,
    prefixes,
    stem,
  };
}
