import type { Conjugation } from "@/domain/wire/content";
import type { DictionaryEntry } from "../dictionary/entry";
import { conjugationTable } from "../hebrew/inflection";
import { KAMATZ, KAMATZ_KATAN } from "../hebrew/letters";
import { transliterateForm } from "../hebrew/sounds";
import { spellForm } from "../hebrew/spelling";

/** The kamatz katan has a mark of its own inside the pipeline, but is printed as any other kamatz. */
export function asPrinted(nikud: string): string {
  return nikud.replaceAll(KAMATZ_KATAN, KAMATZ).normalize("NFC");
}

export function conjugationRows(entry: DictionaryEntry): (Conjugation & { translit: string })[] {
  return conjugationTable(entry).map((form) => ({
    lexemeId: entry.id,
    tense: form.tense,
    person: form.person,
    gender: form.gender,
    number: form.number,
    formNikud: asPrinted(form.nikud),
    formPlain: spellForm(entry, form),
    translit: transliterateForm(entry, form),
  }));
}
