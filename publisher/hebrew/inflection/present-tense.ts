import { HIRIK, KAMATZ, PATAH, SEGOL, TSERE, refusesDagesh } from "../letters";
import type { Spellings } from "./cells";
import { hasOpenPrefix, type Verb } from "./principal-parts";
import {
  at,
  attach,
  close,
  endsInAlef,
  endsInGuttural,
  lastVowel,
  reduceFirstVowel,
  withLastVowel,
  type Stem,
} from "./stem";
import { AH, beforeVowel, doubleLast, IM, kindOf, OT, reduceLastVowel, type StemKind } from "./verb-endings";

/** יָשֵׁן, מֵקִים and נָסוֹג inflect as adjectives do: the first vowel shortens, and the feminine is in ־ָה. */
const isLikeAdjective = (present: Stem): boolean =>
  present.length > 2 && (at(present, 0).vowel === KAMATZ || hasOpenPrefix(present));

function stemBeforeVowel({ binyan }: Verb, present: Stem, kind: StemKind): Stem {
  if (kind === "dropsHe") return beforeVowel(present, kind);
  if (!isLikeAdjective(present)) {
    return kind === "reducesVowel" && lastVowel(present) === KAMATZ ? present : beforeVowel(present, kind);
  }
  const shortened = reduceFirstVowel(present);
  if (kind !== "doublesLast") return shortened;
  const hifilVowel = refusesDagesh(at(present, -1)) ? TSERE : HIRIK;
  return doubleLast(withLastVowel(shortened, binyan === "hifil" ? hifilVowel : PATAH));
}

function feminine({ binyan }: Verb, present: Stem, kind: StemKind, inAh: string): Spellings {
  if (kind === "dropsHe") {
    return binyan === "nifal" || binyan === "hufal" ? [attach(present.slice(0, -1), [TSERE, "ית"]), inAh] : [inAh];
  }
  if (kind !== "reducesVowel" || isLikeAdjective(present)) return [inAh];
  if (endsInAlef(present)) return [attach(withLastVowel(present, TSERE), ["", "ת"])];
  const vowel = endsInGuttural(present) ? PATAH : SEGOL;
  return [attach(withLastVowel(present, vowel), [vowel, "ת"])];
}

export function presentTense(verb: Verb): Record<string, Spellings> {
  const { present } = verb;
  if (present === undefined) return {};
  const kind = kindOf(verb, present);
  const stem = stemBeforeVowel(verb, present, kind);
  return {
    "present.ms": [close(present)],
    "present.fs": feminine(verb, present, kind, attach(stem, AH)),
    "present.mp": [attach(stem, IM)],
    "present.fp": [attach(stem, OT)],
  };
}

/** The masculine plural participle before a noun, as in דּוֹבְרֵי עִבְרִית and נִפְגְּעֵי הַתְּאוּנָה. */
export function constructParticiple(verb: Verb): string | undefined {
  const { present } = verb;
  if (present === undefined) return undefined;
  const kind = kindOf(verb, present);
  if (kind !== "reducesVowel") return attach(stemBeforeVowel(verb, present, kind), [TSERE, "י"]);
  return isLikeAdjective(present) ? undefined : attach(reduceLastVowel(present), [TSERE, "י"]);
}
