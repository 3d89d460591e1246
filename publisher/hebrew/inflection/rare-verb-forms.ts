import type { Grammar } from "@/domain/wire/content";
import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { HIRIK, HOLAM, KAMATZ } from "../letters";
import { narrativePast } from "./narrative-past";
import { withObjects } from "./object-suffixes";
import { principalParts, type Verb } from "./principal-parts";
import { at, attach, close, endsInSilentHe, letter, readStem, reduceFirstVowel, type Stem } from "./stem";
import { suffixedInfinitives } from "./suffixed-infinitives";
import { finiteForms } from "./verb";
import { AH, beforeVowel, IM, kindOf, OT } from "./verb-endings";

const IYA = "יָּה".normalize("NFC");

const participle = (nikud: string, gender: Grammar["gender"], number: Grammar["number"]): InflectedForm => ({
  nikud,
  vowelsAfterStress: 0,
  grammar: { person: "-", gender, number },
});

/** כָּתוּב and קָנוּי. A verb such as יָשֵׁן or קָם, whose present is not like כּוֹתֵב, has none. */
function passiveParticiples({ binyan, past, present = [] }: Verb): InflectedForm[] {
  if (binyan !== "paal" || past.length !== 3 || at(present, 1).vowel !== HOLAM) return [];
  const last = endsInSilentHe(past) ? letter("י") : at(past, 2);
  const stem: Stem = [{ ...at(past, 0), vowel: KAMATZ }, { ...at(past, 1), vowel: "" }, letter("ו", "", true), last];
  const shortened = reduceFirstVowel(stem);
  return [
    participle(close(stem), "m", "sg"),
    participle(attach(shortened, AH), "f", "sg"),
    participle(attach(shortened, IM), "m", "pl"),
    participle(attach(shortened, OT), "f", "pl"),
  ];
}

/** The past of hitpael as older and formal Hebrew has it: נִסְתַּלְּקָה. */
function nitpael({ binyan }: Verb, finite: readonly InflectedForm[]): InflectedForm[] {
  if (binyan !== "hitpael") return [];
  return finite
    .filter(({ grammar }) => grammar.tense === "past")
    .map((form) => ({ ...form, nikud: `נ${form.nikud.slice(1)}`, secondary: true }));
}

/** Verse has שׁוֹמְרָה and הוֹמִיָּה for the feminine present, and נֵלְכָה for "let us go". */
function inAh(verb: Verb, { nikud, grammar }: InflectedForm): InflectedForm[] {
  const isPresent = grammar.tense === "present" && grammar.gender === "m" && grammar.number === "sg";
  if (isPresent ? verb.binyan !== "paal" : grammar.tense !== "future" || grammar.person !== "1") return [];
  const stem = readStem(nikud);
  const kind = kindOf(verb, stem);
  if (isPresent ? at(stem, 1).vowel !== HOLAM : kind === "dropsHe") return [];
  const form = attach(beforeVowel(stem, kind), kind === "dropsHe" ? [HIRIK, IYA] : AH);
  const vowelsAfterStress = Number(kind === "keepsVowel" || kind === "doublesLast");
  return [{ nikud: form, vowelsAfterStress, grammar: isPresent ? { ...grammar, gender: "f" } : grammar }];
}

/** The forms that no table shows. Rules make them for every verb, though many verbs never use them. */
export function rareVerbForms(entry: DictionaryEntry): InflectedForm[] {
  const verb = principalParts(entry);
  if (verb === undefined) return [];
  const finite = finiteForms(entry, verb).filter(({ secondary }) => !secondary);
  const takesObject = ["paal", "piel", "hifil"].includes(verb.binyan);
  return [
    ...passiveParticiples(verb),
    ...suffixedInfinitives(verb, takesObject),
    ...nitpael(verb, finite),
    ...finite.flatMap((form) => inAh(verb, form)),
    ...finite.flatMap((form) => narrativePast(verb, form)),
    ...(takesObject ? finite.flatMap((form) => withObjects(verb, form)) : []),
  ];
}
