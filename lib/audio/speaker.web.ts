import type { OpenSpeaker } from "./speaker-port";

/** Not expo-audio, whose web player makes a new element for each clip. */
export const openSpeaker: OpenSpeaker = (listener) => {
  const audio = new Audio();
  audio.onplaying = () => listener.onStart();
  audio.onended = () => listener.onFinish();
  audio.onerror = () => listener.onError();

  // A newer clip or a pause rejects the promise, and a real failure also fires the error event.
  const resume = () => void audio.play().catch(() => undefined);
  function setRate(rate: number) {
    audio.defaultPlaybackRate = rate;
    audio.playbackRate = rate;
  }

  return {
    play(uri, rate) {
      audio.src = uri;
      setRate(rate);
      resume();
    },
    pause: () => audio.pause(),
    resume,
    setRate,
    progress: () => ({ position: audio.currentTime, duration: audio.duration, playing: !audio.paused }),
    release() {
      audio.onplaying = audio.onended = audio.onerror = null;
      audio.removeAttribute("src");
      audio.load();
    },
  };
};
