import { createMp3Encoder } from "wasm-media-encoders";
import type { Sound } from "./voice";

let starting: ReturnType<typeof createMp3Encoder> | undefined;

export async function encodeMp3({ samples, sampleRate }: Sound): Promise<Uint8Array> {
  const encoder = await (starting ??= createMp3Encoder());
  encoder.configure({ channels: 1, sampleRate, bitrate: sampleRate > 24_000 ? 96 : 40 });
  // The encoder reuses its output buffer, so the first part is copied before the second is made.
  const body = encoder.encode([samples]).slice();
  return Buffer.concat([body, encoder.finalize()]);
}
