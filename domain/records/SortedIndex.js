/** Records in the order of a unique string key. A null key is not indexed. */
export class SortedIndex {
  #entries;

  constructor(getKey, records) {
    this.getKey = getKey;
    this.#entries = records
      .map((record) => ({ key: getKey(record), record }))
      .filter(({ key }) => key !== null)
      .sort((left, right) => (left.key < right.key ? -1 : 1));
  }

  *iterate({ from, before }) {
    const end = this.#findIndex(before);
    for (let index = this.#findIndex(from); index < end; index++) {
      yield this.#entries[index].record;
    }
  }

  add(record) {
    const key = this.getKey(record);
    if (key === null) return;
    this.#entries.splice(this.#findIndex(key), 0, { key, record });
  }

  delete(record) {
    const key = this.getKey(record);
    if (key === null) return;
    // The record's successor can have taken its key already.
    let index = this.#findIndex(key);
    while (this.#entries[index].record !== record) index++;
    this.#entries.splice(index, 1);
  }

  /** The index of the first entry at or after `key`. */
  #findIndex(key) {
    let low = 0;
    let high = this.#entries.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.#entries[middle].key < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
