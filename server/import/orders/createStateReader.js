import {
  FULFILLMENT_STEPS,
  hasReachedStep,
} from "@drumside/domain/orders/orderState.js";
import { shiftDate } from "@drumside/domain/values/dates.js";
import { throwRefusal } from "../refusals.js";

const RECENT_DAYS = 30;

const isStep = (text) => FULFILLMENT_STEPS.includes(text);

const isCancelled = (values) =>
  [values.status, values.fulfillment].includes("cancelled") ||
  values.paymentStatus === "refunded" ||
  Boolean(values.cancelDate || values.cancelled);

/** Returns `values => {status, fulfillment, isPaid}` for the orders of `allRows`. */
export function createStateReader(plan, allRows) {
  const { format, questions, sources, preset } = plan;
  const recentDate = shiftDate(format.today, -RECENT_DAYS);
  const isRecent = ({ date, dueDate }) =>
    date >= recentDate || dueDate >= format.today;
  const hasRecentOrders = allRows.some(({ values }) => isRecent(values));
  const marksShipping =
    sources.columns.has("shipped") ||
    sources.hasValues("fulfillment") ||
    sources.hasValues("shipDate");
  // A file of old orders is a history.
  const answer = hasRecentOrders || marksShipping ? undefined : "delivered";

  function findStep(values) {
    const { number, status, fulfillment, shipped, shipDate } = values;
    const namedStep = [fulfillment, status].find(isStep);
    if (namedStep || status === "draft") return namedStep;
    if (shipped ?? shipDate) return "delivered";
    // In a column of ticks, an empty cell is a no.
    if (sources.hasValues("shipped")) return "unfulfilled";
    const step = questions.ask("fulfillment.default", { number }, { answer });
    const isOlder =
      step === "unfulfilled" && hasRecentOrders && !isRecent(values);
    return isOlder ? questions.ask("fulfillment.older", { number }) : step;
  }

  return function readState(values) {
    const { status, paymentStatus, shipped, isPaid = false } = values;
    if (isCancelled(values)) {
      const fulfillment = [values.fulfillment, "unfulfilled"].find(isStep);
      return { status: "cancelled", fulfillment, isPaid };
    }
    const fulfillment = findStep(values) ?? "unfulfilled";
    const isOpen = fulfillment === "unfulfilled";
    const awaitsPayment =
      preset?.isShop && paymentStatus === "unpaid" && isOpen;
    if (status === "draft" || awaitsPayment) {
      if (!isOpen) throwRefusal(`A draft cannot be ${fulfillment}`);
      return { status: "draft", fulfillment, isPaid };
    }
    const isContradicted = shipped
      ? !hasReachedStep({ fulfillment }, "shipped")
      : shipped === false && fulfillment === "delivered";
    if (isContradicted) {
      const message = `Shipped contradicts the status, ${fulfillment}. Leave one of the two columns out`;
      throwRefusal(message);
    }
    const payment = paymentStatus ?? (preset?.isShop && "paid");
    const hasPayment = values.isPaid ?? payment === "paid";
    return { status: "confirmed", fulfillment, isPaid: hasPayment };
  };
}
