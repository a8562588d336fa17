import { randomUUID } from "node:crypto";
import { MAX_ORDER_LINES } from "@drumside/domain/limits.js";
import { isOrderOpen } from "@drumside/domain/orders/orderState.js";

const isDraft = ({ status }) => status === "draft";

const isInProgress = (order) => isOrderOpen(order) && !isDraft(order);

const findLatestStep = ({ history, fulfillment }) =>
  history.findLast(({ event }) => event === fulfillment);

const canUndoStep = (order) =>
  order.status === "confirmed" && Boolean(findLatestStep(order));

function drawLines({ drawList, drawBoolean, drawInteger, pickRecord }) {
  const maxLineCount = drawBoolean(0.003) ? MAX_ORDER_LINES : 3;
  return drawList(1, maxLineCount, () => ({
    productId: pickRecord("products").id,
    qty: drawInteger(1, 6),
    unitPrice: (drawInteger(1, 400_000) / 10_000).toFixed(4),
  }));
}

export const ORDER_GENERATORS = {
  createOrder: (context) => ({
    customerId: context.pickRecord("customers").id,
    lines: drawLines(context),
    dueDate: context.pickItem([null, context.drawDate()]),
    replacesOrderId: context.drawBoolean(0.25)
      ? context.pickRecord("orders", isInProgress).id
      : undefined,
  }),

  updateOrder(context) {
    const base = context.pickRecord("orders", isDraft);
    const addedLines = drawLines(context).map((line) => ({
      ...line,
      id: randomUUID(),
    }));
    const keptLines = base.lines
      .filter(() => context.drawBoolean(0.8))
      .map((line) => ({ ...line, qty: context.pickItem([line.qty, 7]) }));
    const lines = [...keptLines, ...addedLines].slice(0, MAX_ORDER_LINES);
    return { id: base.id, base, lines, note: context.drawText("Note") };
  },

  confirmOrder({ pickRecord }) {
    const base = pickRecord("orders", isDraft);
    return { id: base.id, base };
  },

  cancelOrder({ pickRecord }) {
    const { id, status, fulfillment } = pickRecord("orders", isOrderOpen);
    return { id, from: fulfillment, fromStatus: status };
  },

  advanceOrder({ pickRecord }) {
    const { id, fulfillment } = pickRecord("orders", isInProgress);
    return { id, from: fulfillment };
  },

  undoAdvance({ pickRecord }) {
    const order = pickRecord("orders", canUndoStep);
    return { id: order.id, undoOf: findLatestStep(order).clientId };
  },
};
