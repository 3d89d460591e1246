import { HATAF_PATAH, HIRIK, HOLAM, KAMATZ, KUBUTZ, PATAH, SEGOL, SHVA, TSERE, isHataf } from "../letters";
import type { Unit } from "../words/units";
import { fullVowelIndexes } from "./rules";

const LONGEST_OUTLINE = 24;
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
  return units
    .slice(-LONGEST_OUTLINE)
    .map((unit) => unit.char + (unit.dagesh ? "*" : "") + codeOf(unit.vowel) + yodOf(unit))
    .join("");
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
  "iי?[סז]:[טם]",
  "לoג",
  "ג\\*?:ר[aA]פ",
  "(?:[aAEou]|iי|C:|C[aAeEiou].*[ei])(?![אע])C:י(?:Aה|o|oת)$",
  // Clusters and runs of open syllables that no Hebrew pattern makes
  "^(?!.{0,6}[מיתנה]\\*?iC:C:).*[^י]:[טקגפ]\\*?:[רלטס]",
  "[aAeiou]י?נ:[טקג]\\*?(?::|[aAeiou].*[aAeEiou])",
  "^(?![הותמניש])(?!.*[חעה].)C(?:A|o|iי|E|e)(?![א-ת]\\*)C(?:[Aoe]|[iE]י)C[aAeEiou]",
  "^(?![הותמניש])(?!.*[חע])(?=.*[טסקג])(?!.*iי\\*)(?:C[aAeEiou]י?(?:C:)?){3}C[aAeEiou]",
  "^(?![הותמניש])(?!.*[חע])(?!.*iי\\*)C[ou]C:C[aAeEiou]י?(?:C:)?C[aAeEiou]",
  "(?:C[aAeEiou]י?.*){2}iיקAה$",
  // Hebrew would shorten the kamatz of מַנְדָּרִינִית, and break the clusters of לוֹבְּסְטֶר and מוֹנְדְּיָאל.
  "C:CACiיCiי(?:ת|\\*.*)?$",
  "(?<![אתינמה]\\*?[aeiuA]|[פח]\\*?[aiu])C:ס:[טק]",
  "(?<![אתינמה]\\*?[aeiuA])C:C:י[aAo]",
  // Hebrew has no two shvas after a long vowel or ay, no hard ב after one, and no ספּ, סט or סק before most vowels.
  "(?:[oE]|iי)C:C:(?!$)|(?<!^ו)aי:C:",
  "[oAE]ב\\*|eב\\*:",
  "^ס:(?:פ\\*|[טק][^i])",
  // It drops a נ before these letters, and an א after a kamatz has a vowel: פַּנְדָּה, גָּאנָה.
  "נ:[גדט]\\*?(?:Aה|o|iי|iית)$",
  "Aא(?![תשכ]|נu|[לר]i|רo)C[aAeEiou:]",
  // It has no segol, and no early kamatz, in an open syllable: דֶּנִית, אָנָלִיזָה, סְלוֹבָקִית.
  "e[^אהחעריך*](?:iית|Aה)$",
  "[aeiouAE:].*[^א][eE][^אהחעריך*]iי$",
  "(?:[aeiouE:]|^(?![הבלכמ])).?\\*?A(?![אהחער])C(?:iי|o|u)CAה$",
  "oCA(?:[^אמנת*]iי(?:ת|\\*.*)?|Co)$",
  // Endings of Greek and Latin
  "(?:[oE]|[טמ]A|ק:)ט\\*?iי(?:ת|\\*.*)?$|ACiיב\\*?iי(?:ת|\\*.*)?$",
  "(?:[קנפ]\\*?:צ|[^i]ט:ר|מ:ב\\*)iי\\*(?:Aה|oת)$",
  "C:יuם$|iימuם$|(?:iי|e|[^מ*]\\*?A)[תט][ou]ס$|:C[aA]ז:מAה$",
  // Foreign surnames
  "[לנר]:סoן$|oב\\*?iיץ$",
);

const PENULTIMATE = anyOf(
  // Segolates: סֵפֶר, בֹּקֶר, רַכֶּבֶת, פֶּרַח, נַעַר, בַּיִת, and duals
  "[eEoA][א-ת]e(?:[^ה\\w]|ה\\*):?$",
  "(?:e|(?<!^[יתאנ])E(?!ר))[א-ת]a[חע]$",
  "a[החע]a[^ה]:?$",
  "(?<!C[aAi:])CA[החע]a[^הת]:?$",
  "o[אהחע]a[^ה]:?$",
  "^CeCa[חע]$",
  "[aA]י\\*?i[^י]:?$",
  "^(?:[הבל][ae])?[^ב]\\*?eCiי$",
  // Verb endings
  "(?:[aeEo]C:|[aeEi]י|[AE]א|[ao][נת]?(?=[נת]\\*))(?:ת\\*?(?:iי|A)|נ\\*?u)$",
  "ת.*(?:[aeEo]C:|eי)נ\\*?Aה$",
  "^.{0,8}(?:[היתנא][ia]C:|[היתנא][eEaAo]|ה[ei]C\\^|[יתנא]aC\\^|הi)Ciי[^י]\\*?u$",
  "ה(?:[ie]C[:^]|[iEo])Ciי[^י]Aה$",
  // Pronoun suffixes
  "(?:[EA]י?|e)נ\\*?u$",
  "eי?(?:ךA|הA|נ\\*Aה|נ\\*iי)$",
  "(?:[AEio]י?|[^ש*]e)הu$",
  "^(?:וu?)?C[:^]C[AE]C(?:uנiי|aת:נiי|aת\\*u)$",
  // The ־ָה of direction, and the Bible's וַיֹּאמֶר and וַיִּבֶן
  "aי:[מל]Aה$",
  "^וa[יתנ]\\*(?:oא|[iaA])Ce[^ה]:?$",
  // Endings of loan words and foreign names: לִיטֶר, קַקְטוּס, פְרִידְמַן, גְּלוֹבָּלִי
  "(?:iי|u|[aAeEo]י?:?C:)Ce[רלס]$",
  "(?:[aeo]C:|iי|o)Cuס$",
  "(?:iי|[aeo]|י:)[א-ת]:מaן$",
  "(?:[aeoiuE]י?(?:C:)?)(?<![ימת]\\*?[ai]C:)C(?:Aא?[לט]|[eE]ט|iי[בט]|[ae]נ:ט)\\*?iי$",
  "C.*C.*C[aE]נiי$",
  "(?:C.+C[aA]|ק:)טoר$",
);

/** Verbs such as בָּחַר are pointed like a segolate in pause, and adjectives such as מֶמְשַׁלְתִּי like a verb. */
const ONLY_LOOKS_PENULTIMATE = anyOf("^(?:[וש]\\*?[:e])?CA[החע]a[^ה]:?$", "^(?:הa)?מ\\*?[aei]C:CaC:ת\\*iי$");

/** More vowels than a word has, which puts the stress on its first. */
const FIRST = LONGEST_OUTLINE;

const FOREIGN_STRESS: [RegExp, number][] = [
  [anyOf("לaנ:ד:?$", "ב\\*[eu]ר:ג:?$", "ש:ט[aA]י:?י?ן$", "[לנר]:סoן$"), FIRST],
  [anyOf("iיקAה$", "iיסiימo$", "iימuם$", "C:Ciי\\*(?:Aה|oת)$", "iי\\*(?:iים|oת|uת)$"), 2],
  [anyOf("iיז:ם:?$"), 0],
  [anyOf("[Aa]ה$", "[oi]י?$", "e[רלן]$", "uס$", "iי[םת]$", "oת$", "(?:uם|oס)$", "iינ:ג:?$", "oב\\*?iיץ$"), 1],
];

export function looksForeign(units: readonly Unit[]): boolean {
  return units.some(({ geresh }) => geresh) || FOREIGN.test(outline(units));
}

/** A holam without a vav marks a segolate such as נֹסַח or קֹשִׁי, which tells it from נוֹדַע and קוֹלִי. */
function isSegolateInO(units: readonly Unit[]): boolean {
  const [last, beforeLast] = fullVowelIndexes(units)
    .reverse()
    .map((at) => units[at]);
  if (beforeLast?.vowel !== HOLAM || !last) return false;
  if (last.vowel === PATAH)
    return "חעה".includes(units.at(-1)?.char ?? "") && (beforeLast.mater === "" || beforeLast.char !== "נ");
  return beforeLast.mater === "" && last.vowel === HIRIK && last === units.at(-1) && beforeLast === units.at(-2);
}

/** Where the stress falls in a word that no entry explains, as the count of full vowels after it. */
export function guessVowelsAfterStress(units: readonly Unit[]): number {
  const text = outline(units);
  const foreign = looksForeign(units) ? FOREIGN_STRESS.find(([ending]) => ending.test(text)) : undefined;
  if (foreign) return foreign[1];
  return Number(isSegolateInO(units) || (PENULTIMATE.test(text) && !ONLY_LOOKS_PENULTIMATE.test(text)));
}
