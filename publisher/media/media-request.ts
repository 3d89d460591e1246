import { createHash } from "node:crypto";
import type { Recording } from "../speech/recording";
import type { Utterance } from "../speech/voice";

export interface SpeechRequest {
  type: "speech";
  utterance: Utterance;
}

export interface RecordingRequest extends Recording {
  type: "recording";
  /** Of the file's content, so that a new take under the old name is noticed. */
  digest: string;
}

export interface PictureRequest {
  type: "picture";
  /** A file's content, or an icon as SVG. */
  bytes: Buffer;
  name: string;
  maxPixels: number;
}

/** Everything that a media file is made from. */
export type MediaRequest = SpeechRequest | RecordingRequest | PictureRequest;

export function digestOf(content: string | Uint8Array): string {
  return createHash("sha256").update(content).digest("hex");
}

/** Raise this when the same request starts to give a different file. */
const PROCESSING_VERSION = 1;

function ingredientsOf(request: MediaRequest, voiceName: string): unknown[] {
  switch (request.type) {
    case "speech":
      return [voiceName, request.utterance];
    case "recording":
      return [request.digest, request.span];
    case "picture":
      return [digestOf(request.bytes), request.maxPixels];
  }
}

/** The cache key. It is the input, because espeak's output differs from run to run. */
export function recipeOf(request: MediaRequest, voiceName: string): string {
  return digestOf(JSON.stringify([PROCESSING_VERSION, request.type, ...ingredientsOf(request, voiceName)]));
}
