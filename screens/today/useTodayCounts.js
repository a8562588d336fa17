import { summarizeWorkload } from "@drumside/domain/today/workload.js";
import { useEffect, useMemo, useState } from "react";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { listAttentionSections } from "./listAttentionSections.js";

// Counting reads every order, so it follows a swipe's animation and its sync.
const RECOUNT_DELAY_MS = 400;

function useDebouncedRecords() {
  const records = useRecordSet();
  const [debouncedRecords, setDebouncedRecords] = useState(records);
  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedRecords(records),
      RECOUNT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [records]);
  return debouncedRecords;
}

/** The result of `summarizeWorkload`, with `attentionCount`. */
export function useTodayCounts(today) {
  const records = useDebouncedRecords();
  const roastery = useRoastery();
  return useMemo(() => {
    const calendar = { today, roastery };
    const sections = listAttentionSections(records, calendar);
    return {
      ...summarizeWorkload(records, calendar),
      attentionCount: sections.reduce(
        (sum, { items }) => sum + items.length,
        0,
      ),
    };
  }, [records, today, roastery]);
}
