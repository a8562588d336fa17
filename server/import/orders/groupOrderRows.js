import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { groupBy } from "@drumside/domain/values/collections.js";

// Merged cells leave the order's own columns empty after its first line.
const isContinuation = ({ title, values }) =>
  title === "" && !values.date && !values.customerId;

/** Groups rows by order number. A row without a number is a group of its own. */
export function groupOrderRows(rows) {
  let key;
  return groupBy(rows, (row) => {
    if (key === undefined || !isContinuation(row)) {
      const { number } = row.values;
      key = number === undefined ? row.rowNumber : normalizeCode(number);
    }
    return key;
  });
}
