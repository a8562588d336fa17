import { FULFILLMENT_STEPS } from "@drumside/domain/orders/orderState.js";
import { getZonedDate, shiftDate } from "@drumside/domain/values/dates.js";
import { groupOrderRows } from "./groupOrderRows.js";
import { resolveState } from "./resolveState.js";

// An older order that names no step is taken as delivered without a question.
const RECENT_DAYS = 30;

const STEP_FIELDS = ["status", "fulfillment", "shipDate", "shipped"];

const namesStep = ({ values: { status, fulfillment, shipDate, shipped } }) =>
  (fulfillment ?? shipDate ?? shipped) !== undefined ||
  FULFILLMENT_STEPS.includes(status);

const isConfirmed = ({ values }) => resolveState(values).status === "confirmed";

/**
 * Asks for the step of orders that name none and may be open: those due today or
 * later, and recent ones. In a file without a column for the step, a past due date
 * means delivered.
 */
export function fillDoubtfulSteps(rows, { roastery, columns, questions }) {
  const today = getZonedDate(Date.now(), roastery);
  const recentDate = shiftDate(today, -RECENT_DAYS);
  const hasStepColumn = columns.some(({ field }) =>
    STEP_FIELDS.includes(field),
  );

  function mayBeOpen(group) {
    const dueDate = group.find(({ values }) => values.dueDate)?.values.dueDate;
    const isRecent = group.some(({ values }) => values.date >= recentDate);
    return dueDate >= today || (isRecent && (hasStepColumn || !dueDate));
  }

  for (const group of groupOrderRows(rows).values()) {
    if (
      mayBeOpen(group) &&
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
