import { getCommand } from "@drumside/domain/changes/commands.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { encodeValue } from "./scopedStorage.js";

const KEY_PREFIX = "queue:";

const getKey = (change) => KEY_PREFIX + change.position;

const toEntry = (change) => [getKey(change), encodeValue(change)];

const resetSendingState = (change) =>
  change.state === "sending" ? { ...change, state: "queued" } : change;

// A change that is sent again keeps its key, so that moving it is one write.
const getSendPosition = (change) => change.resendPosition ?? change.position;

/**
 * The user's changes in the order they were made, each under its own key.
 * A change's `state` is "queued", "sending", "failed" or "accepted".
 */
export class ChangeQueue {
  #storage;
  #changesByPosition = new Map();
  #dirtyPositions = new Set();
  #nextPosition = 0;
  // Null after a change. Every event reads these, and a queue can be long.
  #lists = null;

  constructor(storage) {
    this.#storage = storage;
  }

  /** Unreadable entries are counted and left in storage, never overwritten. */
  async load(storedKeys) {
    const positions = storedKeys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => Number(key.slice(KEY_PREFIX.length)))
      .sort((left, right) => left - right);
    const values = await this.#storage.readValues(
      positions.map((position) => getKey({ position })),
    );
    // A newer release may have stored a command that this one does not have.
    for (const change of values.filter((value) => getCommand(value?.command))) {
      this.#put(resetSendingState(change));
    }
    this.unreadableCount = positions.length - this.#changesByPosition.size;
    this.#sortChanges();
    // If storage refuses the removal, the next start repeats it.
    await this.removeSuperseded().catch(() => {});
    const lastSendPosition = this.list().map(getSendPosition).at(-1) ?? -1;
    this.#nextPosition = Math.max(positions.at(-1) ?? -1, lastSendPosition) + 1;
  }

  list() {
    return this.#getLists().all;
  }

  listInState(state) {
    return this.#getLists().byState.get(state) ?? [];
  }

  /** The changes that are queued, being sent or failed. */
  listOpen() {
    return this.#getLists().open;
  }

  find(clientId) {
    return this.list().findLast((change) => change.clientId === clientId);
  }

  takePosition() {
    return this.#nextPosition++;
  }

  /** Adds or replaces changes, in storage first and then in memory. */
  async save(changes) {
    await this.#storage.writeEntries(changes.map(toEntry));
    for (const change of changes) this.#put(change);
  }

  /** Saves `changes` at the end of the queue, in their order. */
  async moveToEnd(changes) {
    const movedChanges = changes.map((change) => ({
      ...resetSendingState(change),
      resendPosition: this.takePosition(),
    }));
    try {
      // Last first, so a kill leaves no change ahead of its dependency.
      for (const change of movedChanges.reverse()) await this.save([change]);
    } finally {
      this.#sortChanges();
    }
  }

  /** Removes changes, from storage first and then from memory. */
  async remove(changes) {
    await this.#storage.removeKeys(changes.map(getKey));
    this.#forget(changes);
  }

  /** Removes the changes that a resent one has absorbed, from memory first. */
  removeSuperseded() {
    const formerIds = new Set(
      this.list().flatMap(({ formerClientIds }) => formerClientIds),
    );
    const changes = this.list().filter(({ clientId }) =>
      formerIds.has(clientId),
    );
    this.#forget(changes);
    return this.#storage.removeKeys(changes.map(getKey));
  }

  /** Updates a change in memory; storage follows with the next flush. */
  update({ position }, fields) {
    const current = this.#changesByPosition.get(position);
    this.#put({ ...current, ...fields });
    this.#dirtyPositions.add(position);
  }

  /** Captures the updated changes and returns the function that stores them. */
  prepareFlush() {
    const changes = [...this.#dirtyPositions].map((position) =>
      this.#changesByPosition.get(position),
    );
    return async () => {
      await this.#storage.writeEntries(changes.map(toEntry));
      for (const change of changes) {
        const isCurrent =
          this.#changesByPosition.get(change.position) === change;
        if (isCurrent) this.#dirtyPositions.delete(change.position);
      }
    };
  }

  #getLists() {
    if (!this.#lists) {
      const all = [...this.#changesByPosition.values()];
      const open = all.filter(({ state }) => state !== "accepted");
      this.#lists = { all, open, byState: groupBy(all, ({ state }) => state) };
    }
    return this.#lists;
  }

  #put(change) {
    this.#changesByPosition.set(change.position, change);
    this.#lists = null;
  }

  #forget(changes) {
    this.#lists = null;
    for (const { position } of changes) {
      this.#changesByPosition.delete(position);
      this.#dirtyPositions.delete(position);
    }
  }

  #sortChanges() {
    const changes = [...this.list()].sort(
      (left, right) => getSendPosition(left) - getSendPosition(right),
    );
    this.#changesByPosition = new Map(
      changes.map((change) => [change.position, change]),
    );
    this.#lists = null;
  }
}
