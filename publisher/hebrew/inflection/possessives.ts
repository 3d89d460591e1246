import type { Grammar } from "@/domain/wire/content";
import type { InflectedForm } from "../inflected-form";
import { KAMATZ, PATAH, SEGOL, TSERE } from "../letters";
import type { Headword } from "./headword";
import {
  stemBefore,
  stemBeforeAh,
  stemBeforeAy,
  stemBeforeEe,
  stemBeforeEh,
  stemBeforeEi,
  stemBeforeIm,
  stemBeforeOt,
} from "./nominal-endings";
import { at, attach, consonants, endsInAlef, lastVowel, readStem, type Stem, withLastVowel } from "./stem";
import { pluralSeries, type Series, singularSeries, suffixedForms, vowelSeries, withExceptions } from "./suffixes";

/** מִשְׁפַּחַת has no place here: only a construct in ־ַת that stands for ־ָה does. */
export function feminineSeries(construct: string): Series {
  const heavyStem = readStem(construct);
  return singularSeries(withLastVowel(heavyStem, KAMATZ), { heavyStem });
}

/** Where the dictionary gives no form with "my", the stem is the plural's, or else the lemma unchanged. */
function unlistedStem(word: Headword, construct: string): Stem | undefined {
  const lemma = readStem(word.nikud);
  const plural = word.given(word.entry.plural);
  const pluralStem = stemBeforeIm(plural) ?? stemBeforeOt(plural);
  const endsInVowel = "הוי".includes(at(lemma, -1).char) && !at(lemma, -1).dagesh;
  if (word.stress > 0) return undefined;
  if (pluralStem && consonants(pluralStem) === consonants(lemma) && at(lemma, -2).vowel !== "") return pluralStem;
  if (endsInVowel || at(lemma, -1).char === "ו") return undefined;
  const stem = readStem(construct);
  return lastVowel(lemma) === KAMATZ && stem.length === lemma.length ? withLastVowel(stem, KAMATZ) : stem;
}

function seriesFromStem(word: Headword, stem: Stem, construct: string): Series {
  const shortened = readStem(construct);
  const isShortened = lastVowel(stem) === KAMATZ && !endsInAlef(stem) && consonants(shortened) === consonants(stem);
  return singularSeries(stem, {
    heavyStem: isShortened ? shortened : stem,
    hasLostTsere: word.stress === 0 && lastVowel(readStem(word.nikud)) === TSERE,
  });
}

function singularPossessives(word: Headword, construct: string): Series {
  const my = word.given(word.entry.my);
  if (my !== undefined && stemBeforeEe(construct) && !stemBeforeEe(word.nikud)) return vowelSeries(my, construct);
  const beforeEh = word.stress === 0 ? stemBeforeEh(word.nikud) : undefined;
  if (beforeEh) {
    const stem = stemBeforeEe(my) ?? stemBeforeEi(`${construct.slice(0, -1)}י`) ?? beforeEh;
    const series = singularSeries(stem);
    return {
      ...series,
      "3ms": [attach(stem, [TSERE, "הוּ"]), ...(series["3ms"] ?? [])],
      "3fs": [attach(stem, [SEGOL, "הָ"]), ...(series["3fs"] ?? [])],
    };
  }
  const listed = stemBeforeEe(my);
  if (listed) return seriesFromStem(word, listed, construct);
  if (word.keepsStress) return {};
  if (stemBeforeAh(word.nikud)) {
    return stemBefore(construct, PATAH, "ת") && word.form(construct, {}).vowelsAfterStress === 0
      ? feminineSeries(construct)
      : {};
  }
  const stem = unlistedStem(word, construct);
  return stem ? seriesFromStem(word, stem, construct) : {};
}

export function withSingularSuffixes(word: Headword, construct: string, grammar: Grammar): InflectedForm[] {
  return suffixedForms(withExceptions(singularPossessives(word, construct), word.entry), grammar);
}

export function pluralPossessives(plural: string, construct: string): Series {
  if (stemBeforeOt(construct)) {
    const stem = readStem(construct);
    const series = pluralSeries(stem);
    return {
      ...series,
      "3mp": [...(series["3mp"] ?? []), attach(stem, [KAMATZ, "ם"])],
      "3fp": [...(series["3fp"] ?? []), attach(stem, [KAMATZ, "ן"])],
    };
  }
  const stem = stemBeforeIm(plural);
  const heavyStem = stemBeforeEi(construct);
  return stem && heavyStem ? pluralSeries(stem, heavyStem) : {};
}

/** The suffixes of a preposition, a particle or a number, which follow its form with "me". */
export function withPronouns(word: Headword): InflectedForm[] {
  const my = word.given(word.entry.my);
  const singular = stemBeforeEe(my);
  const plural = stemBeforeAy(my);
  const series = plural ? pluralSeries(plural, stemBeforeEi(word.nikud)) : singular ? singularSeries(singular) : {};
  const forms = suffixedForms(withExceptions(series, word.entry), {});
  const isReplaced = my !== undefined && !forms.some(({ nikud }) => nikud === my);
  const replaced = isReplaced ? suffixedForms({ "1s": [my] }, {}) : [];
  return [...forms, ...replaced.map((form) => ({ ...form, secondary: true }))];
}
