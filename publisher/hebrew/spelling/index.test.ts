import { join } from "node:path";
import { loadDictionary } from "../../dictionary/load";
import { fullSpelling, spellForm } from ".";

const RULES = {
  "u and o": "שֻׁלְחָן שולחן, בֹּקֶר בוקר, לִקְרֹא לקרוא, רֹאשׁ ראש, לֹא לא, פֹּה פה, תָּכְנִית תוכנית, צָהֳרַיִם צוהריים, כָּל כל",
  i: "דִּבֵּר דיבר, דִּבְּרוּ דיברו, מִכְתָּב מכתב, הִגִּיעַ הגיע, עִם עם, דִּיּוּן דיון, יִפֹּל ייפול",
  e: "בֵּרֵךְ בירך, תֵּאוּר תיאור, יֵרָשֵׁם יירשם, יֵרֵד ירד, סֵפֶר ספר",
  vav: "תִּקְוָה תקווה, הַוַּעֲדָה הוועדה, וַעֲדָה ועדה, מְכֻוָּן מכוון, מִצְווֹת מצוות, עַכְשָׁו עכשיו, קָו קו",
  yod: "בִּנְיָן בניין, עִירִיָּה עירייה, יָדַיִם ידיים, יָדַי ידיי, חַיַּי חיי, בַּיִת בית, בְּעָיָה בעיה, מְסֻיָּם מסוים",
  prefixes: "הַיָּם הים, וְיֶלֶד וילד, מִפָּרִיז מפריז, מִלָּה מילה",
  "what is already full": "סִיפּוּר סיפור, תִּקְוָוה תקווה, שולחן שולחן",
};

describe.each(Object.entries(RULES))("%s", (_, pairs) => {
  test.each(pairs.split(", ").map((pair) => pair.split(" ")))("%s is %s", (nikud, plain) => {
    expect(fullSpelling(nikud)).toBe(plain);
  });
});

test("punctuation, digits and Latin stay as they are", () => {
  expect(fullSpelling("בֵּית־סֵפֶר, 3 צִ'יפְּס וְ-NASA (צַהַ\"ל).")).toBe("בית־ספר, 3 צ'יפס ו-NASA (צה\"ל).");
});

test.each([
  ["pool", "בְּרֵכוֹת", "בריכות"],
  ["plan", "תָּכְנִיּוֹת", "תוכניות"],
  ["woman", "אִשְׁתִּי", "אשתי"],
  ["fruit", "פֵּרוֹת", "פירות"],
  ["heart", "לִבִּי", "ליבי"],
  ["jerusalem", "יְרוּשָׁלַיִם", "ירושלים"],
])("the entry %s guides %s", (id, nikud, plain) => {
  const entry = loadDictionary([join(__dirname, "../linking/test-dictionary.tsv")]).find((row) => row.id === id);
  expect(spellForm(entry, { nikud: nikud.normalize(), vowelsAfterStress: 0, grammar: {} })).toBe(plain);
});
