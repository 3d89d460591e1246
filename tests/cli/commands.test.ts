import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { israelDay, latestWeekday } from "@/domain/calendar";
import { openStore } from "@/server/store";
import { header, setUpDesk } from "./support/desk";
import { decodeMp3, pitchAt, secondsOf } from "./support/sounds";

const root = join(__dirname, "..", "..");
const COMMAND = ["--import", "tsx", "cli/main.ts"];
const desk = setUpDesk();
const settings = () => ({ cwd: root, env: { ...process.env, DATA_DIR: desk.path("data"), DATABASE_URL: "" } });
const run = (args, input = "") =>
  spawnSync(process.execPath, [...COMMAND, ...args], { ...settings(), input, encoding: "utf8" });
const jsonLines = ({ stdout }) =>
  stdout
    .trimEnd()
    .split("\n")
    .map((line) => JSON.parse(line));

test("--version names the release", () => {
  expect(run(["--version"]).stdout).toBe(`${JSON.parse(readFileSync(join(root, "package.json"), "utf8")).version}\n`);
});

test("analyze prints a line for each line", () => {
  const [first, blank, last, ...more] = jsonLines(run(["analyze"], "\uFEFFשֻׁלְחָן, בֵּית־סֵפֶר!\r\n\r\nזְבַרְגּוּל NASA"));
  expect(first.tokens.map(({ lemmaPlain }) => lemmaPlain)).toEqual(["שולחן", "בית", "ספר"]);
  expect(first.tokens[0]).toEqual({
    surface: "שֻׁלְחָן".normalize(),
    plain: "שולחן",
    translit: "shulkhán",
    lemma: "שֻׁלְחָן".normalize(),
    lemmaPlain: "שולחן",
    definitions: expect.arrayContaining([expect.stringContaining("table")]),
    sure: true,
  });
  expect(blank).toEqual({ tokens: [] });
  expect(last.tokens).toMatchObject([
    { translit: "zvargúl", lemma: null, definitions: [], sure: false },
    { surface: "NASA", lemma: null, sure: false },
  ]);
  expect(more).toEqual([]);
});

test("analyze answers before its input ends, and stops quietly when its reader goes", async () => {
  const child = spawn(process.execPath, [...COMMAND, "analyze"], settings());
  let errors = "";
  child.stderr.on("data", (chunk) => (errors += chunk));
  child.stdin.write("שָׁלוֹם\n");
  expect(String((await once(child.stdout, "data"))[0])).toContain("shalóm");
  child.stdout.destroy();
  child.stdin.write("שָׁלוֹם\n");
  expect(await once(child, "close")).toEqual([0, null]);
  expect(errors).toBe("");
});

test("conjugate takes a lemma with, without or with careless nikud", () => {
  const [vowelled, plain, careless, noun] = jsonLines(run(["conjugate", "דִּבֵּר", "דיבר", "דִבֵר", "שֻׁלְחָן"]));
  expect(vowelled.forms).toContainEqual(
    expect.objectContaining({ tense: "past", person: "1", number: "sg", formNikud: "דִּבַּרְתִּי".normalize() }),
  );
  expect(plain).toEqual({ lemma: "דיבר", forms: vowelled.forms });
  expect(careless.forms).toEqual(vowelled.forms);
  expect(noun.forms).toEqual([]);
});

test("a teacher checks, ticks, publishes, announces and withdraws a text", async () => {
  const today = israelDay(new Date());
  const file = desk.write("My Text.txt", `${header(latestWeekday(today))}שָׁלוֹם, זְבַרְגּוּל!\nHello, Zvargul!\n`);

  expect(run(["publish", file])).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(`${file}:7: unknown word`),
  });
  expect(existsSync(desk.path("data"))).toBe(false);
  expect(run(["check", "--write", file]).status).toBe(1);
  desk.write("My Text.txt", readFileSync(file, "utf8").replace("[ ] no entry", "[x] no entry"));
  expect(run(["publish", file])).toMatchObject({
    status: 0,
    stdout: expect.stringContaining("my-text: published"),
    stderr: expect.stringContaining(`Starting a new database in ${desk.path("data")}.`),
  });
  expect(run(["publish", file])).toMatchObject({ stdout: expect.stringContaining("my-text: unchanged"), stderr: "" });
  expect(run(["withdraw", "nothing"]).stderr).toBe('error: No item "nothing" has been published.\n');
  expect(run(["notice", "--title", "New", "--body", "Read it", "--item", "my-text"]).status).toBe(0);

  const store = await openStore({ dataDir: desk.path("data") });
  const page = await store.feed.page(0, today);
  expect(page.notices).toMatchObject([{ title: "New", body: "Read it", targetItemId: "my-text" }]);
  expect(page.tokens.at(-1)).toMatchObject({ translit: "zvargúl", audioUrl: expect.any(String) });
  expect(run(["withdraw", file]).stdout).toBe("my-text: withdrawn\n");
  expect((await store.feed.page(Date.parse(page.cursor), today)).withdrawn).toEqual(["my-text"]);
  await store.close();
});

test("a voice in the library speaks instead of the built-in one", async () => {
  desk.write(
    "data/library/voice.mjs",
    `export default {
      name: "hum",
      async speak({ phrases }) {
        const length = 16000 * phrases.flatMap(({ words }) => words).length;
        return { sampleRate: 16000, samples: Float32Array.from({ length }, (_, at) => Math.sin(at / 8) / 2) };
      },
    };`,
  );
  const file = desk.write("hum.txt", `${header("2020-01-06")}שֻׁלְחָן גָּדוֹל\nA big table\n`);
  expect(run(["publish", file]).status).toBe(0);

  const store = await openStore({ dataDir: desk.path("data") });
  const { audioUrl } = (await store.feed.item("hum", "2020-01-06")).sentences[1];
  const sound = decodeMp3(await store.media.read(audioUrl.split("/").at(-1), 0, 1e6));
  await store.close();
  expect(secondsOf(sound)).toBeCloseTo(2, 0);
  expect(pitchAt(sound, 1, 250, 490)).toBeCloseTo(16000 / (16 * Math.PI), -1);
});

test.each([
  [["check", "missing.txt"], "", "There is no file missing.txt."],
  [["analyze", "cli"], "", "cli is a folder, not a file."],
  [["analyze"], Buffer.from([0xf9, 0xec, 0xe5, 0xed]), "The input is not UTF-8 text."],
  [["withdraw", "my-text"], "", "Cannot open the database in"],
  [["notice", "--title", "New", "--body", "Read it"], "", "Cannot open the database in"],
])("%j fails with one line", (args, input, message) => {
  const { status, stdout, stderr } = run(args, input);
  expect({ status, stdout }).toEqual({ status: 1, stdout: "" });
  expect(stderr.split("\n")).toEqual([expect.stringContaining(`error: ${message}`), ""]);
});
