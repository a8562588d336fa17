import { MAX_LINE_QUANTITY } from "../limits.js";
import { listRepeatedLines } from "../orders/repeatOrder.js";
import { groupBy } from "../values/collections.js";
import { getZonedDate, shiftDate } from "../values/dates.js";
import { getWeekday } from "./schedule.js";
import { getLineKey, sumLineQuantity } from "./standingDay.js";

/** The `createStandingOrder` fields that repeat `order` weekly, starting after it. */
export function buildStandingFields(records, order, { today, roastery }) {
  const repeatedLines = listRepeatedLines(records, order);
  const lines = [...groupBy(repeatedLines, getLineKey).values()].map(
    ([line]) => ({
      productId: line.productId,
      grind: line.grind,
      qty: Math.min(sumLineQuantity(repeatedLines, line), MAX_LINE_QUANTITY),
    }),
  );
  const date =
    order.dueDate ?? getZonedDate(order.shippedAt ?? order.createdAt, roastery);
  return {
    customerId: order.customerId,
    lines,
    weekdays: [getWeekday(date)],
    startDate: date < today ? today : shiftDate(date, 1),
    note: order.note,
  };
}
