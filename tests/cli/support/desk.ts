import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { openLibrary } from "@/publisher/library";
import { readManuscript } from "@/publisher/manuscript";

/** A dictionary of a few words, so that these tests do not move with the real one. */
export const SMALL_CONTENT = join(__dirname, "..", "content");

export const header = (date = "2027-01-06", extra = "") =>
  `Title: הַסֵּפֶר\nTranslation: The Book\nKind: article\nLevel: 1\nDate: ${date}\n${extra}\n`;

/** A teacher's folder, fresh for each test. */
export function setUpDesk() {
  const desk = {
    folder: "",
    path: (name) => join(desk.folder, name),
    write(name, content) {
      mkdirSync(dirname(desk.path(name)), { recursive: true });
      writeFileSync(desk.path(name), content);
      return desk.path(name);
    },
    library: () => openLibrary({ contentDir: SMALL_CONTENT, ownDir: desk.path("library") }),
    read: (text, name = "text.txt") => readManuscript(desk.write(name, text), desk.library()),
  };
  beforeEach(() => {
    desk.folder = mkdtempSync(join(tmpdir(), "publisher-"));
  });
  afterEach(() => rmSync(desk.folder, { recursive: true, force: true }));
  return desk;
}
