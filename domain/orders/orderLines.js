import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import {
  MAX_CODE_LENGTH,
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
} from "../limits.js";
import { getCoffeeKg } from "../products/coffee.js";
import { requireRecord } from "../records/guards.js";
import { Big, sumDecimals, toMoney } from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import {
  createIdSchema,
  createIntegerSchema,
  createListSchema,
  createMoneySchema,
  createNullableTextSchema,
  createPriceSchema,
  idSchema,
} from "../values/schemas.js";

/** The reasons for which a line is never repeated. */
const LINE_MARKS = ["sample", "once", "deliveryCharge"];

export const lineSchema = z.object({
  id: idSchema.optional(),
  productId: createIdSchema("Choose a product"),
  qty: createIntegerSchema("Quantity", { min: 1, max: MAX_LINE_QUANTITY }),
  unitPrice: createPriceSchema("Unit price"),
  discountAmount: createMoneySchema("Discount").nullable().optional(),
  // Null is whole bean.
  grind: createNullableTextSchema("Grind", MAX_CODE_LENGTH).default(null),
  mark: z.enum(LINE_MARKS).nullable().optional(),
});

export const createLinesSchema = (itemSchema) =>
  createListSchema(
    itemSchema,
    MAX_ORDER_LINES,
    `An order can have up to ${MAX_ORDER_LINES} lines`,
  );

export const linesSchema = createLinesSchema(lineSchema);

const NO_DISCOUNT = "0.00";

export const WHOLE_BEAN = "Whole bean";

export const getGrindLabel = (line) => line.grind ?? WHOLE_BEAN;

/** The fields of a line that a user edits. */
export function pickLineFields(line) {
  const { id, productId, qty, unitPrice, grind = null, mark = null } = line;
  const discountAmount = line.discountAmount ?? NO_DISCOUNT;
  return { id, productId, qty, unitPrice, discountAmount, grind, mark };
}

export function calculateLineTotal({ qty, unitPrice }) {
  return toMoney(Big(unitPrice).times(qty));
}

export function calculateOrderTotal(lines) {
  return toMoney(sumDecimals(lines.map(calculateLineTotal)));
}

export const calculateDiscount = (lines) =>
  toMoney(sumDecimals(lines.map(({ discountAmount }) => discountAmount ?? 0)));

/** What is to pay, before tax. */
export const calculateNetTotal = (lines) =>
  toMoney(Big(calculateOrderTotal(lines)).minus(calculateDiscount(lines)));

function buildLine(records, inputLine, index) {
  const line = pickLineFields(inputLine);
  const lineTotal = calculateLineTotal(line);
  if (Big(line.discountAmount).gt(lineTotal)) {
    throw createFieldRefusal(
      "invalid_input",
      `lines.${index}.discountAmount`,
      "A discount cannot be more than its line",
    );
  }
  const product = requireRecord(records, "products", line.productId);
  const unitKg = getCoffeeKg(product);
  return Object.assign(line, { productId: product.id, lineTotal, unitKg });
}

/**
 * Returns an order's `{lines, total, netTotal}` for parsed input lines. A missing
 * line id derives from `idSeed`, which must differ for each version of the order.
 */
export function buildLines(records, idSeed, inputLines) {
  const lines = inputLines.map((line, index) => {
    const id = line.id ?? deriveId(idSeed, `line:${index}`);
    return buildLine(records, { ...line, id }, index);
  });
  if (new Set(lines.map((line) => line.id)).size < lines.length) {
    throw new Refusal("invalid_input", "Two lines have the same id");
  }
  const total = calculateOrderTotal(lines);
  return { lines, total, netTotal: calculateNetTotal(lines) };
}
