import { ClipPlayer } from "@/lib/audio/clip-player";

export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A player over a speaker that only takes notes. A clip's URI is its URL. */
export function playerWithFakeSpeaker() {
  const speaker = {
    played: [],
    opened: 0,
    released: 0,
    position: 0,
    playing: false,
    rate: undefined,
    listener: undefined,
    heard: () => speaker.played.map(({ uri }) => uri),
    /** Plays the loaded clip to its end. */
    finish() {
      Object.assign(speaker, { position: 2, playing: false });
      speaker.listener.onFinish();
    },
  };
  const player = new ClipPlayer((listener) => {
    speaker.opened++;
    speaker.listener = listener;
    return {
      play(uri, rate) {
        speaker.played.push({ uri, rate });
        Object.assign(speaker, { position: 0, playing: true, rate });
      },
      pause: () => void (speaker.playing = false),
      resume: () => void (speaker.playing = true),
      setRate: (rate) => void (speaker.rate = rate),
      progress: () => ({ position: speaker.position, duration: 2, playing: speaker.playing }),
      release: () => void speaker.released++,
    };
  });

  /** A URL that starts with "slow" waits for `arrive` or `refuse`. */
  const waiting = new Map();
  const media = {
    repaired: [],
    opened: (url) => (url.startsWith("slow") ? undefined : url),
    open: async (url) =>
      media.opened(url) ?? new Promise<string>((resolve, reject) => waiting.set(url, { resolve, reject })),
    repair: async (url) => void media.repaired.push(url),
    arrive: (url) => (waiting.get(url).resolve(url), settle()),
    refuse: (url) => (waiting.get(url).reject(new Error("offline")), settle()),
  };
  return { player, speaker, media };
}
