import {
  HATAF_KAMATZ,
  HATAF_PATAH,
  HATAF_SEGOL,
  HIRIK,
  HOLAM,
  KAMATZ,
  KAMATZ_KATAN,
  KUBUTZ,
  PATAH,
  SEGOL,
  SHVA,
  SIN_DOT,
  TSERE,
  isShuruk,
  medialForm,
} from "../letters";
import { isFullVowel, type Unit } from "../words/units";
import type { Sound } from "./sound";

const pairs = (list: string) => new Map(list.split(" ").map((pair) => [pair.charAt(0), pair.slice(1)]));
const CONSONANTS = pairs("א' בv גg דd הh וv זz חkh טt יy כkh לl מm נn סs ע' פf צts קk רr שsh תt");
const WITH_DAGESH = pairs("בb כk פp");
const WITH_GERESH = pairs("גj זzh צch");

const VOWELS: Record<string, string> = {
  [PATAH]: "a",
  [KAMATZ]: "a",
  [HATAF_PATAH]: "a",
  [TSERE]: "e",
  [SEGOL]: "e",
  [HATAF_SEGOL]: "e",
  [HIRIK]: "i",
  [HOLAM]: "o",
  [KAMATZ_KATAN]: "o",
  [HATAF_KAMATZ]: "o",
  [KUBUTZ]: "u",
};

export const vowelSound = (vowel: string): string => VOWELS[vowel] ?? "";

export function consonantOf(unit: Unit): string {
  const char = medialForm(unit.char);
  if (char === "ש" && unit.dot === SIN_DOT) return "s";
  const marked = (unit.geresh ? WITH_GERESH : unit.dagesh ? WITH_DAGESH : undefined)?.get(char);
  return marked ?? CONSONANTS.get(char) ?? "";
}

function isFurtive(units: readonly Unit[], at: number): boolean {
  const unit = units[at];
  if (unit?.vowel !== PATAH || at === 0 || at !== units.length - 1) return false;
  return "חעה".includes(unit.char) && unit.mater === "";
}

/** After the article or וַ, a word starts afresh: הַמְּדִינָה is hamediná, where דִּבְּרוּ is dibrú. */
function startsWord(units: readonly Unit[], at: number): boolean {
  if (at === 0) return true;
  const [before, unit] = [units[at - 1], units[at]];
  if (at === 1 && before && isShuruk(before)) return true;
  if (at === 1 && before?.char === "ו" && before.vowel === PATAH) return unit?.char === "י";
  if (!before || !unit || at > 2 || units.length - at < 3) return false;
  if (at === 2 && units[0]?.char !== "ו" && units[0]?.char !== "ש") return false;
  const isArticle = "הבלכ".includes(before.char) && before.vowel === PATAH;
  const isThat = before.char === "ש" && before.vowel === SEGOL;
  return (isArticle || isThat) && (unit.dagesh || (before.char === "ה" && unit.char === "י"));
}

/** Israelis say a shva only where the consonants would be hard to say without it. */
function isShvaSaid(units: readonly Unit[], at: number, previous: Sound | undefined, isForeign: boolean): boolean {
  const [unit, next] = [units[at], units[at + 1]];
  if (!unit || !next) return at === 0;
  if (next.vowel === SHVA) return at === 0 && "ובל".includes(unit.char);
  if (next.vowel === "" && at + 2 === units.length) return false;
  if (medialForm(unit.char) === medialForm(next.char)) return true;
  const closesSyllable = [PATAH, HIRIK].includes(units[at - 1]?.vowel ?? "");
  if (consonantOf(unit) === consonantOf(next) && !closesSyllable) return true;
  if (startsWord(units, at)) {
    if ("אהע".includes(next.char) || (unit.char === "ב" && "מפ".includes(next.char))) return true;
    if ("דטת".includes(unit.char)) return "דטתצ".includes(next.char);
    return "ילמנרו".includes(unit.char) && !(isForeign && next.char === "י");
  }
  // Loan words keep three consonants together, which Hebrew's own words never do.
  const followsCluster = at > 1 && units[at - 1]?.vowel === SHVA && previous?.vowel === "";
  return followsCluster && !isForeign;
}

/** A silent ע or א inside a word repeats the vowel before it, as in מַעְגָּל, but not before a verb's ending. */
function echoesVowel(units: readonly Unit[], at: number, previous: Sound | undefined): boolean {
  const next = units[at + 1];
  if (!"אע".includes(units[at]?.char ?? "") || !next || !["a", "e"].includes(previous?.vowel ?? "")) return false;
  const endsSoon = units.length - at <= 3;
  return !(endsSoon && ((next.char === "ת" && next.dagesh && next.vowel !== TSERE) || next.char === "נ"));
}

function soundAt(
  units: readonly Unit[],
  unit: Unit,
  at: number,
  previous: Sound | undefined,
  isForeign: boolean,
): Sound {
  if (at === 0 && isShuruk(unit)) return { consonant: "", vowel: "u" };
  if (isFurtive(units, at)) return { consonant: unit.char === "ח" ? "kh" : "", vowel: "a", furtive: true };
  if (unit.vowel === "" && "אה".includes(unit.char)) return { consonant: "", vowel: "" };
  const consonant = consonantOf(unit);
  if (unit.vowel === SHVA) {
    if (echoesVowel(units, at, previous)) return { consonant, vowel: previous?.vowel ?? "" };
    return { consonant, vowel: isShvaSaid(units, at, previous, isForeign) ? "e" : "" };
  }
  return { consonant, vowel: unit.vowel === TSERE && unit.mater.includes("י") ? "ei" : vowelSound(unit.vowel) };
}

export function soundsByRule(units: readonly Unit[], isForeign = false): Sound[] {
  const sounds: Sound[] = [];
  units.forEach((unit, at) => sounds.push(soundAt(units, unit, at, sounds.at(-1), isForeign)));
  return sounds;
}

/** The units that can bear the stress. */
export function fullVowelIndexes(units: readonly Unit[]): number[] {
  return units.flatMap((unit, at) => (isFullVowel(unit.vowel) && !isFurtive(units, at) ? [at] : []));
}

export function stressIndex(units: readonly Unit[], vowelsAfterStress: number): number {
  const indexes = fullVowelIndexes(units);
  return indexes[Math.max(0, indexes.length - 1 - vowelsAfterStress)] ?? units.findIndex(({ vowel }) => vowel !== "");
}
