import { describeLoadPosition } from "@drumside/domain/planning/equalLoads.js";
import { useRecordsWhere } from "../../hooks/useRecords.js";

/** The props of the Pill that numbers `load` among equal ones, or null. */
export function useLoadPosition(load) {
  const loads = useRecordsWhere(
    "productionOrders",
    "productId",
    load.productId,
  );
  const label = describeLoadPosition(load, loads);
  return label && { label, tone: "violet", icon: "layers-outline" };
}
