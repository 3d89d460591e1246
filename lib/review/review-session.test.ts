import { previewWait } from "@/domain/replay";
import { AGAIN, EASY, GOOD, GRADES } from "@/domain/scheduler";
import { ApiError } from "@/lib/api/api";
import { readEntries } from "@/lib/db/content/entries";
import { importBundle, importFeedPage } from "@/lib/db/content/import";
import { readDueSummary } from "@/lib/db/learner/due-cards";
import { readWordHistory, recordAnswer } from "@/lib/db/learner/reviews";
import { savedWordId, saveWord, unsaveWord } from "@/lib/db/learner/saved-words";
import { storePreferences } from "@/lib/db/learner/settings";
import { readQueueStatus } from "@/lib/db/learner/sync-queue";
import { DAY, entriesNamed, MINUTE, openReviewPhone } from "@/tests/support/review-phone";
import { ReviewSession } from "./review-session";

const names = (count) => Array.from({ length: count }, (_, index) => `word-${index}`);
const queued = (session) => session.state.queue.map(({ lexemeId }) => lexemeId);

let phone;
beforeEach(async () => void (phone = await openReviewPhone()));

const start = (on = phone) => ReviewSession.start(on);
const historyOf = (lexemeId, on = phone) => readWordHistory(on.db, lexemeId);

function answer(session, grade) {
  session.reveal();
  return session.grade(grade);
}

/** Grades every due card Again, and waits until they are due again. Returns the prompts. */
async function forgetAll() {
  const prompts = [];
  for (const session = await start(); session.state.turn; await answer(session, AGAIN)) {
    prompts.push(session.state.turn.promptType);
  }
  phone.clock.time += 10 * MINUTE;
  return prompts;
}

describe("the cards of a session", () => {
  test("are the longest overdue, up to the limit, while the badge counts them all", async () => {
    await phone.save(names(25));
    await storePreferences(phone.db, { dailyLimit: 10 });
    expect(queued(await start())).toEqual(names(10));
    expect((await readDueSummary(phone.db)).dueCount).toBe(25);
  });

  test("go by id when they fell due together", async () => {
    await importBundle(phone.content, entriesNamed(names(8)));
    for (const lexemeId of names(8)) await saveWord(phone.db, { lexemeId });
    const ids = names(8).map((id) => savedWordId(phone.db.userId, id));
    expect((await start()).state.queue.map(({ card }) => card.savedWordId)).toEqual(ids.sort());
  });

  test("include a word saved by a clock that is ahead", async () => {
    await phone.save(["early"]);
    phone.clock.time -= DAY;
    expect(queued(await start())).toEqual(["early"]);
  });

  test("are fixed: neither a new word nor a card that falls due again joins", async () => {
    await phone.save(["a", "b"]);
    const session = await start();
    await answer(session, AGAIN);
    await phone.save(["c"]);
    phone.clock.time += DAY;
    await session.catchUp();
    expect(queued(session)).toEqual(["b"]);
  });

  test("know which words share their letters with another", async () => {
    await importBundle(phone.content, entriesNamed(["book", "count"], { lemmaPlain: "ספר" }));
    await saveWord(phone.db, { lexemeId: "book" });
    phone.clock.time++;
    await phone.save(["table"]);
    expect((await start()).state.queue.map(({ isHomograph }) => isHomograph)).toEqual([true, false]);
  });
});

describe("a word whose entry is not on the phone", () => {
  const offline = new ApiError("unreachable", "Offline");

  test("is downloaded", async () => {
    phone.api.publish(entriesNamed(["a"]));
    await phone.save(["a", "b"], entriesNamed(["b"]));
    expect(queued(await start())).toEqual(["a", "b"]);
  });

  test("gives its place to a later card when offline, and stays due", async () => {
    await phone.save(names(25), entriesNamed(names(25).slice(12)));
    await storePreferences(phone.db, { dailyLimit: 10 });
    phone.api.failure = offline;
    const session = await start();
    expect(queued(session)).toEqual(names(22).slice(12));
    expect(session.notDownloaded).toBe(12);
    expect((await readDueSummary(phone.db)).dueCount).toBe(25);
  });

  test("fails with the cause when no card can be shown", async () => {
    await phone.save(["a"], entriesNamed([]));
    phone.api.failure = offline;
    await expect(start()).rejects.toBe(offline);
  });
});

describe("prompts", () => {
  test("take turns, and each log records its own", async () => {
    await phone.save(["a"]);
    for (let round = 0; round < 4; round++) await forgetAll();
    const { reviews } = await historyOf("a");
    expect(reviews.reverse().map(({ promptType }) => promptType)).toEqual(["meaning", "image", "audio", "meaning"]);
  });

  test("leave out media that cannot be had", async () => {
    phone.media.unreachable.add("/media/a.webp").add("/media/a.mp3");
    await phone.save(["a"]);
    expect([await forgetAll(), await forgetAll(), await forgetAll()].flat()).toEqual(Array(3).fill("meaning"));
  });

  test("have no sound after Can't listen now, until the next session", async () => {
    await phone.save(["a", "b", "c"]);
    await forgetAll();
    await forgetAll();
    const session = await start();
    expect(session.state.turn.promptType).toBe("audio");
    session.stopListening();
    expect(session.state.turn.promptType).toBe("meaning");
    await answer(session, GOOD);
    expect(session.state.turn.promptType).toBe("meaning");
    expect((await start()).state.turn.promptType).toBe("audio");
  });
});

describe("grading", () => {
  test.each(GRADES)("stores what the preview of grade %d said", async (grade) => {
    await phone.save(["a"]);
    for (const earlier of [GOOD, EASY, GOOD]) {
      await answer(await start(), earlier);
      phone.clock.time += 30 * DAY;
    }
    const session = await start();
    const preview = previewWait(session.state.turn.word.card, grade, phone.db.now());
    await answer(session, grade);
    expect(Date.parse((await historyOf("a")).card.dueAt)).toBe(phone.clock.time + preview);
  });

  test("twice stores one review, whether or not the first has finished", async () => {
    await phone.save(["a", "b"]);
    const session = await start();
    expect(await Promise.all([answer(session, GOOD), session.grade(GOOD)])).toEqual([true, false]);
    expect(await session.grade(GOOD)).toBe(false);
    expect([(await historyOf("a")).reviews.length, (await historyOf("b")).reviews.length]).toEqual([1, 0]);
  });

  test("the same answer twice stores one log", async () => {
    await phone.save(["a"]);
    const word = savedWordId(phone.db.userId, "a");
    const first = { id: phone.db.newId(), savedWordId: word, grade: GOOD, promptType: "meaning" };
    await Promise.all([recordAnswer(phone.db, first), recordAnswer(phone.db, { ...first, grade: AGAIN })]);
    expect((await historyOf("a")).reviews).toMatchObject([{ grade: GOOD }]);
  });

  test("on a full disk keeps the card, says so and stores nothing, and can be tried again", async () => {
    await phone.save(["a", "b"]);
    await phone.sync();
    const session = await start();
    phone.disk.full = true;
    expect(await answer(session, GOOD)).toBe(false);
    expect(session.state).toMatchObject({
      turn: { word: { lexemeId: "a" }, revealed: true },
      failure: { action: "grade" },
    });
    expect(await historyOf("a")).toMatchObject({ card: { state: "new" }, reviews: [] });
    expect((await readQueueStatus(phone.db)).waiting).toBe(0);

    phone.disk.full = false;
    await session.grade(GOOD);
    expect(session.state).toMatchObject({ turn: { word: { lexemeId: "b" } }, failure: undefined });
    expect((await historyOf("a")).reviews).toHaveLength(1);
  });

  test("during a feed import and a sync stores all three", async () => {
    await phone.save(["a"]);
    const session = await start();
    const page = { ...entriesNamed(names(500)), notices: [], withdrawn: [], cursor: "1", hasMore: false };
    await Promise.all([importFeedPage(phone.content, page), phone.sync(), answer(session, GOOD)]);
    expect((await readEntries(phone.content, names(500))).size).toBe(500);
    await phone.sync();
    expect(phone.api.receivedOps.filter(({ table }) => table === "ReviewLog")).toHaveLength(1);
  });

  test("Easy fifty times leaves a date that the server accepts", async () => {
    await phone.save(["a"]);
    for (let count = 0; count < 50; count++) {
      await answer(await start(), EASY);
      phone.clock.time = Date.parse((await historyOf("a")).card.dueAt);
    }
    await phone.sync();
    expect((await historyOf("a")).card).toMatchObject({ reps: 50, intervalDays: 36_500 });
    expect(await readQueueStatus(phone.db)).toMatchObject({ waiting: 0, setAside: 0 });
  });
});

describe("undo", () => {
  test("goes back card by card, from the end too, and a new grade then counts", async () => {
    await phone.save(["a", "b"]);
    const before = await historyOf("a");
    const session = await start();
    await answer(session, GOOD);
    await answer(session, AGAIN);
    await session.undo();
    await session.undo();
    expect(session.state).toMatchObject({ graded: [], turn: { revealed: false } });
    expect(queued(session)).toEqual(["a", "b"]);
    expect(await historyOf("a")).toEqual(before);
    await answer(session, EASY);
    expect((await historyOf("a")).reviews).toMatchObject([{ grade: EASY }]);
  });

  test("that cannot be stored keeps the grade", async () => {
    await phone.save(["a"]);
    const session = await start();
    await answer(session, GOOD);
    phone.disk.full = true;
    await session.undo();
    expect(session.state).toMatchObject({ graded: [{}], turn: undefined, failure: { action: "undo" } });
    expect((await historyOf("a")).reviews).toHaveLength(1);
  });

  test("does not bring back a word that was unsaved", async () => {
    await phone.save(["a", "b"]);
    const session = await start();
    await answer(session, GOOD);
    await unsaveWord(phone.db, "a");
    await session.undo();
    expect(queued(session)).toEqual(["b"]);
    expect(await historyOf("a")).toBeNull();
  });
});

describe("with a second device", () => {
  let other;
  beforeEach(async () => {
    await phone.save(["a", "b", "c"]);
    await phone.sync();
    other = await openReviewPhone(phone.api);
    await importBundle(other.content, entriesNamed(["a", "b", "c"]));
    await other.sync();
  });
  const exchange = () => other.sync().then(phone.sync);

  test("cards that it reviews or unsaves leave the session", async () => {
    const session = await start();
    await answer(await start(other), GOOD);
    await unsaveWord(other.db, "c");
    await exchange();
    expect(await session.catchUp()).toBe(true);
    expect(queued(session)).toEqual(["b"]);
  });

  test("a change to a later card leaves the one on screen as it is", async () => {
    const session = await start();
    session.reveal();
    const { turn } = session.state;
    await unsaveWord(other.db, "b");
    await exchange();
    expect(await session.catchUp()).toBe(false);
    expect(session.state.turn).toBe(turn);
  });

  test("a grade that races its review is kept, and does not stretch the card twice", async () => {
    const session = await start();
    await answer(await start(other), GOOD);
    await exchange();
    await Promise.all([session.catchUp(), answer(session, GOOD)]);
    expect(await historyOf("a")).toMatchObject({ card: { intervalDays: 1, reps: 2 }, reviews: [{}, {}] });
    expect(queued(session)).toEqual(["b", "c"]);
  });

  test("an undo reaches it after the grade has", async () => {
    const session = await start(other);
    await answer(session, GOOD);
    await exchange();
    expect((await historyOf("a")).reviews).toHaveLength(1);
    await session.undo();
    await exchange();
    expect(await historyOf("a")).toMatchObject({ card: { state: "new" }, reviews: [] });
  });
});
