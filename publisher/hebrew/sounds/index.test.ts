import { join } from "node:path";
import { loadDictionary } from "../../dictionary/load";
import { transliterate, transliterateForm } from ".";

const RULES = {
  "final stress": "שָׁלוֹם shalóm, יִשְׂרָאֵל yisra'él, כָּתַב katáv, בָּחַר bakhár, יָפֶה yafé, דָּג dag",
  segolates: "בֹּקֶר bóker, סֵפֶר séfer, רַכֶּבֶת rakévet, פֶּרַח pérakh, נַעַר ná'ar, בַּיִת báyit, נֹעַר nó'ar, קֹשִׁי kóshi",
  "verb endings":
    "כָּתַבְתִּי katávti, כָּתַבְנוּ katávnu, קָנִיתָ kaníta, כְּתַבְתֶּם ktavtém, הִסְבִּירָה hisbíra, יַסְבִּירוּ yasbíru, יָדַעְתִּי yadá'ti",
  "duals and suffixes": "יָדַיִם yadáyim, עָלֶיךָ alékha, עָלָיו aláv, עָלֵינוּ aléinu, אַרְצֵנוּ artsénu, יָדַי yadáy",
  "furtive patah": "רוּחַ rúakh, שָׁבוּעַ shavúa, גָּבוֹהַּ gavóa",
  shva: "כְּפָר kfar, יְלָדִים yeladím, תְּאֵנָה te'ená, יִכְתְּבוּ yikhtevú, דִּבְּרוּ dibrú, סוֹלְלָה solelá, הַמְּדִינָה hamediná, הַמְלָצָה hamlatsá, מַעְגָּל ma'agál, בְּגַרְמוּשׁ begarmúsh",
  "kamatz katan":
    "חָכְמָה khokhmá, תָּכְנִית tokhnít, צָהֳרַיִם tsohoráyim, וּבְכָל uvekhól, שָׁמְרָה shamrá, שָׁמְרוּ shamrú, הָרְחוֹב harkhóv, מִכָּל mikól, מְכָל mekhál",
  "loan words":
    "דֵּמוֹקְרַטְיָה demokrátya, אֵנֶרְגְּיָה enérgya, פּוֹלִיטִיקָה polítika, בָּנָנָה banána, לִיטֶר líter, קַקְטוּס káktus, גְּלוֹבָּלִי globáli, ג׳ִירָפָה jiráfa, צִ'יפְּס chips, זָ׳קֵט zhakét, מַנְדָּרִינִית mandarínit, טְרַקְטוֹר tráktor, לוֹבְּסְטֶר lóbster, מוֹנְדְּיָאל mondyál",
  "foreign endings":
    "אוּרַנְיוּם urányum, אוֹפְּטִימוּם óptimum, סַנְקְצִיָּה sánktsiya, אֶתוֹס étos, פּוּדִינְג púding, דֶּנִית dénit, סְטָטִי státi, פַּנְדָּה pánda",
  "foreign names": "גְּרֶנְלַנְד grénland, הַמְבּוּרְג hámburg, וִילְסוֹן vílson, רַבִּינוֹבִיץ׳ rabinóvich, גָּאנָה gána",
  "words that only look foreign": "מִשְׁפָּטִי mishpatí, עוֹלָמִי olamí, מָטוֹס matós, מִטְרִיָּה mitriyá, בַּעְיָה ba'ayá",
  "older forms": "וַיְדַבֵּר vayedabér, וַיְהִי vayehí, וַיִּבֶן vayíven, מִצְרַיְמָה mitsráyma, תֹּהוּ tóhu, שְׁלָחוּנִי shlakhúni",
  "nikud over full spelling": "סִיפּוּר sipúr, תִּקְוָוה tikvá, בִּנְיָין binyán, תָּוכְנִית tokhnít, מִצְווֹת mitsvót",
  "sounds that would merge": "הִזְהִיר hiz'hír, מִצְהָר mits'hár, תְּשׁוּבָה tshuvá, הִתְסִיס hit'sís",
};

describe.each(Object.entries(RULES))("%s", (_, pairs) => {
  test.each(pairs.split(", ").map((pair) => pair.split(" ")))("%s is %s", (nikud, translit) => {
    expect(transliterate(nikud)).toBe(translit);
  });
});

test("a given stress overrides the rules", () => {
  expect([transliterate("בִּירָה", 0), transliterate("בִּירָה", 1)]).toEqual(["birá", "bíra"]);
});

test("several words are said one by one", () => expect(transliterate("בֵּית־סֵפֶר טוֹב")).toBe("beit séfer tov"));

test.each([
  ["plan", "תָּכְנִיּוֹת", 0, "tokhniyót"],
  ["telephone", "טֶלֶפוֹנִים", 3, "télefonim"],
  ["garment", "בְּגָדִים", 0, "bgadím"],
  ["idf", "צה״ל", 0, "tsáhal"],
  ["school", "בָּתֵּי סֵפֶר", 1, "batéi séfer"],
])("the entry %s guides %s", (id, nikud, vowelsAfterStress, translit) => {
  const entry = loadDictionary([join(__dirname, "../linking/test-dictionary.tsv")]).find((row) => row.id === id);
  expect(transliterateForm(entry, { nikud: nikud.normalize(), vowelsAfterStress, grammar: {} })).toBe(translit);
});
