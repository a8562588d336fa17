/** A multimap from a key to the records that have it. */
export class RecordIndex {
  constructor(getKey) {
    this.getKey = getKey;
    this.recordsByKey = new Map();
  }

  get(key) {
    return [...(this.recordsByKey.get(key) ?? [])];
  }

  add(record) {
    const key = this.getKey(record);
    if (!this.recordsByKey.has(key)) this.recordsByKey.set(key, new Set());
    this.recordsByKey.get(key).add(record);
  }

  delete(record) {
    this.recordsByKey.get(this.getKey(record)).delete(record);
  }
}
