import { searchCustomers } from "../customers/customer.js";
import { normalizeSearchText, splitSearchTerms } from "../values/search.js";

/** The orders whose number or customer contains every term of `query`. */
export function searchOrders(orders, customers, query) {
  let matches = orders;
  for (const term of splitSearchTerms(query)) {
    const customerIds = new Set(
      searchCustomers(customers, term).map(({ id }) => id),
    );
    matches = matches.filter(
      (order) =>
        customerIds.has(order.customerId) ||
        normalizeSearchText(order.number ?? "").includes(term),
    );
  }
  return matches;
}
