import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  calculateLineTotal,
  calculateOrderTotal,
} from "@drumside/domain/orders/orderLines.js";
import { Big, sumDecimals } from "@drumside/domain/values/decimal.js";
import { LINE_TOTAL_TOLERANCE } from "./parseLine.js";

const listValues = (rows, field) =>
  rows.flatMap(({ values }) => values[field] ?? []);

const getTolerance = (lines) => Big(LINE_TOTAL_TOLERANCE).times(lines.length);

const createRefusal = (problem) =>
  new Refusal(
    "invalid_input",
    `${problem}. Give each line its Discount, or leave the column out`,
  );

/** The column may restate the lines' discounts, one by one or as their sum. */
function checkDiscounts(rows, lines) {
  const discounts = listValues(rows, "orderDiscount");
  if (discounts.length === 0) return;
  const listPriceLines = rows
    .map(({ values }) => values)
    .filter(({ productId }) => productId);
  const appliedDiscount = Big(calculateOrderTotal(listPriceLines)).minus(
    calculateOrderTotal(lines),
  );
  const isApplied = (discount) =>
    appliedDiscount.minus(discount).abs().lte(getTolerance(lines));
  if (!isApplied(sumDecimals(discounts)) && !discounts.every(isApplied)) {
    throw createRefusal(`Order discount ${discounts[0]} cannot be shared out`);
  }
}

/** A total is each line's or the order's. Tax and shipping explain a higher one. */
function checkTotals(rows, lines) {
  const totals = listValues(rows, "total");
  if (totals.length === 0) return;
  const isRepeatedOrderTotal =
    new Set(totals).size === 1 &&
    new Set(lines.map(calculateLineTotal)).size > 1;
  const statedTotal = isRepeatedOrderTotal ? totals[0] : sumDecimals(totals);
  const expectedTotal = calculateOrderTotal(lines);
  if (Big(expectedTotal).minus(statedTotal).gt(getTolerance(lines))) {
    throw createRefusal(
      `Total ${statedTotal} is less than quantity × unit price, ${expectedTotal}`,
    );
  }
}

/** An order has no discount of its own, so ignoring one would overstate the sale. */
export function assertNoOrderDiscount(rows, lines) {
  checkDiscounts(rows, lines);
  checkTotals(rows, lines);
}
