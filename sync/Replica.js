import { getCurrentTime } from "@drumside/domain/changes/getCurrentTime.js";
import { DAY_MS, findLatestTime } from "@drumside/domain/values/dates.js";
import { Mutex } from "async-mutex";
import { collectIds } from "./collectIds.js";
import { QueueView } from "./QueueView.js";
import { ChangeQueue } from "./storage/ChangeQueue.js";
import { RecordCache } from "./storage/RecordCache.js";

const MAX_TIME_SINCE_SYNC_MS = 365 * DAY_MS;

/**
 * A device's state: the cache, the queue, and `view`, which is the queue
 * replayed over the cache. `onChange(changedIds)` gets a Set of ids by kind, or
 * null when any record may have changed.
 */
export class Replica {
  storageError = null;
  #storage;
  #queueMutex = new Mutex();
  #flushMutex = new Mutex();
  #isClosed = false;

  constructor({ storage, identity, getNow, onChange }) {
    Object.assign(this, { identity, getNow, onChange });
    this.#storage = storage;
    this.queue = new ChangeQueue(storage);
    this.cache = new RecordCache(storage);
    this.queueView = new QueueView(identity);
  }

  get view() {
    return this.queueView.records;
  }

  /** Loads the queue and the cache's first stage. */
  async load() {
    const storedKeys = await this.#storage.listKeys();
    // In sequence: AsyncStorage merges concurrent reads, and with them failures.
    await this.queue.load(storedKeys);
    await this.cache.load(storedKeys);
    this.#replay(null);
  }

  /**
   * The device's clock, corrected by its known offset from the server's. The
   * clock can be reset after a sync, so the result is kept in a plausible range.
   */
  getServerTime() {
    const { clockOffsetMs, syncedAt } = this.cache.checkpoint;
    const nowMs = this.getNow() + clockOffsetMs;
    const minMs = syncedAt === null ? nowMs : Date.parse(syncedAt);
    const maxMs = minMs + MAX_TIME_SINCE_SYNC_MS;
    return new Date(Math.min(Math.max(nowMs, minMs), maxMs)).toISOString();
  }

  /** Like `getServerTime`, but never before the time of an unsent change. */
  getClockTime() {
    const lastChange = this.queue.list().at(-1);
    const isUnsent = ["queued", "sending"].includes(lastChange?.state);
    const unsentTime = isUnsent && lastChange.clockTime;
    return findLatestTime([this.getServerTime(), unsentTime]);
  }

  /** The time of a change that the user makes now. */
  getChangeTime(command, input) {
    const now = this.getClockTime();
    return getCurrentTime(command, { records: this.view, input, now });
  }

  /** The changes whose effect the cache does not hold. */
  listUnsettledChanges() {
    const { seq } = this.cache.checkpoint;
    return this.queue
      .list()
      .filter((change) => change.state !== "accepted" || change.seq > seq);
  }

  /** The unsettled changes whose effect is in `view`. */
  listShownChanges() {
    return this.listUnsettledChanges().filter(
      (change) => !this.queueView.skipped.has(change),
    );
  }

  /** Shows a change that was appended to the queue, without a full replay. */
  showPrediction(change, prediction) {
    if (
      change.state === "failed" ||
      this.queueView.skipped.hasDependencyOf(change)
    ) {
      this.refreshView();
      return;
    }
    this.queueView.appendChange(change, prediction);
    this.onChange(collectIds([prediction.delta]));
  }

  /** Shows changes to the cache that have settled no change of the queue. */
  showCacheChanges(cacheDeltas) {
    const changedIds = collectIds(cacheDeltas);
    if (this.queueView.dependsOn(changedIds)) this.#replay(changedIds);
    this.onChange(changedIds);
  }

  /** Replays the queue. `cacheDeltas` is null if the cache was replaced. */
  refreshView(cacheDeltas = []) {
    const changedIds = cacheDeltas && collectIds(cacheDeltas);
    this.#replay(changedIds);
    this.onChange(changedIds);
  }

  /** Writes to the queue run one at a time, so their order survives a kill. */
  runExclusive(task) {
    return this.#queueMutex.runExclusive(() => {
      if (this.#isClosed) throw new Error("The replica is closed");
      return task();
    });
  }

  /**
   * Stores what changed in memory. Queue items go before the records that hold
   * their effect, and the cursor last. After a failure the next flush retries.
   */
  async flush() {
    const previousError = this.storageError;
    try {
      await this.#flushMutex.runExclusive(() => this.#writeState());
      this.storageError = null;
    } catch (error) {
      this.storageError = error.message;
    }
    if (this.storageError !== previousError) this.onChange({});
  }

  /** Waits for writes in progress and allows no more. */
  async close({ eraseData }) {
    await this.#flushMutex.runExclusive(() =>
      this.#queueMutex.runExclusive(() => {
        this.#isClosed = true;
      }),
    );
    if (eraseData) {
      await this.#storage.removeKeys(await this.#storage.listKeys());
    }
  }

  async #writeState() {
    const { writeCache } = await this.runExclusive(async () => {
      const writeChanges = this.queue.prepareFlush();
      const cacheFlush = this.cache.prepareFlush();
      await cacheFlush.removeStaleRecords();
      await writeChanges();
      return cacheFlush;
    });
    // A first sync's records take long to write, and the user may save meanwhile.
    await writeCache();
  }

  #replay(changedIds) {
    const changes = this.listUnsettledChanges();
    this.queueView.replay(changes, this.cache.records, changedIds);
  }
}
