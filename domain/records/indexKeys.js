import { KINDS } from "./kinds.js";

/** `keyName` is a computed key or a field of the record. */
export function getIndexKey(kind, keyName, record) {
  const computeKey = KINDS[kind].computedKeys?.[keyName];
  return computeKey ? computeKey(record) : record[keyName];
}

export function listIndexKeys(kind, keyName, record) {
  const listKeys = KINDS[kind].multiEntryKeys?.[keyName];
  return listKeys ? listKeys(record) : [getIndexKey(kind, keyName, record)];
}
