import { israelDay, latestWeekday } from "@/domain/calendar";

const lexeme = (id, lemmaNikud, lemmaPlain, translit, pos, definition) => ({
  id,
  lemmaNikud,
  lemmaPlain,
  translit,
  pos,
  definitions: [definition],
  audioUrl: `/media/${id}.mp3`,
});

/** Each word is [with nikud, plain, lexeme id]. */
function line(itemId, order, translation, words) {
  const id = `${itemId}.${order}`;
  const text = (spelling) => `${words.map((word) => word[spelling]).join(" ")}.`;
  return {
    sentence: { id, itemId, order, textNikud: text(0), textPlain: text(1), translation, audioUrl: `/media/${id}.mp3` },
    tokens: words.map(([surfaceNikud, surfacePlain, lexemeId], index) => ({
      id: `${id}.${index}`,
      sentenceId: id,
      order: index,
      surfaceNikud,
      surfacePlain,
      after: index === words.length - 1 ? "." : " ",
      lexemeId,
      audioUrl: `/media/${id}.${index}.mp3`,
    })),
  };
}

/** A small article and song, dated so that Today shows them. */
export function fixtureContent() {
  const header = { publishDate: latestWeekday(israelDay(new Date())), level: 1, updatedAt: new Date().toISOString() };
  const lines = [
    line("letter", 1, "The boy wrote at the table.", [
      ["הַיֶּלֶד", "הילד", "yeled-boy"],
      ["כָּתַב", "כתב", "katav-write"],
      ["לְיַד", "ליד", undefined],
      ["הַשֻּׁלְחָן", "השולחן", "shulkhan-table"],
    ]),
    line("hello", 1, "Hello, boy.", [
      ["שָׁלוֹם", "שלום", "shalom-peace"],
      ["יֶלֶד", "ילד", "yeled-boy"],
    ]),
    line("hello", 2, "Hello, table.", [
      ["שָׁלוֹם", "שלום", "shalom-peace"],
      ["שֻׁלְחָן", "שולחן", "shulkhan-table"],
    ]),
  ];
  const form = (tense, person, formNikud) => ({
    lexemeId: "katav-write",
    tense,
    person,
    gender: "-",
    number: "sg",
    formNikud,
    audioUrl: `/media/katav-${tense}.mp3`,
  });

  return {
    items: [
      { ...header, id: "letter", kind: "article", title: "הַמִּכְתָּב", titleTranslation: "The letter" },
      { ...header, id: "hello", kind: "song", title: "שִׁיר בֹּקֶר", titleTranslation: "Morning song" },
    ],
    sentences: lines.map(({ sentence }) => sentence),
    tokens: lines.flatMap(({ tokens }) => tokens),
    images: [],
    lexemes: [
      lexeme("yeled-boy", "יֶלֶד", "ילד", "yéled", "noun", "boy, child"),
      lexeme("katav-write", "כָּתַב", "כתב", "katáv", "verb", "to write"),
      lexeme("shulkhan-table", "שֻׁלְחָן", "שולחן", "shulkhán", "noun", "table, desk"),
      lexeme("shalom-peace", "שָׁלוֹם", "שלום", "shalóm", "noun", "peace, hello"),
    ],
    conjugations: [form("past", "1", "כָּתַבְתִּי"), form("future", "1", "אֶכְתֹּב")],
  };
}
