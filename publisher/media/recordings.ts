import { existsSync, readdirSync } from "node:fs";
import { extname, join, parse } from "node:path";
import { cleanHebrew } from "@/domain/nikud";
import { readLimited } from "../files";
import { PublishingError } from "../publishing-error";
import type { Recording } from "../speech/recording";
import { digestOf, type RecordingRequest } from "./media-request";

/** About twenty minutes of either, since a recording is decoded whole. */
const MAX_MEGABYTES: Partial<Record<string, number>> = { ".mp3": 20, ".wav": 200 };

/** The publisher's own sound files. Those of the folder are named after the word that they say. */
export class Recordings {
  private readonly pathsByWord = new Map<string, string>();
  private readonly digests = new Map<string, string>();

  constructor(folder: string | undefined) {
    if (folder === undefined || !existsSync(folder)) return;
    for (const file of readdirSync(folder).sort()) {
      this.pathsByWord.set(cleanHebrew(parse(file).name).toLowerCase(), join(folder, file));
    }
  }

  ofWord(nikud: string, translit: string): RecordingRequest | undefined {
    const path = this.pathsByWord.get(nikud) ?? this.pathsByWord.get(translit);
    return path === undefined ? undefined : this.request({ path });
  }

  request({ path, span }: Recording): RecordingRequest {
    const maxMegabytes = MAX_MEGABYTES[extname(path).toLowerCase()];
    if (maxMegabytes === undefined) throw new PublishingError(`${path} is not an MP3 or WAV file.`);
    const digest = this.digests.get(path) ?? digestOf(readLimited(path, maxMegabytes));
    this.digests.set(path, digest);
    return { type: "recording", path, span, digest };
  }
}
