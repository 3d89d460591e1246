import { utteranceOf } from "../speech/utterance";
import { recipeOf, type MediaRequest } from "./media-request";
import type { Recordings } from "./recordings";

/** Collects the files that records need. A record holds its file's recipe until the file has an address. */
export class MediaOrder {
  readonly requests = new Map<string, MediaRequest>();

  constructor(
    private readonly voiceName: string,
    private readonly recordings: Recordings,
  ) {}

  add(request: MediaRequest): string {
    const recipe = recipeOf(request, this.voiceName);
    this.requests.set(recipe, request);
    return recipe;
  }

  /** The publisher's recording of the word, or else the voice's. */
  addWord(nikud: string, translit: string): string {
    const recording = this.recordings.ofWord(nikud, translit);
    return this.add(recording ?? { type: "speech", utterance: utteranceOf(nikud, [{ translit }]) });
  }
}
