import { summarizeWorkload } from "@drumside/domain/today/workload.js";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { shallow } from "zustand/shallow";
import { useCalendar } from "../../hooks/useCalendar.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useServices } from "../../hooks/useServices.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { waitForPaint } from "../../utils/waitForPaint.js";
import { ATTENTION_SOURCES } from "./attentionSources.js";

// A recount follows a swipe's animation and its sync.
const RECOUNT_DELAY_MS = 400;

/** Leaves a frame for taps before each step, and passes on what is known so far. */
async function countInSteps({ records, derive, calendar }, signal, onCounts) {
  await waitForPaint();
  if (signal.aborted) return;
  onCounts(summarizeWorkload(records, calendar, derive));
  let attentionCount = 0;
  for (const { listItems } of ATTENTION_SOURCES) {
    await waitForPaint();
    if (signal.aborted) return;
    attentionCount += derive(listItems, calendar).length;
  }
  onCounts({ attentionCount });
}

/**
 * The result of `summarizeWorkload`, with `attentionCount`. Each count is absent
 * until it is first known, and none is updated while the screen is covered.
 */
export function useTodayCounts() {
  const { crashReporter } = useServices();
  const records = useRecordSet();
  const derive = useWorkspace((state) => state.derive);
  const isLoading = useWorkspace(({ status }) => status.isLoadingHistory);
  const calendar = useCalendar();
  const isFocused = useIsFocused();
  const [counts, setCounts] = useState({});
  const delayMs = useRef(0);

  useEffect(() => {
    // A start lacks standing orders and history, so a count would be too low.
    if (!isFocused || isLoading) return undefined;
    const controller = new AbortController();
    function mergeCounts(newCounts) {
      delayMs.current = RECOUNT_DELAY_MS;
      setCounts((previous) => {
        const next = { ...previous, ...newCounts };
        return shallow(previous, next) ? previous : next;
      });
    }
    const timer = setTimeout(() => {
      const inputs = { records, derive, calendar };
      countInSteps(inputs, controller.signal, mergeCounts).catch(
        crashReporter.reportError,
      );
    }, delayMs.current);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isFocused, isLoading, records, derive, calendar, crashReporter]);

  return counts;
}
