/** Counts by key. */
export class Tally extends Map {
  increment(key, amount = 1) {
    this.set(key, (this.get(key) ?? 0) + amount);
  }

  merge(counts) {
    for (const [key, count] of counts) this.increment(key, count);
  }
}
