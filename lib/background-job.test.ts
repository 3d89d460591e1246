import { BackgroundJob } from "./background-job";

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, "random").mockReturnValue(0.5);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function jobOf(work = async () => {}) {
  const startTimes = [];
  const job = new BackgroundJob(
    () => (startTimes.push(Date.now()), work()),
    () => {},
  );
  return { job, startTimes };
}

test("calls made during a run share one more run, after it", async () => {
  const { job, startTimes } = jobOf(() => new Promise((resolve) => setTimeout(resolve, 100)));
  job.start();
  job.start();
  job.start();
  await jest.advanceTimersByTimeAsync(1000);
  expect(startTimes).toEqual([0, 100]);
});

test("a stream of edits cannot put the run off", async () => {
  const { job, startTimes } = jobOf();
  for (let edit = 0; edit < 3; edit++) {
    job.startIn(1000);
    await jest.advanceTimersByTimeAsync(400);
  }
  expect(startTimes).toEqual([1000]);
});

test("failures back off to five minutes, edits do not hurry them, and a success resets them", async () => {
  let failing = true;
  const { job, startTimes } = jobOf(async () => {
    if (failing) throw new Error("offline");
  });
  job.start();
  await jest.advanceTimersByTimeAsync(10);
  job.startIn(1);
  await jest.advanceTimersByTimeAsync(1_200_000);
  const waits = startTimes.slice(1).map((time, index) => (time - startTimes[index]) / 1000);
  expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);

  failing = false;
  await job.run();
  failing = true;
  startTimes.length = 0;
  job.start();
  await jest.advanceTimersByTimeAsync(2000);
  expect(startTimes).toHaveLength(2);
});

test("a stopped job never runs again", async () => {
  const { job, startTimes } = jobOf(() => Promise.reject(new Error("offline")));
  job.start();
  job.stop();
  job.start();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(startTimes).toEqual([0]);
});
