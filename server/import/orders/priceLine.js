import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { calculateLineTotal } from "@drumside/domain/orders/orderLines.js";
import { Big, toMoney, toUnitPrice } from "@drumside/domain/values/decimal.js";
import { calculateShare } from "../cells/priceTypes.js";
import { listOptions } from "../Questions.js";

// A priced line has `gross` and `net`: what it comes to before and after its discounts.

/** Another program may round each unit's price, or a half cent the other way. */
export const isNear = (left, right, unitCount = 0) =>
  left.minus(right).abs().lte(Big(unitCount).times(0.005).plus(0.01));

/** Returns `line` with `tax` taken out of its prices. */
export function removeTax(line, tax) {
  if (tax.eq(0)) return line;
  const net = line.net.minus(tax);
  const gross = line.gross.times(net).div(line.net).round(2);
  return { ...line, unitPrice: undefined, gross, net };
}

function priceFromAmount(line, amount, discount) {
  const net = Big(amount).round(2);
  const gross =
    discount?.percent < 100
      ? net.div(Big(100).minus(discount.percent)).times(100)
      : net.plus(discount?.amount ?? 0);
  return { ...line, gross: gross.round(2), net };
}

function reconcileAmount(line, { lineTotal, tax }, { questions, sources }) {
  const { gross, net, qty } = line;
  const isDiscounted = !gross.eq(net);
  const isStated = (amount) =>
    isNear(amount, lineTotal, isDiscounted ? qty : 0);
  const taxAmount = calculateShare(tax, net);
  const statedNet = Big(lineTotal).round(2);
  if (isStated(net)) return isDiscounted ? { ...line, net: statedNet } : line;
  const taxes = [taxAmount, calculateShare({ percent: tax?.amount }, net)];
  if (gross.eq(lineTotal) || taxes.some((item) => isStated(net.plus(item)))) {
    return line;
  }
  const includedTax = tax?.percent
    ? taxAmount.div(net.plus(taxAmount)).times(net)
    : taxAmount;
  if (isStated(net.minus(includedTax))) {
    return removeTax(line, net.minus(statedNet));
  }

  const { header } = sources.columns.get("lineTotal");
  const answer = questions.askAboutValue("lineTotal", "differs", () => ({
    message: `In some rows “${header}” is not quantity × price, such as ${lineTotal} for ${toMoney(net)}. Which is to pay?`,
    problem: `“${header}” is not quantity × unit price`,
    options: listOptions({
      amount: `What “${header}” says`,
      price: "Quantity × price",
    }),
  }));
  return answer === "amount" ? { ...line, net: statedNet } : line;
}

/** Prices `line` from its row's `values`. `getOwnPrice()` gives the roastery's price. */
export function priceLine(line, values, getOwnPrice, context) {
  const { lineTotal, discountAmount = 0 } = values;
  const discount = values.discount ?? { amount: Big(discountAmount).abs() };
  if (values.unitPrice === undefined && lineTotal !== undefined) {
    return priceFromAmount(line, lineTotal, discount);
  }
  const unitPrice = values.unitPrice ?? getOwnPrice();
  const gross = Big(calculateLineTotal({ qty: line.qty, unitPrice }));
  const net = gross.minus(calculateShare(discount, gross).round(2));
  const priced = Object.assign(line, { unitPrice, gross, net });
  return lineTotal === undefined
    ? priced
    : reconcileAmount(priced, values, context);
}

/** The nearest price of 4 decimals at which `qty` comes to at least `amount`. */
function findUnitPrice(amount, qty) {
  const unitPrice = amount.div(qty).round(4);
  const isEnough = amount.lte(calculateLineTotal({ qty, unitPrice }));
  return toUnitPrice(isEnough ? unitPrice : unitPrice.plus(0.0001));
}

/** The input of an order's line that comes to exactly `net`, with its `product`. */
export function finishLine(line) {
  const { product, qty, grind, mark, unitPrice, gross, net } = line;
  if (net.lt(0)) {
    throw new Refusal(
      "invalid_input",
      "A discount cannot be more than its line",
    );
  }
  const isPriceKept = unitPrice !== undefined && net.lte(gross);
  const price = isPriceKept
    ? unitPrice
    : findUnitPrice(net.gt(gross) ? net : gross, qty);
  const lineTotal = isPriceKept
    ? gross
    : Big(calculateLineTotal({ qty, unitPrice: price }));
  const discountAmount = lineTotal.eq(net)
    ? undefined
    : toMoney(lineTotal.minus(net));
  return {
    product,
    productId: product.id,
    qty,
    grind,
    mark,
    unitPrice: price,
    discountAmount,
  };
}
