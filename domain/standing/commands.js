import { confirmStandingOrder } from "./confirmStandingOrder.js";
import {
  adjustStandingOrder,
  dismissStandingRequests,
  skipStandingOrder,
  unskipStandingOrder,
} from "./dayCommands.js";
import { createStandingOrder, updateStandingOrder } from "./standingOrder.js";

export const STANDING_COMMANDS = [
  createStandingOrder,
  updateStandingOrder,
  confirmStandingOrder,
  skipStandingOrder,
  unskipStandingOrder,
  adjustStandingOrder,
  dismissStandingRequests,
];
