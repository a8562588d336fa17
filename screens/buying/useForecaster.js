import { createForecaster } from "@drumside/domain/buying/forecast.js";
import { useMemo } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";

export function useForecaster() {
  const records = useRecordSet();
  const roastery = useRoastery();
  const { today } = useFormat();
  return useMemo(
    () => createForecaster(records, { today, roastery }),
    [records, today, roastery],
  );
}
