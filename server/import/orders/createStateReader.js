import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  FULFILLMENT_STEPS,
  hasReachedStep,
} from "@drumside/domain/orders/orderState.js";
import { shiftDate } from "@drumside/domain/values/dates.js";
import { listOptions } from "../Questions.js";

const RECENT_DAYS = 30;

const STEP_OPTIONS = listOptions({
  delivered: "Delivered",
  unfulfilled: "Still open",
});

const isCancelled = (values) =>
  [values.status, values.fulfillment].includes("cancelled") ||
  values.paymentStatus === "refunded" ||
  Boolean(values.cancelDate || values.cancelled);

/** Returns `values => {status, fulfillment, isPaid}` for the orders of `allRows`. */
export function createStateReader(
  { format: { today }, questions, sources, preset },
  allRows,
) {
  const recentDate = shiftDate(today, -RECENT_DAYS);
  const isRecent = ({ date, dueDate }) =>
    date >= recentDate || dueDate >= today;
  const hasRecentOrders = allRows.some(({ values }) => isRecent(values));
  const marksShipping =
    sources.columns.has("shipped") ||
    ["fulfillment", "shipDate"].some((field) => sources.hasValues(field));

  /** The step of an order that names none. A file of old orders is a history. */
  function askStep(values) {
    const step = questions.ask("fulfillment.default", () => ({
      message: `Some orders, such as ${values.number}, are not marked as shipped. What are they?`,
      options: STEP_OPTIONS,
      answer: hasRecentOrders || marksShipping ? undefined : "delivered",
    }));
    if (step !== "unfulfilled" || !hasRecentOrders || isRecent(values)) {
      return step;
    }
    return questions.ask("fulfillment.older", () => ({
      message: `Some of them, such as ${values.number}, are over ${RECENT_DAYS} days old. What are those?`,
      options: STEP_OPTIONS,
    }));
  }

  function findStep({ status, fulfillment, shipped, shipDate }) {
    const namedStep = [fulfillment, status].find((step) =>
      FULFILLMENT_STEPS.includes(step),
    );
    if (namedStep || status === "draft") return namedStep;
    if (shipped || (shipped === undefined && shipDate)) return "delivered";
    // In a column of ticks, an empty cell is a no.
    return shipped === false || sources.hasValues("shipped")
      ? "unfulfilled"
      : undefined;
  }

  return function readState(values) {
    const { status, paymentStatus, shipped } = values;
    if (isCancelled(values)) {
      const fulfillment = FULFILLMENT_STEPS.includes(values.fulfillment)
        ? values.fulfillment
        : "unfulfilled";
      return {
        status: "cancelled",
        fulfillment,
        isPaid: values.isPaid ?? false,
      };
    }
    const fulfillment =
      findStep(values) ??
      (status === "draft" ? undefined : askStep(values)) ??
      "unfulfilled";
    const isWaitingForPayment =
      preset?.isShop &&
      paymentStatus === "unpaid" &&
      fulfillment === "unfulfilled";
    if (status === "draft" || isWaitingForPayment) {
      if (fulfillment !== "unfulfilled") {
        throw new Refusal("invalid_input", `A draft cannot be ${fulfillment}`);
      }
      return { status: "draft", fulfillment, isPaid: values.isPaid ?? false };
    }
    if (
      shipped
        ? !hasReachedStep({ fulfillment }, "shipped")
        : shipped === false && fulfillment === "delivered"
    ) {
      const message = `Shipped contradicts the status, ${fulfillment}. Leave one of the two columns out`;
      throw new Refusal("invalid_input", message);
    }
    const isPaid =
      values.isPaid ??
      (paymentStatus ? paymentStatus === "paid" : Boolean(preset?.isShop));
    return { status: "confirmed", fulfillment, isPaid };
  };
}
