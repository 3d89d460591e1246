import type { SourceSentence } from "@/domain/wire/learner";
import type { Entry } from "@/lib/db/content/records";

export interface ExportedWord {
  id: string;
  entry: Entry;
  source: SourceSentence | null;
}

/** The id lets a second import update each note, and keeps two words that are spelled alike apart. */
const HEADERS = [
  "#separator:Tab",
  "#html:true",
  "#notetype:Basic",
  "#deck:Hebrew Learning",
  "#tags:hebrew-learning",
  "#columns:Front\tBack\tId",
  "#guid column:3",
];

/** Leaves nothing that means more than text to HTML, to Anki's [sound:…] tags, to a column or to a spreadsheet. */
function asText(text: string): string {
  return text.replace(/\s+/g, " ").replace(/[&<>"[=+@]/g, (character) => `&#${character.charCodeAt(0)};`);
}

// Every field opens with a tag, so a spreadsheet cannot take one for a formula, nor Anki a row for a comment.
const english = (html: string) => `<div>${html}</div>`;
const hebrew = (html: string) => `<div dir=rtl lang=he>${html}</div>`;

function example({ nikud, translation }: SourceSentence): string {
  const sentence = `${asText(nikud.before)}<b>${asText(nikud.word)}</b>${asText(nikud.after)}`;
  return `<br>${hebrew(sentence)}${english(asText(translation))}`;
}

function row({ id, entry, source }: ExportedWord): string {
  const back = [
    english(asText(entry.definitions.join("; "))),
    english(`<i>${asText(entry.translit)}</i>`),
    hebrew(asText(entry.lemmaPlain)),
    source === null ? "" : example(source),
  ];
  return [hebrew(asText(entry.lemmaNikud)), back.join(""), id].join("\t");
}

/** A text file for File → Import in Anki 2.1.54 or later: https://docs.ankiweb.net/importing/text-files.html */
export function ankiFile(words: readonly ExportedWord[]): string {
  return [...HEADERS, ...words.map(row), ""].join("\n");
}
