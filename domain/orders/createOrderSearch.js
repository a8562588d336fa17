import { createMemoizedMapper } from "../values/collections.js";
import {
  hasEveryTerm,
  normalizeSearchText,
  splitSearchTerms,
} from "../values/search.js";

function createTextMapper(customers) {
  const textsByCustomerId = new Map(
    customers.map(({ id, name, code }) => [
      id,
      normalizeSearchText(`${name} ${code}`),
    ]),
  );
  return createMemoizedMapper(({ number, customerId }) =>
    [normalizeSearchText(number ?? ""), textsByCustomerId.get(customerId)].join(
      " ",
    ),
  );
}

/**
 * Returns `(orders, query) => orders` whose number or customer contains every
 * term. A keystroke scans cached texts, and reads no order that is unchanged.
 */
export function createOrderSearch(customers) {
  let mapToTexts;
  return function searchOrders(orders, query) {
    const terms = splitSearchTerms(query);
    if (terms.length === 0) return orders;
    mapToTexts ??= createTextMapper(customers);
    const texts = mapToTexts(orders);
    return orders.filter((_, index) => hasEveryTerm(texts[index], terms));
  };
}
