/** A multimap from a key to the records that have it. A lone record needs no Set. */
export class RecordIndex {
  constructor(listKeys) {
    this.listKeys = listKeys;
    this.recordsByKey = new Map();
  }

  get(key) {
    const entry = this.recordsByKey.get(key);
    if (!entry) return [];
    return entry instanceof Set ? [...entry] : [entry];
  }

  add(record) {
    for (const key of this.listKeys(record)) {
      const entry = this.recordsByKey.get(key);
      if (entry instanceof Set) entry.add(record);
      else {
        this.recordsByKey.set(key, entry ? new Set([entry, record]) : record);
      }
    }
  }

  delete(record) {
    for (const key of this.listKeys(record)) {
      const entry = this.recordsByKey.get(key);
      if (entry instanceof Set) entry.delete(record);
      else if (entry === record) this.recordsByKey.delete(key);
    }
  }
}
