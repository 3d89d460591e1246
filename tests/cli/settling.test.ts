import { isReady } from "@/publisher/manuscript";
import { describeFindings } from "@/publisher/report";
import { withProposals } from "@/publisher/source/write-proposals";
import { header, setUpDesk } from "./support/desk";

const desk = setUpDesk();
const read = (body) => desk.read(header() + body);
const links = (manuscript, order = 1) => manuscript.sentences[order].words.map(({ link }) => link);
const entryIds = (manuscript, order) => links(manuscript, order).map((link) => link?.entry?.id);
const proposed = ({ text, source, questions }) => withProposals(text, source, questions);

describe("an open word", () => {
  const body = "הַיֶּלֶד כָּתַב אוֹת.\nThe child wrote a signal.\n";

  test("is listed by file and line, and the translation orders its candidates", () => {
    expect(describeFindings(read(body))).toEqual([
      [
        `${desk.path("text.txt")}:7: ambiguous word: אוֹת`,
        "    proposed  ot-signal: signal",
        "          or  ot-letter: letter",
        "          or  ot-signal: medal",
        "          or  no entry | say ot",
      ].join("\n"),
    ]);
    expect(read(body.replace("signal", "letter")).questions[0].options[0]).toBe("ot-letter: letter");
  });

  test("stays open under written proposals until a box is ticked", () => {
    const written = desk.read(proposed(read(body)));
    expect(written.questions).toMatchObject([{ noteLine: 9 }]);
    expect(proposed(written)).toBe(written.text);

    const ticked = desk.read(written.text.replace("[ ] ot-signal: medal", "[X] ot-signal: medal"));
    expect(isReady(ticked)).toBe(true);
    expect(links(ticked)[2]).toMatchObject({ entry: { id: "ot-signal" }, meaning: "medal", translit: "ot" });
  });

  test("is settled by the publisher's own entry", () => {
    const text = "גָּמָל\nA camel\n";
    expect(read(text).questions[0].options).toEqual(["no entry | say gamál"]);
    desk.write(
      "library/dictionary.tsv",
      "id\tlemma\tplain\ttranslit\tpos\tdefinitions\tfrequency\tgender\tplural\n" +
        "gamal-camel\tגָּמָל\tגמל\tgamál\tnoun\tcamel\t4\tm\tגְּמַלִּים\n",
    );
    expect(entryIds(read(text))).toEqual(["gamal-camel"]);
  });
});

test("proposals keep the file's line ends, and add labels for what it lacks", () => {
  expect(proposed(desk.read("סֵפֶר\r\n")).split("\r\n")).toEqual([
    ...["Title: ", "Translation: ", "Kind: ", "Level: ", "Date: ", ""],
    ...["סֵפֶר", "Translation: ", ""],
  ]);
});

test("numbers and Latin words wait for their reading", () => {
  const body = "NASA 23 5% סֵפֶר\nNASA 23 5% book\n";
  expect(read(body).questions.map(({ options }) => options)).toEqual([
    ["no entry | say nása"],
    ["no entry | say esrím veshalósh", "no entry | say esrím veshloshá"],
    ["no entry | say khamésh akhúz", "no entry | say khamishá akhúz"],
  ]);
  const settled = read(`${body}* NASA\n[x] say nAsa\n* 23\n[x] no entry, say עֶשְׂרִים\n* 5\n[x] say khamesh akhuz\n`);
  expect(links(settled).map((link) => link?.translit)).toEqual(["nása", "esrím", undefined, "séfer"]);
  expect(settled.problems).toEqual([{ line: 14, message: expect.stringContaining("with the stress marked") }]);
});

test("an abbreviation is said as its entry has it, unless the publisher says otherwise", () => {
  const said = (choice) => links(read(`ק"מ\nkm\n* ק"מ\n[x] ${choice}\n`))[0];
  expect(said("kilometer-km")).toMatchObject({ translit: "kilométer" });
  expect(said("kilometer-km | say kilométrim")).toMatchObject({
    entry: { id: "kilometer-km" },
    translit: "kilométrim",
  });
});

test("readings that differ in tense name it, and can be ticked as they stand", () => {
  desk.write(
    "library/dictionary.tsv",
    "id\tlemma\tplain\ttranslit\tpos\tdefinitions\troot\tbinyan\tpresent\tfuture\tinfinitive\n" +
      "shar-sing\tשָׁר\tשר\tshar\tverb\tto sing\tש-י-ר\tpaal\tשָׁר\tיָשִׁיר\tלָשִׁיר\n",
  );
  const written = proposed(read("שָׁרָה\nLa la\n"));
  for (const [translit, tense] of [
    ["shára", "past"],
    ["shará", "present"],
  ]) {
    const choice = `shar-sing: to sing | say ${translit} (${tense})`;
    const ticked = desk.read(written.replace(`[ ] ${choice}`, `[x] ${choice}`));
    expect(links(ticked)[0]).toMatchObject({ translit, forms: [{ grammar: { tense } }] });
  }
});

test("a link that the translation speaks against is asked about", () => {
  const rare = "sefer-scroll\tסֵפֶר\tספר\tséfer\tnoun\tscroll\t4\tm\tסְפָרִים";
  desk.write(
    "library/dictionary.tsv",
    `id\tlemma\tplain\ttranslit\tpos\tdefinitions\tfrequency\tgender\tplural\n${rare}\n`,
  );
  expect(entryIds(read("הַסֵּפֶר\nThe book\n"))).toEqual(["sefer-book"]);
  expect(read("הַסֵּפֶר\nThe scroll\n").questions[0].options[0]).toBe("sefer-scroll: scroll");
});

test("a choice holds for one occurrence, its sentence, a repeated line or the whole file", () => {
  const line = "אוֹת עַל אוֹת\nOne on another\n";
  const numbered = read(`${line}* אות (2)\n[x] ot-signal\n* אוֹת\n[x] ot-letter\n${line}אוֹת\nOne\n`);
  expect(entryIds(numbered, 1)).toEqual(["ot-letter", "al-on", "ot-signal"]);
  expect(entryIds(numbered, 2)).toEqual(["ot-letter", "al-on", "ot-signal"]);
  expect(entryIds(numbered, 3)).toEqual([undefined]);
  expect(entryIds(read(`${line}אוֹת\nOne\n* אוֹת (everywhere)\n[x] ot-letter\n`))).toEqual([
    "ot-letter",
    "al-on",
    "ot-letter",
  ]);
});

test("a name is asked about once", () => {
  expect(read("דָּנִי כָּתַב.\nDani wrote.\nסֵפֶר עַל דָּנִי.\nA book about Dani.\n").questions).toMatchObject([
    { scope: "everywhere" },
  ]);
});

test("a sure link or expression can be overridden", () => {
  const body = "בֵּית סֵפֶר\nA school\n";
  const expressions = (manuscript) => manuscript.sentences[1].words.map(({ expression }) => expression?.id);
  expect(expressions(read(body))).toEqual(["beit-sefer-school", "beit-sefer-school"]);

  const overridden = read(`${body}* בֵּית סֵפֶר\n[x] no expression\n* סֵפֶר\n[x] no entry\n`);
  expect(expressions(overridden)).toEqual([undefined, undefined]);
  expect(links(overridden)).toMatchObject([{ entry: { id: "bayit-house" } }, { entry: undefined, translit: "séfer" }]);
});

test.each([
  ["The child wrote poems.", "poem"],
  ["The child wrote a song.", "song"],
  ["The child wrote a song, or a poem.", undefined],
  ["The child wrote a verse.", undefined],
])('with the translation "%s" the sense of שִׁיר is %s', (translation, meaning) => {
  expect(links(read(`הַיֶּלֶד כָּתַב שִׁיר.\n${translation}\n`))[2].meaning).toBe(meaning);
});

test('a word as common as "about" is no evidence against a sense that leaves no trace', () => {
  expect(links(read("סֵפֶר עַל שֻׁלְחָן\nIt is about a book on a table\n"))[1].meaning).toBeUndefined();
});

test.each([
  ["* סֵפֶר\n[x] sefer-boook", 10, 'no entry "sefer-boook"'],
  ["* סֵפֶר\n[x] sefer-book: novel", 10, "which has: book"],
  ["* יֶלֶד\n[x] yeled-child", 9, "The sentence above has no יֶלֶד"],
  ["* סֵפֶר\n[x] sefer-book\n[x] no entry", 11, "Tick one box"],
  ["* סֵפֶר\n[x] no entry | say", 10, "Write how the word is read"],
])("%j is a problem", (note, line, message) => {
  expect(read(`סֵפֶר\nA book\n${note}\n`).problems).toEqual([{ line, message: expect.stringContaining(message) }]);
});

test("a text of 3,000 words is read", () => {
  const manuscript = read(Array.from({ length: 600 }, (_, at) => `הַיֶּלֶד כָּתַב סֵפֶר עַל שֻׁלְחָן.\nLine ${at}.\n`).join(""));
  expect(isReady(manuscript)).toBe(true);
  expect(manuscript.sentences).toHaveLength(601);
});
