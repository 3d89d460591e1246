import { playerWithFakeSpeaker } from "@/tests/support/fake-speaker";
import { Narrator } from "./narrator";

function narrating(urls: (string | undefined)[] = ["1", "2", "3"]) {
  const { player, speaker, media } = playerWithFakeSpeaker();
  const ends = [];
  const narrator = new Narrator(player, media, urls, (end) => ends.push(end));
  return { player, speaker, media, ends, narrator, state: narrator.state.getState };
}

test("each line plays once when its finish is reported twice, or late", () => {
  const { narrator, speaker, ends, state } = narrating();
  narrator.playFrom(0);
  speaker.finish();
  speaker.listener.onFinish();
  expect(state()).toEqual({ mode: "all", line: 1 });
  for (const position of [0.1, 1.4]) {
    speaker.position = position;
    speaker.listener.onFinish();
    expect(state().line).toBe(1);
  }
  speaker.finish();
  speaker.finish();
  speaker.listener.onFinish();
  expect(speaker.heard()).toEqual(["1", "2", "3"]);
  expect(ends).toEqual(["heardLastLine"]);
  expect(state()).toEqual({ mode: "idle", line: undefined });
});

test("a repeated finish does not skip a line that is still loading", async () => {
  const { narrator, speaker, media } = narrating(["1", "slow", "3"]);
  narrator.playFrom(0);
  speaker.finish();
  speaker.listener.onFinish();
  await media.arrive("slow");
  expect(speaker.heard()).toEqual(["1", "slow"]);
});

test("a pause resumes from its very place", () => {
  const { narrator, speaker } = narrating();
  narrator.playFrom(1);
  narrator.pause();
  expect(speaker.playing).toBe(false);
  narrator.resume();
  expect(speaker.playing).toBe(true);
  speaker.finish();
  expect(speaker.heard()).toEqual(["2", "3"]);
});

test("a line that loads, or ends, just after a pause does not go on by itself", async () => {
  const { narrator, speaker, media, state } = narrating(["slow", "2", "3"]);
  narrator.playFrom(0);
  narrator.pause();
  await media.arrive("slow");
  expect(speaker.heard()).toEqual([]);

  narrator.resume();
  narrator.pause();
  speaker.finish();
  expect(state().mode).toBe("paused");
  expect(speaker.playing).toBe(false);
  narrator.resume();
  expect(speaker.heard()).toEqual(["slow", "2"]);
});

test("it yields to a word, and then takes its line again", () => {
  const { narrator, player, speaker, media, state } = narrating();
  narrator.playFrom(1);
  player.play(media, "word");
  speaker.finish();
  expect(state()).toEqual({ mode: "paused", line: 1 });
  narrator.resume();
  expect(speaker.heard()).toEqual(["2", "word", "2"]);
});

test("a tapped line plays alone, stops on a second tap, and moves a running play-all", () => {
  const { narrator, speaker, state } = narrating();
  narrator.tapLine(0);
  speaker.finish();
  expect(state()).toEqual({ mode: "idle", line: 0 });
  narrator.tapLine(1);
  narrator.tapLine(1);
  expect(speaker.playing).toBe(false);

  narrator.playFrom(0);
  narrator.tapLine(2);
  expect(state()).toEqual({ mode: "all", line: 2 });
  expect(speaker.heard()).toEqual(["1", "2", "1", "3"]);
});

test("lines with missing or broken audio are passed over", async () => {
  const { narrator, speaker, media, ends } = narrating([undefined, "slow", "3", undefined]);
  narrator.playFrom(0);
  await media.refuse("slow");
  speaker.finish();
  expect(speaker.heard()).toEqual(["3"]);
  expect(ends).toEqual(["heardLastLine"]);
});

test("a text whose audio cannot be had is not counted as heard", async () => {
  const { narrator, media, ends } = narrating(["slow", undefined]);
  narrator.playFrom(0);
  await media.refuse("slow");
  expect(ends).toEqual(["noAudio"]);
});
