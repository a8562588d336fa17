import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import isDeepEqual from "fast-deep-equal";
import { getComparator } from "./sortOrders.js";

// A table is one kind as shown: `list`, sorted and immutable, and `byId`, a Map
// that is updated in place because copying it costs more than a render.

// Past this many changed records, sorting again beats splicing each one.
const MAX_INCREMENTAL_CHANGE_COUNT = 1000;

function buildTable(kind, records) {
  const list = records.list(kind).sort(getComparator(kind));
  const byId = new Map();
  for (const record of list) byId.set(record.id, record);
  return { list, byId };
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

function updateTable(kind, table, records, ids) {
  const { byId } = table;
  // A replay recreates pending records; keeping equal ones spares their rows.
  const changedIds = [...ids].filter(
    (id) => !isDeepEqual(byId.get(id), records.get(kind, id)),
  );
  if (changedIds.length === 0) return table;

  const compare = getComparator(kind);
  const list = table.list.slice();
  for (const id of changedIds) {
    const previous = byId.get(id);
    const next = records.get(kind, id);
    if (previous) {
      list.splice(findSortedIndex(list, previous, compare), 1);
      byId.delete(id);
    }
    if (next) {
      list.splice(findSortedIndex(list, next, compare), 0, next);
      byId.set(id, next);
    }
  }
  return { list, byId };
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
