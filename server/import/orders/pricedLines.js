import { calculateLineTotal } from "@drumside/domain/orders/orderLines.js";
import { listSentLines } from "@drumside/domain/orders/sentLines.js";
import {
  Big,
  sumDecimals,
  toMoney,
  toUnitPrice,
} from "@drumside/domain/values/decimal.js";
import _ from "lodash";
import { calculateShare } from "../cells/numberParsers.js";
import { throwRefusal } from "../refusals.js";

// A priced line has the Bigs `gross` and `net`: what it comes to before and after its discounts.

export const sumNet = (lines) => sumDecimals(lines.map(({ net }) => net));

/** Another program may round each unit's price, or a half cent the other way. */
export const isNear = (left, right, unitCount = 0) =>
  left.minus(right).abs().lte(Big(unitCount).times(0.005).plus(0.01));

/** Divides `amount` in proportion to `weights`. Rounding the running sum keeps the total exact. */
export function shareAmount(amount, weights) {
  const totalWeight = sumDecimals(weights);
  if (totalWeight.eq(0)) return weights.map(() => Big(0));
  let weightSum = Big(0);
  const getShared = () => amount.times(weightSum).div(totalWeight).round(2);
  return weights.map((weight) => {
    const sharedBefore = getShared();
    weightSum = weightSum.plus(weight);
    return getShared().minus(sharedBefore);
  });
}

/** Takes `amount` off `lines`, to the cent, and at most all that they come to. */
export function subtractShares(lines, amount) {
  if (amount.eq(0)) return;
  const nets = lines.map(({ net }) => net);
  const shares = amount.lt(sumNet(lines)) ? shareAmount(amount, nets) : nets;
  lines.forEach((line, index) => (line.net = line.net.minus(shares[index])));
}

/** Discounts the lines of `order` that match `filter` by `amount`. Returns what they cannot take. */
export function subtractFromOrder(order, amount, filter) {
  const sent = _.filter(listSentLines(order), filter);
  const nets = _.map(sent, "netAmount");
  const taken = _.minBy([amount, sumDecimals(nets)], Number);
  const sharesById = _.zipObject(_.map(sent, "id"), shareAmount(taken, nets));
  function addShare(line) {
    const discount = Big(line.discountAmount).plus(sharesById[line.id] ?? 0);
    return { ...line, discountAmount: toMoney(discount) };
  }
  // The ordered lines count again if packing is undone.
  order.lines = order.lines.map(addShare);
  order.sentLines = order.sentLines.map(addShare);
  order.netTotal = toMoney(Big(order.netTotal).minus(taken));
  return amount.minus(taken);
}

/** The tax that `net` contains, for a parsed rate or amount. */
export const calculateIncludedTax = (tax, net) =>
  tax?.percent
    ? calculateShare(tax, net).times(100).div(Big(100).plus(tax.percent))
    : calculateShare(tax, net);

export function removeTax(line, tax) {
  if (tax.eq(0) || line.net.eq(0)) return;
  const net = tax.lt(line.net) ? line.net.minus(tax) : Big(0);
  const gross = line.gross.times(net).div(line.net).round(2);
  Object.assign(line, { unitPrice: undefined, gross, net });
}

/** The row's own amount may be before its discount, or with or without its tax. */
function reconcileAmount(line, { lineTotal, tax }, { questions }) {
  const { gross, net, qty } = line;
  const statedNet = Big(lineTotal).round(2);
  const unitCount = gross.eq(net) ? 0 : qty;
  const isStated = (amount) => isNear(amount, lineTotal, unitCount);
  const addTax = (share) => net.plus(calculateShare(share, net));
  if (isStated(net) && unitCount > 0) line.net = statedNet;
  const withTax = [tax, { percent: tax?.amount }].map(addTax);
  if (gross.eq(lineTotal) || [net, ...withTax].some(isStated)) return;
  const about = { lineTotal, net: toMoney(net) };
  if (isStated(net.minus(calculateIncludedTax(tax, net)))) {
    removeTax(line, net.minus(statedNet));
  } else if (questions.ask("lineTotal:differs", about) === "amount") {
    line.net = statedNet;
  }
}

/** Sets the `unitPrice`, `gross` and `net` of `line` from its row's `values`. */
export function priceLine(line, values, plan) {
  const { unitPrice = line.unitPrice, lineTotal, discountAmount = 0 } = values;
  const discount = values.discount ?? { amount: Big(discountAmount).abs() };
  if (unitPrice === undefined) {
    const net = Big(lineTotal).round(2);
    const gross =
      discount.percent < 100
        ? net.div(Big(100).minus(discount.percent)).times(100)
        : net.plus(discount.amount ?? 0);
    return Object.assign(line, { gross: gross.round(2), net });
  }
  line.unitPrice = unitPrice;
  line.gross = Big(calculateLineTotal(line));
  line.net = line.gross.minus(calculateShare(discount, line.gross).round(2));
  if (lineTotal !== undefined) reconcileAmount(line, values, plan);
  return line;
}

/** Gives `line` the `unitPrice` and `discountAmount` at which it comes to exactly `net`. */
export function finishLine(line) {
  const { qty, gross, net } = line;
  if (net.lt(0)) throwRefusal("A discount cannot be more than its line");
  if (line.unitPrice === undefined || net.gt(gross)) {
    const amount = net.gt(gross) ? net : gross;
    const unitPrice = amount.div(qty).round(4);
    const isEnough = amount.lte(calculateLineTotal({ qty, unitPrice }));
    line.unitPrice = toUnitPrice(isEnough ? unitPrice : unitPrice.plus(0.0001));
    line.gross = Big(calculateLineTotal(line));
  }
  if (line.gross.gt(net)) line.discountAmount = toMoney(line.gross.minus(net));
  line.productId = line.product.id;
  return line;
}
