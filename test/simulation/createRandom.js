import { hash } from "node:crypto";

/** A random number stream that depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  const drawFraction = () =>
    hash("sha1", `${seed}:${drawCount++}`, "buffer").readUInt32BE() / 2 ** 32;

  /** Both bounds are inclusive. */
  const drawInteger = (min, max) =>
    min + Math.floor(drawFraction() * (max - min + 1));

  return {
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    pickItem: (items) => items[drawInteger(0, items.length - 1)],
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: drawFraction() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
    forkStream: (label) => createRandom(`${seed}/${label}`),
  };
}
