import isDeepEqual from "fast-deep-equal";
import { RecordSet } from "../../records/RecordSet.js";
import { updateShelfSummaries } from "../shelfSummary.js";
import { applyMovement, revertMovement } from "./applyMovement.js";
import { planReplay } from "./planReplay.js";

/** A queue of late changes can move an order many times, so only the last in a row stays. */
function logReallocation(order, { actor: { id: userId }, at, clientId }) {
  const { shippedAt, fulfillment, history } = order;
  const entry = { event: "reallocated", fulfillment, userId, at, clientId };
  const isRepeat = history.at(-1)?.event === entry.event;
  const earlier = isRepeat ? history.slice(0, -1) : history;
  return shippedAt ? { ...order, history: [...earlier, entry] } : order;
}

/**
 * Returns the `steps` that apply the movements of a command's `delta`, and `finish()`,
 * which then returns the delta with what they did not leave as it was. A movement
 * that comes last costs one step; an earlier one replays those that follow it.
 */
export function beginLedger(delta, context) {
  if (!delta.records?.movements) return { steps: [], finish: () => delta };
  const { result, reverted, applied } = planReplay(context.records, delta);
  const shelf = new RecordSet(result);
  const steps = [
    ...reverted.reverse().map((item) => () => revertMovement(shelf, item)),
    ...applied.map((item) => () => applyMovement(shelf, item)),
  ];

  function finish() {
    for (const [kind, records] of Object.entries(shelf.toDelta().records)) {
      for (const record of records) {
        if (isDeepEqual(record, result.get(kind, record.id))) continue;
        const isOrder = kind === "orders";
        result.put(kind, isOrder ? logReallocation(record, context) : record);
      }
    }
    updateShelfSummaries(result, delta.records.movements, context);
    return result.toDelta();
  }

  return { steps, finish };
}

export function applyLedger(delta, context) {
  const { steps, finish } = beginLedger(delta, context);
  for (const runStep of steps) runStep();
  return finish();
}
