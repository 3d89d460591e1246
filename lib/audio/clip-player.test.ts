import fc from "fast-check";
import { playerWithFakeSpeaker, settle } from "@/tests/support/fake-speaker";

test("200 plays in a row use one speaker, and only the last finishes", () => {
  const { player, speaker, media } = playerWithFakeSpeaker();
  const ends = [];
  for (let clip = 0; clip < 200; clip++) player.play(media, `word-${clip}`, { onEnd: (end) => ends.push(end) });
  speaker.finish();
  expect(speaker.opened).toBe(1);
  expect(speaker.heard().at(-1)).toBe("word-199");
  expect(ends).toEqual([...Array(199).fill("interrupted"), "finished"]);
});

test("the newest tap wins in whatever order the files arrive", () =>
  fc.assert(
    fc.asyncProperty(fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }), async (arrivals) => {
      const { player, speaker, media } = playerWithFakeSpeaker();
      for (const clip of [0, 1, 2, 3, 4]) player.play(media, `slow-${clip}`);
      for (const clip of arrivals) await media.arrive(`slow-${clip}`);
      expect(speaker.heard()).toEqual(["slow-4"]);
    }),
    { seed: 3, numRuns: 40 },
  ));

test("the last clip falls silent while a new one loads", () => {
  const { player, speaker, media } = playerWithFakeSpeaker();
  player.play(media, "first");
  player.play(media, "slow");
  expect(speaker.playing).toBe(false);
});

test("a file that arrives after the screen was left makes no sound and no speaker", async () => {
  const { player, speaker, media } = playerWithFakeSpeaker();
  player.play(media, "first");
  player.play(media, "slow");
  player.release();
  await media.arrive("slow");
  expect(speaker).toMatchObject({ opened: 1, released: 1, playing: false });
  expect(speaker.heard()).toEqual(["first"]);
});

test("a speed chosen in silence starts nothing, and the next two clips use it", () => {
  const { player, speaker, media } = playerWithFakeSpeaker();
  player.play(media, "before");
  speaker.finish();
  player.setRate(1.25);
  expect(speaker.playing).toBe(false);
  player.play(media, "one");
  player.play(media, "two");
  expect(speaker.played.map(({ rate }) => rate)).toEqual([1, 1.25, 1.25]);
});

test("a slow replay is slower than every setting, and leaves the setting alone", () => {
  const { player, speaker, media } = playerWithFakeSpeaker();
  player.play(media, "word", { slow: true });
  player.setRate(1.25);
  expect(speaker.rate).toBeLessThan(0.75);
  player.play(media, "word");
  expect(speaker.rate).toBe(1.25);
});

test("a file that cannot be fetched is unavailable until it plays", async () => {
  const { player, media } = playerWithFakeSpeaker();
  const onEnd = jest.fn();
  player.play(media, "slow", { onEnd });
  await media.refuse("slow");
  expect(onEnd.mock.calls).toEqual([["failed"]]);
  expect([...player.unavailable.getState()]).toEqual(["slow"]);

  player.play(media, "slow");
  await media.arrive("slow");
  expect(player.unavailable.getState().size).toBe(0);
});

test("an earlier clip's failure does not stop the one that replaced it", async () => {
  const { player, speaker, media } = playerWithFakeSpeaker();
  const onEnd = jest.fn();
  player.play(media, "slow");
  player.play(media, "newer", { onEnd });
  await media.refuse("slow");
  expect(speaker.playing).toBe(true);
  expect(onEnd).not.toHaveBeenCalled();
});

test("a file that will not play is fetched again once, and only then given up", async () => {
  const { player, speaker, media } = playerWithFakeSpeaker();
  player.play(media, "broken");
  speaker.listener.onError();
  await settle();
  expect(media.repaired).toEqual(["broken"]);
  expect(speaker.heard()).toEqual(["broken", "broken"]);
  expect(player.unavailable.getState().size).toBe(0);

  speaker.listener.onError();
  await settle();
  expect(media.repaired).toEqual(["broken"]);
  expect([...player.unavailable.getState()]).toEqual(["broken"]);
});
