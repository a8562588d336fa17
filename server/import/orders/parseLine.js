import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  calculateLineTotal,
  lineSchema,
} from "@drumside/domain/orders/orderLines.js";
import { Big, toMoney, toUnitPrice } from "@drumside/domain/values/decimal.js";
import { assertRequiredValues } from "../plan/rowValues.js";

// Another program may round a half cent the other way.
export const LINE_TOTAL_TOLERANCE = "0.01";

export const calculateNetPrice = ({ unitPrice, discount }) =>
  discount ? toUnitPrice(Big(unitPrice).minus(discount)) : unitPrice;

/** `statedTotal` may include a tax, and each of `taxes` may be an amount or a rate. */
function isTotalOfLine(statedTotal, line, taxes = []) {
  const netTotal = Big(calculateLineTotal(line));
  const taxAmounts = taxes.flatMap((tax) => [
    tax,
    netTotal.times(tax).div(100),
  ]);
  return [0, ...taxAmounts].some((taxAmount) =>
    netTotal.plus(taxAmount).minus(statedTotal).abs().lte(LINE_TOTAL_TOLERANCE),
  );
}

/** Converts a row's `values` into a line's input, which must match its `lineTotal`. */
export function parseLine(fields, values) {
  assertRequiredValues(fields, values);
  const line = parseInput(lineSchema, {
    ...values,
    unitPrice: calculateNetPrice(values),
  });
  const statedTotal = values.lineTotal ?? values.total;
  if (!statedTotal || isTotalOfLine(statedTotal, line, values.tax)) return line;

  // Some programs round a discounted price before they multiply it.
  const roundedLine = { ...line, unitPrice: toMoney(line.unitPrice) };
  if (values.discount && isTotalOfLine(statedTotal, roundedLine, values.tax)) {
    return roundedLine;
  }
  if (!values.lineTotal) return line;
  throw new Refusal(
    "invalid_input",
    `Line total ${values.lineTotal} is not quantity × unit price, ${calculateLineTotal(line)}`,
  );
}
