import { calculateLineTotal } from "@drumside/domain/orders/orderLines.js";
import { Big, toMoney, toUnitPrice } from "@drumside/domain/values/decimal.js";
import { calculateShare } from "../cells/priceTypes.js";
import { listOptions } from "../Questions.js";

// A priced line has `gross` and `net`: what it comes to before and after its discounts.

/** Another program may round each unit's price, or a half cent the other way. */
export const isNear = (left, right, unitCount = 0) =>
  left.minus(right).abs().lte(Big(unitCount).times(0.005).plus(0.01));

/** Returns `line` with `tax` taken out of its prices. */
export function removeTax({ gross, net, ...line }, tax) {
  const untaxedNet = net.minus(tax);
  const ratio = net.eq(0) ? 1 : untaxedNet.div(net);
  return { ...line, gross: gross.times(ratio).round(2), net: untaxedNet };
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
  const priced = { ...line, unitPrice, gross, net };
  return lineTotal === undefined
    ? priced
    : reconcileAmount(priced, values, context);
}

/** The `{unitPrice, discountAmount}` at which the line comes to exactly its `net`. */
export function finishLine({ qty, unitPrice, gross, net }) {
  const lineTotal = net.gt(gross) ? net : gross;
  const getTotal = (price) =>
    Big(calculateLineTotal({ qty, unitPrice: price }));
  const exactPrice = lineTotal.div(qty);
  const price =
    [unitPrice, exactPrice.round(4)].find(
      (candidate) =>
        candidate !== undefined && getTotal(candidate).eq(lineTotal),
    ) ?? exactPrice.round(4, Big.roundUp);
  return {
    unitPrice: typeof price === "string" ? price : toUnitPrice(price),
    discountAmount: toMoney(getTotal(price).minus(net)),
  };
}
