import { create } from "zustand";
import type { LearnerDb } from "@/lib/db/learner/learner-db";
import { DEFAULT_PREFERENCES, readPreferences, storePreferences, type Preferences } from "@/lib/db/learner/settings";
import { showProblem } from "@/lib/toasts";

export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

export async function loadPreferences(db: LearnerDb): Promise<void> {
  usePreferences.setState(await readPreferences(db));
}

/** Stored before it applies, so that a change that the learner has seen outlives the app. A failure is shown. */
export function changePreferences(db: LearnerDb, changes: Partial<Preferences>): Promise<void> {
  return storePreferences(db, changes).then(() => usePreferences.setState(changes), showProblem);
}
