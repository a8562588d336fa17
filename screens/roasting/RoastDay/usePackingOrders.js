import {
  isAwaitingPacking,
  isDueBy,
} from "@drumside/domain/orders/orderState.js";
import { useMemo } from "react";
import { useRecordsWhere } from "../../../hooks/useRecords.js";

/** The orders to pack by `dueBy`, and those packed but not shipped, oldest first. */
export function usePackingOrders(dueBy) {
  const orders = useRecordsWhere("orders", "status", "confirmed");
  return useMemo(
    () => ({
      unpackedOrders: orders
        .filter((order) => isAwaitingPacking(order) && isDueBy(order, dueBy))
        .reverse(),
      packedOrders: orders
        .filter(({ fulfillment }) => fulfillment === "packed")
        .reverse(),
    }),
    [orders, dueBy],
  );
}
