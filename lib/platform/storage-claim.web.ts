import { t } from "i18next";
import { recordProblem } from "@/lib/problem-log";

/** Long enough for the page that a reload replaces to let go. */
const PATIENCE_MS = 700;

/** Only one tab can open the databases. This one waits for its turn, then holds them until it closes. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  if (!window.isSecureContext) return Promise.reject(new Error(t("launch.needsHttps")));
  navigator.serviceWorker.register("/sw.js").catch(recordProblem);
  // Asks the browser not to clear unsent reviews when it runs short of space.
  navigator.storage.persist().catch(recordProblem);

  return new Promise((resolve, reject) => {
    const timer = setTimeout(onWaiting, PATIENCE_MS);
    navigator.locks
      .request("databases", () => {
        clearTimeout(timer);
        resolve();
        return new Promise(() => undefined);
      })
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}
