import type { Grammar } from "@/domain/wire/content";
import type { DictionaryEntry } from "../../dictionary/entry";
import type { InflectedForm } from "../inflected-form";
import { NONE } from "./cells";
import { inheritKamatzKatan, markKamatzKatan } from "./kamatz-katan";
import { endsInHelpingVowel, stressFromTranslit, stressKeptFrom } from "./stress";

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
    const marked = markKamatzKatan(nikud, this.entry.translit);
    const vowelsAfterStress = stressKeptFrom(this.nikud, this.stress, marked);
    return { nikud: marked, vowelsAfterStress, grammar, secondary: true };
  }

  private stressOf(nikud: string): number {
    if (nikud === this.nikud) return this.stress;
    const lastWord = (words: string) => words.split(/[ ־]/).at(-1) ?? words;
    if (lastWord(nikud) === lastWord(this.nikud)) return this.stress;
    if (this.keepsStress && !LOAN_PLURAL_WITH_HEBREW_STRESS.test(nikud)) {
      return stressKeptFrom(lastWord(this.nikud), this.stress, lastWord(nikud));
    }
    return Number(endsInHelpingVowel(nikud));
  }
}
