import NetInfo from "@react-native-community/netinfo";
import { played, players, setAudioModeAsync } from "expo-audio";
import { setStringAsync } from "expo-clipboard";
import { act, cleanup, fireEvent, renderRouter, screen, waitFor, within } from "expo-router/testing-library";
import { keychain } from "expo-secure-store";
import { databases } from "expo-sqlite";
import { ApiError } from "@/lib/api/api";
import { backend } from "@/lib/api/backend";
import { useSession } from "@/lib/stores/session";
import { fixtureContent } from "../support/fixture-content";

// The first test compiles the whole app.
jest.setTimeout(300_000);

const content = fixtureContent();
backend.publish(content);
for (const { audioUrl } of Object.values(content).flat()) backend.mediaFiles.set(audioUrl, new Uint8Array([1]));

/** The timers are fake, so this is a count of turns and not a race against the clock. */
const PATIENCE = { timeout: 20_000, interval: 100 };
const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);
const see = (text) => screen.findByText(text, {}, PATIENCE);
const until = (check) => waitFor(check, PATIENCE);
const press = async (name, role = "button") => fireEvent.press(await find(role, name));
const received = (table) => backend.receivedOps.filter((op) => op.table === table);
const word = async (index) => (await screen.findAllByTestId("word", {}, PATIENCE))[index];

async function quit() {
  cleanup();
  await useSession.getState().learner?.close();
  useSession.setState(useSession.getInitialState(), true);
}

async function signIn(email) {
  fireEvent.changeText(await screen.findByTestId("email", {}, PATIENCE), email);
  fireEvent.changeText(screen.getByTestId("password"), "correct horse");
  await press("Sign in");
  await see("The letter");
}

async function saveFromTheArticle(...wordIndexes) {
  fireEvent.press(await see("The letter"));
  for (const index of wordIndexes) {
    fireEvent.press(await word(index));
    await press("Save");
    await find("button", "Unsave");
  }
  await press("Back");
}

let learners = 0;

beforeEach(async () => {
  keychain.clear();
  databases.clear();
  backend.failure = undefined;
  backend.receivedOps.length = 0;
  played.length = 0;
  renderRouter("./app");
  await signIn(`learner${++learners}@example.com`);
});
afterEach(quit);

test("a new learner has an empty Vocabulary and a badge of 0", async () => {
  await press(/Vocabulary/, "tab");
  await see(/No saved words/);
  expect(screen.getByTestId("due-badge")).toHaveTextContent("0");
});

test("a tapped word plays from the phone's own copy, is explained, and is saved as New", async () => {
  fireEvent.press(await see("The letter"));
  fireEvent.press(await word(3));
  await until(() => expect(played).toEqual(["file:///documents/media/letter.1.3.mp3"]));
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(within(screen.getByTestId("word-sheet")).getAllByText(/table, desk/)).not.toEqual([]);

  await press("Save");
  await find("button", "Unsave");
  await press("Back");
  await until(() => expect(players.size).toBe(0));
  await press(/Vocabulary/, "tab");
  expect(await screen.findByTestId("saved-word", {}, PATIENCE)).toHaveTextContent(/table, desk.*New/);
});

test("nikud stays off after a restart with no connection", async () => {
  fireEvent.press(await see("The letter"));
  await press("Nikud", "switch");
  await see("השולחן");
  await until(() => expect(received("Settings")).toHaveLength(1));

  await quit();
  backend.failure = new ApiError("unreachable", "airplane mode");
  renderRouter("./app");
  fireEvent.press(await see("The letter"));
  await see("השולחן");
});

test("screens that Android rebuilds keep the learner who is already open", async () => {
  const { learner } = useSession.getState();
  await act(async () => cleanup());
  renderRouter("./app");
  await saveFromTheArticle(3);
  expect(useSession.getState().learner === learner).toBe(true);
});

test("a song shows its translations and plays its lines in order, on one player with one listener", async () => {
  fireEvent.press(await see("Morning song"));
  await see("Hello, boy.");
  await see("Hello, table.");
  await press("Play all");
  await until(() => expect(played).toHaveLength(1));
  act(() => [...players][0].finishClip());
  await until(() => expect(played.map((uri) => uri.split("/").pop())).toEqual(["hello.1.mp3", "hello.2.mp3"]));
  expect([...players].map(({ listeners }) => listeners.size)).toEqual([1]);
});

test("a long press opens the sentence, and a tap copies it", async () => {
  fireEvent.press(await see("The letter"));
  fireEvent(await word(1), "longPress");
  fireEvent.press(await see(content.sentences[0].textNikud));
  await see("Sentence copied");
  expect(setStringAsync).toHaveBeenCalledWith(content.sentences[0].textNikud);
});

test("a verb's conjugations are grouped by tense, and a form plays", async () => {
  fireEvent.press(await see("The letter"));
  fireEvent.press(await word(1));
  await press("Conjugations", "link");
  await see("Past");
  fireEvent.press(await see(content.conjugations[1].formNikud));
  await until(() => expect(played.at(-1)).toMatch(/katav-future\.mp3$/));
});

test("reviews made offline reach the backend on reconnect", async () => {
  await saveFromTheArticle(0, 1, 3);
  const setConnected = (isConnected) => act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
  backend.failure = new ApiError("unreachable", "airplane mode");
  setConnected(false);

  await press(/Review/, "tab");
  for (let card = 0; card < 3; card++) {
    fireEvent.press(await screen.findByTestId("reveal", {}, PATIENCE));
    await press("Good, 1 day");
  }
  await see("Session summary");
  expect(received("ReviewLog")).toEqual([]);

  backend.failure = undefined;
  setConnected(true);
  await until(() => expect(received("ReviewLog").map(({ row }) => row.grade)).toEqual([2, 2, 2]));
});

test("Delete my data leaves no database or token, and the next sign-in is empty", async () => {
  await saveFromTheArticle(0);
  await press("Settings");
  await press("Delete my data");
  await press("Delete");
  await see("Your account and its data were deleted.");
  await until(() => expect([[...databases.keys()], keychain.size]).toEqual([["content.db"], 0]));

  await signIn(`learner${learners}@example.com`);
  await press(/Vocabulary/, "tab");
  await see(/No saved words/);
});
