import {
  FULL_VOWEL_OF_HATAF,
  HATAF_KAMATZ,
  HATAF_PATAH,
  HIRIK,
  KAMATZ,
  KAMATZ_KATAN,
  PATAH,
  SEGOL,
  SHIN_DOT,
  SHVA,
  SIN_DOT,
  TSERE,
  isGuttural,
  isHataf,
  isShuruk,
  refusesDagesh,
  type Letter,
} from "../letters";
import { SLIP } from "./fit";
import { swallowsArticle, type Prefixes } from "./prefixes";

/** Stands for the vowel of וּ, which has no mark of its own. */
export const SHURUK = "u";

export type Role =
  "and" | "and then" | "that" | "when" | "question" | "preposition" | "from" | "about" | "article" | "inThe";

/** One prefix letter, with the vowel that it was typed with or that grammar gives it. */
export interface PrefixLetter {
  role: Role;
  char: string;
  vowel: string;
}

function rolesOf(prefixes: Prefixes): Role[] {
  const { and, clause, preposition, about, article } = prefixes;
  if (prefixes.narrative) return ["and then"];
  const roles: Role[] = and ? ["and"] : [];
  if (clause === "ה") roles.push("question");
  else if (clause !== undefined) roles.push(...Array<Role>(clause.length - 1).fill("when"), "that");
  if (swallowsArticle(prefixes)) return [...roles, "inThe"];
  if (preposition !== undefined) roles.push(preposition === "מ" ? "from" : "preposition");
  if (about) roles.push("about");
  if (article) roles.push("article");
  return roles;
}

interface Following {
  char: string;
  vowel: string;
  stressed: boolean;
}

function articleVowel({ char, vowel, stressed }: Following): string {
  if (char === "ח") return vowel === KAMATZ || vowel === HATAF_KAMATZ ? SEGOL : PATAH;
  if ((char === "ה" || char === "ע") && vowel === KAMATZ) return stressed ? KAMATZ : SEGOL;
  return "אער".includes(char) ? KAMATZ : PATAH;
}

/** The vowel that grammar asks for, then the others that people write. */
function vowelsFor(role: Role, next: Following): [string, ...string[]] {
  const echo = FULL_VOWEL_OF_HATAF[next.vowel];
  const beforeShva = next.vowel === SHVA;
  switch (role) {
    case "and": {
      const isU = beforeShva ? next.char !== "י" : "בומפ".includes(next.char);
      return [
        isU ? SHURUK : beforeShva ? HIRIK : (echo ?? SHVA),
        SHVA,
        SHURUK,
        ...(next.stressed ? [KAMATZ] : []),
        ...(echo === SEGOL ? [TSERE] : []),
      ];
    }
    case "and then":
      return [next.char === "א" ? KAMATZ : PATAH];
    case "that":
      return [SEGOL];
    case "from":
      return refusesDagesh(next) ? [TSERE, HIRIK] : [HIRIK];
    case "question":
      return isGuttural(next) && next.vowel === KAMATZ
        ? [SEGOL]
        : [isGuttural(next) || beforeShva ? PATAH : HATAF_PATAH];
    case "article":
    case "inThe":
      return [articleVowel(next), PATAH, KAMATZ];
    default:
      return [beforeShva ? HIRIK : (echo ?? SHVA), SHVA, ...(echo === SEGOL ? [TSERE] : [])];
  }
}

const ACCEPTED_VOWEL = 3.5;

function typedVowelOf(letter: Letter | undefined): string {
  if (!letter) return "";
  return isShuruk(letter) ? SHURUK : letter.vowel;
}

/** Gives each prefix its vowel, and says how unlikely the typed ones are. */
export function pointPrefixes(
  prefixes: Prefixes,
  typed: readonly Letter[],
  stemStart: Following,
): { letters: PrefixLetter[]; cost: number } {
  const letters: PrefixLetter[] = [];
  let next = stemStart;
  let cost = 0;
  for (const [at, role] of [...rolesOf(prefixes).entries()].reverse()) {
    const [standard, ...accepted] = vowelsFor(role, next);
    const written = typedVowelOf(typed[at]);
    let vowel = standard;
    const needsProof = role === "question" || role === "and then";
    if (written === "") cost += needsProof ? Infinity : 0;
    else if (written === standard || (written === KAMATZ && standard === KAMATZ_KATAN)) vowel = standard;
    else if (accepted.includes(written)) [vowel, cost] = [written, cost + ACCEPTED_VOWEL];
    else cost += needsProof || isHataf(written) ? Infinity : 2 * SLIP;
    if (typed[at]?.dot === SIN_DOT) cost = Infinity;
    const char = prefixes.letters.charAt(at);
    letters.unshift({ role, char, vowel });
    next = { char, vowel, stressed: false };
  }
  return { letters, cost };
}

export const doublesNext = ({ role }: PrefixLetter): boolean =>
  ["and then", "that", "from", "article", "inThe"].includes(role);

export function toLetter(prefix: PrefixLetter, before: PrefixLetter | undefined): Letter {
  const { char, vowel } = prefix;
  const isHard = before ? doublesNext(before) && !refusesDagesh(prefix) : "בכ".includes(char);
  return {
    char,
    vowel: vowel === SHURUK ? "" : vowel === KAMATZ_KATAN ? KAMATZ : vowel,
    dagesh: isHard || vowel === SHURUK,
    dot: char === "ש" ? SHIN_DOT : "",
    geresh: false,
  };
}
