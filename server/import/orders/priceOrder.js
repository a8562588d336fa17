import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { Big, sumDecimals, toMoney } from "@drumside/domain/values/decimal.js";
import { calculateShare } from "../cells/priceTypes.js";
import { listOptions } from "../Questions.js";
import { hasGrossPrices, readAmount } from "./orderAmounts.js";
import { isNear, removeTax } from "./priceLine.js";
import { shareAmount } from "./shareAmount.js";

export const CHARGE_NAMES = { shipping: "Shipping", other: "Other charges" };

const ZERO = Big(0);

const sumNet = (lines) => sumDecimals(lines.map(({ net }) => net));

const getSmaller = (left, right) => (left.lt(right) ? left : right);

const clamp = (amount, max) => (amount.lt(0) ? ZERO : getSmaller(amount, max));

const createCharge = (chargeName, amount) => ({
  chargeName,
  qty: 1,
  gross: amount,
  net: amount,
});

function subtractShares(lines, amount) {
  if (amount.eq(0)) return lines;
  const shares = shareAmount(
    amount,
    lines.map(({ net }) => net),
  );
  return lines.map((line, index) => ({
    ...line,
    net: line.net.minus(shares[index]),
  }));
}

/** The part of the order's discount that its lines do not hold yet. */
function readOrderDiscount(rows, lines, context) {
  const discount =
    readAmount(rows, "orderDiscount", context).amount?.abs() ?? ZERO;
  const lineDiscounts = sumDecimals(
    lines.map(({ gross, net }) => gross.minus(net)),
  );
  if (discount.eq(0) || lineDiscounts.eq(0)) return discount;
  if (isNear(discount, lineDiscounts, lines.length)) return ZERO;
  const answer = context.questions.ask("orderDiscount.scope", () => ({
    message: `Order ${rows[0].title} has a discount of ${discount}, and ${lineDiscounts} off its lines. How do they relate?`,
    options: listOptions({
      includes: "It includes those of the lines",
      adds: "It comes on top",
    }),
  }));
  return answer === "includes"
    ? clamp(discount.minus(lineDiscounts), discount)
    : discount;
}

/** A discount comes off the goods. Shipping takes what they cannot, or what the subtotal leaves. */
function applyDiscounts(pricedLines, rows, context) {
  const goods = pricedLines.filter(({ gross }) => gross.gte(0));
  const credits = sumNet(pricedLines).minus(sumNet(goods)).abs();
  const discount = readOrderDiscount(rows, goods, context).plus(credits);
  const { amount: shipping = ZERO } = readAmount(rows, "shipping", context);
  const { amount: subtotal = ZERO } = readAmount(rows, "subtotal", context);
  const offShipping = clamp(
    discount.minus(sumNet(goods).minus(subtotal)),
    getSmaller(shipping, discount),
  );
  const offGoods = discount.minus(offShipping);
  if (offGoods.gt(sumNet(goods)) && !context.preset?.isShop) {
    throw new Refusal(
      "invalid_input",
      "The discounts and credits are more than the order",
    );
  }
  const lines = subtractShares(goods, getSmaller(offGoods, sumNet(goods)));
  if (shipping.lte(0)) return lines;
  return [
    ...lines,
    {
      ...createCharge(CHARGE_NAMES.shipping, shipping),
      net: shipping.minus(offShipping),
    },
  ];
}

/** Each line's tax. `isIncluded` changes what a rate comes to. */
function listTaxes(lines, rows, context, isIncluded) {
  if (rows.some(({ values }) => values.tax?.percent)) {
    return lines.map(({ tax = rows[0].values.tax, net }) => {
      const amount = calculateShare(tax, net);
      return (
        isIncluded && net.gt(0)
          ? amount.times(net).div(net.plus(amount))
          : amount
      ).round(2);
    });
  }
  const { amount = ZERO, isPerLine } = readAmount(rows, "tax", context);
  const weights = lines.map(({ tax, net }) =>
    isPerLine ? (tax?.amount ?? 0) : net,
  );
  return shareAmount(amount, weights);
}

function isTaxIncluded(lines, total, { questions, sources, preset }) {
  const mayBeIncluded =
    hasGrossPrices(sources) ||
    (total
      ? isNear(sumNet(lines), total)
      : !preset && questions.findAnswer("tax.basis"));
  if (!mayBeIncluded) return false;
  const answer = questions.ask("tax.basis", () => ({
    message: `Do the prices include the tax under “${sources.columns.get("tax").header}”?`,
    options: listOptions({
      included: "Yes, take it out",
      added: "No, it comes on top",
    }),
  }));
  return answer === "included";
}

/** Makes the lines come to `total` less `tax`, if the file's total counts. */
function reconcileTotal(lines, total, tax, title, plan) {
  const { questions, preset, sources } = plan.context;
  const excess = total.minus(tax).minus(sumNet(lines));
  const unitCount = lines.reduce(
    (count, { qty }) => count + Number(qty),
    lines.length,
  );
  if (isNear(excess, 0, unitCount)) {
    return preset ? subtractShares(lines, excess.neg()) : lines;
  }
  // Tax and shipping that the file does not show explain a higher total.
  const isExplained =
    total.gte(sumNet(lines).minus(0.01)) &&
    !preset &&
    sources.hasValues("unitPrice");
  if (isExplained) return lines;
  const answer = questions.askAboutValue("total", "differs", () => ({
    message: `The total of some orders is not that of their lines, such as ${toMoney(total)} for ${toMoney(sumNet(lines))} in ${title}. Which is to pay?`,
    problem: "The total is not that of the lines",
    options: listOptions({ total: "The total", lines: "The lines" }),
  }));
  if (answer === "lines") return lines;
  plan.addNotice(
    "The total is not that of the lines. The difference is kept as a discount or as Other charges",
  );
  return excess.gt(0)
    ? [...lines, createCharge(CHARGE_NAMES.other, excess)]
    : subtractShares(lines, getSmaller(excess.neg(), sumNet(lines)));
}

/** Shares an order's discount, tax and refund over its priced lines, and adds its shipping. */
export function priceOrder(pricedLines, rows, isCancelled, plan) {
  const { context } = plan;
  let lines = applyDiscounts(pricedLines, rows, context);
  const { amount: total } = readAmount(rows, "total", context, sumNet(lines));
  const hasTax = rows.some(({ values }) => values.tax);
  const isIncluded = hasTax && isTaxIncluded(lines, total, context);
  const taxes =
    hasTax && (total || isIncluded)
      ? listTaxes(lines, rows, context, isIncluded)
      : [];
  if (isIncluded) {
    lines = lines.map((line, index) =>
      removeTax(line, getSmaller(taxes[index], line.net)),
    );
  }
  if (isCancelled) return lines;
  if (total) {
    lines = reconcileTotal(
      lines,
      total,
      sumDecimals(taxes),
      rows[0].title,
      plan,
    );
  }

  const refund = readAmount(rows, "refund", context).amount?.abs() ?? ZERO;
  if (refund.eq(0)) return lines;
  // A refund returns its share of the tax too.
  const netRefund = total?.gt(0)
    ? refund.times(sumNet(lines)).div(total)
    : refund;
  return subtractShares(lines, getSmaller(netRefund, sumNet(lines)));
}
