import { isOrderOpen, isReplaced } from "@drumside/domain/orders/orderState.js";
import { useRecordsWhere } from "../../../hooks/useRecords.js";

function getSection(order) {
  if (isOrderOpen(order)) return "open";
  return isReplaced(order) ? null : "finished";
}

/** `section` is "open" or "finished". A replaced version is in neither. */
export const useOrderSection = (section) =>
  useRecordsWhere("orders", getSection, section);
