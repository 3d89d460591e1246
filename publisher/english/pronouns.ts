import type { Grammar } from "@/domain/wire/content";

export interface EnglishPronoun {
  subject: string;
  object: string;
  possessive: string;
  reflexive: string;
  /** The person as english-verbs-helper numbers it. */
  agreement: 0 | 1 | 2 | 3 | 4 | 5;
}

const I = { subject: "I", object: "me", possessive: "my", reflexive: "myself", agreement: 0 } as const;
const YOU = { subject: "you", object: "you", possessive: "your", reflexive: "yourself", agreement: 1 } as const;
const HE = { subject: "he", object: "him", possessive: "his", reflexive: "himself", agreement: 2 } as const;
const SHE = { subject: "she", object: "her", possessive: "her", reflexive: "herself", agreement: 2 } as const;
const WE = { subject: "we", object: "us", possessive: "our", reflexive: "ourselves", agreement: 3 } as const;
const YOU_ALL = { ...YOU, reflexive: "yourselves", agreement: 4 } as const;
const THEY = { subject: "they", object: "them", possessive: "their", reflexive: "themselves", agreement: 5 } as const;

export function englishPronoun({ person, gender, number }: Grammar): EnglishPronoun {
  const isPlural = number === "pl";
  if (person === "1") return isPlural ? WE : I;
  if (person === "2") return isPlural ? YOU_ALL : YOU;
  return isPlural ? THEY : gender === "f" ? SHE : HE;
}
