import { readFile } from "node:fs/promises";
import { extname } from "node:path";
import { PublishingError } from "../publishing-error";
import type { Sound } from "./voice";

/** Seconds from the start of a recording. */
export interface TimeSpan {
  start: number;
  end: number;
}

/** A publisher's own sound file, or a part of one. */
export interface Recording {
  path: string;
  span?: TimeSpan;
}

/** A timing noted by ear may run a little past the end. */
const END_SLACK_SECONDS = 1;

export async function decodeRecording(path: string): Promise<Sound> {
  const { default: decode } =
    extname(path).toLowerCase() === ".wav" ? await import("@audio/decode-wav") : await import("@audio/decode-mp3");
  const bytes = await readFile(path);
  try {
    const { channelData, sampleRate } = await decode(bytes);
    const [first, ...others] = channelData;
    if (first === undefined || first.length === 0) throw new Error("it holds no sound");
    const mix = (sample: number, index: number) => others.reduce((sum, channel) => sum + (channel[index] ?? 0), sample);
    return { samples: first.map((sample, index) => mix(sample, index) / channelData.length), sampleRate };
  } catch (error) {
    throw new PublishingError(`${path} cannot be read as a recording: ${(error as Error).message}`);
  }
}

export function cutRecording({ samples, sampleRate }: Sound, { path, span }: Recording): Sound {
  if (span === undefined) return { samples, sampleRate };
  const seconds = samples.length / sampleRate;
  if (span.start >= seconds || span.end > seconds + END_SLACK_SECONDS) {
    throw new PublishingError(`${path} lasts ${seconds.toFixed(1)} s, so it has no ${span.start}–${span.end} s.`);
  }
  return { samples: samples.subarray(span.start * sampleRate, span.end * sampleRate), sampleRate };
}
