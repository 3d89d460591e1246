import { cleanHebrew, stripNikud } from "@/domain/nikud";
import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { parseLetters } from "../letters";
import { isLemma, pronounceByRule, pronounceForm } from "../sounds/pronounce";
import { WORD_BREAK, tokenize, withHebrewPunctuation } from "../words/tokenize";
import { hasNikud, parseUnits, toUnits } from "../words/units";
import { spellFormUnits } from "./form-spelling";
import { spellByRule } from "./rules";

function spellWord(word: string): string {
  const letters = parseLetters(withHebrewPunctuation(word));
  const units = toUnits(letters);
  const isAbbreviation = letters.some(({ char }) => char === "״");
  if (!hasNikud(letters) || isAbbreviation) return stripNikud(word);
  const spelling = spellByRule(units, pronounceByRule(units).sounds).join("");
  return spelling.replaceAll("׳", /['’]/.exec(word)?.[0] ?? "׳");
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
