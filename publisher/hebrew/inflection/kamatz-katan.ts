import {
  HATAF_KAMATZ,
  HATAF_PATAH,
  HOLAM,
  HOLAM_ON_VAV,
  KAMATZ,
  KAMATZ_KATAN,
  KUBUTZ,
  PATAH,
  SHVA,
  isGuttural,
  parseLetters,
  writeLetters,
} from "../letters";
import { at } from "./stem";
import { endsInHelpingVowel } from "./stress";

const A_OR_O = [PATAH, HATAF_PATAH, KAMATZ, KAMATZ_KATAN, HATAF_KAMATZ, HOLAM, HOLAM_ON_VAV];

/** Marks each kamatz of a lemma that its transliteration reads as "o". */
export function markKamatzKatan(lemma: string, translit: string): string {
  if (!lemma.includes(KAMATZ) || !/[oó]/.test(translit)) return lemma;
  const letters = parseLetters(lemma);
  const written = letters.filter(({ vowel }) => A_OR_O.includes(vowel));
  const spoken = translit.normalize("NFD").match(/[ao]/g) ?? [];
  if (written.length !== spoken.length) return lemma;
  return writeLetters(
    letters.map((current) =>
      current.vowel === KAMATZ && spoken[written.indexOf(current)] === "o"
        ? { ...current, vowel: KAMATZ_KATAN }
        : current,
    ),
  );
}

/** Marks each kamatz of a form that is the lemma's own "o", kept or shortened: חָכְמוֹת, חָדְשֵׁי, כָּל. */
export function inheritKamatzKatan(markedLemma: string, form: string): string {
  const hasO = markedLemma.includes(HOLAM) || markedLemma.includes(KAMATZ_KATAN);
  if (!hasO || !form.includes(KAMATZ)) return form;
  const source = parseLetters(markedLemma);
  const letters = parseLetters(form);
  return writeLetters(
    letters.map((current, index) => {
      const { char, vowel } = at(source, index);
      if (current.vowel !== KAMATZ || char !== current.char) return current;
      const next = at(letters, index + 1).vowel;
      const isClosed = next === SHVA || next === HATAF_KAMATZ || index === letters.length - 2;
      const hasLostVav = vowel === "" && at(source, index + 1).vowel === HOLAM && next === SHVA;
      const isShortened =
        (vowel === HOLAM || hasLostVav) && (isClosed || (index === 0 && endsInHelpingVowel(markedLemma)));
      return vowel === KAMATZ_KATAN || isShortened ? { ...current, vowel: KAMATZ_KATAN } : current;
    }),
  );
}

const ECHO_OF_O: Record<string, string> = { [HATAF_PATAH]: HATAF_KAMATZ, [PATAH]: KAMATZ_KATAN };

/** Before a guttural, hufal is as often pointed with an "o": הָעֳבַר for הֻעֲבַר, and הָעָבְרוּ for הֻעַבְרוּ. */
export function hufalWithO(form: string): string | undefined {
  const [prefix, guttural, ...rest] = parseLetters(form);
  const echo = guttural && ECHO_OF_O[guttural.vowel];
  if (prefix?.vowel !== KUBUTZ || !guttural || echo === undefined || !isGuttural(guttural)) return undefined;
  return writeLetters([{ ...prefix, vowel: KAMATZ_KATAN }, { ...guttural, vowel: echo }, ...rest]);
}
