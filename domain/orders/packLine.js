import { getCurrentPrice } from "../customers/customerPrices.js";
import { getDecimalPlaces, roundAmount } from "../invoicing/amounts.js";
import { requireRecord } from "../records/guards.js";
import { Big, isPositive, toMoney } from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import {
  buildLines,
  calculateLineTotal,
  pickLineFields,
} from "./orderLines.js";

/** `qty` of `line`, with its share of the discount, rounded as `currency` is. */
function takeLineShare(line, qty, currency) {
  const share = { ...pickLineFields(line), qty };
  if (qty === line.qty || !isPositive(line.discountAmount)) return share;
  const discount = Big(line.discountAmount)
    .times(calculateLineTotal(share))
    .div(line.lineTotal);
  const rounded = roundAmount(discount, getDecimalPlaces(currency));
  // An imported discount can have a fraction that `currency` lacks.
  const isTooLarge = Big(rounded).gt(line.discountAmount);
  return capDiscount(share, isTooLarge ? line.discountAmount : rounded);
}

function capDiscount(line, discount) {
  const lineTotal = calculateLineTotal(line);
  const discountAmount = Big(discount).gt(lineTotal) ? lineTotal : discount;
  return { ...line, discountAmount: toMoney(discountAmount) };
}

/** The `{sent, rest}` of a line. Their discounts add up to the line's. */
function splitLine(line, packedQty, currency) {
  const sent = takeLineShare(line, packedQty, currency);
  const rest = { ...pickLineFields(line), qty: line.qty - packedQty };
  const discount = Big(line.discountAmount).minus(sent.discountAmount);
  return { sent, rest: capDiscount(rest, discount) };
}

/** What is free or already paid for keeps its price when `productId` replaces it. */
export function getSubstitutePrice(records, order, line, productId) {
  return order.isPaid || !isPositive(line.unitPrice)
    ? line.unitPrice
    : getCurrentPrice(records, { customerId: order.customerId, productId });
}

function buildSubstituteLine(records, order, rest, substitute) {
  const { productId } = substitute;
  const { isCoffee } = requireRecord(records, "products", productId);
  const line = {
    ...rest,
    id: deriveId(rest.id, "substitute"),
    productId,
    qty: substitute.qty ?? rest.qty,
    unitPrice:
      substitute.unitPrice ??
      getSubstitutePrice(records, order, rest, productId),
    grind: isCoffee ? rest.grind : null,
  };
  const [built] = buildLines(records, order.id, [
    capDiscount(line, rest.discountAmount),
  ]).lines;
  return { ...built, substitutesLineId: rest.id };
}

/** The `{sentLines, owedLines}` of one ordered line. */
export function packLine(order, line, shortLine, { records, input, roastery }) {
  const packedQty = shortLine?.packedQty ?? line.qty;
  const { sent, rest } = splitLine(line, packedQty, roastery.currency);
  const sentLines =
    sent.qty > 0 ? buildLines(records, order.id, [sent]).lines : [];
  if (shortLine?.substitute) {
    const { substitute } = input.packed.find(
      ({ lineId }) => lineId === line.id,
    );
    sentLines.push(buildSubstituteLine(records, order, rest, substitute));
  }
  const isOwed = shortLine?.remainder === "follow";
  return { sentLines, owedLines: isOwed ? [{ ...rest, id: undefined }] : [] };
}
