import { requireRecord } from "../records/guards.js";

/** Loads what `resolveCustomer` reads. Resolves to its result, if there is one. */
export async function loadCustomer(source, id) {
  const [customer] = await source.load("customers", [id]);
  const [kept] = await source.load("customers", [customer?.mergedIntoId]);
  return kept ?? customer;
}

/** The customer `id`, or the one that it was merged into, which is never merged itself. */
export function resolveCustomer(records, id) {
  const customer = requireRecord(records, "customers", id);
  return customer.mergedIntoId
    ? records.get("customers", customer.mergedIntoId)
    : customer;
}
