/** Keeps the app's files for offline use, and asks not to be evicted from storage. */
export function enableOfflineUse() {
  // A private window may refuse both, and the app then works while it is open.
  return Promise.allSettled([
    navigator.serviceWorker?.register("/service-worker.js"),
    navigator.storage.persist(),
  ]);
}
