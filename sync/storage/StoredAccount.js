import { listUnreferencedChanges } from "../dependencies.js";
import { isBucketKey, MANIFEST_KEY } from "./CacheStorage.js";
import { ChangeQueue } from "./ChangeQueue.js";
import { RecordCache } from "./RecordCache.js";
import { createScopedStorage, encodeValue } from "./scopedStorage.js";

const SCOPE_PATTERN = /^drumside:([^:]+):([^:]+):([^:]+):/;
const RESTORED_KEY = "isDatabaseRestored";

const isCacheKey = (key) => key === MANIFEST_KEY || isBucketKey(key);

/** What the device holds for one identity whose sync engine is not open. */
export class StoredAccount {
  #storage;

  constructor(storage, identity) {
    this.identity = identity;
    this.#storage = createScopedStorage(storage, identity);
  }

  async hasData() {
    return (await this.#storage.listKeys()).length > 0;
  }

  async readCursor() {
    const [stored] = await this.#storage.readValues([MANIFEST_KEY]);
    return stored?.checkpoint.cursor ?? null;
  }

  async readEmail() {
    const cache = new RecordCache(this.#storage);
    await cache.load(await this.#storage.listKeys());
    return cache.records.get("users", this.identity.userId)?.email;
  }

  /** After a database restore, accepted changes count as unsent again. */
  markRestored() {
    return this.#storage.writeEntries([[RESTORED_KEY, encodeValue(true)]]);
  }

  clearRestoredMark() {
    return this.#storage.removeKeys([RESTORED_KEY]);
  }

  async countUnsentChanges() {
    const { queue, unsentChanges } = await this.#loadQueue();
    return unsentChanges.length + queue.unreadableCount;
  }

  /** Leaves the unsent changes, and the accepted ones that they name in `after`. */
  async eraseSyncedData() {
    const keys = await this.#storage.listKeys();
    await this.#storage.removeKeys(keys.filter(isCacheKey));
    const { queue, unsentChanges } = await this.#loadQueue();
    await queue.remove(listUnreferencedChanges(queue.list(), unsentChanges));
    if (unsentChanges.length === 0) await this.clearRestoredMark();
  }

  async eraseAllData() {
    await this.#storage.removeKeys(await this.#storage.listKeys());
  }

  /** Moves everything but the cache to `target`, a StoredAccount without data. */
  async moveUserData(target) {
    const keys = (await this.#storage.listKeys()).filter(
      (key) => !isCacheKey(key),
    );
    const values = await this.#storage.readValues(keys);
    await target.#storage.writeEntries(
      keys.map((key, index) => [key, encodeValue(values[index])]),
    );
    await this.eraseAllData();
  }

  async #loadQueue() {
    const queue = new ChangeQueue(this.#storage);
    await queue.load(await this.#storage.listKeys());
    const [isDatabaseRestored] = await this.#storage.readValues([RESTORED_KEY]);
    const unsentChanges = queue
      .list()
      .filter(({ state }) => isDatabaseRestored || state !== "accepted");
    return { queue, unsentChanges };
  }
}

export async function listStoredAccounts(storage) {
  const matches = (await storage.getAllKeys())
    .map((key) => key.match(SCOPE_PATTERN))
    .filter(Boolean);
  const matchesByScope = new Map(matches.map((match) => [match[0], match]));
  return [...matchesByScope.values()].map(
    ([, apiUrl, roasteryId, userId]) =>
      new StoredAccount(storage, {
        apiUrl: decodeURIComponent(apiUrl),
        roasteryId,
        userId,
      }),
  );
}
