import { PublishingError } from "../publishing-error";
import { loadVoice } from "./load-voice";
import { encodeMp3 } from "./mp3";
import { cutRecording, decodeRecording, type TimeSpan } from "./recording";
import { evenLoudness, peakOf, trimSilence } from "./sound";
import type { Sound, Utterance } from "./voice";

export type SpeechTask =
  { utterances: Utterance[]; voiceModule: string | undefined } | { path: string; spans: (TimeSpan | undefined)[] };

const QUIETEST_PEAK = 0.001;

function finish(sound: Sound, name: string): Promise<Uint8Array> {
  if (!(peakOf(sound.samples) > QUIETEST_PEAK)) throw new PublishingError(`${name} is silent.`);
  return encodeMp3(evenLoudness(trimSilence(sound)));
}

/** Runs on a worker thread, and returns an MP3 for each utterance or span. */
export async function makeMp3s(task: SpeechTask): Promise<Uint8Array[]> {
  const clips: Uint8Array[] = [];
  if ("utterances" in task) {
    const voice = await loadVoice(task.voiceModule);
    for (const utterance of task.utterances) {
      clips.push(await finish(await voice.speak(utterance), `The voice's clip of ${utterance.text}`));
    }
  } else {
    const { path, spans } = task;
    const whole = await decodeRecording(path);
    for (const span of spans) {
      const name = span === undefined ? path : `${path} at ${span.start}–${span.end} s`;
      clips.push(await finish(cutRecording(whole, { path, span }), name));
    }
  }
  return clips;
}
