import { cleanHebrew } from "@/domain/nikud";
import { HEADER_FIELDS } from "./parse-header";

const BODY_FIELDS = ["title", "translation", "hebrew", "audio", "picture", "caption"] as const;
const FIELD_ALIASES = new Map([
  ["title translation", "translation"],
  ["english title", "translation"],
  ["image", "picture"],
  ["type", "kind"],
]);
const FIELD = /^([a-z][a-z ]*?) ?: ?(.*)$/i;
const BOX = /^(?:- )?\[ ?([xv✓✔ס]?) ?\] ?(.*)$/i;

export type SourceLine =
  | { type: "blank" | "comment" | "unticked" }
  | { type: "header"; name: string; value: string }
  | { type: (typeof BODY_FIELDS)[number] | "english" | "note" | "ticked"; value: string };

function wordCount(text: string, word: RegExp): number {
  return text.match(word)?.length ?? 0;
}

/** A sentence may name NASA, and a translation may quote a Hebrew word. */
function isHebrew(text: string, expectsTranslation: boolean): boolean {
  const hebrewWords = wordCount(text, /[א-ת]\S*/g);
  return hebrewWords > 0 && (!expectsTranslation || hebrewWords >= wordCount(text, /[a-z]\S*/gi));
}

export function classifyLine(typed: string, expectsTranslation: boolean): SourceLine {
  const text = cleanHebrew(typed)
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  if (!/[\p{L}\p{N}]/u.test(text)) return { type: "blank" };
  if (/^#( |[^\d])/.test(text)) return { type: "comment" };
  if (text.startsWith("*")) return { type: "note", value: text.slice(1).trim() };

  const [, tick, choice] = BOX.exec(text) ?? [];
  if (choice !== undefined) return tick === "" ? { type: "unticked" } : { type: "ticked", value: choice };

  const [, label = "", value = ""] = FIELD.exec(text) ?? [];
  const name = FIELD_ALIASES.get(label.toLowerCase()) ?? label.toLowerCase();
  const bodyField = BODY_FIELDS.find((field) => field === name);
  if (bodyField !== undefined) return { type: bodyField, value };
  if (HEADER_FIELDS.includes(name)) return { type: "header", name, value };
  return { type: isHebrew(text, expectsTranslation) ? "hebrew" : "english", value: text };
}
