import { create } from "zustand";
import type { Learner } from "@/lib/account/learner";
import type { SessionEnd } from "@/lib/api/session";

interface SessionState {
  phase: "opening" | "openElsewhere" | "failed" | "ready";
  launchFailure?: unknown;
  learner?: Learner;
  /** Why Sign-in is showing again, when the learner did not just sign out. */
  lastEnd?: SessionEnd;
}

export const useSession = create<SessionState>(() => ({ phase: "opening" }));
