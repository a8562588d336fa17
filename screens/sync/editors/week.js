import DeliveredSheet from "../../delivery/DeliveredSheet.js";
import UndeliveredSheet from "../../delivery/UndeliveredSheet.js";
import { createScreenOpener, createSheetOpener } from "./openers.js";

export const WEEK_EDITORS = {
  createStandingOrder: createScreenOpener("StandingOrderEditor"),
  updateStandingOrder: createScreenOpener(
    "StandingOrderEditor",
    "standingOrderId",
  ),
  confirmStandingOrder: null,
  skipStandingOrder: null,
  unskipStandingOrder: null,
  adjustStandingOrder: null,
  dismissStandingRequests: null,
  deliverOrder: createSheetOpener(DeliveredSheet),
  failDelivery: createSheetOpener(UndeliveredSheet),
};
