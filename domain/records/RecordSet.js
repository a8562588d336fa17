import { getIndexKey, listIndexKeys } from "./indexKeys.js";
import { STORED_KINDS } from "./kinds.js";
import { RecordIndex } from "./RecordIndex.js";
import { SortedIndex } from "./SortedIndex.js";

const createMapsByKind = () =>
  Object.fromEntries(STORED_KINDS.map((kind) => [kind, new Map()]));

/**
 * Records in memory, by kind and id. With a `base` it is an overlay: reads fall
 * through to the base, and writes never reach it.
 */
export class RecordSet {
  constructor(base = null) {
    this.base = base;
    // In an overlay, a null entry marks a removed record.
    this.entries = createMapsByKind();
    this.indexes = createMapsByKind();
  }

  get(kind, id) {
    const entry = this.entries[kind].get(id);
    if (entry === null) return undefined;
    return entry ?? this.base?.get(kind, id);
  }

  /** Whether this very object is the current record under its id. */
  includes(kind, record) {
    const entry = this.entries[kind].get(record.id);
    if (entry !== undefined) return entry === record;
    return this.base?.includes(kind, record) ?? false;
  }

  list(kind) {
    const entries = this.entries[kind];
    if (!this.base) return [...entries.values()];
    if (entries.size === 0) return this.base.list(kind);
    return this.base
      .list(kind)
      .filter((record) => !entries.has(record.id))
      .concat([...entries.values()].filter((entry) => entry !== null));
  }

  /** `keyName` is a field or a computed key; its index is built on first use. */
  findBy(kind, keyName, key) {
    const inherited = this.base?.findBy(kind, keyName, key) ?? [];
    return inherited
      .filter((record) => !this.entries[kind].has(record.id))
      .concat(this.#getIndex(kind, keyName).get(key));
  }

  /**
   * Yields the records whose unique key is in `range`, `{from, before}`, in key
   * order. The set must not change until the iteration ends.
   */
  *iterateRange(kind, keyName, range) {
    const index = this.#getSortedIndex(kind, keyName);
    const ownRecords = index.iterate(range);
    let own = ownRecords.next().value;
    for (const record of this.base?.iterateRange(kind, keyName, range) ?? []) {
      if (this.entries[kind].has(record.id)) continue;
      while (own && index.getKey(own) < index.getKey(record)) {
        yield own;
        own = ownRecords.next().value;
      }
      yield record;
    }
    if (own) yield own;
    yield* ownRecords;
  }

  put(kind, record) {
    this.#reindex(kind, record.id, record);
    this.entries[kind].set(record.id, record);
  }

  remove(kind, id) {
    this.#reindex(kind, id, null);
    if (this.base) this.entries[kind].set(id, null);
    else this.entries[kind].delete(id);
  }

  /** A delta holds `records` and `removed` ids, each as arrays by kind. */
  applyDelta({ records = {}, removed = {} }) {
    for (const [kind, ids] of Object.entries(removed)) {
      for (const id of ids) this.remove(kind, id);
    }
    for (const [kind, list] of Object.entries(records)) {
      for (const record of list) this.put(kind, record);
    }
  }

  /** This set's own entries, without those of its base. */
  toDelta() {
    const delta = { records: {}, removed: {} };
    for (const kind of STORED_KINDS) {
      for (const [id, entry] of this.entries[kind]) {
        if (entry) (delta.records[kind] ??= []).push(entry);
        else (delta.removed[kind] ??= []).push(id);
      }
    }
    return delta;
  }

  #getIndex(kind, keyName) {
    if (!this.indexes[kind].has(keyName)) {
      const listKeys = (record) => listIndexKeys(kind, keyName, record);
      const index = new RecordIndex(listKeys);
      for (const entry of this.entries[kind].values()) {
        if (entry) index.add(entry);
      }
      this.indexes[kind].set(keyName, index);
    }
    return this.indexes[kind].get(keyName);
  }

  #getSortedIndex(kind, keyName) {
    const indexName = `sorted:${keyName}`;
    if (!this.indexes[kind].has(indexName)) {
      const getKey = (record) => getIndexKey(kind, keyName, record);
      const records = [...this.entries[kind].values()].filter(Boolean);
      this.indexes[kind].set(indexName, new SortedIndex(getKey, records));
    }
    return this.indexes[kind].get(indexName);
  }

  #reindex(kind, id, record) {
    for (const index of this.indexes[kind].values()) {
      const previous = this.entries[kind].get(id);
      if (previous) index.delete(previous);
      if (record) index.add(record);
    }
  }
}
