import { execFileSync } from "node:child_process";

const DECODE = `
  import { readFileSync } from "node:fs";
  import decode from "@audio/decode-mp3";
  const { channelData: [samples], sampleRate } = await decode(readFileSync(0));
  process.stdout.write(new Uint8Array(Float32Array.from([sampleRate, ...samples]).buffer));
`;

/** The decoder is an ES module, which jest cannot load. */
export function decodeMp3(bytes) {
  const output = execFileSync(process.execPath, ["--input-type=module", "-e", DECODE], {
    input: bytes,
    cwd: __dirname,
    maxBuffer: 1e8,
  });
  const numbers = new Float32Array(Uint8Array.from(output).buffer);
  return { sampleRate: numbers[0], samples: numbers.subarray(1) };
}

export const secondsOf = ({ samples, sampleRate }) => samples.length / sampleRate;

/** The pitch of the 40 ms from `second` on, by autocorrelation. */
export function pitchAt({ samples, sampleRate }, second, lowest = 70, highest = 160) {
  const start = Math.round(second * sampleRate);
  const window = samples.subarray(start, start + 0.04 * sampleRate);
  let best = { lag: 0, match: -Infinity };
  for (let lag = Math.round(sampleRate / highest); lag <= sampleRate / lowest; lag++) {
    const match = window.reduce((sum, sample, index) => sum + sample * (samples[start + index + lag] ?? 0), 0);
    if (match > best.match) best = { lag, match };
  }
  return sampleRate / best.lag;
}

/** One second of each pitch. */
export function tones(pitches, sampleRate = 44_100) {
  const samples = Float32Array.from({ length: pitches.length * sampleRate }, (_, index) => {
    return 0.3 * Math.sin((2 * Math.PI * pitches[Math.floor(index / sampleRate)] * index) / sampleRate);
  });
  return { samples, sampleRate };
}

export function wavOf({ samples, sampleRate }) {
  const data = Buffer.from(Int16Array.from(samples, (sample) => sample * 0x7fff).buffer);
  const head = Buffer.from("RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0........\x02\0\x10\0data....", "latin1");
  head.writeUInt32LE(36 + data.length, 4);
  head.writeUInt32LE(sampleRate, 24);
  head.writeUInt32LE(sampleRate * 2, 28);
  head.writeUInt32LE(data.length, 40);
  return Buffer.concat([head, data]);
}
