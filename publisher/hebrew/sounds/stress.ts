import { HATAF_PATAH, HIRIK, HOLAM, KAMATZ, KUBUTZ, PATAH, SEGOL, SHVA, TSERE, isHataf } from "../letters";
import type { Unit } from "../words/units";
import { fullVowelIndexes } from "./rules";

const VOWEL_CODES: Record<string, string> = {
  [PATAH]: "a",
  [KAMATZ]: "A",
  [SEGOL]: "e",
  [TSERE]: "E",
  [HIRIK]: "i",
  [HOLAM]: "o",
  [KUBUTZ]: "u",
  [SHVA]: ":",
  [HATAF_PATAH]: "^",
};

/**
 * The word as its letters, each followed by * for a dagesh and a code for its vowel, so that endings can be
 * written as patterns: מֶלֶךְ is מeלeך: and דִּין is ד*iין. A vav that is a vowel is left out.
 */
function outline(units: readonly Unit[]): string {
  const codeOf = (vowel: string) => VOWEL_CODES[vowel] ?? (isHataf(vowel) ? "^" : vowel === "" ? "" : "o");
  const yodOf = ({ mater, vowel }: Unit) => (mater.includes("י") && [HIRIK, TSERE, SEGOL].includes(vowel) ? "י" : "");
  return units.map((unit) => unit.char + (unit.dagesh ? "*" : "") + codeOf(unit.vowel) + yodOf(unit)).join("");
}

/** C stands for any letter. */
const anyOf = (...patterns: string[]) => new RegExp(patterns.join("|").replaceAll("C", "[א-ת]\\*?"), "u");

const FOREIGN = anyOf(
  "^פ[^*]",
  "[בפ]\\*:?$",
  "(?:iי|o|A)פ\\*",
  "C:[^אתך]:?$",
  "^C:C:",
  "[aA]אC[^$]*[טסקנלר]",
  "iי?[סז]:[טםמ]",
  "לoג",
  "ג\\*?:ר[aA]פ",
  "(?:C[aAeEiou]י?(?:C:)?){2}C:יAה$",
  "[צס]:יAה$",
  "(?:C[aAeEiou]י?.*){2}iיקAה$",
);

const PENULTIMATE = anyOf(
  // Segolates: סֵפֶר, בֹּקֶר, רַכֶּבֶת, פֶּרַח, נַעַר, בַּיִת, and duals
  "[eEoA][א-ת]e(?:[^ה\\w]|ה\\*):?$",
  "(?:e|(?<!^[יתאנ])E(?!ר))[א-ת]a[חע]$",
  "[aA][הח]a[^ה]:?$",
  "[aA]עa[^ה]:?$",
  "[aA]י\\*?i[^י]:?$",
  "(?<!ב)eCiי$",
  // Verb endings
  "(?:[aeEo]C:|[aeEi]י|[AE]א|[ao][נת]?(?=[נת]\\*))(?:ת\\*?(?:iי|A)|נ\\*?u)$",
  "(?:[aeEo]C:|eי)נ\\*?Aה$",
  "^.{0,8}(?:[היתנא][ia]C:|[היתנא][eEaAo]|ה[ei]C\\^|[יתנא]aC\\^|הi)Ciי[^י]\\*?u$",
  "ה(?:[ie]C[:^]|[iEo])Ciי[^י]Aה$",
  // Pronoun suffixes
  "(?:[EA]י?|e)נ\\*?u$",
  "eי?(?:ךA|הA|נ\\*Aה|נ\\*iי)$",
  "[AEi]י?הu$",
  "C.*C.*[aE]נiי$",
);

/** Verbs such as נָהַג and בָּחַר are pointed like a segolate in pause. */
const PAST_VERB = anyOf("^(?:[וש]\\*?[:e])?CA[החע]a[^ה]:?$");

const FOREIGN_STRESS: [RegExp, number][] = [
  [anyOf("iיקAה$"), 2],
  [anyOf("iיז:ם:?$"), 0],
  [anyOf("[Aa]ה$", "[oi]י?$", "e[רלן]$", "uס$", "iי[םת]$", "oת$"), 1],
];

export function looksForeign(units: readonly Unit[]): boolean {
  return units.some(({ geresh }) => geresh) || FOREIGN.test(outline(units));
}

/** Where the stress falls in a word that no entry explains, as the count of full vowels after it. */
export function guessVowelsAfterStress(units: readonly Unit[]): number {
  const text = outline(units);
  if (looksForeign(units)) {
    const foreign = FOREIGN_STRESS.find(([ending]) => ending.test(text));
    if (foreign) return foreign[1];
  }
  if (PENULTIMATE.test(text) && !PAST_VERB.test(text)) return 1;
  // A holam without a vav tells the noun אֹרַח from the verb בּוֹרַח.
  const [last, beforeLast] = fullVowelIndexes(units)
    .reverse()
    .map((at) => units[at]);
  const hasGuttural = last && ("החע".includes(last.char) || "חע".includes(units.at(-1)?.char ?? ""));
  const isSegolate = beforeLast?.vowel === HOLAM && !beforeLast.char.startsWith("נ") && last?.vowel === PATAH;
  return isSegolate && hasGuttural ? 1 : 0;
}
