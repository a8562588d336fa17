/** A multimap from a key to the records that have it. */
export class RecordIndex {
  constructor(listKeys) {
    this.listKeys = listKeys;
    this.recordsByKey = new Map();
  }

  get(key) {
    return [...(this.recordsByKey.get(key) ?? [])];
  }

  add(record) {
    for (const key of this.listKeys(record)) {
      if (!this.recordsByKey.has(key)) this.recordsByKey.set(key, new Set());
      this.recordsByKey.get(key).add(record);
    }
  }

  delete(record) {
    for (const key of this.listKeys(record)) {
      this.recordsByKey.get(key).delete(record);
    }
  }
}
