import { HATAF_KAMATZ, HIRIK, KAMATZ, KAMATZ_KATAN, KUBUTZ, SHVA, TSERE } from "../letters";
import { writeUnits, type Unit } from "../words/units";

const ALL = /^(?:[ובלכשה]\p{M}*|מ[\u05B4\u05B5]\p{M}*)*כ\u05B8\u05BC?ל$/u;

/** שָׁמְרָה and שָׁמְרוּ keep their a, though they are pointed like חָכְמָה. */
function looksLikePastVerb(units: readonly Unit[], at: number): boolean {
  const [third, fourth] = [units[at + 2], units[at + 3]];
  if (!third || third.dagesh) return false;
  if (!fourth) return third.vowel === KUBUTZ || (third.char === "ך" && third.vowel === KAMATZ);
  const isShe = at + 4 === units.length && third.vowel === KAMATZ && fourth.char === "ה" && !fourth.dagesh;
  return isShe && units[at]?.char !== "ח";
}

/** The kamatz of הָרְחוֹב belongs to the article, and that of יִכָּתְבוּ to an open syllable. */
function isOpenSyllable(units: readonly Unit[], at: number): boolean {
  const [before, unit, next] = [units[at - 1], units[at], units[at + 1]];
  const isArticle = at <= 2 && "הבלכ".includes(unit?.char ?? "") && next?.char === "ר" && !units[at + 2]?.dagesh;
  const isNifal = (before?.vowel === HIRIK && unit?.dagesh === true) || before?.vowel === TSERE;
  const isDoubled = next?.char === units[at + 2]?.char;
  return isArticle || isNifal || isDoubled || (at > 0 && next?.char === "ר" && !units[at + 2]?.dagesh);
}

function isKatan(units: readonly Unit[], at: number, stress: number): boolean {
  const next = units[at + 1];
  if (units[at]?.vowel !== KAMATZ || !next || at >= stress) return false;
  if (next.vowel === HATAF_KAMATZ) return at > 0 || !"הבל".includes(units[at].char);
  return next.vowel === SHVA && !looksLikePastVerb(units, at) && !isOpenSyllable(units, at);
}

/** Marks each kamatz that the nikud alone shows to be an o: one in a closed, unstressed syllable. */
export function markKamatzKatan(units: readonly Unit[], stress: number, isForeign: boolean): Unit[] {
  const isAll = units.at(-1)?.char === "ל" && ALL.test(writeUnits(units));
  return units.map((unit, at) =>
    (isAll && at === units.length - 2) || (!isForeign && isKatan(units, at, stress))
      ? { ...unit, vowel: KAMATZ_KATAN }
      : unit,
  );
}
