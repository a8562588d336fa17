import { createScreenOpener } from "./openers.js";

export const ORDER_EDITORS = {
  createOrder: createScreenOpener("OrderEditor"),
  updateOrder: createScreenOpener("OrderEditor", "orderId"),
  confirmOrder: null,
  cancelOrder: null,
  advanceOrder: null,
  undoAdvance: null,
  stateBatches: null,
  acceptUntraced: null,
};
