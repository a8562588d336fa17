import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { getSentLines } from "@drumside/domain/shelf/getSentLines.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

/** Returns `predictLines(fields)`: what packing `order` would send, substitutes included. */
export function useLinePredictor(order) {
  const engine = useEngine();
  return function predictLines(fields) {
    try {
      const { records } = engine.predictChange(advanceOrder, {
        ...fields,
        batches: [],
      });
      return getSentLines(records.orders.find(({ id }) => id === order.id));
    } catch (error) {
      if (error instanceof Refusal) return order?.lines ?? [];
      throw error;
    }
  };
}
