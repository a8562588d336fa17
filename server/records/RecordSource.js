import { getIndexKey } from "@drumside/domain/records/indexKeys.js";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import DataLoader from "dataloader";
import flatMap from "lodash/flatMap.js";
import { FIRST_PAGE_SIZE, PAGE_SIZE, RangeLoader } from "./RangeLoader.js";

/**
 * An overlay on records that are loaded on request, batched and cached.
 * `fetchRecords(kind, keyName, keys)` resolves to the matching stored records, and
 * `fetchRanges(kind, keyName, ranges, limit)` to a list of the first ones of each range.
 */
export class RecordSource extends RecordSet {
  #fetchRecords;
  #fetchRanges;
  #loadersByKind = {};
  #rangeLoaders = new Map();

  constructor(fetchRecords, fetchRanges) {
    super(new RecordSet());
    this.#fetchRecords = fetchRecords;
    this.#fetchRanges = fetchRanges;
  }

  /** Loads records by id and returns those that exist. Skips null ids. */
  async load(kind, ids) {
    const loadedIds = await this.#loadKeys(kind, "id", ids);
    return loadedIds.flatMap((id) => this.get(kind, id) ?? []);
  }

  /** Loads and returns records by a field or a computed key. */
  async loadBy(kind, keyName, keys) {
    const loadedKeys = await this.#loadKeys(kind, keyName, keys);
    // The native flatMap is several times slower on long lists.
    return flatMap(loadedKeys, (key) => this.findBy(kind, keyName, key));
  }

  /** Yields what `iterateRange` does, and loads only as far as it is iterated. */
  async *loadRange(kind, keyName, { from, before }) {
    const loader = this.#getRangeLoader(kind, keyName);
    for (let start = from; start < before;) {
      const size = start === from ? FIRST_PAGE_SIZE : PAGE_SIZE;
      const end = await loader.loadPage({ from: start, before }, size);
      const page = { from: start, before: end };
      yield* [...super.iterateRange(kind, keyName, page)];
      start = end;
    }
  }

  async loadWholeRange(kind, keyName, { from, before }) {
    const loader = this.#getRangeLoader(kind, keyName);
    for (let start = from; start < before;) {
      start = await loader.loadPage({ from: start, before }, PAGE_SIZE);
    }
  }

  *iterateRange(kind, keyName, { from, before }) {
    const loader = this.#getRangeLoader(kind, keyName);
    for (let start = from; start < before;) {
      const end = loader.findLoadedEnd({ from: start, before });
      if (end === start) {
        throw new Error(`${kind} was read past its loaded ${keyName} ${start}`);
      }
      yield* super.iterateRange(kind, keyName, { from: start, before: end });
      start = end;
    }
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
    if (missingKeys.length > 0) {
      await Promise.all(missingKeys.map((key) => loader.load(key)));
    }
    return distinctKeys;
  }

  #getLoader(kind, keyName) {
    const loaders = (this.#loadersByKind[kind] ??= new Map());
    if (!loaders.has(keyName)) {
      const loadedKeys = new Set();
      const loader = new DataLoader(async (keys) => {
        this.#addStored(kind, await this.#fetchRecords(kind, keyName, keys));
        for (const key of keys) loadedKeys.add(key);
        return keys;
      });
      loaders.set(keyName, { loader, loadedKeys });
    }
    return loaders.get(keyName);
  }

  #getRangeLoader(kind, keyName) {
    const loaderName = `${kind}.${keyName}`;
    if (!this.#rangeLoaders.has(loaderName)) {
      const loader = new RangeLoader(async (ranges, limit) => {
        const pages = await this.#fetchRanges(kind, keyName, ranges, limit);
        this.#addStored(kind, pages.flat());
        return pages.map((records) =>
          records.map((record) => getIndexKey(kind, keyName, record)),
        );
      });
      this.#rangeLoaders.set(loaderName, loader);
    }
    return this.#rangeLoaders.get(loaderName);
  }

  #addStored(kind, records) {
    for (const record of records) {
      if (!this.base.get(kind, record.id)) this.base.put(kind, record);
    }
  }

  // Without this check, a read that `read` omits would look like "not found".
  #assertLoaded(kind, keyName, key) {
    if (!this.#getLoader(kind, keyName).loadedKeys.has(key)) {
      throw new Error(`${kind} was read by ${keyName} before it was loaded`);
    }
  }
}
