import { acceptUntraced, stateBatches } from "./batchCommands.js";
import { createOrder, updateOrder } from "./draftCommands.js";
import { advanceOrder, undoAdvance } from "./fulfillmentCommands.js";
import { reviseConfirmedOrder } from "./reviseCommand.js";
import { setDeliveryCharge } from "./setDeliveryCharge.js";
import { cancelOrder, confirmOrder } from "./statusCommands.js";

export const ORDER_COMMANDS = [
  createOrder,
  updateOrder,
  advanceOrder,
  undoAdvance,
  cancelOrder,
  confirmOrder,
  reviseConfirmedOrder,
  stateBatches,
  acceptUntraced,
  setDeliveryCharge,
];
