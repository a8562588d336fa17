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
    const note = context.drawText("Note");
    return { id: base.id, base, lines: drawLines(context), note };
  },

  confirmOrder({ pickRecord }) {
    const base = pickRecord("orders", isDraft);
    return { id: base.id, base };
  },

  cancelOrder({ pickRecord }) {
    const { id, fulfillment } = pickRecord("orders", isOrderOpen);
    return { id, from: fulfillment };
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
