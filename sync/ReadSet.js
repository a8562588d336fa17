import { listIndexKeys } from "@drumside/domain/records/indexKeys.js";
import { getOrCreate } from "@drumside/domain/values/collections.js";

const createKindReads = () => ({
  isListed: false,
  ids: new Set(),
  keysByName: new Map(),
  ranges: [],
});

function isFoundByLookup({ keysByName, ranges }, records, kind, id) {
  const hasLookups = keysByName.size > 0 || ranges.length > 0;
  const record = hasLookups && records.get(kind, id);
  if (!record) return false;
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
 * What a pure function has read, such as a command. A change to other records
 * leaves its result as it is.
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

  /**
   * Whether one of `changedIds`, a Set by kind, was read, or would now be found
   * by a lookup in `records`.
   */
  overlaps(changedIds, records) {
    for (const [kind, reads] of this.#readsByKind) {
      for (const id of changedIds[kind] ?? []) {
        if (reads.isListed || reads.ids.has(id)) return true;
        if (isFoundByLookup(reads, records, kind, id)) return true;
      }
    }
    return false;
  }
}
