import { expect } from "@playwright/test";

/** Runs in the page. Clips play from blob URLs, so each is known by the hash of its bytes. */
function listen() {
  const blobs = new Map();
  const createObjectURL = URL.createObjectURL;
  URL.createObjectURL = (blob) => {
    const url = createObjectURL(blob);
    blobs.set(url, blob);
    return url;
  };

  const heard = { clips: [], elements: new Set(), blobs };
  Object.assign(window, { heard });
  const play = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    if (!heard.elements.has(this)) {
      heard.elements.add(this);
      let clip;
      this.addEventListener("loadstart", () => (clip = undefined));
      this.addEventListener("playing", () => {
        if (clip) return;
        clip = { src: this.src, rate: this.playbackRate, volume: this.muted ? 0 : this.volume, ended: false };
        heard.clips.push(clip);
      });
      // Captured, so that it is noted before the app moves on to its next clip.
      this.addEventListener("ended", () => clip && (clip.ended = true), { capture: true });
    }
    return play.call(this);
  };
}

/** Runs in the page. */
function describeClips() {
  const { clips, blobs } = window["heard"];
  return Promise.all(
    clips.map(async (clip) => {
      clip.sound ??= (async () => {
        const bytes = await blobs.get(clip.src).arrayBuffer();
        const hash = new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)).join();
        const samples = (await new OfflineAudioContext(1, 1, 22050).decodeAudioData(bytes)).getChannelData(0);
        return { hash, peak: samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) * clip.volume };
      })();
      return { rate: clip.rate, ended: clip.ended, ...(await clip.sound) };
    }),
  );
}

/** Call before the app opens. Records each clip that really began to play, since the page last loaded. */
export async function recordAudio(page, backendUrl) {
  await page.addInitScript(listen);
  const hashes = new Map();

  async function hashOf(url) {
    if (!hashes.has(url)) {
      const reply = await fetch(new URL(url, backendUrl));
      if (!reply.ok) throw new Error(`${url} gave ${reply.status}`);
      hashes.set(url, new Uint8Array(await crypto.subtle.digest("SHA-256", await reply.arrayBuffer())).join());
    }
    return hashes.get(url);
  }

  /** Each has `rate`, `ended`, `hash` and `peak`. */
  const clips = () => page.evaluate(describeClips);
  const audible = async () => (await clips()).map(({ hash, peak }) => (peak > 0.05 ? hash : "silence"));

  return {
    clips,
    /** Waits until the clips heard are exactly these published files, in order, and none is silence. */
    async expectPlayed(urls, options = undefined) {
      await expect.poll(audible, options).toEqual(await Promise.all(urls.map(hashOf)));
    },
    /** Waits until the latest clip heard is this published file, and is not silence. */
    async expectLastPlayed(url) {
      await expect.poll(async () => (await audible()).at(-1)).toBe(await hashOf(url));
    },
    isPlaying: () => page.evaluate(() => [...window["heard"].elements].some((audio) => !audio.paused && !audio.error)),
    playerCount: () => page.evaluate(() => window["heard"].elements.size),
  };
}
