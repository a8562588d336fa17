import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import { getIndexKey } from "./indexKeys.js";
import { RECORD_NOUNS } from "./kinds.js";

export function requireRecord(records, kind, id) {
  const record = records.get(kind, id);
  if (!record) {
    const message = `This ${RECORD_NOUNS[kind]} could not be found`;
    throw new Refusal("not_found", message, { status: 404 });
  }
  return record;
}

export function assertUnusedId(records, kind, id) {
  if (records.get(kind, id)) {
    const message = `This ${RECORD_NOUNS[kind]} is already saved`;
    throw new Refusal("duplicate_id", message);
  }
}

/** `field` must have a computed key named `<field>Key`. */
export function findDuplicate(records, kind, field, record) {
  const keyName = `${field}Key`;
  return records
    .findBy(kind, keyName, getIndexKey(kind, keyName, record))
    .find((other) => other.id !== record.id);
}

export function assertUniqueCode(records, kind, field, record) {
  if (findDuplicate(records, kind, field, record)) {
    const message = `Another ${RECORD_NOUNS[kind]} already uses ${record[field]}`;
    throw createFieldRefusal("duplicate_code", field, message);
  }
}
