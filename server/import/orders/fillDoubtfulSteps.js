import { FULFILLMENT_STEPS } from "@drumside/domain/orders/orderState.js";
import { getZonedDate, shiftDate } from "@drumside/domain/values/dates.js";
import { groupOrderRows } from "./groupOrderRows.js";

// An older order that names no step is taken as delivered without a question.
const RECENT_DAYS = 30;

const namesStep = ({ values: { status, fulfillment, shipDate } }) =>
  Boolean(fulfillment ?? shipDate) || FULFILLMENT_STEPS.includes(status);

const isConfirmed = ({ values: { status = "confirmed", cancelDate } }) =>
  status === "confirmed" && !cancelDate;

/**
 * Asks for the step of orders that name none and may be open: those due in the
 * future, and recent ones in a file whose other orders name theirs.
 */
export function fillDoubtfulSteps(rows, { roastery, questions }) {
  const today = getZonedDate(Date.now(), roastery.timeZone);
  const recentDate = shiftDate(today, -RECENT_DAYS);
  const hasSteps = rows.some(namesStep);
  const mayBeOpen = ({ values: { date, dueDate } }) =>
    dueDate > today || (hasSteps && date >= recentDate);

  for (const group of groupOrderRows(rows).values()) {
    if (
      group.some(mayBeOpen) &&
      group.every(isConfirmed) &&
      !group.some(namesStep)
    ) {
      const [{ title, values }] = group;
      values.fulfillment = questions.getAnswer({
        id: "fulfillment.default",
        message: `Some recent orders, such as ${title}, are not marked as shipped. What are they?`,
        options: [
          { value: "delivered", label: "Delivered" },
          { value: "unfulfilled", label: "Still open" },
        ],
      });
    }
  }
}
