import { Refusal } from "../changes/Refusal.js";
import { MAX_INVOICE_LINES } from "../limits.js";
import { listSentLines } from "../orders/sentLines.js";
import { getPlainProductLabel, isSoldLoose } from "../products/product.js";
import { requireRecord } from "../records/guards.js";
import { getZonedDate, shiftDate } from "../values/dates.js";
import { deriveId } from "../values/ids.js";
import {
  calculateTaxes,
  calculateTotals,
  getDecimalPlaces,
  roundAmount,
  subtractAmounts,
} from "./amounts.js";
import { EMPTY_BILLING, getTermsDays } from "./billingFields.js";

/** Without billing details, a customer is billed by name, at its address. */
export function getBuyer(customer) {
  const billing = customer.billing ?? EMPTY_BILLING;
  const hasAddress = Boolean(billing.street ?? billing.city);
  return {
    ...billing,
    legalName: billing.legalName ?? customer.name,
    street: hasAddress ? billing.street : customer.address,
  };
}

export const getSeller = ({ billing, bankAccount, paymentNote }) => ({
  ...billing,
  bankAccount,
  paymentNote,
});

function buildLine(line, { records, roastery, order, decimalPlaces }) {
  const product = requireRecord(records, "products", line.productId);
  const netAmount = roundAmount(line.netAmount, decimalPlaces);
  const label = getPlainProductLabel(product);
  return {
    orderId: order.id,
    orderLineId: line.id,
    productId: product.id,
    sku: product.sku,
    description: line.grind ? `${label} (${line.grind})` : label,
    unit: isSoldLoose(product) ? product.unit : null,
    qty: line.qty,
    unitPrice: line.unitPrice,
    discountAmount: subtractAmounts(
      roundAmount(line.lineTotal, decimalPlaces),
      netAmount,
    ),
    netAmount,
    taxRatePct: product.taxRatePct,
    accountCode: product.accountCode ?? roastery.accountCode,
  };
}

/** Either every line has a rate, or none has and the invoice shows no tax. */
function applyRates(lines, exemption) {
  const isUntaxed = lines.every(({ taxRatePct }) => taxRatePct === null);
  if (isUntaxed && !exemption) return lines;
  return lines.map((line) => ({
    ...line,
    taxRatePct: exemption ? "0" : (line.taxRatePct ?? "0"),
  }));
}

function assertSellerComplete({ taxes, seller }) {
  if (taxes.length > 0 && !seller.taxId) {
    throw new Refusal(
      "invoice_incomplete",
      "An invoice that shows tax needs your tax number. Add it in Invoice settings.",
      { isAboutSeller: true },
    );
  }
}

function findMissingDetail({ lines, buyer, exemption }) {
  if (lines.length === 0) {
    return "Nothing was sent, so there is nothing to bill";
  }
  if (lines.length > MAX_INVOICE_LINES) {
    return `An invoice can have up to ${MAX_INVOICE_LINES.toLocaleString("en-US")} lines. Bill these orders in parts.`;
  }
  if (exemption?.reason === "reverseCharge" && !buyer.taxId) {
    return `Reverse charge needs the tax number of ${buyer.legalName}. Add it to their billing details.`;
  }
  if (exemption?.reason === "export" && !buyer.countryCode) {
    return `An export needs the country of ${buyer.legalName}. Add it to their billing details.`;
  }
  return null;
}

/**
 * The content of the invoice `id` for `orders` of one customer, without its
 * number. It copies all that the document shows. Throws a Refusal.
 */
export function draftInvoice({ records, roastery }, { id, orders, date }) {
  const customer = requireRecord(records, "customers", orders[0].customerId);
  const decimalPlaces = getDecimalPlaces(roastery.currency);
  const exemption = customer.taxExemption && {
    reason: customer.taxExemption,
    note: customer.taxExemptionNote,
  };
  const orderLines = orders.flatMap((order) =>
    listSentLines(order).map((line) =>
      buildLine(line, { records, roastery, order, decimalPlaces }),
    ),
  );
  const lines = applyRates(orderLines, exemption).map((line, index) => ({
    id: deriveId(id, `line:${index}`),
    ...line,
  }));
  const content = {
    date,
    dueDate: shiftDate(date, getTermsDays(customer, roastery)),
    currency: roastery.currency,
    decimalPlaces,
    seller: getSeller(roastery),
    buyer: getBuyer(customer),
    exemption,
    orders: orders.map((order) => ({
      id: order.id,
      number: order.number,
      poNumber: order.poNumber,
      shipDate: getZonedDate(order.shippedAt, roastery),
    })),
    lines,
    taxes: calculateTaxes(lines, decimalPlaces),
  };
  assertSellerComplete(content);
  const missingDetail = findMissingDetail(content);
  if (missingDetail) throw new Refusal("invoice_incomplete", missingDetail);
  return { ...content, ...calculateTotals(content) };
}
