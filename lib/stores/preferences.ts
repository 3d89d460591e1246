import { create } from "zustand";
import type { LearnerDb } from "@/lib/db/learner/learner-db";
import { DEFAULT_PREFERENCES, readPreferences, storePreferences, type Preferences } from "@/lib/db/learner/settings";
import { showProblem } from "@/lib/toasts";

export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

export async function loadPreferences(db: LearnerDb): Promise<void> {
  usePreferences.setState(await readPreferences(db));
}

/** Shows the change at once, and takes it back if it cannot be stored. */
export function changePreferences(db: LearnerDb, changes: Partial<Preferences>): void {
  const before = usePreferences.getState();
  usePreferences.setState(changes);
  storePreferences(db, changes).catch((error: unknown) => {
    usePreferences.setState(before);
    showProblem(error);
  });
}
