import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import DataLoader from "dataloader";

/**
 * An overlay on records that are loaded on request, batched and cached.
 * `fetchRecords(kind, keyName, keys)` resolves to the matching stored records.
 */
export class RecordSource extends RecordSet {
  #fetchRecords;
  #loaders = new Map();

  constructor(fetchRecords) {
    super(new RecordSet());
    this.#fetchRecords = fetchRecords;
  }

  /** Loads records by id and returns those that exist. Skips null ids. */
  async load(kind, ids) {
    const loadedIds = await this.#loadKeys(kind, "id", ids);
    return loadedIds.flatMap((id) => this.get(kind, id) ?? []);
  }

  /** Loads and returns records by a field or a computed key. */
  async loadBy(kind, keyName, keys) {
    const loadedKeys = await this.#loadKeys(kind, keyName, keys);
    return loadedKeys.flatMap((key) => this.findBy(kind, keyName, key));
  }

  get(kind, id) {
    const record = super.get(kind, id);
    if (!record && id) this.#assertLoaded(kind, "id", id);
    return record;
  }

  findBy(kind, keyName, key) {
    this.#assertLoaded(kind, keyName, key);
    return super.findBy(kind, keyName, key);
  }

  list(kind) {
    throw new Error(`list("${kind}") would be partial; use loadBy and findBy`);
  }

  async #loadKeys(kind, keyName, keys) {
    const distinctKeys = [...new Set(keys)].filter(
      (key) => key !== null && key !== undefined,
    );
    const { loader, loadedKeys } = this.#getLoader(kind, keyName);
    const missingKeys = distinctKeys.filter((key) => !loadedKeys.has(key));
    await Promise.all(missingKeys.map((key) => loader.load(key)));
    return distinctKeys;
  }

  #getLoader(kind, keyName) {
    const loaderName = `${kind}.${keyName}`;
    if (!this.#loaders.has(loaderName)) {
      const loadedKeys = new Set();
      const loader = new DataLoader(async (keys) => {
        for (const record of await this.#fetchRecords(kind, keyName, keys)) {
          if (!this.base.get(kind, record.id)) this.base.put(kind, record);
        }
        for (const key of keys) loadedKeys.add(key);
        return keys;
      });
      this.#loaders.set(loaderName, { loader, loadedKeys });
    }
    return this.#loaders.get(loaderName);
  }

  // Without this check, a read that `read` omits would look like "not found".
  #assertLoaded(kind, keyName, key) {
    if (!this.#getLoader(kind, keyName).loadedKeys.has(key)) {
      throw new Error(`${kind} was read by ${keyName} before it was loaded`);
    }
  }
}
