import type { AttemptLimits } from "./store/password-attempts";

export interface Lifetimes {
  accessSeconds: number;
  /** Counted from a session's last refresh. */
  refreshSeconds: number;
}

export interface RateLimits {
  /** Calls a minute from one address to each of the /auth routes. A whole school may share an address. */
  authPerMinute: number;
  /** Calls a minute by one signed-in learner. Pushing 100,000 reviews takes about 400, and restoring them 100. */
  learnerPerMinute: number;
  wrongPasswords: AttemptLimits;
}

export const LIFETIMES: Lifetimes = { accessSeconds: 15 * 60, refreshSeconds: 180 * 24 * 60 * 60 };

export const RATE_LIMITS: RateLimits = {
  authPerMinute: 300,
  learnerPerMinute: 1200,
  wrongPasswords: { fromOneAddress: 10, fromAllAddresses: 100, windowSeconds: 15 * 60 },
};

/** About 2.8 million reviews: 200 a day for 38 years. */
export const LEARNER_BYTES = 1_000_000_000;
export const BODY_BYTES = 8 * 1024;
/** Room for a full batch of saved words, each with the longest sentence that can be published. */
export const SYNC_BODY_BYTES = 8 * 1024 * 1024;
export const REQUEST_TIMEOUT_MS = 60_000;
export const SHUTDOWN_GRACE_MS = 10_000;
