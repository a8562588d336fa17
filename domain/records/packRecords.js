import { encodeIndexes, lookUpIndexes } from "./indexText.js";

// A list of records as columns: about a third of their JSON, and quicker to read.
// Each distinct value is stored once, in `values`. A column is one of:
//
// - a text of indexes into `values`
// - `{lengths, items}` for arrays: the column of their lengths and that of their items
// - `{template, columns}` for objects with the same fields: `template` holds the
//   fields that are equal in all of them, and `columns` has a `[field, column]` for each other one

const isObject = (value) =>
  typeof value === "object" && value !== null && !Array.isArray(value);

function haveSameFields(items) {
  if (items.length === 0 || !items.every(isObject)) return false;
  const fields = Object.keys(items[0]);
  return items.every(
    (item) =>
      Object.keys(item).length === fields.length &&
      fields.every((field) => item[field] !== undefined),
  );
}

const isEmptyArray = (value) => Array.isArray(value) && value.length === 0;

const isSameValue = (left, right) =>
  left === right || (isEmptyArray(left) && isEmptyArray(right));

/** `records` holds JSON values only. */
export function packRecords(records) {
  const values = [];
  const indexesByPrimitive = new Map();
  const indexesByJson = new Map();

  function addValue(value) {
    const isPrimitive = typeof value !== "object";
    const indexes = isPrimitive ? indexesByPrimitive : indexesByJson;
    const key = isPrimitive ? value : JSON.stringify(value);
    if (!indexes.has(key)) indexes.set(key, values.push(value) - 1);
    return indexes.get(key);
  }

  function packObjects(objects) {
    const template = { ...objects[0] };
    const columns = [];
    for (const [field, first] of Object.entries(template)) {
      const items = objects.map((object) => object[field]);
      if (items.every((item) => isSameValue(item, first))) continue;
      template[field] = null;
      columns.push([field, packColumn(items)]);
    }
    return { template, columns };
  }

  function packColumn(items) {
    if (haveSameFields(items)) return packObjects(items);
    if (items.length > 0 && items.every(Array.isArray)) {
      return {
        lengths: packColumn(items.map(({ length }) => length)),
        items: packColumn(items.flat()),
      };
    }
    return encodeIndexes(items.map(addValue));
  }

  return { count: records.length, column: packColumn(records), values };
}

function unpackObjects({ template, columns }, count, values) {
  const objects = [];
  for (let index = 0; index < count; index++) objects.push({ ...template });
  for (const [field, column] of columns) {
    const items = unpackColumn(column, count, values);
    for (let index = 0; index < count; index++) {
      objects[index][field] = items[index];
    }
  }
  return objects;
}

function unpackArrays(column, count, values) {
  const lengths = unpackColumn(column.lengths, count, values);
  const itemCount = lengths.reduce((sum, length) => sum + length, 0);
  const items = unpackColumn(column.items, itemCount, values);
  let end = 0;
  return lengths.map((length) => {
    end += length;
    return items.slice(end - length, end);
  });
}

function unpackColumn(column, count, values) {
  if (typeof column === "string") return lookUpIndexes(column, count, values);
  const unpack = column.template ? unpackObjects : unpackArrays;
  return unpack(column, count, values);
}

/** The records share their equal values, so they must not be mutated. */
export const unpackRecords = ({ count, column, values }) =>
  unpackColumn(column, count, values);
