import { cleanup, fireEvent, renderRouter, screen, waitFor, within } from "expo-router/testing-library";
import { RefreshControl } from "react-native";
import { backend } from "@/lib/api/backend";
import { useSession } from "@/lib/stores/session";
import { fixtureContent } from "../support/fixture-content";

/** The timers are fake, so this is a count of turns and not a race against the clock. */
const PATIENCE = { timeout: 20_000, interval: 100 };
const see = (text) => screen.findByText(text, {}, PATIENCE);
const until = (check) => waitFor(check, PATIENCE);
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }, PATIENCE));

afterEach(async () => {
  cleanup();
  await useSession.getState().learner?.close();
});

test("a pull brings a new article and its notice, and the Archive opens, filters and closes", async () => {
  const content = fixtureContent();
  backend.publish(content);
  renderRouter("./app");
  fireEvent.changeText(await screen.findByTestId("email", {}, PATIENCE), "learner@example.com");
  fireEvent.changeText(screen.getByTestId("password"), "correct horse");
  await press("Sign in");
  await see("The letter");

  backend.publish({
    items: [{ ...content.items[0], id: "late", titleTranslation: "Stop press" }],
    notices: [{ id: "notice", title: "News", body: "One more article.", publishedAt: new Date().toISOString() }],
  });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await see("One more article.");
  await press("Dismiss");
  await see("Stop press");
  await until(() => expect(backend.receivedOps).toMatchObject([{ table: "NoticeSeen", rowId: "notice" }]));
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);

  const list = () => screen.queryByTestId("archive-list", { includeHiddenElements: true });
  const rows = () => within(list()).getAllByTestId("item-card", { includeHiddenElements: true });
  expect(list()).toBeNull();
  await press("Archive");
  await until(() => expect(rows()).toHaveLength(3));
  await press("Songs");
  await until(() => expect(rows()).toHaveLength(1));
  await press("Close the archive");
  await until(() => expect(list()).toBeNull());
});
