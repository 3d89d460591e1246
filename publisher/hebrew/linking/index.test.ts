import { join } from "node:path";
import fc from "fast-check";
import { loadDictionary } from "../../dictionary/load";
import { createAnalyzer } from ".";

const { analyze } = createAnalyzer(loadDictionary([join(__dirname, "test-dictionary.tsv")]));
const last = (text) => analyze(text).at(-1);
const best = (text) => last(text).candidates[0];
const link = (text) => ({ id: best(text)?.entry.id, sure: last(text).sure });
const expressions = (text) => analyze(text).map(({ expression }) => expression?.id);

describe("nikud", () => {
  test.each([
    ["סֵפֶר", "book"],
    ["סָפַר", "count"],
    ["סַפָּר", "barber"],
    ["סִפֵּר", "tell"],
    ["שָׂם", "put"],
    ["שָׁם", "there"],
  ])("tells %s from its homographs", (word, id) => expect(link(word)).toEqual({ id, sure: true }));

  test.each([
    ["a missing dagesh", "סִפֵר", "tell", "sipér", "סיפר"],
    ["nikud over full spelling", "סִיפֵּר", "tell", "sipér", "סיפר"],
    ["a shuruk for a kubutz", "שׁוּלְחָן", "table", "shulkhán", "שולחן"],
    ["a kubutz and a vav", "שֻׁולְחָן", "table", "shulkhán", "שולחן"],
    ["pointed spelling", "שֻׁלְחָן", "table", "shulkhán", "שולחן"],
    ["no shin dot", "שֻלְחָן", "table", "shulkhán", "שולחן"],
    ["no nikud", "שולחן", "table", "shulkhán", "שולחן"],
    ["a holam for a kamatz katan", "תּוֹכְנִית", "plan", "tokhnít", "תוכנית"],
    ["U+05C7", "תׇּכְנִית", "plan", "tokhnít", "תוכנית"],
    ["partial nikud", "סֵפר", "book", "séfer", "ספר"],
    ["a meteg and an accent", "הָ\u05BDלְכ\u0596וּ", "walk", "halkhú", "הלכו"],
    ["a holam haser for vav", "מִצְו\u05BAת", "commandment", "mitsvót", "מצוות"],
    ["a doubled vav", "מִצְוָוה", "commandment", "mitsvá", "מצווה"],
    ["a precomposed letter", "י\uFB4Bם", "day", "yom", "יום"],
    ["an ASCII geresh", "צִ'יפְּס", "chips", "chips", "צ'יפס"],
    ["an ASCII gershayim", 'לְצה"ל', "idf", "letsáhal", 'לצה"ל'],
    ["a direction mark", "בַּ\u200Fיִת", "house", "báyit", "בית"],
    ["a pausal vowel", "יָחַד", "together", "yákhad", "יחד"],
    ["a pausal verb", "יִכְתֹּבוּ", "write", "yikhtóvu", "יכתובו"],
  ])("copes with %s", (_, word, id, translit, plain) => {
    expect(last(word)).toMatchObject({ translit, plain, sure: true });
    expect(best(word).entry.id).toBe(id);
  });

  test("the order of a letter's marks never matters", () => {
    const sentence = "וּכְשֶׁהָלְכוּ לְבֵית הַסֵּפֶר, סִפְּרוּ שֶׁהַשֻּׁלְחָן שָׁם";
    const shuffled = sentence
      .match(/\P{M}\p{M}*/gu)
      .map(([letter, ...marks]) =>
        fc.shuffledSubarray(marks, { minLength: marks.length }).map((order) => letter + order.join("")),
      );
    fc.assert(
      fc.property(fc.tuple(...shuffled), (letters) => {
        expect(analyze(letters.join(""))).toEqual(analyze(sentence));
      }),
      { seed: 2, numRuns: 50 },
    );
  });

  test("any string of letters and marks is read without an error, and is sure only with a candidate", () => {
    const unit = fc.constantFrom(..."אבהויכלמספרשת\u05B0\u05B4\u05B5\u05B7\u05B8\u05B9\u05BC\u05C2 '\"-1");
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 14 }), (text) =>
        analyze(text).every(({ sure, candidates }) => !sure || candidates.length > 0),
      ),
      { seed: 3, numRuns: 2000 },
    );
  });
});

describe("sure", () => {
  test("is false when the nikud contradicts the entry, and the word is said as typed", () => {
    expect(last("שֻׁלְחִן")).toMatchObject({ sure: false, translit: "shulkhín" });
    expect(best("שֻׁלְחִן").entry.id).toBe("table");
    expect(last("סֶפֶר").sure).toBe(false);
  });

  test("is false for a pausal vowel that is not before a pause", () => {
    expect(analyze("יָחַד הָלְכוּ")[0].sure).toBe(false);
  });

  test.each(["גִּיל", "ספר"])("is false for %s, which has a live rival", (word) => {
    expect(last(word).sure).toBe(false);
    expect(new Set(last(word).candidates.map(({ entry }) => entry.id)).size).toBeGreaterThan(1);
  });

  test("is false for one entry with two pronunciations, each a candidate", () => {
    expect(last("בשולחן").sure).toBe(false);
    expect(
      last("בשולחן")
        .candidates.map(({ translit }) => translit)
        .sort(),
    ).toEqual(["bashulkhán", "beshulkhán"]);
  });

  test("is false for an unknown word, which is still said and spelled", () => {
    expect(last("קִבּוּצִים")).toMatchObject({ candidates: [], sure: false, translit: "kibutsím", plain: "קיבוצים" });
    expect(last("קיבוצים").translit).toBeUndefined();
  });
});

describe("prefixes", () => {
  test.each([
    ["וּבַבַּיִת", "house", "uvabáyit", "ובבית", ["and", "in the"]],
    ["שֶׁתְּסַפֵּר", "tell", "shetesapér", "שתספר", ["that"]],
    ["הַבַּיִת", "house", "habáyit", "הבית", ["the"]],
    ["בְּבַיִת", "house", "beváyit", "בבית", ["in"]],
    ["וּכְשֶׁהָלְכוּ", "walk", "ukhshehalkhú", "וכשהלכו", ["and", "when"]],
    ["שֶׁמֵּהַחֶדֶר", "room", "shemehakhéder", "שמהחדר", ["that", "from", "the"]],
    ["בַּחֲדָרִים", "room", "bakhadarím", "בחדרים", ["in (the)"]],
    ["לִסְפָרִים", "book", "lisfarím", "לספרים", ["to"]],
    ["בִּירוּשָׁלַיִם", "jerusalem", "birushaláyim", "בירושלים", ["in"]],
    ["הַוַּעֲדָה", "committee", "hava'adá", "הוועדה", ["the"]],
    ["הֲכָתַבְתָּ?", "write", "hakhatávta", "הכתבת", ["(asks a question)"]],
    ["הָאָרֶץ", "land", "ha'árets", "הארץ", ["the"]],
    ["הארץ", "land", "ha'árets", "הארץ", ["the"]],
  ])("%s", (word, id, translit, plain, glosses) => {
    expect(last(word)).toMatchObject({ translit, plain, sure: true });
    expect(best(word).entry.id).toBe(id);
    expect(best(word).prefixes.map(({ gloss }) => gloss)).toEqual(glosses);
  });

  test("the parts are written with their nikud", () => {
    const { prefixes, stem } = best("וּכְשֶׁהָלְכוּ");
    expect([...prefixes.map(({ text }) => text), stem]).toEqual(["וּ", "כְשֶׁ", "הָלְכוּ"].map((part) => part.normalize()));
  });

  test.each(["הכתבתי", "בכתבתי", "הספרי", "הובית"])("grammar rules out %s", (word) => {
    expect(last(word).candidates).toEqual([]);
  });

  test.each([
    ['ב"הארץ"', "in", "be"],
    ["ב-2027", "in", "be"],
    ["וּבְ־NASA", "in", "uvé"],
    ["מֵהַ־20", "the", "mehá"],
  ])("%s starts with a prefix of its own", (text, id, translit) => {
    const [prefix] = analyze(text);
    expect([prefix.candidates[0].entry.id, prefix.translit, prefix.sure]).toEqual([id, translit, true]);
  });

  test("a letter that stands alone is no prefix", () => expect(last("חדר ב").sure).toBe(false));
});

describe("grammar", () => {
  test("keeps only what forms that sound alike share", () => {
    expect(last("תִּכְתֹּב").candidates.map(({ grammar }) => grammar)).toEqual([{ tense: "future", number: "sg" }]);
  });

  test("follows the subject", () => {
    expect(best("הִיא תִּכְתֹּב").grammar).toEqual({ tense: "future", person: "3", gender: "f", number: "sg" });
  });

  test("neighbours choose among unvowelled readings", () => {
    expect(best("היא סיפרה").entry.id).toBe("tell");
    expect(analyze("בית הוועדה")[0].translit).toBe("beit");
    expect(last("בית").translit).toBe("báyit");
  });
});

describe("expressions", () => {
  test.each([
    ["בֵּית־סֵפֶר", "school"],
    ["וּלְבֵית הַסֵּפֶר", "school"],
    ["בָּתֵּי הַסֵּפֶר", "school"],
    ["בֵּית סִפְרֵנוּ", "school"],
    ["בבית הספר", "school"],
    ["בְּיוֹם רִאשׁוֹן", "sunday"],
    ["שֶׁתָּשִׂימוּ לֵב", "notice"],
    ["מִתֵּל-אָבִיב", "tel-aviv"],
  ])("%s is one", (text, id) => {
    expect(expressions(text)).toEqual([id, id]);
    expect(analyze(text).map(({ sure }) => sure)).toEqual([true, true]);
  });

  test("each word keeps its own entry, if it has one", () => {
    const ids = (text) => analyze(text).map(({ candidates }) => candidates[0].entry.id);
    expect(ids("בית ספר")).toEqual(["house", "book"]);
    expect(ids("תל אביב")).toEqual(["tel-aviv", "tel-aviv"]);
  });

  test.each(["בַּיּוֹם הָרִאשׁוֹן", "בַּיִת סֵפֶר", "בית, ספר", "בֵּית הַסַּפָּר", "שָׁם לֵב", "שָׂם בַּלֵּב"])("%s is literal", (text) => {
    expect(expressions(text)).toEqual([undefined, undefined]);
  });
});
