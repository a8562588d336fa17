import { getUnitKg, isLooseUnit } from "@drumside/domain/products/units.js";
import { compareStrings } from "@drumside/domain/values/collections.js";

const collator = new Intl.Collator(undefined, { numeric: true });

const createTextComparator = (field) => (left, right) =>
  collator.compare(left[field], right[field]);

const createNewestFirstComparator = (field) => (left, right) =>
  compareStrings(right[field], left[field]);

// Imported orders of one day share their `createdAt`.
const compareOrders = (left, right) =>
  compareStrings(right.createdAt, left.createdAt) ||
  collator.compare(right.number ?? "", left.number ?? "");

// The packs of one coffee share its name, and the loose coffee follows them.
const compareProducts = (left, right) =>
  collator.compare(left.name, right.name) ||
  Number(isLooseUnit(left.unit)) - Number(isLooseUnit(right.unit)) ||
  getUnitKg(left.unit).cmp(getUnitKg(right.unit));

const COMPARATORS = {
  users: createTextComparator("name"),
  customers: createTextComparator("name"),
  interactions: createNewestFirstComparator("occurredAt"),
  products: compareProducts,
  orders: compareOrders,
  lots: createTextComparator("code"),
  adjustments: createNewestFirstComparator("createdAt"),
  productionOrders: createNewestFirstComparator("roastDate"),
  roastedStock: createNewestFirstComparator("roastDate"),
  cuppings: createNewestFirstComparator("date"),
  analyses: createNewestFirstComparator("date"),
};

/** The order in which lists show a kind. The id makes it a total order. */
export function getComparator(kind) {
  const compare = COMPARATORS[kind];
  return (left, right) =>
    compare?.(left, right) || compareStrings(left.id, right.id);
}
