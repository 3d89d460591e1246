import type { InflectedForm } from "../inflected-form";
import { HIRIK, HOLAM, KAMATZ, KAMATZ_KATAN, PATAH, SEGOL, TSERE } from "../letters";
import type { Verb } from "./principal-parts";
import { at, close, endsInAlef, endsInGuttural, hasVowelLetter, lastVowel, readStem, withLastVowel } from "./stem";

type Said = Pick<InflectedForm, "nikud" | "vowelsAfterStress">;

/** A future with no ending shortens its last vowel, and an open syllable before that takes the stress. */
function shortened({ binyan, root }: Verb, future: Said): Said {
  const stem = readStem(future.nikud);
  const withVowel = (vowel: string, vowelsAfterStress: number): Said => ({
    nikud: close(withLastVowel(stem, endsInGuttural(stem) ? PATAH : vowel)),
    vowelsAfterStress,
  });
  if (binyan !== "paal" && binyan !== "hifil") return future;
  const isOpen = [KAMATZ, TSERE, HOLAM].includes(at(stem, 0).vowel) || at(stem, 1).vowel === HOLAM;
  if (!isOpen || endsInAlef(stem)) return binyan === "hifil" && hasVowelLetter(stem) ? withVowel(TSERE, 0) : future;
  if (hasVowelLetter(stem)) return withVowel(at(stem, -3).vowel === HIRIK ? SEGOL : KAMATZ_KATAN, 1);
  const takesSegol = lastVowel(stem) === TSERE || root.join("") === "אמר";
  return takesSegol ? withVowel(SEGOL, 1) : { ...future, vowelsAfterStress: 1 };
}

/** After וַ, the Bible tells a story in what looks like the future: וַיִּשְׁמַע, וַיֵּלֶךְ, וַיָּקָם. */
export function narrativePast(verb: Verb, { nikud, vowelsAfterStress, grammar }: InflectedForm): InflectedForm[] {
  if (grammar.tense !== "future") return [];
  const { person, gender, number } = grammar;
  const hasEnding = person === "1" ? false : number === "pl" || (person === "2" && gender === "f");
  const staysLong = hasEnding || (person === "1" && number === "sg") || nikud.endsWith("ה");
  const future = { nikud, vowelsAfterStress };
  return [
    { ...(staysLong ? future : shortened(verb, future)), grammar: { ...grammar, tense: "past" }, narrative: true },
  ];
}
