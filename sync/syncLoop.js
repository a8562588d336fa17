import { getBackoffDelayMs } from "./backoff.js";
import { createLiveConnection } from "./liveConnection.js";
import { createPuller } from "./puller.js";
import { createPusher } from "./pusher.js";

const POLL_INTERVAL_MS = 60_000;

/**
 * Decides when to pull, push and reconnect. One request runs at a time, and a
 * retry starts with a pull. `onStatus` gets the changed status fields.
 */
export function createSyncLoop({ replica, api, clock, loadHistory, onStatus }) {
  const pusher = createPusher({ replica, api });
  const puller = createPuller({
    replica,
    api,
    onProgress: (loadedRecordCount) => onStatus({ loadedRecordCount }),
    onReset: pusher.releaseDeferredChanges,
  });
  const live = createLiveConnection({
    api,
    clock,
    getCursor: () => replica.cache.checkpoint.cursor,
    onMessage: handleSocketMessage,
    onClose: handleSocketClose,
  });

  let isPullNeeded = true;
  let isRetryRequested = false;
  let isReconnecting = false;
  let isLive = false;
  let isStarted = false;
  let isStopped = false;
  let failureCount = 0;
  let activeRun = null;
  let nextRunTimer;
  let roundController = null;

  const hasWork = () =>
    !isStopped &&
    (isPullNeeded || pusher.hasSendableChanges() || puller.hasHistoryToPull());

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

  function reportSuccess(isCacheCurrent) {
    if (!isCacheCurrent) isPullNeeded = true;
    onStatus({ error: null, lastSyncAt: replica.getServerTime() });
  }

  // The server detects a restore by a write's cursor. That protects the order of
  // changes only if the cursor covers every change that was accepted.
  const canPushBeforePull = () =>
    replica.cache.checkpoint.cursor !== null &&
    replica.listUnsettledChanges().every(({ state }) => state !== "accepted");

  async function pushIfNeeded(signal) {
    if (!pusher.hasSendableChanges()) return;
    reportSuccess(await pusher.pushBatch(signal));
  }

  // A push follows every pull, so teammates' writes cannot starve the queue.
  async function runRound(signal) {
    const isPushFirst = isReconnecting && canPushBeforePull();
    isReconnecting = false;
    if (isPushFirst) await pushIfNeeded(signal);
    if (isStopped) return;
    if (isPullNeeded) {
      isPullNeeded = false;
      reportSuccess(await puller.pullChanges(signal));
      if (isStopped) return;
      live.connect();
    }
    await pushIfNeeded(signal);
    if (!isStopped && puller.hasHistoryToPull()) {
      await puller.pullHistory(signal);
    }
  }

  async function runUntilIdle() {
    clock.clearTimeout(nextRunTimer);
    onStatus({ isSyncing: true });
    await loadHistory();
    let error = null;
    while (hasWork() && (error === null || isRetryRequested)) {
      isRetryRequested = false;
      roundController = new AbortController();
      try {
        await runRound(roundController.signal);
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
    synchronize,

    /** Only the first call synchronizes. */
    startSync() {
      if (isStarted) return;
      isStarted = true;
      synchronize();
    },

    /** Sends what the user has queued, and what was waiting for it. */
    pushChanges() {
      pusher.releaseDeferredChanges();
      return requestRun();
    },

    /**
     * For "Retry now", a network change or a return to the foreground: the socket
     * and the request in flight may be dead.
     */
    reconnect() {
      roundController?.abort();
      live.disconnect();
      isReconnecting = true;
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
