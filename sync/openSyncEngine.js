import { listDependants } from "./dependencies.js";
import { createFailedChanges } from "./failedChanges.js";
import { pickHistoryRecords } from "./pickHistoryRecords.js";
import { listExpiredIds, pruneAcceptedChanges } from "./pruneReplica.js";
import { Replica } from "./Replica.js";
import { createScopedStorage } from "./storage/scopedStorage.js";
import { createSyncLoop } from "./syncLoop.js";
import { createUserChanges } from "./userChanges.js";

const SYSTEM_CLOCK = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
};

/**
 * Opens the cache and queue of `identity`, `{apiUrl, roasteryId, userId}`.
 * It opens with what the tabs need. `startSync()` or the first `submitChange()`
 * loads the rest from storage, and nothing is sent before that.
 */
export async function openSyncEngine({
  identity,
  api,
  storage,
  createId,
  clock = SYSTEM_CLOCK,
}) {
  const listeners = new Set();

  function notifyListeners(changedIds) {
    for (const listener of listeners) listener(changedIds);
  }

  const replica = new Replica({
    storage: createScopedStorage(storage, identity),
    identity,
    getNow: clock.now,
    onChange: notifyListeners,
  });
  await replica.load();
  await pruneAcceptedChanges(replica);

  async function loadRemainingStages() {
    while (replica.cache.hasUnloadedHistory) {
      await replica.cache.loadNextStage();
      replica.refreshView(null);
    }
    const removed = listExpiredIds(replica);
    replica.cache.applyDelta({ removed });
    replica.showCacheChanges([{ removed }]);
  }

  let historyLoad;
  const loadHistory = () => (historyLoad ??= loadRemainingStages());

  // A queued change that shows no effect may need a record from history.
  const isEveryChangeShown =
    replica.listShownChanges().length === replica.listUnsettledChanges().length;
  if (!replica.cache.hasUnloadedHistory || !isEveryChangeShown) {
    await loadHistory();
  }

  const loopStatus = {
    isLive: false,
    isSyncing: false,
    error: null,
    lastSyncAt: replica.cache.checkpoint.syncedAt,
    loadedRecordCount: 0,
  };
  const loop = createSyncLoop({
    replica,
    api,
    clock,
    loadHistory,
    onStatus(fields) {
      Object.assign(loopStatus, fields);
      notifyListeners({});
      resendLostChanges();
    },
  });
  const queueOptions = { replica, createId, onQueued: loop.pushChanges };
  const { resendLostChanges, ...failedChanges } =
    createFailedChanges(queueOptions);

  const isAheadOfCursor = (record) => record.seq > replica.cache.checkpoint.seq;

  /** Adds records that were fetched on demand, such as orders past retention. */
  async function cacheRecords(fetchedRecords) {
    await loadHistory();
    // A newer record could hold a pending change, so only a pull may bring it.
    if (Object.values(fetchedRecords).flat().some(isAheadOfCursor)) {
      await loop.synchronize();
    }
    const records = pickHistoryRecords(
      fetchedRecords,
      replica.cache.checkpoint,
    );
    replica.cache.applyDelta({ records });
    replica.refreshView([{ records }]);
    await replica.flush();
  }

  return {
    ...createUserChanges(queueOptions),
    ...failedChanges,
    cacheRecords,
    loadHistory,
    startSync: loop.startSync,
    synchronize: loop.synchronize,
    reconnect: loop.reconnect,
    getServerTime: () => replica.getServerTime(),
    getChangeTime: (command, input) => replica.getChangeTime(command, input),
    getRecords: () => replica.view,

    listOpenChanges: () => replica.queue.listOpen(),

    listDependants: (changes) =>
      listDependants(replica.listUnsettledChanges(), changes),

    getStatus: () => ({
      ...loopStatus,
      hasRecords: replica.cache.checkpoint.syncedAt !== null,
      isLoadingHistory: replica.cache.hasUnloadedHistory,
      lacksHistory: replica.cache.checkpoint.lacksHistory,
      wasCacheUnreadable: replica.cache.wasUnreadable,
      storageError: replica.storageError,
      unreadableChangeCount: replica.queue.unreadableCount,
    }),

    /** `listener(changedIds)` runs after any change of records, queue or status. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close({ eraseData = false } = {}) {
      listeners.clear();
      loop.stop();
      return replica.close({ eraseData });
    },
  };
}
