import { describeDaysOfSupply } from "@drumside/domain/inventory/daysOfSupply.js";
import { getCachedPeriod } from "@drumside/domain/inventory/stockHistory.js";
import { useMemo } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useRoastery, useWorkspace } from "../../hooks/useWorkspace.js";
import { selectForecaster } from "../buying/useForecaster.js";

export function useCachedPeriod() {
  const { today } = useFormat();
  const roastery = useRoastery();
  return useMemo(() => getCachedPeriod(today, roastery), [today, roastery]);
}

/** How long the lot lasts, as `{label, duration}`, or null if it is empty or unused. */
export function useSupplyEstimate(lot) {
  const { today } = useFormat();
  const dayCount = useWorkspace(
    (state) => selectForecaster(state, today)(lot).hereDayCount,
  );
  const isEstimated = dayCount > 0 && Number.isFinite(dayCount);
  return isEstimated ? describeDaysOfSupply(dayCount) : null;
}
