import { getBackoffDelayMs } from "./backoff.js";
import { createLiveConnection } from "./liveConnection.js";
import { createPuller } from "./puller.js";
import { createPusher } from "./pusher.js";

const POLL_INTERVAL_MS = 60_000;

/**
 * Decides when to pull, push and reconnect. One request runs at a time, and
 * after any failure a pull comes first, so that a restored database is noticed
 * before anything is sent. `onStatus` gets the status fields that changed.
 */
export function createSyncLoop({ replica, api, clock, onStatus }) {
  const puller = createPuller({
    replica,
    api,
    onProgress: (loadedRecordCount) => onStatus({ loadedRecordCount }),
  });
  const pusher = createPusher({ replica, api });
  const live = createLiveConnection({
    api,
    clock,
    getCursor: () => replica.cache.checkpoint.cursor,
    onMessage: handleSocketMessage,
    onClose: handleSocketClose,
  });

  let isPullNeeded = true;
  let isRetryRequested = false;
  let isLive = false;
  let isStopped = false;
  let failureCount = 0;
  let activeRun = null;
  let nextRunTimer;

  const hasWork = () =>
    !isStopped && (isPullNeeded || pusher.hasSendableChanges());

  function handleSocketMessage(message) {
    isLive = true;
    const isApplied =
      message.type === "heartbeat" || puller.applyEvent(message);
    if (!isApplied || isPullNeeded) requestPull();
    onStatus(
      isPullNeeded
        ? { isLive }
        : { isLive, lastSyncAt: replica.getServerTime() },
    );
  }

  function handleSocketClose({ isUnauthorized }) {
    // A pull tells whether the device is offline, and refreshes an old token.
    if (isLive || isUnauthorized) requestPull();
    isLive = false;
    onStatus({ isLive });
  }

  async function runNextRequest() {
    if (isPullNeeded) {
      isPullNeeded = false;
      await puller.pullChanges();
      if (!isStopped) live.connect();
    } else {
      await pusher.pushBatch();
      isPullNeeded ||= replica
        .listUnsettledChanges()
        .some(({ state }) => state === "accepted");
    }
    onStatus({ error: null, lastSyncAt: replica.getServerTime() });
  }

  async function runUntilIdle() {
    clock.clearTimeout(nextRunTimer);
    onStatus({ isSyncing: true });
    let error = null;
    while (hasWork() && (error === null || isRetryRequested)) {
      isRetryRequested = false;
      try {
        await runNextRequest();
        error = null;
      } catch (caught) {
        error = caught;
        isPullNeeded = true;
      }
    }
    activeRun = null;
    scheduleNextRun(error !== null || pusher.hasDeferredChanges());
    onStatus({ isSyncing: false, error });
  }

  function scheduleNextRun(isRetryNeeded) {
    failureCount = isRetryNeeded ? failureCount + 1 : 0;
    if (isStopped) return;
    nextRunTimer = isRetryNeeded
      ? clock.setTimeout(synchronize, getBackoffDelayMs(failureCount))
      : clock.setTimeout(pollUnlessLive, POLL_INTERVAL_MS);
  }

  function pollUnlessLive() {
    if (!isLive) requestPull();
  }

  /** Resolves when there is nothing left to do, or a request has failed. */
  function requestRun() {
    activeRun ??= Promise.resolve().then(runUntilIdle);
    return activeRun;
  }

  function requestPull() {
    isPullNeeded = true;
    return requestRun();
  }

  /** Pulls and pushes now, without waiting for any backoff. */
  function synchronize() {
    isRetryRequested = true;
    pusher.releaseDeferredChanges();
    return requestPull();
  }

  return {
    requestRun,
    synchronize,

    /** For a network change or a return to the foreground: the socket may be dead. */
    reconnect() {
      live.disconnect();
      isLive = false;
      onStatus({ isLive });
      return synchronize();
    },

    stop() {
      isStopped = true;
      clock.clearTimeout(nextRunTimer);
      live.disconnect();
    },
  };
}
