import {
  describeDaysOfSupply,
  estimateDaysOfSupply,
} from "@drumside/domain/inventory/daysOfSupply.js";
import { getCachedPeriod } from "@drumside/domain/inventory/stockHistory.js";
import { useMemo } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useRoastery, useWorkspace } from "../../hooks/useWorkspace.js";

export function useCachedPeriod() {
  const { today } = useFormat();
  const roastery = useRoastery();
  return useMemo(() => getCachedPeriod(today, roastery), [today, roastery]);
}

/** How long the lot lasts, as `{label, duration}`, or null if it is empty or unused. */
export function useSupplyEstimate(lot) {
  const period = useCachedPeriod();
  const dayCount = useWorkspace(({ records }) =>
    estimateDaysOfSupply(records, lot, period),
  );
  return dayCount ? describeDaysOfSupply(dayCount) : null;
}
