import { getUnitKg, isLooseUnit } from "@drumside/domain/products/units.js";
import { compareStrings } from "@drumside/domain/values/collections.js";

const collator = new Intl.Collator(undefined, { numeric: true });

const sortAlphabetically = (field) => (left, right) =>
  collator.compare(left[field], right[field]);

const sortNewestFirst = (field) => (left, right) =>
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
  users: sortAlphabetically("name"),
  customers: sortAlphabetically("name"),
  interactions: sortNewestFirst("occurredAt"),
  products: compareProducts,
  orders: compareOrders,
  lots: sortAlphabetically("code"),
  adjustments: sortNewestFirst("createdAt"),
  productionOrders: sortNewestFirst("roastDate"),
  roastedStock: sortNewestFirst("roastDate"),
  cuppings: sortNewestFirst("date"),
  analyses: sortNewestFirst("date"),
};

/** The order in which lists show a kind. The id makes it a total order. */
export function getComparator(kind) {
  const compare = COMPARATORS[kind];
  return (left, right) =>
    compare?.(left, right) || compareStrings(left.id, right.id);
}
