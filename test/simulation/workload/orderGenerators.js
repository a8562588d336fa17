import { randomUUID } from "node:crypto";
import { MAX_ORDER_LINES } from "@drumside/domain/limits.js";
import { isOrderOpen } from "@drumside/domain/orders/orderState.js";
import { canReplaceOrder } from "@drumside/domain/orders/replacement.js";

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

function drawEditedLines(context, lines) {
  const addedLines = drawLines(context).map((line) => ({
    ...line,
    id: randomUUID(),
  }));
  const keptLines = lines
    .filter(() => context.drawBoolean(0.8))
    .map((line) => ({ ...line, qty: context.pickItem([line.qty, 7]) }));
  return [...keptLines, ...addedLines].slice(0, MAX_ORDER_LINES);
}

function drawShortPacking(context, { lines }) {
  const { id: lineId, qty } = context.pickItem(lines);
  const substitute = context.drawBoolean(0.3)
    ? { productId: context.pickRecord("products").id }
    : undefined;
  return {
    packed: [{ lineId, qty: context.drawInteger(0, qty - 1), substitute }],
    remainder: context.pickItem(["follow", "drop"]),
  };
}

export const ORDER_GENERATORS = {
  createOrder: (context) => ({
    customerId: context.pickRecord("customers").id,
    lines: drawLines(context),
    dueDate: context.pickItem([null, context.drawDate()]),
    isConfirmed: context.drawBoolean(0.2),
    replacesOrderId: context.drawBoolean(0.25)
      ? context.pickRecord("orders", isInProgress).id
      : undefined,
  }),

  updateOrder(context) {
    const base = context.pickRecord("orders", isDraft);
    const lines = drawEditedLines(context, base.lines);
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

  reviseConfirmedOrder(context) {
    const { id, lines } = context.pickRecord("orders", canReplaceOrder);
    return {
      id,
      lines: drawEditedLines(context, lines),
      dueDate: context.pickItem([undefined, context.drawDate()]),
    };
  },

  setDeliveryCharge: ({ drawInteger }) => ({
    amount: drawInteger(0, 9),
    minimumTotal: drawInteger(0, 80),
  }),

  advanceOrder(context) {
    const order = context.pickRecord("orders", isInProgress);
    const { id, fulfillment } = order;
    const isShort = fulfillment === "picking" && context.drawBoolean(0.4);
    return {
      id,
      from: fulfillment,
      ...(isShort && drawShortPacking(context, order)),
    };
  },

  undoAdvance({ pickRecord }) {
    const order = pickRecord("orders", canUndoStep);
    return { id: order.id, undoOf: findLatestStep(order).clientId };
  },
};
