import { BUYING_KINDS } from "../buying/kinds.js";
import { CUSTOMER_KINDS } from "../customers/kinds.js";
import { INVENTORY_KINDS } from "../inventory/kinds.js";
import { INVOICING_KINDS } from "../invoicing/kinds.js";
import { ORDER_KINDS } from "../orders/kinds.js";
import { PLANNING_KINDS } from "../planning/kinds.js";
import { PRODUCT_KINDS } from "../products/kinds.js";
import { QUALITY_KINDS } from "../quality/kinds.js";
import { SHELF_KINDS } from "../shelf/kinds.js";
import { STANDING_KINDS } from "../standing/kinds.js";
import { TEAM_KINDS } from "../team/kinds.js";
import { compareIds } from "./comparators.js";

/**
 * Raised by a release that adds a kind or a field. A device whose cache has a
 * lower version downloads every record again.
 */
export const SCHEMA_VERSION = 2;

/**
 * The description of every kind of record. Each one has:
 *
 * - `noun`: what user-facing messages call it
 * - `audience`: "user" if screens and exports show it, "device" if only commands
 *   read it there, or "server" if it does not sync
 * - `compare(left, right)`: the order in which lists show it
 *
 * and may have:
 *
 * - `computedKeys`: lookup keys by name. The server stores each one in an indexed
 *   column, so a lookup rule is never repeated in SQL. A null key is not indexed.
 *   A device keeps a record while its `retentionKey` is at or after the cutoff
 * - `getRetentionKey(record)`: the same, for a kind that /sync sends whole
 * - `getActivityKey(record)`: when it becomes history, for a kind that is kept whole
 * - `loadsAfterStart`: whether the app opens before it has read this kind
 * - `multiEntryKeys`: keys of which a record has several. They have no column,
 *   so the server needs a query for each one that it loads by
 * - `childTables`: the `[table, parentColumn]` of each array field that has rows
 * - `hasRoasteryId`: whether its records show their `roasteryId`
 * - `upgradeRecord(record)`: adds the fields that an older cache lacks
 */
export const KINDS = {
  ...TEAM_KINDS,
  ...CUSTOMER_KINDS,
  ...PRODUCT_KINDS,
  ...ORDER_KINDS,
  ...STANDING_KINDS,
  ...INVENTORY_KINDS,
  ...BUYING_KINDS,
  ...PLANNING_KINDS,
  ...SHELF_KINDS,
  ...QUALITY_KINDS,
  ...INVOICING_KINDS,
  editTimes: { noun: "edit time", audience: "device", compare: compareIds },
};

const listKinds = (...audiences) =>
  Object.keys(KINDS).filter((kind) => audiences.includes(KINDS[kind].audience));

export const RECORD_KINDS = listKinds("user");

export const SYNCED_KINDS = listKinds("user", "device");

export const STORED_KINDS = Object.keys(KINDS);

export const RECORD_NOUNS = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, KINDS[kind].noun]),
);

/** The id makes the order of a kind's lists a total one. */
export function getComparator(kind) {
  const { compare } = KINDS[kind];
  return (left, right) => compare(left, right) || compareIds(left, right);
}
