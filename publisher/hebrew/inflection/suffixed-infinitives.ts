import type { InflectedForm } from "../inflected-form";
import {
  FULL_VOWEL_OF_HATAF,
  HATAF_KAMATZ,
  HIRIK,
  HOLAM,
  KAMATZ,
  KAMATZ_KATAN,
  SEGOL,
  SHVA,
  TSERE,
  isGuttural,
} from "../letters";
import type { Verb } from "./principal-parts";
import {
  at,
  change,
  close,
  hasVowelLetter,
  lastVowel,
  letter,
  reduceFirstVowel,
  takesSoftSound,
  withLastVowel,
  type Stem,
} from "./stem";
import { endsInHelpingVowel } from "./stress";
import { singularSeries, suffixedForms } from "./suffixes";
import { beforeVowel, doubleLast, kindOf } from "./verb-endings";

/** לִכְתֹּב without its ל is כְּתֹב. */
function withoutLamed(infinitive: Stem): Stem {
  const stem = infinitive.slice(1);
  const hardened = change(stem, 0, { dagesh: takesSoftSound(at(stem, 0)) });
  return at(stem, 0).vowel === SHVA ? change(hardened, 1, { dagesh: false }) : hardened;
}

function withLamed(stem: Stem): Stem {
  const next = at(stem, 0).vowel;
  const vowel = next === SHVA ? HIRIK : (FULL_VOWEL_OF_HATAF[next] ?? SHVA);
  return [letter("ל", vowel), ...change(stem, 0, { dagesh: false })];
}

/** שָׁמְר־ from שְׁמֹר, שִׁבְתּ־ from שֶׁבֶת, תִּתּ־ from תֵּת, and צֵאת as it is. */
function paalBeforeSuffix(stem: Stem): Stem {
  if (hasVowelLetter(stem) || lastVowel(stem) === "") return stem;
  if (stem.length === 2) return doubleLast(withLastVowel(stem, lastVowel(stem) === HOLAM ? KAMATZ_KATAN : HIRIK));
  if (endsInHelpingVowel(close(stem))) {
    const { char, vowel } = at(stem, -3);
    const closed = change(withLastVowel(stem, SHVA), -1, { dagesh: true });
    return vowel === SEGOL && char !== "ל" ? change(closed, -3, { vowel: HIRIK }) : closed;
  }
  const closed = withLastVowel(stem, isGuttural(at(stem, -2)) ? HATAF_KAMATZ : SHVA);
  return change(closed, 0, { vowel: KAMATZ_KATAN });
}

function beforeSuffix(verb: Verb, stem: Stem): Stem {
  if (verb.binyan === "paal") return paalBeforeSuffix(stem);
  const hasOpenPrefix = verb.binyan === "hifil" && at(stem, 0).vowel === KAMATZ;
  return beforeVowel(hasOpenPrefix ? reduceFirstVowel(stem) : stem, kindOf(verb, stem));
}

/** לִרְאוֹתוֹ, whose suffix is its object, and the construct of כְּחַכּוֹת and בְּשׁוּבוֹ, whose suffix is its subject. */
export function suffixedInfinitives(verb: Verb, takesObject: boolean): InflectedForm[] {
  // The ל of לוֹמַר has swallowed the first letter, and does not come off.
  if (verb.infinitive === undefined || at(verb.infinitive, 0).vowel === "") return [];
  const bare = withoutLamed(verb.infinitive);
  const stem = beforeSuffix(verb, bare);
  const options = { hasLostTsere: lastVowel(bare) === TSERE };
  const construct = { tense: "infinitive", construct: true } as const;
  const nikud = close(bare);
  return [
    { nikud, vowelsAfterStress: Number(nikud.endsWith("ת") && endsInHelpingVowel(nikud)), grammar: construct },
    ...suffixedForms(singularSeries(stem, options), construct),
    ...(takesObject ? suffixedForms(singularSeries(withLamed(stem), options), { tense: "infinitive" }) : []),
  ];
}
