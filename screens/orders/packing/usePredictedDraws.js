import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { statementsSchema } from "@drumside/domain/shelf/batchSchemas.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { predictDraws } from "./predictDraws.js";

const isValidStatement = (statement) =>
  statementsSchema.safeParse([statement]).success;

/**
 * What a form's `fields` would draw, as they are typed. Empty while `command`
 * refuses them; saving then shows the refusal.
 */
export function usePredictedDraws(command, fields) {
  const workspace = { engine: useEngine(), roastery: useRoastery() };
  const records = useRecordSet();
  const batches = fields.batches
    .filter(isValidStatement)
    .filter(({ batchId }) => records.get("roastedStock", batchId));
  try {
    return predictDraws(workspace, command, { ...fields, batches });
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}
