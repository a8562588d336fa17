import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import {
  MAX_CODE_LENGTH,
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
} from "../limits.js";
import { requireRecord } from "../records/guards.js";
import {
  Big,
  isEqualDecimal,
  sumDecimals,
  toMoney,
} from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import {
  createIdSchema,
  createIntegerSchema,
  createListSchema,
  createNullableTextSchema,
  createPriceSchema,
  idSchema,
} from "../values/schemas.js";

export const lineSchema = z.object({
  id: idSchema.optional(),
  productId: createIdSchema("Choose a product"),
  qty: createIntegerSchema("Quantity", { min: 1, max: MAX_LINE_QUANTITY }),
  unitPrice: createPriceSchema("Unit price"),
  // Null is whole bean.
  grind: createNullableTextSchema("Grind", MAX_CODE_LENGTH).default(null),
});

export const linesSchema = createListSchema(
  lineSchema,
  MAX_ORDER_LINES,
  `An order can have up to ${MAX_ORDER_LINES} lines`,
);

export const WHOLE_BEAN = "Whole bean";

export const getGrindLabel = (line) => line.grind ?? WHOLE_BEAN;

/** Whether two lines order the same thing at the same price, whatever their ids. */
export function isEqualLine(left, right) {
  return (
    left.productId === right.productId &&
    left.qty === right.qty &&
    left.grind === right.grind &&
    isEqualDecimal(left.unitPrice, right.unitPrice)
  );
}

export function calculateLineTotal({ qty, unitPrice }) {
  return toMoney(Big(unitPrice).times(qty));
}

export function calculateOrderTotal(lines) {
  return toMoney(sumDecimals(lines.map(calculateLineTotal)));
}

/**
 * Returns an order's `{lines, total}` for parsed input lines. A missing line id
 * derives from `idSeed`, which must differ for each version of the order.
 */
export function buildLines(records, idSeed, inputLines) {
  const lines = inputLines.map((line, index) => ({
    ...line,
    id: line.id ?? deriveId(idSeed, `line:${index}`),
    productId: requireRecord(records, "products", line.productId).id,
    lineTotal: calculateLineTotal(line),
  }));
  if (new Set(lines.map((line) => line.id)).size < lines.length) {
    throw new Refusal("invalid_input", "Two lines have the same id");
  }
  return { lines, total: calculateOrderTotal(lines) };
}
