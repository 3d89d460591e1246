import { testEntry } from "@/tests/support/dictionary-entry";
import { inflect } from ".";

const words = (text) => text.normalize("NFC").trim().split(/\s+/);
const withStress = ({ nikud, vowelsAfterStress }) => nikud + "<".repeat(vowelsAfterStress);
const formsOf = (cells, wanted = (form) => !form.secondary) => inflect(testEntry(cells)).filter(wanted).map(withStress);
const noun = (lemma, translit, cells = {}) => ({ pos: "noun", lemma, translit, ...cells });

test("every form of a noun", () => {
  const cells = { plural: "דְּבָרִים", construct: "דְּבַר", "plural construct": "דִּבְרֵי" };
  expect(formsOf(noun("דָּבָר", "davár", cells))).toEqual(
    words(`
      דָּבָר דְּבַר דְּבָרִי דְּבָרְךָ דְּבָרֵךְ דְּבָרוֹ דְּבָרָהּ דְּבָרֵנוּ< דְּבַרְכֶם דְּבַרְכֶן דְּבָרָם דְּבָרָן
      דְּבָרִים דִּבְרֵי דְּבָרַי דְּבָרֶיךָ< דְּבָרַיִךְ< דְּבָרָיו דְּבָרֶיהָ< דְּבָרֵינוּ< דִּבְרֵיכֶם דִּבְרֵיכֶן דִּבְרֵיהֶם דִּבְרֵיהֶן`),
  );
});

// prettier-ignore
test.each([
  ["segolate", noun("סֵפֶר", "séfer", { plural: "סְפָרִים", my: "סִפְרִי" }), "סֵפֶר< סְפָרִים סִפְרוֹ סִפְרְךָ"],
  ["guttural segolate", noun("נַעַר", "ná'ar", { my: "נַעֲרִי" }), "נַעַר< נַעֲרוֹ נַעַרְךָ"],
  ["furtive patah", noun("רוּחַ", "rúakh", { plural: "רוּחוֹת" }), "רוּחַ רוּחֲךָ רוּחוֹתֵינוּ<"],
  ["feminine", noun("תִּקְוָה", "tikvá", { plural: "תִּקְווֹת" }), "תִּקְוַת תִּקְוָתֵנוּ< תִּקְוַתְכֶם תִּקְווֹתֵיהֶם"],
  ["segolate construct", noun("מִשְׁפָּחָה", "mishpakhá", { construct: "מִשְׁפַּחַת" }), "מִשְׁפַּחַת< מִשְׁפַּחְתּוֹ"],
  ["construct that looks segolate", noun("מוֹפָע", "mofá", { construct: "מוֹפַע" }), "מוֹפַע"],
  ["construct that is segolate", noun("כָּתֵף", "katéf", { construct: "כֶּתֶף" }), "כֶּתֶף<"],
  ["lost tsere", noun("שׁוֹמֵר", "shomér", { plural: "שׁוֹמְרִים" }), "שׁוֹמְרִי שׁוֹמֶרְךָ"],
  ["short stem", noun("שֵׁם", "shem", { my: "שְׁמִי" }), "שְׁמוֹ שִׁמְךָ"],
  ["stem in a vowel", noun("אָב", "av", { construct: "אֲבִי", my: "אָבִי" }), "אָבִיךָ< אָבִיו אָבִיהָ< אֲבִיהֶם"],
  ["segol he", noun("מַעֲשֶׂה", "ma'asé"), "מַעֲשֵׂה מַעֲשֵׂהוּ<"],
  ["consonant yod", noun("שִׁנּוּי", "shinúy"), "שִׁנּוּיוֹ"],
  ["plural in the dual's shape", noun("עַיִן", "áyin", { plural: "עֵינַיִם" }), "עַיִן< עֵינַיִם< עֵינֵי עֵינָיו"],
  ["dual", noun("יוֹם", "yom", { plural: "יָמִים", exceptions: "dual=יוֹמַיִם" }), "יָמִים יוֹמַיִם< יוֹמוֹ"],
  ["shortened holam", noun("חֹדֶשׁ", "khódesh", { my: "חָדְשִׁי" }), "ח\u05C7דְשׁוֹ"],
  ["kamatz katan", noun("חָכְמָה", "khokhmá", { plural: "חָכְמוֹת" }), "ח\u05C7כְמָה ח\u05C7כְמַת ח\u05C7כְמוֹת"],
  ["loan word", noun("סְטוּדֶנְט", "studént", { plural: "סְטוּדֶנְטִים", feminine: "סְטוּדֶנְטִית", stress: "fixed" }), "סְטוּדֶנְטִים< סְטוּדֶנְטִית< סְטוּדֶנְטִיּוֹת<<"],
  ["person", noun("יֶלֶד", "yéled", { plural: "יְלָדִים", feminine: "יַלְדָּה" }), "יַלְדָּה יְלָדוֹת"],
  ["expression", noun("בֵּית סֵפֶר", "beit séfer", { plural: "בָּתֵּי סֵפֶר" }), "בָּתֵּי_סֵפֶר<"],
])("%s", (_, cells, expected) => {
  expect(formsOf(cells)).toEqual(expect.arrayContaining(words(expected).map((form) => form.replace("_", " "))));
});

test("a stem that the entry does not give is not guessed", () => {
  expect(formsOf(noun("שֶׁקֶט", "shéket", { plural: "-" }), () => true)).toEqual(words("שֶׁקֶט<"));
});

test("a noun that is only plural has no singular", () => {
  const forms = inflect(testEntry(noun("חַיִּים", "khayím", { plural: "חַיִּים" })));
  expect(new Set(forms.map(({ grammar }) => grammar.number))).toEqual(new Set(["pl"]));
  expect(forms.map(withStress)).toEqual(expect.arrayContaining(words("חַיֵּי חַיָּיו")));
});

test("a variant with nikud is a hidden form of the lemma, and one without is no form", () => {
  const there = { pos: "adverb", lemma: "שָׁם", translit: "sham", exceptions: "variant=שָׁמָּה; variant=שמה" };
  expect(formsOf(there, ({ secondary }) => secondary)).toEqual(words("שָׁמָּה<"));
});

test.each([
  ["גָּדוֹל", "gadól", { plural: "גְּדוֹלִים", feminine: "גְּדוֹלָה" }, "גָּדוֹל גְּדוֹלִים גְּדוֹלָה גְּדוֹלוֹת"],
  ["אַחֵר", "akhér", { plural: "אֲחֵרִים", feminine: "אַחֶרֶת" }, "אַחֵר אֲחֵרִים אַחֶרֶת< אֲחֵרוֹת"],
  ["דָּתִי", "datí", {}, "דָּתִי דָּתִיִּים דָּתִית דָּתִיּוֹת"],
  ["פּוֹלִיטִי", "políti", {}, "פּוֹלִיטִי< פּוֹלִיטִיִּים<< פּוֹלִיטִית< פּוֹלִיטִיּוֹת<<"],
])("the adjective %s", (lemma, translit, cells, expected) => {
  expect(formsOf({ pos: "adjective", lemma, translit, ...cells })).toEqual(words(expected));
});

// prettier-ignore
test.each([
  ["אַחֲרֵי", "akharéi", { my: "אַחֲרַי" }, "אַחֲרַי אַחֲרֶיךָ< אַחֲרַיִךְ< אַחֲרָיו אַחֲרֶיהָ< אַחֲרֵינוּ< אַחֲרֵיכֶם אַחֲרֵיכֶן אַחֲרֵיהֶם אַחֲרֵיהֶן"],
  ["אֵצֶל", "étsel", { my: "אֶצְלִי" }, "אֶצְלִי אֶצְלְךָ אֶצְלֵךְ אֶצְלוֹ אֶצְלָהּ אֶצְלֵנוּ< אֶצְלְכֶם אֶצְלְכֶן אֶצְלָם אֶצְלָן"],
  ["מִן", "min", { exceptions: "1s=מִמֶּנִּי; 2ms=מִמְּךָ; 3ms=מִמֶּנּוּ; 3fs=מִמֶּנָּה" }, "מִמֶּנִּי< מִמְּךָ מִמֶּנּוּ< מִמֶּנָּה<"],
])("the preposition %s", (lemma, translit, cells, expected) => {
  expect(formsOf({ pos: "preposition", lemma, translit, ...cells }, ({ grammar }) => grammar.suffix)).toEqual(words(expected));
});
