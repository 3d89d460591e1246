/** The URI of each clip that was started, and every player that is not yet released. */
export const played = [];
export const players = new Set();

export const setAudioModeAsync = jest.fn(async () => {});

export function createAudioPlayer() {
  const listeners = new Set();
  let source;
  const player = {
    listeners,
    currentTime: 0,
    duration: 1,
    playing: false,
    addListener: (_, listener) => (listeners.add(listener), { remove: () => listeners.delete(listener) }),
    replace: (next) => (source = next),
    setPlaybackRate() {},
    play() {
      player.playing = true;
      played.push(source.uri);
    },
    pause: () => (player.playing = false),
    remove() {},
    release: () => players.delete(player),
    finishClip() {
      Object.assign(player, { playing: false, currentTime: 1 });
      for (const listener of listeners) listener({ didJustFinish: true });
    },
  };
  players.add(player);
  return player;
}
