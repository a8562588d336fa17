/** Groups `items` into a Map. Hermes has no Map.groupBy. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The entry for `key` in a Map or WeakMap, which `createValue(key)` adds if it is absent. */
export function getOrCreate(map, key, createValue) {
  if (!map.has(key)) map.set(key, createValue(key));
  return map.get(key);
}

/** Keeps every result of `compute(key)`. For object keys, pass a WeakMap as `cache`. */
export const memoize =
  (compute, cache = new Map()) =>
  (key) =>
    getOrCreate(cache, key, compute);

/**
 * Returns `items => items.map(mapItem)` for versions of an immutable list. An item
 * with the same index from the start or from the end keeps its result.
 */
export function createMemoizedMapper(mapItem) {
  let previousItems = [];
  let previousResults = [];
  return function mapItems(items) {
    if (items === previousItems) return previousResults;
    const shift = previousItems.length - items.length;
    previousResults = items.map((item, index) => {
      if (item === previousItems[index]) return previousResults[index];
      if (item === previousItems[index + shift]) {
        return previousResults[index + shift];
      }
      return mapItem(item);
    });
    previousItems = items;
    return previousResults;
  };
}

/** The sum of `field`, a plain number such as a count. Decimals need `sumDecimals`. */
export function sumNumbers(items, field) {
  return items.reduce((sum, item) => sum + item[field], 0);
}

/** Ascending code-unit order, which is chronological for ISO dates. */
export function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export const omitUndefined = (object) =>
  Object.fromEntries(
    Object.entries(object).filter(([, value]) => value !== undefined),
  );

/** A copy of `items` in ascending order of the string or number `getKey(item)`. */
export const sortBy = (items, getKey) =>
  items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ item }) => item);

export const listDistinct = (items) => [...new Set(items)];

export const pickFields = (object, fields) =>
  Object.fromEntries(fields.map((field) => [field, object[field]]));
