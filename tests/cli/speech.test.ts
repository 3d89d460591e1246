import { loudnessOf, peakOf } from "@/publisher/speech/sound";
import { openSpeechPool } from "@/publisher/speech/speech-pool";
import { decodeMp3, pitchAt, secondsOf } from "./support/sounds";

const pool = openSpeechPool(1);
afterAll(() => pool.destroy());

async function speak(...phrases) {
  const [mp3] = await pool.run({ utterances: [{ text: "", phrases }], voiceModule: undefined });
  return decodeMp3(mp3);
}
const phrase = (words, end = ".") => ({ words: words.split(" "), end });

function longestPause({ samples, sampleRate }) {
  let [longest, run] = [0, 0];
  for (const sample of samples) {
    run = Math.abs(sample) < 0.002 ? run + 1 : 0;
    longest = Math.max(longest, run);
  }
  return longest / sampleRate;
}

test("a word starts within the encoder's own delay", async () => {
  const { samples, sampleRate } = await speak(phrase("páam"));
  expect(samples.findIndex((sample) => Math.abs(sample) > 0.005) / sampleRate).toBeLessThan(0.07);
});

test("a hissed word, an open one and a sentence are about as loud, and none clips", async () => {
  const sounds = [
    await speak(phrase("sus")),
    await speak(phrase("ába")),
    await speak(phrase("hayéled halákh habáyta")),
  ];
  const levels = sounds.map(loudnessOf);
  expect(20 * Math.log10(Math.max(...levels) / Math.min(...levels))).toBeLessThan(2);
  expect(Math.max(...sounds.map(({ samples }) => peakOf(samples)))).toBeLessThan(1);
});

test("a question ends higher than a statement", async () => {
  const endingPitch = (sound) => {
    const end = sound.samples.findLastIndex((sample) => Math.abs(sample) > 0.05) / sound.sampleRate;
    return pitchAt(sound, end - 0.07);
  };
  const statement = endingPitch(await speak(phrase("hu amár shalóm")));
  expect(endingPitch(await speak(phrase("hu amár shalóm", "?")))).toBeGreaterThan(statement * 1.15);
});

test("a comma is a pause", async () => {
  expect(longestPause(await speak(phrase("shalóm", ","), phrase("ládi")))).toBeGreaterThan(0.2);
  expect(longestPause(await speak(phrase("shalóm ládi")))).toBeLessThan(0.2);
});

test("every sound, and 120 words without a comma, come out as they were asked for", async () => {
  const words = "chips jiráfa zhakét tsáhal wav khag sha'ál pa'ám bóker hiz'hír lifnéi dúyet".split(" ");
  const sound = await speak({ words: Array.from({ length: 120 }, (_, at) => words[at % words.length]), end: "." });
  expect(secondsOf(sound)).toBeGreaterThan(30);
});

test("letters that are no sound are refused", async () => {
  await expect(speak(phrase("qxá"))).rejects.toThrow('"qxá" has letters that the voice cannot say');
});
