import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { ClipPlayer } from "./clip-player";
import { openSpeaker } from "./speaker";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => undefined) }));

const media = { opened: (url) => url, open: async (url) => url, repair: async () => undefined };

function nativePlayer() {
  const listeners = new Set<(status: object) => void>();
  const native = {
    listeners,
    heard: [],
    currentTime: 0,
    duration: 1,
    playing: false,
    addListener: (_, listener) => (listeners.add(listener), { remove: () => listeners.delete(listener) }),
    replace: ({ uri }) => Object.assign(native, { uri, rate: 1, currentTime: 0 }),
    setPlaybackRate: (rate) => (native.rate = rate),
    play: () => native.heard.push([native.uri, native.rate]),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockClear().mockReturnValue(native);
  return native;
}

test("a word is heard with the silent switch on", () => {
  nativePlayer();
  new ClipPlayer(openSpeaker).play(media, "word");
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

test("200 clips share one player and one listener, keep the speed, and the last one finishes", () => {
  const native = nativePlayer();
  const player = new ClipPlayer(openSpeaker);
  const onEnd = jest.fn();
  player.setRate(0.75);
  for (let clip = 0; clip < 200; clip++) player.play(media, `word-${clip}`, { onEnd });
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(native.listeners.size).toBe(1);
  expect(native.heard.slice(-2)).toEqual([
    ["word-198", 0.75],
    ["word-199", 0.75],
  ]);

  native.currentTime = 1;
  native.listeners.forEach((listener) => listener({ didJustFinish: true, error: null }));
  expect(onEnd).toHaveBeenLastCalledWith("finished");

  player.release();
  expect(native.listeners.size).toBe(0);
  expect(native.release).toHaveBeenCalledTimes(1);
});
