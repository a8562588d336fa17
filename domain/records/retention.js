import { DAY_MS } from "../values/dates.js";
import { KINDS, SYNCED_KINDS } from "./kinds.js";

export const RETENTION_DAYS = 90;

/**
 * A device keeps a record while its retention key, an ISO date or timestamp, is
 * at or after the cutoff. Kinds without a key are kept whole.
 */
export const RETENTION_KEYS = Object.fromEntries(
  SYNCED_KINDS.map((kind) => [
    kind,
    KINDS[kind].computedKeys?.retentionKey,
  ]).filter(([, getRetentionKey]) => getRetentionKey),
);

export function getRetentionCutoff(nowMs) {
  return new Date(nowMs - RETENTION_DAYS * DAY_MS).toISOString();
}
