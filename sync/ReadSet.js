import { listIndexKeys } from "@drumside/domain/records/indexKeys.js";

function getOrCreate(map, key, createValue) {
  if (!map.has(key)) map.set(key, createValue());
  return map.get(key);
}

const createKindReads = () => ({
  isListed: false,
  ids: new Set(),
  keysByName: new Map(),
  ranges: [],
});

function matchesLookup(kind, { keysByName, ranges }, record) {
  const hasKey = (keyName, isMatch) =>
    listIndexKeys(kind, keyName, record).some(isMatch);
  return (
    [...keysByName].some(([name, keys]) =>
      hasKey(name, (key) => keys.has(key)),
    ) ||
    ranges.some(({ keyName, from, before }) =>
      hasKey(keyName, (key) => key !== null && key >= from && key < before),
    )
  );
}

/**
 * What the queue's predictions have read. Commands are pure, so a change to
 * other records leaves every prediction as it is.
 */
export class ReadSet {
  #readsByKind = new Map();

  /** Returns the read methods of the RecordSet `records`, with each call noted. */
  trackReads(records) {
    const getReads = (kind) =>
      getOrCreate(this.#readsByKind, kind, createKindReads);
    return {
      get(kind, id) {
        getReads(kind).ids.add(id);
        return records.get(kind, id);
      },
      list(kind) {
        getReads(kind).isListed = true;
        return records.list(kind);
      },
      findBy(kind, keyName, key) {
        const { ids, keysByName } = getReads(kind);
        getOrCreate(keysByName, keyName, () => new Set()).add(key);
        const matches = records.findBy(kind, keyName, key);
        for (const { id } of matches) ids.add(id);
        return matches;
      },
      *iterateRange(kind, keyName, range) {
        const { ids, ranges } = getReads(kind);
        ranges.push({ keyName, ...range });
        for (const record of records.iterateRange(kind, keyName, range)) {
          ids.add(record.id);
          yield record;
        }
      },
    };
  }

  /** Whether the delta changes a record that was read, or one that a lookup would now find. */
  overlaps({ records, removed }) {
    return [...this.#readsByKind].some(([kind, reads]) => {
      const isRead = (id) => reads.isListed || reads.ids.has(id);
      return (
        removed[kind]?.some(isRead) ||
        records[kind]?.some(
          (record) => isRead(record.id) || matchesLookup(kind, reads, record),
        )
      );
    });
  }
}
