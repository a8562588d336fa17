import PackingSheet from "../../orders/packing/PackingSheet.js";
import StateBatchesSheet from "../../orders/packing/StateBatchesSheet.js";
import { createScreenOpener, createSheetOpener } from "./openers.js";

export const ORDER_EDITORS = {
  createOrder: createScreenOpener("OrderEditor"),
  updateOrder: createScreenOpener("OrderEditor", "orderId"),
  reviseConfirmedOrder: createScreenOpener("OrderEditor", "replacesOrderId"),
  setDeliveryCharge: createScreenOpener("DeliveryCharge"),
  confirmOrder: null,
  cancelOrder: null,
  advanceOrder: createSheetOpener(PackingSheet, "orderId"),
  undoAdvance: null,
  stateBatches: createSheetOpener(StateBatchesSheet, "orderId"),
  acceptUntraced: null,
  confirmSeparateOrder: null,
};
