import { DAY_MS, END_OF_TIME } from "../values/dates.js";
import { KINDS, SYNCED_KINDS } from "./kinds.js";

export const RETENTION_DAYS = 90;

const CURRENT_DAYS = 7;

/**
 * A device keeps a record while its retention key, an ISO date or timestamp, is
 * at or after the cutoff. Kinds without a key are kept whole.
 */
export const RETENTION_KEYS = Object.fromEntries(
  SYNCED_KINDS.map((kind) => [
    kind,
    KINDS[kind].getRetentionKey ?? KINDS[kind].computedKeys?.retentionKey,
  ]).filter(([, getRetentionKey]) => getRetentionKey),
);

export function getRetentionCutoff(nowMs) {
  return new Date(nowMs - RETENTION_DAYS * DAY_MS).toISOString();
}

export const isRetained = (kind, record, cutoff) =>
  !RETENTION_KEYS[kind] || RETENTION_KEYS[kind](record) >= cutoff;

/**
 * A record is current while this is at or after `getCurrentCutoff`, and history
 * from then on. A device opens with the current records, and history follows.
 */
export function getActivityKey(kind, record) {
  const getKey = KINDS[kind].getActivityKey ?? RETENTION_KEYS[kind];
  return getKey ? getKey(record) : END_OF_TIME;
}

export function getCurrentCutoff(nowMs) {
  return new Date(nowMs - CURRENT_DAYS * DAY_MS).toISOString();
}
