import gerunds from "english-verbs-gerunds/dist/gerunds.json";
import { getConjugation, getIngPart, mergeVerbsData } from "english-verbs-helper";
import irregulars from "english-verbs-irregular/dist/verbs.json";
import type { Grammar } from "@/domain/wire/content";
import { isPassiveParticiple } from "../hebrew/inflected-form";
import { type EnglishPronoun, englishPronoun } from "./pronouns";

const VERBS = mergeVerbsData(irregulars, gerunds);

/** The library knows that "stop" doubles its last letter in "stopping", but not in "stopped". */
for (const [verb, [past, , gerund]] of Object.entries(VERBS)) {
  const doubled = gerund?.slice(0, -"ing".length);
  if (past === null && doubled?.length === verb.length + 1 && doubled.startsWith(verb)) {
    VERBS[verb] = [`${doubled}ed`, `${doubled}ed`, gerund ?? null];
  }
}

/** Where the library's first choice is a rare form. */
const USUAL_PAST = {
  awake: "awoke",
  bet: "bet",
  dive: "dived",
  shine: "shone",
  spit: "spat",
  stink: "stank",
  sweat: "sweated",
};
for (const [verb, past] of Object.entries(USUAL_PAST))
  VERBS[verb] = [past, VERBS[verb]?.[1] ?? null, VERBS[verb]?.[2] ?? null];

/** A second verb would need inflecting too, and a modal or a leading adverb cannot be inflected. */
const CANNOT_INFLECT = /^(can|may|must|should|not|never)\b|^(?!(fly|rely|rally|bully|\w+ply) )\w+ly |\/|^\S+ (and|or) /;
const LIES_DOWN = /^lie (down|back|low|in|on)\b/;

function inflectFirstWord(phrase: string, isPast: boolean, agreement: EnglishPronoun["agreement"]): string {
  return phrase.replace(/^\S+/, (verb) => {
    if (isPast && verb === "lie") return LIES_DOWN.test(phrase) ? "lay" : "lied";
    if (!isPast && agreement === 2 && verb.endsWith("s")) return `${verb}es`;
    return getConjugation(VERBS, verb, isPast ? "SIMPLE_PAST" : "SIMPLE_PRESENT", agreement, {});
  });
}

function subjectOf(grammar: Grammar): string {
  const { person, gender, number } = grammar;
  if (person === "2") return `(you, ${number === "pl" ? "pl." : `${gender}.`}) `;
  // A third person singular nearly always has its subject in the sentence, where it is as often "it" as "he" or "she".
  return person === "1" || (person === "3" && number === "pl") ? `${englishPronoun(grammar).subject} ` : "";
}

const PARTICLE = /^(\S+) (in|out|up|down|off|away|back|over)$/;
const TAKES_NO_OBJECT = /^(be|become|get|go|come|arrive|die|fall|sit|stand|live|sleep|happen)\b|\boneself\b/;

function withObject(phrase: string, { object }: EnglishPronoun): string | undefined {
  if (TAKES_NO_OBJECT.test(phrase) || /\bsome(one|thing)\b/.test(phrase)) return undefined;
  return PARTICLE.test(phrase) ? phrase.replace(PARTICLE, `$1 ${object} $2`) : `${phrase} ${object}`;
}

/** "his returning" for שׁוּבוֹ. */
function asGerund(phrase: string, { suffix }: Grammar): string {
  const gerund = phrase.replace(/^\S+/, (verb) => getIngPart(VERBS, verb));
  return suffix ? `${englishPronoun(suffix).possessive} ${gerund}` : gerund;
}

function asPassive(phrase: string): string | undefined {
  if (TAKES_NO_OBJECT.test(phrase)) return undefined;
  return phrase.replace(/^\S+/, (verb) => VERBS[verb]?.[1] ?? inflectFirstWord(verb, true, 2));
}

/** Inflects a phrase such as "to defend oneself". */
export function inflectVerbPhrase(infinitive: string, grammar: Grammar): string | undefined {
  const { tense, suffix, construct } = grammar;
  if (!infinitive.startsWith("to ")) return undefined;
  if (tense === "infinitive" && !suffix && !construct) return infinitive;
  const bare = infinitive.slice("to ".length);
  if (CANNOT_INFLECT.test(bare)) return undefined;
  if (tense === undefined) return isPassiveParticiple(grammar) ? asPassive(bare) : undefined;
  if (tense === "infinitive" && construct) return asGerund(bare, grammar);

  const phrase = suffix ? withObject(bare, englishPronoun(suffix)) : bare;
  if (phrase === undefined) return undefined;
  if (tense === "infinitive") return `to ${phrase}`;
  const { reflexive, possessive, agreement } = englishPronoun(grammar);
  const personal = phrase.replace(/\boneself\b/g, reflexive).replace(/\bone's\b/g, possessive);
  if (tense === "imperative") return `${personal}!`;
  if (tense === "future") return `${subjectOf(grammar)}will ${personal}`;

  const inflected = inflectFirstWord(personal, tense === "past", agreement);
  return construct ? `those who ${inflected}` : subjectOf(grammar) + inflected;
}
