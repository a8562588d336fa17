const PAGE_SIZE = 100;

/**
 * Loads the ranges of one sorted key page by page, and remembers what is loaded.
 * `fetchKeys({from, before, limit})` stores records and resolves to their keys.
 */
export class RangeLoader {
  #fetchKeys;
  #loadedRanges = [];
  #pendingPages = new Map();

  constructor(fetchKeys) {
    this.#fetchKeys = fetchKeys;
  }

  /** The key at which the loaded records after `from` end, at most `before`. */
  findLoadedEnd({ from, before }) {
    const loaded = this.#loadedRanges.find(
      (range) => range.from <= from && from < range.before,
    );
    if (!loaded) return from;
    return loaded.before < before ? loaded.before : before;
  }

  /** Resolves to the end of the page that starts at `range.from`. */
  async loadPage(range) {
    if (this.findLoadedEnd(range) === range.from) {
      const name = `${range.from} ${range.before}`;
      if (!this.#pendingPages.has(name)) {
        this.#pendingPages.set(name, this.#fetchPage(range));
      }
      await this.#pendingPages.get(name);
    }
    return this.findLoadedEnd(range);
  }

  async #fetchPage({ from, before }) {
    const keys = await this.#fetchKeys({ from, before, limit: PAGE_SIZE + 1 });
    this.#loadedRanges.push({ from, before: keys[PAGE_SIZE] ?? before });
  }
}
