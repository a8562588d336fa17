import { useMemo } from "react";
import { useFormat } from "./useFormat.js";
import { useRoastery } from "./useWorkspace.js";

/** The `{today, roastery}` that domain functions take. */
export function useCalendar() {
  const { today } = useFormat();
  const roastery = useRoastery();
  return useMemo(() => ({ today, roastery }), [today, roastery]);
}
