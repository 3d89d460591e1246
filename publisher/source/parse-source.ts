import { MAX_SENTENCE_LENGTH } from "@/domain/wire/learner";
import { PublishingError, type Problem } from "../publishing-error";
import { classifyLine, type SourceLine } from "./classify-line";
import { parseAudio, parseChoice, parseWordNote } from "./parse-annotations";
import { parseHeader } from "./parse-header";
import { sentencesOf, type Located, type SourcePicture, type SourceSentence, type SourceText } from "./source-text";

const MAX_SENTENCES = 2000;
const MAX_PICTURES = 50;
const MAX_UNTRANSLATED_LISTED = 5;
export const LINE_BREAK = /\r\n|[\n\r\v\u2028\u2029]/;

/** Takes a file's lines in order. Each belongs to the sentence, word or picture above it. */
class SourceBuilder {
  readonly fields = new Map<string, Located>();
  readonly body: SourceSentence[] = [];
  readonly pictures: SourcePicture[] = [];
  title?: SourceSentence;
  private sentence?: SourceSentence;
  private awaitsTitle = false;
  private afterBlank = false;

  get expectsTranslation(): boolean {
    return this.sentence !== undefined && this.sentence.translation === undefined;
  }

  add(item: SourceLine, line: number): void {
    const followsBlank = this.afterBlank;
    this.afterBlank = item.type === "blank" || item.type === "caption" || (item.type === "comment" && followsBlank);
    switch (item.type) {
      case "header":
        return this.addField(item.name, { line, value: item.value });
      case "title":
        this.addField("title", { line, value: item.value });
        this.awaitsTitle = item.value === "";
        if (!this.awaitsTitle) this.title = this.startSentence(item.value, line, true);
        else this.sentence = undefined;
        return;
      case "hebrew":
        if (this.awaitsTitle && !followsBlank) this.title = this.startSentence(item.value, line, true);
        else this.body.push(this.startSentence(item.value, line, followsBlank || this.body.length === 0));
        this.awaitsTitle = false;
        return;
      case "translation":
      case "english":
        return this.addTranslation(item.value, line);
      case "note":
        this.extendSentence(line).notes.push(parseWordNote(item.value, line));
        return;
      case "unticked":
        this.extendSentence(line);
        return;
      case "ticked":
        return this.addChoice(item.value, line);
      case "audio": {
        const sentence = this.extendSentence(line);
        if (sentence.audio !== undefined) throw new PublishingError(`Line ${sentence.audio.line} gives the audio.`);
        if (item.value !== "") sentence.audio = parseAudio(item.value, line);
        return;
      }
      case "picture":
        this.pictures.push({ line, name: item.value, afterSentenceOrder: this.body.length });
        return;
      case "caption":
        return this.addCaption(item.value);
    }
  }

  private addField(name: string, field: Located): void {
    const earlier = this.fields.get(name);
    if (earlier !== undefined) {
      throw new PublishingError(`Line ${earlier.line} already gives the ${name}. A file holds one article or song.`);
    }
    // A lone sentence above the header is a title without its label.
    if (this.fields.size === 0 && name !== "title" && this.body.length === 1) this.title = this.body.pop();
    if (name === "title" && this.title !== undefined) this.body.unshift(this.title);
    this.fields.set(name, field);
  }

  private startSentence(text: string, line: number, startsParagraph: boolean): SourceSentence {
    return (this.sentence = { line, lastLine: line, text, startsParagraph, notes: [] });
  }

  private extendSentence(line: number): SourceSentence {
    if (this.sentence === undefined) throw new PublishingError("This line belongs under a Hebrew sentence.");
    this.sentence.lastLine = line;
    return this.sentence;
  }

  private addTranslation(text: string, line: number): void {
    if (this.sentence === undefined && (text === "" || this.awaitsTitle)) return;
    if (this.sentence === undefined || (this.sentence.translation ?? "") !== "") {
      throw new PublishingError(
        `"${text.slice(0, 40)}" is not a known field, and no Hebrew sentence above it needs a translation. ` +
          "Keep each translation on one line, and start a comment with #.",
      );
    }
    this.extendSentence(line).translation = text;
  }

  private addChoice(value: string, line: number): void {
    const note = this.extendSentence(line).notes.at(-1);
    if (note === undefined) throw new PublishingError("A box belongs under a starred word.");
    if (note.choice !== undefined) throw new PublishingError(`Line ${note.choice.line} is ticked too. Tick one box.`);
    note.choice = parseChoice(value, line);
  }

  private addCaption(caption: string): void {
    const picture = this.pictures.at(-1);
    if (picture === undefined || picture.caption !== undefined) {
      throw new PublishingError('A caption belongs under a "Picture:" line.');
    }
    picture.caption = caption;
  }
}

function* omissionsIn(source: SourceText): Generator<Problem> {
  if (source.title === undefined) yield { line: 1, message: 'The title is missing. Write it after "Title:".' };
  if (source.body.length === 0) yield { line: 1, message: "The file has no Hebrew sentences." };
  const untranslated = sentencesOf(source).filter(({ translation = "" }) => translation === "");
  const listed = untranslated.length > MAX_UNTRANSLATED_LISTED ? untranslated.slice(0, 1) : untranslated;
  const others = untranslated.length > listed.length ? `, and so do ${untranslated.length - 1} more sentences` : "";
  for (const { line } of listed) yield { line, message: `This needs its translation on the next line${others}.` };
  for (const { line, caption = "" } of source.pictures) {
    if (caption === "") yield { line, message: 'This picture needs a "Caption:" line under it.' };
  }
}

/** `fixedFields` stand in for header fields, as the date does for the samples. */
export function parseSource(
  text: string,
  fixedFields: Record<string, string> = {},
): { source: SourceText; problems: Problem[] } {
  const builder = new SourceBuilder();
  const problems: Problem[] = [];
  text.split(LINE_BREAK).forEach((typed, index) => {
    try {
      if (typed.trim().length > MAX_SENTENCE_LENGTH) {
        throw new PublishingError(`This line is over ${MAX_SENTENCE_LENGTH} characters. Put each sentence on its own.`);
      }
      builder.add(classifyLine(typed, builder.expectsTranslation), index + 1);
    } catch (error) {
      if (!(error instanceof PublishingError)) throw error;
      problems.push({ line: index + 1, message: error.message });
    }
  });

  const { fields, title, body, pictures } = builder;
  const [extraSentence] = body.splice(MAX_SENTENCES);
  const [extraPicture] = pictures.splice(MAX_PICTURES);
  if (extraSentence) problems.push({ line: extraSentence.line, message: `The limit is ${MAX_SENTENCES} sentences.` });
  if (extraPicture) problems.push({ line: extraPicture.line, message: `The limit is ${MAX_PICTURES} pictures.` });
  for (const [name, value] of Object.entries(fixedFields)) fields.set(name, { line: 1, value });
  const source = { header: parseHeader(fields, problems), title, body, pictures, fieldNames: new Set(fields.keys()) };
  return { source, problems: [...problems, ...omissionsIn(source)] };
}
