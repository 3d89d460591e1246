import { disk } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { discardSharedFiles, shareTextFile } from "./share-file";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("the latest export is kept for the app that it was shared with, until it is discarded", async () => {
  await shareTextFile("old.txt", "old");
  await shareTextFile("words.txt", "שָׁלוֹם");
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe("text/plain");
  expect([...disk].filter(([, contents]) => contents)).toEqual([[uri, "שָׁלוֹם"]]);

  discardSharedFiles();
  discardSharedFiles();
  expect(disk.size).toBe(0);
});
