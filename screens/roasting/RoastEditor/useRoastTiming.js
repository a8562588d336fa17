import {
  getAnswerBounds,
  getStoredAnswer,
  listAnsweredEvents,
  listDecisiveEvents,
} from "@drumside/domain/roasting/roastQuestion.js";
import {
  getCorrectedTiming,
  getOverdueDate,
  getRoastTiming,
  getUnansweredBounds,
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

  /** The open question about `roast`, or else the one that `batch` has an answer to. */
  function getQuestion(roast, answer) {
    const events = listDecisiveEvents(records, roast, roastery);
    if (events.length > 0) {
      return { events, bounds: getAnswerBounds(roast, events, answer) };
    }
    if (roast.roastDate !== batch?.roastDate) return { events, bounds: {} };
    const answered = listAnsweredEvents(records, batch);
    if (answered.length === 0) return { events, bounds: {} };
    const storedAnswer = getStoredAnswer(batch, answered);
    const changedBounds =
      answer !== storedAnswer &&
      getAnswerBounds(getUnansweredBounds(batch, roastery), answered, answer);
    return { events: answered, storedAnswer, bounds: changedBounds || {} };
  }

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
    const question = getQuestion(roast, answer);
    const { roastedAt } = calculateTiming(question.bounds);
    return { ...question, overdueDate, roastedAt };
  };
}
