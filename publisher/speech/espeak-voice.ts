import type { Synthesizer } from "@echogarden/espeak-ng-emscripten";
import { PublishingError } from "../publishing-error";
import { phonemesOf, type Phoneme } from "./phonemes";
import { concatenate, scaled, trimSilence } from "./sound";
import type { Phrase, Voice } from "./voice";

const WORDS_PER_MINUTE = 150;
/** espeak inserts vowels of its own in very long inputs. */
const MAX_PHONEMES_PER_BREATH = 90;
const PAUSE_SECONDS = { ",": 0.25, ".": 0.45, "?": 0.45, "!": 0.45 };
const LEANING_WORDS = new Set("et shel al el im min ki she ve u be ba le la ke mi me ha".split(" "));

let starting: Promise<Synthesizer> | undefined;

export async function startSynthesizer(): Promise<Synthesizer> {
  const { default: createModule } = await import("@echogarden/espeak-ng-emscripten");
  const synthesizer = new (await createModule()).eSpeakNGWorker();
  synthesizer.set_voice("he");
  synthesizer.set_rate(WORDS_PER_MINUTE);
  return synthesizer;
}

/** Splits a long phrase into even parts. */
function breathsOf(phrase: Phrase): Phrase[] {
  const { words, end } = phrase;
  if (words.length === 1 || words.join("").length <= MAX_PHONEMES_PER_BREATH) return [phrase];
  let middle = Math.ceil(words.length / 2);
  if (middle > 1 && LEANING_WORDS.has(words[middle - 1] ?? "")) middle -= 1;
  return [...breathsOf({ words: words.slice(0, middle), end: "," }), ...breathsOf({ words: words.slice(middle), end })];
}

export function phonemeText(words: readonly Phoneme[][]): string {
  return `[[${words.map((word) => word.map(({ code }) => code).join("|")).join(" ")}]]`;
}

/** espeak misreads most Hebrew text, so it is given phonemes, and held to them. */
function say(synthesizer: Synthesizer, { words, end }: Phrase): Float32Array {
  const phonemes = words.map((word, index) => phonemesOf(word, index < words.length - 1 && LEANING_WORDS.has(word)));
  const chunks: Float32Array[] = [];
  let said = "";
  synthesizer.synthesize(phonemeText(phonemes) + end, (samples, events) => {
    chunks.push(scaled(samples, 1 / 0x8000));
    for (const event of events) if (event.type === "phoneme") said += event.id ?? "";
    return false;
  });

  const asked = phonemes.flatMap((word) => word.map(({ ipa }) => ipa)).join("");
  if (said.replace(/[ˈˌː]/g, "") !== asked) {
    throw new PublishingError(`The voice said "${said}" for "${words.join(" ")}". Give that clip a recording.`);
  }
  return concatenate(chunks);
}

export const espeakVoice: Voice = {
  name: "espeak-ng 1",
  async speak({ phrases }) {
    const synthesizer = await (starting ??= startSynthesizer());
    const sampleRate = synthesizer.get_samplerate();
    const parts = phrases
      .flatMap(breathsOf)
      .flatMap((breath) => [
        trimSilence({ samples: say(synthesizer, breath), sampleRate }).samples,
        new Float32Array(Math.round(PAUSE_SECONDS[breath.end] * sampleRate)),
      ]);
    return { samples: concatenate(parts), sampleRate };
  },
};
