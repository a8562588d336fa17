import { isAtStep } from "@drumside/domain/orders/orderState.js";
import { listDueOrders } from "@drumside/domain/planning/plan.js";
import { getComparator } from "@drumside/domain/records/kinds.js";
import { useMemo } from "react";
import { useRecordSet, useRecordsWhere } from "../../../hooks/useRecords.js";

/** The orders to pack by `dueBy`, and those packed but not shipped, oldest first. */
export function usePackingOrders(dueBy) {
  const records = useRecordSet();
  const packedOrders = useRecordsWhere("orders", "fulfillment", "packed");
  return useMemo(
    () => ({
      unpackedOrders: listDueOrders(records, dueBy)
        .sort(getComparator("orders"))
        .reverse(),
      packedOrders: packedOrders
        .filter((order) => isAtStep(order, "packed"))
        .reverse(),
    }),
    [records, packedOrders, dueBy],
  );
}
