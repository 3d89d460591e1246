import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { recordProblem } from "@/lib/problem-log";
import type { OpenSpeaker } from "./speaker-port";

export const openSpeaker: OpenSpeaker = (listener) => {
  // A learner who taps a word is asking to hear it, whatever the silent switch says.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" }).catch(recordProblem);
  // Otherwise iOS closes the audio session after each clip, which delays the next one and can cut it short.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  const subscription = player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
    if (typeof error === "string") listener.onError();
    else if (didJustFinish) listener.onFinish();
  });
  const setRate = (rate: number) => player.setPlaybackRate(rate, "high");

  return {
    play(uri, rate) {
      // Replacing a clip that is playing makes iOS start the new one by itself later, even after a pause.
      player.pause();
      player.replace({ uri });
      setRate(rate);
      player.play();
      // From here a native thread does the work.
      listener.onStart();
    },
    pause: () => player.pause(),
    resume: () => player.play(),
    setRate,
    progress: () => ({ position: player.currentTime, duration: player.duration, playing: player.playing }),
    release() {
      subscription.remove();
      player.remove();
      player.release();
    },
  };
};
