import { HATAF_PATAH, HATAF_SEGOL, HIRIK, HOLAM, PATAH, SEGOL, SHVA, TSERE, isGuttural, isHataf } from "../letters";
import type { Spellings } from "./cells";
import type { Verb } from "./principal-parts";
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
  shvaFor,
  takesSoftSound,
  withLastVowel,
  type Stem,
} from "./stem";
import { attachConsonant, beforeVowel, EE, kindOf, OO, type StemKind } from "./verb-endings";

const withTav = (stem: Stem): Stem => change(stem, 0, { char: "ת", dagesh: true });
const isSilent = (stem: Stem, char: string): boolean => at(stem, 1).char === char && at(stem, 1).vowel === "";

function firstPerson({ binyan }: Verb, future: Stem): Stem {
  const withAlef = (vowel: string, stem = future) => change(stem, 0, { char: "א", vowel });
  const { vowel } = at(future, 0);
  if (vowel === SHVA) return withAlef(HATAF_PATAH);
  if (vowel === HOLAM && isSilent(future, "א")) return [letter("א", HOLAM), ...future.slice(2)];
  if (vowel === HIRIK) {
    const keepsHirik = isSilent(future, "י") || (binyan === "nifal" && at(future, 1).char === "ו");
    return withAlef(keepsHirik ? HIRIK : SEGOL);
  }
  if (vowel !== PATAH || binyan !== "paal") return withAlef(vowel);
  return withAlef(SEGOL, isHataf(at(future, 1).vowel) ? change(future, 1, { vowel: HATAF_SEGOL }) : future);
}

/** The last syllable without its vowel letter, as in הַכְתֵּב and תָּקֹמְנָה. */
function shortStem(stem: Stem): Stem {
  if (!hasVowelLetter(stem)) return stem;
  return withLastVowel(stem, endsInGuttural(stem) ? PATAH : at(stem, -2).char === "י" ? TSERE : HOLAM);
}

function femininePlural({ binyan }: Verb, stem: Stem, isFuture: boolean): string {
  if (endsInSilentHe(stem)) return attach(stem.slice(0, -1), [SEGOL, "ינָה"]);
  const short = shortStem(stem);
  if (endsInAlef(stem)) return attach(lastVowel(short) === HOLAM ? short : withLastVowel(short, SEGOL), ["", "נָה"]);
  const losesTsere = binyan === "nifal" || (binyan === "paal" && isFuture && at(stem, 0).vowel === TSERE);
  const takesPatah = endsInGuttural(stem) || (losesTsere && lastVowel(stem) === TSERE);
  return attachConsonant(takesPatah ? withLastVowel(short, PATAH) : short, "נָה");
}

/** Before a last ח or ע both vowels are correct: יְבַצֵּעַ and יְבַצַּע. */
export function withEitherVowel({ binyan }: Verb, stem: Stem): Spellings {
  const hasChoice = (binyan === "nifal" || binyan === "piel" || binyan === "hitpael") && !hasVowelLetter(stem);
  if (!hasChoice || !endsInGuttural(stem)) return [close(stem)];
  return [close(stem), close(withLastVowel(stem, lastVowel(stem) === PATAH ? TSERE : PATAH))];
}

export function futureTense(verb: Verb): Record<string, Spellings> {
  const { future } = verb;
  if (future === undefined) return {};
  const open = beforeVowel(future, kindOf(verb, future));
  const withTavAlone = withEitherVowel(verb, withTav(future));
  const literaryPlural = [femininePlural(verb, withTav(future), true)];
  return {
    "future.1s": withEitherVowel(verb, firstPerson(verb, future)),
    "future.2ms": withTavAlone,
    "future.2fs": [attach(withTav(open), EE)],
    "future.3ms": withEitherVowel(verb, future),
    "future.3fs": withTavAlone,
    "future.1p": withEitherVowel(verb, change(future, 0, { char: "נ" })),
    "future.2mp": [attach(withTav(open), OO)],
    "future.2fp": literaryPlural,
    "future.3mp": [attach(open, OO)],
    "future.3fp": literaryPlural,
  };
}

/** The future without its prefix, with any first root letter that the prefix had swallowed. */
function paalImperative({ root, past }: Verb, future: Stem): Stem {
  const body = future.slice(1);
  const first = at(body, 0);
  const asFirstLetter = { dagesh: takesSoftSound(first) && (at(past, 0).dagesh || at(past, 0).char !== first.char) };
  if (isSilent(future, "א")) {
    const vowel = endsInSilentHe(body) || isGuttural(at(body, 1)) ? lastVowel(body) : HOLAM;
    return withLastVowel(change(body, 0, { vowel: HATAF_SEGOL }), vowel);
  }
  if (isSilent(future, "י")) return change(body, 0, { vowel: SHVA });
  if (first.vowel === SHVA || isHataf(first.vowel)) {
    const vowel = first.char === "א" ? HATAF_SEGOL : shvaFor(first);
    return change(change(body, 0, { ...asFirstLetter, vowel }), 1, { dagesh: false });
  }
  const keepsNun = root[0] === "נ" && first.dagesh && (lastVowel(body) === HOLAM || endsInSilentHe(body));
  return keepsNun ? [letter("נ", SHVA), ...change(body, 0, { dagesh: false })] : change(body, 0, asFirstLetter);
}

function imperativeStem(verb: Verb, future: Stem): Stem {
  if (verb.binyan === "paal") return paalImperative(verb, future);
  if (verb.binyan === "piel") return change(future.slice(1), 0, { dagesh: at(verb.past, 0).dagesh });
  return change(future, 0, { char: "ה" });
}

/** No word starts with two shvas, so the first takes a vowel: כִּתְבִי, שַׁאֲלִי. */
function imperativeBeforeVowel(stem: Stem, kind: StemKind): Stem {
  const open = beforeVowel(stem, kind);
  const startsWithShva = at(stem, 0).vowel === SHVA || isHataf(at(stem, 0).vowel);
  if (kind !== "reducesVowel" || stem.length !== 3 || !startsWithShva) return open;
  if (!isGuttural(at(stem, 1))) return change(open, 0, { vowel: HIRIK });
  if (at(stem, 0).char !== "א") return change(open, 0, { vowel: PATAH });
  return change(change(open, 0, { vowel: SEGOL }), 1, { vowel: HATAF_SEGOL });
}

/** The passive binyanim have none, and neither has a verb without an infinitive, such as יָכֹל. */
export function imperative(verb: Verb): Record<string, Spellings> {
  const { binyan, future, infinitive } = verb;
  if (future === undefined || infinitive === undefined || binyan === "pual" || binyan === "hufal") return {};
  const stem = imperativeStem(verb, future);
  const open = imperativeBeforeVowel(stem, kindOf(verb, future));
  const masculine = endsInSilentHe(stem) ? withLastVowel(stem, TSERE) : binyan === "hifil" ? shortStem(stem) : stem;
  return {
    "imperative.2ms": withEitherVowel(verb, masculine),
    "imperative.2fs": [attach(open, EE)],
    "imperative.2mp": [attach(open, OO)],
    "imperative.2fp": [femininePlural(verb, stem, false)],
  };
}
