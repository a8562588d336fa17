import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import {
  FULFILLMENT_STEPS,
  getStepIndex,
} from "@drumside/domain/orders/orderState.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import _ from "lodash";
import { readEach, throwRefusal } from "../refusals.js";
import { hasCreditType } from "./creditNotes.js";

/** Groups rows by order number, or by day and customer if the file has no numbers. */
export function groupOrderRows(rows, { sources }) {
  const ownFields = ["date", "customerId"].filter(
    (field) => !sources.columns.get(field)?.isConstant,
  );
  let key;
  const groups = groupBy(rows, ({ rowNumber, title, values }) => {
    // Merged cells leave the order's own columns empty after its first line.
    if (key && !title && ownFields.every((field) => !values[field])) return key;
    const { number, date, customerId = "" } = values;
    const text = sources.hasValues("number") ? number : `${date} ${customerId}`;
    key = text ? `${normalizeCode(text)} ${hasCreditType(values)}` : rowNumber;
    return key;
  });
  return [...groups.values()];
}

/** The values of an order's own fields. A Refusal names the row that causes it. */
export function mergeOrderRows(rows, plan) {
  const merged = {};
  readEach(rows, ({ values, error }) => {
    if (error) throwRefusal(error.message, error.code);
    for (const field of Object.keys(values)) {
      if (!plan.orderFields.includes(field)) continue;
      merged[field] ??= values[field];
      if (field === "number" || merged[field] === values[field]) continue;
      // An order is only as far as its slowest line.
      const stepIndex = _.min([merged[field], values[field]].map(getStepIndex));
      const message = `${plan.fields[field].label} differs from an earlier row of this order`;
      merged[field] = FULFILLMENT_STEPS[stepIndex] ?? throwRefusal(message);
    }
  });
  plan.assertRequired(merged, ["date", "customerId"]);
  if (plan.sources.hasValues("number")) plan.assertRequired(merged, ["number"]);
  if (typeof merged.shipped === "string") merged.shipDate ??= merged.shipped;
  const notes = rows.flatMap(({ values }) => values.note ?? []);
  merged.note = _.uniq(notes).join("\n") || undefined;
  return merged;
}
