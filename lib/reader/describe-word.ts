import { t } from "i18next";
import type { Grammar } from "@/domain/wire/content";
import type { Entry } from "@/lib/db/content/records";

function agreement({ person, gender, number }: Pick<Grammar, "person" | "gender" | "number">): string[] {
  return [
    person !== undefined && person !== "-" && t(`wordSheet.persons.${person}`),
    gender !== undefined && gender !== "-" && t(`wordSheet.genders.${gender}`),
    number !== undefined && t(`wordSheet.numbers.${number}`),
  ].filter((term) => term !== false);
}

/** Such as "past · 3rd person plural". Empty where there is nothing to say, or only "singular". */
export function describeGrammar({ tense, construct, suffix, ...features }: Grammar = {}): string {
  const terms = [
    tense === undefined ? "" : t(`wordSheet.tenses.${tense}`),
    agreement(features).join(" "),
    construct ? t("wordSheet.construct") : "",
    suffix === undefined ? "" : t("wordSheet.suffix", { pronoun: agreement(suffix).join(" ") }),
  ]
    .filter((term) => term !== "")
    .join(" · ");
  return terms === t("wordSheet.numbers.sg") ? "" : terms;
}

/** Such as "noun, feminine" or "verb, binyan pi'el". */
export function describeClass({ wordClass, pos, gender, binyan }: Entry): string {
  return [
    t(`wordSheet.wordClasses.${wordClass ?? pos}`),
    gender !== undefined && t(`wordSheet.genders.${gender}`),
    binyan !== undefined && t("wordSheet.binyan", { name: t(`wordSheet.binyanim.${binyan}`) }),
  ]
    .filter((term) => term !== false)
    .join(", ");
}
