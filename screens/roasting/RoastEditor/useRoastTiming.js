import {
  getAnswerBounds,
  listDecisiveEvents,
} from "@drumside/domain/roasting/roastQuestion.js";
import {
  getCorrectedTiming,
  getOverdueDate,
  getRoastTiming,
} from "@drumside/domain/roasting/roastTime.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";

/**
 * Returns `getTiming(values)` for a correction of `batch`, or a roast of `load`.
 * Its `bounds` are the command's input, and null until the user has answered.
 */
export function useRoastTiming({ load, batch }) {
  const { today } = useFormat();
  const roastery = useRoastery();
  const records = useRecordSet();
  const engine = useEngine();
  const overdueDate = getOverdueDate(load, today);

  return function getTiming({ productId, inputs, roastDate, outcome, answer }) {
    if (!roastDate) return { overdueDate, events: [], bounds: null };
    const context = { roastery, at: engine.getServerTime() };

    function calculateTiming(bounds) {
      const input = {
        roastDate: roastDate < today ? roastDate : today,
        ...bounds,
      };
      return batch
        ? getCorrectedTiming(input, batch, context)
        : getRoastTiming(input, load, context);
    }

    const roast = {
      productId,
      inputs,
      isRejected: outcome === "reject",
      isHeld: batch?.isHeld ?? outcome === "hold",
      ...calculateTiming(),
    };
    const events = listDecisiveEvents(records, roast, roastery);
    const bounds =
      events.length > 0 ? getAnswerBounds(roast, events, answer) : {};
    const { roastedAt } = calculateTiming(bounds);
    return { overdueDate, events, bounds, roastedAt };
  };
}
