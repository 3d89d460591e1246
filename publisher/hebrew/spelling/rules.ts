import {
  GERESH,
  HATAF_KAMATZ,
  HIRIK,
  HOLAM,
  KAMATZ,
  KAMATZ_KATAN,
  KUBUTZ,
  PATAH,
  SEGOL,
  SHVA,
  TSERE,
  isHataf,
  refusesDagesh,
} from "../letters";
import type { Sound } from "../sounds/sound";
import { isBare, type Unit } from "../words/units";

/** A unit as pointed spelling writes it. */
export const pointedLetters = (unit: Unit): string => unit.char + (unit.geresh ? GERESH : "") + unit.mater;

const isSilent = (unit: Unit | undefined): boolean => unit !== undefined && "אה".includes(unit.char) && isBare(unit);

function takesVav(units: readonly Unit[], unit: Unit, at: number, sound: Sound | undefined): boolean {
  const next = units[at + 1];
  if (unit.vowel === KUBUTZ) return true;
  if (sound?.vowel !== "o") return false;
  // ראש and פה have their vowel letter already, yet לקרוא takes a vav too.
  if (unit.vowel === HOLAM)
    return !isSilent(next) || (next?.char === "א" && at > 0 && at + 2 === units.length && unit.char !== "ל");
  // A guttural only echoes the o before it: מועסק.
  if (units[at - 1]?.vowel === KAMATZ_KATAN) return false;
  if (unit.vowel === HATAF_KAMATZ)
    return units[at - 1]?.vowel !== KAMATZ || (at === 1 && "הבל".includes(units[0]?.char ?? ""));
  return at + 2 < units.length;
}

function takesYodForHirik(units: readonly Unit[], at: number): boolean {
  const [before, unit, next] = [units[at - 1], units[at], units[at + 1]];
  if (!next || next.vowel === "" || next.char === "י" || (unit?.char === "י" && before)) return false;
  if (next.vowel === SHVA) return next.dagesh && at + 2 < units.length;
  const isFourLetterRoot =
    isHataf(next.vowel) && units.slice(at, at + 5).filter((later) => !isSilent(later)).length > 3;
  if (isFourLetterRoot) return false;
  const isHifil = unit?.char === "ה" && next.vowel === HIRIK && next.mater === "י";
  return !isHifil;
}

/** A tsere that stands in for a hirik before a letter that can't be doubled: בֵּרֵךְ, תֵּאוּר, יֵרָשֵׁם. */
function isTsereForHirik(units: readonly Unit[], at: number): boolean {
  const [unit, next, third] = [units[at], units[at + 1], units[at + 2]];
  if (unit?.vowel !== TSERE || !next || !third || !refusesDagesh(next) || unit.char === "מ") return false;
  if (at > 1 || (at === 1 && unit.char !== "ה")) return false;
  if (next.vowel === KAMATZ) return [TSERE, SEGOL, SHVA, HOLAM, PATAH].includes(third.vowel) || isHataf(third.vowel);
  if (next.vowel === KUBUTZ) return true;
  return next.vowel === TSERE && unit.char !== "ה" && (next.char !== "ר" || !"איתנ".includes(unit.char));
}

function doublesYod(units: readonly Unit[], unit: Unit, at: number): boolean {
  const [before, next] = [units[at - 1], units[at + 1]];
  if (!before || before.mater !== "" || [HOLAM, KUBUTZ].includes(before.vowel)) return false;
  if (!next) return before.char !== "י" && (before.vowel === PATAH || before.vowel === KAMATZ);
  if ([HOLAM, KUBUTZ].includes(unit.vowel) || (at === 1 && before.char === "י")) return false;
  const endsName = next.char === "ה" && next.vowel === KUBUTZ;
  if (next.char === "י" || endsName) return false;
  if (isSilent(next)) return before.vowel === HIRIK;
  const isOneSyllableStem =
    at === 1 || (at === 2 && "הבלכו".includes(units[0]?.char ?? "") && !"םך".includes(next.char));
  const isLikeBayit = unit.vowel === HIRIK && !unit.dagesh && at + 2 === units.length && isOneSyllableStem;
  return !isLikeBayit;
}

/** Each unit's letters in the Academy's full spelling. `mayBeTsereForHirik` is false where grammar rules that out. */
export function spellByRule(units: readonly Unit[], sounds: readonly Sound[], mayBeTsereForHirik = true): string[] {
  return units.map((unit, at) => {
    const letters = pointedLetters(unit);
    const isInside = at > 0 && at < units.length - 1;
    const followsVav = [HOLAM, KUBUTZ].includes(units[at - 1]?.vowel ?? "");
    const isRounded = unit.vowel === HOLAM || unit.vowel === KUBUTZ;
    if (unit.char === "ו" && followsVav && isRounded) return letters;
    const doublesVav = unit.char === "ו" && isInside && !followsVav && !isRounded && !unit.mater.includes("ו");
    const head = doublesVav ? "ו" : "";
    if (unit.mater !== "") return head + letters;
    const endsInAv = at > 0 && unit.vowel === KAMATZ && at + 2 === units.length && units[at + 1]?.char === "ו";
    if (takesVav(units, unit, at, sounds[at])) return `${letters}ו`;
    const takesYod =
      (endsInAv && units[at + 1]?.vowel === "") ||
      (unit.char === "י" && doublesYod(units, unit, at)) ||
      (unit.vowel === HIRIK && takesYodForHirik(units, at)) ||
      (mayBeTsereForHirik && isTsereForHirik(units, at));
    return head + letters + (takesYod ? "י" : "");
  });
}
