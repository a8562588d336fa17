import DataLoader from "dataloader";

/** Most iterations end early, as a pack does after a batch or two. */
export const FIRST_PAGE_SIZE = 5;
export const PAGE_SIZE = 100;

/**
 * Loads the ranges of one sorted key page by page, and remembers what is loaded.
 * `fetchKeys(ranges, limit)` stores the first records of each `{from, before}`,
 * and resolves to a list of their keys for each.
 */
export class RangeLoader {
  #loadedRanges = [];
  #pageLoader;

  constructor(fetchKeys) {
    const fetchPages = async (pages) => {
      const size = Math.max(...pages.map((page) => page.size));
      const keyLists = await fetchKeys(pages, size + 1);
      pages.forEach(({ from, before }, index) => {
        this.#loadedRanges.push({
          from,
          before: keyLists[index][size] ?? before,
        });
      });
      return pages;
    };
    this.#pageLoader = new DataLoader(fetchPages, {
      cacheKeyFn: ({ from, before }) => `${from} ${before}`,
    });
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
  async loadPage(range, size) {
    if (this.findLoadedEnd(range) === range.from) {
      await this.#pageLoader.load({ ...range, size });
    }
    return this.findLoadedEnd(range);
  }
}
