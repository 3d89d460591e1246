import { stripNikud } from "@/domain/nikud";
import type { Grammar } from "@/domain/wire/content";
import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { KAMATZ, KAMATZ_KATAN, SEGOL } from "../letters";
import { NONE } from "./cells";
import { inheritKamatzKatan, markKamatzKatan } from "./kamatz-katan";
import { stemBeforeEi } from "./nominal-endings";
import { at, lastVowel, readStem } from "./stem";
import { countFullVowels, endsInHelpingVowel, stressFromTranslit, stressKeptFrom } from "./stress";

/** The first vowel of מָעֳמָד is an o, though the entry's מֻעֲמָד does not show it. */
const KAMATZ_BEFORE_ITS_ECHO = /\u05B8(?=\p{M}*[אהחע]\u05B3)/u;
const LOAN_PLURAL_WITH_HEBREW_STRESS = /\u05B8\u05BC?או\u05B9ת$/;

/** An entry's lemma, and the sounds that its other forms take from it. */
export class Headword {
  readonly nikud: string;
  readonly stress: number;
  readonly keepsStress: boolean;

  constructor(readonly entry: DictionaryEntry) {
    this.nikud = markKamatzKatan(entry.lemma, entry.translit);
    this.stress = stressFromTranslit(entry.lemma, entry.translit);
    this.keepsStress = entry.fixedStress || (entry.pos === "adjective" && this.stress > 0);
  }

  /** A form as the dictionary gives it, if it gives one. */
  given(form: string | undefined): string | undefined {
    return form === undefined || form === NONE ? undefined : inheritKamatzKatan(this.nikud, form);
  }

  form(nikud: string, grammar: Grammar): InflectedForm {
    return { nikud, vowelsAfterStress: this.stressOf(nikud), grammar };
  }

  /** Another pointing of the lemma. */
  variant(nikud: string, grammar: Grammar): InflectedForm {
    const marked = markKamatzKatan(nikud, this.entry.translit).replace(KAMATZ_BEFORE_ITS_ECHO, KAMATZ_KATAN);
    return { nikud: marked, vowelsAfterStress: this.stressOfVariant(marked), grammar, secondary: true };
  }

  private stressOfVariant(nikud: string): number {
    const addsUnstressedHe = nikud.endsWith("ה") && stripNikud(nikud).length > stripNikud(this.nikud).length;
    if ((this.keepsStress && this.stress > 0) || (addsUnstressedHe && this.entry.pos === "adverb")) {
      return stressKeptFrom(this.nikud, this.stress, nikud);
    }
    if (this.stress === 0) return Number(lastVowel(readStem(nikud)) === SEGOL && endsInHelpingVowel(nikud));
    const losesHelpingVowel = endsInHelpingVowel(this.nikud) && lastVowel(readStem(nikud)) === KAMATZ;
    return losesHelpingVowel ? 0 : Math.min(this.stress, Math.max(0, countFullVowels(nikud) - 1));
  }

  private stressOf(nikud: string): number {
    if (nikud === this.nikud) return this.stress;
    const lastWord = (words: string) => words.split(/[ ־]/).at(-1) ?? words;
    if (lastWord(nikud) === lastWord(this.nikud)) return this.stress;
    // מִילְיוֹנִים keeps the stress of מִילְיוֹן, but its construct is milyonéi.
    if (this.stress === 0 && stemBeforeEi(nikud)) return 0;
    if (this.keepsStress && !LOAN_PLURAL_WITH_HEBREW_STRESS.test(nikud)) {
      return stressKeptFrom(lastWord(this.nikud), this.stress, lastWord(nikud));
    }
    // The construct מוֹפַע only looks like שֹׁבַע. One that takes a helping vowel opens with a segol: כֶּתֶף, צֶלַע.
    const isShortenedLemma = this.stress === 0 && stripNikud(nikud) === stripNikud(this.nikud);
    return Number(endsInHelpingVowel(nikud) && (!isShortenedLemma || at(readStem(nikud), -3).vowel === SEGOL));
  }
}
