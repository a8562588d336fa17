import { Big, sumDecimals, toMoney } from "@drumside/domain/values/decimal.js";
import _ from "lodash";
import { calculateShare } from "../cells/numberParsers.js";
import { readEach, throwRefusal } from "../refusals.js";
import {
  calculateIncludedTax,
  isNear,
  priceLine,
  removeTax,
  shareAmount,
  subtractShares,
  sumNet,
} from "./pricedLines.js";

export const CHARGE_NAMES = { shipping: "Shipping", other: "Other charges" };

const LINE_PRICES = ["unitPrice", "lineTotal"];
const LINE_FIELDS = ["productId", "productName", "qty", ...LINE_PRICES];
const LINE_DISCOUNTS = ["discount", "discountAmount"];
const ORDER_AMOUNTS = ["orderDiscount", "shipping", "tax", "total", "refund"];

const ZERO = Big(0);

/** A line of nothing, for nothing, is a remark. */
const isLine = ({ values }) =>
  LINE_FIELDS.some((field) => field in values) &&
  !(values.qty === "0" && !Number(values.lineTotal));

const isCredit = ({ unitPrice, lineTotal }) => (unitPrice ?? lineTotal) < 0;

/** A copy of `values` in which a return has a negative price, and not a negative quantity. */
function normalizeSigns(values) {
  const { qty, unitPrice, lineTotal } = values;
  const isReturn = qty < 0 && (unitPrice || lineTotal < 0);
  const signs = isReturn && {
    qty: `${-qty}`,
    unitPrice: unitPrice && `${-unitPrice}`,
  };
  return Object.assign({}, values, signs);
}

export const hasGrossPrices = (sources) =>
  sources.hasWord("unitPrice", /^(inc|incl\w*|gross)$/);

/** Prices the `rows` of one order, and shares its discount, tax and refund over its lines. */
export class OrderPricing {
  constructor(rows, plan) {
    const { questions, sources, preset } = plan;
    Object.assign(this, { rows, plan, questions, sources, preset });
    this.number = rows[0].title;
  }

  /** `createLine(values)` gives a row's `{qty}`, and its `unitPrice` if the row has none. */
  listLines(createLine, isCancelled) {
    const ownsDiscount = this.#isPerLine("orderDiscount", LINE_DISCOUNTS);
    const ownsTotal = this.#isPerLine("total", [
      ...LINE_PRICES,
      "tax",
      "shipping",
    ]);
    this.lines = readEach(this.rows.filter(isLine), ({ values: cells }) => {
      const values = normalizeSigns(cells);
      if (ownsDiscount) values.discountAmount = cells.orderDiscount;
      if (ownsTotal) values.lineTotal = cells.total;
      const { qty = 1 } = values;
      const line = isCredit(values) ? { qty } : createLine(values);
      line.tax = values.tax;
      return priceLine(line, values, this.plan);
    });
    const hasCredits = this.lines.some(({ gross }) => gross.lt(0));
    if (!hasCredits && !this.#hasAny(ORDER_AMOUNTS)) return this.lines;

    this.#applyDiscounts();
    const { amount: total } = this.#readAmount("total", sumNet(this.lines));
    const tax = this.#hasAny(["tax"]) ? this.#applyTax(total) : ZERO;
    if (!isCancelled) this.#applyTotal(total, tax);
    return this.lines;
  }

  #hasAny(fields) {
    return this.rows.some(({ values }) => fields.some((name) => values[name]));
  }

  /** Whether `field` holds each line's own amount, which none of `lineFields` does. */
  #isPerLine(field, lineFields) {
    if (this.preset?.isShop || this.#hasAny(lineFields)) return false;
    return this.rows.length === 1 || this.#readAmount(field).isPerLine;
  }

  /** The `{amount, isPerLine}` of a column that holds the lines' amounts, or the order's. */
  #readAmount(field, expectedAmount) {
    const amounts = this.rows.flatMap(
      ({ values }) => values[field]?.amount ?? values[field] ?? [],
    );
    if (amounts.length === 0) return {};
    const amount = Big(amounts[0]);
    const perLine = { amount: sumDecimals(amounts), isPerLine: true };
    if (amounts.some((other) => !amount.eq(other))) return perLine;
    const isSingle = amounts.length === 1 || amount.eq(0);
    if (isSingle || expectedAmount?.eq(amount)) return { amount };
    if (expectedAmount?.eq(perLine.amount)) return perLine;
    const { questions, number, preset } = this;
    const about = { field, header: questions.headers[field], amount, number };
    const answer = questions.ask("repeated", about, {
      answer: preset && "once",
    });
    return answer === "each" ? perLine : { amount };
  }

  #addCharge(chargeName, gross, net = gross) {
    this.lines.push({ chargeName, qty: 1, gross, net });
  }

  /** The part of the order's discount that its lines do not hold yet. */
  #readOrderDiscount() {
    const { lines, number } = this;
    const discount = this.#readAmount("orderDiscount").amount?.abs() ?? ZERO;
    const offLines = sumDecimals(_.map(lines, "gross")).minus(sumNet(lines));
    if (discount.eq(0) || offLines.eq(0)) return discount;
    if (isNear(discount, offLines, lines.length)) return ZERO;
    const about = { number, discount, offLines };
    const scope = this.questions.ask("orderDiscount.scope", about);
    if (scope !== "includes") return discount;
    return discount.gt(offLines) ? discount.minus(offLines) : ZERO;
  }

  /** A discount comes off the goods. Shipping takes what they cannot, or what the subtotal leaves. */
  #applyDiscounts() {
    const credits = _.remove(this.lines, ({ gross }) => gross.lt(0));
    const goods = sumNet(this.lines);
    const discount = this.#readOrderDiscount().plus(sumNet(credits).abs());
    const { amount: shipping = ZERO } = this.#readAmount("shipping");
    const { amount: subtotal = ZERO } = this.#readAmount("subtotal");
    const rest = discount.minus(goods.minus(subtotal));
    const offShipping = rest.gt(0)
      ? _.minBy([rest, shipping, discount], Number)
      : ZERO;
    const offGoods = discount.minus(offShipping);
    if (offGoods.gt(goods) && !this.preset?.isShop) {
      throwRefusal("The discounts and credits are more than the order");
    }
    subtractShares(this.lines, offGoods);
    const net = shipping.minus(offShipping);
    if (shipping.gt(0)) this.#addCharge(CHARGE_NAMES.shipping, shipping, net);
  }

  #listLineTaxes(isIncluded) {
    const { rows, lines } = this;
    if (rows.some(({ values }) => values.tax?.percent)) {
      const calculateTax = isIncluded ? calculateIncludedTax : calculateShare;
      return lines.map(({ tax = rows[0].values.tax, net }) =>
        calculateTax(tax, net).round(2),
      );
    }
    const { amount, isPerLine } = this.#readAmount("tax");
    const getWeight = ({ tax, net }) => (isPerLine ? (tax?.amount ?? 0) : net);
    return shareAmount(amount.abs(), lines.map(getWeight));
  }

  /** Takes a tax that the prices include out of them. Returns the tax that is part of `total`. */
  #applyTax(total) {
    const { lines, questions, sources, preset } = this;
    const mayBeIncluded =
      hasGrossPrices(sources) ||
      (total
        ? isNear(sumNet(lines), total)
        : !preset && questions.findAnswer("tax.basis"));

    const isIncluded =
      mayBeIncluded && questions.ask("tax.basis") === "included";
    const taxes = total || isIncluded ? this.#listLineTaxes(isIncluded) : [];
    if (isIncluded) {
      lines.forEach((line, index) => removeTax(line, taxes[index]));
    }
    return sumDecimals(taxes);
  }

  /** What is to pay before a refund: `total` less `tax`, or else what the lines come to. */
  #chooseNet(total, tax, unitCount) {
    const { lines, preset, number, sources } = this;
    const [net, statedNet] = [sumNet(lines), total.minus(tax)];
    if (isNear(net, statedNet, unitCount)) return preset ? statedNet : net;
    // Tax and shipping that the file does not show explain a higher total.
    const isPriced = !preset && sources.hasValues("unitPrice");
    if (isPriced && total.gte(net.minus(0.01))) return net;
    const about = { number, total: toMoney(total), net: toMoney(net) };
    if (this.questions.ask("total:differs", about) === "lines") return net;
    this.plan.addNotice(
      "The total is not that of the lines. The difference is kept as a discount or as Other charges",
    );
    return statedNet;
  }

  /** Makes the lines come to what is to pay after the refund. Some exports omit refunded lines. */
  #applyTotal(total, tax) {
    const { lines } = this;
    const unitCount = _.sumBy(lines, ({ qty }) => qty + 1);
    const net = total ? this.#chooseNet(total, tax, unitCount) : sumNet(lines);
    const refund = this.#readAmount("refund").amount?.abs() ?? ZERO;
    // A refund returns its share of the tax too.
    const netRefund = total?.gt(0) ? refund.times(net).div(total) : refund;
    const excess = net.minus(netRefund.round(2)).minus(sumNet(lines));
    const isCharge = excess.gt(0) && !isNear(excess, 0, unitCount);
    if (isCharge) this.#addCharge(CHARGE_NAMES.other, excess);
    else subtractShares(lines, excess.neg());
  }
}

/** The priced lines of `rows`, each with the `productText` that names its product. */
export const priceRows = (rows, plan) =>
  new OrderPricing(rows, plan).listLines(
    ({ qty = 1, lineTotal, productId, productName }) => ({
      qty: Math.abs(qty),
      unitPrice: lineTotal ? undefined : "0",
      productText: productId ?? productName,
    }),
  );
