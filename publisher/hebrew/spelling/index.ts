import { cleanHebrew, stripNikud } from "@/domain/nikud";
import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { GERESH, GERSHAYIM, HIRIK, KUBUTZ, PATAH, SHVA, TSERE, isShuruk, parseLetters } from "../letters";
import { isLemma, pronounceByRule, pronounceForm } from "../sounds/pronounce";
import { WORD_BREAK, tokenize, withHebrewPunctuation } from "../words/tokenize";
import { hasNikud, parseUnits, toUnits, type Unit } from "../words/units";
import { spellFormUnits } from "./form-spelling";
import { pointedLetters, spellByRule } from "./rules";

/** How many letters are plainly prefixes, after which spelling starts afresh: הַיָּם is הים, and מִפָּרִיז is מפריז. */
function prefixLength(units: readonly Unit[]): number {
  const start = units[0]?.char === "ו" && (units[0].vowel === SHVA || isShuruk(units[0])) ? 1 : 0;
  const [first, second, ...rest] = units.slice(start);
  if (!first || !second || rest.length === 0) return start;
  const isBeforeYod =
    second.char === "י" &&
    (first.char === "ה" ? first.vowel === PATAH : "בלכ".includes(first.char) && first.vowel === SHVA);
  const isLong =
    rest.filter(({ char }) => char !== "ה").length > 1 && second.vowel !== KUBUTZ && second.vowel !== TSERE;
  const isFrom = first.char === "מ" && first.vowel === HIRIK && second.dagesh && second.char !== "ו" && isLong;
  return start + Number(isBeforeYod || isFrom);
}

function spellWord(word: string): string {
  const letters = parseLetters(withHebrewPunctuation(word));
  if (!hasNikud(letters) || letters.some(({ char }) => char === GERSHAYIM)) return stripNikud(word);
  const units = toUnits(letters);
  const { sounds } = pronounceByRule(units);
  const start = prefixLength(units);
  const spelling = [
    ...units.slice(0, start).map(pointedLetters),
    ...spellByRule(units.slice(start), sounds.slice(start)),
  ];
  return spelling.join("").replaceAll(GERESH, /['’]/.exec(word)?.[0] ?? GERESH);
}

/** Vowelled text in the Academy's full spelling, from the nikud alone. */
export function fullSpelling(nikud: string): string {
  const words = tokenize(nikud);
  if (words.length === 0) return cleanHebrew(nikud);
  return words
    .map(({ before, surface, after, script }) => before + (script === "hebrew" ? spellWord(surface) : surface) + after)
    .join("");
}

export function spellForm(entry: DictionaryEntry, form: InflectedForm): string {
  if (isLemma(entry, form)) return entry.plain;
  if (WORD_BREAK.test(form.nikud) || form.nikud.includes("״")) return fullSpelling(form.nikud);
  return spellFormUnits(entry, form, parseUnits(form.nikud), pronounceForm(entry, form).sounds).join("");
}
