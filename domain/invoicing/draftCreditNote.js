import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import { Big, isPositive, toMoney } from "../values/decimal.js";
import {
  addAmounts,
  calculateTax,
  calculateTotals,
  roundAmount,
  sumByRate,
  ZERO_AMOUNT,
} from "./amounts.js";
import { getCreditableQty, updateBalance } from "./balances.js";

// Each amount is the rounded total of all credits so far, less the earlier ones.
// So the parts of an invoice add up to it exactly, however it is divided.

const NO_CREDIT = { qty: 0, netAmount: ZERO_AMOUNT, taxAmount: ZERO_AMOUNT };

const getExcess = (amount, limit) =>
  Big(amount).gt(limit) ? toMoney(Big(amount).minus(limit)) : ZERO_AMOUNT;

/** The `{lineId, qty}` of all that is left to credit of `lines`. */
export const listCreditableItems = (invoice, lines = invoice.lines) =>
  lines
    .map((line) => ({ lineId: line.id, qty: getCreditableQty(invoice, line) }))
    .filter(({ qty }) => qty > 0);

/** The invoice line of each `{lineId, qty}` item. Throws a Refusal. */
function requireCreditableLines(invoice, items) {
  if (items.length === 0) {
    throw new Refusal("nothing_to_credit", "There is nothing to credit");
  }
  if (new Set(items.map(({ lineId }) => lineId)).size < items.length) {
    throw new Refusal("invalid_input", "A line is listed twice");
  }
  const linesById = new Map(invoice.lines.map((line) => [line.id, line]));
  return items.map(({ lineId, qty }, index) => {
    const line = linesById.get(lineId);
    if (!line) {
      throw new Refusal("unknown_line", "This invoice has no such line");
    }
    const creditableQty = getCreditableQty(invoice, line);
    if (qty > creditableQty) {
      throw createFieldRefusal(
        "credit_too_large",
        `lines.${index}.qty`,
        creditableQty === 0
          ? `${line.description} has already been credited`
          : `Only ${creditableQty} of ${line.description} can still be credited`,
      );
    }
    return line;
  });
}

function calculateNetAmount(invoice, line, qty) {
  const earlier = invoice.creditedLines[line.id] ?? NO_CREDIT;
  const share = Big(line.netAmount)
    .times(earlier.qty + qty)
    .div(line.qty);
  return getExcess(
    roundAmount(share, invoice.decimalPlaces),
    earlier.netAmount,
  );
}

/** An item's `netAmount` is given only when its credit note is sent again. */
function buildLines(invoice, items) {
  return requireCreditableLines(invoice, items).map((line, index) => {
    const { id: lineId, ...fields } = line;
    const { qty, netAmount = calculateNetAmount(invoice, line, qty) } =
      items[index];
    const amount = roundAmount(
      Big(line.unitPrice).times(qty),
      invoice.decimalPlaces,
    );
    const discountAmount = isPositive(line.discountAmount)
      ? getExcess(amount, netAmount)
      : ZERO_AMOUNT;
    return { lineId, ...fields, qty, discountAmount, netAmount };
  });
}

function buildTaxes({ creditedTaxes, decimalPlaces }, lines) {
  return sumByRate(lines).map(({ ratePct, netAmount }) => {
    const earlier = creditedTaxes[ratePct] ?? NO_CREDIT;
    const totalNet = addAmounts(earlier.netAmount, netAmount);
    const totalTax = calculateTax(totalNet, ratePct, decimalPlaces);
    const taxAmount = getExcess(totalTax, earlier.taxAmount);
    return { ratePct, netAmount, taxAmount };
  });
}

/** The content of a credit note for `items` of `invoice`, without its number and date. */
export function draftCreditNote(invoice, { lines: items, taxes: issuedTaxes }) {
  const lines = buildLines(invoice, items);
  const taxes = issuedTaxes ?? buildTaxes(invoice, lines);
  const { customerId, currency, decimalPlaces, seller, buyer, exemption } =
    invoice;
  const orderIds = new Set(lines.map(({ orderId }) => orderId));
  return {
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    invoiceDate: invoice.date,
    customerId,
    currency,
    decimalPlaces,
    seller,
    buyer,
    exemption,
    orders: invoice.orders.filter(({ id }) => orderIds.has(id)),
    lines,
    taxes,
    ...calculateTotals({ lines, taxes }),
  };
}

/** `invoice` once `creditNote` counts against it. */
export function applyCreditNote(invoice, creditNote, at) {
  const creditedLines = { ...invoice.creditedLines };
  const creditedTaxes = { ...invoice.creditedTaxes };
  for (const { lineId, qty, netAmount } of creditNote.lines) {
    const earlier = creditedLines[lineId] ?? NO_CREDIT;
    creditedLines[lineId] = {
      qty: earlier.qty + qty,
      netAmount: addAmounts(earlier.netAmount, netAmount),
    };
  }
  for (const { ratePct, netAmount, taxAmount } of creditNote.taxes) {
    const earlier = creditedTaxes[ratePct] ?? NO_CREDIT;
    creditedTaxes[ratePct] = {
      netAmount: addAmounts(earlier.netAmount, netAmount),
      taxAmount: addAmounts(earlier.taxAmount, taxAmount),
    };
  }
  const creditedTotal = addAmounts(
    invoice.creditedTotal,
    creditNote.grossTotal,
  );
  if (Big(creditedTotal).gt(invoice.grossTotal)) {
    throw new Refusal("credit_too_large", "This is more than the invoice");
  }
  const changes = { creditedLines, creditedTaxes, creditedTotal };
  return updateBalance(invoice, changes, at);
}
