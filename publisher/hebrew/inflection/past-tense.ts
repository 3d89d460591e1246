import {
  DAGESH,
  HATAF_PATAH,
  HATAF_SEGOL,
  HIRIK,
  HOLAM,
  KAMATZ,
  KAMATZ_KATAN,
  PATAH,
  SEGOL,
  SHVA,
  TSERE,
  isGuttural,
} from "../letters";
import type { Spellings } from "./cells";
import { hasOpenPrefix, type Verb } from "./principal-parts";
import {
  at,
  attach,
  change,
  close,
  endsInAlef,
  endsInGuttural,
  endsInSilentHe,
  hasVowelLetter,
  lastVowel,
  letter,
  reduceFirstVowel,
  withLastVowel,
  type Stem,
} from "./stem";
import { AH, attachConsonant, beforeVowel, doubleLast, kindOf, OO, reduceLastVowel } from "./verb-endings";

const ENDINGS = Object.entries({
  "1s": "תִּי",
  "2ms": "תָּ",
  "2fs": "תְּ",
  "1p": "נוּ",
  "2mp": "תֶּם",
  "2fp": "תֶּן",
}).map(([person, hard]) => ({
  key: `past.${person}`,
  hard,
  afterVowel: person === "1p" ? hard : hard.replace(DAGESH, "").replace(SHVA, ""),
  takesStress: person === "2mp" || person === "2fp",
}));

type PastEnding = (typeof ENDINGS)[number];

function stemBeforeConsonant({ binyan, past }: Verb): Stem {
  if (endsInSilentHe(past)) {
    return change(withLastVowel(past, binyan === "paal" || binyan === "piel" ? HIRIK : TSERE), -1, { char: "י" });
  }
  if (endsInAlef(past)) return binyan === "paal" ? past : withLastVowel(past, TSERE);
  return lastVowel(past) === HOLAM ? past : withLastVowel(past, PATAH);
}

/** An open first syllable shortens as the stress moves away from it: כְּתַבְתֶּם, הֲקַמְתֶּם. */
function shortenFirstSyllable({ binyan, past }: Verb, stem: Stem): Stem {
  if (binyan === "hifil" && hasOpenPrefix(past)) {
    return change(stem, 0, { vowel: isGuttural(at(stem, 1)) ? PATAH : HATAF_PATAH });
  }
  const isOpen = (binyan === "paal" || binyan === "nifal") && past.length > 2 && at(past, 0).vowel === KAMATZ;
  return isOpen ? reduceFirstVowel(stem) : stem;
}

function withEnding(verb: Verb, stem: Stem, { key, hard, afterVowel, takesStress }: PastEnding): Spellings {
  const join = (base: Stem) =>
    endsInSilentHe(verb.past) || endsInAlef(verb.past) ? attach(base, ["", afterVowel]) : attachConsonant(base, hard);
  if (key === "past.2fs" && endsInGuttural(verb.past)) return [join(stem), attach(stem, [PATAH, hard])];
  if (!takesStress) return [join(stem)];
  const hasBareHolam = lastVowel(stem) === HOLAM && !hasVowelLetter(stem);
  const shortened = shortenFirstSyllable(verb, hasBareHolam ? withLastVowel(stem, KAMATZ_KATAN) : stem);
  return [join(shortened), join(stem)];
}

/** The stem that takes a linking ־וֹ־, in the verbs that have one: נְסוּגוֹתִי, הֲקִימוֹתִי, הֲגִנּוֹתִי. */
function linkedStem(verb: Verb): Stem | undefined {
  const { binyan, past } = verb;
  const kind = kindOf(verb, past);
  if (kind === "doublesLast") {
    return shortenFirstSyllable(verb, doubleLast(binyan === "hifil" ? withLastVowel(past, HIRIK) : past));
  }
  if (binyan === "hifil" && hasOpenPrefix(past)) return shortenFirstSyllable(verb, past);
  if (binyan !== "nifal" || !hasVowelLetter(past)) return undefined;
  if (at(past, 0).vowel === HIRIK) return past;
  return reduceFirstVowel([...past.slice(0, -2), letter("ו", "", true), at(past, -1)]);
}

function thirdFeminine(verb: Verb): string {
  const { binyan, past } = verb;
  if (!endsInSilentHe(past)) return attach(beforeVowel(past, kindOf(verb, past)), AH);
  const hasPatahPrefix = binyan === "nifal" && at(past, 1).vowel === HATAF_PATAH;
  const stem = hasPatahPrefix ? change(change(past, 0, { vowel: SEGOL }), 1, { vowel: HATAF_SEGOL }) : past;
  return attach(change(reduceLastVowel(stem), -1, { char: "ת" }), AH);
}

export function pastTense(verb: Verb): Record<string, Spellings> {
  const { binyan, past } = verb;
  const forms: Record<string, Spellings> = {
    "past.3ms": [close(past)],
    "past.3fs": [thirdFeminine(verb)],
    "past.3mp": [attach(beforeVowel(past, kindOf(verb, past)), OO)],
  };
  const stem = stemBeforeConsonant(verb);
  const linked = linkedStem(verb);
  for (const ending of ENDINGS) {
    const plain = withEnding(verb, stem, ending);
    const linking = linked ? [attach(linked, ["", `וֹ${ending.afterVowel}`])] : [];
    forms[ending.key] = binyan === "nifal" && hasVowelLetter(past) ? [...linking, ...plain] : [...plain, ...linking];
  }
  return forms;
}
