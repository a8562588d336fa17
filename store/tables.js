import { getComparator, RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import { getOrCreate, groupBy } from "@drumside/domain/values/collections.js";
import isDeepEqual from "fast-deep-equal";

// A table is one kind as shown: `list`, `byId` and `indexes`. Every array that
// it hands out is sorted and immutable. The Maps are updated in place, because copying
// them costs more than a render.

const NO_RECORDS = [];

// Past this many changed records, sorting again beats splicing each one.
const MAX_INCREMENTAL_CHANGE_COUNT = 1000;

/** Without a `sortedList`, the first read of `list` sorts. A start reads few kinds. */
function createTable(kind, { byId, indexes }, sortedList) {
  return {
    kind,
    byId,
    indexes,
    isSorted: () => sortedList !== undefined,
    get list() {
      sortedList ??= [...byId.values()].sort(getComparator(kind));
      return sortedList;
    },
  };
}

function buildTable(kind, records) {
  const byId = new Map();
  for (const record of records.list(kind)) byId.set(record.id, record);
  return createTable(kind, { byId, indexes: new Map() });
}

function findSortedIndex(list, record, compare) {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(list[middle], record) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function replaceRecords(list, { removed, added, compare }) {
  const nextList = list.slice();
  const addedById = new Map(added.map((record) => [record.id, record]));
  for (const record of removed) {
    const index = findSortedIndex(nextList, record, compare);
    const successor = addedById.get(record.id);
    // Most edits keep a record's position, and a splice moves the whole list.
    if (successor && compare(record, successor) === 0) {
      nextList[index] = successor;
      addedById.delete(record.id);
    } else nextList.splice(index, 1);
  }
  for (const record of addedById.values()) {
    nextList.splice(findSortedIndex(nextList, record, compare), 0, record);
  }
  return nextList;
}

function createIndex(table, key) {
  const getKey = typeof key === "function" ? key : (record) => record[key];
  const isSorted = table.isSorted();
  const groups = groupBy(isSorted ? table.list : table.byId.values(), getKey);
  return {
    getKey,
    compare: getComparator(table.kind),
    groups,
    unsortedValues: new Set(isSorted ? [] : groups.keys()),
  };
}

/** A group is sorted when it is first read, so a screen sorts only what it shows. */
function getGroup({ groups, unsortedValues, compare }, value) {
  if (unsortedValues.delete(value)) groups.get(value).sort(compare);
  return groups.get(value) ?? NO_RECORDS;
}

function updateIndex(index, { removed, added, compare }) {
  for (const value of new Set([...removed, ...added].map(index.getKey))) {
    const isInGroup = (record) => index.getKey(record) === value;
    const group = replaceRecords(getGroup(index, value), {
      removed: removed.filter(isInGroup),
      added: added.filter(isInGroup),
      compare,
    });
    index.groups.set(value, group);
  }
}

function updateTable(kind, table, records, ids) {
  const { byId, indexes } = table;
  // A replay recreates pending records; keeping equal ones spares their rows.
  const changedIds = [...ids].filter(
    (id) => !isDeepEqual(byId.get(id), records.get(kind, id)),
  );
  if (changedIds.length === 0) return table;

  const removed = changedIds.flatMap((id) => byId.get(id) ?? []);
  const added = changedIds.flatMap((id) => records.get(kind, id) ?? []);
  const replacement = { removed, added, compare: getComparator(kind) };
  for (const { id } of removed) byId.delete(id);
  for (const record of added) byId.set(record.id, record);
  for (const index of indexes.values()) updateIndex(index, replacement);
  const sortedList = table.isSorted()
    ? replaceRecords(table.list, replacement)
    : undefined;
  return createTable(kind, table, sortedList);
}

/**
 * The same array until one of its records changes. `key` is a field name, or a
 * pure function of a record that keeps its identity. It is indexed on first use.
 */
export function listRecordsWhere(table, key, value) {
  const index = getOrCreate(table.indexes, key, () => createIndex(table, key));
  return getGroup(index, value);
}

/** `changedIds` is a Set of ids by kind, or null to rebuild every table. */
export function updateTables(tables, records, changedIds) {
  return Object.fromEntries(
    RECORD_KINDS.map((kind) => {
      const ids = changedIds?.[kind] ?? new Set();
      const isRebuildNeeded =
        !changedIds || ids.size > MAX_INCREMENTAL_CHANGE_COUNT;
      const table = isRebuildNeeded
        ? buildTable(kind, records)
        : updateTable(kind, tables[kind], records, ids);
      return [kind, table];
    }),
  );
}
