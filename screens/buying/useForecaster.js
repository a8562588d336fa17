import { createForecaster } from "@drumside/domain/buying/forecast.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { selectRoastery } from "../../store/selectors.js";

const entriesByRecordSet = new WeakMap();

/** Every lot's row shares one forecaster until a record or the date changes. */
export function selectForecaster(state, today) {
  const { records } = state;
  if (entriesByRecordSet.get(records)?.today !== today) {
    const calendar = { today, roastery: selectRoastery(state) };
    const forecastLot = createForecaster(records, calendar);
    entriesByRecordSet.set(records, { today, forecastLot });
  }
  return entriesByRecordSet.get(records).forecastLot;
}

export function useForecaster() {
  const { today } = useFormat();
  return useWorkspace((state) => selectForecaster(state, today));
}
