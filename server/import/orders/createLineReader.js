import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { getPairKey } from "@drumside/domain/customers/customerPrices.js";
import { lineSchema } from "@drumside/domain/orders/orderLines.js";
import _ from "lodash";
import { memoizeByCell } from "../cells/cellText.js";
import { assertMeasure, splitSize } from "../cells/packSizes.js";
import { References } from "../plan/References.js";
import { SKIPPED_CODE, throwRefusal } from "../refusals.js";
import { findGrind, normalizeGrind, removeGrind } from "./grind.js";
import { CHARGE_NAMES, OrderPricing } from "./OrderPricing.js";
import { finishLine } from "./pricedLines.js";

const quantitySchema = lineSchema.pick({ qty: true });
const parseQuantity = memoizeByCell(
  (qty) => parseInput(quantitySchema, { qty }).qty,
);

const lacksPrice = (values) => !(values.unitPrice ?? values.lineTotal);

/** Resolves to `{products, readLines(rows, customer, isCancelled)}`. Each line has its `product`. */
export async function createLineReader(plan, allRows) {
  const { questions, sources } = plan;
  const isShop = plan.preset?.isShop;
  const names = _.compact(_.uniq(_.map(allRows, "values.productName")));
  const charges = Object.values(CHARGE_NAMES);
  const texts = [...names, ...names.map(removeGrind), ...charges];
  const products = new References(plan, "productId");
  await products.loadNamed(allRows, texts);
  const customerPrices = new Map();
  if (allRows.some(({ values }) => lacksPrice(values))) {
    for await (const price of plan.readStored("customerPrices")) {
      customerPrices.set(getPairKey(price), price.unitPrice);
    }
  }

  function resolveProduct({ productId, productName, packSize, variant = "" }) {
    const label = `${productName} ${variant}`;
    const size = packSize ?? (isShop ? splitSize(label).unit : undefined);
    if (productId) return products.resolveEntry(productId, size, productName);
    if (!productName) plan.refuseMissing("productId");
    const isUnknown =
      isShop && _.isEmpty(products.findByName(productName, size));
    const name = isUnknown ? removeGrind(productName) : productName;
    return products.resolveEntry(name, size);
  }

  /** Undefined if the user skips the product, which leaves out only its lines. */
  function findProduct(values) {
    try {
      return resolveProduct(values);
    } catch (error) {
      if (error.code !== SKIPPED_CODE) throw error;
    }
  }

  function getOwnPrice(customer, product) {
    if (!product) return "0";
    if (sources.hasValues("unitPrice")) questions.ask("unitPrice:empty");
    const pair = { customerId: customer?.id, productId: product.id };
    const price = customerPrices.get(getPairKey(pair)) ?? product.unitPrice;
    if (!price) plan.refuseMissing("unitPrice");
    plan.addNotice(
      "The line has no price, so it gets the customer's price or the list price",
    );
    return price;
  }

  function createLine(values, customer) {
    const product = findProduct(values);
    const qty = parseQuantity(values.qty ?? plan.refuseMissing("qty"));
    const line = { product, qty, mark: values.mark };
    if (lacksPrice(values)) line.unitPrice = getOwnPrice(customer, product);
    if (!product) return line;
    assertMeasure(values.qtyMeasure, product.unit);
    assertMeasure(values.priceMeasure, product.unit);
    const grind =
      values.grind ?? (isShop && findGrind(values, product, questions));
    return Object.assign(line, { grind: normalizeGrind(grind) });
  }

  function readLines(rows, customer, isCancelled) {
    const readLine = (values) => createLine(values, customer);
    const lines = new OrderPricing(rows, plan).listLines(readLine, isCancelled);
    for (const line of _.filter(lines, "chargeName")) {
      line.product = findProduct({ productName: line.chargeName });
    }
    const keptLines = _.filter(lines, "product");
    if (keptLines.length < lines.length) {
      if (_.every(keptLines, "chargeName")) {
        throwRefusal("Each of its products is skipped", SKIPPED_CODE);
      }
      plan.addNotice("The order leaves out a product that you skip");
    }
    return keptLines.map(finishLine);
  }

  return { products, readLines };
}
