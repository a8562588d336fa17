import { summarizeWorkload } from "@drumside/domain/today/workload.js";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { shallow } from "zustand/shallow";
import { useCalendar } from "../../hooks/useCalendar.js";
import { useRecordState } from "../../hooks/useRecords.js";
import { useServices } from "../../hooks/useServices.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { waitForPaint } from "../../utils/waitForPaint.js";
import { ATTENTION_SOURCES, listSourceItems } from "./attentionSources.js";

// A recount follows a swipe's animation and its sync.
const RECOUNT_DELAY_MS = 400;
// A count delays taps, so a slow one is followed by a pause this many times as long.
const PAUSE_FACTOR = 10;

/**
 * Leaves a frame for taps before each step, and passes on what is known so far.
 * Resolves to the milliseconds that the steps took, or to 0 if it was aborted.
 */
async function countInSteps({ state, calendar }, signal, onCounts) {
  let attentionCount = 0;
  const steps = [
    () => onCounts(summarizeWorkload(state.records, calendar, state.derive)),
    ...ATTENTION_SOURCES.map((source) => () => {
      attentionCount += listSourceItems(source, state, calendar).length;
    }),
  ];
  let durationMs = 0;
  for (const runStep of steps) {
    await waitForPaint();
    if (signal.aborted) return 0;
    const startMs = performance.now();
    runStep();
    durationMs += performance.now() - startMs;
  }
  onCounts({ attentionCount });
  return durationMs;
}

/**
 * The result of `summarizeWorkload`, with `attentionCount`. Each count is absent
 * until it is first known, and none is updated while the screen is covered.
 */
export function useTodayCounts() {
  const { crashReporter } = useServices();
  const state = useRecordState();
  const isLoading = useWorkspace(({ status }) => status.isLoadingHistory);
  const lacksHistory = useWorkspace(({ status }) => status.lacksHistory);
  const calendar = useCalendar();
  const isFocused = useIsFocused();
  const [counts, setCounts] = useState({});
  const minDelayMs = useRef(0);
  const pauseEndMs = useRef(0);

  useEffect(() => {
    // A start lacks standing orders and history, so a count would be too low.
    if (!isFocused || isLoading) return undefined;
    const controller = new AbortController();
    function mergeCounts(newCounts) {
      minDelayMs.current = RECOUNT_DELAY_MS;
      setCounts((previous) => {
        const next = { ...previous, ...newCounts };
        return shallow(previous, next) ? previous : next;
      });
    }
    async function recount() {
      const inputs = { state, calendar };
      const durationMs = await countInSteps(
        inputs,
        controller.signal,
        mergeCounts,
      );
      pauseEndMs.current = performance.now() + PAUSE_FACTOR * durationMs;
    }
    const timer = setTimeout(
      () => recount().catch(crashReporter.reportError),
      Math.max(minDelayMs.current, pauseEndMs.current - performance.now()),
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isFocused, isLoading, state, calendar, crashReporter]);

  // Late customers and run-outs come from history, so that count would be too low.
  return lacksHistory ? { ...counts, attentionCount: undefined } : counts;
}
