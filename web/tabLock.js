import { reloadWithoutPrompt } from "./unloadGuard.js";

const LOCK_NAME = "drumside";

/**
 * Resolves to whether this tab now holds the lock. Only its holder runs the app,
 * because two tabs would overwrite each other's queue. A tab whose lock is taken
 * reloads, which stops its writes.
 */
export function acquireTabLock({ steal }) {
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK_NAME, steal ? { steal } : { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(reloadWithoutPrompt);
  });
}
