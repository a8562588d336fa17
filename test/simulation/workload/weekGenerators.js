import { addStroke } from "@drumside/domain/delivery/signature.js";
import { hasReachedStep } from "@drumside/domain/orders/orderState.js";
import { getDay, listDayLines } from "@drumside/domain/standing/standingDay.js";

const START_DATE = "2026-01-05";
// Few dates, so that devices decide the same ones.
const DATES = [START_DATE, "2026-01-06", "2026-01-12"];

const drawLines = ({ pickRecord, drawInteger }) => [
  { productId: pickRecord("products").id, qty: drawInteger(1, 6) },
];

function drawDay({ pickRecord, pickItem }) {
  const standingOrder = pickRecord("standingOrders");
  const date = pickItem(DATES);
  return {
    fields: { standingOrderId: standingOrder.id, date },
    lines: listDayLines(standingOrder, date),
    requests: getDay(standingOrder, date).requests,
  };
}

const isPackedOrLater = (order) =>
  order.status === "confirmed" && hasReachedStep(order, "packed");

export const WEEK_GENERATORS = {
  createStandingOrder: (context) => ({
    customerId: context.pickRecord("customers").id,
    lines: drawLines(context),
    weekdays: [1, 2],
    intervalWeeks: context.drawInteger(1, 2),
    startDate: START_DATE,
  }),

  updateStandingOrder(context) {
    const { id, lines, pauses } = context.pickRecord("standingOrders");
    const keptLines = lines.filter(() => context.drawBoolean(0.7));
    return {
      id,
      ...context.pickItem([
        { lines: [...keptLines, ...drawLines(context)], baseLines: lines },
        { pauses: [{ from: DATES[1], to: DATES[1] }], basePauses: pauses },
        { pauses: [], basePauses: pauses },
      ]),
    };
  },

  confirmStandingOrder(context) {
    const { fields, lines } = drawDay(context);
    const shownLines = lines.filter(({ qty }) => qty > 0);
    return { ...fields, shownLines, isForced: context.drawBoolean(0.2) };
  },

  skipStandingOrder: (context) => drawDay(context).fields,

  unskipStandingOrder: (context) => drawDay(context).fields,

  adjustStandingOrder(context) {
    const { fields, lines } = drawDay(context);
    const line = context.pickItem(lines);
    const qty = context.drawInteger(0, 9);
    return { ...fields, lines: [{ ...line, qty, fromQty: line.qty }] };
  },

  dismissStandingRequests(context) {
    const { fields, requests } = drawDay(context);
    return { ...fields, requestTimes: requests.map(({ at }) => at) };
  },

  deliverOrder: ({ pickRecord, drawText, drawList, drawInteger }) => ({
    id: pickRecord("orders", isPackedOrLater).id,
    recipientName: drawText("Kim"),
    signature: addStroke(
      null,
      drawList(1, 40, () => ({
        x: drawInteger(0, 600),
        y: drawInteger(0, 260),
      })),
    ),
  }),

  failDelivery: ({ pickRecord, drawText }) => ({
    id: pickRecord("orders", isPackedOrLater).id,
    reason: drawText("Closed"),
  }),

  confirmSeparateOrder: ({ pickRecord }) => ({ id: pickRecord("orders").id }),

  confirmSeparateReceipt: ({ pickRecord }) => ({
    id: pickRecord("adjustments").id,
  }),
};
