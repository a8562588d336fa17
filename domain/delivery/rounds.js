import { compareTexts } from "../records/comparators.js";
import { groupBy } from "../values/collections.js";
import { splitSearchTerms } from "../values/search.js";

/** "North", "north " and "NORTH" are one round. No round has the key "". */
export const getRoundKey = ({ round }) =>
  round ? splitSearchTerms(round).join(" ") : "";

/** Customers without a stop number come last. */
export const compareStops = (left, right) =>
  (left.stopNumber ?? Number.MAX_SAFE_INTEGER) -
    (right.stopNumber ?? Number.MAX_SAFE_INTEGER) ||
  compareTexts(left.name, right.name);

/** The `{key, name, customers}` of each round, by name, with its customers in order. */
export function listRounds(customers) {
  const members = customers
    .filter(({ round, isArchived }) => round && !isArchived)
    .sort(compareStops);
  return [...groupBy(members, getRoundKey)]
    .map(([key, group]) => ({ key, name: group[0].round, customers: group }))
    .sort((left, right) => compareTexts(left.name, right.name));
}

/** The `updateCustomer` inputs that move one of a round's `customers` to `index`. */
export function buildReorderInputs(customers, customerId, index) {
  const reordered = customers.filter(({ id }) => id !== customerId);
  reordered.splice(
    index,
    0,
    customers.find(({ id }) => id === customerId),
  );
  return reordered.flatMap(({ id, stopNumber }, newIndex) =>
    stopNumber === newIndex + 1 ? [] : { id, stopNumber: newIndex + 1 },
  );
}
