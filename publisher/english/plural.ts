import pluralize from "pluralize";

/** The word before the first preposition is the one that counts: chiefs of staff, mothers-in-law, people killed. */
export const HEAD_NOUN =
  /[a-z]+(?=[ -](?:of|in|for|to|on|at|with|by|from|after|between|against|per|who|that|killed)\b|$)/i;

const CANNOT_COUNT = /^(the|being|one|this|that) | (and|or) |[/.]|[ -](up|out|off|down|over|in|on|by|away|back)$/;
const REGULAR = { virus: "viruses", lens: "lenses", pelvis: "pelvises", focus: "focuses", energy: "energies" };

const words = (list: string) => new Set(list.trim().split(/\s+/));

/** Hebrew gives plurals to many nouns of action and quality that have none in English. */
const RARELY_COUNTED = /(ing|ness|ism|[^e]ed)$/;
const COUNTED_ANYWAY = words(`
  bed beginning blessing bombing briefing building business ceiling criticism crossing drawing dwelling earring ending
  evening feeling filling finding gathering greeting hearing hundred illness kidnapping killing king landing lioness
  longing marking meaning mechanism meeting morning offering opening organism outing painting railing ranking rating
  reading recording ring ruling saving saying screening seedling serving setting shed shooting sibling spring stabbing
  sting string swing teaching thing understanding warning weakness wedding wing witness writing cowshed eyewitness
`);
const UNCOUNTED = words(`
  arithmetic embroidery knowledge laundry magic money poetry pottery revenge several sorry pork air anger bread
  courage evidence fun furniture health help importance jewelry luck patience peace progress violence weather
`);

for (const [singular, plural] of Object.entries(REGULAR)) pluralize.addIrregularRule(singular, plural);

function pluralOfWord(word: string): string {
  if (/^[A-Z]+$/.test(word)) return `${word}s`;
  const isUncounted = UNCOUNTED.has(word) || (RARELY_COUNTED.test(word) && !COUNTED_ANYWAY.has(word));
  return isUncounted ? word : pluralize.plural(word);
}

export function pluralOf(noun: string): string | undefined {
  return CANNOT_COUNT.test(noun) ? undefined : noun.replace(HEAD_NOUN, pluralOfWord);
}
