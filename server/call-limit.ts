import { rateLimited } from "./errors";

const MINUTE_MS = 60_000;

/** Counts each learner's calls in this minute of the clock, in memory, and refuses those past the limit. */
export function callLimit(perMinute: number, now: () => Date): (learner: number) => void {
  const calls = new Map<number, number>();
  let countedUntil = 0;
  return (learner) => {
    const time = now().getTime();
    const minuteEnd = time - (time % MINUTE_MS) + MINUTE_MS;
    if (minuteEnd !== countedUntil) calls.clear();
    countedUntil = minuteEnd;
    const made = calls.get(learner) ?? 0;
    if (made >= perMinute) throw rateLimited(minuteEnd - time, "requests");
    calls.set(learner, made + 1);
  };
}
