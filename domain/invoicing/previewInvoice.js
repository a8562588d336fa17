import { Refusal } from "../changes/Refusal.js";
import { hasRecords } from "../records/hasRecords.js";
import { draftInvoice } from "./draftInvoice.js";

function listWarnings({ buyer, lines, exemption }, { records }, usesRates) {
  const unratedNames = lines
    .filter(
      ({ productId }) => records.get("products", productId).taxRatePct === null,
    )
    .map(({ productId }) => records.get("products", productId).name);
  return [
    usesRates &&
      !exemption &&
      unratedNames.length > 0 &&
      `No tax rate for ${[...new Set(unratedNames)].join(", ")}, so no tax is charged on it.`,
    !usesRates &&
      !exemption &&
      !hasRecords(records, "invoices") &&
      "No tax is charged. If it should be, set Tax rates in Invoice settings first.",
    !buyer.street && !buyer.city && "This customer has no address.",
  ].filter(Boolean);
}

/**
 * Returns `(orders, date) => {draft, warnings, problem}`: the invoice that
 * issuing would give, or else the `problem` that refuses it. `isAboutSeller`
 * says that the roastery's own details cause the problem.
 */
export function createInvoicePreviewer(context) {
  const usesRates = context.records
    .list("products")
    .some(({ taxRatePct }) => taxRatePct !== null);
  return function previewInvoice(orders, date) {
    try {
      const draft = draftInvoice(context, { id: orders[0].id, orders, date });
      return {
        draft,
        warnings: listWarnings(draft, context, usesRates),
        problem: null,
      };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return {
        draft: null,
        warnings: [],
        problem: error.message,
        isAboutSeller: error.details.isAboutSeller,
      };
    }
  };
}
