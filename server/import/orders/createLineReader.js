import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { getPairKey } from "@drumside/domain/customers/customerPrices.js";
import { lineSchema } from "@drumside/domain/orders/orderLines.js";
import { readRecords } from "../../records/readRecordPages.js";
import { memoizeByCell } from "../cells/cellText.js";
import { splitSize } from "../cells/packSizeType.js";
import { assertMeasure } from "../cells/priceTypes.js";
import { References } from "../plan/References.js";
import { listOptions, SKIPPED_CODE } from "../Questions.js";
import { findGrind, normalizeGrind, removeGrind } from "./grind.js";
import { readAmount } from "./orderAmounts.js";
import { finishLine, priceLine } from "./priceLine.js";
import { CHARGE_NAMES, priceOrder } from "./priceOrder.js";

const quantitySchema = lineSchema.pick({ qty: true });
const parseQuantity = memoizeByCell(
  (qty) => parseInput(quantitySchema, { qty }).qty,
);

const LINE_FIELDS = [
  "productId",
  "productName",
  "qty",
  "unitPrice",
  "lineTotal",
];

const ORDER_AMOUNT_FIELDS = [
  "orderDiscount",
  "shipping",
  "tax",
  "total",
  "refund",
];

/** A line of nothing, for nothing, is a remark. */
const isLine = ({ values }) =>
  LINE_FIELDS.some((field) => field in values) &&
  !(values.qty === "0" && !Number(values.lineTotal));

const isCredit = ({ unitPrice, lineTotal }) => (unitPrice ?? lineTotal) < 0;

async function loadCustomerPrices({ database, roastery }) {
  const prices = new Map();
  for await (const price of readRecords(
    database,
    roastery.id,
    "customerPrices",
  )) {
    prices.set(getPairKey(price), price.unitPrice);
  }
  return prices;
}

/** Runs `read(item)` for every item before it throws, so that one pass finds every question. */
export function readEach(items, read) {
  const refusals = [];
  const results = items.map((item) => {
    try {
      return read(item);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      error.details.rowNumber ??= item.rowNumber;
      return refusals.push(error);
    }
  });
  if (refusals.length > 0) throw refusals[0];
  return results;
}

/** Resolves to `{products, readLines(rows, customer, isCancelled)}`. Each line has its `product`. */
export async function createLineReader(plan, allRows) {
  const { context } = plan;
  const { questions, sources, preset } = context;
  const isShop = preset?.isShop;
  const listNames = ({ productId, productName }) =>
    productId
      ? [productId, isShop && productName]
      : [productName, isShop && productName && removeGrind(productName)];
  const products = await References.load(plan, "productId", [
    ...allRows.flatMap(({ values }) => listNames(values)),
    ...Object.values(CHARGE_NAMES),
  ]);
  const hasAmounts = ORDER_AMOUNT_FIELDS.some((field) =>
    sources.hasValues(field),
  );
  const needsPrices = allRows.some(({ values }) => !("unitPrice" in values));
  const customerPrices = needsPrices && (await loadCustomerPrices(context));

  function resolveProduct(values) {
    const { productId, productName, variant = "" } = values;
    const size =
      values.packSize ??
      (isShop ? splitSize(`${productName} ${variant}`).unit : undefined);
    if (productId) {
      return products.resolve(productId, { name: productName, size });
    }
    if (!productName) throw new Refusal("missing_value", "Product is required");
    const isKnown =
      !isShop || products.catalog.findByName(productName, size).length > 0;
    return products.resolve(isKnown ? productName : removeGrind(productName), {
      size,
    });
  }

  /** Undefined if the user skips the product, which leaves out only its lines. */
  function findProduct(values) {
    try {
      return resolveProduct(values);
    } catch (error) {
      if (error.code !== SKIPPED_CODE) throw error;
      return undefined;
    }
  }

  function getOwnPrice(customer, product) {
    if (!product) return "0";
    if (sources.hasValues("unitPrice")) {
      questions.askAboutValue("unitPrice", "empty", () => ({
        message: "Some lines have no price. What do they cost?",
        problem: "Unit price is required",
        options: listOptions({ list: "Your own prices" }),
      }));
    }
    const pairKey = getPairKey({
      customerId: customer.id,
      productId: product.id,
    });
    const price = customerPrices.get(pairKey) ?? product.unitPrice;
    if (price === undefined) {
      throw new Refusal("missing_value", "Unit price is required");
    }
    plan.addNotice(
      "The line has no price, so it gets the customer's price or the list price",
    );
    return price;
  }

  function readLine(values, customer) {
    const { qty = isCredit(values) ? 1 : undefined, tax } = values;
    if (isCredit(values)) return priceLine({ qty }, values, undefined, context);
    if (qty === undefined) {
      throw new Refusal("missing_value", "Quantity is required");
    }
    const product = findProduct(values);
    const line = { product, tax, qty: parseQuantity(qty), mark: values.mark };
    if (product) {
      assertMeasure(values.qtyMeasure, product.unit);
      assertMeasure(values.priceMeasure, product.unit);
      line.grind = normalizeGrind(
        values.grind ?? (isShop && findGrind(values, product, questions)),
      );
    }
    return priceLine(
      line,
      values,
      () => getOwnPrice(customer, product),
      context,
    );
  }

  /** Whether `field`, which may be the order's, is in these rows each line's own. */
  const isPerLine = (rows, field) =>
    !isShop &&
    (rows.length === 1 || readAmount(rows, field, context).isPerLine);

  function priceRows(rows, customer, isCancelled) {
    if (!hasAmounts && !rows.some(({ values }) => isCredit(values))) {
      return readEach(rows.filter(isLine), ({ values }) =>
        readLine(values, customer),
      );
    }
    const hasField = (field) =>
      rows.some(({ values }) => values[field] !== undefined);
    const lacksAll = (...fields) => !fields.some(hasField);
    const ownsDiscount =
      lacksAll("discount", "discountAmount") &&
      isPerLine(rows, "orderDiscount");
    const ownsTotal =
      lacksAll("unitPrice", "lineTotal", "tax", "shipping") &&
      isPerLine(rows, "total");
    const pricedLines = readEach(rows.filter(isLine), ({ values }) =>
      readLine(
        {
          ...values,
          ...(ownsDiscount && { discountAmount: values.orderDiscount }),
          ...(ownsTotal && { lineTotal: values.total }),
        },
        customer,
      ),
    );
    return priceOrder(pricedLines, rows, isCancelled, plan).map((line) =>
      line.chargeName
        ? { ...line, product: findProduct({ productName: line.chargeName }) }
        : line,
    );
  }

  function readLines(rows, customer, isCancelled) {
    const lines = priceRows(rows, customer, isCancelled);
    const keptLines = lines.filter(({ product }) => product);
    if (keptLines.length < lines.length) {
      if (keptLines.every(({ chargeName }) => chargeName)) {
        throw new Refusal(SKIPPED_CODE, "Each of its products is skipped");
      }
      plan.addNotice("The order leaves out a product that you skip");
    }
    return keptLines.map(finishLine);
  }

  return { products, readLines };
}
