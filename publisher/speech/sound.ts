import type { Sound } from "./voice";

/** Relative to the clip's peak: low enough to keep a soft f or h. */
const SILENCE = 0.01;
const LEAD_SECONDS = 0.005;
const TAIL_SECONDS = 0.04;
const TARGET_LOUDNESS = 0.12;
const MAX_PEAK = 0.95;
const WINDOW_SECONDS = 0.02;

export function concatenate(parts: readonly Float32Array[]): Float32Array {
  const whole = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

// These loops are indexed: over every sample of every clip, iterators and callbacks are several times slower.

export function scaled(samples: Float32Array | Int16Array, gain: number): Float32Array {
  const result = new Float32Array(samples.length);
  for (let at = 0; at < samples.length; at++) result[at] = (samples[at] ?? 0) * gain;
  return result;
}

export function peakOf(samples: Float32Array): number {
  let peak = 0;
  for (let at = 0; at < samples.length; at++) peak = Math.max(peak, Math.abs(samples[at] ?? 0));
  return peak;
}

export function trimSilence({ samples, sampleRate }: Sound): Sound {
  const threshold = peakOf(samples) * SILENCE;
  const isAudible = (sample: number) => Math.abs(sample) > threshold;
  const start = Math.max(0, samples.findIndex(isAudible) - Math.round(LEAD_SECONDS * sampleRate));
  const end = samples.findLastIndex(isAudible) + Math.round(TAIL_SECONDS * sampleRate);
  return { samples: samples.subarray(start, end), sampleRate };
}

/** The root mean square of the parts that are not pauses. */
export function loudnessOf({ samples, sampleRate }: Sound): number {
  const size = Math.round(WINDOW_SECONDS * sampleRate);
  const powers: number[] = [];
  for (let start = 0; start < samples.length; start += size) {
    let sum = 0;
    const end = Math.min(start + size, samples.length);
    for (let at = start; at < end; at++) sum += (samples[at] ?? 0) ** 2;
    powers.push(sum / size);
  }
  const pause = powers.reduce((loudest, power) => Math.max(loudest, power), 0) / 100;
  const voiced = powers.filter((power) => power >= pause);
  return Math.sqrt(voiced.reduce((sum, power) => sum + power, 0) / voiced.length);
}

export function evenLoudness(sound: Sound): Sound {
  const gain = Math.min(TARGET_LOUDNESS / loudnessOf(sound), MAX_PEAK / peakOf(sound.samples));
  return { ...sound, samples: scaled(sound.samples, gain) };
}
