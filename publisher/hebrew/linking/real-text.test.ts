import { join } from "node:path";
import { loadDictionary } from "../../dictionary/load";
import { glossForm } from "../../english/gloss";
import { createAnalyzer } from ".";

const entries = loadDictionary([join(__dirname, "../../../content/dictionary")]);
const { analyze } = createAnalyzer(entries);
const without = (plain) => createAnalyzer(entries.filter((entry) => entry.plain !== plain));

function shown(word) {
  const { entry, grammar } = word.candidates[0];
  return [word.translit, glossForm(entry, entry.definitions[0], grammar)];
}

describe("a verb's rare forms", () => {
  test.each([
    ["חֲתוּכוֹת", "khatukhót", "cut"],
    ["לִרְאוֹתוֹ", "lir'otó", "to see him"],
    ["לְבַקְּרֵנוּ", "levakrénu", "to visit us"],
    ["לְשָׁמְרָהּ", "leshomrá", "to keep her"],
    ["לַהֲבִיאָם", "lahavi'ám", "to bring them"],
    ["לְקַחְתָּהּ", "lekakhtá", "to take her"],
    ["בְּשׁוּבוֹ", "beshuvó", "his returning"],
    ["אֲהַבְתִּיךְ", "ahavtíkh", "I loved you"],
    ["בָּרְכוּנוּ", "barkhúnu", "bless us!"],
    ["יְבָרֶכְךָ", "yevarekhekhá", "will bless you"],
    ["נִתְקַדְּמוּ", "nitkadmú", "they advanced"],
    ["נָשׁוּבָה", "nashúva", "we will return"],
    ["צוֹפִיָּה", "tsofiyá", "watches"],
    ["שְׁלָחַנִי", "shlakháni", "sent me"],
    ["עֲזָבַתְנִי", "azavátni", "left me"],
    ["לִמְּדוֹ", "limdó", "taught him"],
    ["מְצָאוּהוּ", "metsa'úhu", "they found him"],
    ["וַיֹּאמֶר", "vayómer", "said"],
    ["וַיָּקָם", "vayákom", "got up"],
    ["וַיַּגֵּד", "vayagéd", "said"],
    ["וָאֶשְׁמַע", "va'eshmá", "I heard"],
  ])("%s is proposed, but never sure", (text, translit, gloss) => {
    const [word] = analyze(text);
    expect([...shown(word), word.sure]).toEqual([translit, gloss, false]);
  });

  test("a participle that has an entry links to it alone", () => {
    const [{ candidates, sure }] = analyze("נְעוּלָה");
    expect([candidates.map(({ entry }) => entry.pos), sure]).toEqual([["adjective"], true]);
  });

  test("an infinitive is a rival to a rare noun", () => expect(analyze("כְּחַכּוֹת רָחֵל")[0].sure).toBe(false));
});

describe("neighbours", () => {
  test.each([
    ["שִׁנֵּי שׁוּם", 1, "garlic"],
    ["אֵין שׁוּם בְּעָיָה", 1, "no"],
    ["מֵרֹאשׁ הָעֵץ", 0, "head"],
    ["הוֹדִיעוּ מֵרֹאשׁ", 1, "in advance"],
    ["בּוֹא אֶל הַגַּן", 0, "come!"],
    ["הִתְחַנֵּן הַדָּג", 0, "begged"],
  ])("in %s, word %i is %s", (text, at, gloss) => expect(shown(analyze(text)[at])[1]).toBe(gloss));

  test("a name keeps a word that another expression could take", () => {
    const words = analyze("חוֹפֵי הַיָּם הַתִּיכוֹן");
    expect(words.map(({ expression }) => expression?.pos)).toEqual([undefined, "name", "name"]);
  });

  test.each([
    ["רֹאשׁ הָעִיר", "mayor"],
    ["לְרָאשֵׁי הֶעָרִים", "mayor"],
    ["בֶּן הַדּוֹד", "cousin"],
    ["הָרֹאשׁ הֵעִיר", undefined],
    ["הראש העיר", undefined],
  ])("a construct whose two words both take the plural has the article inside: %s", (text, sense) => {
    expect(analyze(text)[0].expression?.definitions[0].split(/[ ,]/)[0]).toBe(sense);
  });

  test.each([
    ["חַוַּת דַּעַת", 0],
    ["בְּרִית מִילָה", 1],
    ["ללא הרף", 1],
  ])("in %s, a word with no entry links to the expression, not to a look-alike", (text, at) => {
    const { candidates, expression } = analyze(text)[at];
    expect(candidates.map(({ entry }) => entry)).toEqual([expression]);
  });

  test("a definition's own article is not glossed twice", () => expect(shown(analyze("הַמִּקְרָא")[0])[1]).toBe("Bible"));

  test("a verb that opens a clause may be a command, and then has no tense", () => {
    expect(analyze("הוֹסִיפוּ מֶלַח")[0].candidates[0].grammar.tense).toBeUndefined();
    expect(analyze("הֵם הוֹסִיפוּ מֶלַח")[1].candidates[0].grammar.tense).toBe("past");
  });
});

describe("a word that the dictionary lacks is not taken for another", () => {
  test.each([
    ["סודה", "סוֹדָה"],
    ["גנן", "גַּנָּן"],
    ["איכותי", "מוּצָר אֵיכוּתִי"],
    ["הקלה", "הֲקָלָה"],
    ["הפצצה", "הַלַּיְלָה הָיְתָה הַפְצָצָה"],
    ["אספה", "אֲסֵפָה"],
    ["נידח", "הַנִּדָּחוֹת"],
  ])("%s in %s", (plain, text) => expect(without(plain).analyze(text).at(-1).sure).toBe(false));

  test("but a sentence that is typed without dageshes throughout stays sure", () => {
    expect(analyze("הַתַלְמִידִים קִיבְּלוּ מַתָנָה").map(({ sure }) => sure)).toEqual([true, true, true]);
  });
});

test.each([
  ["הַצִּפּוֹרִים", "הציפורים", "hatsiporím"],
  ["בִּתִּי", "בתי", "bití"],
  ["בְּמִילְיוֹנֵי", "במיליוני", "bemilyonéi"],
  ['לְאַרְה"ב', 'לארה"ב', "le'artsót habrít"],
  ["תְּשׁוּבָה", "תשובה", "tshuvá"],
  ["לוֹמַר", "לומר", "lomár"],
  ["מוֹרוֹתָיו", "מורותיו", "morotáv"],
  ["נְשׁוֹת", "נשות", "neshót"],
  ["מָעֳסָקִים", "מועסקים", "mo'osakím"],
  ["הָעָבְרוּ", "הועברו", "ho'ovrú"],
  ["הָעֳבַר", "הועבר", "ho'ovár"],
  ["מָעֳמָד", "מועמד", "mo'omád"],
  ["קִיוֹסְק", "קיוסק", "kiyósk"],
  ["לְפַאֲתֵי", "לפאתי", "lefa'atéi"],
])("%s is spelled %s and said %s", (text, plain, translit) => {
  expect(analyze(text)[0]).toMatchObject({ plain, translit, sure: true });
});

describe("a word with a second reading is not sure", () => {
  const sureAt = (text, at) => analyze(text)[at].sure;

  test.each([
    ["a participle", "בחדר מתגוררים", 1, "הם מתגוררים", 1],
    ["an adjective in ־ות", "אטרקטיביות", 0, "הצעות אטרקטיביות", 1],
    ["an adjective in ־ית", "משפחתית", 0, "מסורת משפחתית", 1],
    ["a passive participle", "ידוע", 0, "יָדוּעַ", 0],
    ["a compound", "משטרה-ממשלה", 0, "משטרה, ממשלה", 0],
    ["an odd spelling", "אידיאולוגיה", 0, "אידאולוגיה", 0],
    ["a surname", "מַר זָהָב", 1, "שְׁעוֹן זָהָב", 1],
    ["a name as an object", "רָאִיתִי אֶת כּוֹכָב", 2, "רָאִיתִי כּוֹכָב", 1],
    ["an adjective as a noun", "נִפְגָּשׁוֹת לְדַק", 1, "חוּט דַּק", 1],
    ["a participle as a noun", "בָּא הַמְּטַפֵּס", 1, "הָאִישׁ הַמְּטַפֵּס", 1],
    ["a verb after a preposition", "עִם מְטַפֵּס", 1, "הוּא מְטַפֵּס", 1],
    ["a command", "קוּמִי, אוֹרִי", 1, "רֹאשִׁי", 0],
  ])("%s", (_, open, openAt, settled, settledAt) => {
    expect([sureAt(open, openAt), sureAt(settled, settledAt)]).toEqual([false, true]);
  });

  test.each([
    ["החלשה", "החלשה"],
    ["החזקה", "הַחְזָקָה"],
    ["נמחק", "נִמְחַק"],
  ])("nor is %s in %s, though it has no entry", (plain, text) => {
    expect(without(plain).analyze(text)[0].sure).toBe(false);
  });

  test("a hyphenated compound may take the article in front", () => {
    expect(analyze("היושב-ראש").map(({ expression }) => expression?.plain)).toEqual(["יושב ראש", "יושב ראש"]);
  });

  test("but a loan word is sure with a patah for its kamatz", () => {
    expect(analyze("קַרִיקַטוּרָה")[0]).toMatchObject({ translit: "karikatúra", sure: true });
  });
});

test("חוּץ before מ־ is proposed as except, and is not sure where it could be the noun", () => {
  const outside = (text) => analyze(text).find(({ surface }) => surface === "חוּץ".normalize());
  expect(outside("כֻּלָּם בָּאוּ, חוּץ מִדָּנִי.".normalize()).candidates[0].entry.id).toBe("khuts-except");
  expect(outside("פְּתוּחָה כָּל יוֹם חוּץ מִשַּׁבָּת.".normalize()).candidates[0].entry.id).toBe("khuts-except");
  expect(outside("מְדִינִיּוּת חוּץ מֵהֶעָבָר.".normalize()).sure).toBe(false);
});
