import { compareStrings } from "@drumside/domain/values/collections.js";

const collator = new Intl.Collator(undefined, { numeric: true });

const sortAlphabetically = (field) => (left, right) =>
  collator.compare(left[field], right[field]);

const sortNewestFirst = (field) => (left, right) =>
  compareStrings(right[field], left[field]);

const COMPARATORS = {
  users: sortAlphabetically("name"),
  customers: sortAlphabetically("name"),
  interactions: sortNewestFirst("occurredAt"),
  products: sortAlphabetically("name"),
  orders: sortNewestFirst("createdAt"),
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
