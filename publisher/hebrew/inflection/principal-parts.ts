import type { Binyan } from "@/domain/wire/content";
import type { DictionaryEntry } from "../../dictionary/entry";
import { HATAF_PATAH, HATAF_SEGOL, HIRIK, HOLAM, KAMATZ, PATAH, SEGOL, SHVA, TSERE, refusesDagesh } from "../letters";
import { NONE } from "./cells";
import { inheritKamatzKatan, markKamatzKatan } from "./kamatz-katan";
import {
  at,
  change,
  endsInAlef,
  endsInGuttural,
  endsInSilentHe,
  hasVowelLetter,
  lastVowel,
  letter,
  readStem,
  withLastVowel,
  type Stem,
} from "./stem";

/** The "he" forms and the infinitive, from which every other form follows. */
export interface Verb {
  binyan: Binyan;
  root: readonly string[];
  past: Stem;
  present?: Stem;
  future?: Stem;
  infinitive?: Stem;
}

type Parts = Pick<Verb, "present" | "future" | "infinitive">;

const prefixed = (char: string, stem: Stem): Stem => [letter(char, SHVA), ...change(stem, 0, { dagesh: false })];
const startingWith = (char: string, stem: Stem): Stem => change(stem, 0, { char });

/** Roots that end in ה take a segol wherever other roots take the binyan's own vowel. */
const withThemeVowel = (stem: Stem, vowel: string): Stem => withLastVowel(stem, endsInSilentHe(stem) ? SEGOL : vowel);
const asFuture = (stem: Stem): Stem => (endsInSilentHe(stem) ? withLastVowel(stem, SEGOL) : stem);

function asInfinitive(stem: Stem): Stem {
  const body = endsInSilentHe(stem) ? [...withLastVowel(stem, "").slice(0, -1), letter("ו", HOLAM), letter("ת")] : stem;
  return prefixed("ל", body);
}

/** A last ח or ע keeps the patah of a lemma such as שִׁלַּח. */
const tsereOrPatah = (past: Stem): string => (endsInGuttural(past) ? lastVowel(past) : TSERE);

function nifal(past: Stem): Parts {
  const isHollow = hasVowelLetter(past);
  const isDoubled = past.length === 3 && at(past, 0).vowel !== HIRIK;
  const hasLostNun = past.length === 3 && !isDoubled;
  const first = hasLostNun ? letter("נ") : at(past, 1);
  const doubledFirst = { ...first, dagesh: !refusesDagesh(first) };
  const prefix = letter("ה", refusesDagesh(first) ? TSERE : HIRIK);

  if (isHollow || isDoubled) {
    const body = [prefix, doubledFirst, ...past.slice(2)];
    return {
      present: isHollow ? past : withLastVowel(past, TSERE),
      future: startingWith("י", isHollow ? body : withLastVowel(body, PATAH)),
      infinitive: asInfinitive(isHollow ? body : withLastVowel(body, TSERE)),
    };
  }
  const letters = [prefix, { ...doubledFirst, vowel: KAMATZ }, { ...at(past, -2), dagesh: false }, at(past, -1)];
  const body = withThemeVowel(letters, endsInGuttural(past) ? PATAH : TSERE);
  return { present: withThemeVowel(past, KAMATZ), future: startingWith("י", body), infinitive: asInfinitive(body) };
}

function piel(past: Stem): Parts {
  const firstVowel = at(past, 0).vowel;
  const vowel = firstVowel === HIRIK ? PATAH : firstVowel === TSERE ? KAMATZ : firstVowel;
  const body = withThemeVowel(change(past, 0, { vowel }), TSERE);
  return {
    present: prefixed("מ", body),
    future: prefixed("י", withThemeVowel(body, tsereOrPatah(past))),
    infinitive: asInfinitive(body),
  };
}

function pual(past: Stem): Parts {
  return { present: prefixed("מ", withThemeVowel(past, KAMATZ)), future: prefixed("י", asFuture(past)) };
}

/** הֵקִים and הֵגֵן, whose prefix is an open syllable. הֵיטִיב is not one of them. */
export const hasOpenPrefix = (stem: Stem): boolean =>
  at(stem, 0).vowel === TSERE && !(at(stem, 1).char === "י" && at(stem, 1).vowel === "");

function hifil(past: Stem): Parts {
  let body = asFuture(past);
  if (hasOpenPrefix(past)) body = change(body, 0, { vowel: KAMATZ });
  else if ([HIRIK, SEGOL].includes(at(past, 0).vowel)) body = change(body, 0, { vowel: PATAH });
  if (at(past, 1).vowel === HATAF_SEGOL) body = change(body, 1, { vowel: HATAF_PATAH });
  return {
    present: startingWith("מ", hasOpenPrefix(past) ? past : body),
    future: startingWith("י", body),
    infinitive: asInfinitive(body),
  };
}

function hufal(past: Stem): Parts {
  return { present: startingWith("מ", withThemeVowel(past, KAMATZ)), future: startingWith("י", asFuture(past)) };
}

/** The lemma already shows any metathesis or merging of the ת, as in הִסְתַּכֵּל and הִזְדַּקֵּן. */
function hitpael(past: Stem): Parts {
  const body = startingWith("ה", withThemeVowel(past, TSERE));
  return {
    present: startingWith("מ", body),
    future: startingWith("י", endsInAlef(past) ? body : withThemeVowel(body, tsereOrPatah(past))),
    infinitive: asInfinitive(body),
  };
}

/** No rule gives the vowels of a paal verb, so its parts come from the dictionary alone. */
const RULES: Record<Binyan, (past: Stem) => Parts> = { paal: () => ({}), nifal, piel, pual, hifil, hufal, hitpael };

export function principalParts(entry: DictionaryEntry): Verb | undefined {
  const { binyan, root } = entry;
  if (binyan === undefined || root === undefined || entry.lemma.includes(" ")) return undefined;
  const lemma = markKamatzKatan(entry.lemma, entry.translit);
  const past = readStem(lemma);
  const byRule = RULES[binyan](past);
  const part = (name: keyof Parts) => {
    const given = entry[name];
    if (given === undefined) return byRule[name];
    return given === NONE ? undefined : readStem(binyan === "hufal" ? inheritKamatzKatan(lemma, given) : given);
  };
  return { binyan, root, past, present: part("present"), future: part("future"), infinitive: part("infinitive") };
}
